import { Custody } from "../custody";
import type { Phone } from "../phone";
import { addPhone, noteDelivered, type Venue } from "../venue";
import type { Happening } from "./at-the-door";

/** The taker's camera sees the frames in any order, some twice, and now and then not all of them. */
async function show(venue: Venue, giver: Phone, taker: Phone): Promise<void> {
  const { chance, event, custody } = venue;
  const held = custody.heldBy(giver);
  const handOver = await giver.door?.handOver(event.id);
  if (!handOver) return;
  const isCutShort = chance.happens(0.15);
  const seen = handOver.frames
    .flatMap((frame) => (chance.happens(0.2) ? [frame, frame] : [frame]))
    .map((frame) => ({ frame, place: chance.fraction() }))
    .sort((a, b) => a.place - b.place)
    .filter(({ place }) => !isCutShort || place < 0.5);
  let leftUndos = handOver.withheld > 0;
  for (const { frame } of seen) {
    const outcome = await taker.door?.takeFrame(event.id, frame);
    if (outcome?.kind !== "taken") return;
    leftUndos ||= outcome.ignored > 0;
  }
  if (!isCutShort) custody.pass(leftUndos ? held.filter((id) => !Custody.isUndo(id)) : held, taker);
}

function anotherPhone({ chance, phones }: Venue, phone: Phone): Phone {
  return chance.pick(phones.filter((other) => other !== phone));
}

/** Over a night these make chains and circles. */
export const handOver: Happening = async (venue, phone) => {
  await noteDelivered(venue);
  show(venue, phone, anotherPhone(venue, phone)).catch(() => {});
};

/** Mostly just after it has handed over, as when its battery runs out. A new phone takes its door. */
export const losePhone: Happening = async (venue, phone) => {
  const { chance, phones, custody, backend, owner, staff } = venue;
  phone.hasSignal = false;
  if (chance.happens(0.8)) await handOver(venue, phone);
  await backend.idle();
  phone.kill();
  custody.lostPhones.add(phone);
  phones.splice(phones.indexOf(phone), 1);
  await addPhone(venue, chance.pick([owner, ...staff]));
};
