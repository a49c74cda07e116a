import fc from "fast-check";
import { DateTime, Settings } from "luxon";
import { buildChartGeometry } from "../../mobile/src/components/charts/chartGeometry";
import {
  listAvailableSplits,
  splitPoints,
  suggestSplit,
} from "../../mobile/src/components/charts/chartSplit";
import { SERIES_STYLES } from "../../mobile/src/components/charts/seriesStyles";
import { buildTrendTag, listBaselineTags } from "../../mobile/src/components/charts/trendTagList";
import { describeChart } from "../../mobile/src/format/chartText";
import { buildGoal, buildPoints, calculateProgress } from "../support/progress";

Settings.defaultLocale = "en-GB";

const SIZE = { width: 320, height: 210, fontSize: 12 };
const CLEAR_RISE = [30, 36, 42, 48, 54, 61];
const MARCH = { from: "2026-03-01", to: "2026-03-31" };

function buildGeometry(goal, points, period = MARCH) {
  return buildChartGeometry(
    { goal, progress: calculateProgress(goal, points), period, timeZone: "UTC" },
    SIZE,
  );
}

const findLine = (geometry, kind) => geometry.lines.find((line) => line.kind === kind);
const findLabel = (geometry, text) => geometry.labels.find((label) => label.text === text);

describe("chart geometry", () => {
  test("points are spaced by date", () => {
    const [first, second, third] = buildGeometry(buildGoal(), buildPoints([30, 40, 50], [0, 2, 22])).points;

    expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(10);
  });

  test("a value below the baseline is plotted below the baseline", () => {
    const geometry = buildGeometry(buildGoal(), buildPoints([10]));

    expect(geometry.points[0].y).toBeGreaterThan(findLine(geometry, "baseline").y1);
  });

  test("the aim line runs from the baseline to the target on the target date", () => {
    const geometry = buildGeometry(
      buildGoal({ targetDate: "2026-03-22" }),
      buildPoints([20, 80], [0, 20 + 14 / 24]),
    );

    const [start, end] = geometry.points;
    expect(findLine(geometry, "aim")).toMatchObject({
      x1: start.x,
      y1: start.y,
      x2: expect.closeTo(end.x),
      y2: expect.closeTo(end.y),
    });
  });

  test("a target change is marked at its date", () => {
    const points = buildPoints([30, 40]);
    const change = {
      changedAt: points[1].startedAt,
      previousBaseline: 20,
      previousTarget: 60,
      baseline: 20,
      target: 80,
    };

    const geometry = buildGeometry(buildGoal({ history: [change] }), points);

    expect(findLabel(geometry, "Target was 60%").x).toBe(geometry.points[1].x);
  });

  test("a label moves to the other end of its line when entries would cover it", () => {
    const geometry = buildGeometry(buildGoal(), buildPoints([14, 14], [22, 28]));

    expect(findLabel(geometry, "Baseline 20%").anchor).toBe("start");
  });

  test("a count's axis ends at a round number above its values", () => {
    const geometry = buildGeometry(
      buildGoal({ measureType: "count", baseline: 2, target: 12 }),
      buildPoints([17]),
    );

    expect(geometry.labels.map(({ text }) => text).filter((text) => /^\d+$/.test(text))).toEqual([
      "0",
      "5",
      "10",
      "15",
      "20",
    ]);
  });

  test.each(["Pacific/Kiritimati", "America/Los_Angeles"])(
    "a date label is at that day's midday in %s",
    (zone) => {
      const goal = buildGoal();
      const startedAt = DateTime.fromISO("2026-03-15T12:00", { zone }).toUTC().toISO();
      const progress = calculateProgress(goal, [{ sessionId: "session-0", startedAt, value: 50 }], zone);

      const geometry = buildChartGeometry({ goal, progress, period: MARCH, timeZone: zone }, SIZE);

      expect(findLabel(geometry, "15 Mar").x).toBe(geometry.points[0].x);
    },
  );

  test("every point and line is inside the chart", () => {
    const countValue = fc.integer({ min: 0, max: 100_000 });
    const goalFields = fc.record({
      baseline: countValue,
      target: countValue,
      targetDate: fc.constantFrom(null, "2020-01-01", "2026-03-15", "2199-12-31"),
    });
    const values = fc.array(countValue, { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(goalFields, values, fc.constantFrom(null, MARCH.from), (fields, entryValues, from) => {
        const goal = buildGoal({ ...fields, measureType: "count" });

        const { points, lines } = buildGeometry(goal, buildPoints(entryValues), { ...MARCH, from });

        const lineEnds = lines.flatMap(({ x1, y1, x2, y2 }) => [
          { x: x1, y: y1 },
          { x: x2, y: y2 },
        ]);
        const isInside = ({ x, y }) => x >= 0 && x <= SIZE.width && y >= 0 && y <= SIZE.height;
        expect([...points, ...lineEnds].filter((position) => !isInside(position))).toEqual([]);
      }),
      { seed: 7 },
    );
  });
});

describe("chart split", () => {
  function calculateSplitProgress(values, getFields) {
    return calculateProgress(
      buildGoal(),
      buildPoints(values).map((point, index) => ({ ...point, ...getFields(index) })),
    );
  }
  const alternateAuthors = (index) => ({ authorKey: `user-${index % 2}` });

  test("two people who score far apart open as two lines", () => {
    expect(suggestSplit(calculateSplitProgress([20, 80, 40, 60, 30, 70, 26, 74], alternateAuthors))).toBe(
      "person",
    );
  });

  test("two people who score alike open as one line", () => {
    expect(suggestSplit(calculateSplitProgress([20, 25, 35, 40, 50, 55, 65, 70], alternateAuthors))).toBe(
      "none",
    );
  });

  test("one person in two places can be split only by place", () => {
    const progress = calculateSplitProgress([30, 40], (index) => ({
      locationType: ["home", "clinic"][index],
    }));

    expect(listAvailableSplits(progress)).toEqual(["place"]);
  });

  test("every entry is on exactly one line that has a style, however many people logged", () => {
    fc.assert(
      fc.property(fc.array(fc.nat(11), { minLength: 1, maxLength: 30, size: "max" }), (authorNumbers) => {
        const progress = calculateSplitProgress(authorNumbers, (index) => ({
          authorKey: `user-${authorNumbers[index]}`,
        }));
        const listSessionIds = (points) => points.map(({ sessionId }) => sessionId).sort();

        const styledGroups = splitPoints(progress, "person").slice(0, SERIES_STYLES.length);

        expect(listSessionIds(styledGroups.flatMap(({ points }) => points))).toEqual(
          listSessionIds(progress.points),
        );
      }),
      { seed: 7 },
    );
  });
});

describe("chart sentence", () => {
  test.each([
    [[], "Nothing was logged for this goal in this period."],
    [[30, 40], "A trend needs at least 3 entries"],
    [
      CLEAR_RISE,
      "The latest entry was 61% on 6 Apr 2026. This period has 6 entries, between 30% and 61%. They are moving towards the target.",
    ],
    [[60, 30, 40], "They lean away from the target, though that could be ordinary ups and downs."],
    [[20, 10, 0], "0% on 16 Mar 2026, below the baseline of 20%"],
    [[0, 5, 15], "They show no gain on the baseline so far."],
    [[80, 95, 85], "They are all at target."],
    [[50, 60, 50], "They show no overall direction."],
    [[50, 50.2, 50.4, 50.6], "They show no overall direction."],
    [Array.from({ length: 50 }, (_, week) => 50 + week / 4), "They are moving slowly towards the target."],
  ])("values %j read: %s", (values, expected) => {
    const goal = buildGoal();

    expect(describeChart(goal, calculateProgress(goal, buildPoints(values)), "UTC")).toContain(expected);
  });
});

describe("trend tags", () => {
  function listTags(values) {
    const progress = calculateProgress(buildGoal(), buildPoints(values));
    return [...listBaselineTags(progress.worseThanBaseline), buildTrendTag(progress)];
  }

  test("a clear improvement has the success colour", () => {
    expect(listTags(CLEAR_RISE)).toMatchObject([{ label: "Improving", tone: "success" }]);
  });

  test("an unclear trend says so, in the neutral colour", () => {
    expect(listTags([30, 40, 60])).toMatchObject([
      { label: "Improving · too early to be sure", tone: "neutral" },
    ]);
  });

  test("worse than baseline is tagged beside the trend", () => {
    expect(listTags([20, 10, 0])).toMatchObject([{ label: "Worse than baseline" }, { label: "Steady" }]);
  });
});
