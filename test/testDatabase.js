import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(TEST_DATABASE_URL);

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database, as `{ env, remove }`: on the PostgreSQL server that TEST_DATABASE_URL names, or else SQLite. */
export async function createDatabase() {
  if (!onPostgres) {
    const folder = mkdtempSync(join(tmpdir(), "planner-"));
    return { env: { DATA_DIR: folder }, remove: async () => rmSync(folder, { recursive: true }) };
  }
  const name = `planner_${randomUUID().slice(0, 8)}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name });
  return { env: { DATABASE_URL: url.href }, remove: () => administer(`drop database ${name} with (force)`) };
}
