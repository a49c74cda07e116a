import fc from "fast-check";
import { getIssueText, translateToEnglish } from "../../test/support/messages";
import {
  accessSchema,
  areaChoiceSchema,
  BUNDLED_CARE_AREAS,
  canManageGoalsInArea,
  convertToAreaChoice,
  describeAreaScope,
  hasPermission,
  isAreaInScope,
  roleSchema,
} from "../src";

const PROPERTY_OPTIONS = { seed: 20260301 };
const PERMISSIONS = ["read", "logSession", "writeBoard", "manageGoals", "manageCircle"] as const;
const AREA_KEYS = BUNDLED_CARE_AREAS.map((area) => area.key);

const areaScopes = fc.subarray(AREA_KEYS);
const activeGrants = fc.record({
  role: fc.constantFrom(...roleSchema.options),
  access: fc.constantFrom(...accessSchema.options),
  areaScope: areaScopes,
  status: fc.constant("active" as const),
});
const nonOwnerGrants = activeGrants.filter(({ role }) => role !== "owner");

function listPermissions(grant) {
  return PERMISSIONS.filter((permission) => hasPermission(grant, permission));
}

function listVisibleAreas(grant) {
  return AREA_KEYS.filter((key) => isAreaInScope(grant, key));
}

function assertProperty<Value>(values: fc.Arbitrary<Value>, assertValue: (value: Value) => void) {
  fc.assert(fc.property(values, assertValue), PROPERTY_OPTIONS);
}

describe("the access rule", () => {
  test("a non-member has no permission", () => {
    expect(listPermissions(undefined)).toEqual([]);
  });

  test("a removed member has no permission", () => {
    assertProperty(activeGrants, (grant) =>
      expect(listPermissions({ ...grant, status: "removed" })).toEqual([]),
    );
  });

  test("the owner has every permission in every area", () => {
    assertProperty(activeGrants, (grant) => {
      expect(listPermissions({ ...grant, role: "owner" })).toEqual(PERMISSIONS);
      expect(listVisibleAreas({ ...grant, role: "owner" })).toEqual(AREA_KEYS);
    });
  });

  test.each([
    ["viewer", ["read"]],
    ["contributor", ["read", "logSession", "writeBoard"]],
    ["full", ["read", "logSession", "writeBoard", "manageGoals"]],
  ])("%s access gives %j, whatever the role and areas", (access, expected) => {
    assertProperty(nonOwnerGrants, (grant) =>
      expect(listPermissions({ ...grant, access })).toEqual(expected),
    );
  });

  test("a member sees exactly their areas, or all areas if the scope is empty", () => {
    assertProperty(nonOwnerGrants, (grant) => {
      expect(listVisibleAreas(grant)).toEqual(grant.areaScope.length > 0 ? grant.areaScope : AREA_KEYS);
    });
  });

  test("a member manages goals only with full access, and only in the areas that they see", () => {
    assertProperty(nonOwnerGrants, (grant) => {
      const managedAreas = AREA_KEYS.filter((key) => canManageGoalsInArea(grant, key));
      expect(managedAreas).toEqual(grant.access === "full" ? listVisibleAreas(grant) : []);
    });
  });
});

describe("area choices", () => {
  test("an empty selection is an error, not all areas", () => {
    expect(getIssueText(areaChoiceSchema.safeParse([]))).toMatch(/at least one area/);
  });

  test("an area scope survives the round trip through a form", () => {
    assertProperty(areaScopes, (areaScope) =>
      expect(areaChoiceSchema.parse(convertToAreaChoice(areaScope))).toEqual(areaScope),
    );
  });

  test.each([
    [[], "All areas"],
    [["motor", "communication"], "Talking and understanding, Moving and using hands"],
    [["feeding"], "Other"],
  ])("the scope %j is described as %j", (areaScope, expected) => {
    expect(describeAreaScope(areaScope, BUNDLED_CARE_AREAS, translateToEnglish)).toBe(expected);
  });
});
