import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { Client, type Pool } from "pg";
import { createRestoreMarker, hasRestoreMarker } from "../models/restoreMarker";

const URL_PASSWORD = /(?<=^\w+:\/\/[^:/@]*):[^/]*(?=@)/;

/** Every running server has a LISTEN connection. */
const DATABASE_STATE_SQL = `
  select to_regclass('users') is not null as "hasTables", exists(
    select from pg_stat_activity where datname = current_database() and query like 'listen %') as "hasServers"`;

async function runPgRestore(args: string[], variables: NodeJS.ProcessEnv = {}): Promise<string> {
  try {
    return (await promisify(execFile)("pg_restore", args, { env: { ...process.env, ...variables } })).stdout;
  } catch (error) {
    // The error's own message quotes the arguments, which include DATABASE_URL.
    const { code, stderr } = error as { code: string | number; stderr: string };
    const reason = code === "ENOENT" ? "it is not on the PATH" : stderr.trim();
    throw new Error(`pg_restore failed: ${reason}`, { cause: error });
  }
}

/** The day on which pg_dump made the archive, as YYYY-MM-DD. */
export async function readArchiveDate(archivePath: string): Promise<string> {
  const listing = await runPgRestore(["--list", "--", archivePath]);
  const date = /Archive created at (\d{4}-\d\d-\d\d)/.exec(listing)?.[1];
  if (!date || !listing.includes("TABLE DATA public memberships"))
    throw new Error(`${archivePath} is not a backup of an Inchstones database.`);
  return date;
}

/** Migrating an empty database would make a failed restore look finished. */
export async function requireLoadedBackup(pool: Pool): Promise<void> {
  const { hasTables } = (await pool.query(DATABASE_STATE_SQL)).rows[0];
  if (!hasTables) throw new Error("DATABASE_URL names an empty database. Restore the backup into it first.");
}

/** Loads the archive into the empty database of `pool`, unless an interrupted restore already has. */
export async function loadArchive(pool: Pool, databaseUrl: string, archivePath: string): Promise<void> {
  const { hasTables, hasServers } = (await pool.query(DATABASE_STATE_SQL)).rows[0];
  if (hasTables && !(await hasRestoreMarker(pool)))
    throw new Error("DATABASE_URL must name an empty database. Nothing was changed.");
  if (hasServers) throw new Error("Stop the servers that use DATABASE_URL first. Nothing was changed.");

  if (!hasTables) {
    await createRestoreMarker(pool);
    // Other users of this machine can read a process's arguments, but not its environment.
    const { password } = new Client(databaseUrl);
    const target = `--dbname=${databaseUrl.replace(URL_PASSWORD, "")}`;
    await runPgRestore(
      ["--no-owner", "--single-transaction", target, "--", archivePath],
      password ? { PGPASSWORD: password } : {},
    );
  }
  await pool.query("analyze");
}
