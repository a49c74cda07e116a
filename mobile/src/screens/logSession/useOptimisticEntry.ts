import { startTransition, useOptimistic } from "react";
import type { DraftEntry, UpdateEntry } from "../../features/sessionDraft/draftSchema";

/** Shows an update in the calling component at once, and renders the rest of the form in the background. */
export function useOptimisticEntry(entry: DraftEntry, updateEntry: UpdateEntry): [DraftEntry, UpdateEntry] {
  const [optimisticEntry, setOptimisticEntry] = useOptimistic(entry);

  function updateOptimistically(update: (current: DraftEntry) => DraftEntry): void {
    startTransition(() => {
      setOptimisticEntry(update(optimisticEntry));
      updateEntry(update);
    });
  }

  return [optimisticEntry, updateOptimistically];
}
