import { buildEntryData, DAY_MS, goalScaleSchema, successRuleField } from "@inchstones/core";
import { combinations, groupBy, range, sum, takeRightWhile, uniq } from "es-toolkit";
import fc from "fast-check";
import { getTrendDependencies } from "../../backend/src/services/goals/trendDependencies";
import { buildEntrySeries } from "../../test/support/entrySeries";
import { buildGoal } from "../../test/support/progress";

// Compares the evaluation with a literal reading of the rule's sentence, for each pair of terms and each scale.

const MONDAY_MS = Date.parse("2026-06-01T00:00:00Z");
const HOUR_MS = DAY_MS / 24;
const PAIRED_GOAL_ID = "7b0e5c1e-52f4-4c56-9d0c-3f1a2b4c5d6e";

const TERMS = [
  {},
  { sessions: 1 },
  { outOf: 2 },
  { outOf: 4 },
  { isAverage: true },
  { sessions: 1, isAverage: true, weeks: 2 },
  { minTrials: 1 },
  { minTrials: 4 },
  { minTrials: 4, poolsTrials: true },
  { people: 2 },
  { places: 2 },
  { days: 2 },
  { weeks: 2 },
  { withinDays: 7 },
  { pairedGoalId: PAIRED_GOAL_ID },
];

const SHARES = { baseline: 0, target: 75, values: [0, 50, 75, 100, 100, 100] };
const SCALES = [
  { measureType: "rating", countBasis: "session", baseline: 1, target: 4, values: [3, 4, 5, 5] },
  { measureType: "attainment", countBasis: "session", baseline: -2, target: 0, values: [-1, 0, 0, 2] },
  { measureType: "percent", countBasis: "session", ...SHARES },
  { measureType: "steps", countBasis: "session", steps: ["a", "b", "c", "d"], ...SHARES },
  { measureType: "duration", countBasis: "session", baseline: 90, target: 30, values: [10, 20, 30, 50] },
  { measureType: "count", countBasis: "hour", baseline: 200, target: 30, values: [0, 0, 1, 2] },
  { measureType: "count", countBasis: "day", baseline: 9, target: 2, values: [0, 0, 1, 3] },
  { measureType: "count", countBasis: "week", baseline: 0, target: 3, values: [0, 1, 3] },
  { measureType: "duration", countBasis: "month", baseline: 0, target: 20, values: [0, 5, 10] },
  { measureType: "count", countBasis: "total", baseline: 0, target: 6, values: [0, 1, 2] },
];

/** One or two sessions on each day of a weekly timetable, from any of its days on. */
function generateTimetable(values: number[]) {
  const session = fc.record({
    value: fc.constantFrom(...values),
    pairedValue: fc.constantFrom(undefined, ...values),
    sampleSize: fc.constantFrom(0, 1, 2, 3, 4, 4, 4, 4),
    authorKey: fc.constantFrom("a", "a", "b"),
    locationType: fc.constantFrom("home", "home", "school"),
    hour: fc.constantFrom(1, 12, 22),
  });
  const daySessions = fc.uniqueArray(session, { minLength: 1, maxLength: 2, selector: ({ hour }) => hour });
  return fc
    .tuple(fc.subarray(range(7), { minLength: 1 }), fc.nat(27), fc.array(daySessions, { minLength: 1 }))
    .map(([weekdays, firstDay, sessionsByDay]) => {
      const days = range(firstDay, 200).filter((day) => weekdays.includes(day % 7));
      const sessions = sessionsByDay
        .flatMap((list, index) => list.map((fields) => ({ ...fields, day: days[index] })))
        .map((fields) => ({ ...fields, startedAt: getInstant(fields.day, fields.hour) }))
        .sort((first, second) => first.startedAt.getTime() - second.startedAt.getTime())
        .map((fields, index) => ({ ...fields, sessionId: `session-${index}` }));
      return { daysPerWeek: weekdays.length, sessions };
    });
}

function getInstant(day: number, hour = 0) {
  return new Date(MONDAY_MS + day * DAY_MS + hour * HOUR_MS);
}

function listPairedEntries(sessions) {
  return sessions
    .filter(({ pairedValue }) => pairedValue !== undefined)
    .map((session) => ({ ...session, value: session.pairedValue }));
}

/** Evaluates `goal` once every day, week and month has ended, and as if each was logged from its start. */
function evaluateGoal(goal, sessions) {
  const now = getInstant(300);
  const storeEntries = (entries) => {
    const series = buildEntrySeries(entries);
    const total = sum(entries.map(({ value }) => value));
    return { series, latestSeries: series, total, latestTotal: total, firstEntryAt: null };
  };
  const paired = { goal: { ...goal, id: PAIRED_GOAL_ID }, stored: storeEntries(listPairedEntries(sessions)) };
  const { ruleResult } = buildEntryData(
    goal,
    storeEntries(sessions),
    getTrendDependencies("UTC", now),
    paired,
  );
  return ruleResult.success.met;
}

const countTries = (sessions) => sum(sessions.map(({ sampleSize }) => sampleSize));
const countDistinct = (sessions, field) => uniq(sessions.map((session) => session[field])).length;

/** What the sentence counts: sessions, days, weeks, months, or sessions that were added up. */
function listUnits({ countBasis, successRule: rule }, sessions) {
  const getKey = ({ sessionId, day, startedAt }) =>
    ({ day, week: Math.floor(day / 7), month: startedAt.getUTCMonth() })[countBasis] ?? sessionId;
  const measured = sessions.filter(({ sampleSize }) => countBasis !== "hour" || sampleSize > 0);
  if (!rule.poolsTrials) return Object.values(groupBy(measured, getKey));

  const units = [];
  while (measured.length > 0) {
    const unit = [measured.pop()];
    const canAdd = (session) =>
      session?.sampleSize > 0 && unit.at(-1).day - session.day < (rule.withinDays ?? Infinity);
    while (countTries(unit) > 0 && countTries(unit) < rule.minTrials && canAdd(measured.at(-1)))
      unit.unshift(measured.pop());
    units.unshift(unit);
  }
  return units;
}

function readValue({ countBasis, successRule }, unit, sessions) {
  const total = sum(unit.map(({ value }) => value));
  if (countBasis === "hour") return (total * 60) / countTries(unit);
  if (countBasis === "total")
    return sum(
      sessions.filter(({ startedAt }) => startedAt <= unit.at(-1).startedAt).map(({ value }) => value),
    );
  if (!successRule.poolsTrials || unit.length === 1) return total;
  return sum(unit.map(({ value, sampleSize }) => value * sampleSize)) / countTries(unit);
}

/** Undefined where the sentence does not say: the weeks of a timetable with sessions left out. */
function readSentence(goal, { sessions, daysPerWeek }) {
  const rule = goal.successRule;
  const { isAverage } = rule;
  const isAtTarget = (value) => (goal.target > goal.baseline ? value >= goal.target : value <= goal.target);
  const allUnits = listUnits(goal, sessions).map((entries) => {
    const value = readValue(goal, entries, sessions);
    const paired = listPairedEntries(goal.countBasis === "total" ? sessions : entries);
    const lacksPaired = rule.pairedGoalId && paired.length === 0;
    const lacksTries = rule.minTrials > 1 && countTries(entries) < rule.minTrials;
    const isPairedMiss = rule.pairedGoalId && !lacksPaired && !isAtTarget(readValue(goal, paired, paired));
    const isJudgedAlone = !isAverage || (lacksPaired && !lacksTries);
    const isMiss = isPairedMiss || (isJudgedAlone && !isAtTarget(value));
    return { entries, value, isMiss, isLeftOut: !isMiss && (lacksPaired || lacksTries) };
  });
  const units = allUnits.filter(({ isLeftOut }) => !isLeftOut);
  const listEntries = (list) => list.flatMap(({ entries }) => entries);
  const listHits = (list) => list.filter(({ isMiss }) => !isMiss);

  function listWindow(end: number) {
    const size = rule.outOf ?? (rule.withinDays && !isAverage ? Infinity : rule.sessions);
    const latest = units.slice(0, end).slice(-size);
    const lastDay = listEntries(latest).at(-1)?.day;
    return latest.filter(({ entries }) => lastDay - entries[0].day < (rule.withinDays ?? Infinity));
  }
  function isWindowAtTarget(window) {
    const values = listHits(window).map(({ value }) => value);
    return values.length >= rule.sessions && (!isAverage || isAtTarget(sum(values) / values.length));
  }

  function readWindows() {
    const heldWindows = takeRightWhile(range(1, units.length + 1).map(listWindow), isWindowAtTarget);
    const held = uniq(heldWindows.flat());
    const isRunning = !isAverage && !rule.withinDays && !(rule.outOf > rule.sessions);
    return { held, counted: listEntries(listHits(isRunning ? held : (heldWindows.at(-1) ?? []))) };
  }
  function readWeeksAverage() {
    const lastDay = listEntries(units).at(-1)?.day;
    const latest = units.filter(({ entries }) => lastDay - entries[0].day < 7 * rule.weeks);
    const isShare = ["percent", "steps"].includes(goal.measureType);
    const isTallied = isShare && latest.every(({ entries }) => countTries(entries) > 0);
    const values = isTallied
      ? listEntries(latest).flatMap(({ value, sampleSize }) => Array(sampleSize).fill(value))
      : latest.map(({ value }) => value);
    const isMet = !latest.some(({ isMiss }) => isMiss) && isAtTarget(sum(values) / values.length);
    return { held: units, counted: isMet ? listEntries(latest) : [] };
  }

  const { held, counted } =
    isAverage && rule.sessions === 1 && rule.weeks ? readWeeksAverage() : readWindows();
  if (counted.length === 0) return false;
  if (countDistinct(counted, "authorKey") < rule.people) return false;
  if (countDistinct(counted, "locationType") < rule.places) return false;
  if (countDistinct(counted, "day") < rule.days) return false;
  if (!rule.weeks) return true;

  const heldDayCount = countDistinct(listEntries(held), "day");
  const sessionsSince = sessions.filter(({ day }) => day >= held[0].entries[0].day);
  if (heldDayCount < countDistinct(sessionsSince, "day")) return undefined;
  return heldDayCount >= rule.weeks * daysPerWeek;
}

function isAccepted(goal) {
  return successRuleField.safeParse(goal.successRule).success && goalScaleSchema.safeParse(goal).success;
}

test.each(SCALES)(
  "each pair of terms is evaluated as its sentence reads, for $measureType by $countBasis",
  ({ values, ...scale }) => {
    const timetables = fc.sample(generateTimetable(values), { seed: 20, numRuns: 50 });
    const goals = combinations(TERMS, 2)
      .map(([first, second]) => ({ sessions: 2, ...first, ...second }))
      .map((successRule) => buildGoal({ ...scale, ratingLabels: ["a", "b", "c", "d", "e"], successRule }))
      .filter(isAccepted);

    const mismatches = goals.filter((goal) =>
      timetables.some((timetable) => {
        const expected = readSentence(goal, timetable);
        return expected !== undefined && evaluateGoal(goal, timetable.sessions) !== expected;
      }),
    );

    expect(goals.length).toBeGreaterThan(TERMS.length);
    expect(mismatches.map(({ successRule }) => JSON.stringify(successRule))).toEqual([]);
  },
);
