import { BUNDLED_CARE_AREAS, type AccessEvent } from "@inchstones/core";
import {
  describeAccessEvent,
  describeAccessEventDetails,
} from "../../mobile/src/features/members/accessText";

const READER_ID = "reader-id";

function buildEvent(overrides): AccessEvent {
  return {
    actorId: "actor-id",
    displayName: "Pat",
    subjectName: "Theo",
    orgName: "Test Clinic",
    details: {},
    ...overrides,
  };
}

test.each([
  ["Pat opened the record", { type: "opened" }],
  ["You opened the record", { type: "opened", actorId: READER_ID }],
  ["You exported the record", { type: "exported", actorId: READER_ID }],
  ["Pat joined as a caregiver", { type: "member-joined", details: { role: "caregiver" } }],
  ["Pat removed a former member", { type: "member-removed", subjectName: null }],
  ["Pat assigned Theo through Test Clinic", { type: "therapist-assigned" }],
  ["Pat ended the link with an organisation", { type: "org-unlinked", orgName: null }],
])("an access event reads: %s", (expected, overrides) => {
  expect(describeAccessEvent(buildEvent(overrides), READER_ID)).toBe(expected);
});

test.each([
  [{}, undefined],
  [{ areaScope: [] }, "Shared: All areas"],
  [{ access: "viewer", areaScope: ["sensory"] }, "Can only read. Sees: Senses and comfort"],
])("the event details %j read: %s", (details, expected) => {
  expect(describeAccessEventDetails(buildEvent({ details }), BUNDLED_CARE_AREAS)).toBe(expected);
});
