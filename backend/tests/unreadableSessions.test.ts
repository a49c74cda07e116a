import { buildEntry, buildSession, createFamily, syncSession } from "../../test/support/api";
import { setUpPostgresServer } from "./support/servers";
import { buildDeletion, buildEdit, buildLockedStart, readSession } from "./support/sessions";

const server = setUpPostgresServer();
let owner, child, goal;
beforeEach(async () => {
  ({ owner, child, goal } = await createFamily(server));
});

const damageRow = (tableName: string, id: string) =>
  server.pool.query(`update ${tableName} set ciphertext = ciphertext || '\\x00' where id = $1`, [id]);

describe("a session with a damaged ciphertext", () => {
  let revision;
  beforeEach(async () => {
    revision = buildSession(child.id, { entries: [buildEntry(goal.id, 50)] });
    await syncSession(owner, revision);
    await damageRow("sessions", revision.id);
  });

  test.each(["sessions", "session-details", "export.json"])(
    "is marked in %s, with its values",
    async (path) => {
      const { body } = await owner.get(`/children/${child.id}/${path}`).expect(200);

      expect(body.sessions).toMatchObject([{ unreadable: true, entries: [{ value: 50 }] }]);
    },
  );

  test("is marked in the CSV", async () => {
    expect((await owner.get(`/children/${child.id}/export.csv`).expect(200)).text).toContain("Unreadable");
  });

  test("cannot be edited", async () => {
    expect((await syncSession(owner, buildEdit(revision))).error.code).toBe("conflict");
  });

  test("can be deleted", async () => {
    expect((await syncSession(owner, buildDeletion(revision))).status).toBe("synced");
  });
});

test("a damaged addendum is marked, and its session stays readable", async () => {
  const revision = buildSession(child.id, { startedAt: buildLockedStart() });
  await syncSession(owner, revision);
  const { body } = await owner.post(`/sessions/${revision.id}/addenda`, { body: "A correction" }).expect(201);

  await damageRow("addenda", body.addendum.id);

  expect(await readSession(owner, revision.id)).toMatchObject({
    ...revision,
    addenda: [{ unreadable: true }],
  });
});

test("a damaged version is marked", async () => {
  const revision = buildSession(child.id);
  await syncSession(owner, revision);
  await syncSession(owner, buildEdit(revision));
  const { rows } = await server.pool.query("select id from session_versions where session_id = $1", [
    revision.id,
  ]);

  await damageRow("session_versions", rows[0].id);

  const { body } = await owner.get(`/sessions/${revision.id}/versions`).expect(200);
  expect(body.versions).toMatchObject([{ unreadable: true }]);
});
