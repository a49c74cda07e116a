import type { Database } from "./database";

export type ReminderModel = object;

export function createReminderModel(_database: Database): ReminderModel {
  return {};
}
