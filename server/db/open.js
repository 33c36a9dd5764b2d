import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, Migrator, PostgresDialect, SqliteDialect, SqliteIntrospector, sql } from "kysely";
import pg from "pg";
import { MIGRATIONS } from "./migrations.js";

export const SQLITE_FILE = "planner.sqlite";

export function sqliteDialect(file) {
  const database = new Sqlite(file);
  database.pragma("journal_mode = WAL");
  // A phone drops a write from its queue once it is acknowledged, so it must be on disk by then.
  database.pragma("synchronous = FULL");
  database.pragma("secure_delete = ON");
  // A full push touches about 1,000 index pages, so the default would copy the write-ahead log back after each one.
  database.pragma("wal_autocheckpoint = 16000");
  database.pragma("temp_store = MEMORY");
  return new SqliteDialect({ database });
}

function postgresDialect(connectionString) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10000 });
  // An unheard "error" event would end the process. The pool replaces the connection, and a query on it rejects.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return new PostgresDialect({ pool });
}

export async function openMigrated(dialect) {
  const db = new Kysely({ dialect });
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) throw error;
  return db;
}

export function openDatabase({ databaseUrl, dataDir }) {
  if (databaseUrl) return openMigrated(postgresDialect(databaseUrl));
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openMigrated(sqliteDialect(join(dataDir, SQLITE_FILE)));
}

/** SQLite overwrites deleted rows, but its write-ahead log holds their earlier pages until it is emptied. */
export async function dropDeletedPages(db) {
  if (db.introspection instanceof SqliteIntrospector) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
