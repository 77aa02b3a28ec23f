import { creationSchema } from "@event-organizer/core";
import { api } from "./client";

export async function readCreationRefusal(): Promise<string | null> {
  return (await api().read(creationSchema, { url: "/me/creation" })).refusal;
}
