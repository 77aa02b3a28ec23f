import { test as base, expect } from "@playwright/test";
import type { SignedIn } from "../../../server/tests/support/issuer";
import {
  startServer,
  type TestServer,
  type TestServerOptions,
} from "../../../server/tests/support/server";
import { type Phone, type PhoneOptions, startPhone } from "./phone";

export * from "../../../server/tests/support/builders";
export { bodyOf } from "../../../server/tests/support/caller";
export { type Phone, signInWith } from "./phone";
export { expect };

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server with an empty database, serving the web build. */
  server: TestServer;
  owner: SignedIn;
  /** Each call is another phone, with its own storage, camera and network. */
  newPhone: (options?: PhoneOptions) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  async server({ serverOptions }, provide) {
    const env = { WEB_DIR: process.env.WEB_DIR, ...serverOptions.env };
    const server = await startServer({ ...serverOptions, env });
    await provide(server);
    await server.close();
  },
  owner: async ({ server }, provide) => provide(await server.signIn("owner@example.com")),
  async newPhone({ browser, server }, provide) {
    const phones: Phone[] = [];
    await provide(async (options = {}) => {
      const phone = await startPhone(browser, server, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(phones.flatMap((phone) => phone.faults)).toEqual([]);
  },
});
