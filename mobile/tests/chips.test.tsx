import { render, screen } from "@testing-library/react-native";
import { ChipGroup } from "../src/components/Chips";

const OPTIONS = [
  { value: "home", label: "Home" },
  { value: "clinic", label: "Clinic" },
];

test("each chip's accessible label names its group", () => {
  render(<ChipGroup label="Where" options={OPTIONS} value="home" onChange={() => {}} />);

  const labels = screen.getAllByRole("radio").map((chip) => chip.props.accessibilityLabel);

  expect(labels).toEqual(["Where: Home", "Where: Clinic"]);
});
