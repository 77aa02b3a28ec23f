import type { Connection, Engine } from "../engine";
import { PRIORITY } from "../store/database";
import { tidyUp } from "../store/tidy-up";

export async function dropEvent(engine: Engine, eventId: string): Promise<void> {
  await engine.database.write(PRIORITY.screen, (tx) => engine.events.drop(tx, eventId));
  engine.announce("records");
  await tidyUp(engine);
}

export async function refreshEvents(engine: Engine, { api, signal }: Connection): Promise<void> {
  const { database, events, phone } = engine;
  const isNewerHere = events.watchWrites();
  const listed = await api.listEvents(signal);
  const listedIds = new Set(listed.map(({ id }) => id));
  await database.write(PRIORITY.screen, async (tx) => {
    if (signal.aborted) return;
    for (const { id } of events.all()) {
      if (!listedIds.has(id) && !isNewerHere(id)) await events.drop(tx, id);
    }
    for (const event of listed) {
      if (!isNewerHere(event.id)) await events.save(tx, event);
    }
    if (!phone.record.eventsLoaded) await phone.save(tx, { eventsLoaded: 1 });
  });
  engine.announce("status");
  await tidyUp(engine);
}
