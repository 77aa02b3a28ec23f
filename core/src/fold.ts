import { latinDigits } from "./digits";

const PLAIN_ASCII = /^[ -~]*$/;
/** Accents, the vowel marks of Hebrew and Arabic, the tatweel, and invisible joiners and marks. */
const IGNORED =
  // oxlint-disable-next-line no-misleading-character-class
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670\u0640\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const KANA = { hiragana: 0x3041, katakana: 0x30a1, count: 86 };
/** Letters that Unicode does not decompose, and those that differ from keyboard to keyboard. */
const SPELLINGS: Record<string, string> = {
  ...Object.fromEntries(Array.from("’‘ʼʻ", (apostrophe) => [apostrophe, "'"])),
  ...Object.fromEntries(Array.from("\u2010\u2012\u2013\u2014\u2015\u05be", (dash) => [dash, "-"])),
  ...Object.fromEntries(
    Array.from({ length: KANA.count }, (_, place) =>
      [KANA.katakana, KANA.hiragana].map((first) => String.fromCharCode(first + place))
    )
  ),
  ø: "o",
  ł: "l",
  ß: "ss",
  ı: "i",
  đ: "d",
  ð: "d",
  þ: "th",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  ٱ: "ا",
  ی: "ي",
  ى: "ي",
  ک: "ك",
  ة: "ه",
  ە: "ه",
  ہ: "ه",
  "・": " ",
};
/** Control characters too, which become spaces. */
// oxlint-disable-next-line no-control-regex
const RESPELLED = new RegExp(`[\u0000-\u001f${Object.keys(SPELLINGS).join("")}]`, "g");

/** The same for every way in which people and keyboards write one letter. */
export function fold(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  // Decomposed, the acute accent that people type for an apostrophe would be a space.
  return latinDigits(text.replaceAll("´", "'"))
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED, "")
    .replace(RESPELLED, (letter) => SPELLINGS[letter] ?? " ");
}

const TWO_LETTERS: Record<string, string> = {
  ä: "ae",
  ö: "oe",
  ü: "ue",
  ø: "oe",
  å: "aa",
  đ: "dj",
};
const SPELLED_OUT = Object.keys(TWO_LETTERS).join("");
const WRITTEN_AS_TWO = new RegExp(`[${SPELLED_OUT}]`, "gi");
/** Composing can make such a letter from an accent, or from the Ångström sign. */
const MAY_HOLD_ONE = new RegExp(`[\u0300-\u036f\u212b${SPELLED_OUT}]`, "i");

/** As passports and foreign keyboards write it: `mueller` for Müller. Null if that is no different. */
export function spellOut(text: string): string | null {
  if (!MAY_HOLD_ONE.test(text)) return null;
  const composed = text.normalize();
  const spelled = composed.replace(
    WRITTEN_AS_TWO,
    (letter) => TWO_LETTERS[letter.toLowerCase()] ?? letter
  );
  return spelled === composed ? null : spelled;
}
