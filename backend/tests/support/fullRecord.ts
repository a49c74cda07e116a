import { randomUUID } from "node:crypto";
import { DAY_MS } from "@inchstones/core";
import {
  buildEntry,
  createChild,
  createGoal,
  generateEmail,
  logSession,
  readSuccessBody,
  signUp,
  type ApiServer,
} from "../../../test/support/api";
import { addOrgMember, assignTherapist, createOrg, linkOrg } from "../../../test/support/orgs";
import { addFeatureRecords } from "./features";

/** A family and its clinic, with every kind of record. Each name and note holds `marker`, so a search finds it. */
export async function createFullRecord(server: ApiServer) {
  const marker = `marker${randomUUID().slice(0, 8)}`;
  const markText = (label: string) => `${label} ${marker}`;

  const owner = await signUp(server, { displayName: markText("Owner") });
  const child = await createChild(owner, {
    firstName: markText("Child"),
    notes: markText("Notes"),
    dob: "2019-04-23",
  });
  const goal = await createGoal(owner, child.id, {
    title: markText("Goal"),
    description: markText("Description"),
  });

  const admin = await signUp(server, { displayName: markText("Admin") });
  const org = await createOrg(admin, { name: markText("Clinic") });
  const therapist = await addOrgMember(server, admin, org.id, { displayName: markText("Therapist") });
  await linkOrg(owner, child.id, org);
  await assignTherapist(admin, org.id, therapist.id, child.id);

  const session = await logSession(therapist, child.id, {
    orgId: org.id,
    startedAt: new Date(Date.now() - 8 * DAY_MS).toISOString(),
    whatHappened: markText("What happened"),
    nextSteps: markText("Next steps"),
    entries: [buildEntry(goal.id, 50, { note: markText("Entry note") })],
  });
  await readSuccessBody(therapist.post(`/sessions/${session.id}/addenda`, { body: markText("Addendum") }));

  await addFeatureRecords({ server, owner, therapist, admin, child, goal, org, markText });

  const postsPath = `/children/${child.id}/posts`;
  const { post } = await readSuccessBody(
    therapist.post(postsPath, { id: randomUUID(), body: markText("Post") }),
  );
  const { post: reply } = await readSuccessBody(
    owner.post(postsPath, { id: randomUUID(), body: markText("Reply"), parentId: post.id }),
  );

  const inviteeEmail = generateEmail();
  const grant = { role: "caregiver", access: "viewer", areaScope: [] };
  await readSuccessBody(owner.post("/invites", { childId: child.id, email: inviteeEmail, ...grant }));

  return { marker, owner, child, goal, admin, org, therapist, session, post, reply, inviteeEmail };
}
