import { describeIssues, deviceNameField } from "@event-organizer/core";
import { changeUser } from "./actions/change-user";
import { rememberTicket } from "./actions/remember-ticket";
import { scan } from "./actions/scan";
import { undo } from "./actions/undo";
import type { Engine } from "./engine";
import type { Clock, Sql } from "./ports";
import { Database, PRIORITY } from "./store/database";
import { Events } from "./store/events";
import { Phone } from "./store/phone";
import { dropEvent } from "./sync/event-list";
import { Sync } from "./sync/sync";
import type { Door } from "./types";
import { markConflictsSeen, readConflicts } from "./views/conflicts";
import { readGuests, searchGuests } from "./views/guests";
import { readHistory, readRejectedUndos } from "./views/history";
import { StateView } from "./views/state";

export interface DoorPorts {
  sql: Sql;
  clock: Clock;
  /** Unique across phones, and at most 64 characters. */
  newId(): string;
}

export async function openDoor({ sql, clock, newId }: DoorPorts): Promise<Door> {
  const database = await Database.open(sql);
  const engine: Engine = {
    database,
    phone: await Phone.load(database, clock, newId),
    events: await database.alone(PRIORITY.screen, Events.load),
    clock,
    newId,
    ticketsAhead: new Map(),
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

    async refreshEvents() {
      await sync.refreshEvents();
      await state.settled();
    },
    async rememberEvent(event) {
      await database.write(PRIORITY.screen, (tx) => engine.events.save(tx, event));
      sync.eventsChanged();
      await publish("status");
    },
    async dropEvent(eventId) {
      await dropEvent(engine, eventId);
      await state.settled();
    },
    async rememberTicket(ticket) {
      await rememberTicket(engine, ticket);
      await publish("records");
    },

    async scan(eventId, input, { manual = false } = {}) {
      const outcome = await scan(engine, eventId, input, manual);
      if (outcome.kind === "verdict") {
        sync.queued();
        state.announceScan();
      }
      return outcome;
    },
    async undo({ eventId, code }, admission) {
      await undo(engine, eventId, code, admission.id);
      sync.queued();
      await publish("records");
    },

    searchGuests: (eventId, search) => read((sql) => searchGuests(engine, sql, eventId, search)),
    guest: async (eventId, guestId) =>
      (await read((sql) => readGuests(engine, sql, eventId, [guestId])))[0] ?? null,
    history: (eventId, page = {}) => read((sql) => readHistory(engine, sql, eventId, page)),
    rejectedUndos: (eventId) => read((sql) => readRejectedUndos(engine, sql, eventId)),
    conflicts: (eventId) => read((sql) => readConflicts(engine, sql, eventId)),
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
