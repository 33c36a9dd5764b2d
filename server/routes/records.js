import { Readable } from "node:stream";
import { PUSH_BYTES, PUSH_RECORDS } from "../../constants/api.js";
import { dropDeletedPages } from "../db/open.js";
import { deleteUser, writeAs } from "../db/users.js";
import { checkedBody } from "../refusal.js";
import { exportText, pullPage } from "../sync/pull.js";
import { mergeRecords } from "../sync/push.js";

// Each record is checked on its own, so that an invalid one never blocks the rest.
const PUSH = {
  records: {
    expects: `a list of up to ${PUSH_RECORDS} records`,
    passes: (value) => Array.isArray(value) && value.length <= PUSH_RECORDS,
  },
};

export async function recordRoutes(app, { db, clock, limited }) {
  app.post("/sync", { ...limited("general"), bodyLimit: PUSH_BYTES }, async (request) => {
    const { records } = checkedBody(request, PUSH);
    return { rejected: await writeAs(db, request.user.id, (trx, user) => mergeRecords(trx, user, records, clock())) };
  });

  app.get("/sync", limited("general"), async (request, reply) =>
    reply.type("application/json").send(await pullPage(db, request.user, request.query.since)),
  );

  app.get("/export", limited("export"), async (request, reply) =>
    reply.type("application/json").send(Readable.from(exportText(db, request.user.id), { objectMode: false })),
  );

  app.delete("/account", limited("general"), async (request, reply) => {
    await deleteUser(db, request.user.id);
    await dropDeletedPages(db);
    return reply.code(204).send();
  });
}
