import { addMember, createFamily } from "../../test/support/api";
import {
  addOrgMember,
  assignTherapist,
  createAssignedFamily,
  createClinic,
  createOrg,
  joinRoster,
  linkOrg,
} from "../../test/support/orgs";
import { raceRequests } from "./support/races";
import { setUpPostgresServer } from "./support/servers";

const server = setUpPostgresServer();

/** A linked family and an assignment request that has not been sent yet. */
async function prepareAssignment() {
  const { owner, child } = await createFamily(server);
  const { admin, org, therapist } = await createClinic(server);
  await linkOrg(owner, child.id, org);
  const assignment = admin.post(`/orgs/${org.id}/assignments`, {
    therapistId: therapist.id,
    childId: child.id,
  });
  return { owner, child, admin, org, therapist, assignment };
}

test("an unlink ends an assignment that began just before it", async () => {
  const { owner, child, org, therapist, assignment } = await prepareAssignment();
  const unlink = owner.delete(`/children/${child.id}/org-links/${org.id}`);

  expect(await raceRequests(server.pool, "assignments", [assignment, unlink])).toEqual([201, 204]);

  await therapist.get(`/children/${child.id}`).expect(403);
});

test("an assignment that begins just after an unlink is refused", async () => {
  const { owner, child, org, assignment } = await prepareAssignment();
  const unlink = owner.delete(`/children/${child.id}/org-links/${org.id}`);

  expect(await raceRequests(server.pool, "org_child_links", [unlink, assignment])).toEqual([204, 403]);
});

test("a therapist who is leaving the roster cannot be assigned", async () => {
  const { org, therapist, assignment } = await prepareAssignment();
  const departure = therapist.delete(`/orgs/${org.id}/members/${therapist.id}`);

  expect(await raceRequests(server.pool, "org_members", [departure, assignment])).toEqual([204, 403]);
});

test("of the last two admins leaving at once, one stays", async () => {
  const { admin, org } = await createClinic(server);
  const secondAdmin = await addOrgMember(server, admin, org.id, { role: "admin" });
  const departures = [admin, secondAdmin].map((user) => user.delete(`/orgs/${org.id}/members/${user.id}`));

  expect(await raceRequests(server.pool, "org_members", departures)).toEqual([204, 409]);
});

test("two organisations unassigning the same therapist at once leave no access", async () => {
  const { owner, child, admin, org, therapist } = await createAssignedFamily(server);
  const secondOrg = await createOrg(admin);
  await joinRoster(server, admin, secondOrg.id, therapist);
  await linkOrg(owner, child.id, secondOrg);
  await assignTherapist(admin, secondOrg.id, therapist.id, child.id);
  const requests = [org, secondOrg].map(({ id }) =>
    admin.delete(`/orgs/${id}/assignments/${therapist.id}/${child.id}`),
  );

  await raceRequests(server.pool, "assignments", requests);

  await therapist.get(`/children/${child.id}`).expect(403);
});

test("two admins who are in the circles linked to each other's organisation can delete their accounts at once", async () => {
  const families = [await createFamily(server), await createFamily(server)];
  const deletions = [];
  for (const [index, { owner, child }] of families.entries()) {
    const admin = await addMember(server, owner, child.id);
    const otherFamily = families[1 - index];
    await linkOrg(otherFamily.owner, otherFamily.child.id, await createOrg(admin));
    deletions.push(admin.delete("/account", { confirmation: "DELETE" }));
  }

  expect(await raceRequests(server.pool, "assignments", deletions)).toEqual([200, 200]);
});
