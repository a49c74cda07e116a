import type { Note, NoteListQuery, NotePage } from "@inchstones/core";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { buildQueryKey, buildScopeKey } from "../../api/queries";

/** Puts the server's answer into the cached lists, or removes the note from them if `note` is null. */
export async function applyNote(
  queryClient: QueryClient,
  { id, childId }: Pick<Note, "id" | "childId">,
  note: Note | null,
): Promise<void> {
  const listsKey = [...buildScopeKey(childId), "listNotes"];
  await queryClient.cancelQueries({ queryKey: listsKey });
  for (const [queryKey, data] of queryClient.getQueriesData<InfiniteData<NotePage>>({ queryKey: listsKey })) {
    if (!data) continue;
    const { query } = queryKey[listsKey.length] as { query: Partial<NoteListQuery> };
    const isListed = note && !query.audience && (!query.kind || query.kind === note.kind);
    // Screens sort the notes, so the first page can take one of any date.
    const pages = data.pages.map((page, index) => ({
      ...page,
      notes: [...(isListed && index === 0 ? [note] : []), ...page.notes.filter((other) => other.id !== id)],
    }));
    queryClient.setQueryData(queryKey, { ...data, pages });
  }

  const noteKey = buildQueryKey(childId, "getNote", { params: { id } });
  if (note) queryClient.setQueryData(noteKey, (cached?: { note: Note }) => cached && { note });
  else queryClient.removeQueries({ queryKey: noteKey });
  // Charts, packs and the summary show notes too.
  void queryClient.invalidateQueries({ queryKey: buildScopeKey(childId) });
}
