import { fireEvent, render, screen } from "@testing-library/react-native";
import { Circle } from "react-native-svg";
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

test("the entries are drawn before the first layout", () => {
  renderChart([30, 40, 60]);

  expect(screen.UNSAFE_queryAllByType(Circle)).toHaveLength(3);
});

test.each([[[50]], [[0, 40, 100]]])("values %j each get a native circle at a finite position", (values) => {
  renderChart(values);

  fireEvent(screen.getByLabelText("Chart of Stack five blocks"), "layout", {
    nativeEvent: { layout: { width: 320 } },
  });

  const circles = screen.UNSAFE_getAllByType(Circle);
  expect(circles.filter(({ props }) => Number.isFinite(props.cx + props.cy))).toHaveLength(values.length);
});
