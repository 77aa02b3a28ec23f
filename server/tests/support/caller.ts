// oxlint-disable-next-line typescript/no-explicit-any
export type Json = any;

export interface Reply {
  status: number;
  body: Json;
  headers: Headers;
}

export type Caller = ReturnType<typeof callerOf>;

/** Calls paths under `/api`. A body is sent as JSON, unless it is a form. */
export function callerOf(serverUrl: string, token?: string) {
  async function send(method: string, path: string, body?: unknown): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}/api${path}`, {
      method,
      redirect: "manual",
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const { status, headers } = response;
    const hasJson = headers.get("content-type")?.includes("json");
    return { status, headers, body: await (hasJson ? response.json() : response.text()) };
  }
  return {
    send,
    get: (path: string) => send("GET", path),
    post: (path: string, body?: unknown) => send("POST", path, body),
    patch: (path: string, body?: unknown) => send("PATCH", path, body),
    delete: (path: string) => send("DELETE", path),
  };
}

/** The body of a call that has to succeed. */
export async function bodyOf(call: Promise<Reply>): Promise<Json> {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** The error code of a refusal, or else the status. */
export async function outcomeOf(call: Promise<Reply>): Promise<string | number> {
  const { status, body } = await call;
  return body?.error?.code ?? status;
}
