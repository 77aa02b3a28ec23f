/** What a hand-over holds, or what a phone took of it. */
export interface Load {
  /** Admissions, exits, undos and refusals that the server has not acknowledged. */
  scans: number;
  sales: number;
  /** Entries that the server has. */
  confirmed: number;
}

/** A phone's entries at one moment, as the texts of QR codes. */
export interface HandOver {
  holds: Load;
  /** Undos that stay behind, because the phone has never had their author's key. */
  withheld: number;
  /** Empty when there is nothing to hand over. */
  frames: string[];
  /** So many of the first frames hold what is unsent. */
  unsentFrames: number;
}

/** Where a frame stands in its hand-over. */
export interface FramePlace {
  handOverId: string;
  index: number;
  frames: number;
  unsentFrames: number;
}

export type FrameProblem =
  | "damaged"
  | "oversized"
  | "otherEvent"
  | "newerApp"
  /** The feed has yet to give this phone the team's key. */
  | "noKey"
  | "notSaved";

/** The phone that hands over, which need not have made the entries. */
export interface Giver {
  deviceId: string;
  doorName: string | null;
}

export interface TakenFrame extends FramePlace, Giver {
  kind: "taken";
  /** What this phone did not have, or did not have to send. */
  took: Load;
  /** Undos whose author may not undo, and anything that the server would call invalid. */
  ignored: number;
  newConflicts: number;
}

/** A frame that is refused has changed nothing. */
export type FrameOutcome = TakenFrame | { kind: "refused"; problem: FrameProblem };
