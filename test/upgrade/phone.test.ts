import { childSchema, goalSchema } from "@inchstones/core";
import { sessionDraftSchema } from "../../mobile/src/features/sessionDraft/draftSchema";
import { getCachedChildren, getCachedGoals } from "../../mobile/src/offline/cache/cachedQueries";
import { buildDraftId } from "../../mobile/src/offline/drafts";
import { connectAndSync, setUpUpgradedPhone } from "./support/releasedPhone";
import { setUpUpgradedServer } from "./support/releasedServer";

describe.each(["format1", "format2"])("a %s phone store", (format) => {
  const upgraded = setUpUpgradedServer(format);
  const { captured, getClient } = upgraded;
  const phone = setUpUpgradedPhone(upgraded);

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
    const draft = phone.getStore().drafts.getRecord(buildDraftId(captured.childId));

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
    await connectAndSync(phone);

    const { body } = await getClient("owner").get(`/children/${captured.childId}/sessions`);
    expect(body.sessions).toContainEqual(
      expect.objectContaining({ whatHappened: "The queued session", orgId: expect.any(String) }),
    );
  });
});
