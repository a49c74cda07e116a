import { isDeepStrictEqual } from "node:util";
import { endpoints, getCachePolicy } from "@inchstones/core";
import { filterAsync, keyBy } from "es-toolkit";
import {
  buildEntry,
  createClient,
  createFamily,
  createGoal,
  logSession,
  syncSession,
  buildSession,
} from "../../test/support/api";
import { holdRestoredAccess } from "../src/models/restoredAccess";
import { callEndpoint, createAccessScenario, type AccessScenario } from "./support/accessScenario";
import { ACCESS_TABLE } from "./support/accessTable";
import { MEMBERS } from "./support/accessTable/accessCase";
import { listGetCalls } from "./support/getCalls";
import { describeWithEachStore, setUpPostgresServer } from "./support/servers";

async function readRevision(user, childId: string) {
  const { body } = await user.get("/children");
  return body.children?.find(({ id }) => id === childId)?.revision;
}

/** The revision of each of `members`, and their responses to the stored GETs of the child and of `target`. */
function readMemberViews(
  { users, child, goal, lockedSession }: AccessScenario,
  target = {},
  members = MEMBERS,
) {
  const calls = listGetCalls({
    ...target,
    orgs: [],
    children: [child],
    goals: [goal],
    sessions: [lockedSession],
  }).filter(({ name, params }) => params.id && getCachePolicy(name).mode !== "notStored");
  return Promise.all(
    members.map(async (member) => {
      const responses = {};
      for (const call of calls)
        responses[call.name] = (await callEndpoint(users[member], call.name, call)).body;
      return { member, responses, revision: await readRevision(users[member], child.id) };
    }),
  );
}

describe("PostgreSQL's triggers move the revision of each member whose responses change after", () => {
  const server = setUpPostgresServer();
  let scenario: AccessScenario | undefined;

  for (const { endpoint, variant, allowed, changes, buildCall, altersScenario } of ACCESS_TABLE) {
    if (!changes) continue;
    test(variant ? `${endpoint} (${variant})` : endpoint, async () => {
      const current = scenario ?? (await createAccessScenario(server));
      scenario = altersScenario ? undefined : current;
      const call = (await buildCall?.(current)) ?? {};
      const target = { [endpoints[endpoint].path.split("/")[1]]: [{ id: call.params?.id }] };
      const viewsBefore = keyBy(await readMemberViews(current, target), ({ member }) => member);

      const { ok } = await callEndpoint(
        createClient(server, current.users[allowed[0]]?.token),
        endpoint,
        call,
      );

      const unmovedMembers = await filterAsync(
        MEMBERS,
        async (member) =>
          (await readRevision(current.users[member], current.child.id)) === viewsBefore[member].revision,
      );
      const missedChanges = (await readMemberViews(current, target, unmovedMembers)).flatMap(
        ({ member, responses }) =>
          Object.keys(responses)
            .filter((name) => !isDeepStrictEqual(responses[name], viewsBefore[member].responses[name]))
            .map((name) => `${member} ${name}`),
      );
      expect({ ok, missedChanges }).toEqual({ ok: true, missedChanges: [] });
    });
  }
});

describeWithEachStore("a child's revision", (server) => {
  describe("moves only for the readers of", () => {
    let scenario: AccessScenario;
    beforeAll(async () => (scenario = await createAccessScenario(server)));

    async function listMovedMembers(action: () => Promise<unknown>) {
      const readRevisions = () =>
        Promise.all(MEMBERS.map((member) => readRevision(scenario.users[member], scenario.child.id)));
      const before = await readRevisions();
      await action();
      const after = await readRevisions();
      return MEMBERS.filter((_member, index) => before[index] !== after[index]);
    }

    const UNSCOPED_MEMBERS = MEMBERS.filter((member) => member !== "scoped");

    test.each([
      [
        "a session",
        ({ users, child, goal }) => logSession(users.owner, child.id, { entries: [buildEntry(goal.id, 5)] }),
      ],
      [
        "an addendum",
        ({ users, lockedSession }) =>
          users.contributor.post(`/sessions/${lockedSession.id}/addenda`, { body: "More" }),
      ],
      ["a goal", ({ users, child }) => createGoal(users.owner, child.id, { areaKey: "motor" })],
    ])("%s outside a member's areas", async (_label, writeRecord) => {
      expect(await listMovedMembers(() => writeRecord(scenario))).toEqual(UNSCOPED_MEMBERS);
    });

    test("an invite", async () => {
      const invite = { childId: scenario.child.id, role: "caregiver", access: "viewer", areaScope: [] };

      expect(await listMovedMembers(() => scenario.users.owner.post("/invites", invite))).toEqual(["owner"]);
    });

    test.each([{ entries: [] }, { deleted: true }])(
      "a session before the edit %j took it out of their areas",
      async (edit) => {
        const { users, child } = scenario;
        const goal = await createGoal(users.owner, child.id, { areaKey: "communication" });
        const { id } = await logSession(users.owner, child.id, { entries: [buildEntry(goal.id, 5)] });
        server.clock.advanceTime(1000);
        const edited = buildSession(child.id, { id, updatedAt: server.clock.now().toISOString(), ...edit });

        expect(await listMovedMembers(() => syncSession(users.owner, edited))).toEqual(MEMBERS);
      },
    );

    test("another family's records", async () => {
      expect(await listMovedMembers(() => createFamily(server))).toEqual([]);
    });
  });

  test("stays as it is when members only read", async () => {
    const scenario = await createAccessScenario(server);

    expect(await readMemberViews(scenario)).toEqual(await readMemberViews(scenario));
  });
});

describe("a child's revision in PostgreSQL", () => {
  const server = setUpPostgresServer();

  test("a session is saved beside an open write, and each commit moves it", async () => {
    const { owner, child, goal } = await createFamily(server);
    const revisions = [await readRevision(owner, child.id)];
    const client = await server.pool.connect();
    try {
      await client.query("begin");
      await client.query("update goals set target = 90 where id = $1", [goal.id]);
      await logSession(owner, child.id, { entries: [buildEntry(goal.id, 5)] });
      revisions.push(await readRevision(owner, child.id));
      await client.query("commit");
    } finally {
      client.release(true);
    }
    revisions.push(await readRevision(owner, child.id));

    expect(new Set(revisions).size).toBe(3);
  });

  test("more sessions add no counters", async () => {
    const { owner, child, goal } = await createFamily(server);
    const counterCounts = new Set();
    for (let index = 0; index < 5; index += 1) {
      await logSession(owner, child.id, { entries: [buildEntry(goal.id, index)] });
      counterCounts.add((await server.pool.query("select from revision_counters")).rowCount);
    }

    expect(counterCounts.size).toBe(1);
  });

  test("a write after a restore does not repeat the revision of a write that was lost", async () => {
    const { owner, child } = await createFamily(server);
    const readStoredRevision = () => server.context.store.revisions.listRevisions([child.membership]);
    const writeChild = () =>
      server.pool.query("update children set week_start_day = 2 where owner_id = $1", [owner.id]);
    await server.pool.query("create table backup as table revision_counters");
    await writeChild();
    const lostRevision = await readStoredRevision();

    await server.pool.query("delete from revision_counters; insert into revision_counters table backup");
    await holdRestoredAccess(server.pool, "2026-01-01");
    await writeChild();

    expect(await readStoredRevision()).not.toEqual(lostRevision);
  });
});
