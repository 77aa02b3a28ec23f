import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { type Provider, providerSchema } from "@event-organizer/core";
import { z } from "zod";

export type Environment = Record<string, string | undefined>;

export interface ProviderSettings {
  provider: Provider;
  issuer: string;
  /** The accepted audiences. The app signs in as the first. */
  clientIds: string[];
}

export type DatabaseSettings = { kind: "sqlite"; file: string } | { kind: "postgres"; url: string };

export interface Settings {
  demo: boolean;
  port: number;
  host: string;
  /** An origin, with no slash at its end. */
  publicUrl: string | null;
  /** Addresses or ranges of reverse proxies whose X-Forwarded headers are believed. */
  trustedProxies: string[];
  /** Origins of web apps served from elsewhere, such as Expo's development server. */
  webOrigins: string[];
  webDir: string;
  logLevel: string;
  database: DatabaseSettings;
  providers: ProviderSettings[];
  /** Who may create events: addresses and `@domain`s in lower case, or `ANYONE`. */
  organizers: string[];
  /** What an account may use unless `organizers` names it. */
  accountLimits: { events: number; storedBytes: number; heldPolls: number };
  /** Lets the server revoke a deleted account's sign-in with Apple. */
  appleKey: { teamId: string; keyId: string; file: string } | null;
  privacyUrl: string | null;
  mail: { url: string; from: string } | null;
  mailDailyLimit: number;
  telegram: { token: string; apiRoot: string } | null;
  platformKey: string | null;
  payments: { refundUrl: string; refundKey: string } | null;
}

export const IN_MEMORY = ":memory:";
export const ANYONE = "*";
export const GOOGLE_ISSUER = "https://accounts.google.com";

const httpUrl = z.url({ protocol: /^https?$/, error: "must be an http:// or https:// address" });
const origin = httpUrl
  .pipe(z.string().refine((url) => new URL(url).pathname === "/", "must have no path"))
  .transform((url) => new URL(url).origin);

function listOf<T extends z.ZodType<string, string>>(item: T) {
  return z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);
}

function wholeNumber(most: number) {
  const error = `must be a whole number from 0 to ${most}`;
  return z.coerce.number(error).int(error).min(0, error).max(most, error);
}

const environmentSchema = z.object({
  PORT: wholeNumber(65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: origin.optional(),
  TRUSTED_PROXIES: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must list IP addresses or ranges")
  ),
  WEB_ORIGINS: listOf(origin),
  WEB_DIR: z.string().default(fileURLToPath(new URL("../../mobile/dist", import.meta.url))),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^(?::memory:$|postgres(?:ql)?:\/\/)/, "must be postgres://… or :memory:")
    .optional(),
  GOOGLE_CLIENT_IDS: listOf(z.string()),
  APPLE_CLIENT_IDS: listOf(z.string()),
  ORGANIZERS: listOf(
    z
      .string()
      .toLowerCase()
      .regex(/^(?:\*|[^@*;<>]*@[^@*;<>]+\.[^@*;<>]+)$/, {
        error: ({ input }) => `${input} is not an email address, an @domain or *`,
      })
  ),
  GOOGLE_ISSUER: httpUrl.default(GOOGLE_ISSUER),
  APPLE_ISSUER: httpUrl.default("https://appleid.apple.com"),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: z.string().optional(),
  PRIVACY_URL: httpUrl.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be smtp://… or smtps://…" }).optional(),
  MAIL_FROM: z.string().includes("@", "must hold an email address").optional(),
  MAIL_DAILY_LIMIT: wholeNumber(1_000_000_000).default(2000),
  TELEGRAM_BOT_TOKEN: z.string().optional(),
  TELEGRAM_API_ROOT: httpUrl.default("https://api.telegram.org"),
  PLATFORM_API_KEY: z.string().optional(),
  PAYMENT_REFUND_URL: httpUrl.optional(),
  PAYMENT_REFUND_KEY: z.string().optional(),
});

type Values = z.output<typeof environmentSchema>;

/** Demo accounts must never reach real data or people, so any of these rules demo mode out. */
const REAL_SERVICES = [
  "DATABASE_URL",
  "SMTP_URL",
  "TELEGRAM_BOT_TOKEN",
  "PLATFORM_API_KEY",
  "PAYMENT_REFUND_URL",
] as const;

const COMPANIONS = [
  ["APPLE_TEAM_ID", "APPLE_KEY_ID"],
  ["APPLE_KEY_ID", "APPLE_KEY_FILE"],
  ["APPLE_KEY_FILE", "APPLE_TEAM_ID"],
  ["SMTP_URL", "MAIL_FROM"],
  ["PAYMENT_REFUND_URL", "PAYMENT_REFUND_KEY"],
] as const;

function refuse(problems: string[]): never {
  throw new Error(["Check the settings:", ...problems].join("\n  "));
}

function missingSettings(values: Values, demo: boolean): string[] {
  const problems = COMPANIONS.filter(([one, other]) => values[one] && !values[other]).map(
    ([one, other]) => `${one} is set, but ${other} is missing`
  );
  const real = REAL_SERVICES.filter((name) => values[name] && values[name] !== IN_MEMORY).join(
    ", "
  );
  if (demo && real) {
    problems.push(`${real} needs a sign-in provider: set GOOGLE_CLIENT_IDS or APPLE_CLIENT_IDS`);
  }
  if (!demo && values.ORGANIZERS.length === 0) {
    problems.push(
      "ORGANIZERS is missing. List who may create events, as in ORGANIZERS=ada@example.com,@example.org, or set ORGANIZERS=* to let in anyone who can sign in"
    );
  }
  return problems;
}

function providersOf(values: Values): ProviderSettings[] {
  const byProvider = {
    google: { issuer: values.GOOGLE_ISSUER, clientIds: values.GOOGLE_CLIENT_IDS },
    apple: { issuer: values.APPLE_ISSUER, clientIds: values.APPLE_CLIENT_IDS },
  };
  return providerSchema.options
    .map((provider) => ({ provider, ...byProvider[provider] }))
    .filter(({ clientIds }) => clientIds.length > 0);
}

function databaseOf({ DATABASE_URL: url, DATA_DIR }: Values, demo: boolean): DatabaseSettings {
  if (url && url !== IN_MEMORY) return { kind: "postgres", url };
  const name = demo ? "demo.sqlite" : "event-organizer.sqlite";
  return { kind: "sqlite", file: url ?? resolve(DATA_DIR, name) };
}

function readValues(environment: Environment): Values {
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
    )
  );
  return data ?? refuse(error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`));
}

/** Where the data may be, the real database first. A backup job need not know the other settings. */
export function databaseLocations(environment: Environment): DatabaseSettings[] {
  const values = readValues(environment);
  return [databaseOf(values, false), databaseOf(values, true)];
}

/** Throws with every problem named. A blank variable counts as unset. */
export function readSettings(environment: Environment): Settings {
  const values = readValues(environment);
  const providers = providersOf(values);
  const demo = providers.length === 0;
  const problems = missingSettings(values, demo);
  if (problems.length > 0) refuse(problems);

  const { SMTP_URL: url, MAIL_FROM: from, TELEGRAM_BOT_TOKEN: token } = values;
  const { PAYMENT_REFUND_URL: refundUrl, PAYMENT_REFUND_KEY: refundKey } = values;
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_KEY_FILE: file } = values;
  return {
    demo,
    port: values.PORT,
    host: values.HOST,
    publicUrl: values.PUBLIC_URL ?? null,
    trustedProxies: values.TRUSTED_PROXIES,
    webOrigins: values.WEB_ORIGINS,
    webDir: resolve(values.WEB_DIR),
    logLevel: values.LOG_LEVEL,
    database: databaseOf(values, demo),
    providers,
    organizers: demo ? [ANYONE] : values.ORGANIZERS,
    accountLimits: { events: 2000, storedBytes: 2_000_000_000, heldPolls: 500 },
    appleKey: teamId && keyId && file ? { teamId, keyId, file } : null,
    privacyUrl: values.PRIVACY_URL ?? null,
    mail: url && from ? { url, from } : null,
    mailDailyLimit: values.MAIL_DAILY_LIMIT,
    telegram: token ? { token, apiRoot: values.TELEGRAM_API_ROOT.replace(/\/+$/, "") } : null,
    platformKey: values.PLATFORM_API_KEY ?? null,
    payments: refundUrl && refundKey ? { refundUrl, refundKey } : null,
  };
}
