import { randomUUID } from "node:crypto";
import { memoize } from "es-toolkit";
import { DateTime } from "luxon";
import type { ImportModel } from "../../../backend/src/models/importModel";
import type { MemoryDatabase } from "../database";

export function createImportModel({ tables }: MemoryDatabase): ImportModel {
  return {
    async listCountedEntries(goalIds, dates, zone) {
      const loggedEntries = tables.goalEntries
        .filter(({ voided, sessionVoided }) => !voided && !sessionVoided)
        .map((entry) => ({ ...entry, date: DateTime.fromJSDate(entry.startedAt, { zone }).toISODate()! }));
      return [...loggedEntries, ...tables.importedEntries]
        .filter(({ goalId, date }) => goalIds.includes(goalId) && dates.includes(date))
        .map(({ goalId, date, value }) => ({ goalId, date, value }));
    },

    listImportedEntries: async (id) =>
      tables.importedEntries
        .filter(({ importId }) => importId === id)
        .map(({ goalId, date, value }) => ({ goalId, date, value })),

    async insertEntries({ id: importId, childId, authorId, createdAt }, entries, zone) {
      const getNoonMs = memoize((date: string) => DateTime.fromISO(`${date}T12:00`, { zone }).toMillis());
      entries.forEach((entry, index) => {
        const startedAt = new Date(
          Math.min(getNoonMs(entry.date), createdAt.getTime()) - (entries.length - 1 - index),
        );
        tables.importedEntries.push({ ...entry, id: randomUUID(), importId, childId, authorId, startedAt });
      });
    },
  };
}
