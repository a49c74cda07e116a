import { formatDayAndTime } from "../../format/dates";
import { t } from "../../i18n";
import type { NoteRevision } from "../../offline/outbox/kinds/note";
import type { RecordView } from "../sync/recordViews";
import { formatNoteText } from "./noteText";

export function buildNoteView(
  { revision, labels }: { revision: NoteRevision; labels: { childName: string; timeZone: string } },
  { mayBeDelivered }: { mayBeDelivered: boolean },
): RecordView {
  const { fields, isNew } = revision;
  const saveType = isNew ? "creation" : "edit";
  const changeType = fields ? saveType : "deletion";
  const name = t(`notes.unsent.${changeType}.name`);
  const discardKey = mayBeDelivered ? "discardIfDelivered" : "discard";
  return {
    title: labels.childName,
    subtitle: fields ? `${name} · ${formatDayAndTime(fields.occurredAt, labels.timeZone)}` : name,
    text: fields ? formatNoteText(fields) : "",
    discardMessage:
      changeType === "creation"
        ? t(`unsent.record.creation.${discardKey}`)
        : t(`notes.unsent.${changeType}.${discardKey}`),
  };
}
