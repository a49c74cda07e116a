import { hasRecentDrop, judgeChange } from "@inchstones/core";
import { range } from "es-toolkit";
import { getTrendDependencies } from "../../backend/src/services/goals/trendDependencies";
import { buildGoal } from "../../test/support/progress";
import { buildRamp, createRandom, repeatValue } from "../../test/support/simulation";

const RUN_COUNT = 500;
const { getTQuantile } = getTrendDependencies("UTC", new Date());

const isBetter = (goal, sample) => judgeChange(goal, sample, getTQuantile).verdict === "better";
const hasDirection = (goal, sample) => judgeChange(goal, sample, getTQuantile).verdict !== "no-clear-change";
const hasDrop = (goal, sample) => hasRecentDrop(goal, sample, getTQuantile);

const fromPercents = (means) => (random) => means.map(random.drawPercent);
const fromRatings = (means) => (random) => means.map(random.drawRating);
const fromCounts = (means) => (random) => means.map(random.drawCount);

/** The share of simulated children, with an entry every `intervalDays`, who satisfy `predicate`. */
function measureRate({ drawValues, goal = {}, isSecondAuthor = () => false, intervalDays = 7 }, predicate) {
  const random = createRandom(20_260_302);
  const samples = range(RUN_COUNT).map(() => {
    const values = drawValues(random);
    const indexes = range(values.length);
    return {
      values,
      days: indexes.map((index) => intervalDays * index),
      authors: indexes.map((index) => (isSecondAuthor(index) ? 1 : 0)),
      sizes: indexes.map(() => 0),
    };
  });
  const fullGoal = buildGoal(goal);
  return samples.filter((sample) => predicate(fullGoal, sample)).length / RUN_COUNT;
}

const RISING_CHILDREN = [
  { name: "a rise over 26 weeks", minRate: 0.95, drawValues: fromPercents(buildRamp(20, 80, 26)) },
  { name: "a rise over 13 weeks", minRate: 0.8, drawValues: fromPercents(buildRamp(20, 80, 13)) },
  {
    name: "a rise over 9 weeks that holds for 43",
    minRate: 0.8,
    drawValues: fromPercents([...buildRamp(20, 80, 9), ...repeatValue(80, 43)]),
  },
  {
    name: "a rating that climbs over 13 weeks",
    minRate: 0.8,
    goal: { measureType: "rating", baseline: 2, target: 4 },
    drawValues: fromRatings(buildRamp(2, 4, 13)),
  },
  {
    name: "a count that falls to its target over 13 weeks",
    minRate: 0.8,
    goal: { measureType: "count", baseline: 10, target: 2 },
    drawValues: fromCounts(buildRamp(10, 2, 13)),
  },
  {
    name: "a count that falls over 13 weeks, but for one extreme day",
    minRate: 0.8,
    goal: { measureType: "count", baseline: 10, target: 2 },
    drawValues: fromCounts(buildRamp(10, 2, 13).with(9, 50)),
  },
  {
    name: "a count that gains a tenth of an ambitious target",
    minRate: 0.8,
    goal: { measureType: "count", baseline: 2, target: 100 },
    drawValues: fromCounts(buildRamp(2, 12, 13)),
  },
  {
    name: "a rise over 26 weeks through a change of therapist",
    minRate: 0.8,
    drawValues: fromPercents(buildRamp(20, 80, 26)),
    isSecondAuthor: (index) => index >= 13,
  },
];

const isJoinerIndex = (index) => index >= 13 && index % 2 === 1;

const FLAT_CHILDREN = [
  { name: "independent sessions", maxRate: 0.05, drawValues: fromPercents(repeatValue(50, 26)) },
  ...[8, 13, 26, 52].flatMap((weekCount) =>
    [
      [0.3, 0.1],
      [0.5, 0.14],
    ].map(([correlation, maxRate]) => ({
      name: `a correlation of ${correlation} over ${weekCount} weeks`,
      maxRate,
      drawValues: (random) => random.drawCorrelatedPercents(weekCount, correlation),
    })),
  ),
  {
    name: "a correlation of 0.5 over 52 daily sessions",
    maxRate: 0.14,
    intervalDays: 1,
    drawValues: (random) => random.drawCorrelatedPercents(52, 0.5),
  },
  {
    name: "a higher scorer who takes over",
    maxRate: 0.1,
    drawValues: fromPercents([...repeatValue(30, 13), ...repeatValue(70, 13)]),
    isSecondAuthor: (index) => index >= 13,
  },
  {
    name: "a higher scorer who joins",
    maxRate: 0.1,
    drawValues: fromPercents(range(26).map((index) => (isJoinerIndex(index) ? 70 : 30))),
    isSecondAuthor: isJoinerIndex,
  },
  {
    name: "a lower scorer who takes the last four sessions",
    maxRate: 0.1,
    drawValues: fromPercents([...repeatValue(70, 22), ...repeatValue(30, 4)]),
    isSecondAuthor: (index) => index >= 22,
  },
];

test.each(RISING_CHILDREN)("$name is better at a rate of at least $minRate", (child) => {
  expect(measureRate(child, isBetter)).toBeGreaterThanOrEqual(child.minRate);
});

describe.each(FLAT_CHILDREN)("a flat child with $name", (child) => {
  test(`gets a direction at a rate of at most ${child.maxRate}`, () => {
    expect(measureRate(child, hasDirection)).toBeLessThanOrEqual(child.maxRate);
  });

  test("gets a recent drop at a rate of at most 0.05", () => {
    expect(measureRate(child, hasDrop)).toBeLessThanOrEqual(0.05);
  });
});

test.each([
  ["6 weeks at 80%", repeatValue(80, 6)],
  ["22 weeks at 80%", repeatValue(80, 22)],
  ["a rise over 13 weeks", buildRamp(20, 80, 13)],
  ["a rise over 26 weeks", buildRamp(20, 80, 26)],
])("after %s, four sessions at 30%% are a recent drop at a rate of at least 0.9", (_name, earlierMeans) => {
  const drawValues = fromPercents([...earlierMeans, ...repeatValue(30, 4)]);

  expect(measureRate({ drawValues }, hasDrop)).toBeGreaterThanOrEqual(0.9);
});

test.each([7, 12, 25])(
  "a drop that has lasted %i daily sessions is still recent at a rate of at least 0.85",
  (sessionCount) => {
    const drawValues = fromPercents([...repeatValue(80, 30), ...repeatValue(30, sessionCount)]);

    expect(measureRate({ drawValues, intervalDays: 1 }, hasDrop)).toBeGreaterThanOrEqual(0.85);
  },
);
