import { hasPermission } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { useConfirm, type ConfirmOptions } from "../../components/ConfirmProvider";
import { Notice } from "../../components/Notice";
import { StatusTag } from "../../components/StatusTag";
import { getRecordKey, isRetryable, mayBeDelivered, useOutbox } from "../../hooks/useOutbox";
import { useReportedRecords } from "../../hooks/useReportedRecords";
import { useServerClock } from "../../hooks/useServerClock";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { getHolderKey, type OutboxRecord } from "../../offline/outbox/kinds";
import { isMisdated, isSendable } from "../../offline/outbox/outboxRecord";
import { holdsAttachments, listWaitingAttachments } from "../../offline/outbox/recordLists";
import { getFailureMessage } from "../../offline/outbox/syncFailures";
import { FileRow } from "../files/FileRow";
import { CheckInTimeSheet } from "../practices/CheckInTimeSheet";
import { SyncStateTag } from "../sessions/SyncStateTag";
import { buildRecordView } from "./recordViews";
import { UnsentCard, type CardAction } from "./UnsentCard";
import { useMembership } from "./useMembership";

function buildOverwriteConfirmation(isDeletion: boolean): ConfirmOptions {
  const changeType = isDeletion ? "deletion" : "edit";
  return {
    title: t(`unsent.overwrite.${changeType}.title`),
    message: t(`unsent.overwrite.${changeType}.message`),
    confirmLabel: t(`unsent.overwrite.${changeType}.confirm`),
    isDestructive: isDeletion,
  };
}

function UnsentReason({ record, hasAccess }: { record: OutboxRecord; hasAccess: boolean }): ReactNode {
  const { failure } = record;
  const isHolderRefused = useReportedRecords().some(
    (holder) =>
      getRecordKey(holder) === getHolderKey(record) && !isSendable(holder) && holdsAttachments(holder),
  );
  if (failure?.kind === "refused" && isRetryable(record) && !hasAccess)
    return <Notice tone="danger" message={t("unsent.failure.accessLost")} />;
  if (failure)
    return (
      <Notice
        tone={failure.kind === "transient" ? "warning" : "danger"}
        message={getFailureMessage(failure)}
      />
    );
  return (
    <AppText variant="small" tone="neutral">
      {t(isHolderRefused ? "unsent.waitsForHolder" : "unsent.pending")}
    </AppText>
  );
}

function UnsentPhoto({ record: { revision } }: { record: OutboxRecord<"photo"> }): ReactNode {
  const { id, base64, holder } = revision;
  return base64 ? <FileRow childId={holder.childId} files={[{ id, base64 }]} /> : null;
}

function useRecordActions(record: OutboxRecord, hasAccess: boolean, openTimeSheet: () => void): CardAction[] {
  const navigation = useAppNavigation();
  const { retryRecord } = useOutbox();
  const { overwriteSession } = useSessionQueue();

  const needsCorrection = isMisdated(record) || record.failure?.code === "invalid-input";
  const actions: CardAction[] = [];
  if (record.failure && isRetryable(record))
    actions.push({ label: t("common.retry"), icon: "refresh", run: () => retryRecord(getRecordKey(record)) });
  if (record.kind === "note" && record.failure?.code === "edit-conflict") {
    const openNotes = (): void => navigation.navigate("Notes", { childId: record.revision.childId });
    return [{ label: t("notes.unsent.open"), icon: "reader-outline", run: openNotes }];
  }
  if (record.kind === "note" && needsCorrection) {
    const { id: noteId, childId } = record.revision;
    const openEditor = (): void => navigation.navigate("NoteEditor", { childId, noteId });
    actions.push({ label: t("common.edit"), icon: "create-outline", run: openEditor });
  }
  if (record.kind === "checkIn" && needsCorrection)
    actions.push({ label: t("common.edit"), icon: "create-outline", run: openTimeSheet });
  if (record.kind !== "session") return actions;

  const { id, childId, deleted } = record.revision;
  if (record.failure?.kind === "superseded") {
    const confirmation = buildOverwriteConfirmation(Boolean(deleted));
    actions.push({
      label: confirmation.confirmLabel,
      icon: "cloud-upload-outline",
      confirmation,
      run: () => overwriteSession(id),
    });
  } else if (isRetryable(record) && hasAccess && !deleted) {
    actions.push({
      label: t("common.edit"),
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
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const actions = useRecordActions(record, hasAccess, () => setIsTimeSheetOpen(true));
  const photoCount = listWaitingAttachments(useReportedRecords(), getRecordKey(record)).length;
  const photoWarning = photoCount > 0 ? ` ${t("unsent.record.discardPhotos", { count: photoCount })}` : "";

  async function discardShownRecord(): Promise<void> {
    const result = await discardRecord(getRecordKey(record), record);
    if (result !== "already-sent" || !session) return;
    const isConfirmed = await requestConfirmation({
      title: t("unsent.alreadySent.title"),
      message: t("unsent.alreadySent.message"),
      confirmLabel: t("unsent.alreadySent.open"),
      cancelLabel: t("common.close"),
    });
    if (isConfirmed) navigation.navigate("SessionDetail", session);
  }

  return (
    <>
      <UnsentCard
        {...view}
        {...heading}
        tag={
          record.failure ? (
            <StatusTag label={t("unsent.notSent")} tone="danger" icon="alert-circle-outline" />
          ) : (
            <SyncStateTag syncState="local" />
          )
        }
        reason={<UnsentReason record={record} hasAccess={hasAccess} />}
        preview={record.kind === "photo" && <UnsentPhoto record={record} />}
        actions={actions}
        discardMessage={view.discardMessage + photoWarning}
        onDiscard={discardShownRecord}
      />
      {record.kind === "checkIn" && isTimeSheetOpen && (
        <CheckInTimeSheet change={record} onClose={() => setIsTimeSheetOpen(false)} />
      )}
    </>
  );
}
