import { DAY_MS, HOUR_MS, PURGE_DELAY_DAYS } from "@inchstones/core";
import { sortBy } from "es-toolkit";
import { buildEntry, createChild, logSession, readSuccessBody } from "../../test/support/api";
import {
  addOrgMember,
  assignTherapist,
  createAssignedFamily,
  createOrg,
  joinRoster,
  linkOrg,
} from "../../test/support/orgs";
import { createAppointment, updateVisit } from "../../test/support/schedule";
import { purgeExpiredData } from "../src/services/deletion/purgeService";
import { requestDeletion } from "./support/accounts";
import { describeWithEachStore, setUpPostgresServer } from "./support/servers";

const START = "2026-01-15T15:00:00.000Z";

describeWithEachStore("delivered sessions", (server) => {
  beforeEach(() => server.clock.setTime("2026-03-01T12:00:00Z"));

  async function createNewYorkClinic() {
    const family = await createAssignedFamily(server, { timeZone: "America/New_York" });
    const { admin, org, therapist, child } = family;
    return {
      ...family,
      logDelivery: (startedAt: string, overrides = {}) =>
        logSession(therapist, child.id, { startedAt, orgId: org.id, ...overrides }),
      voidSession: (sessionId: string) =>
        readSuccessBody(
          therapist.post(`/sessions/${sessionId}/addenda`, { body: "Logged twice.", voidSession: true }),
        ),
      readMonth: (month: string, query = {}) =>
        readSuccessBody(admin.get(`/orgs/${org.id}/sessions`).query({ month, ...query })),
      readCsvLines: async (month: string) =>
        (await admin.get(`/orgs/${org.id}/sessions.csv?month=${month}`).expect(200)).text
          .trimEnd()
          .split("\r\n"),
    };
  }

  test("a row holds the delivery and nothing of the care", async () => {
    const { logDelivery, readMonth, therapist, child, goal } = await createNewYorkClinic();
    const { id } = await logDelivery(START, { entries: [buildEntry(goal.id, 50, { note: "Private" })] });

    expect((await readMonth("2026-01")).sessions).toEqual([
      {
        id,
        therapistId: therapist.id,
        therapistName: "Test Therapist",
        childId: child.id,
        childFirstName: "Robin",
        ownerName: "Test Parent",
        startedAt: START,
        durationMin: 30,
        locationType: "home",
        voided: false,
        overlaps: false,
      },
    ]);
  });

  test("a parent's session is not listed", async () => {
    const { readMonth, owner, child } = await createNewYorkClinic();
    await logSession(owner, child.id, { startedAt: START });

    expect((await readMonth("2026-01")).sessions).toEqual([]);
  });

  test("a session at 21:50 on 31 January in New York counts in January", async () => {
    const { logDelivery, readMonth } = await createNewYorkClinic();
    await logDelivery("2026-02-01T02:50:00Z");

    expect((await readMonth("2026-01")).totals.sessions).toBe(1);
    expect((await readMonth("2026-02")).totals.sessions).toBe(0);
  });

  test("totals cover every page, per therapist and per child", async () => {
    const { logDelivery, readMonth, admin, org, owner } = await createNewYorkClinic();
    const sibling = await createChild(owner, { firstName: "Alex" });
    await linkOrg(owner, sibling.id, org);
    await assignTherapist(admin, org.id, admin.id, sibling.id);
    await logDelivery(START, { durationMin: 45 });
    await logDelivery("2026-01-16T15:00:00Z", { durationMin: 60 });
    await logSession(admin, sibling.id, { orgId: org.id, startedAt: START, durationMin: 20 });

    expect((await readMonth("2026-01", { limit: 1 })).totals).toMatchObject({
      sessions: 3,
      minutes: 125,
      byTherapist: [
        { therapistName: "Test Admin", sessions: 1, minutes: 20 },
        { therapistName: "Test Therapist", sessions: 2, minutes: 105 },
      ],
      byChild: [
        { childFirstName: "Alex", sessions: 1, minutes: 20 },
        { childFirstName: "Robin", sessions: 2, minutes: 105 },
      ],
    });
  });

  test("therapistId filters the rows and the totals, unless it is empty", async () => {
    const { logDelivery, readMonth, admin, therapist } = await createNewYorkClinic();
    const { id } = await logDelivery(START);

    expect(await readMonth("2026-01", { therapistId: admin.id })).toMatchObject({
      sessions: [],
      totals: { sessions: 0 },
    });
    for (const therapistId of [therapist.id, ""])
      expect(await readMonth("2026-01", { therapistId })).toMatchObject({
        sessions: [{ id }],
        totals: { sessions: 1 },
      });
  });

  test("pages neither skip nor repeat sessions with the same start", async () => {
    const { logDelivery, readMonth } = await createNewYorkClinic();
    const logged = [await logDelivery(START), await logDelivery(START), await logDelivery(START)];

    const first = await readMonth("2026-01", { limit: 2 });
    const second = await readMonth("2026-01", { limit: 2, cursor: first.nextCursor });

    expect([...first.sessions, ...second.sessions].map(({ id }) => id)).toEqual(
      logged.map(({ id }) => id).sort(),
    );
    expect(second.nextCursor).toBeNull();
  });

  test("an overlap is flagged on both sides of a page boundary", async () => {
    const { logDelivery, readMonth } = await createNewYorkClinic();
    await logDelivery("2026-01-15T15:00:00Z");
    await logDelivery("2026-01-15T15:29:00Z");

    const first = await readMonth("2026-01", { limit: 1 });
    const second = await readMonth("2026-01", { limit: 1, cursor: first.nextCursor });

    expect([...first.sessions, ...second.sessions]).toMatchObject([{ overlaps: true }, { overlaps: true }]);
  });

  test("an overlap is flagged on both sides of a month boundary", async () => {
    const { logDelivery, readMonth } = await createNewYorkClinic();
    await logDelivery("2026-01-31T23:45:00-05:00");
    await logDelivery("2026-02-01T00:05:00-05:00");

    expect((await readMonth("2026-01")).sessions).toMatchObject([{ overlaps: true }]);
    expect((await readMonth("2026-02")).sessions).toMatchObject([{ overlaps: true }]);
  });

  test("a session for another organisation is neither listed nor revealed as an overlap", async () => {
    const { logDelivery, readMonth, admin, org, owner, therapist, child } = await createNewYorkClinic();
    const otherOrg = await createOrg(admin);
    await joinRoster(server, admin, otherOrg.id, therapist);
    await linkOrg(owner, child.id, otherOrg);
    await assignTherapist(admin, otherOrg.id, therapist.id, child.id);
    const { id } = await logDelivery(START, { orgId: org.id });
    await logDelivery(START, { orgId: otherOrg.id });

    expect((await readMonth("2026-01")).sessions).toMatchObject([{ id, overlaps: false }]);
  });

  test("a voided session is listed as voided and left out of the totals", async () => {
    const { logDelivery, voidSession, readMonth } = await createNewYorkClinic();
    await voidSession((await logDelivery(START)).id);

    expect(await readMonth("2026-01")).toMatchObject({
      sessions: [{ voided: true }],
      totals: { sessions: 0, minutes: 0 },
    });
  });

  test("sessions stay in the record after the family unlinks", async () => {
    const { logDelivery, readMonth, owner, org, child } = await createNewYorkClinic();
    await logDelivery(START);

    await owner.delete(`/children/${child.id}/org-links/${org.id}`).expect(204);

    expect((await readMonth("2026-01")).totals.sessions).toBe(1);
  });

  test("a deleted child is anonymous at once", async () => {
    const { logDelivery, readMonth, owner, child } = await createNewYorkClinic();
    await logDelivery(START);

    await owner.delete(`/children/${child.id}`).expect(204);

    const anonymousChild = { childId: null, childFirstName: "Deleted record", ownerName: null };
    expect(await readMonth("2026-01")).toMatchObject({
      sessions: [anonymousChild],
      totals: { byChild: [anonymousChild] },
    });
  });

  test("a delivery stays in the record after its child and its therapist are purged", async () => {
    const { logDelivery, readMonth, owner, therapist, child } = await createNewYorkClinic();
    await logDelivery(START);
    await readSuccessBody(owner.delete(`/children/${child.id}`));
    await readSuccessBody(therapist.delete("/account", { confirmation: "DELETE" }));

    server.clock.advanceTime(PURGE_DELAY_DAYS * DAY_MS);
    await purgeExpiredData(server.context);

    expect(await readMonth("2026-01")).toMatchObject({
      sessions: [{ therapistName: "Former member", childFirstName: "Deleted record", startedAt: START }],
      totals: { sessions: 1, minutes: 30 },
    });
  });

  test.each([
    ["stays", null],
    ["was purged first", "before"],
    ["is purged later", "after"],
  ])("two purged therapists stay separate rows when the child %s", async (_title, childPurgeOrder) => {
    const { readMonth, admin, org, owner, therapist, child } = await createNewYorkClinic();
    const secondTherapist = await addOrgMember(server, admin, org.id);
    await assignTherapist(admin, org.id, secondTherapist.id, child.id);
    const startedAt = server.clock.now().toISOString();
    for (const author of [therapist, secondTherapist]) await logSession(author, child.id, { startedAt });
    async function purgeAfter(deletions: PromiseLike<unknown>[]) {
      await Promise.all(deletions);
      server.clock.advanceTime(PURGE_DELAY_DAYS * DAY_MS);
      await purgeExpiredData(server.context);
    }

    if (childPurgeOrder === "before") await purgeAfter([owner.delete(`/children/${child.id}`).expect(204)]);
    await purgeAfter([therapist, secondTherapist].map((user) => requestDeletion(user)));
    if (childPurgeOrder === "after") await purgeAfter([owner.delete(`/children/${child.id}`).expect(204)]);

    const row = { therapistId: null, therapistName: "Former member", sessions: 1 };
    expect((await readMonth(startedAt.slice(0, 7))).totals.byTherapist).toMatchObject([row, row]);
  });

  test("purged therapists keep their own visits", async () => {
    const { logDelivery, readMonth, admin, org, therapist, child } = await createNewYorkClinic();
    const absentTherapist = await addOrgMember(server, admin, org.id);
    await assignTherapist(admin, org.id, absentTherapist.id, child.id);
    const { id } = await createAppointment(admin, child.id, absentTherapist.id, { date: "2026-03-01" });
    await updateVisit(admin, id, "2026-03-01", { status: "cancelled-by-provider" });
    await logDelivery("2026-03-01T10:00:00Z");

    for (const user of [therapist, absentTherapist]) await requestDeletion(user);
    server.clock.advanceTime(PURGE_DELAY_DAYS * DAY_MS);
    await purgeExpiredData(server.context);

    expect(sortBy((await readMonth("2026-03")).totals.byTherapist, ["sessions"])).toMatchObject([
      { sessions: 0, attendance: { cancelledByProvider: 1 }, formerTherapistKey: expect.any(String) },
      { sessions: 1 },
    ]);
  });

  test("a session in the future is delivered only once it has started", async () => {
    const { logDelivery, readMonth } = await createNewYorkClinic();
    await logDelivery("2026-03-01T15:00:00Z");
    expect(await readMonth("2026-03")).toMatchObject({ sessions: [], totals: { sessions: 0 } });

    server.clock.advanceTime(3 * HOUR_MS);

    expect((await readMonth("2026-03")).totals.sessions).toBe(1);
  });

  test.each([
    [undefined, true],
    ["first-page", false],
  ])("with totals=%s, page 2 has totals: %s", async (totals, hasTotals) => {
    const { logDelivery, readMonth } = await createNewYorkClinic();
    await logDelivery(START);
    await logDelivery(START);
    const firstPage = await readMonth("2026-01", { totals, limit: 1 });

    const secondPage = await readMonth("2026-01", { totals, cursor: firstPage.nextCursor });

    expect(firstPage.totals.sessions).toBe(2);
    expect("totals" in secondPage).toBe(hasTotals);
  });

  test.each(["month=2026-13", "month=0000-01", "month=2026-1", "cursor=x_y", "therapistId=1"])(
    "%s is a 400",
    async (query) => {
      const { admin, org } = await createNewYorkClinic();

      await admin.get(`/orgs/${org.id}/sessions?${query}`).expect(400);
    },
  );

  describe("CSV", () => {
    test("starts with a byte order mark, so that a spreadsheet reads accents", async () => {
      const { readCsvLines } = await createNewYorkClinic();

      expect(await readCsvLines("2026-01")).toEqual([expect.stringMatching(/^\ufeff"Date",/)]);
    });

    test("has the local date and time, and ids that tell namesakes apart", async () => {
      const { logDelivery, readCsvLines, therapist, child } = await createNewYorkClinic();
      const { id } = await logDelivery("2026-02-01T02:50:00Z");

      expect((await readCsvLines("2026-01"))[1]).toBe(
        `"2026-01-31","21:50","America/New_York","Test Therapist","Robin","Test Parent","Home",30,0,"No","${therapist.id}","${child.id}","${id}","Delivered, not scheduled",0.5,30,0,,`,
      );
    });

    test("keeps a name that looks like a formula as text in one cell", async () => {
      const { logDelivery, readCsvLines, owner, child } = await createNewYorkClinic();
      await owner.patch(`/children/${child.id}`, { firstName: '=SUM(1,2) "Zoë"' }).expect(200);
      await logDelivery(START);

      expect((await readCsvLines("2026-01"))[1]).toContain(`,"'=SUM(1,2) ""Zoë""",`);
    });

    test("keeps a voided session's duration out of the Minutes column", async () => {
      const { logDelivery, voidSession, readCsvLines } = await createNewYorkClinic();
      await voidSession((await logDelivery(START)).id);

      expect((await readCsvLines("2026-01"))[1]).toContain(`"Home",0,30,`);
    });
  });
});

describe("a month with more deliveries than one export batch", () => {
  const server = setUpPostgresServer();

  test("is exported with each delivery once", async () => {
    const deliveryCount = 2500;
    const { admin, org, therapist } = await createAssignedFamily(server);
    await server.pool.query(
      `insert into retained_deliveries (id, org_id, therapist_id, started_at, duration_min, location_type)
       select gen_random_uuid(), $1, $2, $3, 30, 'home' from generate_series(1, $4::int)`,
      [org.id, therapist.id, START, deliveryCount],
    );

    const { text } = await admin.get(`/orgs/${org.id}/sessions.csv?month=2026-01`).expect(200);

    const [, ...rows] = text.trimEnd().split("\r\n");
    expect(rows).toHaveLength(deliveryCount);
    expect(new Set(rows).size).toBe(deliveryCount);
  });
});
