import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  lte,
  or,
  sql,
  type SQL,
} from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database } from "./database";
import {
  getDeclaredTable,
  type RecordOf,
  type RowOf,
  type TableName,
  type TableNameWith,
} from "./declaredTables";
import { createEncryptedTable, type TableWithId } from "./encryptedTable";
import { buildListCondition } from "./listCondition";
import {
  isComparison,
  type Filter,
  type ScalarColumn,
  type UntypedFilter,
  type UntypedRow,
} from "./recordFilter";

export type RecordTableName = TableNameWith<{ id: string }>;

export interface Selection<Row> {
  where: Filter<Row>;
  /** If set, a row must also match one of these. */
  anyOf?: Filter<Row>[];
}

export interface ListQuery<Row> extends Selection<Row> {
  /** Columns that are never null, and are neither text nor enums. To page, together they must be unique. */
  orderBy?: readonly ScalarColumn<Row>[];
  direction?: "asc" | "desc";
  /** The last row of the previous page, or its values for `orderBy`. */
  after?: Partial<Pick<Row, ScalarColumn<Row>>>;
  limit?: number;
}

/** The queries that any table with a UUID `id` has, in both stores. */
export interface RecordModel<Row, Fields> {
  findRecord(id: string): Promise<Fields | undefined>;
  /** Reads the record and holds its row lock until the transaction ends. */
  lockRecord(id: string): Promise<Fields | undefined>;
  listRecords(query: ListQuery<Row>): Promise<Fields[]>;
  countRecords(selection: Selection<Row>): Promise<number>;
  /** Resolves to false, and changes nothing, if a record with that id exists. */
  insertRecord(record: Fields): Promise<boolean>;
  /** Inserts the record, or replaces the one with the same id. */
  saveRecord(record: Fields): Promise<void>;
  /** Resolves to the number of deleted records. */
  deleteRecords(query: ListQuery<Row>): Promise<number>;
}

export type ModelOf<Name extends RecordTableName> = RecordModel<RowOf<Name>, RecordOf<Name>>;
export type UntypedRecord = UntypedRow & { id: string };
export type UntypedModel = RecordModel<UntypedRow, UntypedRecord>;

export interface RecordModels {
  getModel<Name extends RecordTableName>(tableName: Name): ModelOf<Name>;
  /** For code that serves every table through its declaration. */
  getUntypedModel(tableName: TableName): UntypedModel;
}

export function createRecordModels(getUntypedModel: RecordModels["getUntypedModel"]): RecordModels {
  return { getUntypedModel, getModel: getUntypedModel as unknown as RecordModels["getModel"] };
}

function buildCondition(column: PgColumn, condition: UntypedFilter[string]): SQL | undefined {
  if (condition === undefined) return undefined;
  if (condition === null) return isNull(column);
  if (!isComparison(condition)) return eq(column, condition);
  return and(
    condition.in === undefined ? undefined : buildListCondition(column, condition.in),
    condition.gt === undefined ? undefined : gt(column, condition.gt),
    condition.gte === undefined ? undefined : gte(column, condition.gte),
    condition.lt === undefined ? undefined : lt(column, condition.lt),
    condition.lte === undefined ? undefined : lte(column, condition.lte),
  );
}

export function createRecordModel(database: Database, tableName: TableName): UntypedModel {
  const { orm } = database;
  const table = getDeclaredTable(tableName).table as TableWithId;
  const records = createEncryptedTable<UntypedRecord>(database, table);

  function getColumn(name: string): PgColumn {
    const column = getTableColumns(table)[name];
    if (!column) throw new Error(`Table "${tableName}" has no column "${name}"`);
    return column;
  }

  function buildFilter(filter: UntypedFilter): SQL {
    const conditions = Object.entries(filter).map(([name, condition]) =>
      buildCondition(getColumn(name), condition),
    );
    return and(...conditions) ?? sql`true`;
  }

  /** A row comparison, which PostgreSQL can use as an index bound. */
  function buildKeysetCondition({ orderBy = [], direction, after }: ListQuery<UntypedRow>): SQL | undefined {
    if (!after) return undefined;
    const columns = orderBy.map(getColumn);
    const values = orderBy.map((name) => sql.param(after[name], getColumn(name)));
    return direction === "desc" ? sql`${columns} < ${values}` : sql`${columns} > ${values}`;
  }

  function buildWhere(query: ListQuery<UntypedRow>): SQL | undefined {
    const { where, anyOf } = query;
    return and(
      buildFilter(where),
      anyOf && (or(...anyOf.map(buildFilter)) ?? sql`false`),
      buildKeysetCondition(query),
    );
  }

  function buildOrder({ orderBy = [], direction }: ListQuery<UntypedRow>): SQL[] {
    return orderBy.map(getColumn).map(direction === "desc" ? desc : asc);
  }

  return {
    findRecord: (id) => records.findRecord(eq(table.id, id)),
    lockRecord: (id) => records.lockRecord(eq(table.id, id)),
    listRecords: (query) =>
      records.listRecords(buildWhere(query), { orderBy: buildOrder(query), limit: query.limit }),
    countRecords: async (selection) => orm.$count(table, buildWhere(selection)),
    insertRecord: records.insertRecord,
    saveRecord: records.saveRecord,

    async deleteRecords(query) {
      const matches = orm
        .select({ id: table.id })
        .from(table)
        .where(buildWhere(query))
        .orderBy(...buildOrder(query));
      const batch = query.limit === undefined ? matches : matches.limit(query.limit);
      return (await orm.delete(table).where(inArray(table.id, batch))).rowCount ?? 0;
    },
  };
}
