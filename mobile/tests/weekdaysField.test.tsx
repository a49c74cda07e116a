import { render, screen } from "@testing-library/react-native";
import { Settings } from "luxon";
import { DeviceContext } from "../src/device/DeviceContext";
import type { Device } from "../src/device/types";
import { WeekdaysField } from "../src/screens/reminders/WeekdaysField";

beforeAll(() => {
  // As in Hermes on iOS, no part has the type "weekday".
  jest.spyOn(Intl.DateTimeFormat.prototype, "formatToParts").mockImplementation(function (date) {
    return [{ type: "literal", value: this.format(date) }];
  });
});

test.each([
  ["en-GB", "Monday", "Mon"],
  ["es-MX", "lunes", "lun"],
])("in %s, the first day is named %s and shown as %s", (locale, name, shortName) => {
  Settings.defaultLocale = locale;
  render(
    <DeviceContext value={{} as Device}>
      <WeekdaysField value={[1]} onChange={jest.fn()} />
    </DeviceContext>,
  );
  expect(screen.getByRole("checkbox", { name, checked: true })).toHaveTextContent(shortName);
});
