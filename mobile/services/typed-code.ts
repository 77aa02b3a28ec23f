import { isTicketCode, readCode, ungroupedCode } from "@event-organizer/core";
import type { Typing } from "@/utils/keystrokes";

export interface TicketList {
  hasCode(code: string): Promise<boolean>;
  /** How many guests a search finds. It may stop counting at two. */
  countMatches(query: string): Promise<number>;
}

const NAME = /^[^\d:/=]*$/;
const ADDRESS = /^[^:/]*@/;
/** A phone number, or the start of one of this product's codes. */
const UNFINISHED = /^[\da-f\s+().\-/]*$/i;
const NEARLY_A_CODE = /^(?=.*[a-f])[\da-f]{24,40}$/i;
const SHORTEST_UNENDED_SCAN = 12;

function readings({ whole, burst }: Typing): string[] {
  return [burst.text, burst.asUs, whole.text, whole.asUs].map(readCode);
}

/** A scanner has typed one of this product's codes, so nothing needs looking up first. */
export function plainScan(typing: Typing): string | undefined {
  return typing.isScanner ? readings(typing).find(isTicketCode) : undefined;
}

/** The length of what would be one of this product's codes, but for a few characters. */
export function miscountedCode(text: string): number | null {
  const ungrouped = text.replace(/[\s-]/g, "");
  return NEARLY_A_CODE.test(ungrouped) && !isTicketCode(ungrouped) ? ungrouped.length : null;
}

function looksLikeSearch(text: string, isEntered: boolean): boolean {
  if (NAME.test(text) || ADDRESS.test(text) || miscountedCode(text)) return true;
  return !isEntered && (UNFINISHED.test(text) || text.length < SHORTEST_UNENDED_SCAN);
}

/**
 * The code to give a verdict on, after Enter or a pause; null leaves the text as a search. A
 * scanner's keys count if they are a ticket's code on the phone's layout or the US one. What a person
 * types counts only after Enter, and only if it finds no second guest, since a seller's code may be
 * the end of someone's phone number. 32 hexadecimal digits always count. Other text that is on no
 * ticket is refused in red only if a scanner typed it and it cannot be a search for anyone.
 */
export async function codeToScan(
  typing: Typing,
  isEntered: boolean,
  list: TicketList
): Promise<{ code: string; isOnList: boolean } | null> {
  const { whole, burst, isScanner } = typing;
  const own = readings(typing).flatMap((text) => ungroupedCode(text) ?? []);
  const exact = isScanner ? readings(typing) : isEntered ? [readCode(whole.text)] : [];
  for (const code of new Set([...exact, ...own].filter(Boolean))) {
    if (!(await list.hasCode(code))) continue;
    const isCertain = isScanner || own.includes(code) || (await list.countMatches(code)) < 2;
    return isCertain ? { code, isOnList: true } : null;
  }

  if (own[0]) return isEntered || isScanner ? { code: own[0], isOnList: false } : null;
  const code = readCode(burst.text);
  if (!isScanner || looksLikeSearch(code, isEntered)) return null;
  return (await list.countMatches(code)) === 0 ? { code, isOnList: false } : null;
}
