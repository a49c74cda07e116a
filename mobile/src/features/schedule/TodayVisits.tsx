import { getZonedDate, type Visit } from "@inchstones/core";
import { difference, memoize } from "es-toolkit";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Section } from "../../components/Section";
import { formatDayAndTime } from "../../format/dates";
import { useTimetable } from "../../hooks/useSchedule";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { FoldedVisits } from "./FoldedVisits";
import { useVisitActions } from "./useVisitActions";
import { findNextVisit, listSettledVisits } from "./visitGroups";
import { VisitTimeline } from "./VisitTimeline";

function VisitsSection({ visits }: { visits: Visit[] }): ReactNode {
  const navigation = useAppNavigation();
  const { now, canStart } = useVisitActions();
  const getToday = memoize((timeZone: string) => getZonedDate(now, timeZone));
  const todayVisits = visits.filter(({ localDate, timeZone }) => localDate === getToday(timeZone));
  const overdueVisits = visits.filter(
    (visit) => visit.localDate < getToday(visit.timeZone) && canStart(visit),
  );
  const settledVisits = listSettledVisits(todayVisits, now);
  const nextVisit = findNextVisit(visits, now);

  return (
    <Section
      title={t("schedule.visits")}
      action={
        <ActionButton
          label={t("schedule.week.title")}
          icon="calendar-outline"
          variant="plain"
          onPress={() => navigation.navigate("Week")}
        />
      }
    >
      {settledVisits.length > 0 && (
        <FoldedVisits label={t("schedule.today.settled", { count: settledVisits.length })} tone="neutral">
          <VisitTimeline visits={settledVisits} />
        </FoldedVisits>
      )}
      {todayVisits.length > 0 ? (
        <VisitTimeline visits={difference(todayVisits, settledVisits)} />
      ) : (
        <AppText tone="neutral">
          {nextVisit
            ? t("schedule.today.noneUntil", {
                when: formatDayAndTime(nextVisit.startsAt, nextVisit.timeZone),
              })
            : t("schedule.today.none")}
        </AppText>
      )}
      {overdueVisits.length > 0 && (
        <FoldedVisits label={t("schedule.today.overdue", { count: overdueVisits.length })} tone="warning">
          <VisitTimeline visits={overdueVisits} showsDay />
        </FoldedVisits>
      )}
    </Section>
  );
}

/** The day's visits across all of the user's children. It shows nothing to someone without a timetable. */
export function TodayVisits(): ReactNode {
  const visits = useTimetable().data;
  return visits?.length ? <VisitsSection visits={visits} /> : null;
}
