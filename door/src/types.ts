import type {
  Conflict,
  ConflictKind,
  Direction,
  DoorStatus,
  Event,
  GuestFilter,
  Passage,
  Rejection,
  SaleConflictKind,
  ScanResult,
  Team,
  Ticket,
} from "@event-organizer/core";
import type { FrameOutcome, HandOver } from "./hand-over/types";
import type { DoorApi } from "./ports";
import type { CashOrder, Offer, PhoneCash, SaleOutcome } from "./till-types";

// Every `Ticket` here is settled with all the entries that this phone holds, sent or not.

export interface ScanOptions {
  manual?: boolean;
  direction?: Direction;
}

export type ScanOutcome =
  /** Committed and queued. `ticket` is as it stands after the scan. */
  | {
      kind: "verdict";
      result: ScanResult;
      direction: Direction;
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
  direction: Direction;
  manual: boolean;
  /** What the banner showed. */
  shown: ScanResult;
  /** As it stands now. A green that lost to an earlier admission is `used`. */
  result: ScanResult;
  delivery: "pending" | "sent" | "rejected";
  rejection: Rejection | null;
  undoneAt: string | null;
  ticket: Ticket | null;
}

export interface RejectedUndo {
  scanId: string;
  undoneAt: string;
  rejection: Rejection;
  ticket: Ticket | null;
}

export interface TicketConflicts {
  ticket: Ticket;
  /** Of its passages. Those of its sale are the ticket's `saleConflict`. */
  conflicts: Conflict[];
  isNew: boolean;
}

export interface ConflictPage {
  /** Only tickets that have a conflict of this kind. */
  kind?: ConflictKind | SaleConflictKind;
  offset?: number;
  limit?: number;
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
  /** Also names that are a slip of the finger away. */
  near?: boolean;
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
  /** Null once the user has changed, unless the event is the new user's too. */
  title: string | null;
  /** Entries and cash sales that the server has not confirmed. */
  pending: number;
  /** Those of them that are sales. */
  pendingSales: number;
  /** Those of them that are another person's undos, made before the phone had that person's key. */
  awaitingAuthor: number;
  /** Why the server refuses the whole queue. It is kept and tried again. */
  parked: "not_member" | "not_found" | null;
}

/**
 * `current`: both streams were read to their end just now. `behind`: the server has said that there
 * is more. `unknown`: no answer lately.
 */
export type Freshness = "current" | "behind" | "unknown";

/** A day of a several-day event. A ticket that admits once and was used earlier is in neither count. */
export interface DayCounts {
  date: string;
  admitted: number;
  valid: number;
}

export interface OpenEvent {
  eventId: string;
  /** A whole list is on the phone. It stays true while a fresh one downloads. */
  ready: boolean;
  freshness: Freshness;
  /** How far the phone is, while it is known to lack tickets. */
  download: { loaded: number; total: number } | null;
  /** When the list last caught up with the server. */
  listTime: string | null;
  sold: number;
  arrived: number;
  today: DayCounts | null;
  /** These two are for today where there is one. `inside` is null at an event without re-entry. */
  inside: number | null;
  admittedByDevice: Record<string, number>;
  /** The ticket types that this phone takes, if not all. */
  entrance: string[] | null;
  /** Tickets in conflict, and those of them that have changed since `markConflictsSeen`. */
  conflicts: number;
  newConflicts: number;
  /** Undos that the server has refused since `markRejectedUndosSeen`. */
  newRejectedUndos: number;
  members: Team["members"];
  doors: DoorStatus[];
}

export interface DoorState {
  deviceId: string;
  deviceName: string | null;
  /** Null until this user's events have been loaded once. */
  events: Event[] | null;
  /**
   * From the last call. `failing`: the server refuses, or the phone cannot store its reply.
   * `outdated`: the server takes this app's uploads, but no longer serves its feed.
   */
  link: "unknown" | "online" | "offline" | "failing" | "outdated";
  /** The cause, while the link is in one of the last three states. */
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
  /** Makes this phone take only these ticket types, or with null all. */
  limitEntrance(eventId: string, ticketTypeIds: string[] | null): Promise<void>;
  /** Gives up the queue of an event that the server no longer has. */
  discardQueue(eventId: string): Promise<void>;

  /** Loads the user's events, and drops those that are gone. A failure keeps the stored ones. */
  refreshEvents(): Promise<void>;
  /** Stores an event that the app has just created or changed. */
  rememberEvent(event: Event): Promise<void>;
  /** Drops an event and its ticket copy. Its queue stays. */
  dropEvent(eventId: string): Promise<void>;
  /** Puts a ticket that was just issued or closed into the list, before the feed brings it. */
  rememberTicket(ticket: Ticket): Promise<void>;

  /** Never throws, and never waits for the network. */
  scan(eventId: string, input: string, options?: ScanOptions): Promise<ScanOutcome>;
  /** After an unknown code: has the sync loop ask the feed at once, and says what came of it. */
  recheck(eventId: string, input: string): Promise<"absent" | "arrived" | "unanswered">;
  /** Throws an error fit to show when the role or the time does not allow it. */
  undo(ticket: Pick<Ticket, "eventId" | "code">, passage: Pick<Passage, "id">): Promise<void>;

  /** Never throws, and waits at most 3 s for a silent server. To admit the guests, `scan` them. */
  sell(eventId: string, order: CashOrder): Promise<SaleOutcome>;
  /** The ticket types that the user may sell for cash. */
  offers(eventId: string): Promise<Offer[]>;
  phoneCash(eventId: string): Promise<PhoneCash>;

  /** Changes nothing on this phone. Throws an error fit to show until the feed has given the key. */
  handOver(eventId: string): Promise<HandOver>;
  /** Merges one frame of another phone's hand-over. Never throws. */
  takeFrame(eventId: string, text: string): Promise<FrameOutcome>;

  /** A lookup that records nothing. */
  ticket(eventId: string, input: string): Promise<Ticket | null>;
  searchGuests(eventId: string, search: GuestSearch): Promise<LocalGuestPage>;
  guest(eventId: string, guestId: string): Promise<LocalGuest | null>;
  /** This phone's scans, newest first. */
  history(eventId: string, page?: { before?: number; limit?: number }): Promise<HistoryEntry[]>;
  rejectedUndos(eventId: string): Promise<RejectedUndo[]>;
  markRejectedUndosSeen(eventId: string): Promise<void>;
  /** New ones first, then the latest. */
  conflicts(eventId: string, page?: ConflictPage): Promise<TicketConflicts[]>;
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
