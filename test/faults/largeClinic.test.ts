import { randomUUID } from "node:crypto";
import { drizzle } from "drizzle-orm/node-postgres";
import { parseDatabaseSettings } from "../../backend/src/config/settings";
import { createRecordCipher } from "../../backend/src/models/recordCipher";
import { insertAssignments } from "../../bench/seed/caseload";
import { seedFamilies } from "../../bench/seed/families";
import { createClient, createFamily, signUp } from "../support/api";
import { addOrgMember, createOrg } from "../support/orgs";
import { waitUntil } from "../support/wait";
import { setUpDeployment } from "./support/deployment";

const CHILD_COUNT = 100;
/** More than the server has database connections. */
const POSTING_FAMILY_COUNT = 25;

const deployment = setUpDeployment();

afterEach(() => deployment.killProcesses());

async function createLargeClinic(server) {
  const { pool, settings } = deployment;
  const { DATA_KEYS, INDEX_KEY } = parseDatabaseSettings(settings);
  const orm = drizzle(pool, { casing: "snake_case" });
  const database = { orm, client: pool, cipher: createRecordCipher(DATA_KEYS), indexKey: INDEX_KEY };
  const families = await seedFamilies(database, CHILD_COUNT);
  families.sort((a, b) => a.childId.localeCompare(b.childId));
  const admin = await signUp(server);
  const org = await createOrg(admin);
  const therapist = await addOrgMember(server, admin, org.id);
  await insertAssignments(
    database,
    org.id,
    families.map(({ childId }) => ({ childId, therapistId: therapist.id })),
  );
  return { families, admin, org, therapist };
}

function countStoredMemberships(therapist) {
  return deployment.countRows("select from memberships where user_id = $1 and status = 'active'", [
    therapist.id,
  ]);
}

test("another server settles the circles that a killed one left", async () => {
  const server = await deployment.startServer();
  const { admin, org, therapist } = await createLargeClinic(server);
  await admin.delete(`/orgs/${org.id}`).expect(204);
  await server.kill("SIGKILL");

  await deployment.startServer();
  await deployment.triggerJob("settlePendingCircles");

  await waitUntil(async () => (await countStoredMemberships(therapist)) === 0);
  expect(
    await deployment.countRows("select from access_events where type = 'org-unlinked' and org_id = $1", [
      org.id,
    ]),
  ).toBe(CHILD_COUNT);
});

test.each([
  ["closing a clinic", ({ admin, org }) => admin.delete(`/orgs/${org.id}`).expect(204)],
  [
    "deleting its last admin's account",
    ({ admin }) => admin.delete("/account", { confirmation: "DELETE" }).expect(200),
  ],
  [
    "leaving its roster",
    ({ therapist, org }) => therapist.delete(`/orgs/${org.id}/members/${therapist.id}`).expect(204),
  ],
])("%s ends all access at once, though one circle is locked and others post", async (_title, sendRequest) => {
  const server = await deployment.startServer();
  const clinic = await createLargeClinic(server);
  const { families, therapist } = clinic;
  const unrelatedFamily = await createFamily(server);
  const lock = await deployment.holdLocks("select from children where id = $1 for no key update", [
    families.at(-1)!.childId,
  ]);

  try {
    await Promise.all([
      sendRequest(clinic),
      ...families
        .slice(0, POSTING_FAMILY_COUNT)
        .map(({ owner, childId }) =>
          createClient(server, owner.token)
            .post(`/children/${childId}/posts`, { id: randomUUID(), body: "Hello" })
            .expect(201),
        ),
      unrelatedFamily.owner.get("/children").expect(200),
      createClient(server).get("/health").expect(200),
    ]);

    expect((await therapist.get("/children").expect(200)).body.children).toEqual([]);
  } finally {
    await lock.commit();
  }
});
