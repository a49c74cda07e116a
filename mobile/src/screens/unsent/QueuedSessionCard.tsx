import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { StatusTag } from "../../components/StatusTag";
import { SyncStateTag } from "../../components/SyncStateTag";
import { formatDayAndTime } from "../../format/dates";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import { isRetryable } from "../../hooks/useUnsentWork";
import { useAppNavigation } from "../../navigation/routes";
import type { QueuedSession } from "../../offline/queue/queuedSession";
import { formatRevisionText } from "./revisionText";
import { UnsentCard, type CardAction } from "./UnsentCard";

const ACCESS_LOST_MESSAGE =
  "You can no longer log sessions for this child. If that is a mistake, ask the circle's owner or your organisation, then retry.";

const WORDING_BY_CHANGE = {
  creation: {
    name: "New session",
    discardMessage: "What you wrote here will be removed from this phone and won't be sent.",
  },
  edit: {
    name: "Edited session",
    discardMessage:
      "Your changes will be removed from this phone. The session stays as the circle sees it now.",
  },
  deletion: {
    name: "Session to delete",
    discardMessage: "Your request to delete the session won't be sent.",
  },
};

function getChangeKind({ revision, isNew }: QueuedSession): keyof typeof WORDING_BY_CHANGE {
  if (revision.deleted) return "deletion";
  return isNew ? "creation" : "edit";
}

interface QueuedSessionCardProps {
  record: QueuedSession;
  canLogSessions: boolean;
}

function UnsentReason({ record, canLogSessions }: QueuedSessionCardProps): ReactNode {
  const { failure } = record;
  if (failure?.kind === "refused" && isRetryable(record) && !canLogSessions)
    return <Notice tone="danger" message={ACCESS_LOST_MESSAGE} />;
  if (failure)
    return <Notice tone={failure.kind === "transient" ? "warning" : "danger"} message={failure.message} />;
  return (
    <AppText variant="small" tone="neutral">
      Safe on this phone. It will be sent as soon as there is a connection.
    </AppText>
  );
}

export function QueuedSessionCard({ record, canLogSessions }: QueuedSessionCardProps): ReactNode {
  const { revision, labels, failure } = record;
  const { id, childId } = revision;
  const navigation = useAppNavigation();
  const { retrySession, overwriteSession, discardSession } = useSessionQueue();
  const { name, discardMessage } = WORDING_BY_CHANGE[getChangeKind(record)];
  const startedAt = revision.deleted ? labels.startedAt : revision.startedAt;

  const actions: CardAction[] = [];
  if (failure?.kind === "superseded") {
    actions.push({
      label: "Use my version",
      icon: "cloud-upload-outline",
      confirmation: {
        title: "Use this phone's version?",
        message: "It will replace the change that was made on the other phone.",
        confirmLabel: "Use my version",
      },
      run: () => overwriteSession(id),
    });
  } else if (isRetryable(record)) {
    if (failure) actions.push({ label: "Retry", icon: "refresh", run: () => retrySession(id) });
    if (canLogSessions && !revision.deleted) {
      actions.push({
        label: "Edit",
        icon: "create-outline",
        run: () => navigation.navigate("LogSession", { childId, sessionId: id }),
      });
    }
  }

  return (
    <UnsentCard
      title={labels.childName ?? "Session"}
      subtitle={startedAt ? `${name} · ${formatDayAndTime(startedAt, labels.timeZone)}` : name}
      tag={
        failure ? (
          <StatusTag label="Not sent" tone="danger" icon="alert-circle-outline" />
        ) : (
          <SyncStateTag syncState="local" />
        )
      }
      reason={<UnsentReason record={record} canLogSessions={canLogSessions} />}
      text={revision.deleted ? "" : formatRevisionText(revision, labels)}
      actions={actions}
      discardMessage={discardMessage}
      onDiscard={() => discardSession(id)}
    />
  );
}
