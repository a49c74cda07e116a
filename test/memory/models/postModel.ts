import type { PostModel } from "../../../backend/src/models/postModel";
import type { MemoryDatabase } from "../database";

export function createPostModel(_database: MemoryDatabase): PostModel {
  return {};
}
