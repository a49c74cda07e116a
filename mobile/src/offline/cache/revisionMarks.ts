import type { Query, QueryClient } from "@tanstack/react-query";
import { followsRevisions, parseQueryKey } from "./cachedQueries";

/** Stored in the account's row, which is written after the children's rows that it describes. */
export const REVISION_MARKS_KEY = ["revisionMarks"];

/** The scope of account-level responses. Any other scope is a child, and has the child's id. */
export const ACCOUNT_SCOPE_ID = "account";

/** Records that all the prefetched responses of a scope are at least as new as `revision`. */
export interface RevisionMark {
  revision: string;
  /** When the server first reported `revision`. */
  firstSeenAtMs: number;
  /** When it last did. */
  confirmedAtMs: number;
}

export type RevisionMarks = Record<string, RevisionMark | undefined>;

export function getRevisionMarks(queryClient: QueryClient): RevisionMarks {
  return queryClient.getQueryData<RevisionMarks>(REVISION_MARKS_KEY) ?? {};
}

export function setRevisionMarks(queryClient: QueryClient, marks: RevisionMarks): void {
  queryClient.setQueryData(REVISION_MARKS_KEY, marks);
}

/** The latest time at which the query's data is known to have been current, in epoch milliseconds. */
export function getConfirmationTime({ queryKey, state }: Query, marks: RevisionMarks): number {
  const { childId } = parseQueryKey(queryKey);
  const mark = followsRevisions(queryKey) ? marks[ACCOUNT_SCOPE_ID] : childId && marks[childId];
  const isConfirmed = mark && state.dataUpdatedAt >= mark.firstSeenAtMs;
  return isConfirmed ? Math.max(state.dataUpdatedAt, mark.confirmedAtMs) : state.dataUpdatedAt;
}
