import { useEffect } from "react";
import type { Pager } from "../../components/Page";
import type { QueryState } from "../../components/QueryContent";
import { findLoadedPost, useBoard } from "../../hooks/useBoard";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDocuments } from "../../hooks/useDocuments";
import { useGoals } from "../../hooks/useGoals";
import { useNote } from "../../hooks/useNote";
import { usePracticesQuery } from "../../hooks/usePractices";

// Each hook is true once a record of the current child is deleted or no longer shared. The record was in the cache
// when its draft was started, so a cached list that lacks it is proof enough, also offline.

export function useIsGoalMissing(goalId: string): boolean {
  return useGoals(useCurrentChild().id).data?.goals.every(({ id }) => id !== goalId) ?? false;
}

export function useIsPracticeMissing(practiceId: string): boolean {
  const practices = usePracticesQuery(useCurrentChild().id).data?.practices;
  return practices?.every(({ id }) => id !== practiceId) ?? false;
}

export function useIsNoteMissing(noteId: string): boolean {
  return useNote(noteId).isUnavailable;
}

/** Loads pages until `isFound`. The record's editor then finds it in the same pages. */
function useIsMissingFromPages(query: QueryState<unknown> & Pager, isFound: boolean): boolean {
  const { data, error, fetchStatus, hasNextPage, fetchNextPage } = query;
  const needsNextPage = !isFound && hasNextPage && fetchStatus === "idle" && !error;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, data, fetchNextPage]);
  return data !== undefined && !isFound && !hasNextPage;
}

export function useIsDocumentMissing(documentId: string): boolean {
  const { documents, query } = useDocuments();
  const isFound = documents.some(({ id }) => id === documentId);
  return useIsMissingFromPages(query, isFound);
}

export function useIsPostMissing(postId: string): boolean {
  const board = useBoard(useCurrentChild().id);
  return useIsMissingFromPages(board.timeline.query, findLoadedPost(board, postId) !== undefined);
}
