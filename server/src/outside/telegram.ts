import { SECOND } from "@event-organizer/core";
import { Api, GrammyError, InputFile } from "grammy";
import { SendFailure } from "./send-failure";

const POLL_SECONDS = 20;
/** Every sale and ticket mail wants the bot's name, and must not wait out an outage each. */
const ASK_NAME_AGAIN_MS = 30 * SECOND;

export interface TelegramStart {
  chatId: string;
  /** Blank when the bot was started without a link. */
  token: string;
}

export interface TelegramBot {
  /** Null while Telegram cannot be reached. Answers within two seconds, since sales wait for it. */
  username(): Promise<string | null>;
  /** Plain text, as the caption of `photo` when there is one. Rejects with a `SendFailure`. */
  send(chatId: string, text: string, signal: AbortSignal, photo?: Buffer): Promise<void>;
  /** Waits for people to press Start. Asking from `next` confirms what came before it. */
  starts(
    from: number | undefined,
    signal: AbortSignal
  ): Promise<{ starts: TelegramStart[]; next: number | undefined }>;
}

// grammY types its signal with a polyfill's class, and takes the native one.
type GrammySignal = Parameters<Api["getMe"]>[0];

/** The original error is dropped, since it holds the bot's token or the ticket's code. */
function fail(error: unknown): never {
  if (!(error instanceof GrammyError)) throw new SendFailure("Telegram does not answer", "channel");
  const { error_code: code, description, parameters } = error;
  const pause = parameters.retry_after === undefined ? null : parameters.retry_after * SECOND;
  const blame = code === 400 || code === 403 ? "recipient" : "channel";
  throw new SendFailure(`Telegram answered: ${description}`, blame, pause);
}

export function telegramBot(token: string, apiRoot: string): TelegramBot {
  const connect = (timeoutSeconds: number): Api => new Api(token, { apiRoot, timeoutSeconds });
  const api = connect(30);
  const poller = connect(POLL_SECONDS + 10);
  const impatient = connect(2);
  let name: Promise<string | null> = Promise.resolve(null);
  let askAt = 0;
  async function askName(): Promise<string | null> {
    askAt = Infinity;
    const me = await impatient.getMe().catch(() => null);
    if (!me) askAt = performance.now() + ASK_NAME_AGAIN_MS;
    return me?.username ?? null;
  }
  return {
    username: () => (askAt <= performance.now() ? (name = askName()) : name),
    async send(chatId, text, signal, photo) {
      const [chat, stop] = [Number(chatId), signal as GrammySignal];
      const sending = photo
        ? api.sendPhoto(chat, new InputFile(photo, "ticket.png"), { caption: text }, stop)
        : api.sendMessage(chat, text, {}, stop);
      await sending.catch(async (error: unknown) => {
        // If Telegram can be reached, then it was only the answer that went missing.
        if (error instanceof GrammyError || !(await impatient.getMe().catch(() => null)))
          fail(error);
        throw new SendFailure("Telegram never confirmed it. It may have arrived", "unconfirmed");
      });
    },
    async starts(offset, signal) {
      const updates = await poller
        .getUpdates(
          { offset, timeout: POLL_SECONDS, allowed_updates: ["message"] },
          signal as GrammySignal
        )
        .catch(fail);
      const starts = updates.flatMap(({ message }) => {
        const start = /^\/start(?: ([\w-]{1,64}))?$/.exec(message?.text?.trim() ?? "");
        // A ticket sent to a group could be used by anyone in it.
        return start && message?.chat.type === "private"
          ? [{ chatId: String(message.chat.id), token: start[1] ?? "" }]
          : [];
      });
      const last = updates.at(-1);
      return { starts, next: last ? last.update_id + 1 : offset };
    },
  };
}
