import axios, { AxiosHeaders, type AxiosRequestConfig, CanceledError } from "axios";

export interface Call extends Pick<AxiosRequestConfig, "method" | "url" | "params" | "data"> {
  signal?: AbortSignal;
}

export interface Reply {
  status: number;
  /** Undefined unless the body is JSON. */
  data: unknown;
}

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Goes straight to axios's adapter for the platform. `axios.request` would first merge and check
 * its whole configuration, twice on each scan's way to the next door.
 */
export function createHttp(
  baseURL: string,
  accessToken: string | undefined,
  transport: AxiosRequestConfig = {}
): (call: Call) => Promise<Reply> {
  // The adapters count on the defaults: React Native throws at a time-out that is not a number.
  const shared = {
    ...axios.defaults,
    baseURL,
    validateStatus: null,
    maxRedirects: 0,
    ...transport,
  };
  const transmit = axios.getAdapter(shared.adapter);

  return async ({ method = "GET", data, ...call }) => {
    if (call.signal?.aborted) throw new CanceledError();
    const isJson = data !== undefined && !(data instanceof FormData);
    const headers = new AxiosHeaders({
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(isJson && { "Content-Type": "application/json" }),
    });
    const body = isJson ? JSON.stringify(data) : data;
    const reply = await transmit({ ...shared, ...call, method, headers, data: body });
    return { status: reply.status, data: readJson(reply.data) };
  };
}
