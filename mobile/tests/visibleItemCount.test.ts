import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { useVisibleItemCountByHeights } from "../src/components/useVisibleItemCount";

const AVAILABLE_HEIGHT = 300;

test.each([
  ["an empty list still renders one item", [], 1],
  ["an item taller than the viewport is the only one", [400, 50], 1],
  ["an item that starts at the bottom edge is not counted", [100, 200, 50], 2],
  ["a partly visible item is counted", [100, 199, 50, 50], 3],
])("%s", (_title, itemHeights, expectedCount) => {
  const reservedHeight = Dimensions.get("window").height - AVAILABLE_HEIGHT;

  const { result } = renderHook(() =>
    useVisibleItemCountByHeights(itemHeights, (height) => height, reservedHeight),
  );

  expect(result.current).toBe(expectedCount);
});
