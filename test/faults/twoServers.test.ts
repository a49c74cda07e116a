import { BOARD_SOCKET } from "@inchstones/core";
import journal from "../../backend/migrations/meta/_journal.json";
import { postEmailLink, requestDeletion, WRONG_CODE } from "../../backend/tests/support/accounts";
import { openBoard } from "../../backend/tests/support/boardClient";
import {
  addMember,
  buildEntry,
  buildSession,
  createChild,
  createClient,
  createFamily,
  generateEmail,
  logSession,
  readMailedCode,
  syncSession,
} from "../support/api";
import { waitUntil } from "../support/wait";
import { setUpDeployment } from "./support/deployment";

const deployment = setUpDeployment();
let servers;
let family;

beforeAll(async () => {
  servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  family = await createFamily(servers[0]);
});

function buildSessionWithEntry() {
  return buildSession(family.child.id, { entries: [buildEntry(family.goal.id, 50)] });
}

/** Starts a save on `server` and returns while its write waits inside PostgreSQL. */
async function startBlockedSave(server, session) {
  const lock = await deployment.holdLocks("select from goals for update");
  const response = createClient(server, family.owner.token)
    .post("/sessions/sync", { sessions: [session] })
    .set("Connection", "keep-alive")
    .catch((error) => error);
  await lock.waitUntilBlocking();
  return { response, unblock: lock.commit };
}

test("servers that start together apply each migration once", async () => {
  expect(await deployment.countRows("select from drizzle.__drizzle_migrations")).toBe(journal.entries.length);
});

test("the digest, purge and queue maintenance jobs are registered with cron", async () => {
  const { rows } = await deployment.pool.query(
    "select identifier from graphile_worker._private_known_crontabs",
  );

  expect(rows.map((row) => row.identifier).sort()).toEqual([
    "maintainJobQueue",
    "purgeExpiredData",
    "sendDueDigests",
    "settlePendingCircles",
  ]);
});

describe("a server killed in the middle of a write", () => {
  let acknowledged;
  let interrupted;

  beforeAll(async () => {
    const server = await deployment.startServer();
    acknowledged = await logSession(
      createClient(server, family.owner.token),
      family.child.id,
      buildSessionWithEntry(),
    );
    interrupted = buildSessionWithEntry();
    const save = await startBlockedSave(server, interrupted);
    await server.kill("SIGKILL");
    await save.unblock();
  });

  test("loses no acknowledged session", async () => {
    await family.owner.get(`/sessions/${acknowledged.id}`).expect(200, { session: acknowledged });
  });

  test("leaves no session without its entries", async () => {
    const query = "select from sessions where id not in (select session_id from goal_entries)";

    expect(await deployment.countRows(query)).toBe(0);
  });

  test("lets another server take the retry", async () => {
    const result = await syncSession(family.owner, interrupted);

    expect(result).toMatchObject({ status: "synced", session: { entries: [{ value: 50 }] } });
  });
});

describe("SIGTERM", () => {
  test("finishes the request in progress, refuses new ones and exits with 0", async () => {
    const server = await deployment.startServer();
    const save = await startBlockedSave(server, buildSessionWithEntry());

    const exit = server.kill("SIGTERM");
    await server.waitForOutput(/shutting down/);
    const lateRequest = await createClient(server)
      .get("/health")
      .catch((error) => error);
    await save.unblock();

    expect(lateRequest.code).toMatch(/^ECONN(REFUSED|RESET)$/);
    expect((await save.response).body.results[0].status).toBe("synced");
    expect((await exit).exitCode).toBe(0);
  });

  test('closes board sockets as "going away"', async () => {
    const server = await deployment.startServer();
    const board = await openBoard(server, family.owner, family.child.id);

    await server.kill("SIGTERM");

    expect(await board.closeCode).toBe(1001);
  });
});

describe("attempt limits", () => {
  test("guesses spread over both servers share one limit", async () => {
    const guess = { email: generateEmail(), code: WRONG_CODE };

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => postEmailLink(servers[index % 2], guess)),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
  });

  test("30 people behind one address each sign up after a resent code and two typos", async () => {
    const signUpWithTypos = async (server) => {
      const email = generateEmail();
      for (let count = 0; count < 2; count++) {
        await postEmailLink(server, { email }).expect(202);
        await server.readMail(email);
        await postEmailLink(server, { email, code: WRONG_CODE }).expect(400);
      }
      const code = await readMailedCode(server, email);
      return (await postEmailLink(server, { email, code, displayName: "Sam", isAdult: true })).status;
    };

    const statuses = await Promise.all(
      Array.from({ length: 30 }, (_, index) => signUpWithTypos(servers[index % 2])),
    );

    expect(statuses).toEqual(Array(30).fill(200));
  });
});

describe("account deletion", () => {
  test("closes a member's socket on the other server", async () => {
    const { owner, child } = await createFamily(servers[0]);
    const member = await addMember(servers[0], owner, child.id);
    const board = await openBoard(servers[1], member, child.id);

    await requestDeletion(owner);

    expect(await board.closeCode).toBe(BOARD_SOCKET.closeCodes.forbidden);
  });

  test("the purge job erases a child deleted 14 days ago", async () => {
    const { id } = await createChild(family.owner);
    await deployment.pool.query(
      "update children set deleted_at = now() - interval '337 hours' where id = $1",
      [id],
    );

    await deployment.triggerJob("purgeExpiredData");

    await waitUntil(
      async () => (await deployment.countRows("select from children where id = $1", [id])) === 0,
    );
    await family.owner.get(`/children/${family.child.id}`).expect(200);
  });
});
