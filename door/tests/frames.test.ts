import { createHash } from "node:crypto";
import { expect, test } from "vitest";
import { createEvent } from "../../server/tests/support/builders";
import { isFrame, playFrames } from "../src";
import { sealFrame } from "../src/hand-over/frame";
import { foldParcel } from "../src/hand-over/parcel";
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
      foldParcel({ deviceId: "a", doorName: null, items: [] })
    ),
    sealFrame(
      key,
      place,
      foldParcel({ deviceId: "a", doorName: "x".repeat(1_000_000), items: [] })
    ),
    sealFrame(key, place, foldParcel({ items: "none" })),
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
