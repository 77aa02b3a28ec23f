import type { Event } from "@event-organizer/core";
import type { Connection, Engine } from "../engine";
import { PRIORITY } from "../store/database";
import { tidyUp } from "../store/tidy-up";

export async function dropEvent(engine: Engine, eventId: string): Promise<void> {
  await engine.database.write(PRIORITY.screen, (tx) => engine.events.drop(tx, eventId));
  engine.announce("records");
  await tidyUp(engine);
}

/** In one transaction, so that a verdict never waits for more than these. */
const EVENTS_AT_ONCE = 25;

/** An abridged event must not cost the phone the days and types that it judges tickets by. */
function withDetails(listed: Event, held: Event | null): Event {
  if (!listed.abridged || !held || held.abridged) return listed;
  const { revision, timezone, days, ticketTypes } = held;
  return { ...listed, abridged: false, revision, timezone, days, ticketTypes };
}

export async function refreshEvents(engine: Engine, { api, signal }: Connection): Promise<void> {
  const { database, events, phone } = engine;
  const isNewerHere = events.watchWrites();
  const listed = new Map((await api.listEvents(signal)).map((event) => [event.id, event]));
  const ids = [...new Set([...events.all().map(({ id }) => id), ...listed.keys()])];
  do {
    const slice = ids.splice(0, EVENTS_AT_ONCE);
    await database.write(PRIORITY.screen, async (tx) => {
      if (signal.aborted) return;
      for (const id of slice) {
        if (isNewerHere(id)) continue;
        const event = listed.get(id);
        await (event ? events.save(tx, withDetails(event, events.get(id))) : events.drop(tx, id));
      }
      if (ids.length === 0 && !phone.record.eventsLoaded) await phone.save(tx, { eventsLoaded: 1 });
    });
  } while (ids.length > 0);
  engine.announce("status");
  await tidyUp(engine);
}
