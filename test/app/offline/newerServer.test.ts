import { onlineManager } from "@tanstack/react-query";
import appConfig from "../../../mobile/app.json";
import { createServerClient } from "../../../mobile/src/api/client";
import { buildQueryKey } from "../../../mobile/src/api/queries";
import { i18n } from "../../../mobile/src/i18n";
import { getFailureMessage } from "../../../mobile/src/offline/outbox/syncFailures";
import { buildEntry, createFamily } from "../../support/api";
import {
  buildSessionContent,
  createHttpError,
  loadChildren,
  saveAndSync,
  setUpPhones,
} from "./support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();
const UNKNOWN_ERROR = { code: "future-code", message: "From a newer server." };

async function setUpPhone() {
  const family = await createFamily(server);
  const phone = await signInOnNewPhone(family.owner);
  await loadChildren(phone);
  return { ...family, phone };
}

function callWithAdapter(httpAdapter) {
  return createServerClient({ apiUrl: "https://api.example", httpAdapter }).callEndpoint("getAccount", {});
}

afterEach(() => i18n.changeLanguage("en"));

test("a request names the app's version and language", async () => {
  const httpAdapter = jest.fn(async () => ({ status: 200, headers: {}, data: {} }));
  await i18n.changeLanguage("es");

  await callWithAdapter(httpAdapter);

  expect(httpAdapter.mock.calls[0][0].headers.toJSON()).toMatchObject({
    "App-Version": appConfig.expo.version,
    "Accept-Language": "es",
  });
});

test.each([
  ["an unknown code", UNKNOWN_ERROR, { message: "Update the app to see this" }],
  [
    "an unknown reason",
    { code: "unauthenticated", message: "", reason: "future" },
    { code: "unauthenticated" },
  ],
  ["a gateway's code", { code: "BadGateway", message: "" }, { code: "network" }],
])("an error with %s is recognised", async (_name, error, expected) => {
  const response = callWithAdapter((request) => Promise.reject(createHttpError(request, 401, { error })));
  await expect(response).rejects.toMatchObject(expected);
});

test("a session refused with an unknown code keeps its text after a restart", async () => {
  const { child, phone } = await setUpPhone();
  const content = buildSessionContent(child.id);
  const data = { results: [{ id: content.id, status: "refused", error: UNKNOWN_ERROR }] };
  phone.network.transport = async () => ({ status: 200, headers: {}, data });

  await saveAndSync(phone, content);
  onlineManager.setOnline(false);
  await phone.restartApp();

  const [record] = phone.getQueuedRecords();
  expect(record).toMatchObject({ revision: content, failure: { kind: "refused" } });
  expect(getFailureMessage(record.failure)).toMatch(/^Update the app to see this/);
});

test("a queued session with an entry of an unknown measure opens after a restart", async () => {
  const { child, goal, phone } = await setUpPhone();
  onlineManager.setOnline(false);
  const goalsKey = buildQueryKey(child.id, "listGoals", { params: { id: child.id } });
  phone.getStore().queryClient.setQueryData(goalsKey, { goals: [{ ...goal, measureType: "future" }] });
  const content = buildSessionContent(child.id, { entries: [buildEntry(goal.id, 1, { futureField: [1] })] });

  await phone.getQueue().saveSession(content);
  await phone.restartApp();

  expect(phone.getQueuedRecords()).toMatchObject([
    { revision: content, labels: { goals: [{ measureType: "future" }] } },
  ]);
});

test("a stored refusal follows the app's language", async () => {
  const { child, goal, phone } = await setUpPhone();
  const entries = [buildEntry(goal.id, 3, { measureType: "rating" })];
  await saveAndSync(phone, buildSessionContent(child.id, { entries }));
  await phone.restartApp();

  await i18n.changeLanguage("es");

  expect(getFailureMessage(phone.getQueuedRecords()[0].failure)).toContain("objetivo");
});

test.each([undefined, "errors.future"])(
  "a stored refusal with the key %s shows its stored message",
  (key) => {
    expect(getFailureMessage({ kind: "refused", code: "conflict", message: "As stored.", key })).toBe(
      "As stored.",
    );
  },
);
