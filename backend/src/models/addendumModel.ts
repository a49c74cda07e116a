import { and, eq, inArray } from "drizzle-orm";
import type { Database } from "./database";
import { createEncryptedTable } from "./encryptedTable";
import { buildListCondition } from "./listCondition";
import { addenda, goalEntries, sessions, type AddendumRecord } from "./tables/sessions";

export interface AddendumModel {
  findAddendum(id: string): Promise<AddendumRecord | undefined>;
  /** Oldest first. */
  listAddenda(sessionIds: string[]): Promise<AddendumRecord[]>;
  /** Serializes the additions to one session until the transaction ends, and returns how many addenda it has. */
  lockAndCountAddenda(sessionId: string): Promise<number>;
  /** Returns false, and changes nothing, if the id is taken. */
  insertAddendum(addendum: AddendumRecord): Promise<boolean>;
  voidEntries(sessionId: string, entryIds: string[]): Promise<void>;
  /** Writes two tables, so call it in a transaction. */
  voidSession(sessionId: string): Promise<void>;
}

export function createAddendumModel(database: Database): AddendumModel {
  const { orm } = database;
  const table = createEncryptedTable<AddendumRecord>(database, addenda);
  return {
    findAddendum: (id) => table.findRecord(eq(addenda.id, id)),

    listAddenda: (sessionIds) =>
      table.listRecords(buildListCondition(addenda.sessionId, sessionIds), {
        orderBy: [addenda.createdAt, addenda.id],
      }),

    async lockAndCountAddenda(sessionId) {
      await orm
        .select({ id: sessions.id })
        .from(sessions)
        .where(eq(sessions.id, sessionId))
        .for("no key update");
      return orm.$count(addenda, eq(addenda.sessionId, sessionId));
    },

    insertAddendum: table.insertRecord,

    async voidEntries(sessionId, entryIds) {
      await orm
        .update(goalEntries)
        .set({ voided: true })
        .where(and(eq(goalEntries.sessionId, sessionId), inArray(goalEntries.id, entryIds)));
    },

    async voidSession(sessionId) {
      await orm.update(sessions).set({ voided: true }).where(eq(sessions.id, sessionId));
      await orm.update(goalEntries).set({ sessionVoided: true }).where(eq(goalEntries.sessionId, sessionId));
    },
  };
}
