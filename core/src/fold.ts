import { latinDigits } from "./digits";

const PLAIN_ASCII = /^[ -~]*$/;
/** Accents, the vowel marks of Hebrew and Arabic, the tatweel, and invisible joiners and marks. */
const IGNORED =
  // oxlint-disable-next-line no-misleading-character-class
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670\u0640\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Letters that Unicode does not decompose, and those that differ from keyboard to keyboard. */
const SPELLINGS: Record<string, string> = {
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
const APOSTROPHES = /[’‘ʼʻ´]/g;
const DASHES = /[\u2010-\u2015\u05be]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = 0x60;

/** The same for every way in which people and keyboards write one letter. */
export function fold(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return latinDigits(text)
    .replace(APOSTROPHES, "'")
    .normalize("NFKD")
    .toLowerCase()
    .replace(DASHES, "-")
    .replace(IGNORED, "")
    .replace(RESPELLED, (letter) => SPELLINGS[letter] ?? " ")
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));
}

const TWO_LETTERS: Record<string, string> = {
  ä: "ae",
  ö: "oe",
  ü: "ue",
  ø: "oe",
  å: "aa",
  đ: "dj",
};
const WRITTEN_AS_TWO = new RegExp(`[${Object.keys(TWO_LETTERS).join("")}]`, "g");

/** As passports and foreign keyboards write it: `mueller` for Müller. Null if that is no different. */
export function spellOut(text: string): string | null {
  if (PLAIN_ASCII.test(text)) return null;
  const lower = text.normalize().toLowerCase();
  const spelled = lower.replace(WRITTEN_AS_TWO, (letter) => TWO_LETTERS[letter] ?? letter);
  return spelled === lower ? null : spelled;
}
