import { endpoints } from "@inchstones/core";
import { callEndpoint, createAccessScenario, type AccessScenario } from "./support/accessScenario";
import { FEATURES } from "./support/features";
import { describeWithEachStore } from "./support/servers";
import { listChangedTables } from "./support/tableChanges";

/** For each PATCH: a field's stored value, a stale value, and a new value that differs from the stored one. */
const PATCH_CASES = {
  updateAccount: ({ users }: AccessScenario) => ({
    field: "displayName",
    values: [users.owner.displayName, "Stale", "New"],
  }),
  updateChild: ({ child }) => ({
    params: { id: child.id },
    field: "notes",
    values: [child.notes, "Stale", "New"],
  }),
  updateGoal: ({ goal }) => ({
    params: { id: goal.id },
    field: "title",
    values: [goal.title, "Stale", "New"],
  }),
  updateMember: ({ users, child }) => ({
    params: { id: child.id, membershipId: users.viewer.membershipId },
    field: "access",
    values: ["viewer", "contributor", "full"],
  }),
  updateOrgLink: ({ child, org }) => ({
    params: { id: child.id, orgId: org.id },
    field: "areaScope",
    values: [[], ["sensory"], ["motor"]],
  }),
  updateOrg: ({ org }) => ({
    actor: "linkedAdmin",
    params: { id: org.id },
    field: "name",
    values: [org.name, "Stale", "New"],
  }),
  ...Object.assign({}, ...FEATURES.map(({ patchCases }) => patchCases)),
};

/** A roster role has two values, so the stored one always is the expected one or the new one. */
const ENDPOINTS_WITHOUT_CONFLICTS = ["updateOrgMember"];

test("every PATCH has a case", () => {
  const patchNames = Object.keys(endpoints).filter((name) => endpoints[name].method === "PATCH");

  expect([...Object.keys(PATCH_CASES), ...ENDPOINTS_WITHOUT_CONFLICTS].sort()).toEqual(patchNames.sort());
});

describeWithEachStore("a PATCH with `expected`", (server) => {
  let scenario: AccessScenario;
  beforeAll(async () => (scenario = await createAccessScenario(server)));

  test.each(Object.keys(PATCH_CASES))("%s applies only on top of the stored value", async (name) => {
    const { actor = "owner", params, field, values } = await PATCH_CASES[name](scenario);
    const [storedValue, staleValue, newValue] = values;
    const sendChange = (expectedValue) =>
      callEndpoint(scenario.users[actor], name, {
        params,
        body: { [field]: newValue, expected: { [field]: expectedValue } },
      });

    const tablesChangedByStaleEdit = await listChangedTables(server, async () => {
      const { body } = await sendChange(staleValue).expect(409);
      expect(body.error).toMatchObject({
        code: "edit-conflict",
        details: [{ field, currentValue: storedValue }],
      });
    });

    expect(tablesChangedByStaleEdit).toEqual([]);
    expect(await listChangedTables(server, () => sendChange(storedValue).expect(200))).not.toEqual([]);
    // A retry after a lost reply finds its own value.
    await sendChange(storedValue).expect(200);
  });
});
