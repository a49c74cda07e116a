import type { Note, NoteListQuery } from "@inchstones/core";
import type { ReactNode } from "react";
import { Field } from "../../components/form/Field";
import { OptionRow } from "../../components/form/OptionRow";
import { NextPageButton } from "../../components/NextPageButton";
import { Notice } from "../../components/Notice";
import { QueryStatus } from "../../components/QueryContent";
import { formatDate } from "../../format/dates";
import { truncateText } from "../../format/truncateText";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointPages } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

const MAX_LABEL_LENGTH = 100;

interface NoteChecklistProps {
  label: string;
  hint?: string;
  filter: Pick<NoteListQuery, "kind" | "audience" | "from" | "to">;
  isOffered?(note: Note): boolean;
  isChecked(noteId: string): boolean;
  onToggle(noteId: string): void;
}

/** Renders nothing if there is no note to offer. */
export function NoteChecklist({
  label,
  hint,
  filter,
  isOffered = () => true,
  isChecked,
  onToggle,
}: NoteChecklistProps): ReactNode {
  const { id, timeZone } = useCurrentChild();
  const query = useEndpointPages(id, "listNotes", { params: { id }, query: filter });
  const notes: Note[] = query.data?.pages.flatMap((page) => page.notes).filter(isOffered) ?? [];
  if (!query.data && query.isPaused)
    return <Notice icon="cloud-offline-outline" title={label} message={t("common.query.offlineMessage")} />;
  if (!query.data && query.isError)
    return (
      <Field label={label}>
        <QueryStatus query={query} />
      </Field>
    );
  if (notes.length === 0 && !query.hasNextPage) return null;

  return (
    <Field label={label} hint={hint}>
      {notes.map((note) => (
        <OptionRow
          key={note.id}
          role="checkbox"
          label={truncateText(note.body, MAX_LABEL_LENGTH)}
          hint={formatDate(note.occurredAt, timeZone)}
          isChecked={isChecked(note.id)}
          onPress={() => onToggle(note.id)}
        />
      ))}
      <NextPageButton pager={query} />
    </Field>
  );
}
