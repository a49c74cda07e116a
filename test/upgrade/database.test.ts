import { createClient, signUp, syncSession, TEST_PASSWORD } from "../support/api";
import { readFixture, setUpUpgradedServer } from "./support/releasedServer";

const OWNER_EMAIL = "parent@example.com";

describe.each([
  { format: "format1", tableCount: 26 },
  { format: "format2", tableCount: 55 },
])("a $format database", ({ format, tableCount }) => {
  const { server, captured, dumpSql, getClient } = setUpUpgradedServer(format);
  const responses = JSON.parse(readFixture(format, "responses.json"));

  // The dump omits graphile-worker's schema, so the queued mail's job is added as the release added it.
  beforeAll(() =>
    server.pool.query(
      "select graphile_worker.add_job('sendMail', json_build_object('id', id)) from outgoing_mail",
    ),
  );

  test("the fixture fills every table", () => {
    const tableNames = [...dumpSql.matchAll(/CREATE TABLE (\S+)/g)].map(([, name]) => name);

    expect(tableNames).toHaveLength(tableCount);
    expect(tableNames.filter((name) => !dumpSql.includes(`INSERT INTO ${name} `))).toEqual([]);
  });

  test.each(responses)("$user reads $path as the release returned it", async ({ user, path, body }) => {
    const response = await getClient(user).get(path).expect(200);

    expect(response.body).toMatchObject(body);
  });

  test("a queued mail is sent", async () => {
    expect(await server.readMail(OWNER_EMAIL)).toMatchObject([{ subject: "New posts in Inchstones" }]);
  });

  test("a password signs in", () =>
    createClient(server).post("/auth/signin", { email: OWNER_EMAIL, password: TEST_PASSWORD }).expect(200));

  test("a mailed code signs in", () =>
    createClient(server)
      .post("/auth/email-link", { email: OWNER_EMAIL, code: captured.signInCode })
      .expect(200));

  test("a pending invite can be accepted", async () => {
    const invitee = await signUp(server);

    await invitee
      .post("/invites/accept", { code: captured.inviteCode })
      .expect(200, { childId: captured.childId, orgId: null });
  });

  test("a replay of an applied revision is recognised", async () => {
    expect(await syncSession(getClient("therapist"), captured.appliedRevision)).toMatchObject({
      status: "synced",
    });
  });
});
