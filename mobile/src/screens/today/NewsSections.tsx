import { ALL_TOPICS, LIMITS, type Activity, type ActivityItem, type Child } from "@inchstones/core";
import { useFocusEffect } from "@react-navigation/native";
import { partition } from "es-toolkit";
import { useCallback, useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Column } from "../../components/Layout";
import { SuccessNotice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { useIsStackedLayout } from "../../components/useIsStackedLayout";
import { AnswerButtons } from "../../features/accessRequests/AnswerButtons";
import { formatDayAndTime } from "../../format/dates";
import { useActivity } from "../../hooks/useActivity";
import { useMarkSeen } from "../../hooks/useSeenMark";
import { t } from "../../i18n";
import { ActivityRow } from "./ActivityRow";
import { getChildLabel } from "./childLabel";

const FOLDED_ITEM_COUNT = 5;

interface ItemListProps {
  items: ActivityItem[];
  childList: Child[];
}

function ItemList({ items, childList }: ItemListProps): ReactNode {
  function formatCaption({ childId, arrivedAt }: ActivityItem): string {
    const timeZone = childList.find(({ id }) => id === childId)?.timeZone;
    return [getChildLabel(childList, childId), formatDayAndTime(arrivedAt, timeZone)]
      .filter(Boolean)
      .join(" · ");
  }

  return (
    <Column gap="none">
      {items.map((item, index) => (
        <ActivityRow
          key={item.kind + item.id}
          item={item}
          caption={formatCaption(item)}
          hasNext={index < items.length - 1}
        />
      ))}
    </Column>
  );
}

function RequestsSection({ items, childList }: ItemListProps): ReactNode {
  const [grantedName, setGrantedName] = useState<string>();
  useFocusEffect(useCallback(() => setGrantedName(undefined), []));
  return (
    <>
      {grantedName && <SuccessNotice message={t("accessRequests.granted", { name: grantedName })} />}
      {items.length > 0 && (
        <Section title={t("activity.waiting")}>
          {items.map((item) => (
            <Panel key={item.id}>
              <ItemList items={[item]} childList={childList} />
              {item.kind === "access-request" && (
                <AnswerButtons item={item} onGranted={() => setGrantedName(item.actorName)} />
              )}
            </Panel>
          ))}
        </Section>
      )}
    </>
  );
}

/** Requests that wait, then what is unread, then what has been read. */
export function NewsSections({ activity, childList }: { activity: Activity; childList: Child[] }): ReactNode {
  const markSeen = useMarkSeen();
  const isStacked = useIsStackedLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useActivity(isExpanded && activity.hasMore ? LIMITS.maxPageSize : undefined);
  const items = (query.data ?? activity).items.filter((item) =>
    childList.some(({ id }) => id === item.childId),
  );
  const [requests, news] = partition(items, ({ awaitsAnswer }) => awaitsAnswer);
  const [unreadItems, readItems] = partition(news, ({ isUnread }) => isUnread);
  const canShowMore = !isExpanded && (activity.hasMore || readItems.length > FOLDED_ITEM_COUNT);

  function markAllRead(): void {
    // What arrives after the newest item on the screen has not been seen.
    const through = items
      .map(({ arrivedAt }) => arrivedAt)
      .sort()
      .at(-1)!;
    for (const { id, unreadCount } of childList) {
      if (unreadCount || unreadItems.some(({ childId }) => childId === id))
        markSeen({ childId: id, topic: ALL_TOPICS, through });
    }
  }

  const markAllButton = (
    <ActionButton label={t("activity.markAllRead")} variant="inline" onPress={markAllRead} />
  );

  return (
    <>
      <RequestsSection items={requests} childList={childList} />
      {unreadItems.length > 0 && (
        <Section title={t("activity.title")} action={!isStacked && markAllButton}>
          <Panel>
            <ItemList items={unreadItems} childList={childList} />
          </Panel>
          {isStacked && markAllButton}
        </Section>
      )}
      {readItems.length > 0 && (
        <Section
          title={t("activity.earlier")}
          description={readItems.length === items.length ? t("activity.caughtUp") : undefined}
        >
          <Panel>
            <ItemList
              items={isExpanded ? readItems : readItems.slice(0, FOLDED_ITEM_COUNT)}
              childList={childList}
            />
          </Panel>
        </Section>
      )}
      {!query.data && <QueryStatus query={query} />}
      {canShowMore && (
        <ActionButton label={t("common.showMore")} variant="tinted" onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
