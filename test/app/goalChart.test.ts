import fc from "fast-check";
import { Settings } from "luxon";
import { buildChartGeometry } from "../../mobile/src/components/charts/chartGeometry";
import { listTrendTags } from "../../mobile/src/components/charts/trendTagList";
import { describeChart } from "../../mobile/src/format/progress";
import { buildGoal, buildPoints, calculateProgress } from "../support/progress";

Settings.defaultLocale = "en-GB";

const SIZE = { width: 320, height: 210, fontSize: 12 };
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

describe("chart sentence", () => {
  test.each([
    [[], "Nothing was logged for this goal in this period."],
    [[30, 40], "A trend needs at least 3 entries"],
    [
      [30, 40, 50, 61],
      "The latest entry was 61% on 23 Mar 2026. This period has 4 entries, between 30% and 61%. They are moving towards the target.",
    ],
    [[60, 30, 40], "They lean away from the target, though that could be ordinary ups and downs."],
    [[20, 10, 0], "0% on 16 Mar 2026, below the baseline of 20%"],
    [[0, 5, 15], "They show no gain on the baseline so far."],
    [[80, 95, 85], "They are all at target."],
    [[50, 60, 50], "They show no overall direction."],
    [[50, 50.2, 50.4, 50.6], "They are moving slowly towards the target."],
  ])("values %j read: %s", (values, expected) => {
    const goal = buildGoal();

    expect(describeChart(goal, calculateProgress(goal, buildPoints(values)), "UTC")).toContain(expected);
  });
});

describe("trend tags", () => {
  const listTags = (values) => listTrendTags(calculateProgress(buildGoal(), buildPoints(values)));

  test("a clear improvement has the success colour", () => {
    expect(listTags([30, 40, 50, 61])).toMatchObject([{ label: "Improving", tone: "success" }]);
  });

  test("an unclear trend says so, in the neutral colour", () => {
    expect(listTags([30, 40, 60])).toMatchObject([
      { label: "Improving · too early to be sure", tone: "neutral" },
    ]);
  });

  test("worse than baseline comes before the trend", () => {
    expect(listTags([20, 10, 0])).toMatchObject([{ label: "Worse than baseline" }, { label: "Steady" }]);
  });
});
