import { defineSessionLimitTests } from "../../backend/tests/support/sessionLimitCases";
import { buildEntry, createFamily, logSession } from "../support/api";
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
