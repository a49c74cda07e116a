import type { AccessEvent, AccessEventType } from "@inchstones/core";
import { groupBy } from "es-toolkit";
import { memo, useMemo, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { ItemRow } from "../../components/ItemRow";
import { ListPage } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { StatusMessage } from "../../components/StatusMessage";
import { describeAccessEvent, describeAccessEventDetails } from "../../features/members/accessText";
import { formatDay, formatTime } from "../../format/dates";
import { forceLeftToRight } from "../../format/names";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointPages, useRefresh } from "../../hooks/useEndpoint";
import { t } from "../../i18n";
import type { IconName, ToneName } from "../../theme";

const EVENT_STYLES: Record<AccessEventType, { icon: IconName; tone: ToneName }> = {
  opened: { icon: "eye-outline", tone: "neutral" },
  downloaded: { icon: "phone-portrait-outline", tone: "neutral" },
  exported: { icon: "download-outline", tone: "warning" },
  "member-joined": { icon: "person-add-outline", tone: "success" },
  "member-changed": { icon: "options-outline", tone: "blue" },
  "member-removed": { icon: "person-remove-outline", tone: "orange" },
  "member-left": { icon: "exit-outline", tone: "orange" },
  "owner-changed": { icon: "key-outline", tone: "violet" },
  "org-linked": { icon: "link-outline", tone: "teal" },
  "org-unlinked": { icon: "unlink-outline", tone: "orange" },
  "therapist-assigned": { icon: "person-add-outline", tone: "teal" },
  "therapist-unassigned": { icon: "person-remove-outline", tone: "orange" },
  "reassignment-allowed": { icon: "lock-open-outline", tone: "blue" },
  "member-suspended": { icon: "exit-outline", tone: "orange" },
  "member-resumed": { icon: "person-add-outline", tone: "success" },
  "member-confirmed": { icon: "lock-open-outline", tone: "success" },
};

interface DayGroup {
  /** The date, as YYYY-MM-DD. */
  id: string;
  events: AccessEvent[];
}

function groupEventsByDay(events: AccessEvent[]): DayGroup[] {
  return Object.entries(groupBy(events, ({ date }) => date)).map(([id, dayEvents]) => ({
    id,
    events: dayEvents,
  }));
}

/** A download says nothing new about someone who opened the record on the same day. */
function listDownloaderNames(events: AccessEvent[]): string[] {
  const visitorIds = events.filter(({ type }) => type === "opened").map(({ actorId }) => actorId);
  return events
    .filter(({ type, actorId }) => type === "downloaded" && !visitorIds.includes(actorId))
    .map(({ displayName }) => displayName);
}

const DaySection = memo(function DaySection({ day }: { day: DayGroup }): ReactNode {
  const { timeZone, membership } = useCurrentChild();
  const areas = useCareAreas();
  const listedEvents = day.events.filter(({ type }) => type !== "downloaded");
  const downloaderNames = listDownloaderNames(day.events);
  return (
    <Section title={formatDay(day.id, timeZone)}>
      {listedEvents.length > 0 && (
        <RowGroup>
          {listedEvents.map((event) => (
            <ItemRow
              key={event.id}
              {...EVENT_STYLES[event.type]}
              title={forceLeftToRight(describeAccessEvent(event, membership.userId))}
              subtitle={[formatTime(event.occurredAt, timeZone), describeAccessEventDetails(event, areas)]
                .filter(Boolean)
                .join(" · ")}
            />
          ))}
        </RowGroup>
      )}
      {downloaderNames.length > 0 && (
        <AppText variant="small" tone="neutral">
          {forceLeftToRight(t("circle.history.downloads", { names: downloaderNames.join(", ") }))}
        </AppText>
      )}
    </Section>
  );
});

export function AccessHistoryScreen(): ReactNode {
  const { id } = useCurrentChild();
  const query = useEndpointPages(id, "listAccessEvents", { params: { id }, query: {} });
  const refreshData = useRefresh(id);
  const pages = query.data?.pages;
  const days = useMemo(() => groupEventsByDay(pages?.flatMap((page) => page.events) ?? []), [pages]);

  return (
    <ListPage
      title={t("circle.history.title")}
      subtitle={t("circle.history.subtitle")}
      onRefresh={refreshData}
      items={days}
      renderItem={(day) => <DaySection day={day} />}
      pager={query}
      emptyContent={
        <QueryContent query={query}>
          {() => (
            <StatusMessage
              icon="eye-outline"
              title={t("circle.history.emptyTitle")}
              message={t("circle.history.emptyMessage")}
            />
          )}
        </QueryContent>
      }
    />
  );
}
