import { BOARD_SOCKET } from "@inchstones/core";
import {
  addMember,
  buildSession,
  createChild,
  logSession,
  signUp,
  syncSession,
} from "../../test/support/api";
import { buildInvite, createQrInvite, sendEmailInvite } from "../../test/support/invites";
import {
  buildMemberPath,
  createAssignedFamily,
  findMembership,
  requestAssignment,
  unassignTherapist,
} from "../../test/support/orgs";
import { createAppointment, listVisits } from "../../test/support/schedule";
import { settlePendingCircles } from "../src/services/circle/revocationService";
import { requestDeletion, signInByEmailLink } from "./support/accounts";
import { openBoard } from "./support/boardClient";
import { describeWithEachStore } from "./support/servers";

const LAST_DAY = "2031-08-31";
const LATER_DAY = "2031-09-30";
const NEXT_NOON = "2031-09-01T12:00:00Z";

describeWithEachStore("access that ends", (server) => {
  beforeEach(() => server.clock.setTime("2031-08-28T12:00:00Z"));

  async function createHelper(grant = {}) {
    const owner = await signUp(server);
    const child = await createChild(owner, { timeZone: "Asia/Tokyo" });
    const helper = await addMember(server, owner, child.id, { endsOn: LAST_DAY, ...grant });
    return { owner, child, helper, path: `/children/${child.id}/members/${helper.membershipId}` };
  }

  async function createLocum() {
    const family = await createAssignedFamily(server);
    const path = await buildMemberPath(family);
    await family.owner.patch(path, { endsOn: LAST_DAY }).expect(200);
    return { ...family, path };
  }

  async function listAssignedIds({ admin, org }) {
    return (await admin.get(`/orgs/${org.id}/children`)).body.children[0].therapistIds;
  }

  test("an invited member's date survives leaving and a later assignment", async () => {
    const family = await createAssignedFamily(server);
    const { owner, admin, org, therapist, child } = family;
    await unassignTherapist(admin, org.id, therapist.id, child.id);
    const { code } = await createQrInvite(owner, child.id, { endsOn: LAST_DAY });
    await therapist.post("/invites/accept", { code }).expect(200);
    await therapist.delete(await buildMemberPath(family)).expect(204);

    await requestAssignment(family);

    expect((await findMembership(therapist, child.id)).endsOn).toBe(LAST_DAY);
  });

  test("the member sees the invite's date", async () => {
    const { helper, child } = await createHelper();

    expect((await findMembership(helper, child.id)).endsOn).toBe(LAST_DAY);
  });

  test.each([
    ["2031-08-31T14:58:00Z", 200],
    ["2031-08-31T15:00:00Z", 403],
  ])("with no job run, a request at %s about a child in Tokyo gets a %i", async (time, status) => {
    const { helper, child } = await createHelper();

    server.clock.setTime(time);

    await helper.get(`/children/${child.id}`).expect(status);
  });

  test("the job closes the socket, and records the end", async () => {
    const { owner, helper, child } = await createHelper();
    const board = await openBoard(server, helper, child.id);
    server.clock.setTime("2031-08-31T15:00:00Z");

    await settlePendingCircles(server.context);

    expect(await board.closeCode).toBe(BOARD_SOCKET.closeCodes.forbidden);
    expect((await owner.get(`/children/${child.id}/access-log`)).body.events).toContainEqual(
      expect.objectContaining({ type: "member-removed", details: { endsOn: LAST_DAY } }),
    );
  });

  test("the owner sees the member as ended", async () => {
    const { owner, helper, child } = await createHelper();
    server.clock.setTime(NEXT_NOON);

    const { body } = await owner.get(`/children/${child.id}/members`);

    expect(body).toMatchObject({
      members: [{ role: "owner" }],
      endedMembers: [{ userId: helper.id }],
      removedTherapists: [],
    });
  });

  test.each([LATER_DAY, null])("an extension to %p lets a refused session through", async (endsOn) => {
    const { owner, helper, child, path } = await createHelper();
    const session = buildSession(child.id);
    server.clock.setTime(NEXT_NOON);
    expect((await syncSession(helper, session)).status).toBe("refused");

    await owner.patch(path, { endsOn }).expect(200);

    expect((await syncSession(helper, session)).status).toBe("synced");
  });

  test("a date that has passed ends the access at once", async () => {
    const { owner, helper, child, path } = await createHelper();

    await owner.patch(path, { endsOn: "2031-08-27" }).expect(200);

    await helper.get(`/children/${child.id}`).expect(403);
  });

  test.each(["owner", "helper"])("an extension does not undo a removal by the %s", async (actor) => {
    const circle = await createHelper();
    await circle[actor].delete(circle.path).expect(204);
    server.clock.setTime(NEXT_NOON);

    await circle.owner.patch(circle.path, { endsOn: LATER_DAY }).expect(409);
  });

  test("a stale change of the date is refused", async () => {
    const { owner, path } = await createHelper();

    await owner.patch(path, { endsOn: LATER_DAY, expected: { endsOn: null } }).expect(409);
  });

  test("a new invite lets the member back in, without the old date", async () => {
    const { owner, helper, child } = await createHelper();
    server.clock.setTime(NEXT_NOON);
    const { code } = await sendEmailInvite(server, owner, helper.email, buildInvite(child.id));

    await helper.post("/invites/accept", { code }).expect(200);

    expect((await findMembership(helper, child.id)).endsOn).toBeNull();
  });

  test("an invite from before the end does not", async () => {
    const { owner, helper, child } = await createHelper();
    const { code } = await createQrInvite(owner, child.id);
    server.clock.setTime(NEXT_NOON);

    await helper.post("/invites/accept", { code }).expect(410);
  });

  test("an invite expires with its last day", async () => {
    const { owner, child } = await createHelper();
    const { code } = await createQrInvite(owner, child.id, { endsOn: LAST_DAY });
    server.clock.setTime(NEXT_NOON);

    await (await signUp(server)).post("/invites/accept", { code }).expect(410, /already ended/);
  });

  test("an invite cannot have a past date", async () => {
    const { owner, child } = await createHelper();

    await owner.post("/invites", buildInvite(child.id, { endsOn: "2031-08-27" })).expect(400);
  });

  test("becoming the owner clears the date", async () => {
    const { owner, helper, child } = await createHelper({ role: "parent" });

    await owner.post(`/children/${child.id}/owner`, { membershipId: helper.membershipId }).expect(204);

    expect((await findMembership(helper, child.id)).endsOn).toBeNull();
  });

  test("a parent whose access has ended cannot become the owner", async () => {
    const { owner, helper, child } = await createHelper({ role: "parent" });
    server.clock.setTime(NEXT_NOON);

    await owner.post(`/children/${child.id}/owner`, { membershipId: helper.membershipId }).expect(409);
  });

  describe("for a member who asks to delete their account", () => {
    async function createHelperWithWeeklyVisits() {
      const family = await createHelper();
      const { owner, child, helper } = family;
      await createAppointment(owner, child.id, helper.id, { date: "2031-08-29", repeatWeeks: 1 });
      return family;
    }

    test("an extension brings back no visits while the deletion is pending", async () => {
      const { owner, helper, path } = await createHelperWithWeeklyVisits();
      server.clock.setTime(NEXT_NOON);
      await settlePendingCircles(server.context);
      await requestDeletion(helper);

      await owner.patch(path, { endsOn: LATER_DAY }).expect(200);

      expect(await listVisits(owner, "2031-09-05")).toEqual([]);
    });

    test("an extension brings back the visits once the deletion is cancelled", async () => {
      const { owner, helper, path } = await createHelperWithWeeklyVisits();
      await requestDeletion(helper);
      server.clock.setTime(NEXT_NOON);
      await settlePendingCircles(server.context);
      await signInByEmailLink(server, helper.email, { cancelDeletion: true });

      await owner.patch(path, { endsOn: LATER_DAY }).expect(200);

      expect(await listVisits(owner, "2031-09-05")).toHaveLength(1);
    });
  });

  describe("for an assigned therapist", () => {
    test("the assignment ends, and the organisation cannot make it again", async () => {
      const locum = await createLocum();
      server.clock.setTime(NEXT_NOON);

      await settlePendingCircles(server.context);

      expect(await listAssignedIds(locum)).toEqual([]);
      await requestAssignment(locum).expect(403, /can extend it/);
    });

    test("the admin sees the date coming", async () => {
      const { admin, org } = await createLocum();

      const [child] = (await admin.get(`/orgs/${org.id}/children`)).body.children;

      expect(child.accessExceptions).toMatchObject([{ endsOn: LAST_DAY }]);
    });

    test("reassignment keeps the date", async () => {
      const locum = await createLocum();
      await unassignTherapist(locum.admin, locum.org.id, locum.therapist.id, locum.child.id);

      await requestAssignment(locum).expect(201);

      expect((await findMembership(locum.therapist, locum.child.id)).endsOn).toBe(LAST_DAY);
    });

    test("a date that passes while they are unassigned still blocks them", async () => {
      const locum = await createLocum();
      await unassignTherapist(locum.admin, locum.org.id, locum.therapist.id, locum.child.id);
      server.clock.setTime(NEXT_NOON);

      await requestAssignment(locum).expect(403);
    });

    test("an extension restores the assignment", async () => {
      const locum = await createLocum();
      server.clock.setTime(NEXT_NOON);

      await locum.owner.patch(locum.path, { endsOn: LATER_DAY }).expect(200);

      expect(await listAssignedIds(locum)).toEqual([locum.therapist.id]);
    });

    async function createLocumWithWeeklyVisits() {
      const locum = await createLocum();
      const weekly = { date: "2031-08-29", repeatWeeks: 1 };
      return {
        ...locum,
        appointment: await createAppointment(locum.admin, locum.child.id, locum.therapist.id, weekly),
      };
    }

    test("an extension brings back the visits that the date ended", async () => {
      const { owner, admin, path } = await createLocumWithWeeklyVisits();
      server.clock.setTime(NEXT_NOON);
      await settlePendingCircles(server.context);
      expect(await listVisits(admin, "2031-09-05")).toEqual([]);

      await owner.patch(path, { endsOn: LATER_DAY }).expect(200);

      expect(await listVisits(admin, "2031-09-05")).toHaveLength(1);
    });

    test("an extension does not bring back an appointment that was removed", async () => {
      const { owner, admin, path, appointment } = await createLocumWithWeeklyVisits();
      await admin.delete(`/appointments/${appointment.id}`).expect(204);
      server.clock.setTime(NEXT_NOON);

      await owner.patch(path, { endsOn: LATER_DAY }).expect(200);

      expect(await listVisits(admin, "2031-09-05")).toEqual([]);
    });

    test("a session between the end and the extension is credited to the organisation", async () => {
      const { owner, therapist, child, org, path } = await createLocum();
      server.clock.setTime(NEXT_NOON);
      await settlePendingCircles(server.context);
      server.clock.setTime("2031-09-04T12:00:00Z");

      await owner.patch(path, { endsOn: LATER_DAY }).expect(200);

      expect((await logSession(therapist, child.id, { startedAt: "2031-09-03T10:00:00Z" })).orgId).toBe(
        org.id,
      );
    });

    test("a backdated end keeps the visits since that day", async () => {
      const { owner, admin, path } = await createLocumWithWeeklyVisits();
      server.clock.setTime("2031-08-30T12:00:00Z");

      await owner.patch(path, { endsOn: "2031-08-28" }).expect(200);

      expect(await listVisits(admin, "2031-08-29", "2031-09-05")).toMatchObject([{ date: "2031-08-29" }]);
    });

    test("correcting a backdated end brings back the visits", async () => {
      const { owner, admin, path } = await createLocumWithWeeklyVisits();
      server.clock.setTime("2031-08-30T12:00:00Z");
      await owner.patch(path, { endsOn: "2031-08-28" }).expect(200);

      await owner.patch(path, { endsOn: LATER_DAY }).expect(200);

      expect(await listVisits(admin, "2031-09-05")).toHaveLength(1);
    });

    test("an extension brings back the visits after the child's time zone has changed", async () => {
      const { owner, admin, child, path } = await createLocumWithWeeklyVisits();
      server.clock.setTime(NEXT_NOON);
      await settlePendingCircles(server.context);
      await owner.patch(`/children/${child.id}`, { timeZone: "Europe/Madrid" }).expect(200);

      await owner.patch(path, { endsOn: LATER_DAY }).expect(200);

      expect(await listVisits(admin, "2031-09-05")).toHaveLength(1);
    });

    test("an extension is refused once they have left the roster", async () => {
      const { owner, admin, org, therapist, path } = await createLocum();
      server.clock.setTime(NEXT_NOON);
      await settlePendingCircles(server.context);

      await admin.delete(`/orgs/${org.id}/members/${therapist.id}`).expect(204);

      await owner.patch(path, { endsOn: LATER_DAY }).expect(409, /invite them yourself/);
    });
  });
});
