import { DAY_MS } from "@inchstones/core";
import { addMember, createFamily, createGoal, readSuccessBody } from "../../test/support/api";
import { createNote } from "../../test/support/notes";
import { createCheckIn, createPractice } from "../../test/support/practices";
import { signInAgain } from "../../test/support/restore";
import { getRelativeDate } from "../../test/support/schedule";
import { holdRestoredAccess } from "../src/models/restoredAccess";
import { runPoolTransaction } from "../src/models/transaction";
import { purgeExpiredData } from "../src/services/deletion/purgeService";
import { requestDeletion } from "./support/accounts";
import { setUpPostgresServer } from "./support/servers";

const ALL_MARKERS = [
  "circle",
  "motor",
  "motorCheckIn",
  "motorPractice",
  "parents",
  "sensory",
  "sensoryCheckIn",
  "sensoryPractice",
];
const PARENT = { role: "parent", access: "full" };

const server = setUpPostgresServer();

let owner, child, author, reader;

beforeEach(async () => {
  ({ owner, child } = await createFamily(server));
  author = await addMember(server, owner, child.id, PARENT);
  reader = await addMember(server, owner, child.id, PARENT);
  const createChange = (name, fields) =>
    createNote(author, child.id, { kind: "change", body: `marker:${name}`, ...fields });
  for (const audience of ["circle", "parents"]) await createChange(audience, { audience });
  for (const areaKey of ["motor", "sensory"]) {
    await createChange(areaKey, { audience: "area", areaKey });
    const goal = await createGoal(owner, child.id, { areaKey });
    const practice = await createPractice(author, child.id, goal.id, { title: `marker:${areaKey}Practice` });
    await createCheckIn(author, practice.id, { comment: `marker:${areaKey}CheckIn` });
  }
});

async function listBatchedMarkers(user) {
  const childReads = ["notes", "practices", "progress", "home"].map((resource) => ({
    route: `/children/:id/${resource}`,
    params: { id: child.id },
  }));
  const body = await readSuccessBody(user.post("/batch", { reads: [{ route: "/activity" }, ...childReads] }));
  return [...new Set(JSON.stringify(body).match(/(?<=marker:)\w+/g))].sort();
}

async function findListedChild(user) {
  return (await readSuccessBody(user.get("/children"))).children[0];
}

function changeMember(caller, membershipId, changes) {
  return readSuccessBody(caller.patch(`/children/${child.id}/members/${membershipId}`, changes));
}

test("a parent receives every record", async () => {
  expect(await listBatchedMarkers(reader)).toEqual(ALL_MARKERS);
});

test("a parent who is narrowed to one area receives only that area's and the circle's", async () => {
  await changeMember(owner, reader.membershipId, { areaScope: ["motor"] });

  expect(await listBatchedMarkers(reader)).toEqual(["circle", "motor", "motorCheckIn", "motorPractice"]);
});

test("narrowing moves the member's revision", async () => {
  const { revision } = await findListedChild(reader);

  await changeMember(owner, reader.membershipId, { access: "contributor" });

  expect((await findListedChild(reader)).revision).not.toBe(revision);
});

test("a former owner who is made a contributor loses the parents' notes", async () => {
  await owner.post(`/children/${child.id}/owner`, { membershipId: reader.membershipId }).expect(204);
  await changeMember(reader, child.membership.id, { access: "contributor" });

  expect(await listBatchedMarkers(owner)).toEqual(ALL_MARKERS.filter((marker) => marker !== "parents"));
});

test.each([
  ["is removed", () => owner.delete(`/children/${child.id}/members/${author.membershipId}`).expect(204)],
  ["is past their end date", () => changeMember(owner, author.membershipId, { endsOn: getRelativeDate(-2) })],
  ["is in a deleted child's circle", () => owner.delete(`/children/${child.id}`).expect(204)],
  [
    "is in a held circle",
    async () => {
      await runPoolTransaction(server.pool, (client) => holdRestoredAccess(client, "2030-01-07"));
      await signInAgain(server, author);
    },
  ],
])("an author who %s receives not even their own records", async (_description, endAccess) => {
  await endAccess();

  expect(await listBatchedMarkers(author)).toEqual([]);
});

test("a restored child has the same unread news", async () => {
  const { unreadCount } = await findListedChild(reader);

  await owner.delete(`/children/${child.id}`).expect(204);
  await readSuccessBody(owner.post(`/children/${child.id}/restore`));

  expect(await findListedChild(reader)).toMatchObject({ unreadCount });
});

test("a purged author's records keep their audiences", async () => {
  await changeMember(owner, reader.membershipId, { areaScope: ["sensory"] });
  await requestDeletion(author);
  server.clock.advanceTime(14 * DAY_MS);

  await purgeExpiredData(server.context);

  // The check-ins are no longer recent.
  expect(await listBatchedMarkers(reader)).toEqual(["circle", "sensory", "sensoryPractice"]);
});
