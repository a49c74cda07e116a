import "./support/nativeModules";
import { fork } from "node:child_process";
import { once } from "node:events";
import NetInfo from "@react-native-community/netinfo";
import { notifyManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { AppRegistry } from "react-native";
import { requireHttpsUrl } from "../src/api/serverUrl";
import * as accountManager from "../src/auth/accountManager";
import { sendToTestServer } from "./support/httpAdapter";

const WAIT_OPTIONS = { timeout: 20_000 };
/** A cold Jest cache compiles React Native on first use. */
const COLD_START_TIMEOUT_MS = 240_000;

let serverProcess, server, App;

const openAccountManager = jest.spyOn(accountManager, "openAccountManager");
const mockHttpAdapter = (config) => sendToTestServer(server.url, config);

jest.mock("../src/device/phone", () => ({
  createPhoneDevice: (apiUrl) => ({
    ...jest.requireActual("../src/device/phone").createPhoneDevice(apiUrl),
    httpAdapter: mockHttpAdapter,
    openSocket: () => ({ close() {} }),
  }),
}));
jest.setTimeout(COLD_START_TIMEOUT_MS);

beforeAll(async () => {
  notifyManager.setNotifyFunction(act);
  serverProcess = fork(require.resolve("./support/serverProcess"), { execArgv: ["--import", "tsx"] });
  [server] = await once(serverProcess, "message");

  process.env.EXPO_PUBLIC_API_URL = "https://api.inchstones.example";
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  require("../index");
  App = registerComponent.mock.lastCall[1]();
});

afterAll(async () => {
  // An open store would poll the stopped server, and its timer would keep Jest from exiting.
  for (const { value } of openAccountManager.mock.results)
    await (await value).state.getValue().offlineStore?.close();
  serverProcess.kill();
});

function findText(text: string | RegExp) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

async function pressText(text: string | RegExp) {
  fireEvent.press(await findText(text));
}

/** A string directly inside a View renders in a browser but is an error on a phone. */
function listBareStrings() {
  return screen
    .UNSAFE_getAllByType("View")
    .flatMap((view) => view.children.filter((child) => typeof child === "string"));
}

/** Mounts the registered root component, and signs in unless an earlier test did. */
async function launchApp() {
  render(<App />);
  await findText(/^(Sign in|Robin)$/);
  if (!screen.queryByText("Sign in")) return;
  fireEvent.changeText(screen.getByLabelText("Email"), server.email);
  fireEvent.changeText(screen.getByLabelText("Password"), server.password);
  await pressText("Sign in");
}

test("NetInfo is configured to poll no host", () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each(["http://api.inchstones.example", undefined])(
  "the release entry refuses the server address %s",
  (url) => {
    expect(() => requireHttpsUrl(url)).toThrow("must be an https URL");
  },
);

test.each([
  ["Goals", "Moving and using hands · Motor"],
  ["Sessions", "Practised at the table."],
  ["Progress", "25% of target"],
  ["Board", "Welcome to the board"],
  ["Circle", "Circle owner"],
  ["Export", "Export CSV"],
  ["Organisation", "Roster"],
  ["Account", "Sign out"],
])("the phone entry opens %s", async (destination, expectedText) => {
  await launchApp();
  await pressText("Robin");

  await pressText(destination);

  expect(await findText(expectedText)).toBeOnTheScreen();
  expect(listBareStrings()).toEqual([]);
});

test("a session logged on the phone entry reaches the server", async () => {
  await launchApp();
  await pressText("Robin");
  await pressText("Log session");

  await pressText("Independent");
  await pressText("Missed");
  await pressText("Good");
  await pressText("Save session");

  expect(await findText("50% of target")).toBeOnTheScreen();
  await waitFor(async () => {
    const { data } = await axios.get(`/children/${server.childId}/sessions`, {
      adapter: mockHttpAdapter,
      headers: { Authorization: `Bearer ${server.token}` },
    });
    expect(data.sessions[0].entries).toMatchObject([
      { value: 50, trials: { independent: 1, prompted: 0, missed: 1 } },
    ]);
  }, WAIT_OPTIONS);
});
