import type { Database } from "./database";

export type PostModel = object;

export function createPostModel(_database: Database): PostModel {
  return {};
}
