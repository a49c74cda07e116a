import { groupBy } from "es-toolkit";
import { buildRestoreMail, type RestoredCredentials } from "../mail/restoreMail";
import { findChildDeletionTimes } from "../models/restoredAccess";
import { listCoParents } from "../models/restoredOwnership";
import { systemClock } from "../ports/clock";
import { enqueueMail } from "../services/mailService";
import { generateConfirmedUsers, type Connection } from "./connection";

/** Queues the restore's mail to every confirmed address. Resolves to the number of mails. */
export async function enqueueRestoreMails(
  connection: Connection,
  backupDate: string,
  getCredentials: (userId: string) => RestoredCredentials,
): Promise<number> {
  const { client, store } = connection;
  const childDeletionTimes = await findChildDeletionTimes(client);
  const coParentsByUserId = groupBy(await listCoParents(client), ({ userId }) => userId);
  let mailCount = 0;
  for await (const user of generateConfirmedUsers(connection)) {
    const parentCircles = [];
    for (const { childId, ownerId } of coParentsByUserId[user.id] ?? [])
      parentCircles.push({ childId, ownerName: (await store.users.findUser(ownerId))!.displayName });
    const details = {
      backupDate,
      credentials: getCredentials(user.id),
      childDeletedAt: childDeletionTimes.get(user.id),
      parentCircles,
    };
    await enqueueMail({ store, clock: systemClock }, buildRestoreMail(user, details, systemClock.now()));
    mailCount += 1;
  }
  return mailCount;
}
