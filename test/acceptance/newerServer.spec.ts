import type { Page, WebSocketRoute } from "@playwright/test";
import { buildEntry, createFamily, createGoal, logSession } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { getInput, getText, goBack, openChild, pressButton, signIn } from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
  expectSessionDetail,
  expectStoredSessions,
  logSessionThroughForm,
  openSession,
} from "./support/logSession";

const UPDATE_MESSAGE = "Update the app to see this";
const UNKNOWN_ERROR = { code: "future-code", message: "From a newer server." };

/** Gives every count goal a measure that the app does not know. */
function renameCountMeasure(page: Page) {
  return page.route(/\/children\/.*\/goals$/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('"measureType":"count"', '"measureType":"later"');
    await route.fulfill({ response, body });
  });
}

test("a goal of an unknown measure asks for an update, and an edit keeps its entry", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const unknownGoal = await createGoal(owner, child.id, { title: "Wait for a turn", measureType: "count" });
  const entries = [buildEntry(unknownGoal.id, 140, { note: "With a timer" }), buildEntry(goal.id, 50)];
  await logSession(owner, child.id, { entries });
  const page = await openApp();
  await renameCountMeasure(page);
  await signIn(page, owner);

  await openChild(page, child.firstName);
  await expect(getText(page, UPDATE_MESSAGE)).toBeVisible();
  await expectAccessible(page, "unknown-measure-home");
  for (const screenName of ["Goals", "Progress", "Log session", "Sessions"]) {
    await pressButton(page, screenName);
    await expect(page.getByRole("heading", { name: screenName, exact: true })).toBeVisible();
    await expect(getText(page, UPDATE_MESSAGE)).toBeVisible();
    await goBack(page);
  }

  await pressButton(page, "Sessions");
  await openSession(page, /Practised at the table/);
  await expect(getText(page, UPDATE_MESSAGE)).toBeVisible();
  await pressButton(page, "Edit session");
  await expectAccessible(page, "unknown-measure-edit");
  await getInput(page, `Value for ${goal.title}`).fill("60");
  await pressButton(page, "Save session");

  await expectSessionDetail(page);
  await expectStoredSessions(owner, child.id, [{ entries: [entries[0], { value: 60 }] }]);
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("an unknown error code asks for an update", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp();
  await page.route("**/members", async (route) =>
    route.fulfill({ response: await route.fetch(), status: 409, json: { error: UNKNOWN_ERROR } }),
  );
  await signIn(page, owner);

  await openChild(page, child.firstName, "Circle");

  await expect(getText(page, UPDATE_MESSAGE).first()).toBeVisible();
  await expect(getText(page, /reach Inchstones/)).toBeHidden();
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("a session refused with an unknown code keeps its text", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner);
  await page.route("**/sessions/sync", (route) => {
    const [{ id }] = route.request().postDataJSON().sessions;
    return route.fulfill({ json: { results: [{ id, status: "refused", error: UNKNOWN_ERROR }] } });
  });
  await openChild(page, child.firstName);

  await logSessionThroughForm(page, { whatHappened: "Waited calmly" });

  await expect(getText(page, new RegExp(UPDATE_MESSAGE)).first()).toBeVisible();
  await pressButton(page, "Open Unsent work");
  await expect(getText(page, /What happened: Waited calmly/)).toBeVisible();
});

test("an unknown socket event asks for an update", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp();
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/\/ws\?/, (socket) => {
    socket.connectToServer();
    sockets.push(socket);
  });
  await page.reload();
  await signIn(page, owner);
  await openChild(page, child.firstName, "Board");
  await expect.poll(() => sockets.length).toBeGreaterThan(0);

  sockets.at(-1).send(JSON.stringify({ type: "future.created" }));

  await expect(getText(page, UPDATE_MESSAGE)).toBeVisible();
  await expectAccessible(page, "unknown-event");
});
