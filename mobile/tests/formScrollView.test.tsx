import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, ScrollView, View } from "react-native";
import { Field } from "../src/components/form/Field";
import { InputBox } from "../src/components/form/LabeledInput";
import { SubmitButton } from "../src/components/form/SubmitButton";
import { FormScrollView } from "../src/components/FormScrollView";
import { DeviceContext } from "../src/device/DeviceContext";

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 100;
const { scrollTo } = ScrollView.prototype;

function reportLayout() {
  fireEvent(screen.getByTestId("form"), "layout", { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
}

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
  reportLayout();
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

/** Renders two invalid fields, of which the first is measured at `firstTop`, and a button outside the scroll view. */
function renderInvalidForm(firstTop: number, { isLaidOut = true } = {}) {
  jest.mocked(ScrollView.prototype.getInnerViewRef).mockReturnValue(null);
  const submission = { submit: () => {}, isSubmitting: false, errorMessage: undefined };
  render(
    <DeviceContext value={{ announceMessage: () => {} }}>
      <FormScrollView
        testID="form"
        renderFrame={(scrollView) => (
          <>
            {scrollView}
            <SubmitButton label="Save" submission={submission} />
          </>
        )}
      >
        <Field label="Areas" error="Choose an area." />
        <Field label="Title" error="Title is needed." />
      </FormScrollView>
    </DeviceContext>,
  );
  if (isLaidOut) reportLayout();

  jest.mocked(scrollTo).mockClear();
  jest.mocked(ScrollView.prototype.getInnerViewRef).mockReturnValue({});
  jest.mocked(View.prototype.measureLayout).mockImplementation(function (_ancestor, onSuccess) {
    const isFirstField = this.props.children[0]?.props.children === "Areas";
    onSuccess(0, isFirstField ? firstTop : firstTop + 1000, 300, INPUT_HEIGHT);
  });
}

function pressSave() {
  return act(async () => fireEvent.press(screen.getByText("Save")));
}

test("each submission scrolls to the first field with an error", async () => {
  renderInvalidForm(500);

  await pressSave();
  await pressSave();

  expect(jest.mocked(scrollTo).mock.calls).toMatchObject([[{ y: 484 }], [{ y: 484 }]]);
});

test("a submission does not scroll while the first error is in view", async () => {
  renderInvalidForm(100);

  await pressSave();

  expect(scrollTo).not.toHaveBeenCalled();
});

test("a form that mounts with errors scrolls to the first once it is laid out", async () => {
  renderInvalidForm(500, { isLaidOut: false });

  await act(async () => reportLayout());

  expect(jest.mocked(scrollTo).mock.calls).toMatchObject([[{ y: 484 }]]);
});
