import type { Bulletin, DoorStatus } from "@event-organizer/core";
import type { EventWrite } from "../events/write";
import type { Settled } from "../store/admissions";
import { type Head, writeCursor } from "./history";

/** What an upload changed, handed to the doors that it wakes so that they need no reading. */
export class UploadNews {
  #json: string | undefined;

  constructor(
    private readonly write: Pick<EventWrite, "event" | "now">,
    private readonly settled: Settled,
    private readonly senders: DoorStatus[]
  ) {}

  /** Only for a reader that lacks nothing else: then its role, too, is still what it was. */
  isAllSince(head: Head, limit: number): boolean {
    const { shownVersion: shownBefore, version } = this.write.event;
    return (
      shownBefore <= head.version && head.version < version && this.settled.tickets.length <= limit
    );
  }

  toBulletin(): string {
    return (this.#json ??= JSON.stringify({
      checkIns: this.settled.tickets.map(({ id, admissions }) => [id, admissions]),
      cursor: writeCursor({ head: this.write.event, pass: null }),
      serverTime: this.write.now,
      arrivedSince: this.settled.arrived,
      senders: this.senders,
    } satisfies Bulletin));
  }
}
