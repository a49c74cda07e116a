import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { useConfirm } from "../../components/ConfirmProvider";
import { Notice } from "../../components/Notice";
import { ListPage } from "../../components/Page";
import { StatusMessage } from "../../components/StatusMessage";
import { OutboxRecordCard } from "../../features/sync/OutboxRecordCard";
import { getRecordKey } from "../../hooks/useOutbox";
import { useUnsentWork } from "../../hooks/useUnsentWork";
import { t } from "../../i18n";
import { DraftCard } from "./DraftCard";

export function UnsentScreen(): ReactNode {
  const { records, drafts, unreadableCount, removeUnreadableRecords } = useUnsentWork();
  const requestConfirmation = useConfirm();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("unsent.damaged.confirmTitle"),
      message: t("unsent.damaged.confirmMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) await removeUnreadableRecords();
  }

  const items = [
    ...records.map((record) => ({ id: getRecordKey(record), card: <OutboxRecordCard record={record} /> })),
    ...drafts.map((draft) => ({
      id: `${draft.kind}/${draft.childId}/${draft.sessionId}`,
      card: <DraftCard draft={draft} />,
    })),
  ];

  return (
    <ListPage
      title={t("unsent.title")}
      subtitle={items.length > 0 ? t("unsent.subtitle") : undefined}
      hasColumns
      items={items}
      renderItem={({ card }) => card}
      emptyContent={
        <StatusMessage
          icon="cloud-done-outline"
          tone="success"
          title={t("unsent.empty.title")}
          message={t("unsent.empty.message")}
        />
      }
    >
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={t("unsent.damaged.title", { count: unreadableCount })}
          message={t("unsent.damaged.message")}
        >
          <ActionButton label={t("unsent.damaged.remove")} tone="warning" onPress={confirmRemoval} />
        </Notice>
      )}
    </ListPage>
  );
}
