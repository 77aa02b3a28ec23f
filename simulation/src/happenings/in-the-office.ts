import { backUp } from "../../../door/tests/support/backup";
import { bodyOf } from "../../../server/tests/support/caller";
import { FESTIVAL } from "../occasions";
import { anyType, noteDelivered, type Venue } from "../venue";

// The server refuses some of these, such as a refund of a ticket that a restore has lost.

export function refund({ server, owner, chance, tickets, sales }: Venue): Promise<unknown> {
  const { id } = chance.pick(tickets);
  return sales.some((sale) => sale.id === id)
    ? owner.post(`/tickets/${id}/refund`, { confirmUsed: true })
    : server.platform.post("/platform/refunds", { ticketId: id });
}

export function removeMember({ chance, owner, event, staff, touched }: Venue): Promise<unknown> {
  const { user, membershipId } = chance.pick(staff);
  touched.removed.add(user.id);
  return owner.delete(`/events/${event.id}/memberships/${membershipId}`);
}

export function changeRole({ chance, owner, event, staff, touched }: Venue): Promise<unknown> {
  const { user, membershipId } = chance.pick(staff);
  touched.demoted.add(user.id);
  const role = chance.pick(["editor", "door"]);
  return owner.patch(`/events/${event.id}/memberships/${membershipId}`, { role });
}

export async function changeRule(venue: Venue): Promise<void> {
  const { chance, owner, event, occasion } = venue;
  if (occasion !== FESTIVAL) return;
  const changed = anyType(venue);
  const rule = { admits: chance.pick(["once", "daily"]), reentry: chance.happens(0.5) };
  const { ticketTypes } = await bodyOf(owner.get(`/events/${event.id}`));
  Object.assign(
    ticketTypes.find(({ id }: { id: string }) => id === changed),
    rule
  );
  await bodyOf(owner.patch(`/events/${event.id}`, { ticketTypes }));
}

export async function restart({ server, backend }: Venue): Promise<void> {
  await server.restart(() => new Promise(setImmediate));
  backend.attach();
}

export function makeBackup(venue: Venue): void {
  venue.restore = backUp(venue.server);
}

export async function restore(venue: Venue): Promise<void> {
  if (!venue.restore) return;
  await noteDelivered(venue);
  await venue.restore();
  venue.backend.attach();
}
