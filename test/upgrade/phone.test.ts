import { childSchema, goalSchema } from "@inchstones/core";
import { onlineManager } from "@tanstack/react-query";
import { sessionDraftSchema } from "../../mobile/src/features/sessionDraft/draftSchema";
import { getCachedChildren, getCachedGoals } from "../../mobile/src/offline/cache/cachedQueries";
import { sendOverHttp } from "../app/offline/support/fixtures";
import { launchPhone, type Phone } from "../app/offline/support/phone";
import storedPhone from "./fixtures/format1/phone.json";
import { captured, setUpUpgradedServer } from "./support/releasedServer";

const { server, getClient } = setUpUpgradedServer();
let phone: Phone;

// The updated app is first launched offline, at the time of the capture.
beforeEach(async () => {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse(captured.capturedAt));
  server.clock.resetTime();
  onlineManager.setOnline(false);
  phone = await launchPhone(server.url, (request) => sendOverHttp({ ...request, proxy: false }));
  for (const [area, items] of Object.entries(storedPhone)) {
    for (const [key, value] of Object.entries(items)) phone.hardware[area].set(key, value);
  }
  await phone.restartApp();
});

afterEach(() => {
  phone.killApp();
  jest.restoreAllMocks();
});

test("the queued session and the refused one are both there", () => {
  const records = phone
    .getQueuedSessions()
    .toSorted((a, b) => a.revision.whatHappened.localeCompare(b.revision.whatHappened));

  expect(records).toMatchObject([
    { revision: { whatHappened: "The queued session", entries: [{ value: 70 }] }, failure: null },
    {
      revision: { whatHappened: "The refused session", entries: [{ value: 40 }] },
      labels: { childName: "Robin", goals: [{ title: "Hop on one foot" }] },
      failure: { kind: "refused" },
    },
  ]);
});

test("the draft opens with its text and tally", () => {
  const [draft] = phone.getStore().drafts.records.getValue();

  expect(sessionDraftSchema.parse(draft.form)).toMatchObject({
    whatHappened: "The draft",
    entries: [{ trialOutcomes: ["independent", "independent", "missed"] }],
  });
});

test("the cached child and goals have today's fields, so that logging works offline", () => {
  const { queryClient } = phone.getStore();

  expect(childSchema.array().parse(getCachedChildren(queryClient))).toMatchObject([{ firstName: "Łucja" }]);
  expect(goalSchema.array().parse(getCachedGoals(queryClient, captured.childId))).toMatchObject([
    { title: "Stack five blocks" },
  ]);
});

test("the queued session reaches the upgraded server, credited to the clinic", async () => {
  onlineManager.setOnline(true);

  await phone.getOutbox().syncRecords();

  const { body } = await getClient("owner").get(`/children/${captured.childId}/sessions`);
  expect(body.sessions).toContainEqual(
    expect.objectContaining({ whatHappened: "The queued session", orgId: expect.any(String) }),
  );
});
