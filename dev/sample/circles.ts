import type { NewChild } from "@inchstones/core";
import { DateTime } from "luxon";
import { LEO_SLOTS, MAYA_SLOTS, type WeeklySlot } from "./content";
import { LEO_GOALS, MAYA_GOALS, type SampleGoal } from "./goals";
import type { SamplePeople, SamplePerson } from "./people";
import type { CreatedGoal } from "./sessions";

export interface SampleChild {
  id: string;
  goals: CreatedGoal[];
  slots: WeeklySlot[];
}

async function createChild(
  owner: SamplePerson,
  profile: NewChild,
  sampleGoals: SampleGoal[],
  slots: WeeklySlot[],
): Promise<SampleChild> {
  const { id } = (await owner.callEndpoint("createChild", {}, profile)).child;
  const goals: CreatedGoal[] = [];
  for (const sampleGoal of sampleGoals) {
    const { goal } = await owner.callEndpoint("createGoal", { id }, sampleGoal);
    goals.push({ ...sampleGoal, id: goal.id });
  }
  return { id, goals, slots };
}

async function acceptInvite(person: SamplePerson): Promise<void> {
  await person.callEndpoint("acceptInvite", {}, { code: await person.takeMailedCode() });
}

/** What waits for an answer: a nursery worker's invite, and a therapist's request. The server's clock must be current. */
export async function createRequests(
  { parent, occupational }: SamplePeople,
  child: SampleChild,
): Promise<void> {
  await occupational.callEndpoint("createAccessRequest", { id: child.id });
  await parent.callEndpoint(
    "createInvite",
    {},
    {
      childId: child.id,
      email: "nursery@example.com",
      role: "caregiver",
      access: "viewer",
      areaScope: ["communication", "daily-living"],
      endsOn: DateTime.now().plus({ months: 6 }).toISODate(),
    },
  );
}

export async function createCircles(
  people: SamplePeople,
  timeZone: string,
): Promise<{ maya: SampleChild; leo: SampleChild }> {
  const { parent, neighbour, admin, occupational } = people;
  const notes = "A made-up child in a made-up family. She loves bubbles, trains and being in charge.";
  const maya = await createChild(
    parent,
    { firstName: "Maya", dob: "2022-04-12", notes, timeZone },
    MAYA_GOALS,
    MAYA_SLOTS,
  );
  const leo = await createChild(
    neighbour,
    { firstName: "Leo", dob: null, notes: "A made-up child.", timeZone },
    LEO_GOALS,
    LEO_SLOTS,
  );

  const members = [
    { person: people.coparent, role: "parent", access: "full", areaScope: [] },
    { person: people.grandparent, role: "caregiver", access: "contributor", areaScope: [] },
    { person: people.speech, role: "therapist", access: "full", areaScope: ["communication"] },
  ] as const;
  for (const { person, role, access, areaScope } of members) {
    await parent.callEndpoint(
      "createInvite",
      {},
      {
        childId: maya.id,
        email: person.email,
        role,
        access,
        areaScope: [...areaScope],
      },
    );
    await acceptInvite(person);
  }

  await people.speech.callEndpoint("updateAccount", {}, { profession: "Speech and language therapist" });
  await occupational.callEndpoint("updateAccount", {}, { profession: "Occupational therapist" });

  const { org } = await admin.callEndpoint("createOrg", {}, { name: "Sample Street Clinic", timeZone });
  await admin.callEndpoint(
    "createInvite",
    {},
    { orgId: org.id, role: "therapist", email: occupational.email },
  );
  await acceptInvite(occupational);
  for (const [owner, child] of [
    [parent, maya],
    [neighbour, leo],
  ] as const) {
    await owner.callEndpoint("linkOrg", { id: child.id }, { linkCode: org.linkCode ?? "", areaScope: [] });
    await admin.callEndpoint(
      "assignTherapist",
      { id: org.id },
      { therapistId: occupational.id, childId: child.id },
    );
  }
  return { maya, leo };
}
