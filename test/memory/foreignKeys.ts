import { getTableConfig } from "drizzle-orm/pg-core";
import * as schema from "../../backend/src/models/schema";
import type { MemoryTables } from "./database";

type TableName = keyof MemoryTables;
type UntypedTables = Record<TableName, Record<string, unknown>[]>;

interface Reference {
  tableName: TableName;
  column: string;
  onDelete: string | undefined;
}

/** The schema's foreign keys to `targetName`. The first column of each holds the target's `id`. */
function listReferences(tables: MemoryTables, targetName: TableName): Reference[] {
  return (Object.keys(tables) as TableName[]).flatMap((tableName) =>
    getTableConfig(schema[tableName]).foreignKeys.flatMap((foreignKey) => {
      const { foreignTable, columns } = foreignKey.reference();
      if (foreignTable !== schema[targetName] || !columns[0]) return [];
      return { tableName, column: columns[0].name, onDelete: foreignKey.onDelete };
    }),
  );
}

/** Applies the ON DELETE actions of the PostgreSQL schema for the deleted `ids` of `targetName`. */
export function applyDeleteActions(tables: MemoryTables, targetName: TableName, ids: unknown[]): void {
  const untypedTables = tables as unknown as UntypedTables;
  for (const { tableName, column, onDelete } of listReferences(tables, targetName)) {
    const rows = untypedTables[tableName];
    const referencingRows = rows.filter((row) => ids.includes(row[column]));
    if (referencingRows.length === 0) continue;

    if (onDelete === "set null") {
      untypedTables[tableName] = rows.map((row) =>
        referencingRows.includes(row) ? { ...row, [column]: null } : row,
      );
    } else if (onDelete === "cascade") {
      untypedTables[tableName] = rows.filter((row) => !referencingRows.includes(row));
      const deletedIds = referencingRows.map((row) => row.id);
      applyDeleteActions(tables, tableName, deletedIds);
    } else {
      throw new Error(`Foreign key ${tableName}.${column} still references a deleted row of ${targetName}`);
    }
  }
}

/** Deletes `rows` with their ON DELETE actions, and returns their number. */
export function deleteRows(tables: MemoryTables, tableName: TableName, rows: { id: string }[]): number {
  const ids: unknown[] = rows.map((row) => row.id);
  const untypedTables = tables as unknown as UntypedTables;
  untypedTables[tableName] = untypedTables[tableName].filter((row) => !ids.includes(row.id));
  applyDeleteActions(tables, tableName, ids);
  return ids.length;
}
