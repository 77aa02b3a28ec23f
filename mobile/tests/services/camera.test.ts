import { createAim } from "@/services/camera/aim";
import { hasMoved, thumbnailOf } from "@/services/camera/motion";
import { groupByFrame } from "@/services/camera/native-codes";

const PREVIEW = { width: 400, height: 400 };
const FRAME_MS = 33;

/** A code 80 points wide, this far right of the preview's centre. */
function code(text, right) {
  const corners = [-40, 40].flatMap((x) =>
    [-40, 40].map((y) => ({ x: 200 + right + x, y: 200 + y }))
  );
  return { text, corners };
}

/** The texts that counted, in order, without repeats. */
function counted(frames) {
  const aim = createAim();
  return [...new Set(frames.flatMap((codes, at) => aim(codes, PREVIEW, at * FRAME_MS)))];
}

const held = (frames, ...codes) => Array.from({ length: frames }, () => codes);
const sheet = (right) => [code("a", right - 130), code("b", right), code("c", right + 130)];

describe("aiming", () => {
  test("a lone code on the target counts in its first frame", () => {
    expect(counted([[code("a", 60)]])).toEqual(["a"]);
  });

  test("a code at the edge counts once it is held, and one past the edge never", () => {
    expect(counted(held(3, code("a", 170)))).toEqual([]);
    expect(counted(held(10, code("a", 170)))).toEqual(["a"]);
    expect(counted(held(30, code("a", 210)))).toEqual([]);
  });

  test("a sheet that slides in, rests and slides out loses only its middle ticket", () => {
    const slide = (from) => Array.from({ length: 20 }, (_, at) => sheet(from + at * 20));
    expect(counted([...slide(-400), ...held(15, ...sheet(0)), ...slide(0)])).toEqual(["b"]);
  });

  test("the others count when they are aimed at", () => {
    expect(counted([...held(10, ...sheet(0)), ...held(10, ...sheet(-130))])).toEqual(["b", "c"]);
  });

  test("a neighbour does not count while the nearest code is unreadable or missed", () => {
    const neighbour = code("c", 110);
    expect(counted(held(30, code(null, 0), neighbour))).toEqual([]);
    const flicker = [[code("b", 0), neighbour], ...held(9, neighbour)];
    expect(counted([...flicker, ...flicker, ...flicker])).toEqual(["b"]);
  });

  test("a failed try at a code does not hold up its reading", () => {
    expect(counted([[code(null, 0), code("a", 2)]])).toEqual(["a"]);
  });

  test("each text of a changing code counts in its first frame", () => {
    const texts = ["1", "2", "3", "4"];
    expect(counted(texts.map((text) => [code(text, 0)]))).toEqual(texts);
    const offTarget = [...held(10, code("0", 150)), ...texts.map((text) => [code(text, 150)])];
    expect(counted(offTarget)).toEqual(["0", ...texts]);
  });
});

test("a phone's reports are grouped by frame, and a code with a doubtful position counts", () => {
  jest.useFakeTimers();
  const frames = [];
  const report = groupByFrame((codes) => frames.push(codes));
  report({ data: "shown", raw: "cropped", cornerPoints: code("", 300).corners });
  report({ data: "pdf417" });
  report({ data: "shares", cornerPoints: [{ x: 0.2, y: 0.9 }] });
  jest.runAllTimers();
  jest.useRealTimers();
  expect(frames.map((codes) => codes.map(({ text }) => text))).toEqual([
    ["cropped", "pdf417", "shares"],
  ]);
  expect(counted(frames)).toEqual(["pdf417", "shares"]);
});

test("a sensor's noise is not movement, and a small, far code is", () => {
  let seed = 1;
  const noise = () => ((seed = (seed * 48271) % 2147483647) % 25) - 12;
  const picture = (hasCode) => {
    const bytes = Uint8Array.from({ length: 320 * 320 }, (_, at) => {
      const isCode = hasCode && at % 320 < 48 && at < 48 * 320;
      return (isCode ? (at % 3 ? 220 : 30) : 90) + noise();
    });
    return thumbnailOf({ bytes, width: 320, height: 320, bytesPerRow: 320, bytesPerPixel: 1 });
  };
  expect(hasMoved(picture(false), picture(false))).toBe(false);
  expect(hasMoved(picture(false), picture(true))).toBe(true);
});
