import { createHash } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createEvent } from "../../server/tests/support/builders";
import { isFrame, playFrames } from "../src";
import { compress, expand } from "../src/hand-over/compress";
import { openFrame, sealFrame } from "../src/hand-over/frame";
import { encodeParcel } from "../src/hand-over/parcel";
import { contentsOf, startBasement } from "./support/hand-over";
import { LINKS } from "./support/phone";

test("a frame that is damaged, oversized, another event's or a newer app's is named and changes nothing", async () => {
  const { owner, event, tickets, offline, framesOf } = await startBasement();
  const [a, b] = [await offline(), await offline()];
  await a.verdict(event, tickets[0]);
  const [frame] = await framesOf(a);
  const other = await createEvent(owner);
  a.link = LINKS.up;
  await a.open(other);
  await a.verdict(other, tickets[0]);
  const [foreign] = (await a.door.handOver(other.id)).frames;
  const key = { eventId: event.id, teamKey: teamKeyOf(b) };
  const place = { handOverId: "AAAAAAAA", index: 0, frames: 1, unsentFrames: 1 };
  const before = contentsOf(b);
  const problemOf = async (text) => (await b.door.takeFrame(event.id, text)).problem;

  expect(isFrame(frame) && !isFrame(tickets[0].code)).toBe(true);
  expect(await problemOf(foreign)).toBe("otherEvent");
  expect(await problemOf("HAND-OVER:2:anything")).toBe("newerApp");
  expect(await problemOf(frame.padEnd(5000, "A"))).toBe("oversized");
  const damaged = [
    "HAND-OVER:",
    frame.slice(0, -8),
    frame.replace(":0:1:1:", ":0:2:1:"),
    frame.slice(0, 99) + (frame[99] === "A" ? "B" : "A") + frame.slice(100),
    sealFrame(
      { ...key, teamKey: "a guess" },
      place,
      encodeParcel({ deviceId: "a", doorName: null, items: [] })
    ),
    sealFrame(
      key,
      place,
      encodeParcel({ deviceId: "a", doorName: "x".repeat(1_000_000), items: [] })
    ),
    sealFrame(key, place, encodeParcel({ items: "none" })),
  ];
  for (const text of damaged) expect(await problemOf(text)).toBe("damaged");
  b.sqlite.pragma("query_only = ON");
  expect(await problemOf(frame)).toBe("notSaved");
  b.sqlite.pragma("query_only = OFF");
  expect(contentsOf(b)).toEqual(before);
  expect(await problemOf(frame)).toBeUndefined();
});

function teamKeyOf({ sqlite }) {
  return sqlite.prepare("SELECT keys ->> 'team' FROM events").pluck().get();
}

test("the longest code fits a frame, and an invalid entry does not keep the others out", async () => {
  const { event, tickets, offline, hand } = await startBasement();
  const [a, b] = [await offline(undefined, "Ворота 🚪"), await offline()];
  const wide = createHash("shake256", { outputLength: 3000 }).digest("utf16le");
  for (const code of [tickets[0].code, wide, '"'.repeat(5000), tickets[1].code]) {
    await a.verdict(event, { code });
  }
  a.sqlite.exec("UPDATE entries SET data = json_set(data, '$[3]', 'never') WHERE key = 1");
  expect(await hand(a, b)).toEqual({ scans: 3, ignored: 1 });
  await b.sync(event);
  expect(await b.door.ticket(event.id, tickets[1].code)).toMatchObject({
    admissions: [{ doorName: "Ворота 🚪", unverified: false }],
  });
});

test("a frame of format 1 opens, as phones of different releases meet at one door", () => {
  const frame =
    "HAND-OVER:1:870E5041:0000ABCD:1:3:2:T7Z6P6TMYJ5BHOBUEGTUO6NW54SULLN4MKUCL6YZYHJFGRKLEFAEJGRKEXBMSES3O3WCRD4YWSLO3BQDP5RKE5Q7JRPQMC7IVPSLQNZFLKEIMXMUFTJZJY7UOKOJSNWAREQB63RI6Y32X4J5LVTB3CJVH25AEUMHIWWFWC652WT3NNSGEZFR5XUAUV6A";
  const deviceId = "11111111-2222-3333-4444-555555555555";
  const facts = ["scan", "in", "a".repeat(32), "2027-06-11T21:00:00.000Z", deviceId, "Cellar"];
  const entry = [...facts, "user", 0, null, null, "b".repeat(32)];
  expect(openFrame({ eventId: "club", teamKey: "key" }, frame)).toEqual({
    place: { handOverId: "0000ABCD", index: 1, frames: 3, unsentFrames: 2 },
    parcel: { deviceId, doorName: "Cellar", items: [["unsent", entry]] },
  });
});

test("compression gives any JSON back, with ids in any place", () => {
  const piece = fc.oneof(
    fc.uuid(),
    fc.stringMatching(/^[\da-fA-]{28,70}$/),
    fc.constantFrom("a".repeat(32), "\x01", "\x030;", "7", "$1", "\ud800", "\ufeff"),
    fc.string({ unit: "binary" })
  );
  const texts = fc.array(fc.array(piece).map((pieces) => pieces.join("")));
  fc.assert(
    fc.property(texts, (value) => {
      expect(JSON.parse(expand(compress(JSON.stringify(value))))).toEqual(value);
    }),
    { seed: 1 }
  );
});

test.each([
  [6, 45],
  [57, 0],
  [0, 3],
  [1, 1],
])(
  "of %i unsent and %i confirmed frames, a camera that keeps to a beat sees all",
  (unsent, more) => {
    const frames = Array.from({ length: unsent + more }, (_, index) => String(index));
    let seed = 1;
    const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
    const shown = playFrames({ frames, unsentFrames: unsent }, random);
    const first = Array.from({ length: 2000 }, () => shown.next().value);
    expect(first.slice(0, unsent)).toEqual(frames.slice(0, unsent));
    for (const beat of [2, 3]) {
      expect(new Set(first.filter((_, tick) => tick % beat > 0)).size).toBe(frames.length);
    }
  }
);

test("an empty hand-over shows nothing", () => {
  expect([...playFrames({ frames: [], unsentFrames: 0 }, Math.random)]).toEqual([]);
});
