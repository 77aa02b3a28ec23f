import { settleTicket, unconfirmed } from "../src";

export function entry(id: string, kind: string, madeAt: string, rest = {}) {
  const facts = { id, kind, madeAt, code: "code", deviceId: `door-${id}`, doorName: null };
  const author = { userId: `user-${id}`, manual: false, refusal: null, undoes: null };
  return { ...unconfirmed({ ...facts, ...author }), ...rest };
}

export const undoOf = (undoes: string, at: string) => entry(`undo ${at}`, "undo", at, { undoes });

export function ticketOf(ticketTypeId: string, entries, { closedAs = null, ...rest } = {}) {
  const open = { ticketTypeId, closedAt: null, closedAfterUse: false };
  return { ...open, ...settleTicket(closedAs, entries), ...rest };
}
