import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { addMember, createChild, logSession } from "../../test/support/api";
import { assignTherapist, createAssignedFamily, linkOrg } from "../../test/support/orgs";
import {
  buildAllowance,
  createAllowance,
  createAppointment,
  listAllowances,
  updateVisit,
} from "../../test/support/schedule";
import { purgeExpiredData } from "../src/services/deletion/purgeService";
import { requestDeletion } from "./support/accounts";
import { describeWithEachStore } from "./support/servers";

const SPRING = { from: "2026-03-02", to: "2026-05-24" };

describeWithEachStore("Funded hours", (server) => {
  afterEach(() => server.clock.resetTime());

  /** Twelve Mondays of 45 minutes within SPRING. The first ran for 50, the second was a no-show, and it is now the day after. */
  async function createAttendedSeries() {
    server.clock.setTime("2026-03-01T08:00:00Z");
    const family = await createAssignedFamily(server);
    const { admin, therapist, child } = family;
    const { id } = await createAppointment(admin, child.id, therapist.id, {
      date: SPRING.from,
      repeatWeeks: 1,
    });
    server.clock.setTime("2026-03-10T12:00:00Z");
    const session = await logSession(therapist, child.id, {
      startedAt: "2026-03-02T10:00:00Z",
      durationMin: 50,
    });
    await updateVisit(admin, id, "2026-03-09", { status: "no-show" });
    return { ...family, session };
  }

  test("show what is used, planned, missed and left, and when the timetable uses them up", async () => {
    const { owner, child, org } = await createAttendedSeries();

    expect(await createAllowance(owner, child.id, { ...SPRING, minutes: 180, orgId: org.id })).toMatchObject({
      usedMinutes: 50,
      plannedMinutes: 10 * 45,
      missedMinutes: 45,
      leftMinutes: 130,
      runsOutOn: "2026-03-30",
      unusedMinutes: 0,
    });
  });

  test("show what will lapse unused", async () => {
    const { owner, child, org } = await createAttendedSeries();

    expect(await createAllowance(owner, child.id, { ...SPRING, minutes: 600, orgId: org.id })).toMatchObject({
      runsOutOn: null,
      unusedMinutes: 100,
    });
  });

  test("keep a purged therapist's used and missed time", async () => {
    const { owner, therapist, child } = await createAttendedSeries();
    await createAllowance(owner, child.id, { ...SPRING, therapistIds: [therapist.id] });
    await requestDeletion(therapist);
    server.clock.setTime("2026-03-25T12:00:00Z");

    await purgeExpiredData(server.context);

    expect(await listAllowances(owner, child.id)).toMatchObject([{ usedMinutes: 50, missedMinutes: 45 }]);
  });

  test("one child's five-year allowance does not take the caseload past the limit of visits", async () => {
    const { owner, admin, therapist, child, org } = await createAttendedSeries();
    const appointments = server.context.store.getModel("appointments");
    const [weekly] = await appointments.listRecords({ where: { therapistId: therapist.id } });
    // As many as twenty children with ten visits a week have.
    for (const id of range(200).map(() => randomUUID())) await appointments.insertRecord({ ...weekly, id });
    await createAllowance(admin, child.id, SPRING);
    const sibling = await createChild(owner);
    await linkOrg(owner, sibling.id, org);
    await createAllowance(admin, sibling.id, { from: "2026-03-01", to: "2031-02-28" });

    expect((await admin.get(`/orgs/${org.id}/allowances`).expect(200)).body.allowances).toHaveLength(2);
  });

  test("leave out a session that was entered in error", async () => {
    const { owner, therapist, child, session } = await createAttendedSeries();
    server.clock.setTime("2026-03-20T12:00:00Z");
    await therapist
      .post(`/sessions/${session.id}/addenda`, { body: "Wrong child", voidSession: true })
      .expect(201);

    expect(await createAllowance(owner, child.id, { ...SPRING, therapistIds: [therapist.id] })).toMatchObject(
      { usedMinutes: 0 },
    );
  });

  test("an organisation's count no private work, even if they name the therapist", async () => {
    const { admin, therapist, child } = await createAttendedSeries();
    await logSession(therapist, child.id, { startedAt: "2026-03-04T10:00:00Z", isPrivate: true });

    expect(await createAllowance(admin, child.id, { ...SPRING, therapistIds: [therapist.id] })).toMatchObject(
      { usedMinutes: 50 },
    );
  });

  test("parents see all, an admin the organisation's own, and other members none", async () => {
    const { owner, admin, therapist, child, org } = await createAttendedSeries();
    await createAllowance(owner, child.id, { ...SPRING, name: "Family", orgId: org.id });
    await createAllowance(admin, child.id, { ...SPRING, name: "Clinic", orgId: org.id });
    const listNames = async (user) => (await listAllowances(user, child.id)).map(({ name }) => name).sort();

    expect(await Promise.all([owner, admin, therapist].map(listNames))).toEqual([
      ["Clinic", "Family"],
      ["Clinic"],
      [],
    ]);
  });

  test("an admin gets the same refusal for another provider as for a stranger", async () => {
    const { owner, admin, child } = await createAttendedSeries();
    const other = await addMember(server, owner, child.id, {});
    const getRefusal = async (id: string) =>
      (
        await admin
          .post(`/children/${child.id}/allowances`, buildAllowance({ therapistIds: [id] }))
          .expect(400)
      ).body;

    expect(await getRefusal(other.id)).toEqual(await getRefusal(randomUUID()));
  });

  test.each([
    [180, true],
    [450, false],
  ])("the caseload says of %d minutes that they run out within 30 days: %s", async (minutes, runsOutSoon) => {
    const { admin, child, org } = await createAttendedSeries();
    await createAllowance(admin, child.id, { ...SPRING, minutes, orgId: org.id });

    expect((await admin.get(`/orgs/${org.id}/allowances`)).body.allowances).toMatchObject([
      { childFirstName: "Robin", runsOutSoon },
    ]);
  });

  describe("an organisation's own", () => {
    async function createOrgAllowance() {
      const series = await createAttendedSeries();
      const { owner, admin, child, org } = series;
      const { id } = await createAllowance(admin, child.id, { ...SPRING, minutes: 180, orgId: org.id });
      const unlinkOrg = () => owner.delete(`/children/${child.id}/org-links/${org.id}`).expect(204);
      return { ...series, path: `/allowances/${id}`, unlinkOrg };
    }

    async function readMarchLeftMinutes({ admin, org }) {
      const { body } = await admin.get(`/orgs/${org.id}/sessions?month=2026-03`).expect(200);
      return body.totals.byChild[0].leftMinutes;
    }

    test("cannot be deleted by the family while it is linked", async () => {
      const { owner, path } = await createOrgAllowance();

      await owner.delete(path).expect(403);
    });

    test("are not forecast to run out after an unlink", async () => {
      const { owner, child, unlinkOrg } = await createOrgAllowance();

      await unlinkOrg();

      expect(await listAllowances(owner, child.id)).toMatchObject([
        { isOrgUnlinked: true, runsOutOn: null, unusedMinutes: 130 },
      ]);
    });

    test("can be deleted by the family after an unlink", async () => {
      const { owner, child, path, unlinkOrg } = await createOrgAllowance();
      await unlinkOrg();

      await owner.delete(path).expect(204);

      expect(await listAllowances(owner, child.id)).toEqual([]);
    });

    test("cannot be edited by the family after an unlink", async () => {
      const { owner, path, unlinkOrg } = await createOrgAllowance();
      await unlinkOrg();

      await owner.patch(path, { minutes: 60 }).expect(403);
    });

    test("stay in its earlier months when the family deletes them", async () => {
      const series = await createOrgAllowance();
      await series.unlinkOrg();
      server.clock.setTime("2026-04-02T12:00:00Z");

      await series.owner.delete(series.path).expect(204);

      expect(await readMarchLeftMinutes(series)).toBe(130);
    });

    test("leave its earlier months when an admin deletes them", async () => {
      const series = await createOrgAllowance();
      server.clock.setTime("2026-04-02T12:00:00Z");

      await series.admin.delete(series.path).expect(204);

      expect(await readMarchLeftMinutes(series)).toBeUndefined();
    });
  });

  describe("the month's record", () => {
    async function createMonthWithPair() {
      const series = await createAttendedSeries();
      const { owner, admin, therapist, child, org } = series;
      await createAllowance(admin, child.id, { ...SPRING, minutes: 600, orgId: org.id });
      const sibling = await createChild(owner, { firstName: "Sam" });
      await linkOrg(owner, sibling.id, org);
      await assignTherapist(admin, org.id, therapist.id, sibling.id);
      const pair = { groupId: randomUUID(), startedAt: "2026-03-10T09:00:00Z", durationMin: 40 };
      for (const { id } of [child, sibling]) await logSession(therapist, id, pair);
      return { ...series, record: (await admin.get(`/orgs/${org.id}/sessions`).expect(200)).body };
    }

    test("counts a group's time once", async () => {
      const { record } = await createMonthWithPair();

      expect(record.totals.byTherapist).toMatchObject([{ sessions: 3, minutes: 130, workedMinutes: 90 }]);
    });

    test("does not call a group an overlap", async () => {
      const { record } = await createMonthWithPair();

      expect(record.sessions.map(({ overlaps }) => overlaps)).toEqual([false, false, false]);
    });

    test("has each child's attendance and remaining hours", async () => {
      const { record } = await createMonthWithPair();

      expect(record.totals.byChild[0]).toMatchObject({
        attendance: { delivered: 1, noShow: 1, planned: 3, needsNote: 0, missedMinutes: 45 },
        leftMinutes: 510,
      });
    });

    test("lists a no-show in the CSV, with no minutes", async () => {
      const { admin, org, therapist, child } = await createMonthWithPair();
      const { text } = await admin.get(`/orgs/${org.id}/sessions.csv`).expect(200);

      expect(text.trim().split("\r\n").at(-1)).toBe(
        `"2026-03-09","10:00","UTC","Test Therapist","Robin","Test Parent","Clinic",0,0,"No","${therapist.id}","${child.id}",,"No-show",0,0,45,8.5,`,
      );
    });
  });
});
