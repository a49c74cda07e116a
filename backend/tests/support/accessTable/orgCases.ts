import { generateEmail } from "../../../../test/support/api";
import { sendEmailInvite } from "../../../../test/support/invites";
import { addOrgMember } from "../../../../test/support/orgs";
import type { AccessScenario } from "../accessScenario";
import { ADMIN, SIGNED_IN, type AccessCase } from "./accessCase";

function targetOrg(body?: object) {
  return ({ org }: AccessScenario) => ({ params: { id: org.id }, body });
}

function buildDeliveryCall({ org, lockedSession }: AccessScenario) {
  return { params: { id: org.id }, query: { month: lockedSession.startedAt.slice(0, 7) } };
}

export const ORG_CASES: AccessCase[] = [
  { endpoint: "listOrgs", allowed: SIGNED_IN },
  {
    endpoint: "createOrg",
    allowed: SIGNED_IN,
    changes: "orgs",
    buildCall: () => ({ body: { name: "New Clinic", timeZone: "UTC" } }),
  },
  { endpoint: "updateOrg", allowed: ADMIN, changes: "orgs", buildCall: targetOrg({ name: "Renamed" }) },
  {
    endpoint: "replaceLinkCode",
    allowed: ADMIN,
    changes: "orgs",
    altersScenario: true,
    buildCall: ({ org }) => ({ params: { id: org.id }, body: { replacedCode: org.linkCode } }),
  },
  { endpoint: "listOrgMembers", allowed: ADMIN, buildCall: targetOrg() },
  { endpoint: "listOrgInvites", allowed: ADMIN, buildCall: targetOrg() },
  { endpoint: "listLinkedChildren", allowed: ADMIN, buildCall: targetOrg() },
  { endpoint: "listDeliveries", allowed: ADMIN, buildCall: buildDeliveryCall },
  { endpoint: "exportDeliveries", allowed: ADMIN, buildCall: buildDeliveryCall },
  {
    endpoint: "createInvite",
    variant: "organisation",
    allowed: ADMIN,
    changes: "invites",
    buildCall: ({ org }) => ({ body: { orgId: org.id, role: "admin", email: generateEmail() } }),
  },
  {
    endpoint: "revokeInvite",
    variant: "organisation",
    allowed: ADMIN,
    changes: "invites",
    async buildCall({ server, users, org }) {
      const { id } = await sendEmailInvite(server, users.linkedAdmin, generateEmail(), {
        orgId: org.id,
        role: "admin",
      });
      return { params: { id } };
    },
  },
  {
    endpoint: "assignTherapist",
    allowed: ADMIN,
    changes: "memberships",
    async buildCall({ server, users, org, child }) {
      const therapist = await addOrgMember(server, users.linkedAdmin, org.id);
      return { params: { id: org.id }, body: { therapistId: therapist.id, childId: child.id } };
    },
  },
  {
    endpoint: "assignTherapist",
    variant: "unlinked organisation",
    allowed: [],
    buildCall: ({ otherOrg, users, child }) => ({
      params: { id: otherOrg.id },
      body: { therapistId: users.otherAdmin.id, childId: child.id },
    }),
  },
  {
    endpoint: "unassignTherapist",
    allowed: ADMIN,
    changes: "memberships",
    altersScenario: true,
    buildCall: ({ org, users, child }) => ({
      params: { id: org.id, therapistId: users.contributor.id, childId: child.id },
    }),
  },
  {
    endpoint: "updateOrgMember",
    allowed: ADMIN,
    changes: "orgMembers",
    altersScenario: true,
    buildCall: ({ org, users }) => ({
      params: { id: org.id, userId: users.contributor.id },
      body: { role: "admin" },
    }),
  },
  {
    endpoint: "removeOrgMember",
    allowed: ADMIN,
    changes: "orgMembers",
    async buildCall({ server, users, org }) {
      const therapist = await addOrgMember(server, users.linkedAdmin, org.id);
      return { params: { id: org.id, userId: therapist.id } };
    },
  },
  { endpoint: "closeOrg", allowed: ADMIN, changes: "orgs", altersScenario: true, buildCall: targetOrg() },
];
