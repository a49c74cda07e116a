import { canEditLocalSession } from "../../mobile/src/screens/sessions/sessionAccess";

const membership = {
  userId: "me",
  role: "therapist",
  access: "contributor",
  status: "active",
  areaScope: [],
};
const session = { authorId: "me", lockedAt: "2026-11-08T12:00:00.000Z" };
const BEFORE_LOCK = new Date("2026-11-08T11:59:00.000Z");
const AFTER_LOCK = new Date("2026-11-08T12:01:00.000Z");

test("the author can edit a stored session until it locks", () => {
  expect(canEditLocalSession(membership, session, BEFORE_LOCK)).toBe(true);
  expect(canEditLocalSession(membership, session, AFTER_LOCK)).toBe(false);
});

test("an old session that never reached the server stays editable", () => {
  expect(canEditLocalSession(membership, { ...session, isNew: true }, AFTER_LOCK)).toBe(true);
});

test("a session cannot be edited while a change that lost a conflict is unresolved", () => {
  expect(canEditLocalSession(membership, { ...session, needsResolution: true }, BEFORE_LOCK)).toBe(false);
});
