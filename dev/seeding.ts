import { Client } from "pg";

const MARKER_TABLE_NAME = "unfinished_seeding";
const RESTART_SQL = `
  drop schema if exists public, drizzle, graphile_worker cascade;
  create schema public;
  create table ${MARKER_TABLE_NAME} ()`;

/** Runs `seedDatabase`. If an earlier run on an empty database did not finish, what it wrote is removed first. */
export async function runSeeding(databaseUrl: string, seedDatabase: () => Promise<void>): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    const { rows } = await client.query("select tablename from pg_tables where schemaname = 'public'");
    if (rows.length === 0) await client.query(`create table ${MARKER_TABLE_NAME} ()`);
    else if (rows.some(({ tablename }) => tablename === MARKER_TABLE_NAME)) await client.query(RESTART_SQL);
    await seedDatabase();
    await client.query(`drop table if exists ${MARKER_TABLE_NAME}`);
  } finally {
    await client.end();
  }
}
