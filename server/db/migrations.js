// Instants are epoch milliseconds. A released migration never changes: add another.
const required = (column) => column.notNull();
const key = (column) => column.primaryKey().notNull();
const owner = (column) => column.notNull().references("users.id").onDelete("cascade");

async function createAccounts({ schema }) {
  await schema
    .createTable("users")
    .addColumn("id", "text", key)
    .addColumn("anonymous", "integer", required)
    .addColumn("email", "text")
    .addColumn("last_seq", "bigint", required)
    .addColumn("created_at", "bigint", required)
    .execute();
  await schema.createTable("identities").addColumn("name", "text", key).addColumn("user_id", "text", owner).execute();
  await schema.createIndex("identities_by_user").on("identities").column("user_id").execute();
  await schema
    .createTable("sessions")
    .addColumn("token_hash", "text", key)
    .addColumn("user_id", "text", owner)
    .addColumn("created_at", "bigint", required)
    .execute();
  await schema.createIndex("sessions_by_user").on("sessions").column("user_id").execute();
  await schema
    .createTable("sign_in_codes")
    .addColumn("email_hash", "text", key)
    .addColumn("code_hash", "text", required)
    .addColumn("sent_at", "bigint", required)
    .addColumn("sends", "integer", required)
    .addColumn("tries", "integer", required)
    .execute();
  await schema
    .createTable("spent_identity_tokens")
    .addColumn("token_hash", "text", key)
    .addColumn("expires_at", "bigint", required)
    .execute();
}

async function createRecords({ schema }) {
  await schema
    .createTable("records")
    .addColumn("user_id", "text", owner)
    .addColumn("id", "text", required)
    .addColumn("type", "text", required)
    .addColumn("seq", "bigint", required)
    .addColumn("first_seq", "bigint", required)
    .addColumn("dated", "text")
    .addColumn("claims", "text")
    .addColumn("body", "text", required)
    .addPrimaryKeyConstraint("records_key", ["user_id", "id"])
    .execute();
  await schema.createIndex("records_by_change").on("records").columns(["user_id", "seq"]).execute();
  await schema.createIndex("records_by_arrival").on("records").columns(["user_id", "first_seq"]).execute();
  await schema.createIndex("records_by_date").on("records").columns(["user_id", "type", "dated"]).execute();
  await schema
    .createTable("day_totals")
    .addColumn("user_id", "text", owner)
    .addColumn("day", "text", required)
    .addColumn("unit", "text", required)
    .addColumn("logs", "integer", required)
    .addColumn("billionths", "bigint", required)
    .addPrimaryKeyConstraint("day_totals_key", ["user_id", "day", "unit"])
    .execute();
}

export const MIGRATIONS = {
  "001-accounts": { up: createAccounts },
  "002-records": { up: createRecords },
};
