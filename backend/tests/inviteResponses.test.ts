import { DAY_MS, LIMITS, MINUTE_MS } from "@inchstones/core";
import {
  addMember,
  createChild,
  createFamily,
  generateEmail,
  signUp,
  signUpUnconfirmed,
} from "../../test/support/api";
import { buildInvite, createQrInvite, sendEmailInvite } from "../../test/support/invites";
import { addOrgMember, createClinic, createOrg } from "../../test/support/orgs";
import { describeWithEachStore } from "./support/servers";

const CODE_PATHS = ["/invites/preview", "/invites/accept", "/invites/decline"];

/** Asserts that preview, accept and decline all refuse `code` with `errorCode`. */
async function expectCodeRefused(user, code, errorCode, paths = CODE_PATHS) {
  for (const path of paths) {
    const { body } = await user.post(path, { code });
    expect({ path, errorCode: body.error?.code }).toEqual({ path, errorCode });
  }
}

describeWithEachStore("responding to invites", (server) => {
  let owner, child, invitee;

  beforeEach(async () => {
    ({ owner, child } = await createFamily(server));
    invitee = await signUp(server, { displayName: "Test Invitee" });
  });

  async function getMembership() {
    return (await invitee.get(`/children/${child.id}`)).body.child.membership;
  }

  test("a preview shows only the child's first name, the inviter and the offered access", async () => {
    const { code } = await createQrInvite(owner, child.id);

    const { body } = await invitee.post("/invites/preview", { code }).expect(200);

    expect(body.invite).toEqual({
      childFirstName: child.firstName,
      orgName: null,
      endsOn: null,
      inviterName: owner.displayName,
      inviterRole: "owner",
      role: "caregiver",
      access: "viewer",
      areaScope: [],
    });
  });

  test("accepting grants the invite's role, access and areas", async () => {
    const grant = { role: "therapist", access: "full", areaScope: ["motor"] };
    const { code } = await createQrInvite(owner, child.id, grant);

    await invitee.post("/invites/accept", { code }).expect(200, { childId: child.id, orgId: null });

    const { body } = await invitee.get(`/children/${child.id}`).expect(200);
    expect(body.child.membership).toMatchObject({ ...grant, status: "active", addedBy: owner.id });
  });

  test("a code may be typed in lower case, with separators and look-alike letters", async () => {
    const { code } = await createQrInvite(owner, child.id);
    const typedCode = [...code.toLowerCase().replaceAll("0", "o").replaceAll("1", "l")].join(" -");

    await invitee.post("/invites/accept", { code: typedCode }).expect(200);
  });

  test("the owner is mailed who joined, without the child's name", async () => {
    const { code } = await createQrInvite(owner, child.id);

    await invitee.post("/invites/accept", { code }).expect(200);

    const mail = JSON.stringify((await server.readMail(owner.email)).at(-1));
    expect(mail).toContain(`Test Invitee (${invitee.email})`);
    expect(mail).not.toContain(child.firstName);
  });

  test("accepting an emailed invite confirms the address", async () => {
    const user = await signUpUnconfirmed(server);
    const { code } = await sendEmailInvite(server, owner, user.email, buildInvite(child.id));

    await user.post("/invites/accept", { code }).expect(200);

    expect((await user.get("/account")).body.user.emailConfirmed).toBe(true);
  });

  test("accepting revokes the member's other invites to that circle", async () => {
    await sendEmailInvite(server, owner, invitee.email, buildInvite(child.id));
    const { code } = await createQrInvite(owner, child.id);

    await invitee.post("/invites/accept", { code }).expect(200);

    await owner.get(`/children/${child.id}/invites`).expect(200, { invites: [] });
  });

  test("a QR code needs a confirmed address", async () => {
    const { code } = await createQrInvite(owner, child.id);

    await expectCodeRefused(await signUpUnconfirmed(server), code, "email-unconfirmed");
  });

  test("an emailed code works only for the account with that address", async () => {
    const { code } = await sendEmailInvite(server, owner, generateEmail(), buildInvite(child.id));

    await expectCodeRefused(invitee, code, "invite-wrong-address");
  });

  test("an unknown code is refused", async () => {
    await expectCodeRefused(invitee, "ABCD-2345", "invalid-code");
  });

  test("an invite can be accepted only once", async () => {
    const { code } = await createQrInvite(owner, child.id);
    await invitee.post("/invites/accept", { code }).expect(200);

    await expectCodeRefused(await signUp(server), code, "invite-used");
  });

  test("declining uses up the invite and grants nothing", async () => {
    const { code } = await createQrInvite(owner, child.id);

    await invitee.post("/invites/decline", { code }).expect(204);

    await expectCodeRefused(await signUp(server), code, "invite-used");
    await expectCodeRefused(invitee, code, "invite-used", ["/invites/preview", "/invites/accept"]);
    await invitee.get(`/children/${child.id}`).expect(403);
  });

  test("a repeated decline succeeds", async () => {
    const { code } = await createQrInvite(owner, child.id);
    await invitee.post("/invites/decline", { code }).expect(204);

    await invitee.post("/invites/decline", { code }).expect(204);
  });

  test("a repeated acceptance succeeds, and does not undo the owner's narrowing", async () => {
    const { code } = await createQrInvite(owner, child.id, { access: "full" });
    await invitee.post("/invites/accept", { code }).expect(200);
    await owner.patch(`/children/${child.id}/members/${(await getMembership()).id}`, { access: "viewer" });

    await invitee.post("/invites/accept", { code }).expect(200, { childId: child.id, orgId: null });

    expect((await getMembership()).access).toBe("viewer");
  });

  test("a removed member cannot return by repeating their acceptance", async () => {
    const { code } = await createQrInvite(owner, child.id);
    await invitee.post("/invites/accept", { code }).expect(200);
    await owner.delete(`/children/${child.id}/members/${(await getMembership()).id}`).expect(204);

    await expectCodeRefused(invitee, code, "invite-used");
  });

  test("a newer invite to the same address withdraws the older, wider one", async () => {
    const older = await sendEmailInvite(
      server,
      owner,
      invitee.email,
      buildInvite(child.id, { access: "full" }),
    );
    const grant = { access: "viewer", areaScope: ["motor"] };

    const { code } = await sendEmailInvite(server, owner, invitee.email, buildInvite(child.id, grant));

    await expectCodeRefused(invitee, older.code, "invite-revoked");
    await invitee.post("/invites/accept", { code }).expect(200);
    expect(await getMembership()).toMatchObject(grant);
  });

  test("a newer organisation invite withdraws the older one", async () => {
    const { admin, org } = await createClinic(server);
    const { code } = await sendEmailInvite(server, admin, invitee.email, { orgId: org.id, role: "admin" });

    await sendEmailInvite(server, admin, invitee.email, { orgId: org.id, role: "therapist" });

    await expectCodeRefused(invitee, code, "invite-revoked");
  });

  test("an invite to another circle withdraws nothing", async () => {
    const { code } = await sendEmailInvite(server, owner, invitee.email, buildInvite(child.id));

    await sendEmailInvite(server, owner, invitee.email, buildInvite((await createChild(owner)).id));

    await invitee.post("/invites/accept", { code }).expect(200);
  });

  describe("at a limit", () => {
    afterEach(() => jest.restoreAllMocks());

    async function expectLimitReached(limitName, code) {
      jest.replaceProperty(LIMITS, limitName, 1);
      expect((await invitee.post("/invites/accept", { code }).expect(409)).body.error.code).toBe(
        "limit-reached",
      );
      await invitee.post("/invites/preview", { code }).expect(200);
    }

    test.each(["membersPerCircle", "circlesPerAccount"])(
      "%s refuses, and the invite stays",
      async (limitName) => {
        await createChild(invitee);

        await expectLimitReached(limitName, (await createQrInvite(owner, child.id)).code);
      },
    );

    test.each(["membersPerOrg", "orgsPerAccount"])("%s refuses, and the invite stays", async (limitName) => {
      await createOrg(invitee);
      const input = { orgId: (await createOrg(owner)).id, role: "therapist" };

      await expectLimitReached(limitName, (await sendEmailInvite(server, owner, invitee.email, input)).code);
    });
  });

  test("an invite expires after 7 days", async () => {
    const { code } = await createQrInvite(owner, child.id);
    server.clock.advanceTime(7 * DAY_MS - MINUTE_MS);
    await invitee.post("/invites/preview", { code }).expect(200);

    server.clock.advanceTime(MINUTE_MS);

    await expectCodeRefused(invitee, code, "invite-expired");
  });

  test("a revoked invite is refused", async () => {
    const { id, code } = await createQrInvite(owner, child.id);
    await owner.delete(`/invites/${id}`).expect(204);

    await expectCodeRefused(invitee, code, "invite-revoked");
  });

  test("an invite to a deleted child is refused", async () => {
    const { code } = await createQrInvite(owner, child.id);
    await owner.delete(`/children/${child.id}`).expect(204);

    await expectCodeRefused(invitee, code, "invite-revoked");
  });

  test("a member cannot widen their access with another invite", async () => {
    const viewer = await addMember(server, owner, child.id, { access: "viewer" });
    const { code } = await createQrInvite(owner, child.id, { access: "full" });

    await expectCodeRefused(viewer, code, "already-member");
  });

  test("a removed member cannot return with a QR invite from before their removal", async () => {
    const { code } = await createQrInvite(owner, child.id);
    const member = await addMember(server, owner, child.id);
    await owner.delete(`/children/${child.id}/members/${member.membershipId}`).expect(204);

    await expectCodeRefused(member, code, "invite-revoked");
  });

  test("a removed member returns with the access of a new invite", async () => {
    const member = await addMember(server, owner, child.id, { access: "full" });
    await owner.delete(`/children/${child.id}/members/${member.membershipId}`).expect(204);
    const grant = { access: "viewer", areaScope: ["sensory"] };
    const { code } = await createQrInvite(owner, child.id, grant);

    await member.post("/invites/accept", { code }).expect(200);

    expect((await member.get(`/children/${child.id}`)).body.child.membership).toMatchObject(grant);
  });

  test("accepting an organisation invite joins its roster in the invited role", async () => {
    const { admin, org } = await createClinic(server);
    const { code } = await sendEmailInvite(server, admin, invitee.email, {
      orgId: org.id,
      role: "therapist",
    });

    await invitee.post("/invites/accept", { code }).expect(200, { childId: null, orgId: org.id });

    expect((await invitee.get("/orgs")).body.orgs).toMatchObject([{ id: org.id, role: "therapist" }]);
  });

  test("an organisation invite is refused once its sender is no longer an admin", async () => {
    const { admin, org } = await createClinic(server);
    const sender = await addOrgMember(server, admin, org.id, { role: "admin" });
    const { code } = await sendEmailInvite(server, sender, invitee.email, { orgId: org.id, role: "admin" });
    await admin.patch(`/orgs/${org.id}/members/${sender.id}`, { role: "therapist" });

    await expectCodeRefused(invitee, code, "invite-revoked");
  });
});

describeWithEachStore(
  "the invite code limit",
  (server) => {
    test("ten wrong codes across preview, accept and decline block a valid code too", async () => {
      const { owner, child } = await createFamily(server);
      const { code } = await createQrInvite(owner, child.id);
      const user = await signUp(server);

      for (let index = 0; index < 10; index++) {
        await user.post(CODE_PATHS[index % CODE_PATHS.length], { code: "ABCD-2345" }).expect(400);
      }

      await expectCodeRefused(user, code, "rate-limited");
    });
  },
  { rateLimitScale: 1 },
);
