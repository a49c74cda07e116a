import {
  countOutcomesSince,
  getPracticeCalendar,
  LIMITS,
  type Membership,
  type Practice,
} from "@inchstones/core";
import { groupBy, uniq } from "es-toolkit";
import { buildReadFilters } from "../../models/readScope";
import type { PracticeRecord } from "../../models/tables/practices";
import { createForbiddenError, type Caller } from "../authorization";
import { listReadableRecords } from "../childRecords";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { loadFileIds } from "../files/attachments";
import { loadSessionReader } from "../sessions/sessionReadService";

const OLDEST_FIRST = { orderBy: ["createdAt", "id"] } as const;
/** Bounds Today, which spans children. It is above what one child can have. */
const MAX_RECENT_CHECK_INS = 5_000;

/** Adds the recent check-ins, the files and the names, in four queries however many children `records` belong to. */
async function serializePractices(context: ServiceContext, records: PracticeRecord[]): Promise<Practice[]> {
  if (records.length === 0) return [];
  const { store, clock } = context;
  const children = await store.children.listChildren(uniq(records.map(({ childId }) => childId)));
  const calendars = new Map(children.map((child) => [child.id, getPracticeCalendar(child, clock.now())]));
  const latestFirst = await store.getModel("checkIns").listRecords({
    where: { deletedAt: null },
    anyOf: [...calendars].map(([childId, { recentStart }]) => ({
      childId,
      occurredAt: { gte: recentStart },
    })),
    orderBy: ["occurredAt", "id"],
    direction: "desc",
    limit: MAX_RECENT_CHECK_INS,
  });
  const checkInRecords = latestFirst.reverse();
  const checkInsByPracticeId = groupBy(checkInRecords, ({ practiceId }) => practiceId);
  const getDisplayName = await loadDisplayNames(
    context,
    [...records, ...checkInRecords].map(({ authorId }) => authorId),
  );
  const getFileIds = await loadFileIds(context, "practice", records);

  return records.flatMap(({ editedFields, deletedAt, ...practice }) => {
    const calendar = calendars.get(practice.childId);
    if (!calendar) return [];
    const checkIns = (checkInsByPracticeId[practice.id] ?? []).map(
      ({ id, authorId, occurredAt, outcome, comment, unreadable }) => ({
        id,
        authorId,
        authorName: getDisplayName(authorId),
        occurredAt: occurredAt.toISOString(),
        outcome,
        comment,
        unreadable,
      }),
    );
    return {
      ...practice,
      fileIds: getFileIds(practice.id),
      authorName: getDisplayName(practice.authorId),
      createdAt: practice.createdAt.toISOString(),
      endedAt: practice.endedAt?.toISOString() ?? null,
      doneThisWeek: countOutcomesSince(checkIns, "done", calendar.weekStart),
      checkIns,
    };
  });
}

export async function serializePractice(context: ServiceContext, record: PracticeRecord): Promise<Practice> {
  const [practice] = await serializePractices(context, [record]);
  if (!practice) throw createForbiddenError();
  return practice;
}

export async function listPractices(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<Practice[]> {
  const query = { where: { deletedAt: null }, ...OLDEST_FIRST };
  return serializePractices(
    context,
    await listReadableRecords(context, caller, { tableName: "practices", childId }, query),
  );
}

/** The running practices that the member could do at home. A therapist's caseload is not their homework. */
export async function listHomePractices(
  context: ServiceContext,
  memberships: Membership[],
): Promise<Practice[]> {
  const filters = await Promise.all(
    memberships
      .filter(({ role }) => role !== "therapist")
      .map(async (membership) => {
        const reader = { ...(await loadSessionReader(context, membership)), membership };
        return buildReadFilters("practices", reader).map((filter) => ({
          ...filter,
          childId: membership.childId,
        }));
      }),
  );
  if (filters.length === 0) return [];
  const records = await context.store.getModel("practices").listRecords({
    where: { deletedAt: null, endedAt: null },
    anyOf: filters.flat(),
    limit: LIMITS.practicesPerChild,
    ...OLDEST_FIRST,
  });
  return serializePractices(context, records);
}
