import { describeIssues, deviceNameField } from "@event-organizer/core";
import { changeUser } from "./actions/change-user";
import { rememberTicket } from "./actions/remember-ticket";
import { scan } from "./actions/scan";
import { sell } from "./actions/sell";
import { undo } from "./actions/undo";
import type { Engine } from "./engine";
import { makeHandOver } from "./hand-over/give";
import { takeFrame } from "./hand-over/take";
import type { DoorPorts, Sql } from "./ports";
import { Database, PRIORITY } from "./store/database";
import { Entrances } from "./store/entrances";
import { Events } from "./store/events";
import { Phone } from "./store/phone";
import { discardQueue } from "./store/queue";
import { tidyUp } from "./store/tidy-up";
import { dropEvent } from "./sync/event-list";
import { Sync } from "./sync/sync";
import type { Door } from "./types";
import { ticketByCode } from "./views/answering";
import { markConflictsSeen, readConflicts } from "./views/conflicts";
import { readGuests, searchGuests } from "./views/guests";
import { markRejectedUndosSeen, readHistory, readRejectedUndos } from "./views/history";
import { StateView } from "./views/state";
import { readOffers, readPhoneCash } from "./views/till";

export async function openDoor(ports: DoorPorts): Promise<Door> {
  const database = await Database.open(ports.sql);
  const engine: Engine = {
    database,
    phone: await Phone.load(database, ports),
    events: await database.alone(PRIORITY.screen, Events.load),
    entrances: await database.alone(PRIORITY.screen, Entrances.load),
    clock: ports.clock,
    newId: ports.newId,
    announce: (change) => state.announce(change),
  };
  const sync = new Sync(engine);
  const state = new StateView(engine, () => sync.status());
  let signIns = 0;

  const read = <T>(job: (sql: Sql) => Promise<T>): Promise<T> =>
    database.alone(PRIORITY.screen, job);
  /** What was committed has succeeded, even if the state cannot be read just now. */
  const publish = async (change: "records" | "status"): Promise<void> => {
    state.announce(change);
    await state.settled().catch(() => {});
  };
  /** Returns a test of whether this is still the latest change of session. */
  const endSession = (): (() => boolean) => {
    const turn = ++signIns;
    sync.disconnect();
    return () => turn === signIns;
  };
  state.announce("status");
  await state.settled();
  // What a migration or a killed app left undone. If it fails, the next change of events tries again.
  tidyUp(engine).catch(() => {});

  return {
    getState: () => state.get(),
    subscribe: (listener) => state.subscribe(listener),
    settled: () => state.settled(),
    now: () => engine.phone.now(),

    async signIn(userId, api) {
      const isLatest = endSession();
      await changeUser(engine, userId);
      if (isLatest()) sync.connect(userId, api);
      await publish("records");
    },
    suspend() {
      endSession();
      state.announce("status");
    },
    async signOut() {
      endSession();
      await changeUser(engine, null);
      await publish("records");
    },
    async nameDevice(name) {
      const { data: deviceName, error } = deviceNameField.safeParse(name);
      if (error) throw new Error(describeIssues(error));
      if (!deviceName) throw new Error("Enter a name, such as North gate");
      await database.write(PRIORITY.screen, (tx) => engine.phone.save(tx, { deviceName }));
      sync.reportSoon();
      await publish("status");
    },

    async limitEntrance(eventId, ticketTypeIds) {
      await database.write(PRIORITY.screen, (tx) =>
        engine.entrances.save(tx, eventId, ticketTypeIds)
      );
      await publish("status");
    },
    async discardQueue(eventId) {
      await database.write(PRIORITY.screen, (tx) => discardQueue(tx, eventId));
      await publish("records");
    },

    async refreshEvents() {
      await sync.refreshEvents();
      await state.settled();
    },
    async rememberEvent(event) {
      await database.write(PRIORITY.screen, (tx) => engine.events.save(tx, event));
      sync.eventsChanged();
      await publish("status");
      await tidyUp(engine);
    },
    async dropEvent(eventId) {
      await dropEvent(engine, eventId);
      await state.settled();
    },
    async rememberTicket(ticket) {
      await rememberTicket(engine, ticket);
      await publish("records");
    },

    async scan(eventId, input, options) {
      const { followed, freshness } = sync.status();
      const isCatchingUp = followed === eventId && freshness === "behind";
      const outcome = await scan(engine, eventId, input, { ...options, isCatchingUp });
      if (outcome.kind === "verdict") {
        sync.queued();
        state.announceScan();
      }
      return outcome;
    },
    async recheck(eventId, input) {
      if (sync.status().followed !== eventId || !(await sync.askFeed())) return "unanswered";
      return (await read((sql) => ticketByCode(engine, sql, eventId, input)))
        ? "arrived"
        : "absent";
    },
    async undo({ eventId, code }, passage) {
      await undo(engine, eventId, code, passage.id);
      sync.queued();
      await publish("records");
    },

    async sell(eventId, order) {
      const outcome = await sell(engine, sync.apiInReach(), eventId, order);
      sync.queued();
      await publish("records");
      return outcome;
    },
    async offers(eventId) {
      const event = engine.events.get(eventId);
      return event ? read((sql) => readOffers(engine, sql, event)) : [];
    },
    phoneCash: (eventId) => read((sql) => readPhoneCash(engine, sql, eventId)),

    handOver: (eventId) => makeHandOver(engine, eventId),
    async takeFrame(eventId, text) {
      const outcome = await takeFrame(engine, eventId, text);
      if (outcome.kind === "taken") {
        sync.queued();
        state.announce("records");
      }
      return outcome;
    },

    ticket: (eventId, input) => read((sql) => ticketByCode(engine, sql, eventId, input)),
    searchGuests: (eventId, search) => read((sql) => searchGuests(engine, sql, eventId, search)),
    guest: async (eventId, guestId) =>
      (await read((sql) => readGuests(engine, sql, eventId, [guestId])))[0] ?? null,
    history: (eventId, page = {}) => read((sql) => readHistory(engine, sql, eventId, page)),
    rejectedUndos: (eventId) => read((sql) => readRejectedUndos(engine, sql, eventId)),
    async markRejectedUndosSeen(eventId) {
      await database.write(PRIORITY.screen, (tx) => markRejectedUndosSeen(tx, eventId));
      await publish("status");
    },
    conflicts: (eventId, page = {}) => read((sql) => readConflicts(engine, sql, eventId, page)),
    async markConflictsSeen(eventId) {
      await database.write(PRIORITY.screen, (tx) => markConflictsSeen(tx, eventId));
      await publish("status");
    },

    start: () => sync.start(),
    async stop() {
      await sync.stop();
      await database.idle();
    },
    follow: (eventId) => sync.follow(eventId),
    syncNow: () => sync.tryNow(),
    upload: () => sync.upload(),
    download: (eventId) => sync.download(eventId),
  };
}
