import { act, renderHook } from "@testing-library/react-native";
import { useAsyncAction } from "../src/hooks/useAsyncAction";

test.each([
  { toggledValue: false, expectsError: true },
  { toggledValue: true, expectsError: false },
])(
  "a failed toggle from false whose value is now $toggledValue shows its error: $expectsError",
  async ({ toggledValue, expectsError }) => {
    const { result, rerender } = renderHook(
      (value) => useAsyncAction(() => Promise.reject(new Error("Lost reply")), value),
      { initialProps: false },
    );
    await act(result.current.submit);

    rerender(toggledValue);

    expect(result.current.errorMessage !== undefined).toBe(expectsError);
  },
);
