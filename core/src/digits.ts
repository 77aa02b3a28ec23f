/** Arabic, Persian, Devanagari, Bengali and Thai. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const LOCAL_DIGITS = new RegExp(
  `[${ZEROS.map((zero) => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`).join("")}]`,
  "g"
);

/** A phone's number pad types the digits of its language. */
export function latinDigits(text: string): string {
  return text.replace(LOCAL_DIGITS, (digit) => {
    const point = digit.charCodeAt(0);
    return String(point - Math.max(...ZEROS.filter((zero) => zero <= point)));
  });
}
