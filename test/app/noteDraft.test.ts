import { applyDraftChanges, createNewDraft, validateDraft } from "../../mobile/src/screens/notes/noteDraft";

const child = { dob: "2022-04-12", timeZone: "UTC", membership: { role: "owner", areaScope: [] } };
const buildContext = (time: string) => ({ child, now: new Date(`2026-03-02T${time}Z`) });
const context = buildContext("14:00");
const blankDraft = createNewDraft("id", "general", context);

test("the audience follows the kind", () => {
  expect(applyDraftChanges(blankDraft, { kind: "change" }, context).fields.audience).toBe("parents");
});

test("a chosen audience outlasts a change of kind", () => {
  const draft = applyDraftChanges(blankDraft, { audience: "parents" }, context);
  expect(applyDraftChanges(draft, { kind: "win" }, context).fields.audience).toBe("parents");
});

test("a note is dated when writing began, not when the form opened", () => {
  const draft = applyDraftChanges(blankDraft, { body: "S" }, buildContext("20:00"));
  const { fields } = applyDraftChanges(draft, { body: "Slept" }, buildContext("21:00"));
  expect(fields.occurredAt).toBe("2026-03-02T20:00:00.000Z");
});

test.each(["2026-03-03T14:00:00.000Z", "2017-03-02T14:00:00.000Z"])(
  "the time %s is refused",
  (occurredAt) => {
    const draft = applyDraftChanges(blankDraft, { body: "Slept", occurredAt }, context);
    expect(validateDraft(draft, context)).toEqual({
      errors: { occurredAt: expect.stringContaining("can't be") },
    });
  },
);
