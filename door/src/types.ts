import type {
  Admission,
  Conflict,
  DoorStatus,
  Event,
  GuestFilter,
  Member,
  ScanRejection,
  ScanResult,
  Ticket,
  UndoRejection,
} from "@event-organizer/core";
import type { DoorApi } from "./ports";

// Every `Ticket` here is the server's, merged with this phone's own admissions and undos.

export type ScanOutcome =
  /** Committed and queued. `ticket` is as it stands after the scan. */
  | {
      kind: "verdict";
      result: ScanResult;
      scanId: string;
      scannedAt: string;
      ticket: Ticket | null;
    }
  /** The code is not among the tickets that have come so far. Nothing was queued. */
  | { kind: "listLoading"; loaded: number; total: number }
  /** No part of the list has come. Nothing was queued. */
  | { kind: "noList" }
  /** The write failed, as on a full disk. Nothing was queued or checked in. */
  | { kind: "notSaved"; reason: string };

export interface HistoryEntry {
  id: string;
  /** Pass the last entry's to `history` for the next page. */
  position: number;
  code: string;
  scannedAt: string;
  manual: boolean;
  /** What the banner showed. */
  shown: ScanResult;
  /** As it stands now. A green that lost to an earlier admission is `used`. */
  result: ScanResult;
  delivery: "pending" | "sent" | "rejected";
  rejection: ScanRejection | null;
  undoneAt: string | null;
  ticket: Ticket | null;
}

export interface RejectedUndo {
  scanId: string;
  undoneAt: string;
  rejection: UndoRejection;
  ticket: Ticket | null;
}

export interface TicketConflicts {
  ticket: Ticket;
  conflicts: Conflict[];
  isNew: boolean;
}

export interface LocalGuest {
  id: string;
  name: string;
  email: string | null;
  phone: string | null;
  /** All of them, whatever the filter. */
  tickets: Ticket[];
}

export interface GuestSearch {
  query: string;
  filter: GuestFilter;
  /** The `next` of the page before. */
  after?: string | null;
  limit?: number;
}

export interface LocalGuestPage {
  guests: LocalGuest[];
  next: string | null;
}

export interface Queue {
  eventId: string;
  /** Kept with the queue, which can outlive the event on this phone. */
  title: string;
  /** Scans, and the signed-in user's undos. */
  pending: number;
  /** Why the server refuses the whole queue. It is kept and tried again. */
  parked: "not_member" | "not_found" | null;
}

export interface OpenEvent {
  eventId: string;
  /** A whole list is on the phone. It stays true while a fresh one downloads. */
  ready: boolean;
  /** The download under way, if there is one. */
  download: { loaded: number; total: number } | null;
  /** When the list last caught up with the server. */
  listTime: string | null;
  sold: number;
  arrived: number;
  /** Tickets in conflict, and those of them that have changed since `markConflictsSeen`. */
  conflicts: number;
  newConflicts: number;
  members: Member[];
  doors: DoorStatus[];
}

export interface DoorState {
  deviceId: string;
  deviceName: string | null;
  /** Null until this user's events have been loaded once. */
  events: Event[] | null;
  /** From the last call. `failing`: the server refuses, or the phone cannot store its reply. */
  link: "unknown" | "online" | "offline" | "failing";
  /** The cause, while the link is `offline` or `failing`. */
  linkProblem: string | null;
  /** The server's time less the phone's. */
  clockOffsetMs: number;
  /** Those that have something pending. */
  queues: Queue[];
  /** The event passed to `follow`, while the phone holds it. */
  open: OpenEvent | null;
  /** Rises when tickets or history change, so that a screen knows to read them again. */
  revision: number;
}

export interface Door {
  getState(): DoorState;
  subscribe(listener: () => void): () => void;
  /** Resolves once `getState` reflects everything done so far. */
  settled(): Promise<DoorState>;
  /** The phone's clock, corrected to the server's. */
  now(): string;

  /** A different user than the last wipes the events and ticket copies. The queue stays. */
  signIn(userId: string, api: DoorApi): Promise<void>;
  /** After a 401: stops calling the server and keeps everything. */
  suspend(): void;
  /** Wipes the events and ticket copies. The queue stays. */
  signOut(): Promise<void>;
  nameDevice(name: string): Promise<void>;

  /** Loads the user's events, and drops those that are gone. A failure keeps the stored ones. */
  refreshEvents(): Promise<void>;
  /** Stores an event that the app has just created or changed. */
  rememberEvent(event: Event): Promise<void>;
  /** Drops an event and its ticket copy. Its queue stays. */
  dropEvent(eventId: string): Promise<void>;
  /** Puts a ticket that was just issued or refunded into the copy, ahead of the feed. */
  rememberTicket(ticket: Ticket): Promise<void>;

  /** Never throws, and never waits for the network. */
  scan(eventId: string, input: string, options?: { manual?: boolean }): Promise<ScanOutcome>;
  /** Throws an error fit to show when the role or the time does not allow it. */
  undo(ticket: Pick<Ticket, "eventId" | "code">, admission: Pick<Admission, "id">): Promise<void>;

  searchGuests(eventId: string, search: GuestSearch): Promise<LocalGuestPage>;
  guest(eventId: string, guestId: string): Promise<LocalGuest | null>;
  /** This phone's scans, newest first. */
  history(eventId: string, page?: { before?: number; limit?: number }): Promise<HistoryEntry[]>;
  rejectedUndos(eventId: string): Promise<RejectedUndo[]>;
  /** New ones first, then the latest. */
  conflicts(eventId: string): Promise<TicketConflicts[]>;
  markConflictsSeen(eventId: string): Promise<void>;

  /** Starts the sync loop. Without it, nothing is sent or fetched except by the two rounds below. */
  start(): void;
  stop(): Promise<void>;
  /** Names the event whose feed the loop follows. */
  follow(eventId: string | null): void;
  /** Tries at once: on reconnect, on return to the foreground and on "Sync now". */
  syncNow(): void;
  /** One round of the loop's upload: every queue, until it is empty. */
  upload(): Promise<void>;
  /** One round of the loop's download: until the copy has caught up. */
  download(eventId: string): Promise<void>;
}
