import { render, screen } from "@testing-library/react-native";
import { Modal, Platform, Text, View } from "react-native";
import { SheetWindow } from "../src/components/SheetWindow";

function buildSheet(title: string, nestedSheet = null) {
  return (
    <SheetWindow key={title} title={title} onClose={jest.fn()}>
      <Text>{title}</Text>
      {nestedSheet}
    </SheetWindow>
  );
}

function listModalTitles() {
  return screen.UNSAFE_getAllByType(Modal).map(({ props }) => props["aria-label"]);
}

beforeEach(() => void render(<View>{[buildSheet("First")]}</View>));

test("a sheet that opens over an unrelated one is shown, and on iOS is no Modal", () => {
  screen.rerender(<View>{[buildSheet("First"), buildSheet("Second")]}</View>);

  expect(screen.getByText("Second")).toBeOnTheScreen();
  expect(listModalTitles()).toEqual(Platform.OS === "ios" ? ["First"] : ["First", "Second"]);
});

test("a sheet inside another is a Modal", () => {
  screen.rerender(<View>{[buildSheet("First", buildSheet("Second"))]}</View>);

  expect(listModalTitles()).toEqual(["First", "Second"]);
});

test("a sheet that replaces another is a Modal", () => {
  screen.rerender(<View>{[buildSheet("Second")]}</View>);

  expect(listModalTitles()).toEqual(["Second"]);
});
