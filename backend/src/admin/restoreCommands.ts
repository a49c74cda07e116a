import { emailField } from "@inchstones/core";
import { chunk } from "es-toolkit";
import { z } from "zod";
import { buildRestoreMail } from "../mail/restoreMail";
import { connectPool, type PooledDatabase } from "../models/openDatabase";
import {
  findChildDeletionTimes,
  holdRestoredAccess,
  listConfirmedUserIds,
  listHeldAdmins,
} from "../models/restoredAccess";
import { deleteRestoreMarker } from "../models/restoreMarker";
import { createPostgresStore, createTransactionStore } from "../models/store";
import { runPoolTransaction } from "../models/transaction";
import { systemClock } from "../ports/clock";
import { enqueueMail } from "../services/mailService";
import { loadArchive, readArchiveDate } from "./backupArchive";
import type { Command, CommandContext } from "./command";

const USERS_PER_QUERY = 1000;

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

async function finishRestore(context: CommandContext, backupDate: string): Promise<void> {
  const { client: pool, cipher } = await context.connectDatabase({ isRestoring: true });
  const userCount = await runPoolTransaction(pool, async (client) => {
    const store = createTransactionStore(client, cipher);
    await holdRestoredAccess(client, backupDate);
    const userIds = await listConfirmedUserIds(client);
    const childDeletionTimes = await findChildDeletionTimes(client);
    for (const ids of chunk(userIds, USERS_PER_QUERY)) {
      for (const user of await store.users.listUsers(ids)) {
        const mail = buildRestoreMail(
          user,
          { backupDate, childDeletedAt: childDeletionTimes.get(user.id) },
          systemClock.now(),
        );
        await enqueueMail({ store, clock: systemClock }, mail);
      }
    }
    await deleteRestoreMarker(client);
    return userIds.length;
  });
  context.printLine(
    `Restored the backup of ${backupDate}. Start the servers. Users to be mailed: ${userCount}.`,
  );
  await printHeldAdmins(context);
}

export const restoreCommands: Command[] = [
  {
    name: "restore-backup",
    parameters: ["file"],
    summary: "Load a pg_dump archive into an empty database, sign everyone out and hold circles and rosters.",
    async run(context, [archivePath = ""]) {
      const databaseUrl = context.readSettings().DATABASE_URL;
      const backupDate = await readArchiveDate(archivePath);
      const pool = await connectPool(databaseUrl, context.logger);
      await loadArchive(pool, databaseUrl, archivePath).finally(() => pool.end());
      await finishRestore(context, backupDate);
    },
  },
  {
    name: "finish-restore",
    parameters: ["backup-date"],
    summary: "As restore-backup, for a database that was restored in another way, such as from a snapshot.",
    async run(context, [backupDate = ""]) {
      if (!z.iso.date().safeParse(backupDate).success)
        throw new Error("backup-date must be a date as YYYY-MM-DD.");
      await finishRestore(context, backupDate);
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
