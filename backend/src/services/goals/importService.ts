import { randomUUID } from "node:crypto";
import {
  findDuplicateIndexes,
  findImportDateError,
  findMeasureRangeError,
  getImportedMinutes,
  getZonedDate,
  hasPermission,
  isAreaInScope,
  isGoalVisible,
  LIMITS,
  resolveStaysAtOrBelow,
  type Import,
  type ImportEntry,
  type ImportOutcome,
  type Membership,
  type NewImport,
  type SessionReader,
  type SheetAnswers,
  type SheetPreview,
} from "@inchstones/core";
import { groupBy, isEqual, pick, uniq } from "es-toolkit";
import type { NewImportedEntry } from "../../models/importModel";
import type { ChildRecord } from "../../models/tables/children";
import type { GoalRecord } from "../../models/tables/goals";
import type { ImportedGoalRecord, ImportRecord } from "../../models/tables/imports";
import {
  authorize,
  createForbiddenError,
  runWithCircleLock,
  type Caller,
  type LockedCircle,
} from "../authorization";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { requireBelowLimit } from "../growthLimits";
import { runMemoryIntensiveTask } from "../memoryIntensiveTasks";
import { createFieldError, ServiceError } from "../serviceError";
import { loadSessionReader } from "../sessions/sessionReadService";
import type { Spool } from "../spool";
import { selectRepeatedFields } from "./goalChanges";
import { insertGoal } from "./goalService";

export function previewImport(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { rawBody, answers }: { rawBody: Spool; answers: SheetAnswers },
): Promise<SheetPreview> {
  const { childTimeZone } = authorize(context, caller, childId, "logSession");
  const today = getZonedDate(context.clock.now(), childTimeZone);
  return runMemoryIntensiveTask(rawBody, (bytes) =>
    context.sheetReader.readSheet({ bytes, answers, today, language: context.language }),
  );
}

/** An author who no longer sees all of an import's goals cannot delete their entries. */
function canUndoImport(
  membership: Membership,
  reader: SessionReader,
  authorId: string | null,
  parts: ImportedGoalRecord[],
): boolean {
  return (
    hasPermission(membership, authorId === membership.userId ? "logSession" : "manageCircle") &&
    parts.every(({ goalId }) => isGoalVisible(reader, goalId))
  );
}

function summarizeParts(parts: ImportedGoalRecord[]): Pick<Import, "entryCount" | "goals"> {
  return {
    entryCount: parts.reduce((total, { entryCount }) => total + entryCount, 0),
    goals: parts.map((part) => pick(part, ["goalId", "entryCount", "firstDate", "lastDate"])),
  };
}

function listParts(
  { store }: ServiceContext,
  where: { childId: string } | { importId: string },
): Promise<ImportedGoalRecord[]> {
  return store
    .getModel("importedGoals")
    .listRecords({ where, orderBy: ["createdAt", "id"], direction: "desc" });
}

export async function listImports(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<Import[]> {
  const membership = authorize(context, caller, childId, "read");
  const [allParts, reader] = await Promise.all([
    listParts(context, { childId }),
    loadSessionReader(context, membership),
  ]);
  const getDisplayName = await loadDisplayNames(
    context,
    allParts.map(({ authorId }) => authorId),
  );
  return Object.values(groupBy(allParts, ({ importId }) => importId)).flatMap((parts) => {
    const visibleParts = parts.filter(({ goalId }) => isGoalVisible(reader, goalId));
    if (!visibleParts[0]) return [];
    const { importId, authorId, createdAt } = visibleParts[0];
    return {
      id: importId,
      authorName: getDisplayName(authorId),
      createdAt: createdAt.toISOString(),
      ...summarizeParts(visibleParts),
      canUndo: canUndoImport(membership, reader, authorId, parts),
    };
  });
}

/** Locks the goals of `entries`, so that their measures cannot change before the entries are stored. */
async function lockGoals(
  { store }: ServiceContext,
  membership: Membership,
  entries: ImportEntry[],
): Promise<Map<string, GoalRecord>> {
  const goals = new Map<string, GoalRecord>();
  for (const goalId of uniq(entries.map((entry) => entry.goalId)).sort()) {
    const goal = await store.goals.lockGoal(goalId);
    if (goal?.childId !== membership.childId || !isAreaInScope(membership, goal.areaKey))
      throw createForbiddenError();
    goals.set(goalId, goal);
  }
  return goals;
}

function validateEntries(
  context: ServiceContext,
  { dob, timeZone }: ChildRecord,
  goals: Map<string, GoalRecord>,
  entries: ImportEntry[],
): void {
  const today = getZonedDate(context.clock.now(), timeZone);
  entries.forEach(({ date, goalId, value }, index) => {
    const dateError = findImportDateError(date, { today, dob });
    if (dateError) throw createFieldError(`entries.${index}.date`, dateError);
    const valueError = findMeasureRangeError("fields.value", goals.get(goalId)!.measureType, value);
    if (valueError) throw createFieldError(`entries.${index}.value`, valueError);
  });
}

function buildEntry(entry: ImportEntry, goal: GoalRecord): NewImportedEntry {
  return { ...entry, measureType: goal.measureType, observedMinutes: getImportedMinutes(entry, goal) };
}

function omitSkippedEntries(entries: ImportEntry[], { skippedIndexes }: ImportRecord): ImportEntry[] {
  const skipped = new Set(skippedIndexes);
  return entries.filter((_, index) => !skipped.has(index));
}

function buildParts(
  { id: importId, childId, authorId, createdAt }: ImportRecord,
  entries: NewImportedEntry[],
): ImportedGoalRecord[] {
  return Object.entries(groupBy(entries, ({ goalId }) => goalId)).map(([goalId, goalEntries]) => {
    const dates = goalEntries.map(({ date }) => date).sort();
    const totals = { entryCount: dates.length, firstDate: dates[0]!, lastDate: dates.at(-1)! };
    return { id: randomUUID(), importId, childId, goalId, authorId, createdAt, ...totals };
  });
}

/** Imports without entries are kept to answer retries, which concern the latest ones, and to flag issued reviews. */
async function deleteExpiredImports(
  { store }: ServiceContext,
  childId: string,
  listedIds: string[],
): Promise<void> {
  const model = store.getModel("imports");
  const records = await model.listRecords({ where: { childId }, orderBy: ["createdAt"], direction: "desc" });
  const reviews = await store.getModel("reviews").listRecords({ where: { childId, status: "issued" } });
  const isReviewSource = ({ createdAt, undoneAt }: ImportRecord): boolean =>
    undoneAt !== null && reviews.some(({ issuedAt }) => createdAt <= issuedAt! && issuedAt! <= undoneAt);
  const emptyIds = records
    .filter((record) => !listedIds.includes(record.id) && !isReviewSource(record))
    .map(({ id }) => id);
  await model.deleteRecords({ where: { id: { in: emptyIds.slice(LIMITS.importsPerChild) } } });
}

async function insertImport(
  transaction: ServiceContext,
  { child, membership }: LockedCircle,
  { id, entries, newGoals }: NewImport,
): Promise<ImportRecord> {
  const { store, clock } = transaction;
  for (const goal of newGoals)
    if (!(await insertGoal(transaction, membership, goal))) throw createForbiddenError();
  const goals = await lockGoals(transaction, membership, entries);
  validateEntries(transaction, child, goals, entries);

  const storedEntries = await store.imports.listCountedEntries(
    [...goals.keys()],
    uniq(entries.map(({ date }) => date)),
    child.timeZone,
  );
  const skippedIndexes = findDuplicateIndexes(
    entries,
    storedEntries,
    (goalId) => goals.get(goalId)!.measureType,
  );
  const record = {
    id,
    childId: child.id,
    authorId: membership.userId,
    skippedIndexes,
    createdAt: clock.now(),
    undoneAt: null,
  };
  const newEntries = omitSkippedEntries(entries, record).map((entry) =>
    buildEntry(entry, goals.get(entry.goalId)!),
  );

  const listedIds = uniq(
    (await listParts(transaction, { childId: child.id })).map(({ importId }) => importId),
  );
  requireBelowLimit("importsPerChild", listedIds.length);
  await deleteExpiredImports(transaction, child.id, listedIds);
  if (!(await store.getModel("imports").insertRecord(record))) throw createForbiddenError();
  await store.imports.insertEntries(record, newEntries, child.timeZone);
  for (const part of buildParts(record, newEntries)) await store.getModel("importedGoals").insertRecord(part);
  return record;
}

/** Fields that were edited since the import are not compared. */
function isGoalStored(storedGoals: GoalRecord[], { id, ...fields }: NewImport["newGoals"][number]): boolean {
  const stored = storedGoals.find((goal) => goal.id === id);
  const resolvedFields = { ...fields, staysAtOrBelow: resolveStaysAtOrBelow(fields) };
  return (
    stored !== undefined && isEqual(stored, { ...stored, ...selectRepeatedFields(stored, resolvedFields) })
  );
}

/** Throws unless `entries` and `newGoals` repeat the request that stored `record`. */
async function requireRetry(
  { store }: ServiceContext,
  { child, membership }: LockedCircle,
  record: ImportRecord,
  { entries, newGoals }: NewImport,
): Promise<void> {
  if (record.childId !== child.id || record.authorId !== membership.userId) throw createForbiddenError();
  if (record.undoneAt) throw new ServiceError("conflict", "imports.errors.undone");

  const listKeys = (items: ImportEntry[]): string[] =>
    items.map(({ goalId, date, value }) => `${goalId} ${date} ${value}`).sort();
  const storedEntries = await store.imports.listImportedEntries(record.id);
  const storedGoals = await store.goals.listGoals(child.id);
  if (
    !newGoals.every((goal) => isGoalStored(storedGoals, goal)) ||
    storedEntries.length + record.skippedIndexes.length !== entries.length ||
    !isEqual(listKeys(storedEntries), listKeys(omitSkippedEntries(entries, record)))
  )
    throw new ServiceError("conflict", "imports.errors.repeated");
}

export function createImport(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  input: NewImport,
): Promise<ImportOutcome> {
  return runWithCircleLock(context, caller, childId, "logSession", async (transaction, circle) => {
    const stored = await transaction.store.getModel("imports").findRecord(input.id);
    if (stored) await requireRetry(transaction, circle, stored, input);
    const record = stored ?? (await insertImport(transaction, circle, input));
    return {
      id: record.id,
      authorName: caller.displayName,
      createdAt: record.createdAt.toISOString(),
      ...summarizeParts(await listParts(transaction, { importId: record.id })),
      canUndo: true,
      skipped: record.skippedIndexes.map((index) => pick(input.entries[index]!, ["date", "goalId", "value"])),
    };
  });
}

export async function undoImport(context: ServiceContext, caller: Caller, importId: string): Promise<void> {
  const record = await context.store.getModel("imports").findRecord(importId);
  if (!record) throw createForbiddenError();
  const { childId, authorId } = record;

  await runWithCircleLock(context, caller, childId, "logSession", async (transaction, { membership }) => {
    const { store, clock } = transaction;
    const reader = await loadSessionReader(transaction, membership);
    if (!canUndoImport(membership, reader, authorId, await listParts(transaction, { importId })))
      throw createForbiddenError();
    if (record.undoneAt) return;

    await store.getModel("importedEntries").deleteRecords({ where: { importId } });
    await store.getModel("importedGoals").deleteRecords({ where: { importId } });
    await store.getModel("imports").saveRecord({ ...record, skippedIndexes: [], undoneAt: clock.now() });
  });
}
