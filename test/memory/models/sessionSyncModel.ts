import type { SessionSyncModel } from "../../../backend/src/models/sessionSyncModel";
import type { MemoryDatabase } from "../database";

export function createSessionSyncModel(_database: MemoryDatabase): SessionSyncModel {
  return {};
}
