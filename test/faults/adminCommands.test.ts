import { parseDatabaseSettings } from "../../backend/src/config/settings";
import { createRecordCipher, readKeyId } from "../../backend/src/models/recordCipher";
import { children } from "../../backend/src/models/schema";
import { createFullRecord } from "../../backend/tests/support/fullRecord";
import { createClient } from "../support/api";
import { generateKey, setUpDeployment } from "./support/deployment";

const deployment = setUpDeployment();
let server;

beforeAll(async () => {
  server = await deployment.startServer();
});

test("generate-keys needs no settings and prints keys that the server accepts", async () => {
  const { output } = await deployment.runAdmin(["generate-keys"], { DATA_KEYS: "", INDEX_KEY: "" });

  const keys = Object.fromEntries([...output.matchAll(/^(\w+)=(.+)$/gm)].map((match) => match.slice(1)));

  expect(parseDatabaseSettings({ DATABASE_URL: "postgres://localhost/app", ...keys }).DATA_KEYS).toHaveLength(
    1,
  );
});

describe("care areas", () => {
  test.each([
    [["add-area", "feeding", "Eating", "Feeding"], { key: "feeding", plainName: "Eating", sortOrder: 7 }],
    [["rename-area", "motor", "Moving", "Gross motor"], { key: "motor", clinicalTerm: "Gross motor" }],
    [["retire-area", "sensory"], { key: "sensory", active: false }],
    [["restore-area", "sensory"], { key: "sensory", active: true }],
  ])("%j reaches clients as a delta", async (args, expectedArea) => {
    const { version } = (await createClient(server).get("/care-areas")).body;

    await deployment.runAdmin(args);

    const { body } = await createClient(server).get(`/care-areas?since=${version}`);
    expect(body.areas).toMatchObject([expectedArea]);
  });

  test("list-areas prints each key with its names", async () => {
    const { output } = await deployment.runAdmin(["list-areas"]);

    expect(output).toMatch(/^cognitive +Thinking and learning · Cognitive$/m);
  });

  test("translate-area changes the names in one language", async () => {
    await deployment.runAdmin(["translate-area", "cognitive", "es", "Aprender", "Cognitiva"]);

    const { output } = await deployment.runAdmin(["list-areas"]);

    expect(output).toMatch(/Thinking and learning · Cognitive\n +es +Aprender · Cognitiva$/m);
  });

  test.each([
    [["translate-area", "motor", "fr", "Bouger", "Moteur"], 'Language "fr" is not one of: es'],
    [["add-area", "motor", "Moving", "Motor"], 'already has the key "motor"'],
    [["retire-area", "moter"], 'No care area has the key "moter"'],
    [["rename-area", "motor", "Unquoted", "plain", "name"], "rename-area <key> <plain-name> <clinical-term>"],
  ])("%j fails with the reason", async (args, expectedMessage) => {
    expect(await deployment.runAdmin(args)).toEqual({
      exitCode: 1,
      output: expect.stringContaining(expectedMessage),
    });
  });
});

describe("rotate-data-key", () => {
  let record;
  let newKeyId: string;
  let keyCount = 1;

  beforeAll(async () => {
    record = await createFullRecord(server);
    await server.readMail(record.inviteeEmail);
  });

  beforeEach(() => {
    newKeyId = `key${++keyCount}`;
    deployment.settings.DATA_KEYS = `${newKeyId}:${generateKey()},${deployment.settings.DATA_KEYS}`;
  });

  /** Searches the database's catalogue, not the application's schema, for ciphertext columns. */
  async function listKeyIdsInUse() {
    const { rows: tables } = await deployment.pool.query(
      "select table_name from information_schema.columns where column_name = 'ciphertext'",
    );
    const query = tables.map((table) => `select ciphertext from ${table.table_name}`).join(" union all ");
    const { rows } = await deployment.pool.query(query);
    return [...new Set(rows.map((row) => readKeyId(row.ciphertext)))];
  }

  test("an interrupted rotation resumes where it stopped", async () => {
    const lock = await deployment.holdLocks("select from posts for update");
    const interrupted = deployment.spawnEntry("admin.js", ["rotate-data-key"], {});
    await lock.waitUntilBlocking();
    await interrupted.kill("SIGKILL");
    await lock.commit();

    const { output } = await deployment.runAdmin(["rotate-data-key"]);

    expect(output).toContain("children: 0 re-encrypted");
    expect(await listKeyIdsInUse()).toEqual([newKeyId]);
  });

  test("a write that commits after the rotation read the row is kept", async () => {
    const cipher = createRecordCipher(parseDatabaseSettings(deployment.settings).DATA_KEYS);
    const ciphertext = cipher.encryptContent(children, record.child.id, {
      firstName: "Renamed",
      dob: null,
      notes: "",
    });
    const write = await deployment.holdLocks("update children set ciphertext = $1", [ciphertext]);

    const rotation = deployment.runAdmin(["rotate-data-key"]);
    await write.waitUntilBlocking();
    await write.commit();

    expect((await rotation).exitCode).toBe(0);
    expect(await deployment.countRows("select from children where ciphertext = $1", [ciphertext])).toBe(1);
  });

  test("a concurrent write with an older key makes it fail instead of reporting success", async () => {
    const [, ...olderKeys] = parseDatabaseSettings(deployment.settings).DATA_KEYS;
    const content = { firstName: "Renamed", dob: null, notes: "" };
    const ciphertext = createRecordCipher(olderKeys).encryptContent(children, record.child.id, content);
    const write = await deployment.holdLocks("update children set ciphertext = $1", [ciphertext]);

    const rotation = deployment.runAdmin(["rotate-data-key"]);
    await write.waitUntilBlocking();
    await write.commit();

    expect(await rotation).toEqual({ exitCode: 1, output: expect.stringContaining("Restart every server") });
  });

  test("a server with only the new key then serves the same record", async () => {
    const exportRecord = async (target) => {
      const client = createClient(target, record.owner.token);
      const { exportedAt, ...content } = (
        await client.get(`/children/${record.child.id}/export.json`).expect(200)
      ).body;
      return content;
    };
    const expected = await exportRecord(await deployment.startServer());

    await deployment.runAdmin(["rotate-data-key"]);

    const [newKey] = deployment.settings.DATA_KEYS.split(",");
    expect(await exportRecord(await deployment.startServer({ DATA_KEYS: newKey }))).toEqual(expected);
  });
});
