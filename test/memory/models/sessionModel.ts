import type { SessionModel } from "../../../backend/src/models/sessionModel";
import type { MemoryDatabase } from "../database";

export function createSessionModel(_database: MemoryDatabase): SessionModel {
  return {};
}
