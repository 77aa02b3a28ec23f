import { createFrameReader } from "@/services/frame-reader";
import { PROBLEM_WORDS, progressWords } from "@/utils/hand-over-words";

const NOTHING = { scans: 0, sales: 0, confirmed: 0 };

/** Frames are named as "a0": the hand-over and the index. Of three, two are unsent. */
function start() {
  const phone = { problem: null, taken: [] };
  const reader = createFrameReader(async (text) => {
    if (phone.problem) return { kind: "refused", problem: phone.problem };
    phone.taken.push(text);
    const index = Number(text[1]);
    const took = { ...NOTHING, [index < 2 ? "scans" : "confirmed"]: 9 };
    const place = { handOverId: text[0], index, frames: 3, unsentFrames: 2 };
    return { kind: "taken", ...place, took, ignored: 0, newConflicts: 0 };
  });
  async function see(...texts) {
    for (const text of texts) reader.sight(text);
    await jest.advanceTimersByTimeAsync(100);
    const report = reader.report.getState();
    if (!report) return null;
    const words = PROBLEM_WORDS[report.problem] ?? progressWords(report.progress, "Cellar");
    return `${words.title}. ${words.detail}`;
  }
  return { phone, reader, see };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("each frame is taken once, and the words say when the other phone may die", async () => {
  const { phone, see } = start();
  expect(await see("a1", "a1")).toBe("Taking a hand-over. From Cellar: 9 unsent scans");
  expect(await see("a0", "a1")).toBe("All unsent scans taken. From Cellar: 18 unsent scans");
  expect(await see("a2")).toBe("Hand-over complete. From Cellar: 18 unsent scans · 9 synced scans");
  expect(phone.taken).toEqual(["a1", "a0", "a2"]);
  expect(await see("b0", "b2")).toMatch(/^Taking a hand-over. From Cellar: 9 unsent scans ·/);
});

test("a frame that was not saved counts for nothing, and is tried again", async () => {
  const { phone, see } = start();
  await see("a0", "a2");
  phone.problem = "notSaved";
  expect(await see("a1")).toMatch("Hand-over not saved");
  phone.problem = null;
  expect(await see("a1")).toMatch("Hand-over complete");
});

test("a verdict keeps its place while frames are taken, and a closed report stays closed", async () => {
  const { reader, see } = start();
  reader.makeWay();
  for (let tick = 0; tick < 19; tick++) expect(await see("a0", "a1", "a2")).toBeNull();
  await see("a0");
  expect(await see("a0")).toMatch("Hand-over complete");

  reader.dismiss();
  expect(await see("a0")).toBeNull();
  await jest.advanceTimersByTimeAsync(2000);
  expect(await see("a0")).toMatch("Hand-over complete");
});
