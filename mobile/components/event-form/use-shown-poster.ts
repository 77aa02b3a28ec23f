import type { Event } from "@event-organizer/core";
import { useWatch } from "react-hook-form";
import { onServer } from "@/api/server-url";
import { useDoorState } from "@/stores/door";
import type { EventValues } from "./values";

/** The poster just picked, or else the one that the edited or copied event has. */
export function useShownPoster(
  original: Event | null
): { uri: string; aspect: number | null } | null {
  const [picked, copiedFromId] = useWatch<EventValues, ["poster", "copiedFromId"]>({
    name: ["poster", "copiedFromId"],
  });
  const source = useDoorState((state) => state.events?.find(({ id }) => id === copiedFromId));
  const { posterUrl, posterAspect = null } = original ?? source ?? {};
  return picked ?? (posterUrl ? { uri: onServer(posterUrl), aspect: posterAspect } : null);
}
