import type { NoteKind } from "@inchstones/core";
import { useMemo } from "react";
import { hasErrorCode } from "../api/requestError";
import type { QueryState } from "../components/QueryContent";
import { useCurrentChild } from "./useChildren";
import { useEndpointQuery } from "./useEndpoint";
import { useLocalNotes, useNotes, type LocalNote } from "./useNotes";

/** Finds the note in the list of `listKind`, which works offline, and otherwise fetches it. */
export function useNote(
  noteId: string,
  listKind?: NoteKind,
): QueryState<LocalNote> & { isUnavailable: boolean } {
  const listed = useNotes(listKind).notes.find(({ id }) => id === noteId);
  const query = useEndpointQuery(
    useCurrentChild().id,
    "getNote",
    { params: { id: noteId } },
    { enabled: !listed },
  );
  const isForbidden = hasErrorCode(query.error, "forbidden");
  const fetched = isForbidden ? undefined : query.data?.note;
  const localNotes = useLocalNotes(useMemo(() => (fetched ? [fetched] : []), [fetched]));
  const data = listed ?? localNotes.find(({ id }) => id === noteId);
  const { error, fetchStatus, refetch } = query;
  return { data, error, fetchStatus, refetch, isUnavailable: !data && isForbidden };
}
