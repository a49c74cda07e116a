import type { ReminderModel } from "../../../backend/src/models/reminderModel";
import type { MemoryDatabase } from "../database";

export function createReminderModel(_database: MemoryDatabase): ReminderModel {
  return {};
}
