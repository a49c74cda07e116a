import { DAY_MS, HOUR_MS } from "@inchstones/core";
import { addMember, createChild, createFamily, signUp } from "../../test/support/api";
import { createAssignedFamily } from "../../test/support/orgs";
import { describeWithEachStore, setUpPostgresServer } from "./support/servers";

async function listEvents(owner, childId) {
  return (await owner.get(`/children/${childId}/access-log`).expect(200)).body.events;
}

async function listChangeEvents(owner, childId) {
  return (await listEvents(owner, childId)).filter(({ type }) => type !== "opened");
}

describeWithEachStore("the access log", (server) => {
  test("reads are recorded once per person and day in the child's time zone", async () => {
    server.clock.setTime("2026-03-10T23:30:00+09:00");
    const owner = await signUp(server);
    const child = await createChild(owner, { timeZone: "Asia/Tokyo" });
    await owner.get(`/children/${child.id}`).expect(200);
    await owner.get(`/children/${child.id}/goals`).expect(200);
    server.clock.advanceTime(HOUR_MS);
    await owner.get(`/children/${child.id}`).expect(200);

    expect(await listEvents(owner, child.id)).toMatchObject([
      { type: "opened", displayName: owner.displayName, date: "2026-03-11" },
      { type: "opened", displayName: owner.displayName, date: "2026-03-10" },
    ]);
  });

  async function setUpMember() {
    const { owner, child } = await createFamily(server);
    const member = await addMember(server, owner, child.id);
    // Accepting the invite counts as that day's visit.
    server.clock.advanceTime(5 * DAY_MS);
    const earlierIds = (await listEvents(owner, child.id)).map(({ id }) => id);
    return {
      child,
      member,
      reportOpening(ageMs, user = member) {
        const openedAt = new Date(server.clock.now().getTime() - ageMs).toISOString();
        return user.post("/openings", { openings: [{ childId: child.id, openedAt }] }).expect(204);
      },
      async listReads(user = member) {
        const events = await listEvents(owner, child.id);
        return events.filter(({ id, actorId }) => actorId === user.id && !earlierIds.includes(id));
      },
    };
  }

  test("a batched read is listed as a download, once a day, and not as a visit", async () => {
    const { child, member, listReads } = await setUpMember();
    const reads = [{ route: "/children/:id/goals", params: { id: child.id } }];

    await member.post("/batch", { reads }).expect(200);
    await member.post("/batch", { reads }).expect(200);

    expect(await listReads()).toMatchObject([{ type: "downloaded" }]);
  });

  test("openings that are reported late are listed once, in the order of their days", async () => {
    server.clock.setTime("2026-03-05T12:00:00Z");
    const { reportOpening, listReads } = await setUpMember();

    for (const ageDays of [1, 3, 3]) await reportOpening(ageDays * DAY_MS);

    expect(await listReads()).toMatchObject([
      { type: "opened", date: "2026-03-09" },
      { type: "opened", date: "2026-03-07" },
    ]);
  });

  test("an opening in the future counts as today's, and one long ago is ignored", async () => {
    server.clock.setTime("2026-03-05T12:00:00Z");
    const { reportOpening, listReads } = await setUpMember();

    for (const ageDays of [-5, 91]) await reportOpening(ageDays * DAY_MS);

    expect(await listReads()).toMatchObject([{ type: "opened", date: "2026-03-10" }]);
  });

  test("a non-member's opening is not recorded", async () => {
    const { reportOpening, listReads } = await setUpMember();
    const nonMember = await signUp(server);

    await reportOpening(0, nonMember);

    expect(await listReads(nonMember)).toEqual([]);
  });

  test("a refused request is not recorded as a read", async () => {
    const { owner, child } = await createFamily(server);
    const nonMember = await signUp(server);

    await nonMember.get(`/children/${child.id}`).expect(403);

    expect((await listEvents(owner, child.id)).map(({ actorId }) => actorId)).not.toContain(nonMember.id);
  });

  test("every change of membership and ownership is listed, newest first", async () => {
    const { owner, child } = await createFamily(server);
    const parent = await addMember(server, owner, child.id, { displayName: "Pat", role: "parent" });
    const therapist = await addMember(server, owner, child.id, { displayName: "Theo" });
    const therapistPath = `/children/${child.id}/members/${therapist.membershipId}`;
    await owner.patch(therapistPath, { areaScope: ["motor"] }).expect(200);
    await owner.delete(therapistPath).expect(204);
    await owner.post(`${therapistPath}/allow-reassignment`).expect(204);
    await owner.post(`/children/${child.id}/owner`, { membershipId: parent.membershipId }).expect(204);
    await owner.delete(`/children/${child.id}/members/${child.membership.id}`).expect(204);

    const { displayName } = owner;
    expect(await listChangeEvents(parent, child.id)).toMatchObject([
      { type: "member-left", displayName },
      { type: "owner-changed", displayName, subjectName: "Pat" },
      { type: "reassignment-allowed", displayName, subjectName: "Theo" },
      { type: "member-removed", displayName, subjectName: "Theo" },
      { type: "member-changed", displayName, subjectName: "Theo", details: { areaScope: ["motor"] } },
      { type: "member-joined", displayName: "Theo", details: { role: "therapist" } },
      { type: "member-joined", displayName: "Pat", details: { role: "parent" } },
    ]);
  });

  test("saving unchanged access adds no event", async () => {
    const { owner, child } = await createFamily(server);
    const { membershipId } = await addMember(server, owner, child.id, { areaScope: ["motor", "sensory"] });

    await owner
      .patch(`/children/${child.id}/members/${membershipId}`, { areaScope: ["sensory", "motor"] })
      .expect(200);

    expect(await listChangeEvents(owner, child.id)).toMatchObject([{ type: "member-joined" }]);
  });

  test("organisation events name the organisation", async () => {
    const { owner, child, org, admin, therapist } = await createAssignedFamily(server);

    expect(await listChangeEvents(owner, child.id)).toMatchObject([
      {
        type: "therapist-assigned",
        displayName: admin.displayName,
        subjectName: therapist.displayName,
        orgName: org.name,
      },
      { type: "org-linked", displayName: owner.displayName, orgName: org.name },
    ]);
  });

  test("pages continue without gaps or repeats", async () => {
    const { owner, child } = await createAssignedFamily(server);
    const logPath = `/children/${child.id}/access-log`;

    const { body: firstPage } = await owner.get(`${logPath}?limit=2`).expect(200);
    const { body: lastPage } = await owner.get(`${logPath}?cursor=${firstPage.nextCursor}`).expect(200);

    expect([...firstPage.events, ...lastPage.events]).toEqual(await listEvents(owner, child.id));
    expect(lastPage.nextCursor).toBeNull();
  });

  test.each(["abc", "-1", "1e30", "1_2"])("the cursor %s is refused", async (cursor) => {
    const { owner, child } = await createFamily(server);

    await owner.get(`/children/${child.id}/access-log?cursor=${cursor}`).expect(400);
  });
});

describe("the access_events table", () => {
  const server = setUpPostgresServer();

  test.each(["update access_events set actor_id = null", "delete from access_events"])(
    "rejects: %s",
    async (statement) => {
      const { owner, child } = await createFamily(server);
      await addMember(server, owner, child.id);

      await expect(server.pool.query(statement)).rejects.toThrow("append-only");
    },
  );

  test("does not delay a read while it is locked", async () => {
    const owner = await signUp(server);
    const child = await createChild(owner);
    const connection = await server.pool.connect();
    await connection.query("begin; lock table access_events");

    try {
      await owner.get(`/children/${child.id}`).expect(200);
    } finally {
      await connection.query("rollback");
      connection.release();
    }
  });
});
