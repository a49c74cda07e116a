import type { CareAreaModel } from "../../../backend/src/models/careAreaModel";
import { upsertRow, type MemoryDatabase } from "../database";

export function createCareAreaModel({ tables }: MemoryDatabase): CareAreaModel {
  return {
    listCareAreas: async () =>
      tables.careAreas.toSorted((a, b) => a.sortOrder - b.sortOrder || a.key.localeCompare(b.key)),
    async saveCareArea(area) {
      const version = 1 + Math.max(...tables.careAreas.map((stored) => stored.version));
      upsertRow(tables.careAreas, { ...area, version }, ["key"]);
    },
  };
}
