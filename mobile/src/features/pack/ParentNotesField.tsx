import type { NoteKind } from "@inchstones/core";
import { xor } from "es-toolkit";
import type { ReactNode } from "react";
import { t } from "../../i18n";
import { NoteChecklist } from "./NoteChecklist";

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
  return (
    <NoteChecklist
      label={t(`review.options.parentNotes.${kind}`)}
      hint={t("review.options.parentNotes.hint")}
      filter={{ kind, audience: "parents", from, to }}
      isChecked={(id) => value.includes(id)}
      onToggle={(id) => onChange(xor(value, [id]))}
    />
  );
}
