import "./support/nativeModules";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { ErrorBoundary } from "../src/components/ErrorBoundary";

jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

test("Try again mounts a screen that threw while rendering", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error("Render failed");
    return <Text>Content</Text>;
  }
  render(<FailingScreen />, { wrapper: ErrorBoundary });
  shouldThrow = false;

  fireEvent.press(screen.getByText("Try again"));

  expect(screen.getByText("Content")).toBeOnTheScreen();
});
