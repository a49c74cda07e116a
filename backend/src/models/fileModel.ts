import type { FileHolder } from "@inchstones/core";
import { and, count, eq, isNull, sum } from "drizzle-orm";
import type { Database } from "./database";
import * as schema from "./schema";
import { files } from "./tables/files";

export const HOLDER_TABLE_NAMES = {
  child: "children",
  post: "posts",
  note: "notes",
  practice: "practices",
  session: "sessions",
  document: "documents",
} as const;

export interface FileModel {
  /** Counts attached and unattached files, but no tombstones. */
  getUsage(childId: string): Promise<{ fileCount: number; byteCount: number }>;
  /** Rewrites the holder's row unchanged, which moves the revision of its readers. */
  touchHolder(holder: FileHolder): Promise<void>;
}

export function createFileModel({ orm }: Database): FileModel {
  return {
    async getUsage(childId) {
      const [usage] = await orm
        .select({ fileCount: count(), byteCount: sum(files.byteCount) })
        .from(files)
        .where(and(eq(files.childId, childId), isNull(files.deletedAt)));
      return { fileCount: usage!.fileCount, byteCount: Number(usage!.byteCount) };
    },

    async touchHolder({ type, id }) {
      const table = schema[HOLDER_TABLE_NAMES[type]];
      await orm.update(table).set({ createdAt: table.createdAt }).where(eq(table.id, id));
    },
  };
}
