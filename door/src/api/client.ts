import { ERROR_STATUS, errorReplySchema, LIMITS, SECOND } from "@event-organizer/core";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { z } from "zod";
import { ApiFailure } from "./failure";

type Request = Pick<AxiosRequestConfig, "method" | "url" | "params" | "data" | "onUploadProgress">;

export interface Call extends Request {
  signal?: AbortSignal;
  timeoutMs?: number;
}

type Reply = AxiosResponse<unknown>;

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
  read<T>(schema: z.ZodType<T>, call: Call): Promise<T>;
  /** A call that answers 204. */
  send(call: Call): Promise<void>;
}

const unreadable = (): ApiFailure =>
  new ApiFailure("unreadable", "The network answered, but not with the server's reply");

export function createApiClient(options: ClientOptions): ApiClient {
  const http = axios.create({
    baseURL: `${options.serverUrl}/api`,
    headers: options.accessToken ? { Authorization: `Bearer ${options.accessToken}` } : {},
    validateStatus: null,
    maxRedirects: 0,
    ...options.transport,
  });

  // axios's own time-out measures only idle time on some platforms.
  async function exchange({
    signal,
    timeoutMs = LIMITS.callTimeoutMs,
    ...call
  }: Call): Promise<Reply> {
    const deadline = new AbortController();
    const abort = (): void => deadline.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener("abort", abort);
    if (signal?.aborted) abort();
    try {
      return await http({ ...call, signal: deadline.signal });
    } catch {
      throw deadline.signal.aborted && !signal?.aborted
        ? new ApiFailure("timeout", `No answer from the server in ${timeoutMs / SECOND} s`)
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
      const parsed = schema.safeParse((await succeed(call)).data);
      if (!parsed.success) throw unreadable();
      return parsed.data;
    },
    async send(call) {
      if ((await succeed(call)).status !== 204) throw unreadable();
    },
  };
}
