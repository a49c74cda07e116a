import { calculateLockTime } from "@inchstones/core";
import { formatDayAndTime } from "../../format/dates";
import type { OutboxKindName, OutboxRecord } from "../../offline/outbox/kinds";
import type { SessionLabels } from "../../offline/outbox/kinds/session";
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

const NOT_SENT_MESSAGE = "What you wrote here will be removed from this phone and won't be sent.";
const LOCKED_CREATION_MESSAGE =
  "What you wrote here will be removed from this phone. It may have reached the circle already. If so, it has locked because of its date and stays there, and you can add a note to mark it as entered in error.";

const SESSION_WORDING = {
  creation: {
    name: "New session",
    ifUndelivered: NOT_SENT_MESSAGE,
    ifUnknown:
      "What you wrote here will be removed from this phone. It may have reached the circle already, so it will be deleted there too as soon as there is a connection.",
  },
  edit: {
    name: "Edited session",
    ifUndelivered:
      "Your changes will be removed from this phone. The session stays as the circle sees it now.",
    ifUnknown:
      "Your changes will be removed from this phone. They may have reached the circle already, and if so they stay there. Check the session when you have a connection.",
  },
  deletion: {
    name: "Session to delete",
    ifUndelivered: "Your request to delete the session won't be sent.",
    ifUnknown:
      "This phone will stop trying to delete the session. The circle may or may not still have it, so check Sessions when you have a connection.",
  },
};

function getSessionChangeType({
  revision,
  isNew,
  failure,
}: OutboxRecord<"session">): keyof typeof SESSION_WORDING {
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
  const { ifUndelivered, ifUnknown } = SESSION_WORDING[getSessionChangeType(record)];
  if (!mayBeDelivered) return ifUndelivered;
  const isLocked = !revision.deleted && calculateLockTime(new Date(revision.startedAt), now) <= now;
  return isNew && isLocked ? LOCKED_CREATION_MESSAGE : ifUnknown;
}

function buildSessionView(record: OutboxRecord<"session">, context: ViewContext): RecordView {
  const { revision, labels, dependents = [] } = record;
  const isMove = dependents.length > 0;
  const name = isMove ? "Moved session" : SESSION_WORDING[getSessionChangeType(record)].name;
  const moveMessage = isMove ? " The session stays with the child that you moved it from." : "";
  return {
    title: labels.childName ?? "Session",
    subtitle: formatSubtitle(name, revision.deleted ? labels : { ...labels, startedAt: revision.startedAt }),
    text: revision.deleted ? "" : formatRevisionText(revision, labels),
    discardMessage: describeSessionDiscard(record, context) + moveMessage,
    session: { childId: revision.childId, sessionId: revision.id },
  };
}

function buildAddendumView(record: OutboxRecord<"addendum">, { mayBeDelivered }: ViewContext): RecordView {
  const { revision, labels } = record;
  return {
    title: labels.childName ?? "Note",
    subtitle: formatSubtitle("Note on a session", labels),
    text: revision.body,
    discardMessage: mayBeDelivered
      ? "This note will be removed from this phone. It may have reached the circle already, and if so it stays there: a note can't be taken back."
      : NOT_SENT_MESSAGE,
    session: { childId: revision.childId, sessionId: revision.sessionId },
  };
}

function buildReminderView(): RecordView {
  return {
    title: "Reminders",
    subtitle: "Changed setting",
    text: "",
    discardMessage:
      "This change will be removed from this phone. You can set the reminder again in Reminders.",
  };
}

const VIEW_BUILDERS: {
  [Name in OutboxKindName]: (record: OutboxRecord<Name>, context: ViewContext) => RecordView;
} = {
  session: buildSessionView,
  addendum: buildAddendumView,
  reminder: buildReminderView,
};

export function buildRecordView<Name extends OutboxKindName>(
  record: OutboxRecord<Name> & { kind: Name },
  context: ViewContext,
): RecordView {
  const kind: Name = record.kind;
  return VIEW_BUILDERS[kind](record, context);
}
