import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import Sqlite from "better-sqlite3";
import { SQLITE_FILE } from "../../server/db/open.js";
import { apiClient } from "../../test/apiClient.js";
import { startServer } from "../../test/testServer.js";
import { recordProblem } from "../../utils/records/types.js";

const SAMPLES = new URL("../../test/released/", import.meta.url);

/** Writes the sample as a database file, and returns what its users held before any migration. */
function restore(sample, folder) {
  const database = new Sqlite(join(folder, SQLITE_FILE)).exec(readFileSync(new URL(sample, SAMPLES), "utf8"));
  const bodies = database.prepare("select body from records where user_id = ? order by seq").pluck();
  const users = database.prepare("select id, email, last_seq from users").all();
  for (const user of users) user.records = bodies.all(user.id).map((body) => JSON.parse(body));
  database.close();
  return users;
}

for (const sample of readdirSync(SAMPLES).filter((name) => /^server-.*\.sql$/.test(name))) {
  test(`${sample} opens whole`, async (t) => {
    const folder = mkdtempSync(join(tmpdir(), "planner-released-"));
    const users = restore(sample, folder);
    const server = await startServer(t, { env: { DATA_DIR: folder, DATABASE_URL: "" } });
    t.after(() => rmSync(folder, { recursive: true }));
    assert.ok(users.some(({ email, records }) => email && records.length > 0));

    for (const { id, email, last_seq, records } of users) {
      const phone = apiClient(server.url, { token: `sample-${id}` });
      assert.deepEqual((await phone.pull()).records, records);
      assert.deepEqual(records.map(recordProblem).filter(Boolean), []);
      await phone.push(records);
      assert.deepEqual((await phone.pull(`${last_seq}-${id.slice(0, 8)}`)).records, []);
      if (email) assert.equal((await server.signIn(email)).userId, id);
    }
  });
}
