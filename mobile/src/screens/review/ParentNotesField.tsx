import type { Note, NoteKind } from "@inchstones/core";
import { xor } from "es-toolkit";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Field } from "../../components/form/Field";
import { OptionRow } from "../../components/form/OptionRow";
import { formatDate } from "../../format/dates";
import { truncateText } from "../../format/truncateText";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointPages } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

const MAX_LABEL_LENGTH = 100;

interface ParentNotesFieldProps {
  kind: Extract<NoteKind, "change" | "win">;
  period: { from: string; to: string };
  /** The ids of the ticked notes, of any kind. */
  value: string[];
  onChange(value: string[]): void;
}

/** Offers the period's parents-only notes of one kind, if there are any. */
export function ParentNotesField({
  kind,
  period: { from, to },
  value,
  onChange,
}: ParentNotesFieldProps): ReactNode {
  const { id, timeZone } = useCurrentChild();
  const query = useEndpointPages(id, "listNotes", {
    params: { id },
    query: { kind, audience: "parents", from, to },
  });
  const notes: Note[] = query.data?.pages.flatMap((page) => page.notes) ?? [];
  if (notes.length === 0) return null;

  return (
    <Field label={t(`review.options.parentNotes.${kind}`)} hint={t("review.options.parentNotes.hint")}>
      {notes.map((note) => (
        <OptionRow
          key={note.id}
          role="checkbox"
          label={truncateText(note.body, MAX_LABEL_LENGTH)}
          hint={formatDate(note.occurredAt, timeZone)}
          isChecked={value.includes(note.id)}
          onPress={() => onChange(xor(value, [note.id]))}
        />
      ))}
      {query.hasNextPage && (
        <ActionButton
          label={t("common.showMore")}
          variant="plain"
          isBusy={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </Field>
  );
}
