import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { startServer } from "../support/server";

const WEB_DIR = mkdtempSync(join(tmpdir(), "web-"));
const BUNDLE = `/_expo/index-${"0f".repeat(16)}.js`;
mkdirSync(join(WEB_DIR, "_expo"));
writeFileSync(join(WEB_DIR, "index.html"), "the app");
writeFileSync(join(WEB_DIR, "sw.js"), "");
writeFileSync(join(WEB_DIR, BUNDLE), "start();".repeat(1000));
const server = await startServer({ env: { WEB_DIR, WEB_ORIGINS: "http://localhost:8081" } });
afterAll(async () => {
  await server.close();
  rmSync(WEB_DIR, { recursive: true });
});

const get = (path: string, headers = {}) => fetch(server.url + path, { headers });

test("the app answers at its own addresses, but not for the API or a missing file", async () => {
  for (const path of ["/", "/signed-in", "/events/1/scan?a=b.c"])
    expect(await (await get(path)).text()).toBe("the app");
  for (const path of ["/api", "/api/nothing", "/demo", "/_expo/gone.js"])
    expect((await get(path)).status).toBe(404);
});

test("only files with a hash in their name are cached for good, and no reply of the API", async () => {
  const caching = async (path: string) => (await get(path)).headers.get("cache-control");
  expect(
    await Promise.all([BUNDLE, "/", "/events/1", "/sw.js", "/api/health"].map(caching))
  ).toEqual([
    "public, max-age=31536000, immutable",
    "no-cache",
    "no-cache",
    "no-cache",
    "no-store",
  ]);
});

test("large replies are compressed", async () => {
  const reply = await get(BUNDLE, { "accept-encoding": "gzip" });
  expect([reply.headers.get("content-encoding"), (await reply.text()).length]).toEqual([
    "gzip",
    8000,
  ]);
});

test("a copy that the build compressed is sent in the file's place, and cached for good", async () => {
  const name = `/_expo/reader.${"1e".repeat(16)}.wasm`;
  writeFileSync(join(WEB_DIR, name), "plain");
  writeFileSync(join(WEB_DIR, `${name}.br`), brotliCompressSync("packed"));
  const reply = await get(name, { "accept-encoding": "br" });
  expect(await reply.text()).toBe("packed");
  expect(reply.headers.get("content-type")).toBe("application/wasm");
  expect(reply.headers.get("cache-control")).toContain("immutable");
  expect(await (await get(name, { "accept-encoding": "gzip" })).text()).toBe("plain");
});

test("the headers are safe, yet leave wasm and plain HTTP working", async () => {
  const { headers } = await get("/");
  expect(headers.get("content-security-policy")).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers.get("content-security-policy")).not.toContain("upgrade-insecure-requests");
  expect(headers.get("x-content-type-options")).toBe("nosniff");
  expect(headers.get("cross-origin-opener-policy")).toBe("same-origin");
});

test("only the named origins may call from a browser", async () => {
  const allowed = async (origin: string) =>
    (await get("/api/events", { origin })).headers.get("access-control-allow-origin");
  expect([await allowed("http://localhost:8081"), await allowed("https://example.com")]).toEqual([
    "http://localhost:8081",
    null,
  ]);
});

test("the API runs without a web build", async () => {
  const bare = await startServer({ env: { WEB_DIR: join(WEB_DIR, "missing") } });
  onTestFinished(bare.close);
  expect((await bare.anonymous.get("/health")).body).toEqual({ ok: true });
  expect((await fetch(bare.url)).status).toBe(404);
});
