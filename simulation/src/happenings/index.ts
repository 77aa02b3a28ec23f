import { HOUR, MINUTE, SECOND } from "@event-organizer/core";
import { FESTIVAL } from "../occasions";
import { sellTickets } from "../venue";
import * as door from "./at-the-door";
import * as till from "./at-the-till";
import * as phones from "./between-phones";
import * as office from "./in-the-office";

/** With how often each comes up. */
export const HAPPENINGS: [weight: number, door.Happening][] = [
  [90, door.scan],
  [40, door.showAgain],
  [20, door.undo],
  [20, door.lookForUnused],
  [12, till.sellForCash],
  [3, till.exchange],
  [14, phones.handOver],
  [2, phones.losePhone],
  [2, door.limitEntrance],
  [3, door.changeUser],
  [6, door.lightFuse("kill")],
  [3, door.lightFuse("diskError")],
  [3, (_, phone) => phone.door?.syncNow()],
  [6, (_, phone) => phone.refreshEvents()],

  [6, ({ chance }, phone) => (phone.canUpload = chance.happens(0.5))],
  [6, ({ chance }, phone) => (phone.canDownload = chance.happens(0.7))],
  [8, (_, phone) => (phone.hasSignal = false)],
  [20, (_, phone) => (phone.hasSignal = true)],

  [2, ({ chance }, phone) => (phone.skewMs += chance.pick([SECOND, -MINUTE, 20 * MINUTE, -HOUR]))],
  [2, ({ chance, time }) => time.pass(chance.between(1, 12) * MINUTE)],
  [
    6,
    ({ chance, time, occasion }) =>
      occasion === FESTIVAL && time.pass(chance.between(3, 15) * HOUR),
  ],

  [3, (venue) => sellTickets(venue, 2)],
  [3, office.refund],
  [1, office.removeMember],
  [3, office.changeRole],
  [2, office.changeRule],
  [0.5, office.restart],
  [2, office.makeBackup],
  [1, office.restore],
];
