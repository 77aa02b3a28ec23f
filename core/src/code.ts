const TICKET_CODE = /^[0-9a-f]{32}$/i;
// With the u flag the surrogate range matches only halves that lack their partner.
// oxlint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\ud800-\udfff]/gu;
/**
 * A hardware scanner's UTF-8 escape, and its symbology identifiers for QR, Code 128, Code 39, EAN,
 * Interleaved 2 of 5, PDF417, Data Matrix and Aztec.
 */
const SCANNER_PREFIXES = /^(?:(?:\][QCAEILd]\d|\]z[\dA-C]|\\000026)\s*)+/i;
/** As wide as any character, so it never fits where the one that was cut off did not. */
const CUT_MARK = "\u{1f6ab}";

/** An index entry of PostgreSQL holds 2,700 bytes, ids included. */
export const CODE_LIMITS = { least: 4, most: 1000, bytes: 2000 } as const;

/** Whether it has the form of the codes that this product makes. */
export function isTicketCode(text: string): boolean {
  return TICKET_CODE.test(text);
}

function utf8Length(character: string): number {
  if (character.length > 1) return 4;
  return character < "\u0080" ? 1 : character < "\u0800" ? 2 : 3;
}

/** As much of the text as a code may hold. */
function withinLimits(text: string): string {
  if (text.length * 3 <= CODE_LIMITS.bytes) return text;
  let [end, characters, bytes] = [0, 0, 0];
  for (const character of text) {
    bytes += utf8Length(character);
    if (++characters > CODE_LIMITS.most || bytes > CODE_LIMITS.bytes) break;
    end += character.length;
  }
  return text.slice(0, end);
}

/**
 * The one reading of a code, for scans, orders and imports. It is compared exactly, except that 32
 * hexadecimal digits are case-blind. Text that is too long is cut and marked, so that it can be
 * stored and equals no code. Reading a result again changes nothing.
 */
export function readCode(input: string): string {
  const bare = input.replace(UNPRINTABLE, "").trim().replace(SCANNER_PREFIXES, "");
  if (isTicketCode(bare)) return bare.toLowerCase();
  const kept = withinLimits(bare);
  return kept === bare ? bare : kept + CUT_MARK;
}

/** Whether a ticket may carry this result of `readCode`. */
export function isUsableCode(code: string): boolean {
  return withinLimits(code) === code && Array.from(code).length >= CODE_LIMITS.least;
}
