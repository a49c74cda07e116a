import { buildChartGeometry } from "../../mobile/src/components/charts/chartGeometry";
import { buildGoal, buildPoints, calculateProgress } from "../support/progress";

function buildGeometry(goal, points, fontSize) {
  const period = { from: null, to: "2026-03-31" };
  return buildChartGeometry(
    { goal, progress: calculateProgress(goal, points), period, timeZone: "UTC" },
    { width: 320, height: 210, fontSize },
  );
}

test.each([12, 16.8])("changes of target on successive days are all labelled at font size %d", (fontSize) => {
  const levels = { baseline: 20, previousBaseline: 20 };
  const history = [
    { ...levels, changedAt: "2026-03-09T10:00:00.000Z", previousTarget: 50, target: 60 },
    { ...levels, changedAt: "2026-03-10T10:00:00.000Z", previousTarget: 60, target: 70 },
    { ...levels, changedAt: "2026-03-11T10:00:00.000Z", previousTarget: 70, target: 80 },
  ];

  const { labels } = buildGeometry(buildGoal({ history }), buildPoints([30, 40, 60]), fontSize);

  expect(labels.map(({ text }) => text)).toEqual(
    expect.arrayContaining(["Target was 50%", "Target was 60%", "Target was 70%"]),
  );
});
