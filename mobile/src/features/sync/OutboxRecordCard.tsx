import { hasPermission } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { useConfirm } from "../../components/ConfirmProvider";
import { Notice } from "../../components/Notice";
import { StatusTag } from "../../components/StatusTag";
import { getRecordKey, isRetryable, mayBeDelivered, useOutbox } from "../../hooks/useOutbox";
import { useServerClock } from "../../hooks/useServerClock";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import { useAppNavigation } from "../../navigation/routes";
import type { OutboxRecord } from "../../offline/outbox/kinds";
import { SyncStateTag } from "../sessions/SyncStateTag";
import { buildRecordView } from "./recordViews";
import { UnsentCard, type CardAction } from "./UnsentCard";
import { useMembership } from "./useMembership";

const ACCESS_LOST_MESSAGE =
  "You can no longer log sessions for this child. If that is a mistake, ask the circle's owner or your organisation, then retry.";

const OVERWRITE_CONFIRMATION = {
  title: "Use this phone's version?",
  message: "It will replace the change that was made on the other phone.",
  confirmLabel: "Use my version",
};

const DELETE_CONFIRMATION = {
  title: "Delete this session?",
  message: "The change that was made on the other phone goes with it.",
  confirmLabel: "Delete it anyway",
  isDestructive: true,
};

const ALREADY_SENT_CONFIRMATION = {
  title: "This has just been sent",
  message: "It reached the circle before it could be discarded.",
  confirmLabel: "Open the session",
  cancelLabel: "Close",
};

function UnsentReason({ record, hasAccess }: { record: OutboxRecord; hasAccess: boolean }): ReactNode {
  const { failure } = record;
  if (failure?.kind === "refused" && isRetryable(record) && !hasAccess)
    return <Notice tone="danger" message={ACCESS_LOST_MESSAGE} />;
  if (failure)
    return <Notice tone={failure.kind === "transient" ? "warning" : "danger"} message={failure.message} />;
  return (
    <AppText variant="small" tone="neutral">
      Safe on this phone. It will be sent as soon as there is a connection.
    </AppText>
  );
}

function useRecordActions(record: OutboxRecord, hasAccess: boolean): CardAction[] {
  const navigation = useAppNavigation();
  const { retryRecord } = useOutbox();
  const { overwriteSession } = useSessionQueue();

  const actions: CardAction[] = [];
  if (record.failure && isRetryable(record))
    actions.push({ label: "Retry", icon: "refresh", run: () => retryRecord(getRecordKey(record)) });
  if (record.kind !== "session") return actions;

  const { id, childId, deleted } = record.revision;
  if (record.failure?.kind === "superseded") {
    const confirmation = deleted ? DELETE_CONFIRMATION : OVERWRITE_CONFIRMATION;
    actions.push({
      label: confirmation.confirmLabel,
      icon: "cloud-upload-outline",
      confirmation,
      run: () => overwriteSession(id),
    });
  } else if (isRetryable(record) && hasAccess && !deleted) {
    actions.push({
      label: "Edit",
      icon: "create-outline",
      run: () => navigation.navigate("LogSession", { childId, sessionId: id }),
    });
  }
  return actions;
}

interface OutboxRecordCardProps {
  record: OutboxRecord;
  /** Replaces the card's title and subtitle on a screen that already names the child and the session. */
  heading?: { title: string; subtitle: string };
}

export function OutboxRecordCard({ record, heading }: OutboxRecordCardProps): ReactNode {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { discardRecord } = useOutbox();
  const getServerTime = useServerClock();
  const { session, ...view } = buildRecordView(record, {
    mayBeDelivered: mayBeDelivered(record),
    now: getServerTime(),
  });
  const membership = useMembership(session?.childId);
  const hasAccess = !session || hasPermission(membership, "logSession");
  const actions = useRecordActions(record, hasAccess);

  async function discardShownRecord(): Promise<void> {
    const result = await discardRecord(getRecordKey(record), record);
    if (result === "already-sent" && session && (await requestConfirmation(ALREADY_SENT_CONFIRMATION)))
      navigation.navigate("SessionDetail", session);
  }

  return (
    <UnsentCard
      {...view}
      {...heading}
      tag={
        record.failure ? (
          <StatusTag label="Not sent" tone="danger" icon="alert-circle-outline" />
        ) : (
          <SyncStateTag syncState="local" />
        )
      }
      reason={<UnsentReason record={record} hasAccess={hasAccess} />}
      actions={actions}
      onDiscard={discardShownRecord}
    />
  );
}
