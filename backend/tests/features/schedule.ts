import { readSuccessBody } from "../../../test/support/api";
import { buildMemberPath } from "../../../test/support/orgs";
import {
  buildAllowance,
  buildAppointment,
  createAllowance,
  createAppointment,
  updateVisit,
} from "../../../test/support/schedule";
import type { AccessScenario, ActorName } from "../support/accessScenario";
import {
  ADMIN,
  MEMBERS,
  OWNER,
  SIGNED_IN,
  targetChild,
  type AccessCase,
} from "../support/accessTable/accessCase";
import type { Feature } from "../support/features";

const PARENTS: ActorName[] = ["owner", "full"];

const APPOINTMENT_CASES = [
  {
    variant: "credited to the organisation",
    isPrivate: false,
    allowed: [...PARENTS, "contributor", "linkedAdmin"] as ActorName[],
  },
  { variant: "private", isPrivate: true, allowed: [...PARENTS, "contributor"] as ActorName[] },
].flatMap(({ isPrivate, ...shared }): AccessCase[] => {
  const targetAppointment =
    (body?: object) =>
    async ({ users, child }: AccessScenario) => {
      const { id, date } = await createAppointment(users.owner, child.id, users.contributor.id, {
        isPrivate,
      });
      return { params: { id, date }, body };
    };
  return [
    {
      ...shared,
      endpoint: "createAppointment",
      changes: "appointments",
      buildCall: ({ users, child }) => ({
        params: { id: child.id },
        body: buildAppointment(users.contributor.id, { isPrivate }),
      }),
    },
    {
      ...shared,
      endpoint: "updateAppointment",
      changes: "appointments",
      buildCall: targetAppointment({ time: "11:00" }),
    },
    { ...shared, endpoint: "deleteAppointment", changes: "appointments", buildCall: targetAppointment() },
    {
      ...shared,
      endpoint: "updateVisit",
      changes: "visitOverrides",
      buildCall: targetAppointment({ status: "no-show" }),
    },
  ];
});

const ALLOWANCE_CASES = [
  { variant: "the family's", keeper: "owner", allowed: PARENTS },
  { variant: "the organisation's", keeper: "linkedAdmin", allowed: ADMIN },
].flatMap(({ keeper, ...shared }): AccessCase[] => {
  const targetAllowance =
    (body?: object) =>
    async ({ users, child, org }: AccessScenario) => ({
      params: { id: (await createAllowance(users[keeper], child.id, { orgId: org.id })).id },
      body,
    });
  return [
    {
      ...shared,
      endpoint: "updateAllowance",
      changes: "allowances",
      buildCall: targetAllowance({ minutes: 90 }),
    },
    { ...shared, endpoint: "deleteAllowance", changes: "allowances", buildCall: targetAllowance() },
  ];
});

export const feature: Feature = {
  async addRecords({ owner, therapist, admin, child, org, markText }) {
    const { id, date } = await createAppointment(therapist, child.id, therapist.id, { repeatWeeks: 1 });
    await updateVisit(owner, id, date, { status: "cancelled-by-family" });
    await readSuccessBody(
      owner.put(`${await buildMemberPath({ therapist, child })}/timetable`, { seesAllVisits: true }),
    );
    await createAllowance(owner, child.id, {
      name: markText("allowance.family", PARENTS),
      therapistIds: [therapist.id],
    });
    await createAllowance(admin, child.id, {
      name: markText("allowance.org", [...PARENTS, ...ADMIN]),
      orgId: org.id,
    });
  },
  accessCases: [
    { endpoint: "getSchedule", allowed: SIGNED_IN },
    {
      endpoint: "getSchedule",
      variant: "of a child",
      allowed: [...MEMBERS, ...ADMIN],
      buildCall: ({ child }) => ({ query: { childId: child.id } }),
    },
    {
      endpoint: "getSchedule",
      variant: "of an organisation",
      allowed: ADMIN,
      buildCall: ({ org }) => ({ query: { orgId: org.id } }),
    },
    { endpoint: "getTimetable", allowed: SIGNED_IN },
    { endpoint: "listAppointments", allowed: [...MEMBERS, ...ADMIN], buildCall: targetChild() },
    ...APPOINTMENT_CASES,
    {
      endpoint: "shareTimetable",
      allowed: OWNER,
      changes: "timetableShares",
      buildCall: ({ users, child }) => ({
        params: { id: child.id, membershipId: users.viewer.membershipId },
        body: { seesAllVisits: true },
      }),
    },
    { endpoint: "listAllowances", allowed: [...MEMBERS, ...ADMIN], buildCall: targetChild() },
    {
      endpoint: "listCaseloadAllowances",
      allowed: ADMIN,
      buildCall: ({ org }) => ({ params: { id: org.id } }),
    },
    {
      endpoint: "createAllowance",
      allowed: [...PARENTS, ...ADMIN],
      changes: "allowances",
      buildCall: ({ child, org }) => ({ params: { id: child.id }, body: buildAllowance({ orgId: org.id }) }),
    },
    ...ALLOWANCE_CASES,
  ],
  patchCases: {
    updateAppointment: async ({ users, child }) => ({
      params: { id: (await createAppointment(users.owner, child.id, users.contributor.id)).id },
      field: "time",
      values: ["10:00", "09:00", "11:00"],
    }),
    updateAllowance: async ({ users, child, org }) => ({
      params: { id: (await createAllowance(users.owner, child.id, { name: "Stored", orgId: org.id })).id },
      field: "name",
      values: ["Stored", "Stale", "New"],
    }),
  },
};
