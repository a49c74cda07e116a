// The expected values were produced by release 1.0.0. Databases hold such values, so they must never be updated.
import { createSecretKey, hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { buildEntry, buildSession, createFamily, syncSession } from "../../test/support/api";
import { createRecordCipher } from "../src/models/recordCipher";
import { children } from "../src/models/schema";
import { computeKeyedHash, hashToken } from "../src/security/secrets";
import { setUpPostgresServer } from "./support/servers";

const key = createSecretKey(Buffer.alloc(32, 1));

test.each([
  ["0000_tables.sql", "70480daa7d5364b3ee52edec07cfd7b8a22b59461cf07061da78b54d36e1eb8e"],
  ["0001_functions_and_care_areas.sql", "42ba002537240901734c85269831effacb8dd940c5adc9a40199e9d68db9f322"],
])("the released migration %s is unchanged", (fileName, expectedHash) => {
  const migrationSql = readFileSync(join(__dirname, "../migrations", fileName), "utf8");

  expect(hash("sha256", migrationSql.replaceAll("\r\n", "\n"))).toBe(expectedHash);
});

test("a released ciphertext decrypts", () => {
  const ciphertext = Buffer.from(
    "Amsx3ONjFVFKSyLreGpcG1TFL+TRPqSBxTy5coYuuZmg6DTs2nKPnEkRdAFQlwLrWMlqHA==",
    "base64",
  );

  const content = createRecordCipher([{ id: "k1", key }]).decryptContent(children, {
    id: "row-1",
    ciphertext,
  });

  expect(content).toEqual({ firstName: "Robin" });
});

test("an email address has its released hash", () => {
  expect(computeKeyedHash(key, "email", "parent@example.com").toString("base64")).toBe(
    "K3xzF4qJq0exgsaK5+8e64Ex+tYUIfKU6pewBoN34DQ=",
  );
});

test("a token has its released hash", () => {
  expect(hashToken("token").toString("base64")).toBe("PEaenWxYddN6Q/NT1PiOYfz4EsZu7jRXRlpAsNpBU+A=");
});

describe("a revision's hash covers the released fields in the released order", () => {
  const server = setUpPostgresServer();
  // The fields of a session, then those of an entry. `JSON.stringify` writes them in this order.
  const hashedFields = [
    ...["id", "childId", "updatedAt", "startedAt", "durationMin", "locationType", "whatHappened", "rating"],
    ...["nextSteps", "orgId", "entries", "goalId", "value", "note", "measureType", "trials"],
  ];

  test.each([undefined, false])("when `deleted` is %s", async (deleted) => {
    const { owner, child, goal } = await createFamily(server);
    const entries = [buildEntry(goal.id, 50, { measureType: "percent", trials: null })];
    const revision = buildSession(child.id, { deleted, orgId: null, entries });
    const expectedHash = computeKeyedHash(
      server.context.indexKey,
      "revision",
      JSON.stringify(revision, hashedFields),
    );

    await syncSession(owner, revision);

    const stored = await server.context.store.sessions.findSession(revision.id);
    expect(stored.revisionHashes).toEqual([expectedHash.toString("base64url")]);
  });
});
