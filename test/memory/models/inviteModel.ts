import type { InviteModel } from "../../../backend/src/models/inviteModel";
import type { MemoryDatabase } from "../database";

export function createInviteModel(_database: MemoryDatabase): InviteModel {
  return {};
}
