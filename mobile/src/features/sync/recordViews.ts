import { calculateLockTime } from "@inchstones/core";
import { formatDayAndTime } from "../../format/dates";
import { t } from "../../i18n";
import type { OutboxKindName, OutboxRecord } from "../../offline/outbox/kinds";
import type { SessionLabels } from "../../offline/outbox/kinds/session";
import { buildSeenMarkView } from "../activity/seenMarkView";
import { buildDocumentView, buildPhotoView } from "../files/fileRecordViews";
import { buildNoteView } from "../notes/noteRecordView";
import { buildCheckInView } from "../practices/checkInView";
import { buildVisitView } from "../schedule/visitRecordView";
import { formatRevisionText } from "./revisionText";

/** How Unsent work shows a record of the outbox. */
export interface RecordView {
  title: string;
  subtitle: string;
  /** What the user wrote. */
  text: string;
  /** What discarding the record does. */
  discardMessage: string;
  /** The session that the record belongs to. */
  session?: { childId: string; sessionId: string };
}

interface ViewContext {
  /** True if the server may have applied the record, because a request got no answer. */
  mayBeDelivered: boolean;
  now: Date;
}

function getSessionChangeType({
  revision,
  isNew,
  failure,
}: OutboxRecord<"session">): "creation" | "edit" | "deletion" {
  if (revision.deleted) return "deletion";
  // Only a session that the server has can be locked.
  return isNew && failure?.code !== "session-locked" ? "creation" : "edit";
}

function formatSubtitle(name: string, { startedAt, timeZone }: SessionLabels): string {
  return startedAt ? `${name} · ${formatDayAndTime(startedAt, timeZone)}` : name;
}

function describeSessionDiscard(
  record: OutboxRecord<"session">,
  { mayBeDelivered, now }: ViewContext,
): string {
  const { revision, isNew } = record;
  const changeType = getSessionChangeType(record);
  if (!mayBeDelivered) return t(`unsent.record.${changeType}.discard`);
  const isLocked = !revision.deleted && calculateLockTime(new Date(revision.startedAt), now) <= now;
  return t(
    isNew && isLocked
      ? "unsent.record.creation.discardIfLocked"
      : `unsent.record.${changeType}.discardIfDelivered`,
  );
}

function buildSessionView(record: OutboxRecord<"session">, context: ViewContext): RecordView {
  const { revision, labels, dependents = [] } = record;
  const isMove = dependents.length > 0;
  const name = t(isMove ? "unsent.record.move.name" : `unsent.record.${getSessionChangeType(record)}.name`);
  const moveMessage = isMove ? ` ${t("unsent.record.move.discard")}` : "";
  return {
    title: labels.childName ?? t("sessions.detailTitle"),
    subtitle: formatSubtitle(name, revision.deleted ? labels : { ...labels, startedAt: revision.startedAt }),
    text: revision.deleted ? "" : formatRevisionText(revision, labels),
    discardMessage: describeSessionDiscard(record, context) + moveMessage,
    session: { childId: revision.childId, sessionId: revision.id },
  };
}

function buildAddendumView(record: OutboxRecord<"addendum">, { mayBeDelivered }: ViewContext): RecordView {
  const { revision, labels } = record;
  return {
    title: labels.childName ?? t("sessions.fields.note"),
    subtitle: formatSubtitle(t("unsent.record.addendum.name"), labels),
    text: revision.body,
    discardMessage: mayBeDelivered
      ? t("unsent.record.addendum.discardIfDelivered")
      : t("unsent.record.creation.discard"),
    session: { childId: revision.childId, sessionId: revision.sessionId },
  };
}

function buildReminderView(): RecordView {
  return {
    title: t("unsent.record.reminder.title"),
    subtitle: t("unsent.record.reminder.name"),
    text: "",
    discardMessage: t("unsent.record.reminder.discard"),
  };
}

function buildOpeningView(): RecordView {
  return {
    title: t("circle.history.title"),
    subtitle: t("circle.events.own.opened"),
    text: "",
    discardMessage: t("unsent.record.creation.discard"),
  };
}

const VIEW_BUILDERS: {
  [Name in OutboxKindName]: (record: OutboxRecord<Name>, context: ViewContext) => RecordView;
} = {
  session: buildSessionView,
  addendum: buildAddendumView,
  reminder: buildReminderView,
  document: buildDocumentView,
  note: buildNoteView,
  visit: buildVisitView,
  seenMark: buildSeenMarkView,
  checkIn: buildCheckInView,
  opening: buildOpeningView,
  photo: buildPhotoView,
};

export function buildRecordView<Name extends OutboxKindName>(
  record: OutboxRecord<Name> & { kind: Name },
  context: ViewContext,
): RecordView {
  const kind: Name = record.kind;
  return VIEW_BUILDERS[kind](record, context);
}
