import { describeAreaScope, type NoteFields } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { formatIncident } from "../../features/notes/noteText";
import { formatDayAndTime } from "../../format/dates";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { buildOriginalFields, getNoteFields, type LocalNote } from "../../hooks/useNotes";
import { buildRecordKey, useOutbox } from "../../hooks/useOutbox";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

function ConflictNotice({
  note,
  replacedVersions,
}: {
  note: LocalNote;
  replacedVersions: NoteFields[];
}): ReactNode {
  const { timeZone } = useCurrentChild();
  const areas = useCareAreas();
  const { completeRecord } = useOutbox();
  const updateNote = useEndpointMutation(note.childId, "updateNote");
  const saveChanges = useSaveChanges<NoteFields>({
    kind: { label: t("notes.fields.kind"), formatValue: (kind) => t(`notes.kind.${kind}`) },
    body: { label: t("fields.note"), isMultiline: true },
    occurredAt: {
      label: t("notes.fields.occurredAt"),
      formatValue: (instant) => formatDayAndTime(instant, timeZone),
    },
    audience: {
      label: t("notes.audience.title"),
      formatValue: (audience) => t(`notes.audience.${audience}`),
    },
    areaKey: { label: t("notes.audience.title"), formatValue: (key) => describeAreaScope([key], areas, t) },
    incident: { label: t("notes.kind.incident"), formatValue: formatIncident },
  });
  const resolution = useAsyncAction(async () => {
    const values = getNoteFields(note);
    await saveChanges({
      original: buildOriginalFields(values, replacedVersions),
      values,
      sendChanges: (body) => updateNote.mutateAsync({ params: { id: note.id }, body }),
    });
    await completeRecord(buildRecordKey("note", note.id));
  });

  return (
    <Notice tone="warning" message={t("notes.conflict.message")}>
      <SubmitButton label={t("notes.conflict.resolve")} submission={resolution} />
    </Notice>
  );
}

/** What to do about a change to `note` that the server has refused. */
export function RefusalNotice({ note }: { note: LocalNote }): ReactNode {
  const navigation = useAppNavigation();
  if (note.queued?.failure?.code === "edit-conflict")
    return <ConflictNotice note={note} replacedVersions={note.queued.revision.replacedVersions} />;
  return (
    <Notice tone="danger" message={t("notes.refused.message")}>
      <ActionButton
        label={t("notes.refused.open")}
        variant="tinted"
        tone="danger"
        onPress={() => navigation.navigate("Unsent")}
      />
    </Notice>
  );
}
