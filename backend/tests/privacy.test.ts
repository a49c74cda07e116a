import { execFileSync } from "node:child_process";
import { createClient, TEST_PASSWORD } from "../../test/support/api";
import { createFullRecord } from "./support/fullRecord";
import { setUpPostgresServer } from "./support/servers";
import { listEmptyTables } from "./support/tableChanges";

const server = setUpPostgresServer();
let record;
let privateTexts: string[];

beforeAll(async () => {
  record = await createFullRecord(server);
  privateTexts = [record.marker, "@example.com", record.child.dob, record.owner.token, TEST_PASSWORD];
});

function findPrivateTexts(content: string) {
  // pg_dump writes bytea as hex.
  return privateTexts.filter(
    (text) => content.includes(text) || content.includes(Buffer.from(text).toString("hex")),
  );
}

test("the fixture fills every table", async () => {
  expect(await listEmptyTables(server)).toEqual([]);
});

test("a database dump holds no name, email, birth date, note, password or token", () => {
  const dump = execFileSync("pg_dump", [server.databaseUrl], { encoding: "utf8" });

  expect(dump).toContain(record.child.id);
  expect(findPrivateTexts(dump)).toEqual([]);
});

test("the log holds route patterns, and no private text or child id", async () => {
  await record.owner.get(`/children/${record.child.id}/${record.marker}?name=${record.marker}`).expect(404);
  await record.owner.post("/children").type("json").send(`{"firstName": ${record.marker}`).expect(400);

  const log = server.logLines.join("");

  expect(log).toContain("/children/:id/posts");
  expect(log).not.toContain(record.child.id);
  expect(findPrivateTexts(log)).toEqual([]);
});

test("an unexpected error's message reaches neither the log nor the response", async () => {
  const cause = new Error(`invalid input: ${record.marker}`);
  const error = new Error(`Failed query\nparams: ${record.marker}\n    at ${record.marker}`, { cause });
  jest.spyOn(server.context.store.careAreas, "listCareAreas").mockRejectedValueOnce(error);

  const response = await createClient(server).get("/care-areas").expect(500);

  expect(server.logLines.join("")).toContain("privacy.test.ts");
  expect(findPrivateTexts(server.logLines.join("") + response.text)).toEqual([]);
});

test("no mail names the child", async () => {
  const recipients = [record.owner.email, record.therapist.email, record.admin.email, record.inviteeEmail];

  const messages = (await Promise.all(recipients.map(server.readMail))).flat();

  expect(messages.length).toBeGreaterThan(recipients.length);
  expect(JSON.stringify(messages)).not.toContain(record.child.firstName);
});

test.each(["", "/sessions", "/export.json"])("GET /children/:id%s forbids caching", async (path) => {
  const { headers } = await record.owner.get(`/children/${record.child.id}${path}`).expect(200);

  expect(headers["cache-control"]).toBe("no-store");
});
