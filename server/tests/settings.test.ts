import { resolve } from "node:path";
import { expect, test } from "vitest";
import { readSettings } from "../src/settings";

const google = { GOOGLE_CLIENT_IDS: "web, ios", ORGANIZERS: "*" };

test("with nothing set, it is the demo, on loopback and in a database of its own", () => {
  expect(readSettings({ SMTP_URL: " ", PORT: "" })).toMatchObject({
    demo: true,
    host: "127.0.0.1",
    port: 3000,
    database: { file: resolve("data/demo.sqlite") },
    mail: null,
  });
});

test("a database in memory holds nothing real, so alone it is the demo", () => {
  expect(readSettings({ DATABASE_URL: ":memory:" })).toMatchObject({
    demo: true,
    database: { file: ":memory:" },
  });
});

test("a sign-in provider ends the demo", () => {
  expect(readSettings({ ...google, PUBLIC_URL: "https://Tickets.example.com/" })).toMatchObject({
    demo: false,
    publicUrl: "https://tickets.example.com",
    database: { file: resolve("data/event-organizer.sqlite") },
    providers: [
      { provider: "google", issuer: "https://accounts.google.com", clientIds: ["web", "ios"] },
    ],
  });
});

test.each([
  { DATABASE_URL: "postgres://db.example.com/events" },
  { SMTP_URL: "smtp://mail.example.com", MAIL_FROM: "a@example.com" },
  { TELEGRAM_BOT_TOKEN: "1:a" },
  { PLATFORM_API_KEY: "key" },
  { PAYMENT_REFUND_URL: "https://pay.example.com", PAYMENT_REFUND_KEY: "key" },
])("%o is refused without a provider", (real) => {
  expect(() => readSettings(real)).toThrow(
    new RegExp(`${Object.keys(real)[0]}.*GOOGLE_CLIENT_IDS`)
  );
});

test.each([
  [{ ORGANIZERS: " " }, "ORGANIZERS is missing. List who may create events"],
  [{ ORGANIZERS: "example.com" }, "ORGANIZERS: example.com is not an email address, an @domain"],
  [{ ORGANIZERS: "*@example.com" }, "ORGANIZERS: *@example.com is not"],
  [{ PORT: "eighty" }, "PORT: must be a whole number"],
  [{ PUBLIC_URL: "tickets.example.com" }, "PUBLIC_URL: must be an http"],
  [{ PUBLIC_URL: "https://example.com/tickets" }, "PUBLIC_URL: must have no path"],
  [{ DATABASE_URL: "mysql://db" }, "DATABASE_URL: must be postgres"],
  [{ TRUSTED_PROXIES: "everyone" }, "TRUSTED_PROXIES: "],
  [{ SMTP_URL: "smtp://mail.example.com" }, "MAIL_FROM is missing"],
])("%o is refused by name", (wrong, message) => {
  expect(() => readSettings({ ...google, ...wrong })).toThrow(message);
});
