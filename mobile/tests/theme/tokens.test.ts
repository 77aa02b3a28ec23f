import { cameraColors, palettes, POSTER_GROUND, signalColors } from "@/theme/tokens";

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** As WCAG 2 defines it. */
function contrast(...colors: string[]) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TONES = ["text", "muted", "accent", "success", "warning", "danger"] as const;
const tooFaint = (pairs: string[][]) => pairs.filter((pair) => !(contrast(...pair) >= 4.5));

test("black on white is 21 to 1", () => {
  expect(contrast("#000000", "#ffffff")).toBeCloseTo(21);
});

test.each(Object.entries(palettes))("%s text is readable on every ground", (_scheme, colors) => {
  const pairs = TONES.flatMap((tone) => [
    ...[colors.page, colors.card, colors.well, colors.soft[tone]].map((ground) => [
      colors[tone],
      ground,
    ]),
    [colors.text, colors.soft[tone]],
  ]);
  expect(tooFaint([...pairs, [colors.onAccent, colors.accent]])).toEqual([]);
});

test.each(["#000000", "#ffffff"])("%s art shows on a clear poster", (art) => {
  expect(contrast(art, POSTER_GROUND)).toBeGreaterThanOrEqual(3);
});

test("every banner is readable", () => {
  const banners = [...Object.values(signalColors), cameraColors];
  expect(tooFaint(banners.map(({ ink, ground }) => [ink, ground]))).toEqual([]);
});
