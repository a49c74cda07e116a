import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, ScrollView, View } from "react-native";
import { InputBox } from "../src/components/form/LabeledInput";
import { FormScrollView } from "../src/components/FormScrollView";

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 100;
const { scrollTo } = ScrollView.prototype;

function focusInputAt(top: number) {
  jest.mocked(scrollTo).mockClear();
  jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue({});
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, top, 300, INPUT_HEIGHT));
  const isKeyboardVisible = jest.spyOn(Keyboard, "isVisible").mockReturnValue(false);
  render(
    <FormScrollView testID="form">
      <InputBox label="Notes" multiline />
    </FormScrollView>,
  );

  fireEvent(screen.getByLabelText("Notes"), "focus");
  fireEvent(screen.getByTestId("form"), "layout", { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  isKeyboardVisible.mockReturnValue(true);
  act(() => DeviceEventEmitter.emit("keyboardDidShow", {}));
}

test("an input that the keyboard covers is scrolled above it", () => {
  focusInputAt(500);

  expect(scrollTo).toHaveBeenCalledWith({ y: 332 });
});

test("an input that stays visible is not scrolled", () => {
  focusInputAt(100);

  expect(scrollTo).not.toHaveBeenCalled();
});
