import { Pool } from "pg";
import { createTemporaryDatabase } from "../../dev/postgres";
import { runSeeding } from "../../dev/seeding";

let database, pool;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  pool = new Pool({ connectionString: database.url });
});
afterEach(async () => {
  await pool.end();
  await database.drop();
});

function seedRow(name: string, { isInterrupted = false } = {}) {
  const seeding = runSeeding(database.url, async () => {
    await pool.query("create table if not exists samples (name text)");
    await pool.query("insert into samples values ($1)", [name]);
    if (isInterrupted) throw new Error("Interrupted");
  });
  return isInterrupted ? expect(seeding).rejects.toThrow("Interrupted") : seeding;
}

async function listRowNames() {
  return (await pool.query("select name from samples order by name")).rows.map(({ name }) => name);
}

test("an interrupted first seeding starts again", async () => {
  await seedRow("first", { isInterrupted: true });
  await seedRow("second", { isInterrupted: true });

  await seedRow("third");

  expect(await listRowNames()).toEqual(["third"]);
});

test("a database that has been in use is never emptied", async () => {
  await seedRow("first");
  await seedRow("second", { isInterrupted: true });

  await seedRow("third");

  expect(await listRowNames()).toEqual(["first", "second", "third"]);
});
