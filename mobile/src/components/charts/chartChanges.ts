import type { ChangeMark, Goal, TargetChange } from "@inchstones/core";
import { formatDate } from "../../format/dates";
import { formatGoalValue, formatNumber } from "../../format/numbers";
import { formatShortValue } from "../../format/progress";
import { truncateText } from "../../format/truncateText";
import { t } from "../../i18n";
import { getDateRange, type ChartData } from "./chartAxes";

export interface ChartChange {
  epochMs: number;
  text: string;
  /** Replaces `text` where another line is near. */
  shortText?: string;
}

interface ChangeCaption {
  heading: string;
  text: string;
}

const MAX_LABEL_LENGTH = 20;

/** Several changes are numbered, which ties each line to its caption. */
function addPosition(text: string, index: number, marks: ChangeMark[]): string {
  return marks.length > 1 ? `${formatNumber(index + 1)}. ${text}` : text;
}

function describePreviousLevel(
  goal: Goal,
  { baseline, target, previousBaseline, previousTarget }: TargetChange,
): string {
  if (target !== previousTarget)
    return t("charts.targetWas", { value: formatShortValue(goal, previousTarget) });
  if (baseline === previousBaseline) return t("charts.goalChanged");
  return t("charts.baselineWas", { value: formatShortValue(goal, previousBaseline) });
}

/** An all-time chart begins with its goal, which may be later than some changes. */
function listVisibleMarks(data: ChartData): ChangeMark[] {
  const { changeMarks = [] } = data.progress;
  if (changeMarks.length === 0) return [];
  const { min, max } = getDateRange(data);
  return changeMarks.filter(
    ({ occurredAt }) => Date.parse(occurredAt) >= min && Date.parse(occurredAt) <= max,
  );
}

/** Everything that is drawn as a labelled vertical line, on screen and in print. */
export function listChartChanges(data: ChartData): ChartChange[] {
  const { goal } = data;
  const changeMarks = listVisibleMarks(data);
  return [
    ...changeMarks.map(({ occurredAt, label }, index) => ({
      epochMs: Date.parse(occurredAt),
      text: addPosition(truncateText(label, MAX_LABEL_LENGTH), index, changeMarks),
      shortText: changeMarks.length > 1 ? formatNumber(index + 1) : undefined,
    })),
    ...goal.history.map((change) => ({
      epochMs: Date.parse(change.changedAt),
      text: describePreviousLevel(goal, change),
    })),
  ];
}

/** A total only grows, so its values before and after a change say nothing. */
function isRunningTotal({ countBasis }: Goal): boolean {
  return countBasis === "total";
}

function describeComparison(goal: Goal, comparison: ChangeMark["comparison"]): string {
  if (isRunningTotal(goal)) return "";
  if (!comparison) return t("charts.changes.tooFewEntries");
  const { before, after } = comparison;
  return t("charts.changes.comparison", {
    before: formatGoalValue(goal, before.value),
    after: formatGoalValue(goal, after.value),
    beforeCount: before.entryCount,
    afterCount: after.entryCount,
  });
}

/** What is said under a chart about each noted change. */
export function listChangeCaptions(data: ChartData): ChangeCaption[] {
  const { goal, timeZone } = data;
  const changeMarks = listVisibleMarks(data);
  return changeMarks.map(({ occurredAt, label, comparison }, index) => ({
    heading: addPosition(
      t("charts.changes.heading", { label, date: formatDate(occurredAt, timeZone) }),
      index,
      changeMarks,
    ),
    text: describeComparison(goal, comparison),
  }));
}

/** Follows the captions, if any of them compares values. */
export function describeChangeCaveat(data: ChartData): string | undefined {
  if (isRunningTotal(data.goal)) return undefined;
  return listVisibleMarks(data).some(({ comparison }) => comparison) ? t("charts.changes.caveat") : undefined;
}
