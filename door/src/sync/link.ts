import { failedWith, isOutOfReach, messageOf } from "../api/failure";
import type { DoorState } from "../types";

export type Traffic = "upload" | "download" | "events";

/** What the calls so far say about the connection. The system's "online" flag has no say. */
export class Link {
  private reach: "unknown" | "online" | "offline" = "unknown";
  private outage: string | null = null;
  private readonly problems = new Map<Traffic, unknown>();

  status(): Pick<DoorState, "link" | "linkProblem"> {
    const ofFeed = this.problems.get("download");
    if (failedWith(ofFeed, "update_app")) return { link: "outdated", linkProblem: ofFeed.message };
    if (this.reach === "offline") return { link: "offline", linkProblem: this.outage };
    const problem = this.problems.get("upload") ?? ofFeed;
    return problem
      ? { link: "failing", linkProblem: messageOf(problem) }
      : { link: this.reach, linkProblem: null };
  }

  /** Returns whether this ends an outage. */
  heard(): boolean {
    const wasOffline = this.reach === "offline";
    this.reach = "online";
    return wasOffline;
  }

  succeeded(traffic: Traffic): void {
    this.problems.delete(traffic);
  }

  failed(traffic: Traffic, error: unknown): void {
    if (isOutOfReach(error)) {
      this.reach = "offline";
      this.outage = messageOf(error);
    } else {
      this.problems.set(traffic, error);
      this.reach = "online";
    }
  }
}
