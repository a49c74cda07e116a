import { z } from "zod";
import { endpoints, entryInputSchema, sessionRevisionSchema, type Endpoint } from "../src";

const ID = "00000000-0000-4000-8000-000000000001";
const INSTANT = "2026-03-31T09:30:00Z";
const GOAL = { areaKey: "motor", title: "Stack blocks", measureType: "percent", baseline: 20, target: 80 };
const INVITE = { childId: ID, role: "parent", access: "full", areaScope: ["motor"] };
const SESSION = {
  id: ID,
  childId: ID,
  startedAt: INSTANT,
  updatedAt: INSTANT,
  durationMin: 30,
  locationType: "home",
  rating: 4,
};

describe.each([null, ""])("the value %j", (blankValue) => {
  test.each([
    [["dob", "notes", "id"], endpoints.createChild.body, { firstName: "Robin", timeZone: "UTC" }],
    [["description", "targetDate"], endpoints.createGoal.body, GOAL],
    [["whatHappened", "nextSteps", "orgId"], sessionRevisionSchema, SESSION],
    [["note", "measureType"], entryInputSchema, { id: ID, goalId: ID, value: 50 }],
    [["voidEntryIds"], endpoints.createAddendum.body, { body: "Correction" }],
    [["parentId"], endpoints.createPost.body, { id: ID, body: "Hello" }],
    [["code", "displayName"], endpoints.signInWithEmailLink.body, { email: "name@example.com" }],
  ])("in the optional fields %j is the same as omitting them", (fieldNames, schema, input) => {
    const blankFields = Object.fromEntries(fieldNames.map((name) => [name, blankValue]));

    expect(schema.parse({ ...input, ...blankFields })).toEqual(schema.parse(input));
  });

  test("clears an optional field in an update", () => {
    expect(endpoints.updateChild.body.parse({ dob: blankValue })).toStrictEqual({ dob: null });
  });

  test("is refused as an invite's areaScope", () => {
    expect(endpoints.createInvite.body.safeParse({ ...INVITE, areaScope: blankValue }).success).toBe(false);
  });
});

function listUnboundedArrays(jsonSchema): object[] {
  if (typeof jsonSchema !== "object" || jsonSchema === null) return [];
  if (jsonSchema.type === "array" && !jsonSchema.maxItems) return [jsonSchema];
  return Object.values(jsonSchema).flatMap(listUnboundedArrays);
}

// Without a maximum, zod builds an issue for every item, which takes seconds for a body of 1 MB.
test("every array in a request has a maximum length", () => {
  const bodySchemas = Object.values<Endpoint>(endpoints).flatMap(({ body }) => body ?? []);
  const jsonSchemas = [...bodySchemas, sessionRevisionSchema].map((schema) =>
    z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }),
  );

  expect(jsonSchemas.flatMap(listUnboundedArrays)).toEqual([]);
});
