import "./support/nativeModules";
import NativePicker from "@react-native-community/datetimepicker";
import androidDateDialog from "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker";
import androidTimeDialog from "@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DateTimePicker } from "../src/components/phone/DateTimePicker";

/** Opens the picker and has the platform's own control report `picked`. */
function pickValue(mode: "date" | "time", initialValue: string, picked: Date) {
  const onConfirm = jest.fn();
  const androidDialog = mode === "date" ? androidDateDialog : androidTimeDialog;
  androidDialog.open.mockResolvedValue({
    action: `${mode}SetAction`,
    timestamp: picked.getTime(),
    utcOffset: 0,
  });

  render(
    <DateTimePicker
      mode={mode}
      label="When"
      initialValue={initialValue}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  if (Platform.OS === "ios") {
    fireEvent(screen.UNSAFE_getByType(NativePicker), "valueChange", {}, picked);
    fireEvent.press(screen.getByText("Done"));
  }
  return onConfirm;
}

test("a picked date is returned as a plain date", async () => {
  const onConfirm = pickValue("date", "2026-01-01", new Date(2026, 2, 8, 23, 30));

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith("2026-03-08"));
});

test("a picked time is returned as wall-clock text", async () => {
  const onConfirm = pickValue("time", "09:00", new Date(2025, 0, 15, 2, 30));

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith("02:30"));
});
