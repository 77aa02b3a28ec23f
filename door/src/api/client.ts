import { ERROR_STATUS, errorReplySchema, LIMITS, SECOND } from "@event-organizer/core";
import type { AxiosRequestConfig } from "axios";
import type { z } from "zod";
import { ApiFailure } from "./failure";
import { type Call, createHttp, type Reply } from "./http";

export interface ClientOptions {
  /** The server's address, without `/api`. */
  serverUrl: string;
  accessToken?: string;
  /** Called on the server's own 401 alone, never on a network error. */
  onUnauthorized?: () => void;
  transport?: AxiosRequestConfig;
}

export interface ApiClient {
  /** A call whose reply has a body, which must fit the schema. */
  read<T>(schema: z.ZodType<T, T>, call: Call): Promise<T>;
  /** A call that answers 204. */
  send(call: Call): Promise<void>;
}

const unreadable = (): ApiFailure =>
  new ApiFailure("unreadable", "The network answered, but not with the server's reply");

export function createApiClient(options: ClientOptions): ApiClient {
  const http = createHttp(`${options.serverUrl}/api`, options.accessToken, options.transport);

  // axios's own time-out measures only idle time on some platforms.
  async function exchange({ signal, ...call }: Call): Promise<Reply> {
    const deadline = new AbortController();
    const abort = (): void => deadline.abort();
    const timer = setTimeout(abort, LIMITS.callTimeoutMs);
    signal?.addEventListener("abort", abort);
    if (signal?.aborted) abort();
    try {
      return await http({ ...call, signal: deadline.signal });
    } catch {
      throw deadline.signal.aborted && !signal?.aborted
        ? new ApiFailure(
            "timeout",
            `No answer from the server in ${LIMITS.callTimeoutMs / SECOND} s`
          )
        : new ApiFailure("unreachable", "The server cannot be reached");
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abort);
    }
  }

  async function succeed(call: Call): Promise<Reply> {
    const response = await exchange(call);
    if (response.status < 300) return response;
    const refusal = errorReplySchema.safeParse(response.data).data?.error;
    if (!refusal || ERROR_STATUS[refusal.code] !== response.status) throw unreadable();
    if (refusal.code === "unauthorized") options.onUnauthorized?.();
    throw new ApiFailure(refusal.code, refusal.message);
  }

  return {
    async read(schema, call) {
      const { data } = await succeed(call);
      if (!schema.validate(data)) throw unreadable();
      return data;
    },
    async send(call) {
      if ((await succeed(call)).status !== 204) throw unreadable();
    },
  };
}
