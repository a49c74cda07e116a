import { killApp, launchApp, openChildHome, pressText } from "../support/phoneApp";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DateTime } from "luxon";
import { Switch } from "react-native";
import { nativeState } from "../support/nativeState";

async function enableSessionReminders() {
  await openChildHome();
  await pressText("Account");
  await pressText("Settings");
  await pressText("Reminders");
  await screen.findByText("Session reminders");
  fireEvent(screen.UNSAFE_getAllByType(Switch)[0], "valueChange", true);
}

test("reminders keep firing weeks after the app was closed", async () => {
  await enableSessionReminders();
  await waitFor(async () => expect(await nativeState.scheduler.listRequests()).not.toEqual([]));
  await killApp();
  nativeState.scheduler.fireAlarmsUntil(DateTime.now().plus({ weeks: 3 }).toISODate());

  const fourthWeekAlarms = nativeState.scheduler.fireAlarmsUntil(
    DateTime.now().plus({ weeks: 4 }).toISODate(),
  );

  expect(fourthWeekAlarms).toEqual(Array(5).fill(expect.stringMatching(/18:00$/)));
});

test("a tap on a reminder launches the closed app into Log Session", async () => {
  await openChildHome();
  await killApp();
  nativeState.lastNotificationResponse = {
    actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
    notification: { request: { identifier: "[]" } },
  };

  launchApp();

  expect(await screen.findByText("Save session")).toBeOnTheScreen();
});

test("a refused permission leads to the system settings", async () => {
  nativeState.promptAnswer = "denied";

  await enableSessionReminders();

  expect(await screen.findByText("Open settings")).toBeOnTheScreen();
});
