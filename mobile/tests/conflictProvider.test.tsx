import "./support/nativeModules";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Button } from "react-native";
import { ConflictProvider, useConflictChoice } from "../src/components/ConflictProvider";

jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.useFakeTimers();

const CONFLICT = {
  label: "Notes",
  ownText: "Loves trains",
  currentText: "Allergy: peanuts",
  canKeepBoth: true,
};

function Form({ name }) {
  const requestChoice = useConflictChoice();
  return <Button title={name} onPress={() => requestChoice(CONFLICT)} />;
}

function Forms({ names }) {
  return names.map((name) => <Form key={name} name={name} />);
}

beforeEach(() => {
  render(<Forms names={["FIRST", "SECOND"]} />, { wrapper: ConflictProvider });
  fireEvent.press(screen.getByText("FIRST"));
});

test("the sheet closes when the form that opened it unmounts", () => {
  screen.rerender(<Forms names={["SECOND"]} />);

  expect(screen.queryByText(CONFLICT.currentText)).toBeNull();
});

test("the sheet stays open when another form unmounts", () => {
  screen.rerender(<Forms names={["FIRST"]} />);

  expect(screen.getByText(CONFLICT.currentText)).toBeOnTheScreen();
});
