import { addMonths, isMissedVisit, shiftDate } from "@inchstones/core";
import { range } from "es-toolkit";
import { DateTime } from "luxon";
import { useState, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, type CalendarProps } from "react-native-calendars";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Layout";
import { ModalSheet } from "../../components/ModalSheet";
import { Touchable } from "../../components/Touchable";
import { formatNumber } from "../../format/numbers";
import { useVisits, type VisitFilter } from "../../hooks/useSchedule";
import { t } from "../../i18n";
import { RADII, SIZES, SPACE, usePalette } from "../../theme";
import { formatMonth } from "../members/orgText";
import { PeriodStepper } from "./PeriodStepper";
import { formatLongDay } from "./visitText";

const ANY_SUNDAY = "2026-01-04";

// The library's own header and days take their names and spoken labels from English tables.

function WeekdayHeader({ firstDay }: { firstDay: number }): ReactNode {
  return (
    <Row aria-hidden gap="none">
      {range(7).map((index) => (
        <AppText key={index} variant="small" tone="neutral" style={styles.weekday}>
          {DateTime.fromISO(shiftDate(ANY_SUNDAY, firstDay + index)).toLocaleString({ weekday: "narrow" })}
        </AppText>
      ))}
    </Row>
  );
}

function CalendarDay({
  date,
  marking,
  onPress,
}: ComponentProps<NonNullable<CalendarProps["dayComponent"]>>): ReactNode {
  const { accent, blue } = usePalette().tones;
  if (!date) return null;
  const day = formatLongDay(date.dateString);
  return (
    <Touchable
      aria-label={marking?.marked ? t("schedule.calendar.dayWithVisits", { day }) : day}
      onPress={() => onPress?.(date)}
      style={[styles.day, marking?.selected && { backgroundColor: accent.tint }]}
    >
      <AppText variant={marking?.selected ? "label" : "body"} tone={marking?.selected ? "accent" : undefined}>
        {formatNumber(date.day)}
      </AppText>
      <View style={[styles.dot, marking?.marked && { backgroundColor: blue.solid }]} />
    </Touchable>
  );
}

interface CalendarButtonProps {
  date: string;
  filter: VisitFilter;
  /** 1 is Monday and 7 is Sunday. */
  weekStartDay: number;
  onChange(date: string): void;
}

function MonthCalendar({ date, filter, weekStartDay, onChange }: CalendarButtonProps): ReactNode {
  const [month, setMonth] = useState(date.slice(0, 7));
  const span = { from: `${month}-01`, to: shiftDate(`${addMonths(month, 1)}-01`, -1) };
  // A whole clinic has visits every day, and too many of them to load for the dots.
  const isWholeClinic = Boolean(filter.orgId && !filter.childId);
  const visits = useVisits(isWholeClinic ? { from: date, to: date } : span, filter).data ?? [];
  const markedDates = Object.fromEntries(
    visits
      .filter((visit) => !isWholeClinic && !isMissedVisit(visit))
      .map(({ localDate }) => [localDate, { marked: true }]),
  );
  return (
    <>
      <PeriodStepper
        unit="month"
        title={formatMonth(month)}
        onStep={(offset) => setMonth(addMonths(month, offset))}
      />
      <Calendar
        key={month}
        current={span.from}
        firstDay={weekStartDay % 7}
        hideExtraDays
        markedDates={{ ...markedDates, [date]: { ...markedDates[date], selected: true } }}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => onChange(dateString)}
        theme={{ calendarBackground: "transparent", weekVerticalMargin: 2 }}
        style={styles.calendar}
      />
    </>
  );
}

/** Opens a month's calendar, with a dot on each day that has visits. */
export function CalendarButton(props: CalendarButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function chooseDate(date: string): void {
    setIsOpen(false);
    props.onChange(date);
  }

  return (
    <>
      <IconButton
        label={t("schedule.calendar.title")}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={t("schedule.calendar.title")} onClose={() => setIsOpen(false)}>
          <MonthCalendar {...props} onChange={chooseDate} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0, marginHorizontal: -SPACE.md },
  weekday: { flex: 1, textAlign: "center" },
  day: {
    minWidth: SIZES.minTarget,
    minHeight: SIZES.minTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
  },
  dot: { width: 6, height: 6, borderRadius: RADII.pill },
});
