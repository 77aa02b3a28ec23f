import type { Flag } from "./tables";

/** A ticket as the list carries it: the JSON of its `TicketRow`, with and without amounts. */
export interface ListedTicketRow {
  eventId: string;
  /** The event's version when the ticket last changed. */
  version: number;
  id: string;
  forOrganizers: string;
  forDoorStaff: string;
}

/** An entry of the door log. It is written once. */
export interface EntryRecord {
  eventId: string;
  id: string;
  /** The event's version at its arrival. */
  version: number;
  code: string;
  isRefusal: Flag;
  /** JSON of its `EntryRow`. */
  data: string;
}

export interface DoorRow {
  eventId: string;
  deviceId: string;
  name: string | null;
  userId: string | null;
  lastSeenAt: string;
  /** Null until the phone has said. */
  pending: number | null;
}

export interface DoorTables {
  ticketList: ListedTicketRow;
  entries: EntryRecord;
  doors: DoorRow;
  /** One row, from which every member's key is derived. */
  doorSecret: { secret: string };
}
