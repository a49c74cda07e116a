import * as Notifications from "expo-notifications";
import { createLocalNotifications } from "../src/device/phone/notifications";
import { buildReminderSchedule } from "../src/notifications/reminderSchedule";

// The mock has no push token function, so a call to one would fail these tests.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: "weekly" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocks = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

function buildSchedule(weekdays: number[]) {
  return buildReminderSchedule({ weekdays, time: "07:05" });
}

let scheduledRequests: unknown[];

beforeEach(() => {
  jest.resetAllMocks();
  scheduledRequests = [];
  mocks.scheduleNotificationAsync.mockImplementation(async (request) => scheduledRequests.push(request));
  mocks.cancelAllScheduledNotificationsAsync.mockImplementation(async () => (scheduledRequests = []));
});

test.each([
  ["Sunday", 7, 1],
  ["Monday", 1, 2],
  ["Saturday", 6, 7],
])("%s, ISO day %i, is a weekly wall-clock trigger on day %i", async (_name, isoWeekday, weekday) => {
  await createLocalNotifications().replaceSchedule(buildSchedule([isoWeekday]));
  expect(scheduledRequests).toEqual([
    {
      content: { title: "Time to log a session?", body: "A quick note now, while it's fresh.", sound: true },
      trigger: { type: "weekly", channelId: "session-reminders", weekday, hour: 7, minute: 5 },
    },
  ]);
});

test("clearing the schedule while another is being applied leaves nothing scheduled", async () => {
  const notifications = createLocalNotifications();
  await Promise.all([
    notifications.replaceSchedule(buildSchedule([1, 2, 3])),
    notifications.replaceSchedule([]),
  ]);
  expect(scheduledRequests).toEqual([]);
});

test("a notification is shown while the app is open", async () => {
  createLocalNotifications();
  const [handler] = mocks.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test("the Android channel exists before permission is requested", async () => {
  mocks.requestPermissionsAsync.mockImplementation(async () => {
    expect(mocks.setNotificationChannelAsync).toHaveBeenCalledWith("session-reminders", expect.anything());
    return { status: "granted" };
  });
  expect(await createLocalNotifications().requestPermission()).toBe("granted");
});

test.each([
  [{ status: "granted", canAskAgain: true }, "granted"],
  [{ status: "undetermined", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: false }, "denied"],
])("before any prompt, %j is %s", async (response, expected) => {
  mocks.getPermissionsAsync.mockResolvedValue(response);
  expect(await createLocalNotifications().getPermission()).toBe(expected);
});

test("after one refusal the permission is denied, although Android would ask again", async () => {
  const response = { status: "denied", canAskAgain: true };
  mocks.getPermissionsAsync.mockResolvedValue(response);
  mocks.requestPermissionsAsync.mockResolvedValue(response);
  const notifications = createLocalNotifications();
  await notifications.requestPermission();
  expect(await notifications.getPermission()).toBe("denied");
});

test("a tap while the app is running is reported", () => {
  const listener = jest.fn();
  createLocalNotifications().subscribeToTaps(listener);
  const [emitResponse] = mocks.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({});
  expect(listener).toHaveBeenCalledTimes(1);
});

test("the tap that launched the app is reported to the first subscriber only", () => {
  mocks.getLastNotificationResponse.mockReturnValue({});
  mocks.clearLastNotificationResponse.mockImplementation(() =>
    mocks.getLastNotificationResponse.mockReturnValue(null),
  );
  const notifications = createLocalNotifications();
  const listeners = [jest.fn(), jest.fn()];
  for (const listener of listeners) notifications.subscribeToTaps(listener);
  expect(listeners.map((listener) => listener.mock.calls.length)).toEqual([1, 0]);
});
