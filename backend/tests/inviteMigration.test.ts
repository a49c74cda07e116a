import { join } from "node:path";
import { createTemporaryDatabase } from "../../dev/postgres";
import { readFixture } from "../../test/upgrade/support/releasedServer";
import { createLogger } from "../src/config/logger";
import { migrateDatabase } from "../src/models/migrate";
import { createPool } from "../src/models/pool";

// Each pending invite of the released database gets an older copy with full access.
const OLDER_INVITES_SQL = `
  insert into public.invites
  select gen_random_uuid(), child_id, org_id, sha256(code_hash), email_hash, role, 'full', area_scope, status,
    invited_by, created_at - interval '1 hour', expires_at, ciphertext
  from public.invites where status = 'pending' and child_id is not null;`;

let database, pool;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  pool = createPool(database.url, createLogger({ write: () => {} }));
});
afterAll(async () => {
  await pool.end();
  await database.drop();
});

test("the upgrade withdraws the older of two invites to one address, and no QR invite", async () => {
  await pool.query(`${readFixture("format1", "database.sql")} ${OLDER_INVITES_SQL} reset all`);

  await migrateDatabase(pool, join(__dirname, "../migrations"));

  const { rows } = await pool.query(
    `select email_hash is not null as "hasEmail", access, status from invites
      where child_id is not null and status in ('pending', 'revoked') order by 1, created_at`,
  );
  expect(rows).toEqual([
    { hasEmail: false, access: "full", status: "pending" },
    { hasEmail: false, access: "viewer", status: "pending" },
    { hasEmail: true, access: "full", status: "revoked" },
    { hasEmail: true, access: "viewer", status: "pending" },
  ]);
});
