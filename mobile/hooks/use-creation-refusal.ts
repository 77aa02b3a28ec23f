import { readCreationRefusal } from "@/api/organizers";
import { useServerQuery } from "./use-server-query";

/** Why the user may not create events. Null if they may, and until the server has said. */
export function useCreationRefusal(): string | null {
  return useServerQuery(["creation"], readCreationRefusal).data ?? null;
}
