import { type EntryFacts, type Event, unconfirmed, unpackTicket } from "@event-organizer/core";
import type { Engine } from "../engine";
import type { Transaction } from "../store/database";
import { addOwnEntry } from "../store/log";
import { saveStates } from "../store/states";
import type { StoredTicket } from "../store/tickets";

type Deed = Omit<EntryFacts, "id" | "deviceId" | "doorName">;

/** Signs and queues an entry, settles its ticket in each list in `found`, and returns its id. */
export async function record(
  { phone, events, newId }: Engine,
  tx: Transaction,
  event: Event,
  found: StoredTicket[],
  deed: Deed
): Promise<string> {
  const { deviceId, deviceName: doorName } = phone.record;
  const entry = unconfirmed({ ...deed, id: newId(), deviceId, doorName });
  await addOwnEntry(tx, event.id, entry, events.keysOf(event.id)?.member);
  await phone.saveOffset(tx);
  if (entry.refusal === null) {
    for (const stored of found) {
      stored.ticket = unpackTicket(stored.row, event.id, [...stored.entries, entry]);
    }
    await saveStates(tx, event, found);
  }
  return entry.id;
}
