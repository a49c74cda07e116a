import { noteKindSchema, type NoteFields } from "@inchstones/core";
import { useRef, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { ChipGroup } from "../../components/Chips";
import { LabeledInput } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { PhotoField } from "../../features/files/PhotoField";
import { AudiencePicker } from "../../features/notes/AudiencePicker";
import { NOTE_STYLES } from "../../features/notes/noteStyles";
import { OccurredAtField } from "../../features/notes/OccurredAtField";
import { DraftFormBoundary } from "../../features/sync/DraftFormBoundary";
import { DraftNotice } from "../../features/sync/DraftNotice";
import { useCurrentChild } from "../../hooks/useChildren";
import { useNote } from "../../hooks/useNote";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { IncidentFields } from "./IncidentFields";
import { MissingNote } from "./MissingNote";
import { useNoteForm, type NoteFormOptions } from "./useNoteForm";

function NoteForm(options: NoteFormOptions): ReactNode {
  const { fields, errors, draft, newPhotos, changeFields, submission } = useNoteForm(options);
  const { timeZone } = useCurrentChild();
  const bodyInput = useRef<TextInput>(null);

  function chooseKind(kind: NoteFields["kind"]): void {
    changeFields({ kind });
    // A hard moment starts with chips, which the keyboard would cover.
    if (kind === "incident") bodyInput.current?.blur();
    else bodyInput.current?.focus();
  }

  return (
    <Page
      title={t(options.note ? "notes.editor.editTitle" : "notes.add")}
      footer={
        <>
          <AudiencePicker value={fields} onChange={changeFields} />
          <SubmitButton label={t("notes.editor.save")} submission={submission} />
        </>
      }
    >
      <DraftNotice draft={draft} />
      <ChipGroup
        label={t("notes.fields.kind")}
        options={noteKindSchema.options.map((value) => ({
          value,
          label: t(`notes.editor.kind.${value}`),
          icon: NOTE_STYLES[value].icon,
        }))}
        value={fields.kind}
        onChange={chooseKind}
      />
      {fields.kind === "incident" && (
        <IncidentFields value={fields.incident} onChange={(incident) => changeFields({ incident })} />
      )}
      <LabeledInput
        ref={bodyInput}
        multiline
        label={t(`notes.editor.prompt.${fields.kind}`)}
        hint={t(`notes.editor.hint.${fields.kind}`)}
        value={fields.body}
        onChangeText={(body) => changeFields({ body })}
        error={errors.body}
      />
      <PhotoField {...newPhotos} />
      <OccurredAtField
        value={fields.occurredAt}
        timeZone={timeZone}
        error={errors.occurredAt}
        onChange={(occurredAt) => changeFields({ occurredAt })}
      />
    </Page>
  );
}

function SavedNoteForm({ noteId, ...options }: NoteFormOptions & { noteId: string }): ReactNode {
  const query = useNote(noteId, options.initialKind);
  if (query.data) return <NoteForm {...options} note={query.data} />;
  return (
    <Page title={t("notes.editor.editTitle")}>
      <MissingNote query={query} />
    </Page>
  );
}

export function NoteEditorScreen({ navigation, route }: ScreenProps<"NoteEditor">): ReactNode {
  const { childId, noteId, kind } = route.params;
  const options: NoteFormOptions = {
    initialKind: kind,
    // A filter that would hide the saved note is cleared.
    onSaved: (saved) => navigation.popTo("Notes", { childId, kind: saved.kind === kind ? kind : undefined }),
  };
  return (
    <DraftFormBoundary key={`${childId}/${noteId}`}>
      {noteId ? <SavedNoteForm {...options} noteId={noteId} /> : <NoteForm {...options} />}
    </DraftFormBoundary>
  );
}
