import { fireEvent, render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import { buildGoal, buildPoints, calculateProgress } from "../../test/support/progress";
import { GoalChart } from "../src/components/charts/GoalChart";
import { PaletteProvider } from "../src/theme";

jest.useFakeTimers();

function renderChart(values: number[]) {
  const goal = buildGoal();
  const progress = calculateProgress(goal, buildPoints(values));
  const data = { goal, progress, period: { from: null, to: "2026-03-31" }, timeZone: "UTC" };
  render(<GoalChart data={data} onPressPoint={jest.fn()} />, { wrapper: PaletteProvider });
}

/** The coordinates of the absolute move and line commands in `pathData`. */
function listVertices(pathData: string) {
  return [...pathData.matchAll(/[ML]([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

function listMarkers() {
  return listVertices(screen.getByTestId("chart-markers", { includeHiddenElements: true }).props.d);
}

test("the entries are drawn before the first layout", () => {
  renderChart([30, 40, 60]);

  expect(listMarkers()).toHaveLength(3);
});

test.each([[[50]], [[0, 40, 100]]])("values %j each get a marker at a finite position", (values) => {
  renderChart(values);

  fireEvent(screen.getByLabelText("Chart of Stack five blocks"), "layout", {
    nativeEvent: { layout: { width: 320 } },
  });

  expect(listMarkers()).toHaveLength(values.length);
});

test("the line has a vertex at the x of each marker", () => {
  renderChart([0, 40, 100]);

  const line = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.fill === "none" && props.d);

  expect(listVertices(line.props.d)).toMatchObject(listMarkers().map(({ x }) => ({ x: expect.closeTo(x) })));
});
