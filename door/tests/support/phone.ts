import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import axios from "axios";
import Sqlite from "better-sqlite3";
import { onTestFinished } from "vitest";
import { createApiClient, createDoorApi, openDoor, systemClock } from "../../src";
import { nodeSql } from "../../src/node";

const overHttp = axios.getAdapter("http");
const reply = (config, status, data) => ({ config, status, data, statusText: "", headers: {} });

/** What a link does with a request. `send` takes it to the real server. */
export const LINKS = {
  up: (config, send) => send(config),
  down: () => Promise.reject(new Error("no signal")),
  hanging: ({ signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
  losingReplies: (config, send) => send(config).then(LINKS.down),
  /** Pages of two rows, and the link is cut after `pages` of them. */
  cutAfter: (pages) => (config, send) =>
    pages-- > 0 ? send({ ...config, params: { ...config.params, limit: 2 } }) : LINKS.down(),
  /** Changes the server's replies as a later version might. */
  rewriting: (change) => async (config, send) => {
    const response = await send(config);
    const body = JSON.parse(response.data);
    change(body);
    return { ...response, data: JSON.stringify(body) };
  },
  answering: (status, body) => async (config) =>
    reply(config, status, typeof body === "string" ? body : JSON.stringify(body)),
};

/** The real engine on a SQLite file, reaching the real server over a link that tests can break. */
export async function startPhone(server, user, { file = "", skewMs = 0, installId = null } = {}) {
  const folder = mkdtempSync(join(tmpdir(), "door-"));
  const phone = {
    user,
    skewMs,
    installId,
    file: file || join(folder, "door.sqlite"),
    link: LINKS.up,
    unauthorized: 0,
    door: undefined,
    sqlite: undefined,

    signIn(as) {
      phone.user = as;
      const client = createApiClient({
        serverUrl: server.url,
        accessToken: as.token,
        onUnauthorized: () => phone.unauthorized++,
        transport: { adapter: (config) => phone.link(config, overHttp) },
      });
      return phone.door.signIn(as.user.id, createDoorApi(client));
    },
    /** Closing the connection takes back an open transaction, as a killed app does. */
    async kill() {
      phone.sqlite.close();
      await phone.door.stop();
    },
    async launch() {
      phone.sqlite = new Sqlite(phone.file);
      const clock = {
        ...systemClock,
        now: () => server.clock.now() + phone.skewMs,
        uptime: server.clock.now,
      };
      phone.door = await openDoor({
        sql: nodeSql(phone.sqlite),
        clock,
        newId: randomUUID,
        installId: phone.installId,
      });
      await phone.signIn(phone.user);
    },
    async restart(event) {
      await phone.kill();
      await phone.launch();
      phone.door.follow(event.id);
    },
    async open(event) {
      await phone.door.refreshEvents();
      phone.door.follow(event.id);
      await phone.door.download(event.id);
      return phone;
    },
    async sync(event) {
      phone.link = LINKS.up;
      await phone.door.upload();
      await phone.door.download(event.id);
    },
    async verdict(event, ticket, options) {
      const outcome = await phone.door.scan(event.id, ticket.code, options);
      return outcome.result ?? outcome.kind;
    },
    state: () => phone.door.settled(),
    pending: async () =>
      (await phone.state()).queues.reduce((sum, { pending }) => sum + pending, 0),
    count: async () => {
      const { open } = await phone.state();
      return `${open.arrived}/${open.sold}`;
    },
    conflicts: async (event) =>
      (await phone.door.conflicts(event.id)).flatMap(({ ticket, conflicts }) =>
        conflicts.map(({ kind }) => `${ticket.guestName}: ${kind}`)
      ),
  };
  await phone.launch();
  onTestFinished(async () => {
    await phone.kill();
    rmSync(folder, { recursive: true });
  });
  return phone;
}
