import { getZonedDate, shiftDate, type Child, type Visit } from "@inchstones/core";
import { difference, groupBy } from "es-toolkit";
import { DateTime } from "luxon";
import { useState, type ReactNode } from "react";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { StatusMessage } from "../../components/StatusMessage";
import { useVisits, type VisitFilter } from "../../hooks/useSchedule";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { CalendarButton } from "./CalendarButton";
import { FoldedVisits } from "./FoldedVisits";
import { PeriodStepper } from "./PeriodStepper";
import { listEarlierVisits } from "./visitGroups";
import { formatDateSpan, formatLongDay } from "./visitText";
import { VisitTimeline } from "./VisitTimeline";

interface WeekAgendaProps extends Pick<Child, "timeZone" | "weekStartDay"> {
  filter: VisitFilter;
}

interface DaysProps {
  visits: Visit[];
  today: string;
}

function DayTimelines({ visits, today }: DaysProps): ReactNode {
  return Object.entries(groupBy(visits, ({ localDate }) => localDate)).map(([day, dayVisits]) => (
    <Section key={day} title={day === today ? t("measures.date.today") : formatLongDay(day)}>
      <VisitTimeline visits={dayVisits} />
    </Section>
  ));
}

function DaysFromToday({ visits, today }: DaysProps): ReactNode {
  const earlierVisits = listEarlierVisits(visits, today);
  return (
    <>
      {earlierVisits.length > 0 && (
        <FoldedVisits label={t("schedule.week.earlier", { count: earlierVisits.length })} tone="neutral">
          <DayTimelines visits={earlierVisits} today={today} />
        </FoldedVisits>
      )}
      <DayTimelines visits={difference(visits, earlierVisits)} today={today} />
    </>
  );
}

/** One week at a time, with a timeline for each day that has visits. */
export function WeekAgenda({ filter, timeZone, weekStartDay }: WeekAgendaProps): ReactNode {
  const today = getZonedDate(useServerClock()(), timeZone);
  const [date, setDate] = useState(today);
  const from = shiftDate(date, -((DateTime.fromISO(date).weekday - weekStartDay + 7) % 7));
  const week = { from, to: shiftDate(from, 6) };
  const Days = date < today ? DayTimelines : DaysFromToday;
  const query = useVisits(week, filter);

  return (
    <>
      <PeriodStepper
        unit="week"
        title={formatDateSpan(week)}
        onStep={(offset) => setDate(shiftDate(date, 7 * offset))}
      >
        <CalendarButton date={date} filter={filter} weekStartDay={weekStartDay} onChange={setDate} />
      </PeriodStepper>
      <QueryContent query={query}>
        {(visits) =>
          visits.length === 0 ? (
            <StatusMessage
              icon="calendar-outline"
              tone="neutral"
              title={t("schedule.week.emptyTitle")}
              message={t("schedule.week.emptyMessage")}
            />
          ) : (
            <Days visits={visits} today={today} />
          )
        }
      </QueryContent>
    </>
  );
}
