import { MINUTE_MS } from "@inchstones/core";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import mockAuthentication from "expo-local-authentication/build/ExpoLocalAuthentication";
import mockScreenCapture from "expo-screen-capture/build/ExpoScreenCapture";
import { useEffect } from "react";
import { AppState, Platform, Text } from "react-native";
import { useAccount } from "../src/auth/AccountProvider";
import { DeviceContext } from "../src/device/DeviceContext";
import { screenLock } from "../src/device/phone/screenLock";
import { runWithSystemUi } from "../src/device/systemUi";
import { createAppLock } from "../src/features/security/appLock";
import { AppLockProvider } from "../src/features/security/AppLockProvider";
import { PaletteProvider } from "../src/theme";

jest.mock("../src/auth/AccountProvider", () => ({ useAccount: jest.fn() }));
jest.mock("expo-local-authentication/build/ExpoLocalAuthentication", () => ({
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => ({
  preventScreenCapture: jest.fn(),
  allowScreenCapture: jest.fn(),
  enableAppSwitcherProtection: jest.fn(),
  disableAppSwitcherProtection: jest.fn(),
}));

const onUnmount = jest.fn();

function Draft() {
  useEffect(() => onUnmount, []);
  return <Text>A private note</Text>;
}

function answerPrompts(success: boolean) {
  mockAuthentication.authenticateAsync.mockResolvedValue({ success });
}

async function launchApp({ isEnabled = true, isSignedIn = true } = {}) {
  jest.mocked(useAccount).mockReturnValue({ credentials: isSignedIn ? {} : null });
  const device = { screenLock, storage: { getItem: async () => (isEnabled ? "true" : null) } };
  const appLock = createAppLock(device);
  render(
    <DeviceContext value={device}>
      <PaletteProvider appearance="light">
        <AppLockProvider appLock={appLock}>
          <Draft />
        </AppLockProvider>
      </PaletteProvider>
    </DeviceContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  answerPrompts(false);
  return appLock;
}

async function changeAppState(...statuses: string[]) {
  for (const status of statuses)
    await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status));
}

function isNoteShown() {
  return screen.queryByText("A private note") !== null;
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
  mockAuthentication.getEnrolledLevelAsync.mockResolvedValue(1);
  answerPrompts(true);
});

test.each([{ isEnabled: false }, { isSignedIn: false }])("with %j nothing is asked", async (options) => {
  await launchApp(options);

  await changeAppState("background", "active");

  expect(isNoteShown()).toBe(true);
  expect(mockAuthentication.authenticateAsync).not.toHaveBeenCalled();
});

test("a launch stays locked after a cancelled prompt, which does not open again by itself", async () => {
  answerPrompts(false);
  await launchApp();

  await changeAppState("inactive", "active");

  expect(isNoteShown()).toBe(false);
  expect(mockAuthentication.authenticateAsync).toHaveBeenCalledTimes(1);
});

test("leaving locks the app without unmounting it", async () => {
  await launchApp();
  await changeAppState("background", "active");
  expect(isNoteShown()).toBe(false);

  answerPrompts(true);
  await act(async () => fireEvent.press(screen.getByText("Unlock")));

  expect(isNoteShown()).toBe(true);
  expect(onUnmount).not.toHaveBeenCalled();
});

test("the app is hidden in the switcher", async () => {
  await launchApp();

  const { preventScreenCapture, enableAppSwitcherProtection } = mockScreenCapture;
  expect(
    Platform.select({ android: preventScreenCapture, ios: enableAppSwitcherProtection }),
  ).toHaveBeenCalled();
});

test.each([
  [1, true],
  [6, Platform.OS === "ios"],
])("after %i minutes in a picker, the app is open: %p", async (minuteCount, expected) => {
  await launchApp();

  await runWithSystemUi(async () => {
    await changeAppState(Platform.OS === "android" ? "background" : "inactive");
    jest.advanceTimersByTime(minuteCount * MINUTE_MS);
  });
  await changeAppState("active");

  expect(isNoteShown()).toBe(expected);
});

test("turning the lock off needs the prompt", async () => {
  const appLock = await launchApp();

  await act(() => appLock.setEnabled(false));

  expect(appLock.state.getValue().isEnabled).toBe(true);
});

test("a phone whose passcode was removed still opens", async () => {
  mockAuthentication.getEnrolledLevelAsync.mockResolvedValue(0);
  answerPrompts(false);

  await launchApp();

  expect(isNoteShown()).toBe(true);
});
