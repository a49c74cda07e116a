import { randomUUID } from "node:crypto";
import { defineSessionLimitTests } from "../../backend/tests/support/sessionLimitCases";
import {
  buildEntry,
  buildSession,
  createChild,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
} from "../support/api";
import { waitUntil } from "../support/wait";
import { setUpDeployment } from "./support/deployment";

const deployment = setUpDeployment();
const server = {} as Awaited<ReturnType<typeof deployment.startServer>>;
beforeAll(async () => {
  Object.assign(server, await deployment.startServer());
});

describe("session limits", () => defineSessionLimitTests(server));

test("a family's saves succeed while another family's wait for a locked goal", async () => {
  const [blockedFamily, otherFamily] = [await createFamily(server), await createFamily(server)];
  const logEntry = ({ owner, child, goal }) =>
    logSession(owner, child.id, { entries: [buildEntry(goal.id, 50)] });
  await Promise.all([blockedFamily, otherFamily].map(logEntry));
  const lock = await deployment.holdLocks("select from goals where id = $1 for update", [
    blockedFamily.goal.id,
  ]);

  // Several pairs, so that some arrive in the same turn of the server's event loop.
  const pairs = Array.from({ length: 5 }, () => [logEntry(blockedFamily), logEntry(otherFamily)]);
  await lock.waitUntilBlocking();

  await expect(Promise.all(pairs.map(([, otherSave]) => otherSave))).resolves.toHaveLength(5);
  await lock.commit();
  await Promise.all(pairs.flat());
});

test("a group's other session is stored while one waits for a locked goal", async () => {
  const { owner, goal } = await createFamily(server);
  const siblingGoal = await createGoal(owner, (await createChild(owner)).id);
  const groupId = randomUUID();
  const sessions = [goal, siblingGoal].map(({ id, childId }) =>
    buildSession(childId, { groupId, entries: [buildEntry(id, 50)] }),
  );
  const lock = await deployment.holdLocks("select from goals where id = $1 for update", [goal.id]);

  const sync = readSuccessBody(owner.post("/sessions/sync", { sessions }));
  await waitUntil(async () => (await owner.get(`/sessions/${sessions[1].id}`)).ok).finally(lock.commit);

  const expectedResult = { status: "synced", session: { groupId } };
  expect((await sync).results).toMatchObject([expectedResult, expectedResult]);
});
