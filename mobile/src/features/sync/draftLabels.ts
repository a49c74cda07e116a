import type { Draft } from "../../offline/drafts";

export function getDraftLabel({ kind, sessionId }: Pick<Draft, "kind" | "sessionId">): string {
  return {
    session: sessionId ? "Unfinished edit" : "Unfinished session",
    addendum: "Unfinished note",
    post: "Unfinished post",
  }[kind];
}
