import { createSessionReader, type Membership, type Permission } from "@inchstones/core";
import {
  getDeclaredTable,
  type RecordOf,
  type RowOf,
  type TableName,
  type TableNameWith,
} from "../models/declaredTables";
import { buildReadFilters } from "../models/readScope";
import { matchesFilter, type UntypedFilter } from "../models/recordFilter";
import type { ListQuery } from "../models/recordModel";
import {
  authorize,
  createForbiddenError,
  runWithCircleLock,
  type Caller,
  type LockedCircle,
} from "./authorization";
import type { ServiceContext } from "./context";
import { loadSessionReader } from "./sessions/sessionReadService";

// The steps that the services of records about a child share.

type ChildTableName = TableNameWith<{ id: string; childId: string }>;
type AuthoredTableName = TableNameWith<{ id: string; childId: string; authorId: string | null }>;

/** The table's declared scope, as the `anyOf` of a query over the rows of the member's child. */
async function loadReadFilters(
  context: ServiceContext,
  membership: Membership,
  tableName: TableName,
): Promise<UntypedFilter[]> {
  const { scope } = getDeclaredTable(tableName);
  const needsGoals = Array.isArray(scope) && scope.includes("goal");
  const reader = needsGoals
    ? await loadSessionReader(context, membership)
    : createSessionReader(membership, []);
  return buildReadFilters(tableName, { ...reader, membership });
}

/** `record` must be of the member's child. */
export async function isRecordReadable(
  context: ServiceContext,
  membership: Membership,
  tableName: TableName,
  record: object,
): Promise<boolean> {
  const filters = await loadReadFilters(context, membership, tableName);
  return filters.some((filter) => matchesFilter(record, filter));
}

/** Lists those of the child's records that match `query` and that the caller may read. */
export async function listReadableRecords<Name extends ChildTableName>(
  context: ServiceContext,
  caller: Caller,
  { tableName, childId }: { tableName: Name; childId: string },
  query: Omit<ListQuery<RowOf<Name>>, "anyOf">,
): Promise<RecordOf<Name>[]> {
  const membership = authorize(context, caller, childId, "read");
  const anyOf = (await loadReadFilters(context, membership, tableName)) as ListQuery<RowOf<Name>>["anyOf"];
  return context.store
    .getModel(tableName)
    .listRecords({ ...query, where: { ...query.where, childId }, anyOf });
}

/** Runs `work` with the record as it is under its circle's lock. Throws 403 unless the caller may also read it. */
export async function runWithLockedRecord<Name extends ChildTableName, Result>(
  context: ServiceContext,
  caller: Caller,
  { tableName, id, permission }: { tableName: Name; id: string; permission: Permission },
  work: (transaction: ServiceContext, record: RecordOf<Name>, circle: LockedCircle) => Promise<Result>,
): Promise<Result> {
  const childId = (await context.store.getModel<ChildTableName>(tableName).findRecord(id))?.childId;
  if (!childId) throw createForbiddenError();
  return runWithCircleLock(context, caller, childId, permission, async (transaction, circle) => {
    const record = await transaction.store.getModel(tableName).lockRecord(id);
    if (!record || !(await isRecordReadable(transaction, circle.membership, tableName, record)))
      throw createForbiddenError();
    return work(transaction, record, circle);
  });
}

/**
 * Inserts `record` and resolves to undefined, or resolves to the stored record if the request is a retry.
 * Throws 403 if the id belongs to another author or child.
 */
export async function insertUnlessRetried<Name extends AuthoredTableName>(
  { store }: ServiceContext,
  tableName: Name,
  record: RecordOf<Name> & { id: string; childId: string; authorId: string | null },
): Promise<RecordOf<Name> | undefined> {
  const model = store.getModel(tableName);
  if (await model.insertRecord(record)) return undefined;
  const stored = await model.findRecord(record.id);
  if (!stored || !matchesFilter(stored, { childId: record.childId, authorId: record.authorId }))
    throw createForbiddenError();
  return stored;
}
