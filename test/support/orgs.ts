import { createFamily, readMailedCode, readSuccessBody, signUp, type ApiServer, type TestUser } from "./api";

export async function createOrg(admin: TestUser, overrides = {}) {
  return (await readSuccessBody(admin.post("/orgs", { name: "Test Clinic", timeZone: "UTC", ...overrides })))
    .org;
}

/** Adds an existing user to the roster through an emailed invite. */
export async function joinRoster(
  server: ApiServer,
  admin: TestUser,
  orgId: string,
  user: TestUser,
  role = "therapist",
) {
  await readSuccessBody(admin.post("/invites", { orgId, role, email: user.email }));
  await readSuccessBody(user.post("/invites/accept", { code: await readMailedCode(server, user.email) }));
}

/** Signs up a new user and adds them to the roster. */
export async function addOrgMember(
  server: ApiServer,
  admin: TestUser,
  orgId: string,
  { displayName = "Test Therapist", role = "therapist" } = {},
) {
  const user = await signUp(server, { displayName });
  await joinRoster(server, admin, orgId, user, role);
  return user;
}

export async function linkOrg(
  owner: TestUser,
  childId: string,
  org: { linkCode: string },
  areaScope: string[] = [],
) {
  return (
    await readSuccessBody(owner.post(`/children/${childId}/org-links`, { linkCode: org.linkCode, areaScope }))
  ).link;
}

export async function assignTherapist(admin: TestUser, orgId: string, therapistId: string, childId: string) {
  await readSuccessBody(admin.post(`/orgs/${orgId}/assignments`, { therapistId, childId }));
}

export async function unassignTherapist(
  admin: TestUser,
  orgId: string,
  therapistId: string,
  childId: string,
) {
  await readSuccessBody(admin.delete(`/orgs/${orgId}/assignments/${therapistId}/${childId}`));
}

/** An organisation with one admin and one therapist. */
export async function createClinic(server: ApiServer, overrides = {}) {
  const admin = await signUp(server, { displayName: "Test Admin" });
  const org = await createOrg(admin, overrides);
  return { admin, org, therapist: await addOrgMember(server, admin, org.id) };
}

/** A family whose child is linked to a clinic within `areaScope`, with the clinic's therapist assigned. */
export async function createAssignedFamily(
  server: ApiServer,
  { areaScope, ...orgOverrides }: { areaScope?: string[]; name?: string; timeZone?: string } = {},
) {
  const family = await createFamily(server);
  const clinic = await createClinic(server, orgOverrides);
  await linkOrg(family.owner, family.child.id, clinic.org, areaScope);
  await assignTherapist(clinic.admin, clinic.org.id, clinic.therapist.id, family.child.id);
  return { ...family, ...clinic };
}

export function requestAssignment({ admin, org, therapist, child }) {
  return admin.post(`/orgs/${org.id}/assignments`, { therapistId: therapist.id, childId: child.id });
}

/** Assigns `therapist` to `child` through a new clinic that is linked within `areaScope`. */
export async function assignThroughNewClinic(
  server: ApiServer,
  { owner, child, therapist },
  areaScope: string[],
) {
  const { admin, org } = await createClinic(server);
  await joinRoster(server, admin, org.id, therapist);
  await linkOrg(owner, child.id, org, areaScope);
  await assignTherapist(admin, org.id, therapist.id, child.id);
  return { admin, org };
}

export async function findMembership(user: TestUser, childId: string) {
  return (await user.get(`/children/${childId}`)).body.child?.membership;
}

export async function buildMemberPath({ therapist, child }) {
  return `/children/${child.id}/members/${(await findMembership(therapist, child.id)).id}`;
}
