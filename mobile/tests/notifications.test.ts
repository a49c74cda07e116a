import * as Notifications from "expo-notifications";
import { DateTime, Settings } from "luxon";
import { Platform } from "react-native";
import { createLocalNotifications } from "../src/device/phone/notifications";
import { setLocale } from "../src/i18n";
import { buildReminderSchedule } from "../src/notifications/reminderSchedule";
import { buildVisitReminders } from "../src/notifications/visitReminders";
import { createNotificationScheduler } from "./support/notificationScheduler";

// The mock has no push token function, so a call to one would fail these tests.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: "weekly", DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.useFakeTimers();

const mocks = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

function buildSchedule(weekdays: number[], loggedDate?: string) {
  return buildReminderSchedule({ weekdays, time: "07:05" }, loggedDate);
}

function setLocalTime(dateTime: string) {
  jest.setSystemTime(DateTime.fromISO(dateTime).toMillis());
}

let scheduler: ReturnType<typeof createNotificationScheduler>;

beforeEach(() => {
  jest.resetAllMocks();
  setLocale("en");
  Settings.defaultZone = "Europe/London";
  setLocalTime("2030-01-07T06:00");
  scheduler = createNotificationScheduler();
  mocks.scheduleNotificationAsync.mockImplementation(scheduler.scheduleRequest);
  mocks.cancelScheduledNotificationAsync.mockImplementation(scheduler.cancelRequest);
  mocks.getAllScheduledNotificationsAsync.mockImplementation(scheduler.listRequests);
});

test.each([
  ["Sunday", 7, 1],
  ["Monday", 1, 2],
  ["Saturday", 6, 7],
])("%s, ISO day %i, is a weekly wall-clock trigger on day %i", async (_name, isoWeekday, weekday) => {
  await createLocalNotifications().replaceSchedule(buildSchedule([isoWeekday]));
  expect(await scheduler.listRequests()).toEqual([
    {
      identifier: expect.any(String),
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
  expect(await scheduler.listRequests()).toEqual([]);
});

describe("with a reminder on Mondays and Tuesdays", () => {
  const MONDAY = "2030-01-07";
  const launchApp = (loggedDate?: string) =>
    createLocalNotifications().replaceSchedule(buildSchedule([1, 2], loggedDate));

  test("an unchanged schedule is left alone", async () => {
    const notifications = createLocalNotifications();
    await notifications.replaceSchedule(buildSchedule([1, 2]));
    await notifications.replaceSchedule(buildSchedule([1, 2]));
    expect(mocks.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
    expect(mocks.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  });

  test("a launch while the alarm is late does not drop it", async () => {
    await launchApp();
    setLocalTime(`${MONDAY}T07:50`);
    await launchApp();
    expect(scheduler.fireAlarmsUntil(`${MONDAY}T08:05`)).toEqual([`${MONDAY} 07:05`]);
  });

  test.each(["06:30", "07:50"])("a session logged at %s skips only that day", async (time) => {
    await launchApp();
    setLocalTime(`${MONDAY}T${time}`);
    await launchApp(MONDAY);
    expect(scheduler.fireAlarmsUntil("2030-01-15T00:00")).toEqual(["2030-01-08 07:05", "2030-01-14 07:05"]);
  });

  test("after a skip, they fire at the same time for half a year with the app closed", async () => {
    await launchApp(MONDAY);
    const times = scheduler.fireAlarmsUntil("2030-07-09T00:00").map((dateTime) => dateTime.slice(-5));
    expect(times).toEqual(Array(52).fill("07:05"));
  });

  test("a launch on a later day makes them repeat without end again, once each", async () => {
    await launchApp(MONDAY);
    scheduler.fireAlarmsUntil("2030-01-09T12:00");
    setLocalTime("2030-01-09T12:00");
    await launchApp();
    expect(scheduler.fireAlarmsUntil("2031-01-08T12:00")).toHaveLength(104);
  });

  test("a late alarm in the week after a skip survives a launch", async () => {
    await launchApp(MONDAY);
    scheduler.fireAlarmsUntil("2030-01-14T07:00");
    setLocalTime("2030-01-14T07:50");
    await launchApp();
    expect(scheduler.fireAlarmsUntil("2030-01-14T08:05")).toEqual(["2030-01-14 07:05"]);
  });

  test("they follow a change of time zone", async () => {
    const notifications = createLocalNotifications();
    await notifications.replaceSchedule(buildSchedule([1, 2]));
    Settings.defaultZone = "America/New_York";
    await notifications.replaceSchedule(buildSchedule([1, 2]));
    expect(scheduler.fireAlarmsUntil(`${MONDAY}T12:00`)).toEqual([`${MONDAY} 07:05`]);
  });

  if (Platform.OS === "android") {
    test("a launch restores the alarms that a force stop cancelled", async () => {
      await launchApp();
      scheduler.forceStop();
      await launchApp();
      expect(scheduler.fireAlarmsUntil(`${MONDAY}T12:00`)).toEqual([`${MONDAY} 07:05`]);
    });
  }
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

function buildResponse(identifier: string) {
  return { notification: { request: { identifier } } };
}

test("a tap while the app is running is reported", () => {
  const listener = jest.fn();
  createLocalNotifications().subscribeToTaps(listener);
  const [emitResponse] = mocks.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(buildResponse("[]"));
  expect(listener).toHaveBeenCalledTimes(1);
});

test("the tap that launched the app is reported to the first subscriber only", () => {
  mocks.getLastNotificationResponse.mockReturnValue(buildResponse("[]"));
  mocks.clearLastNotificationResponse.mockImplementation(() =>
    mocks.getLastNotificationResponse.mockReturnValue(null),
  );
  const notifications = createLocalNotifications();
  const listeners = [jest.fn(), jest.fn()];
  for (const listener of listeners) notifications.subscribeToTaps(listener);
  expect(listeners.map((listener) => listener.mock.calls.length)).toEqual([1, 0]);
});

test("a change of language replaces the scheduled text and renames the channel", async () => {
  const notifications = createLocalNotifications();
  await notifications.replaceSchedule(buildSchedule([1]));

  setLocale("es-MX");
  await notifications.replaceSchedule(buildSchedule([1]));

  expect(await scheduler.listRequests()).toMatchObject([{ content: { title: "¿Registramos una sesión?" } }]);
  expect(mocks.setNotificationChannelAsync).toHaveBeenLastCalledWith(
    "session-reminders",
    expect.objectContaining({ name: "Recordatorios de sesión" }),
  );
});

describe("visit reminders", () => {
  function buildReminders(...statusesByTime: [time: string, status: string][]) {
    const visits = statusesByTime.map(([time, status]) => ({
      startsAt: `2030-01-07T${time}:00.000Z`,
      status,
      childFirstName: "Robin",
    }));
    return buildVisitReminders(visits as never, 30, new Date());
  }

  test("there is one for each planned start whose reminder is ahead, and it names no child", async () => {
    const reminders = buildReminders(
      ["06:10", "planned"],
      ["09:00", "planned"],
      ["09:00", "planned"],
      ["11:00", "no-show"],
    );
    await createLocalNotifications().replaceSchedule([], reminders);

    expect(await scheduler.listRequests()).toEqual([
      {
        identifier: expect.not.stringContaining("Robin"),
        content: {
          title: "A visit is coming up",
          body: expect.stringMatching(/^It starts at 9:00\sAM$/),
          sound: true,
        },
        trigger: { type: "date", channelId: "visit-reminders", date: Date.parse("2030-01-07T08:30:00Z") },
      },
    ]);
  });

  test("an empty schedule cancels them", async () => {
    const notifications = createLocalNotifications();
    await notifications.replaceSchedule([], buildReminders(["09:00", "planned"]));
    await notifications.replaceSchedule([]);

    expect(await scheduler.listRequests()).toEqual([]);
  });

  test("a tap on one is reported as a visit's", async () => {
    const notifications = createLocalNotifications();
    await notifications.replaceSchedule([], buildReminders(["09:00", "planned"]));
    const [{ identifier }] = await scheduler.listRequests();
    mocks.getLastNotificationResponse.mockReturnValue(buildResponse(identifier));
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith("visit");
  });
});
