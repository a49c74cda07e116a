import "./nativeModules";
import { fork } from "node:child_process";
import { once } from "node:events";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { notifyManager } from "@tanstack/react-query";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import * as accountManager from "../../src/auth/accountManager";
import { createPhoneDevice } from "../../phoneDevice";
import { sendToTestServer } from "./httpAdapter";
import { nativeState, resetNativeState } from "./nativeState";

/** A cold Jest cache compiles React Native on first use. */
const COLD_START_TIMEOUT_MS = 240_000;

jest.setTimeout(COLD_START_TIMEOUT_MS);
configure({ asyncUtilTimeout: 20_000 });

const openAccountManager = jest.spyOn(accountManager, "openAccountManager");
const registerRootComponent = jest.fn();
let serverProcess, serverUrl;
let appProcess = { isRunning: false };

export const sendToServer = (request) => sendToTestServer(serverUrl, request);

/** Replace `transport` to lose or delay requests. */
export const network = { transport: sendToServer };

beforeAll(async () => {
  process.env.EXPO_PUBLIC_API_URL = "https://api.inchstones.example";
  notifyManager.setNotifyFunction(act);
  // If its first use were within `jest.isolateModules`, NetInfo would listen to another DeviceEventEmitter.
  await NetInfo.fetch();
  serverProcess = fork(require.resolve("./serverProcess"), { execArgv: ["--import", "tsx"] });
  serverProcess.once(
    "exit",
    (code) => code && serverProcess.emit("error", new Error(`Server exited with ${code}`)),
  );
  [serverUrl] = await once(serverProcess, "message");
});

afterEach(async () => {
  await killApp();
  switchConnection("wifi");
  resetNativeState();
  await AsyncStorage.clear();
  network.transport = sendToServer;
});

afterAll(() => serverProcess.kill());

/** Runs a command of serverProcess.ts. Await each call before the next. */
export async function runServerCommand(name: string, ...args: unknown[]) {
  serverProcess.send({ name, args });
  return (await once(serverProcess, "message"))[0];
}

/** The real phone device, with the test's network. Once its process is killed, its I/O never takes effect. */
function createTestDevice(apiUrl: string) {
  const ownProcess = (appProcess = { isRunning: true });
  const bindFunction =
    (operation) =>
    (...args) =>
      ownProcess.isRunning ? operation(...args) : new Promise(() => {});
  const bindStorage = (storage) =>
    Object.fromEntries(
      ["getItem", "setItem", "removeItem", "getAllKeys"].map((name) => [name, bindFunction(storage[name])]),
    );
  const device = createPhoneDevice(apiUrl);
  return {
    ...device,
    storage: bindStorage(device.storage),
    secrets: bindStorage(device.secrets),
    httpAdapter: bindFunction((request) => network.transport(request)),
    openSocket: () => ({ close() {} }),
  };
}

/** Evaluates the release entry, as a launch does, and mounts the component that it registers. */
export function launchApp() {
  // Only the entry is evaluated again, so that the test and the app share one copy of React.
  const [expo, app] = [jest.requireActual("expo"), jest.requireActual("../../App")];
  jest.doMock("expo", () => Object.create(expo, { registerRootComponent: { value: registerRootComponent } }));
  jest.doMock("../../App", () => app);
  jest.doMock("../../phoneDevice", () => ({ createPhoneDevice: createTestDevice }));
  jest.isolateModules(() => require("../../index"));
  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);
}

/** Ends the app without letting it save anything, as the system does. */
export async function killApp() {
  if (!appProcess.isRunning) return;
  appProcess.isRunning = false;
  if (!screen.isDetached) screen.unmount();
  // Stops the timers. It deletes nothing, because the storage no longer responds.
  void (await openAccountManager.mock.results.at(-1).value).state.getValue().offlineStore?.close();
  nativeState.initialUrl = null;
}

export async function relaunchApp() {
  await killApp();
  launchApp();
}

export function switchConnection(type: "wifi" | "cellular" | "none") {
  const isConnected = type !== "none";
  nativeState.connection = { type, isConnected, isInternetReachable: isConnected, details: {} };
  act(() => DeviceEventEmitter.emit("netInfo.networkStatusDidChange", nativeState.connection));
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

/** By its label, because dates have the same text and a tab's role differs by platform. */
export async function openTodayTab() {
  fireEvent.press(await screen.findByLabelText(/^Today(, \d+ unread)?$/));
}

export async function signIn({ email, password }) {
  fireEvent.changeText(await screen.findByLabelText("Email"), email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await pressText("Sign in");
}

/** Until then, a relaunch would open Children and not the child's home. */
function waitForStoredChild({ owner, child }) {
  const expectedKeys = [child.id, "account"].map((rowId) => `account/${owner.id}/cache/${rowId}`);
  return waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toEqual(expect.arrayContaining(expectedKeys)),
  );
}

/** Signs in as the owner of a new family, and opens the child's home. */
export async function openChildHome() {
  const family = await runServerCommand("createFamily");
  launchApp();
  await signIn(family.owner);
  await pressText("Robin");
  await waitForStoredChild(family);
  return family;
}

export async function listServerSessions({ owner, child }) {
  return (await runServerCommand("sendRequest", owner, "get", `/children/${child.id}/sessions`)).sessions;
}
