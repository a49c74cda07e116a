import { getMonthInZone, type Child, type Goal } from "@inchstones/core";
import { orderBy } from "es-toolkit";
import { DateTime } from "luxon";
import { formatMonth } from "../../features/members/orgText";
import type { LocalNote } from "../../hooks/useNotes";
import { t } from "../../i18n";

type TimelineEvent = { id: string; occurredAt: string } & ({ note: LocalNote } | { goal: Goal });

export type TimelineItem = TimelineEvent & {
  /** Set on the first item of each month. */
  monthHeading: string | undefined;
  isLastOfMonth: boolean;
};

interface TimelineSource {
  /** Latest first. */
  notes: LocalNote[];
  hasOlderNotes: boolean;
  goals: Goal[];
  timeZone: string;
}

/** The notes and achieved goals, latest first. A goal waits until the notes around its date have loaded. */
export function buildTimelineItems({
  notes,
  hasOlderNotes,
  goals,
  timeZone,
}: TimelineSource): TimelineItem[] {
  const earliest = (hasOlderNotes && notes.at(-1)?.occurredAt) || "";
  const events = orderBy<TimelineEvent>(
    [
      ...notes.map((note) => ({ id: note.id, occurredAt: note.occurredAt, note })),
      ...goals.flatMap((goal) =>
        goal.achievedAt && goal.achievedAt >= earliest
          ? { id: goal.id, occurredAt: goal.achievedAt, goal }
          : [],
      ),
    ],
    ["occurredAt"],
    ["desc"],
  );
  const months = events.map(({ occurredAt }) => formatMonth(getMonthInZone(new Date(occurredAt), timeZone)));
  return events.map((event, index) => ({
    ...event,
    monthHeading: months[index] === months[index - 1] ? undefined : months[index],
    isLastOfMonth: months[index] !== months[index + 1],
  }));
}

/** The child's age at `instant`, as "At 4 years and 2 months". Undefined without a date of birth. */
export function formatAgeAt(
  instant: string,
  { dob, timeZone: zone }: Pick<Child, "dob" | "timeZone">,
): string | undefined {
  if (!dob) return undefined;
  const age = DateTime.fromISO(instant, { zone }).diff(DateTime.fromISO(dob, { zone }), [
    "years",
    "months",
    "days",
  ]);
  const years = age.years > 0 ? t("notes.age.years", { count: age.years }) : "";
  const months = age.months > 0 ? t("notes.age.months", { count: age.months }) : "";
  if (years && months) return t("notes.age.both", { years, months });
  return years || months ? t("notes.age.single", { age: years || months }) : undefined;
}
