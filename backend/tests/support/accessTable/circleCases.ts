import { addMember } from "../../../../test/support/api";
import { buildInvite, createQrInvite, sendEmailInvite } from "../../../../test/support/invites";
import type { AccessScenario } from "../accessScenario";
import { INVITEE, MEMBERS, OWNER, targetChild, type AccessCase } from "./accessCase";

function targetMember(name: "viewer" | "removed", body?: object) {
  return ({ child, users }: AccessScenario) => ({
    params: { id: child.id, membershipId: users[name].membershipId },
    body,
  });
}

function targetOrgLink(body?: object) {
  return ({ child, org }: AccessScenario) => ({ params: { id: child.id, orgId: org.id }, body });
}

function buildLinkCall({ child, otherOrg }: AccessScenario) {
  return { params: { id: child.id }, body: { linkCode: otherOrg.linkCode, areaScope: [] } };
}

async function buildInviteCodeCall({ server, users, child }: AccessScenario) {
  const { code } = await sendEmailInvite(server, users.owner, users.nonMember.email, buildInvite(child.id));
  return { body: { code } };
}

export const CIRCLE_CASES: AccessCase[] = [
  { endpoint: "listMembers", allowed: MEMBERS, buildCall: targetChild() },
  { endpoint: "listAccessEvents", allowed: OWNER, buildCall: targetChild() },
  {
    endpoint: "allowReassignment",
    allowed: OWNER,
    changes: "memberships",
    buildCall: targetMember("removed"),
  },
  {
    endpoint: "updateMember",
    allowed: OWNER,
    changes: "memberships",
    altersScenario: true,
    buildCall: targetMember("viewer", { access: "full" }),
  },
  {
    endpoint: "removeMember",
    allowed: OWNER,
    changes: "memberships",
    async buildCall({ server, users, child }) {
      const { membershipId } = await addMember(server, users.owner, child.id);
      return { params: { id: child.id, membershipId } };
    },
  },
  {
    endpoint: "transferOwnership",
    allowed: OWNER,
    changes: "memberships",
    altersScenario: true,
    buildCall: ({ child, users }) => ({
      params: { id: child.id },
      body: { membershipId: users.full.membershipId },
    }),
  },
  { endpoint: "listChildInvites", allowed: OWNER, buildCall: targetChild() },
  {
    endpoint: "createInvite",
    variant: "circle",
    allowed: OWNER,
    changes: "invites",
    buildCall: ({ child }) => ({ body: buildInvite(child.id) }),
  },
  {
    endpoint: "revokeInvite",
    variant: "circle",
    allowed: OWNER,
    changes: "invites",
    buildCall: async ({ users, child }) => ({
      params: { id: (await createQrInvite(users.owner, child.id)).id },
    }),
  },
  { endpoint: "previewInvite", allowed: INVITEE, buildCall: buildInviteCodeCall },
  { endpoint: "declineInvite", allowed: INVITEE, changes: "invites", buildCall: buildInviteCodeCall },
  {
    endpoint: "acceptInvite",
    allowed: INVITEE,
    changes: "memberships",
    altersScenario: true,
    buildCall: buildInviteCodeCall,
  },
  { endpoint: "listOrgLinks", allowed: OWNER, buildCall: targetChild() },
  { endpoint: "previewOrgLink", allowed: OWNER, buildCall: buildLinkCall },
  {
    endpoint: "linkOrg",
    allowed: OWNER,
    changes: "orgChildLinks",
    altersScenario: true,
    buildCall: buildLinkCall,
  },
  { endpoint: "previewLinkChange", allowed: OWNER, buildCall: targetOrgLink({ areaScope: ["sensory"] }) },
  {
    endpoint: "updateOrgLink",
    allowed: OWNER,
    changes: "orgChildLinks",
    altersScenario: true,
    buildCall: targetOrgLink({ areaScope: ["sensory"] }),
  },
  {
    endpoint: "unlinkOrg",
    allowed: OWNER,
    changes: "orgChildLinks",
    altersScenario: true,
    buildCall: targetOrgLink(),
  },
];
