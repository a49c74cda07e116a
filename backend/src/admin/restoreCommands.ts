import { emailField } from "@inchstones/core";
import { DAY_MS } from "@inchstones/core";
import { z } from "zod";
import { connectPool, type PooledDatabase } from "../models/openDatabase";
import { createPool } from "../models/pool";
import { createRecordCipher } from "../models/recordCipher";
import { endRestoredPasswords, holdRestoredAccess, listHeldAdmins } from "../models/restoredAccess";
import { isSameDatabase } from "../models/restoredOwnership";
import { deleteRestoreMarker } from "../models/restoreMarker";
import { createPostgresStore, createTransactionStore } from "../models/store";
import { runPoolTransaction } from "../models/transaction";
import { loadArchive, readArchiveDate, requireLoadedBackup } from "./backupArchive";
import type { Command, CommandContext } from "./command";
import type { Connection } from "./connection";
import { copyCurrentAccess } from "./previousDatabase";
import { enqueueRestoreMails } from "./restoreNotices";

const END_PASSWORDS_FLAG = "--end-passwords";

interface HeldAdmin {
  orgId: string;
  orgName: string | undefined;
  userId: string;
  email: string;
}

async function loadHeldAdmins({ client, cipher }: PooledDatabase): Promise<HeldAdmin[]> {
  const store = createPostgresStore(client, cipher);
  const admins: HeldAdmin[] = [];
  for (const { orgId, userIds } of await listHeldAdmins(client)) {
    const orgName = (await store.orgs.findOrg(orgId))?.name;
    for (const { id, email } of await store.users.listUsers(userIds))
      admins.push({ orgId, orgName, userId: id, email });
  }
  return admins;
}

async function printHeldAdmins({ connectDatabase, printLine }: CommandContext): Promise<void> {
  const admins = await loadHeldAdmins(await connectDatabase());
  if (admins.length === 0) return printLine("No organisation is waiting for an admin.");
  printLine(
    "These organisations had several admins. Ask each who still is one, then run confirm-admin for them:",
  );
  for (const { orgId, email, orgName } of admins) printLine(`  ${orgId} ${email} ${JSON.stringify(orgName)}`);
}

/** Resolves to the ids of the accounts that were copied from PREVIOUS_DATABASE_URL: none, if it is not set. */
async function copyFromPreviousDatabase(context: CommandContext, restored: Connection): Promise<Set<string>> {
  const { PREVIOUS_DATABASE_URL, DATA_KEYS } = context.readSettings();
  if (!PREVIOUS_DATABASE_URL) return new Set();
  const pool = createPool(PREVIOUS_DATABASE_URL, context.logger);
  try {
    if (await isSameDatabase(restored.client, pool))
      throw new Error("it names the restored database, not the one that is replaced.");
    const store = createPostgresStore(pool, createRecordCipher(DATA_KEYS, context.logger));
    return await copyCurrentAccess({ client: pool, store }, restored);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot copy from PREVIOUS_DATABASE_URL: ${message || code}`, { cause: error });
  } finally {
    await pool.end();
  }
}

async function finishRestore(context: CommandContext, backupDate: string, flags: string[]): Promise<void> {
  const endsPasswords = flags.includes(END_PASSWORDS_FLAG);
  const { client: pool, cipher } = await context.connectDatabase({ isRestoring: true });
  const { mailCount, copiedIds } = await runPoolTransaction(pool, async (client) => {
    const restored = { client, store: createTransactionStore(client, cipher) };
    const copiedIds = await copyFromPreviousDatabase(context, restored);
    if (endsPasswords) await endRestoredPasswords(client, [...copiedIds]);
    await holdRestoredAccess(client, backupDate);
    const uncopiedCredentials = endsPasswords ? "passwordEnded" : "restored";
    const mailCount = await enqueueRestoreMails(restored, backupDate, (userId) =>
      copiedIds.has(userId) ? "current" : uncopiedCredentials,
    );
    await deleteRestoreMarker(client);
    return { mailCount, copiedIds };
  });
  context.printLine(
    `Restored the backup of ${backupDate}. Start the servers. Users to be mailed: ${mailCount}.`,
  );
  context.printLine(`Accounts brought up to date from PREVIOUS_DATABASE_URL: ${copiedIds.size}.`);
  await printHeldAdmins(context);
}

export const restoreCommands: Command[] = [
  {
    name: "restore-backup",
    parameters: ["file"],
    flags: [END_PASSWORDS_FLAG],
    summary: "Load a pg_dump archive into an empty database, sign everyone out and hold circles and rosters.",
    async run(context, [archivePath = ""], flags) {
      const databaseUrl = context.readSettings().DATABASE_URL;
      const backupDate = await readArchiveDate(archivePath);
      const pool = await connectPool(databaseUrl, context.logger);
      await loadArchive(pool, databaseUrl, archivePath).finally(() => pool.end());
      await finishRestore(context, backupDate, flags);
    },
  },
  {
    name: "finish-restore",
    parameters: ["backup-date"],
    flags: [END_PASSWORDS_FLAG],
    summary: "As restore-backup, for a database that was restored in another way, such as from a snapshot.",
    async run(context, [backupDate = ""], flags) {
      if (!z.iso.date().safeParse(backupDate).success)
        throw new Error("backup-date must be a date as YYYY-MM-DD.");
      // The operator's time zone can be a day ahead of UTC.
      if (Date.parse(backupDate) > Date.now() + DAY_MS)
        throw new Error(`backup-date ${backupDate} is in the future.`);
      const pool = await connectPool(context.readSettings().DATABASE_URL, context.logger);
      await requireLoadedBackup(pool).finally(() => pool.end());
      await finishRestore(context, backupDate, flags);
    },
  },
  {
    name: "list-held-admins",
    parameters: [],
    summary: "List the organisations that have had no admin since a restore, with their former admins.",
    run: printHeldAdmins,
  },
  {
    name: "confirm-admin",
    parameters: ["org-id", "email"],
    summary: "Let one held admin back in, who then confirms the rest of the roster in the app.",
    async run({ connectDatabase, printLine }, [orgId, typedEmail]) {
      const database = await connectDatabase();
      const email = emailField.safeParse(typedEmail).data;
      const admin = (await loadHeldAdmins(database)).find(
        (held) => held.orgId === orgId && held.email === email,
      );
      const { orgMembers } = createPostgresStore(database.client, database.cipher);
      const member = admin && (await orgMembers.findOrgMember(admin.orgId, admin.userId));
      if (!member) throw new Error("list-held-admins has no line with that org-id and email.");
      await orgMembers.saveOrgMember({ ...member, status: "active" });
      printLine(`${email} can now confirm the roster in the app.`);
    },
  },
];
