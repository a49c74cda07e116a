import { hasPermission } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { useConfirm } from "../../components/ConfirmProvider";
import { Notice } from "../../components/Notice";
import { ListPage } from "../../components/Page";
import { StatusMessage } from "../../components/StatusMessage";
import { formatCount } from "../../format/numbers";
import { useChildren } from "../../hooks/useChildren";
import { useUnsentWork } from "../../hooks/useUnsentWork";
import { DraftCard } from "./DraftCard";
import { QueuedSessionCard } from "./QueuedSessionCard";

export function UnsentScreen(): ReactNode {
  const { sessions, drafts, unreadableCount, removeUnreadableRecords } = useUnsentWork();
  const children = useChildren().data?.children;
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

  function canLogSessions(childId: string): boolean {
    return hasPermission(children?.find(({ id }) => id === childId)?.membership, "logSession");
  }

  const items = [
    ...sessions.map((record) => ({
      id: record.revision.id,
      card: <QueuedSessionCard record={record} canLogSessions={canLogSessions(record.revision.childId)} />,
    })),
    ...drafts.map((draft) => ({
      id: `${draft.childId}/${draft.sessionId}`,
      card: <DraftCard draft={draft} canLogSessions={canLogSessions(draft.childId)} />,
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
          message="Drafts, and sessions that you save without a connection, are listed here until they are sent."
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
