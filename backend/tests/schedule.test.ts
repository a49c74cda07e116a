import { addMember, createChild, logSession, readSuccessBody, syncSession } from "../../test/support/api";
import {
  assignTherapist,
  buildMemberPath,
  createAssignedFamily,
  linkOrg,
  unassignTherapist,
} from "../../test/support/orgs";
import { buildAppointment, createAppointment, listVisits, updateVisit } from "../../test/support/schedule";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("Schedule", (server) => {
  afterEach(() => server.clock.resetTime());

  /** A clinic's visit at 10:00 UTC on each Monday of March 2026: the 2nd, 9th, 16th, 23rd and 30th. It is noon on the 9th. */
  async function createWeeklySeries() {
    server.clock.setTime("2026-03-01T08:00:00Z");
    const family = await createAssignedFamily(server);
    const { owner, therapist, child } = family;
    const { id } = await createAppointment(owner, child.id, therapist.id, {
      date: "2026-03-02",
      repeatWeeks: 1,
    });
    server.clock.setTime("2026-03-09T12:00:00Z");
    const listMarch = (user = owner) => listVisits(user, "2026-03-01", "2026-03-31");
    return {
      ...family,
      id,
      listMarch,
      listStarts: async () => (await listMarch()).map(({ startsAt }) => startsAt.slice(8, 16)),
      getStatus: async (user = owner) => (await listVisits(user, "2026-03-09"))[0].status,
      logVisit: (overrides = {}, author = therapist) =>
        logSession(author, child.id, { startedAt: "2026-03-09T10:05:00Z", ...overrides }),
    };
  }

  test("a repeat keeps its wall-clock time through daylight saving", async () => {
    const { owner, listMarch } = await createWeeklySeries();
    const child = await createChild(owner, { timeZone: "America/New_York" });
    await createAppointment(owner, child.id, owner.id, { date: "2026-03-03", time: "16:00", repeatWeeks: 2 });

    expect(
      (await listMarch()).filter(({ childId }) => childId === child.id).map(({ startsAt }) => startsAt),
    ).toEqual(["2026-03-03T21:00:00.000Z", "2026-03-17T20:00:00.000Z", "2026-03-31T20:00:00.000Z"]);
  });

  describe("a date before the child's birth", () => {
    async function createSeriesWithBirthDate() {
      const series = await createWeeklySeries();
      await readSuccessBody(series.owner.patch(`/children/${series.child.id}`, { dob: "2022-05-10" }));
      return series;
    }

    test("is refused for a new appointment, an edit and a move", async () => {
      const { id, owner, therapist, child } = await createSeriesWithBirthDate();
      const date = "2022-05-09";

      const responses = [
        await owner.post(`/children/${child.id}/appointments`, buildAppointment(therapist.id, { date })),
        await owner.patch(`/appointments/${id}`, { date }),
        await owner.put(`/appointments/${id}/visits/2026-03-16`, { moveTo: { date, time: "10:00" } }),
      ];

      for (const { body } of responses) expect(body.error.message).toContain("date of birth");
    });

    test("is refused to an admin like the day after it, so that they cannot find the birth date", async () => {
      const { admin, therapist, child } = await createSeriesWithBirthDate();

      for (const date of ["2022-05-09", "2022-05-11"]) {
        const { body } = await admin.post(
          `/children/${child.id}/appointments`,
          buildAppointment(therapist.id, { date }),
        );
        expect(body.error.message).toBe("Choose a day that is at most 2 years ago.");
      }
    });
  });

  describe("a visit's status", () => {
    test("is delivered once its therapist logs a session that day, even if it was marked", async () => {
      const { id, owner, logVisit, getStatus } = await createWeeklySeries();
      await updateVisit(owner, id, "2026-03-09", { status: "no-show" });
      await logVisit();

      expect(await getStatus()).toBe("delivered");
    });

    test("ignores another person's session", async () => {
      const { owner, logVisit, getStatus } = await createWeeklySeries();
      await logVisit({}, owner);

      expect(await getStatus()).toBe("planned");
    });

    test("is planned again after the session is deleted", async () => {
      const { therapist, logVisit, getStatus } = await createWeeklySeries();
      const { id, childId } = await logVisit();
      server.clock.advanceTime(1000);
      await syncSession(therapist, {
        id,
        childId,
        deleted: true,
        updatedAt: server.clock.now().toISOString(),
      });

      expect(await getStatus()).toBe("planned");
    });

    test("is planned again after the session is voided", async () => {
      const { therapist, logVisit, getStatus } = await createWeeklySeries();
      const { id } = await logVisit();
      server.clock.setTime("2026-03-18T12:00:00Z");
      await therapist.post(`/sessions/${id}/addenda`, { body: "Wrong child", voidSession: true }).expect(201);

      expect(await getStatus()).toBe("planned");
    });

    test("keeps a later mark when an earlier one arrives from an offline phone", async () => {
      const { id, owner, therapist, getStatus } = await createWeeklySeries();
      await updateVisit(owner, id, "2026-03-09", { status: "cancelled-by-family" });
      await updateVisit(therapist, id, "2026-03-09", {
        status: "no-show",
        updatedAt: "2026-03-09T10:20:00Z",
      });

      expect(await getStatus()).toBe("cancelled-by-family");
    });

    test("cannot be set for a day without a visit", async () => {
      const { id, owner } = await createWeeklySeries();

      await owner.put(`/appointments/${id}/visits/2026-03-10`, { status: "no-show" }).expect(404);
    });

    test("cannot be set for a day in a year that PostgreSQL lacks", async () => {
      const { id, owner } = await createWeeklySeries();

      await owner.put(`/appointments/${id}/visits/0000-01-01`, { status: "no-show" }).expect(403);
    });
  });

  describe("changes", () => {
    test("moving one visit leaves the others", async () => {
      const { id, owner, listStarts } = await createWeeklySeries();
      await updateVisit(owner, id, "2026-03-16", { moveTo: { date: "2026-03-18", time: "14:30" } });

      expect(await listStarts()).toEqual(["02T10:00", "09T10:00", "18T14:30", "23T10:00", "30T10:00"]);
    });

    test("a visit that moves past its appointment's last day is still found", async () => {
      const { id, owner } = await createWeeklySeries();
      await owner.patch(`/appointments/${id}`, { lastDate: "2026-03-16" }).expect(200);
      await updateVisit(owner, id, "2026-03-16", { moveTo: { date: "2026-04-02", time: "09:00" } });

      expect(await listVisits(owner, "2026-04-01", "2026-04-30")).toMatchObject([
        { date: "2026-03-16", localDate: "2026-04-02" },
      ]);
    });

    test("changing the series keeps the visits that have started", async () => {
      const { id, owner, listStarts } = await createWeeklySeries();
      await owner.patch(`/appointments/${id}`, { date: "2026-03-04", time: "15:00" }).expect(200);

      expect(await listStarts()).toEqual(["02T10:00", "09T10:00", "11T15:00", "18T15:00", "25T15:00"]);
    });

    test("changing the series keeps the length of a visit that was brought forward and is over", async () => {
      const { id, owner } = await createWeeklySeries();
      await updateVisit(owner, id, "2026-03-16", { moveTo: { date: "2026-03-10", time: "10:00" } });
      server.clock.setTime("2026-03-11T12:00:00Z");

      await owner.patch(`/appointments/${id}`, { durationMin: 90 }).expect(200);

      expect(await listVisits(owner, "2026-03-10")).toMatchObject([{ durationMin: 45 }]);
    });

    describe("of the child's time zone, to one where the visits fell on the day before", () => {
      async function createRelocatedSeries() {
        const series = await createWeeklySeries();
        await series.logVisit();
        await series.owner
          .patch(`/children/${series.child.id}`, { timeZone: "Pacific/Pago_Pago" })
          .expect(200);
        return series;
      }

      test("move only the visits that have not started", async () => {
        const { listStarts } = await createRelocatedSeries();

        expect(await listStarts()).toEqual(["02T10:00", "09T10:00", "16T21:00", "23T21:00", "30T21:00"]);
      });

      test("keep a past visit delivered", async () => {
        const { admin } = await createRelocatedSeries();

        expect(await listVisits(admin, "2026-03-08")).toMatchObject([
          { date: "2026-03-09", status: "delivered" },
        ]);
        expect(await listVisits(admin, "2026-03-09")).toEqual([]);
      });

      test("leave a past visit open to a mark", async () => {
        const { id, admin } = await createRelocatedSeries();

        await updateVisit(admin, id, "2026-03-02", { status: "no-show" });

        expect(await listVisits(admin, "2026-03-01")).toMatchObject([{ status: "no-show" }]);
      });
    });

    test("a single visit that is over cannot be rewritten", async () => {
      const { owner, child } = await createWeeklySeries();
      const { id } = await createAppointment(owner, child.id, owner.id, { date: "2026-03-05" });

      await owner.patch(`/appointments/${id}`, { durationMin: 90 }).expect(400);
    });

    test("removing a series with attendance keeps its past", async () => {
      const { id, owner, logVisit, listStarts } = await createWeeklySeries();
      await logVisit();
      await owner.delete(`/appointments/${id}`).expect(204);

      expect(await listStarts()).toEqual(["02T10:00", "09T10:00"]);
    });

    test("a series that was added by mistake goes whole, and a replay does not restore it", async () => {
      const { id, owner, child, therapist, listStarts } = await createWeeklySeries();
      await owner.delete(`/appointments/${id}`).expect(204);
      await createAppointment(owner, child.id, therapist.id, { id, date: "2026-03-02", repeatWeeks: 1 });

      expect(await listStarts()).toEqual([]);
    });
  });

  describe("a leaver's future visits", () => {
    test.each<[string, (series) => Promise<unknown>]>([
      ["removal", async (series) => series.owner.delete(await buildMemberPath(series)).expect(204)],
      [
        "unassignment",
        ({ admin, org, therapist, child }) => unassignTherapist(admin, org.id, therapist.id, child.id),
      ],
      [
        "unlinking",
        ({ owner, org, child }) => owner.delete(`/children/${child.id}/org-links/${org.id}`).expect(204),
      ],
      [
        "leaving the roster",
        ({ admin, org, therapist }) => admin.delete(`/orgs/${org.id}/members/${therapist.id}`).expect(204),
      ],
      [
        "an account's deletion",
        ({ therapist }) => readSuccessBody(therapist.delete("/account", { confirmation: "DELETE" })),
      ],
      [
        "an end date",
        async (series) =>
          series.owner.patch(await buildMemberPath(series), { endsOn: "2026-03-15" }).expect(200),
      ],
    ])("end with %s", async (_cause, endAccess) => {
      const series = await createWeeklySeries();
      await endAccess(series);

      expect(await series.listStarts()).toEqual(["02T10:00", "09T10:00"]);
    });

    test("stay if they were delivered ahead of their hour", async () => {
      const { admin, org, therapist, child, logVisit, listMarch } = await createWeeklySeries();
      server.clock.setTime("2026-03-16T09:00:00Z");
      await logVisit({ startedAt: "2026-03-16T08:00:00Z" });

      await unassignTherapist(admin, org.id, therapist.id, child.id);

      expect((await listMarch()).at(-1)).toMatchObject({ date: "2026-03-16", status: "delivered" });
    });

    test("are not brought back by a later session on the same day", async () => {
      const { admin, org, therapist, child, logVisit, listStarts } = await createWeeklySeries();
      server.clock.setTime("2026-03-16T09:00:00Z");
      await unassignTherapist(admin, org.id, therapist.id, child.id);
      await assignTherapist(admin, org.id, therapist.id, child.id);
      server.clock.setTime("2026-03-16T11:00:00Z");

      await logVisit({ startedAt: "2026-03-16T10:00:00Z" });

      expect(await listStarts()).toEqual(["02T10:00", "09T10:00"]);
    });

    test("stay ended after a reassignment", async () => {
      const { admin, org, therapist, child, listStarts } = await createWeeklySeries();
      await unassignTherapist(admin, org.id, therapist.id, child.id);
      await assignTherapist(admin, org.id, therapist.id, child.id);

      expect(await listStarts()).toEqual(["02T10:00", "09T10:00"]);
    });
  });

  describe("who sees what", () => {
    async function addSharedMember({ owner, child }, grant = {}) {
      const member = await addMember(server, owner, child.id, grant);
      await owner
        .put(`/children/${child.id}/members/${member.membershipId}/timetable`, { seesAllVisits: true })
        .expect(204);
      return member;
    }

    test("a member sees no other person's visits by default", async () => {
      const { owner, child, listMarch } = await createWeeklySeries();

      expect(await listMarch(await addMember(server, owner, child.id, { access: "full" }))).toEqual([]);
    });

    test("a member sees everyone's once the owner turns that on", async () => {
      const series = await createWeeklySeries();

      expect(await series.listMarch(await addSharedMember(series))).toHaveLength(5);
    });

    test("a change moves the revision of a member who sees everyone's", async () => {
      const series = await createWeeklySeries();
      const member = await addSharedMember(series);
      const getRevision = async () => (await member.get("/children")).body.children[0].revision;
      const revision = await getRevision();
      await updateVisit(series.owner, series.id, "2026-03-16", { status: "cancelled-by-family" });

      expect(await getRevision()).not.toBe(revision);
    });

    test("a status reveals no session outside a member's areas", async () => {
      const series = await createWeeklySeries();
      const member = await addSharedMember(series, { areaScope: ["communication"] });
      await series.logVisit();

      expect(await series.getStatus(member)).toBe("planned");
    });

    test("an admin sees neither private visits nor another provider's", async () => {
      const { id, owner, admin, therapist, child, listMarch } = await createWeeklySeries();
      const other = await addMember(server, owner, child.id, {});
      await createAppointment(other, child.id, other.id, { date: "2026-03-11" });
      await createAppointment(therapist, child.id, therapist.id, { date: "2026-03-12", isPrivate: true });

      expect((await listMarch(admin)).map(({ appointmentId }) => appointmentId)).toEqual(Array(5).fill(id));
    });

    test("a private session does not show an admin a delivered visit", async () => {
      const { admin, logVisit, getStatus } = await createWeeklySeries();
      await logVisit({ isPrivate: true });

      expect(await getStatus(admin)).toBe("planned");
    });

    test("an admin cannot set the appointment of a therapist whom they have not assigned", async () => {
      const { owner, admin, child } = await createWeeklySeries();
      const other = await addMember(server, owner, child.id, {});

      await admin.post(`/children/${child.id}/appointments`, buildAppointment(other.id)).expect(403);
    });

    test("an unlinked organisation's visits ignore the child's new time zone", async () => {
      const { owner, admin, org, child, listMarch } = await createWeeklySeries();
      await owner.delete(`/children/${child.id}/org-links/${org.id}`).expect(204);
      await owner.patch(`/children/${child.id}`, { timeZone: "America/New_York" }).expect(200);

      expect(await listMarch(admin)).toMatchObject([
        { startsAt: "2026-03-02T10:00:00.000Z", timeZone: child.timeZone },
        { startsAt: "2026-03-09T10:00:00.000Z", timeZone: child.timeZone },
      ]);
    });

    test("an unlinked organisation's visits are locked", async () => {
      const { owner, admin, org, child, id, listMarch } = await createWeeklySeries();
      await owner.delete(`/children/${child.id}/org-links/${org.id}`).expect(204);

      await owner
        .put(`/appointments/${id}/visits/2026-03-02`, { status: "cancelled-by-provider" })
        .expect(409);
      await owner.delete(`/appointments/${id}`).expect(409);

      expect(await listMarch(admin)).toMatchObject([{ status: "planned" }, { status: "planned" }]);
      for (const user of [owner, admin])
        expect(await listMarch(user)).toMatchObject([{ isLocked: true }, { isLocked: true }]);
    });

    test("a new link unlocks the organisation's visits", async () => {
      const { owner, admin, org, child, listMarch } = await createWeeklySeries();
      await owner.delete(`/children/${child.id}/org-links/${org.id}`).expect(204);
      await linkOrg(owner, child.id, org);

      expect((await listMarch(admin)).map(({ isLocked }) => isLocked)).toEqual([undefined, undefined]);
    });

    test("an unlinked organisation keeps the name that it knew", async () => {
      const { owner, admin, org, child, listMarch } = await createWeeklySeries();
      await owner.delete(`/children/${child.id}/org-links/${org.id}`).expect(204);
      await owner.patch(`/children/${child.id}`, { firstName: "Renamed" }).expect(200);

      expect((await listMarch(admin))[0].childFirstName).toBe("Robin");
    });
  });

  test.each([
    ["a reversed period", "from=2026-03-10&to=2026-03-01"],
    ["a period of decades", "from=2000-01-01&to=2100-01-01"],
  ])("%s is refused", async (_name, query) => {
    const { owner } = await createWeeklySeries();

    await owner.get(`/schedule?${query}`).expect(400);
  });
});
