import {
  killApp,
  launchApp,
  listServerSessions,
  network,
  openChildHome,
  pressButton,
  pressText,
  runServerCommand,
  sendToServer,
  switchConnection,
  signIn,
} from "../support/phoneApp";
import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@inchstones/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NativePicker from "@react-native-community/datetimepicker";
import androidDateDialog from "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { DeviceEventEmitter, Platform } from "react-native";

async function openSessionForm() {
  const family = await openChildHome();
  await pressText("Log session");
  return family;
}

async function saveSession() {
  await pressText("Good");
  await pressText("Save session");
}

/** Opens the date picker and has the platform's own control report `date`, or a cancellation. */
async function pickDate(date: Date | null) {
  androidDateDialog.open.mockResolvedValue(
    date
      ? { action: "dateSetAction", timestamp: date.getTime(), utcOffset: 0 }
      : { action: "dismissedAction" },
  );
  await pressButton(/^Date: /);
  if (Platform.OS === "android") return act(async () => {});
  fireEvent(screen.UNSAFE_getByType(NativePicker), "valueChange", {}, date ?? new Date(2020, 0, 1));
  await pressButton(date ? "Done" : "Close");
}

test("a date from the native picker becomes the session's date", async () => {
  const family = await openSessionForm();
  await pressText("Change the date, time or place");

  await pickDate(new Date(2026, 2, 8, 23, 30));
  await saveSession();

  await waitFor(async () => expect((await listServerSessions(family))[1].startedAt).toMatch(/^2026-03-08/));
});

test("cancelling the native picker keeps the date", async () => {
  await openSessionForm();
  await pressText("Change the date, time or place");
  const { accessibilityLabel } = (await screen.findByRole("button", { name: /^Date: / })).props;

  await pickDate(null);

  expect(screen.getByRole("button", { name: accessibilityLabel })).toBeOnTheScreen();
});

test("a session whose reply is lost in a switch from Wi-Fi to mobile data is stored once", async () => {
  const family = await openSessionForm();
  network.transport = async (request) => {
    const response = await sendToServer(request);
    if (request.url !== "/sessions/sync") return response;
    switchConnection("none");
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
  };
  await saveSession();
  await screen.findByText(/waiting to send/);

  network.transport = sendToServer;
  switchConnection("cellular");

  await waitFor(() => expect(screen.queryByText(/waiting to send/)).toBeNull());
  expect(await listServerSessions(family)).toHaveLength(2);
});

test("the timer includes the time for which the system had ended the app", async () => {
  await openSessionForm();
  await pressButton("Start timer");
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain("/draft/"));
  await killApp();
  const getRealTime = Date.now;
  const getTime = jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + 25 * MINUTE_MS);
  await runServerCommand("advanceTime", 25 * MINUTE_MS);

  launchApp();
  await pressText("Robin");
  await pressText(/^(Log|Continue) session$/);
  await pressButton("Stop timer");

  expect(screen.getByLabelText(/^Duration/)).toHaveDisplayValue(/^2[56]$/);
  getTime.mockRestore();
});

test("an edit of a group's session asks before it names another child", async () => {
  const { owner, child } = await runServerCommand("createFamily");
  const post = (path: string, body: object) => runServerCommand("sendRequest", owner, "post", path, body);
  const now = new Date().toISOString();
  const session = {
    id: randomUUID(),
    groupId: randomUUID(),
    childId: child.id,
    startedAt: now,
    updatedAt: now,
    durationMin: 30,
    locationType: "home",
    rating: 4,
    whatHappened: "Took turns.",
    entries: [],
  };
  await post("/children", { firstName: "Sam", timeZone: "UTC" });
  await post("/sessions/sync", { sessions: [session] });
  launchApp();
  await signIn(owner);
  for (const text of ["Robin", "Sessions", "Took turns."]) await pressText(text);
  await pressButton(/^Edit/);

  fireEvent.changeText(await screen.findByLabelText(/^What happened/), "Took turns with Sam.");
  await pressText("Save session");

  expect(await screen.findByText("Robin's notes mention Sam")).toBeOnTheScreen();
});

test("a missing rating is reported once", async () => {
  await openSessionForm();

  await pressText("Save session");

  expect(await screen.findAllByText("Choose how the session went overall.")).toHaveLength(1);
});

/** Opens Robin's session, and adds Sam to it. */
async function openGroupForm() {
  const { owner, child } = await runServerCommand("createFamily");
  const body = { firstName: "Sam", timeZone: "UTC" };
  const { child: sibling } = await runServerCommand("sendRequest", owner, "post", "/children", body);
  launchApp();
  await signIn(owner);
  for (const text of ["Robin", "Log session", "Group", "Sam", "Done"]) await pressText(text);
  return { owner, child, sibling };
}

test("a group can be continued without the child from whom it was opened", async () => {
  const { owner, child } = await openGroupForm();
  await pressButton("Start timer");

  await runServerCommand("sendRequest", owner, "delete", `/children/${child.id}`);
  await pressButton("Continue with the others");

  expect(await screen.findByRole("button", { name: "Pause timer" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Sam" })).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("the system's Back from Finish resumes the timer", async () => {
    await openGroupForm();
    await pressButton("Start timer");
    await pressButton("Finish");

    act(() => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(await screen.findByRole("button", { name: "Pause timer" })).toBeOnTheScreen();
  });
}

test("a group asks before it names a child who has since left the author's list", async () => {
  const { owner, sibling } = await openGroupForm();
  for (const text of ["Finish", "Good"]) await pressText(text);
  fireEvent.changeText(screen.getByLabelText(/^What happened/), "Took turns with Sam.");

  await runServerCommand("sendRequest", owner, "delete", `/children/${sibling.id}`);
  await pressText("Save session");

  expect(await screen.findByText("Robin's notes mention Sam")).toBeOnTheScreen();
});
