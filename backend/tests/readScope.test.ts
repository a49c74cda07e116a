import { randomUUID } from "node:crypto";
import { createSessionReader } from "@inchstones/core";
import { createFamily } from "../../test/support/api";
import { getReadRule } from "../src/models/readScope";
import { matchesFilter } from "../src/models/recordFilter";
import { installTableTriggers } from "../src/models/revisionTriggers";
import { setUpPostgresServer } from "./support/servers";

const GRANTS = {
  owner: { role: "owner", access: "full", areaScope: [] },
  parent: { role: "parent", access: "full", areaScope: [] },
  viewingParent: { role: "parent", access: "viewer", areaScope: [] },
  motorParent: { role: "parent", access: "full", areaScope: ["motor"] },
  therapist: { role: "therapist", access: "full", areaScope: [] },
  sensoryTherapist: { role: "therapist", access: "full", areaScope: ["sensory"] },
  author: { role: "therapist", access: "contributor", areaScope: ["sensory"] },
};
const ALL_MEMBERS = Object.keys(GRANTS);
const MOTOR_READERS = ["owner", "parent", "viewingParent", "motorParent", "therapist"];

const server = setUpPostgresServer();
let child, goal, memberships;

beforeAll(async () => {
  ({ child, goal } = await createFamily(server));
  memberships = ALL_MEMBERS.map((userId) => ({ ...child.membership, ...GRANTS[userId], userId }));
  await server.pool.query(`
    create type sample_audience as enum ('circle', 'area', 'parents');
    create table samples (
      id uuid, child_id uuid, goal_id uuid, area_key text, author_id text, audience sample_audience)`);
});

describe.each([
  ["circle", null, ALL_MEMBERS],
  ["allAreas", null, ["owner", "parent", "viewingParent", "therapist"]],
  ["parents", null, ["owner", "parent"]],
  ["owner", null, ["owner"]],
  [{ user: "authorId" }, null, ["author"]],
  ["area", null, MOTOR_READERS],
  ["goal", null, MOTOR_READERS],
  ["audience", "circle", ALL_MEMBERS],
  ["audience", "area", [...MOTOR_READERS, "author"]],
  ["audience", "parents", ["owner", "parent", "author"]],
] as const)("a motor row with the scope %j and the audience %s", (readers, audience, expected) => {
  test("is readable by exactly its readers", () => {
    const row = { goalId: goal.id, areaKey: "motor", authorId: "author", audience };

    const allowed = memberships.filter((membership) =>
      getReadRule(readers)
        .buildFilters({ ...createSessionReader(membership, [goal]), membership })
        .some((filter) => matchesFilter(row, filter)),
    );

    expect(allowed.map(({ userId }) => userId)).toEqual(expected);
  });

  test("moves the revision of exactly its readers", async () => {
    const { revisions } = server.context.store;
    await installTableTriggers(server.pool, "samples", [readers]);
    const before = await revisions.listRevisions(memberships);

    await server.pool.query("insert into samples values ($1, $2, $3, 'motor', 'author', $4)", [
      randomUUID(),
      child.id,
      goal.id,
      audience,
    ]);

    const after = await revisions.listRevisions(memberships);
    expect(ALL_MEMBERS.filter((_member, index) => before[index] !== after[index])).toEqual(expected);
  });
});
