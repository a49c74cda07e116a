import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { SyncStateTag } from "../../components/SyncStateTag";
import { formatDayAndTime } from "../../format/dates";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import { useAppNavigation } from "../../navigation/routes";
import type { QueuedSession, SyncFailure } from "../../offline/queue/queuedSession";
import { formatRevisionText } from "./revisionText";
import { UnsentCard, type CardAction } from "./UnsentCard";

/** No retry or edit can succeed after these refusals. */
const FINAL_REFUSAL_CODES = ["session-locked", "session-deleted"];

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

function UnsentReason({ failure }: { failure: SyncFailure | null }): ReactNode {
  if (failure)
    return <Notice tone={failure.kind === "transient" ? "warning" : "danger"} message={failure.message} />;
  return (
    <AppText variant="small" tone="neutral">
      Safe on this phone. It will be sent as soon as there is a connection.
    </AppText>
  );
}

interface QueuedSessionCardProps {
  record: QueuedSession;
  canLogSessions: boolean;
}

export function QueuedSessionCard({ record, canLogSessions }: QueuedSessionCardProps): ReactNode {
  const { revision, labels, failure } = record;
  const { id, childId } = revision;
  const navigation = useAppNavigation();
  const { retrySession, overwriteSession, discardSession } = useSessionQueue();
  const { name, discardMessage } = WORDING_BY_CHANGE[getChangeKind(record)];
  const startedAt = revision.deleted ? labels.startedAt : revision.startedAt;
  const isFinal = FINAL_REFUSAL_CODES.includes(failure?.code ?? "");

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
  } else if (!isFinal) {
    actions.push({ label: "Retry", icon: "refresh", run: () => retrySession(id) });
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
      tag={<SyncStateTag syncState={failure ? "failed" : "local"} />}
      reason={<UnsentReason failure={failure} />}
      text={revision.deleted ? "" : formatRevisionText(revision, labels)}
      actions={actions}
      discardMessage={discardMessage}
      onDiscard={() => discardSession(id)}
    />
  );
}
