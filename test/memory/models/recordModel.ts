import type { TableName } from "../../../backend/src/models/declaredTables";
import { matchesFilter, type UntypedRow } from "../../../backend/src/models/recordFilter";
import type { ListQuery, UntypedModel, UntypedRecord } from "../../../backend/src/models/recordModel";
import { insertRow, upsertRow, type MemoryDatabase } from "../database";
import { deleteRows } from "../foreignKeys";

function compareRows(a: Partial<UntypedRow>, b: Partial<UntypedRow>, columns: readonly string[]): number {
  const column = columns.find((name) => a[name]?.valueOf() !== b[name]?.valueOf());
  if (column === undefined) return 0;
  return a[column]! < b[column]! ? -1 : 1;
}

export function createRecordModel({ tables }: MemoryDatabase, tableName: TableName): UntypedModel {
  const getRows = (): UntypedRecord[] => tables[tableName] as unknown as UntypedRecord[];
  const findRecord: UntypedModel["findRecord"] = async (id) => getRows().find((row) => row.id === id);

  function selectRows({
    where,
    anyOf = [{}],
    orderBy = [],
    direction,
    after,
    limit,
  }: ListQuery<UntypedRow>): UntypedRecord[] {
    const sign = direction === "desc" ? -1 : 1;
    return getRows()
      .filter((row) => matchesFilter(row, where) && anyOf.some((filter) => matchesFilter(row, filter)))
      .filter((row) => !after || sign * compareRows(row, after, orderBy) > 0)
      .sort((a, b) => sign * compareRows(a, b, orderBy))
      .slice(0, limit);
  }

  return {
    findRecord,
    lockRecord: findRecord,
    listRecords: async (query) => selectRows(query),
    countRecords: async (selection) => selectRows(selection).length,
    insertRecord: async (record) => insertRow(getRows(), record),
    saveRecord: async (record) => upsertRow(getRows(), record, ["id"]),
    deleteRecords: async (query) => deleteRows(tables, tableName, selectRows(query)),
  };
}
