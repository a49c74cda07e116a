import { sumBy } from "es-toolkit";
import { HOLDER_TABLE_NAMES, type FileModel } from "../../../backend/src/models/fileModel";
import { upsertRow, type MemoryDatabase } from "../database";

export function createFileModel({ tables }: MemoryDatabase): FileModel {
  return {
    async getUsage(childId) {
      const files = tables.files.filter((file) => file.childId === childId && !file.deletedAt);
      return { fileCount: files.length, byteCount: sumBy(files, ({ byteCount }) => byteCount) };
    },

    async touchHolder({ type, id }) {
      const rows: { id: string }[] = tables[HOLDER_TABLE_NAMES[type]];
      const holder = rows.find((row) => row.id === id);
      if (holder) upsertRow(rows, { ...holder }, ["id"]);
    },
  };
}
