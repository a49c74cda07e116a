import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { formatDayAndTime } from "../../format/dates";
import { useChildTimetable } from "../../hooks/useSchedule";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { findNextVisit } from "./visitGroups";

export function NextVisitLine({ childId }: { childId: string }): ReactNode {
  const getServerTime = useServerClock();
  const visit = findNextVisit(useChildTimetable(childId), getServerTime());
  if (!visit) return null;
  return (
    <AppText variant="small" tone="neutral">
      {t("schedule.nextVisit", { when: formatDayAndTime(visit.startsAt, visit.timeZone) })}
    </AppText>
  );
}
