import { type ColumnDefinitionBuilder, type Kysely, type RawBuilder, sql } from "kysely";
import type { DatabaseSettings } from "../../settings";

/** What the two databases spell differently. */
export interface ColumnTypes {
  /** Compared and ordered byte by byte. */
  text: RawBuilder<unknown>;
  bytes: RawBuilder<unknown>;
  /** Ends a table that is best stored inside its primary key, where the database can do that. */
  inKeyOrder: RawBuilder<unknown>;
}

export type Migrate = (db: Kysely<unknown>, types: ColumnTypes) => Promise<void>;

export const COLUMN_TYPES: Record<DatabaseSettings["kind"], ColumnTypes> = {
  sqlite: { text: sql`text`, bytes: sql`blob`, inKeyOrder: sql`without rowid` },
  postgres: { text: sql`text collate "C"`, bytes: sql`bytea`, inKeyOrder: sql`` },
};

type Constraint = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Constraint = (column) => column.notNull();
export const key: Constraint = (column) => column.notNull().primaryKey();
export const ofUser: Constraint = (column) => column.notNull().references("users.id");
/** The row is deleted with its event. */
export const ofEvent: Constraint = (column) =>
  column.notNull().references("events.id").onDelete("cascade");
