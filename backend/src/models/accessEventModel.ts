import type { Database } from "./database";
import { accessEvents, type NewAccessEvent } from "./tables/accessEvents";

export interface AccessEventModel {
  /** Ignores a second "opened" event with the same child, actor and local date. */
  insertAccessEvent(event: NewAccessEvent): Promise<void>;
}

export function createAccessEventModel({ orm }: Database): AccessEventModel {
  return {
    async insertAccessEvent(event) {
      await orm.insert(accessEvents).values(event).onConflictDoNothing();
    },
  };
}
