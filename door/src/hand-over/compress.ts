import { bytesToHex, concatBytes, hexToBytes } from "@noble/hashes/utils.js";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";

/** Several times what a frame that this app makes can expand to. */
const MOST_EXPANDED_BYTES = 64 * 1024;

const ID = /[\da-f]{32}|[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const ID_BYTES = 16;
const UUID_GROUPS = /(.{8})(.{4})(.{4})(.{4})/;
/** JSON holds no control characters. */
const MARK = { hex: "\x01", uuid: "\x02", again: "\x03" };
// oxlint-disable-next-line no-control-regex
const MARKED = /[\x01\x02]|\x03(\d+);/g;

/** What nearly every frame says. It is part of the format. */
const dictionary = strToU8(
  '["sale",{"id":"\x02","code":"\x01","ticketTypeId":"\x02","typeName":"","priceMinor":0,' +
    '"soldAt":"","guest":{"name":"Walk-up","email":null,"phone":null,"telegramHandle":null},' +
    '"userId":"\x02","signature":"\x01"}],["confirmed",["undo","out",0,null,null,null,0]],' +
    '{"deviceId":"\x02","doorName":null,"items":[["unsent",["\x02","in","\x01","202' +
    'Z","\x030;",null,"\x033;",0,null,null,"\x01"]],'
);

/**
 * Most of an entry is three random 128-bit values written in hexadecimal, on which Deflate wastes a
 * third. So each distinct one is lifted out, as 16 bytes, and leaves a mark. The text is deflated,
 * and the values follow it, last first, so that they are found from the end without a count.
 */
export function compress(json: string): Uint8Array {
  const ids: string[] = [];
  const marked = json.replace(ID, (id) => {
    if (ids.includes(id)) return `${MARK.again}${ids.indexOf(id)};`;
    ids.push(id);
    return id.includes("-") ? MARK.uuid : MARK.hex;
  });
  const lifted = hexToBytes(ids.reverse().join("").replace(/-/g, ""));
  return concatBytes(deflateSync(strToU8(marked), { dictionary }), lifted);
}

export function expand(bytes: Uint8Array): string {
  const marked = inflateSync(bytes, { dictionary, out: new Uint8Array(MOST_EXPANDED_BYTES) });
  const ids: string[] = [];
  return strFromU8(marked).replace(MARKED, (mark, again?: string) => {
    if (again) return ids[Number(again)] ?? mark;
    const end = bytes.length - ids.length * ID_BYTES;
    const hex = bytesToHex(bytes.subarray(end - ID_BYTES, end));
    const id = mark === MARK.uuid ? hex.replace(UUID_GROUPS, "$1-$2-$3-$4-") : hex;
    ids.push(id);
    return id;
  });
}
