import { unzipSync } from "fflate";
import { createFullRecord } from "../../backend/tests/support/fullRecord";
import { UNREADABLE_TEXT } from "../../backend/src/models/placeholderContent";
import { createClient, createFamily, logSession } from "../support/api";
import { buildPdf, createDocument, downloadBytes, uploadFile } from "../support/files";
import { generateKey, setUpDeployment } from "./support/deployment";

const CHILD_PATHS = [
  "",
  "/home",
  "/goals",
  "/sessions",
  "/session-details",
  "/posts",
  "/members",
  "/invites",
  "/org-links",
  "/progress",
  "/export.json",
  "/export.csv",
];

const deployment = setUpDeployment();
let server;
let record;

beforeAll(async () => {
  server = await deployment.startServer();
  record = await createFullRecord(server);
});

/** Flips a bit of the authentication tag, in one row or in all. A second call repairs the damage. */
async function toggleDamage(table: string, id?: string) {
  const { rowCount } = await deployment.pool.query(
    `update ${table} set ciphertext =
       set_byte(ciphertext, length(ciphertext) - 1, get_byte(ciphertext, length(ciphertext) - 1) # 1)
     where id = coalesce($1, id)`,
    [id],
  );
  expect(rowCount).toBeGreaterThan(0);
}

test.each(["addenda", "children", "goals", "invites", "orgs", "posts", "sessions", "users"])(
  "the whole record is served while its %s are damaged",
  async (table) => {
    await toggleDamage(table);

    const failedPaths = [];
    for (const path of CHILD_PATHS) {
      const response = await record.owner.get(`/children/${record.child.id}${path}`).catch(() => undefined);
      if (response?.status !== 200) failedPaths.push(path);
    }
    await toggleDamage(table);

    expect(failedPaths).toEqual([]);
  },
);

describe("one damaged session", () => {
  let family;
  let damaged;

  beforeAll(async () => {
    family = await createFamily(server);
    await logSession(family.owner, family.child.id, { whatHappened: "Intact" });
    damaged = await logSession(family.owner, family.child.id);
    await toggleDamage("sessions", damaged.id);
  });

  async function listSessionTexts(target) {
    const { body } = await createClient(target, family.owner.token)
      .get(`/children/${family.child.id}/session-details`)
      .expect(200);
    return body.sessions.map((session) => session.whatHappened);
  }

  test("is shown as unreadable beside the others, and named in the log", async () => {
    expect(await listSessionTexts(server)).toEqual([UNREADABLE_TEXT, "Intact"]);
    await server.waitForOutput(new RegExp(`"table":"sessions","rowId":"${damaged.id}"`));
  });

  test("is named by a key rotation, which finishes", async () => {
    const newKey = `second:${generateKey()}`;
    const rotate = (dataKeys: string[]) =>
      deployment.runAdmin(["rotate-data-key"], { DATA_KEYS: dataKeys.join() });

    const result = await rotate([newKey, deployment.settings.DATA_KEYS]);

    expect(result).toEqual({
      exitCode: 0,
      output: expect.stringContaining(`sessions: row ${damaged.id} is unreadable`),
    });
    const rotatedServer = await deployment.startServer({ DATA_KEYS: newKey });
    expect(await listSessionTexts(rotatedServer)).toEqual([UNREADABLE_TEXT, "Intact"]);
    await rotatedServer.kill("SIGTERM");
    await rotate([deployment.settings.DATA_KEYS, newKey]);
  });
});

describe("a damaged goal", () => {
  test.each([
    ["a change of its target succeeds", { target: 90 }, 200],
    ["a change of only some of its text is refused", { description: "New" }, 409],
  ])("keeps its ciphertext: %s", async (_title, changes, status) => {
    const { owner, child, goal } = await createFamily(server);
    await toggleDamage("goals", goal.id);

    await owner.patch(`/goals/${goal.id}`, changes).expect(status);

    await toggleDamage("goals", goal.id);
    expect((await owner.get(`/children/${child.id}/goals`)).body.goals).toMatchObject([
      { title: goal.title },
    ]);
  });

  test("is readable again once its title is retyped", async () => {
    const { owner, child, goal } = await createFamily(server);
    await toggleDamage("goals", goal.id);

    await owner.patch(`/goals/${goal.id}`, { title: "Retyped" }).expect(200);

    expect((await owner.get(`/children/${child.id}/goals`)).body.goals).toMatchObject([{ title: "Retyped" }]);
  });
});

describe("a file with a damaged second chunk", () => {
  let family, damagedId, intactId, chunkId;

  beforeAll(async () => {
    family = await createFamily(server);
    const { owner, child } = family;
    damagedId = await uploadFile(owner, child.id, { bytes: buildPdf("a".repeat(200_000)) });
    intactId = await uploadFile(owner, child.id, { bytes: buildPdf() });
    for (const id of [damagedId, intactId]) await createDocument(owner, child.id, { fileIds: [id] });
    const { rows } = await deployment.pool.query(
      "select id from file_chunks where file_id = $1 and position = 1",
      [damagedId],
    );
    chunkId = rows[0].id;
    await toggleDamage("file_chunks", chunkId);
  });

  test("is refused before its first byte, and the row is named in the log", async () => {
    const { body } = await family.owner.get(`/files/${damagedId}`).expect(409);

    expect(body.error.key).toBe("files.errors.damaged");
    await server.waitForOutput(new RegExp(`"table":"file_chunks","rowId":"${chunkId}"`));
  });

  test("is the only one reported as damaged", async () => {
    await family.owner.get(`/files/${damagedId}/integrity`).expect({ isDamaged: true });
    await family.owner.get(`/files/${intactId}/integrity`).expect({ isDamaged: false });
  });

  test("is listed as incomplete in a zip export, which has the other file whole", async () => {
    const entries = unzipSync(
      (await downloadBytes(family.owner, `/children/${family.child.id}/export.zip`)).body,
    );
    const readEntry = (name: string) =>
      Buffer.from(entries[Object.keys(entries).find((path) => path.includes(name))]);

    expect(readEntry("incomplete-files.txt").toString()).toContain(damagedId);
    expect(readEntry(intactId)).toEqual(buildPdf());
  });
});

test("a damaged account's change of address is refused before a code is mailed", async () => {
  const { id, password, post } = record.owner;
  await toggleDamage("users", id);

  const response = await post("/account/email", { email: "new@example.com", password });
  await toggleDamage("users", id);

  expect(response.status).toBe(409);
  expect(await server.readMail("new@example.com")).toEqual([]);
});

test("a server starts although the first user's row is damaged", async () => {
  await toggleDamage("users", record.owner.id);
  await deployment.pool.query("update users set id = id where id <> $1", [record.owner.id]);

  await createClient(await deployment.startServer(), record.owner.token)
    .get("/children")
    .expect(200);
});
