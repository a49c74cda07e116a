import { getTranslator, getZonedDate, type Translate } from "@inchstones/core";
import { getUserLanguage } from "../../mail/formatting";
import type { DigestReschedule, DueDigest } from "../../models/reminderModel";
import type { PushPayload } from "../../ports/pushSender";
import { runInTransaction, type ServiceContext } from "../context";
import { computeNextDigestTime } from "./digestSchedule";

type PlannedDigest = DueDigest & DigestReschedule;

/** Most users share a few schedules, and time zone arithmetic is slow, so each schedule is computed once. */
function planDigests(digests: DueDigest[], now: Date): PlannedDigest[] {
  const nextTimesBySchedule = new Map<string, Date>();
  return digests.map((digest) => {
    const scheduleKey = [digest.timeZone, digest.time, ...digest.weekdays].join();
    const nextDigestAt = nextTimesBySchedule.get(scheduleKey) ?? computeNextDigestTime(digest, now);
    nextTimesBySchedule.set(scheduleKey, nextDigestAt);
    return { ...digest, nextDigestAt };
  });
}

function buildDigestPayload(newPostCount: number, t: Translate): PushPayload {
  return { title: t("mail.digest.subject"), body: t("mail.digest.notice", { count: newPostCount }) };
}

/** Sends inside the transaction, so that a failed send leaves the digest due for the next run. */
function sendDigest(context: ServiceContext, digest: PlannedDigest, now: Date): Promise<void> {
  const { userId, timeZone, newPostCount } = digest;
  const localDate = getZonedDate(now, timeZone);
  return runInTransaction(context, async ({ store, pushSender }) => {
    // Another server has handled it, or the user has changed the setting.
    if ((await store.reminders.rescheduleDigests([digest])) === 0) return;
    if (!(await store.reminders.insertDigestDelivery({ userId, localDate, sentAt: now }))) return;
    await store.reminders.updateDigestedUntil(userId, now);
    const t = getTranslator(getUserLanguage(await store.users.findUser(userId)));
    await pushSender.send(userId, buildDigestPayload(newPostCount, t));
  });
}

/** Sends each due digest that has new posts. Safe to run on several servers at once. */
export async function sendDueDigests(context: ServiceContext): Promise<void> {
  const { store, clock, logger } = context;
  const now = clock.now();
  const digests = planDigests(await store.reminders.listDueDigests(now), now);
  if (digests.length === 0) return;

  await store.reminders.rescheduleDigests(digests.filter((digest) => digest.newPostCount === 0));
  for (const digest of digests.filter(({ newPostCount }) => newPostCount > 0)) {
    await sendDigest(context, digest, now).catch((error: unknown) =>
      logger.error({ error }, "digest not sent"),
    );
  }
}
