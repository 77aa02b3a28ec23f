import { expect, test } from "vitest";
import { shapeRefusal } from "../../src/http/input";

const nested = (depth) => "[".repeat(depth) + "]".repeat(depth);

test("JSON is refused for its shape before it is parsed", () => {
  expect(shapeRefusal(nested(32))).toBeNull();
  expect(shapeRefusal(nested(33)).message).toBe("JSON may nest 32 levels deep");
  expect(shapeRefusal(`[${"{},".repeat(200_000)}{}]`).code).toBe("too_large");
});

test("brackets in users' text do not count", () => {
  expect(shapeRefusal(JSON.stringify({ title: "\\", venue: `"${nested(100)}` }))).toBeNull();
});
