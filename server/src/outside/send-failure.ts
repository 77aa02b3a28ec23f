/** Why a mail or a Telegram message did not go out, in words fit for an organizer. */
export class SendFailure extends Error {
  constructor(
    message: string,
    /** Trying again would get the same refusal. */
    readonly permanent: boolean,
    /** The service asked for this pause before the next call. */
    readonly retryAfterMs: number | null = null
  ) {
    // It quotes the other side, and is stored: PostgreSQL refuses a NUL.
    super(message.replace(/\p{Cc}+/gu, " ").slice(0, 300));
  }
}
