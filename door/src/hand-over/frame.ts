import { sign } from "@event-organizer/core";
import { aessiv } from "@noble/ciphers/aes.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { base32nopad } from "@scure/base";
import { type Parcel, decodeParcel } from "./parcel";
import type { FramePlace, FrameProblem } from "./types";

// A frame is HAND-OVER:format:event:id:index:frames:unsentFrames:body. All of it is in QR's
// alphanumeric set, which every reader returns as it is, and which packs 5.5 bits to a character.

const PREFIX = "HAND-OVER:";
/** It rises only when an older app would misread a frame. */
const FORMAT = 1;
const FRAME = /^(HAND-OVER:1:(\w{8}):(\w{8}):(\d{1,5}):(\d{1,5}):(\d{1,5}):)([A-Z2-7]+)$/;
const LONGEST_HEADER = "HAND-OVER:1:AAAAAAAA:AAAAAAAA:99999:99999:99999:".length;
const TAG_BYTES = 16;

/** The characters that QR codes of versions 19 and 40 hold, at error correction level L. */
export const FRAME_LENGTH = { usual: 1153, most: 4296 } as const;
/** For a parcel, in a frame of the usual length. */
export const ROOM_BYTES = Math.floor(((FRAME_LENGTH.usual - LONGEST_HEADER) * 5) / 8) - TAG_BYTES;

export interface EventKey {
  eventId: string;
  teamKey: string;
}

/** Whether the text is part of a hand-over, sound or not, and so no ticket's code. */
export function isFrame(text: string): boolean {
  return text.startsWith(PREFIX);
}

/** Eight characters that stand for the values. */
export function shortName(...values: unknown[]): string {
  return sign(PREFIX, values).slice(0, 8).toUpperCase();
}

/** AES-SIV needs no nonce, which many phones that share a key could not keep unique but by chance. */
function cipherFor(teamKey: string, header: string): ReturnType<typeof aessiv> {
  return aessiv(sha256(utf8ToBytes(PREFIX + teamKey)), utf8ToBytes(header));
}

export function sealFrame(key: EventKey, place: FramePlace, encoded: Uint8Array): string {
  const { handOverId, index, frames, unsentFrames } = place;
  const fields = [FORMAT, shortName(key.eventId), handOverId, index, frames, unsentFrames];
  const header = `${PREFIX}${fields.join(":")}:`;
  return header + base32nopad.encode(cipherFor(key.teamKey, header).encrypt(encoded));
}

/** Nothing is expanded or parsed until the team's key has vouched for it. */
export function openFrame(
  { eventId, teamKey }: EventKey,
  text: string
): { place: FramePlace; parcel: Parcel } | FrameProblem {
  if (text.length > FRAME_LENGTH.most) return "oversized";
  if (Number.parseInt(text.slice(PREFIX.length), 10) > FORMAT) return "newerApp";
  const [, header, eventName, handOverId = "", index, frames, unsentFrames, body = ""] =
    FRAME.exec(text) ?? [];
  if (!header) return "damaged";
  if (eventName !== shortName(eventId)) return "otherEvent";
  try {
    return {
      parcel: decodeParcel(cipherFor(teamKey, header).decrypt(base32nopad.decode(body))),
      place: {
        handOverId,
        index: Number(index),
        frames: Number(frames),
        unsentFrames: Number(unsentFrames),
      },
    };
  } catch {
    return "damaged";
  }
}
