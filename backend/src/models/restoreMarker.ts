import type { Database } from "./database";

type Client = Database["client"];

/** An empty schema that exists while a restore is unfinished. It can be created before the tables exist. */
const MARKER_SCHEMA = "restore_in_progress";

export async function createRestoreMarker(client: Client): Promise<void> {
  await client.query(`create schema if not exists ${MARKER_SCHEMA}`);
}

export async function hasRestoreMarker(client: Client): Promise<boolean> {
  return (await client.query("select from pg_namespace where nspname = $1", [MARKER_SCHEMA])).rowCount === 1;
}

export async function deleteRestoreMarker(client: Client): Promise<void> {
  await client.query(`drop schema if exists ${MARKER_SCHEMA}`);
}
