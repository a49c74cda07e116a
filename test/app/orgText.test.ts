import { BUNDLED_CARE_AREAS } from "@inchstones/core";
import { describeScopeChanges, findTherapistAccess } from "../../mobile/src/features/members/orgText";

test.each([
  [["motor"], null, "Theo leaves the circle."],
  [["motor"], [], "Theo gains all areas."],
  [[], ["sensory"], "Theo loses every area except: Senses and comfort."],
  [["motor"], ["motor", "sensory"], "Theo gains: Senses and comfort."],
  [["motor", "sensory"], ["motor"], "Theo loses: Senses and comfort."],
])("a change of areas from %j to %j reads %j", (before, after, expected) => {
  expect(
    describeScopeChanges([{ userId: "", displayName: "Theo", before, after }], BUNDLED_CARE_AREAS),
  ).toContain(expected);
});

test.each([
  [false, false],
  [true, true],
])(
  "without a required second factor, an assignee with isInvitedByFamily %p has canLogSessions %p",
  (isInvitedByFamily, expected) => {
    const child = {
      therapistIds: ["sam"],
      accessExceptions: [{ therapistId: "sam", canLogSessions: true, isInvitedByFamily }],
    };

    expect(findTherapistAccess(child, { userId: "sam", lacksSecondFactor: true }).canLogSessions).toBe(
      expected,
    );
  },
);
