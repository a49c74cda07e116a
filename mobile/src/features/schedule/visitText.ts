import { needsNote, type Appointment, type Attendance, type DateSpan, type Visit } from "@inchstones/core";
import { upperFirst } from "es-toolkit";
import { DateTime } from "luxon";
import { formatDate, formatTime } from "../../format/dates";
import { formatMinutes } from "../../format/numbers";
import { t } from "../../i18n";
import type { IconName, ToneName } from "../../theme";

export type VisitState = Visit["status"] | "needs-note";

export const VISIT_STYLES: Record<VisitState, { icon: IconName; tone: ToneName }> = {
  planned: { icon: "time-outline", tone: "blue" },
  delivered: { icon: "checkmark", tone: "success" },
  "needs-note": { icon: "create-outline", tone: "warning" },
  "cancelled-by-family": { icon: "close", tone: "neutral" },
  "cancelled-by-provider": { icon: "close", tone: "neutral" },
  "no-show": { icon: "remove", tone: "neutral" },
};

export function getVisitState(visit: Visit, now: Date): VisitState {
  return needsNote(visit, now) ? "needs-note" : visit.status;
}

export function describeSetting({ durationMin, locationType }: Visit | Appointment): string {
  return `${formatMinutes(durationMin)} · ${t(`labels.location.${locationType}`)}`;
}

export function formatLongDay(date: string): string {
  return upperFirst(
    DateTime.fromISO(date).toLocaleString({ weekday: "long", day: "numeric", month: "long" }),
  );
}

export function formatDateSpan({ from, to }: DateSpan): string {
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  const start = isSameYear
    ? DateTime.fromISO(from).toLocaleString({ day: "numeric", month: "short" })
    : formatDate(from);
  return t("schedule.dateSpan", { from: start, to: formatDate(to) });
}

export function describeRepeat(repeatWeeks: number | null): string {
  return repeatWeeks ? t("schedule.repeat.every", { count: repeatWeeks }) : t("schedule.repeat.never");
}

export function describeAppointment({ date, time, repeatWeeks }: Appointment, timeZone: string): string {
  const params = {
    time: formatTime(time, timeZone),
    weekday: DateTime.fromISO(date).toLocaleString({ weekday: "long" }),
  };
  return repeatWeeks
    ? t("schedule.repeat.pattern", { ...params, count: repeatWeeks })
    : t("measures.date.dayAndTime", { day: formatDate(date), time: params.time });
}

const ATTENDANCE_COUNTS = [
  "delivered",
  "cancelledByFamily",
  "cancelledByProvider",
  "noShow",
  "needsNote",
  "planned",
] as const;

/** Leaves out the counts that are zero. */
export function describeAttendance(attendance: Attendance): string {
  return ATTENDANCE_COUNTS.filter((name) => attendance[name] > 0)
    .map((name) => t(`schedule.attendance.${name}`, { count: attendance[name] }))
    .join(" · ");
}
