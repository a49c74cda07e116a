import { fireEvent, render, screen } from "@testing-library/react-native";
import { Circle, Path, Rect } from "react-native-svg";
import { buildGoal, buildPoints, calculateProgress } from "../../test/support/progress";
import { GoalChart } from "../src/components/charts/GoalChart";
import { PaletteProvider } from "../src/theme";

jest.useFakeTimers();

function renderChart(values: number[], authorKeys: string[] = []) {
  const goal = buildGoal();
  const points = buildPoints(values).map((point, index) => ({ ...point, authorKey: authorKeys[index] }));
  const progress = calculateProgress(goal, points);
  const data = { goal, progress, period: { from: null, to: "2026-03-31" }, timeZone: "UTC" };
  render(<GoalChart data={data} onPressPoint={jest.fn()} />, { wrapper: PaletteProvider });
}

function resizeChart(width: number) {
  fireEvent(screen.getByLabelText("Chart of Stack five blocks"), "layout", {
    nativeEvent: { layout: { width } },
  });
}

/** The coordinates of the absolute move and line commands in `pathData`. */
function listVertices(pathData: string) {
  return [...pathData.matchAll(/[ML]([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

function listDrawnProps(type) {
  return screen
    .getByTestId("chart-series", { includeHiddenElements: true })
    .findAllByType(type)
    .map(({ props }) => props);
}

const listMarkers = () => listDrawnProps(Circle).map(({ cx }) => ({ x: cx }));
const listLines = () => listDrawnProps(Path).filter(({ fill, d }) => fill === "none" && d);

test("the entries are drawn before the first layout", () => {
  renderChart([30, 40, 60]);

  expect(listMarkers()).toHaveLength(3);
});

test.each([[[50]], [[0, 40, 100]]])("values %j each get a marker at a finite position", (values) => {
  renderChart(values);

  resizeChart(320);

  expect(listMarkers().filter(({ x }) => Number.isFinite(x))).toHaveLength(values.length);
});

test("the line has a vertex at the x of each marker", () => {
  renderChart([0, 40, 100]);

  const [line] = listLines();

  expect(listVertices(line.d)).toMatchObject(listMarkers().map(({ x }) => ({ x: expect.closeTo(x) })));
});

test("the line follows the markers when the chart is resized", () => {
  renderChart([0, 40, 100]);

  resizeChart(240);

  expect(listVertices(listLines()[0].d)).toMatchObject(
    listMarkers().map(({ x }) => ({ x: expect.closeTo(x) })),
  );
});

test("one person in one place is offered no split", () => {
  renderChart([30, 40, 60]);

  expect(screen.queryByRole("radio")).toBeNull();
});

test("split by person, the second line differs in dashes and marker shape", () => {
  renderChart([30, 70, 35, 75, 40], ["ana", "ben", "ana", "ben", "ana"]);

  fireEvent.press(screen.getByLabelText("Lines: By person"));

  expect(listLines().map(({ strokeDasharray }) => Boolean(strokeDasharray))).toEqual([false, true]);
  expect([listMarkers().length, listDrawnProps(Rect).length]).toEqual([3, 2]);
});
