/**
 * - `recipient`: this address is refused for good.
 * - `recipientForNow`: this address may take it later.
 * - `channel`: nothing gets through, as with a quota or a wrong password.
 * - `either`: a refusal that services give for one mail and for all of them alike.
 * - `unconfirmed`: it was handed over and no answer came, so it may have arrived.
 */
export type Blame = "recipient" | "recipientForNow" | "channel" | "either" | "unconfirmed";

/** Why a mail or a Telegram message did not go out, in words fit for an organizer. */
export class SendFailure extends Error {
  constructor(
    message: string,
    readonly blame: Blame,
    /** The service asked for this pause before the next call. */
    readonly retryAfterMs: number | null = null
  ) {
    // It quotes the other side, and is stored: PostgreSQL refuses a NUL.
    super(message.replace(/\p{Cc}+/gu, " ").slice(0, 300));
  }
}

/** Follows one sending. */
export interface Watch {
  /** Ends the wait for an answer. */
  signal: AbortSignal;
  /** The service has it and is overdue with its answer. The wait goes on. */
  onOverdue(reason: string): void;
}
