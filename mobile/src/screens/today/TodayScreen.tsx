import { sumBy } from "es-toolkit";
import { DateTime } from "luxon";
import type { ReactNode } from "react";
import { Grid } from "../../components/Grid";
import { IconButton } from "../../components/IconButton";
import { Page } from "../../components/Page";
import { QueryStatus } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { StatusMessage } from "../../components/StatusMessage";
import { formatUnreadCount } from "../../components/UnreadBadge";
import { PracticeCard } from "../../features/practices/PracticeCard";
import { TodayVisits } from "../../features/schedule/TodayVisits";
import { useActivity, useUnreadCounts } from "../../hooks/useActivity";
import { useChildren } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useRevisionPolling } from "../../hooks/useRevisionPolling";
import { useHasVisits, useTickingTime } from "../../hooks/useSchedule";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { getChildLabel } from "./childLabel";
import { NewsSections } from "./NewsSections";
import { useDuePractices } from "./useDuePractices";

/** Says how much is unread, because visits and practices can push the news below the first screen. */
function formatCaption(now: Date, unreadCount: number): string {
  const date = DateTime.fromJSDate(now).toLocaleString({ weekday: "long", day: "numeric", month: "long" });
  if (unreadCount === 0) return date;
  return `${date} · ${t("activity.unreadCount", { unread: formatUnreadCount(unreadCount) })}`;
}

export function TodayScreen({ navigation }: ScreenProps<"Today">): ReactNode {
  const childrenQuery = useChildren();
  const activityQuery = useActivity();
  const refreshData = useRefresh(null);
  useRevisionPolling(null);
  const now = useTickingTime();
  const childList = childrenQuery.data?.children ?? [];
  const getUnreadCounts = useUnreadCounts();
  const unreadCount = sumBy(childList, (child) => getUnreadCounts(child).unreadCount);
  const activity = childrenQuery.data && activityQuery.data;
  const duePractices = useDuePractices(childList, activity?.practices);
  const hasPlans = useHasVisits() || duePractices.length > 0;

  function renderNews(): ReactNode {
    if (!activity) return <QueryStatus query={childrenQuery.data ? activityQuery : childrenQuery} />;
    return (
      <>
        <NewsSections activity={activity} childList={childList} />
        {activity.items.length === 0 && !hasPlans && (
          <StatusMessage
            icon="sunny-outline"
            title={t("activity.empty.title")}
            message={t("activity.empty.message")}
          />
        )}
      </>
    );
  }

  return (
    <Page
      hasColumns={hasPlans}
      title={t("navigation.today")}
      caption={formatCaption(now, unreadCount)}
      titleAction={
        <IconButton
          label={t("reminders.title")}
          icon="notifications-outline"
          onPress={() => navigation.navigate("Reminders")}
        />
      }
      onRefresh={refreshData}
    >
      {hasPlans ? (
        <Grid>
          <>
            <TodayVisits />
            {duePractices.length > 0 && (
              <Section title={t("practices.todayTitle")}>
                {duePractices.map((due) => (
                  <PracticeCard
                    key={due.practice.id}
                    {...due}
                    // Several whole cards would push the news off the screen.
                    isCompact={duePractices.length > 1}
                    childLabel={getChildLabel(childList, due.child.id)}
                  />
                ))}
              </Section>
            )}
          </>
          {renderNews()}
        </Grid>
      ) : (
        renderNews()
      )}
    </Page>
  );
}
