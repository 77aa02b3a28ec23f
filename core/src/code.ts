const TICKET_CODE = /^[0-9a-f]{32}$/i;
const KEPT_CHARACTERS = 200;
// With the u flag the surrogate range matches only halves that lack their partner.
// oxlint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\ud800-\udfff]/gu;
/** A hardware scanner's symbology identifier and its UTF-8 escape. */
const SCANNER_PREFIXES = /^(?:\]Q\d|\\000026){1,2}/i;

export function isTicketCode(text: string): boolean {
  return TICKET_CODE.test(text);
}

/** The ticket code in what a camera, scanner or person entered, or else the start of that text. */
export function readCode(input: string): string {
  const printable = input.replace(UNPRINTABLE, "").trim();
  const bare = printable.replace(SCANNER_PREFIXES, "").trim();
  if (isTicketCode(bare)) return bare.toLowerCase();
  return Array.from(printable.slice(0, 2 * KEPT_CHARACTERS))
    .slice(0, KEPT_CHARACTERS)
    .join("");
}
