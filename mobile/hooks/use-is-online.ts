import { useDoorState } from "@/stores/door";

/** Whether the last call reached the server, whatever the system claims about the network. */
export function useIsOnline(): boolean {
  return useDoorState((state) => state.link !== "offline");
}
