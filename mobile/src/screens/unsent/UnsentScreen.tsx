import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { useConfirm } from "../../components/ConfirmProvider";
import { Notice } from "../../components/Notice";
import { ListPage } from "../../components/Page";
import { StatusMessage } from "../../components/StatusMessage";
import { OutboxRecordCard } from "../../features/sync/OutboxRecordCard";
import { formatCount } from "../../format/numbers";
import { getRecordKey } from "../../hooks/useOutbox";
import { useUnsentWork } from "../../hooks/useUnsentWork";
import { DraftCard } from "./DraftCard";

export function UnsentScreen(): ReactNode {
  const { records, drafts, unreadableCount, removeUnreadableRecords } = useUnsentWork();
  const requestConfirmation = useConfirm();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Remove the damaged items?",
      message: "They can't be recovered afterwards.",
      confirmLabel: "Remove",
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
      title="Unsent work"
      subtitle={items.length > 0 ? "Kept on this phone until it is sent or you discard it." : undefined}
      items={items}
      renderItem={({ card }) => card}
      emptyContent={
        <StatusMessage
          icon="cloud-done-outline"
          tone="success"
          title="Nothing is waiting"
          message="Drafts, and sessions and notes that you save without a connection, are listed here until they are sent."
        />
      }
    >
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unreadableCount, "item")} couldn't be opened`}
          message="Part of this phone's storage may be damaged. Restart the app to try again, and check that your latest sessions are there."
        >
          <ActionButton label="Remove damaged items" tone="warning" onPress={confirmRemoval} />
        </Notice>
      )}
    </ListPage>
  );
}
