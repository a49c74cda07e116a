import { DAY_MS, MINUTE_MS } from "@inchstones/core";
import {
  addMember,
  createChild,
  createFamily,
  logSession,
  readMailedCode,
  signUp,
  signUpUnconfirmed,
} from "../../test/support/api";
import { addOrgMember, createAssignedFamily, createClinic } from "../../test/support/orgs";
import {
  postEmailLink,
  requestDeletion,
  requestSignInCode,
  signIn,
  signInByEmailLink,
  signInOnAnotherDevice,
} from "./support/accounts";
import { createFullRecord } from "./support/fullRecord";
import { describeWithEachStore } from "./support/servers";

const VIEWER_GRANT = { role: "caregiver", access: "viewer", areaScope: [] };

describeWithEachStore("account deletion", (server) => {
  async function getPreview(user) {
    return (await user.get("/account/deletion-preview").expect(200)).body;
  }

  function cancelDeletion(user) {
    return signInByEmailLink(server, user.email, { cancelDeletion: true });
  }

  async function readLastMail({ email }) {
    return (await server.readMail(email)).at(-1).text;
  }

  /** A therapist with one pinned post in the owner's circle. */
  async function createRecordWithPin() {
    const record = await createFullRecord(server);
    await record.owner.patch(`/posts/${record.post.id}`, { pinned: true }).expect(200);
    return record;
  }

  describe("preview", () => {
    test("only posts in other people's circles are counted", async () => {
      const { owner, therapist } = await createRecordWithPin();

      expect(await getPreview(therapist)).toMatchObject({ postCount: 1, pinnedPostCount: 1 });
      expect(await getPreview(owner)).toMatchObject({ postCount: 0, pinnedPostCount: 0 });
    });

    test("an owned child is listed with the parents who could take it over", async () => {
      const { owner, child } = await createFamily(server);
      const parent = await addMember(server, owner, child.id, { role: "parent", displayName: "Alex" });
      await addMember(server, owner, child.id, { role: "therapist" });

      expect((await getPreview(owner)).children).toEqual([
        {
          id: child.id,
          firstName: child.firstName,
          otherMemberCount: 2,
          candidates: [{ membershipId: parent.membershipId, displayName: "Alex" }],
        },
      ]);
    });

    test("another family's child and a deleted child are not listed", async () => {
      const { owner, child } = await createFamily(server);
      const member = await addMember(server, owner, child.id);
      await member.delete(`/children/${(await createChild(member)).id}`).expect(204);

      expect((await getPreview(member)).children).toEqual([]);
    });

    test("an organisation with no other admin is listed with its members", async () => {
      const { admin, org, therapist } = await createClinic(server);

      expect((await getPreview(admin)).orgs).toEqual([
        {
          id: org.id,
          name: org.name,
          candidates: [{ userId: therapist.id, displayName: therapist.displayName }],
        },
      ]);
    });

    test("an organisation with another admin is not listed", async () => {
      const { admin, org } = await createClinic(server);
      await addOrgMember(server, admin, org.id, { role: "admin" });

      expect((await getPreview(admin)).orgs).toEqual([]);
    });
  });

  describe("request", () => {
    test.each([undefined, "", "yes"])("confirmation %p is refused", async (confirmation) => {
      const user = await signUpUnconfirmed(server);

      await user.delete("/account", { confirmation }).expect(400);

      await user.get("/account").expect(200);
    });

    test("every token ends", async () => {
      const user = await signUp(server);
      const otherDevice = await signInOnAnotherDevice(server, user);

      await requestDeletion(user);

      await user.get("/account").expect(401);
      await otherDevice.get("/account").expect(401);
    });

    test("a retry gets the same answer and sends no second mail", async () => {
      const user = await signUp(server);
      const { body } = await user.delete("/account", { confirmation: "DELETE" }).expect(200);
      const mailCount = (await server.readMail(user.email)).length;

      await user.delete("/account", { confirmation: "DELETE" }).expect(200, body);

      expect(await server.readMail(user.email)).toHaveLength(mailCount);
    });

    test("another ended token cannot repeat the request", async () => {
      const user = await signUp(server);
      const otherDevice = await signInOnAnotherDevice(server, user);
      await requestDeletion(user);

      await otherDevice.delete("/account", { confirmation: "DELETE" }).expect(401);
    });

    test("a retry after a cancellation deletes nothing", async () => {
      const user = await signUp(server);
      await requestDeletion(user);
      const restoredUser = await cancelDeletion(user);

      const { body } = await user.delete("/account", { confirmation: "DELETE" }).expect(401);

      expect(body.error.reason).toBeUndefined();
      await restoredUser.get("/account").expect(200);
    });

    test.each([
      [undefined, /posts on your board \(1 in all, 1 pinned\) will be erased in 14 days/],
      [true, /chose to leave their posts/],
    ])("with keepPosts %s, the owner is told what becomes of the posts", async (keepPosts, expectedText) => {
      const { owner, therapist, child } = await createRecordWithPin();

      await requestDeletion(therapist, { keepPosts });

      const text = await readLastMail(owner);
      expect(text).toMatch(expectedText);
      expect(text).not.toContain(child.firstName);
    });

    test("the owner of a circle that the user has already left is told about their posts", async () => {
      const { owner, therapist, child } = await createRecordWithPin();
      const { membership } = (await therapist.get(`/children/${child.id}`)).body.child;
      await owner.delete(`/children/${child.id}/members/${membership.id}`).expect(204);

      await requestDeletion(therapist);

      expect(await readLastMail(owner)).toContain("will be erased in 14 days");
    });

    test("someone who becomes the owner meanwhile is told, with the days that are left", async () => {
      const { owner, therapist, child } = await createRecordWithPin();
      const parent = await addMember(server, owner, child.id, { role: "parent" });
      await requestDeletion(therapist);
      server.clock.advanceTime(8.5 * DAY_MS);

      await owner.post(`/children/${child.id}/owner`, { membershipId: parent.membershipId }).expect(204);

      expect(JSON.stringify(await server.readMail(parent.email))).toContain(
        "(1 in all, 1 pinned) will be erased in 5 days",
      );
    });

    test("the members of an owned child are told", async () => {
      const { owner, child } = await createFamily(server);
      const member = await addMember(server, owner, child.id);
      const mailCount = (await server.readMail(member.email)).length;

      await requestDeletion(owner);

      expect((await server.readMail(member.email)).slice(mailCount)).toMatchObject([
        { text: expect.stringMatching(/account/) },
      ]);
    });

    test("a code mailed earlier ends", async () => {
      const user = await signUp(server);
      const code = await requestSignInCode(server, user.email);

      await requestDeletion(user);

      await postEmailLink(server, { email: user.email, code, cancelDeletion: true }).expect(400);
    });

    test("the user is told by mail how to cancel", async () => {
      const user = await signUp(server);

      await requestDeletion(user);

      expect((await server.readMail(user.email)).at(-1).text).toMatch(/14 days[^]*email link/);
    });

    test("invites from and to the user are revoked", async () => {
      const { owner, child } = await createFamily(server);
      const other = await createFamily(server);
      await owner.post("/invites", { childId: child.id, ...VIEWER_GRANT });
      await other.owner.post("/invites", { childId: other.child.id, email: owner.email, ...VIEWER_GRANT });

      await requestDeletion(owner);

      const { invites } = await server.readTables();
      const affected = invites.filter((invite) => [child.id, other.child.id].includes(invite.childId));
      expect(affected.map((invite) => invite.status)).toEqual(["revoked", "revoked"]);
    });

    test("an invite to an unconfirmed address stays valid for the mailbox's owner", async () => {
      const { owner, child } = await createFamily(server);
      const registrant = await signUpUnconfirmed(server);
      await owner.post("/invites", { childId: child.id, email: registrant.email, ...VIEWER_GRANT });
      const code = await readMailedCode(server, registrant.email);

      await requestDeletion(registrant);

      await (await cancelDeletion(registrant)).post("/invites/accept", { code }).expect(200);
    });

    test("an owned child is hidden from its circle at once", async () => {
      const { owner, child, goal } = await createFamily(server);
      const member = await addMember(server, owner, child.id);

      await requestDeletion(owner);

      await member.get("/children").expect(200, { children: [] });
      await member.get(`/goals/${goal.id}`).expect(403);
    });

    test("a child transferred beforehand stays with its new owner", async () => {
      const { owner, child } = await createFamily(server);
      const parent = await addMember(server, owner, child.id, { role: "parent" });
      await owner.post(`/children/${child.id}/owner`, { membershipId: parent.membershipId });

      await requestDeletion(owner);

      await parent.get(`/children/${child.id}`).expect(200);
    });

    test("the user leaves other families' circles", async () => {
      const { owner, child } = await createFamily(server);

      await requestDeletion(await addMember(server, owner, child.id, { role: "parent" }));

      const { body } = await owner.get(`/children/${child.id}/members`).expect(200);
      expect(body.members.map((member) => member.userId)).toEqual([owner.id]);
    });

    test("a transfer to the user at the same moment never leaves a visible child without an owner", async () => {
      const { owner, child } = await createFamily(server);
      const parent = await addMember(server, owner, child.id, { role: "parent" });

      const [transfer] = await Promise.all([
        owner.post(`/children/${child.id}/owner`, { membershipId: parent.membershipId }),
        requestDeletion(parent),
      ]);

      await owner.get(`/children/${child.id}`).expect(transfer.ok ? 403 : 200);
    });

    test("a therapist can no longer be assigned", async () => {
      const { admin, org, therapist, child } = await createAssignedFamily(server);

      await requestDeletion(therapist);

      const assignment = { therapistId: therapist.id, childId: child.id };
      expect((await admin.post(`/orgs/${org.id}/assignments`, assignment)).clientError).toBe(true);
    });

    test("the last admin's organisation closes, which ends its assignments", async () => {
      const { admin, therapist, child } = await createAssignedFamily(server);

      await requestDeletion(admin);

      await therapist.get(`/children/${child.id}`).expect(403);
    });
  });

  describe("before the purge", () => {
    test("a password sign-in is refused with the reason", async () => {
      const user = await signUp(server);
      await requestDeletion(user);

      const { body } = await signIn(server, user.email, user.password).expect(403);

      expect(body.error.code).toBe("deletion-pending");
    });

    test("a wrong password does not reveal the request", async () => {
      const user = await signUp(server);
      await requestDeletion(user);

      await signIn(server, user.email, "not the password").expect(401);
    });

    test("an email link reports the request, and the same code then cancels it", async () => {
      const { email, ...user } = await signUp(server);
      await requestDeletion(user);
      const code = await requestSignInCode(server, email);

      const refusal = await postEmailLink(server, { email, code }).expect(403);
      const cancellation = await postEmailLink(server, { email, code, cancelDeletion: true }).expect(200);

      expect(refusal.body.error.code).toBe("deletion-pending");
      expect(cancellation.body.user.deletionRequestedAt).toBeNull();
    });

    test("cancelling restores the hidden children, but not one deleted earlier", async () => {
      const { owner, child } = await createFamily(server);
      await owner.delete(`/children/${(await createChild(owner)).id}`).expect(204);
      server.clock.advanceTime(MINUTE_MS);
      await requestDeletion(owner);

      const { body } = await (await cancelDeletion(owner)).get("/children").expect(200);

      expect(body.children.map(({ id }) => id)).toEqual([child.id]);
    });

    test("cancelling gives the circle its access back", async () => {
      const { owner, child } = await createFamily(server);
      const member = await addMember(server, owner, child.id);
      await requestDeletion(owner);

      await cancelDeletion(owner);

      await member.get(`/children/${child.id}`).expect(200);
    });

    test("cancelling restores a membership as it was", async () => {
      const { owner, child } = await createFamily(server);
      const member = await addMember(server, owner, child.id, { access: "full", areaScope: ["motor"] });
      const { membership } = (await member.get(`/children/${child.id}`)).body.child;
      await requestDeletion(member);

      const { body } = await (await cancelDeletion(member)).get(`/children/${child.id}`).expect(200);

      expect(body.child.membership).toEqual(membership);
    });

    test("the owner is told of a cancellation", async () => {
      const { owner, child } = await createFamily(server);
      const member = await addMember(server, owner, child.id);
      await requestDeletion(member);

      await cancelDeletion(member);

      expect(await readLastMail(owner)).toContain("their access is back");
    });

    test("cancelling does not undo the owner's removal", async () => {
      const { owner, child } = await createFamily(server);
      const member = await addMember(server, owner, child.id);
      await requestDeletion(member);
      await owner.delete(`/children/${child.id}/members/${member.membershipId}`).expect(204);

      await (await cancelDeletion(member)).get(`/children/${child.id}`).expect(403);
    });

    test("cancelling restores a therapist's roster place and assignment", async () => {
      const { org, therapist, child } = await createAssignedFamily(server);
      await requestDeletion(therapist);

      const restoredUser = await cancelDeletion(therapist);

      expect((await restoredUser.get("/orgs")).body.orgs).toMatchObject([{ id: org.id }]);
      await restoredUser.get(`/children/${child.id}`).expect(200);
    });

    test("cancelling does not undo an admin's removal", async () => {
      const { admin, org, therapist, child } = await createAssignedFamily(server);
      await requestDeletion(therapist);
      await admin.delete(`/orgs/${org.id}/members/${therapist.id}`).expect(204);

      const restoredUser = await cancelDeletion(therapist);

      expect((await restoredUser.get("/orgs")).body.orgs).toEqual([]);
      await restoredUser.get(`/children/${child.id}`).expect(403);
    });

    test("cancelling gives the last admin their organisation's record, as it was when it closed", async () => {
      const { admin, org, owner, therapist, child } = await createAssignedFamily(server);
      await logSession(therapist, child.id, { startedAt: server.clock.now().toISOString() });
      await requestDeletion(admin);
      await owner.patch(`/children/${child.id}`, { firstName: "Renamed" }).expect(200);

      const { body } = await (await cancelDeletion(admin)).get(`/orgs/${org.id}/sessions`).expect(200);

      expect(body.sessions).toMatchObject([{ childFirstName: child.firstName }]);
    });

    test("cancelling does not reopen an organisation that another admin closed", async () => {
      const { admin, org } = await createClinic(server);
      const leaver = await addOrgMember(server, admin, org.id, { role: "admin" });
      await requestDeletion(leaver);
      await admin.delete(`/orgs/${org.id}`).expect(204);

      await (await cancelDeletion(leaver)).get("/orgs").expect({ orgs: [] });
    });

    test("a deletion cannot be cancelled once its purge is due", async () => {
      const user = await signUp(server);
      await requestDeletion(user);

      server.clock.advanceTime(14 * DAY_MS);

      await expect(cancelDeletion(user)).rejects.toThrow("can no longer be kept");
    });

    test("a member who asked for deletion while the child was hidden is not restored with it", async () => {
      const { owner, child } = await createFamily(server);
      const parent = await addMember(server, owner, child.id, { role: "parent" });
      await requestDeletion(owner);
      await requestDeletion(parent);

      const { children } = await getPreview(await cancelDeletion(owner));

      expect(children).toMatchObject([{ otherMemberCount: 0, candidates: [] }]);
    });
  });
});
