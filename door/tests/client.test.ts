import { createServer } from "node:http";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { createApiClient } from "../src";

async function startEcho() {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({
      url: request.url,
      type: request.headers["content-type"],
      body: await text(request),
    });
    response.writeHead(204).end();
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  return { requests, client: createApiClient({ serverUrl, transport: { proxy: false } }) };
}

test("a body goes as JSON or as a form, and a call that was given up does not go", async () => {
  const { requests, client } = await startEcho();
  const form = new FormData();
  form.append("event", "Club night");
  await expect(client.send({ url: "/late", signal: AbortSignal.abort() })).rejects.toThrow(
    "cannot be reached"
  );
  await client.send({ url: "/read", params: { q: "a&b", since: undefined } });
  await client.send({ method: "POST", url: "/json", data: { name: "Özge" } });
  await client.send({ method: "POST", url: "/form", data: form });
  expect(requests).toEqual([
    { url: "/api/read?q=a%26b", body: "" },
    { url: "/api/json", type: "application/json", body: '{"name":"Özge"}' },
    {
      url: "/api/form",
      type: expect.stringMatching(/^multipart\/form-data; boundary=/),
      body: expect.stringContaining("Club night"),
    },
  ]);
});

test("the adapter gets a time-out that is a number, which React Native insists on", async () => {
  const timeouts = [];
  const adapter = async ({ timeout }) => timeouts.push(timeout) && { status: 204, data: "" };
  await createApiClient({ serverUrl: "", transport: { adapter } }).send({ url: "/health" });
  expect(timeouts).toEqual([0]);
});
