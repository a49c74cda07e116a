import { randomUUID } from "node:crypto";
import { DAY_MS } from "@inchstones/core";
import {
  addMember,
  buildSession,
  createFamily,
  logSession,
  signUp,
  syncSession,
} from "../../test/support/api";
import {
  assignTherapist,
  createAssignedFamily,
  createOrg,
  joinRoster,
  linkOrg,
  unassignTherapist,
} from "../../test/support/orgs";
import { describeWithEachStore } from "./support/servers";
import { buildEdit, buildInstant, buildLockedStart, readSession } from "./support/sessions";

describeWithEachStore("the organisation that a session is credited to", (server) => {
  describe("for an assigned therapist whom the family also invited", () => {
    let owner, child, admin, therapist, org;
    beforeEach(async () => {
      ({ owner, child } = await createFamily(server));
      admin = await signUp(server);
      therapist = await addMember(server, owner, child.id);
      org = await assignThroughNewOrg();
    });

    async function assignThroughNewOrg() {
      const newOrg = await createOrg(admin);
      await joinRoster(server, admin, newOrg.id, therapist);
      await linkOrg(owner, child.id, newOrg);
      await assignTherapist(admin, newOrg.id, therapist.id, child.id);
      return newOrg;
    }

    async function editSession(overrides, changes) {
      const revision = buildSession(child.id, overrides);
      await syncSession(therapist, revision);
      await syncSession(therapist, buildEdit(revision, changes));
      return readSession(owner, revision.id);
    }

    test("is the one that assigns the author", async () => {
      expect((await logSession(therapist, child.id)).orgId).toBe(org.id);
    });

    test("is the one that covered its day, even if it arrives after the unassignment", async () => {
      const revision = buildSession(child.id);
      server.clock.advanceTime(2 * DAY_MS);
      await unassignTherapist(admin, org.id, therapist.id, child.id);

      expect((await syncSession(therapist, revision)).session.orgId).toBe(org.id);
    });

    test("is none for a day before the assignment", async () => {
      expect(
        (await logSession(therapist, child.id, { startedAt: buildInstant(-2 * DAY_MS) })).orgId,
      ).toBeNull();
    });

    test("can be chosen for a day before the assignment", async () => {
      const overrides = { startedAt: buildInstant(-2 * DAY_MS), orgId: org.id };

      expect((await logSession(therapist, child.id, overrides)).orgId).toBe(org.id);
    });

    test("is none for a private session", async () => {
      expect((await logSession(therapist, child.id, { isPrivate: true })).orgId).toBeNull();
    });

    test.each([
      ["missing", null],
      ["not one of them", randomUUID()],
    ])("with two assignments, an orgId that is %s is refused", async (_title, orgId) => {
      await assignThroughNewOrg();

      expect((await syncSession(therapist, buildSession(child.id, { orgId }))).error.code).toBe(
        "org-required",
      );
    });

    test("with two assignments, is the one that the author chose", async () => {
      const { id: orgId } = await assignThroughNewOrg();

      expect((await logSession(therapist, child.id, { orgId })).orgId).toBe(orgId);
    });

    test("is not the other one when the chosen assignment ended before its day", async () => {
      await assignThroughNewOrg();
      await unassignTherapist(admin, org.id, therapist.id, child.id);
      server.clock.advanceTime(2 * DAY_MS);

      const revision = buildSession(child.id, { startedAt: buildInstant(2 * DAY_MS), orgId: org.id });

      expect((await syncSession(therapist, revision)).error.code).toBe("org-required");
    });

    test("stays on an edit without an orgId", async () => {
      const { id: orgId } = await assignThroughNewOrg();

      expect(await editSession({ orgId }, { orgId: null, rating: 1 })).toMatchObject({ orgId, rating: 1 });
    });

    test("stays none on an edit of a private session that names neither field", async () => {
      const session = await editSession({ isPrivate: true }, { isPrivate: undefined, rating: 1 });

      expect(session).toMatchObject({ orgId: null, rating: 1 });
    });

    test("can be changed to another by an edit", async () => {
      const { id: orgId } = await assignThroughNewOrg();

      expect((await editSession({ orgId: org.id }, { orgId })).orgId).toBe(orgId);
    });

    test("can be changed to none by an edit", async () => {
      expect((await editSession({}, { isPrivate: true })).orgId).toBeNull();
    });

    test("cannot be changed after the lock", async () => {
      const session = await editSession(
        { startedAt: buildLockedStart(), orgId: org.id },
        { isPrivate: true },
      );

      expect(session.orgId).toBe(org.id);
    });
  });

  test("a session refused after unassignment is accepted after reassignment", async () => {
    const { child, admin, org, therapist } = await createAssignedFamily(server);
    const revision = buildSession(child.id);
    await unassignTherapist(admin, org.id, therapist.id, child.id);
    expect(await syncSession(therapist, revision)).toMatchObject({
      status: "refused",
      error: { code: "forbidden" },
    });
    server.clock.advanceTime(2 * DAY_MS);

    await assignTherapist(admin, org.id, therapist.id, child.id);

    expect(await syncSession(therapist, revision)).toMatchObject({
      status: "synced",
      session: { orgId: org.id },
    });
  });
});
