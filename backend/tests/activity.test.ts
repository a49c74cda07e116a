import { randomUUID } from "node:crypto";
import { DAY_MS, LIMITS, SECOND_MS } from "@inchstones/core";
import { range } from "es-toolkit";
import {
  addMember,
  buildEntry,
  buildSession,
  createChild,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
  syncSession,
} from "../../test/support/api";
import { createNote } from "../../test/support/notes";
import { createPost } from "../../test/support/posts";
import { describeWithEachStore } from "./support/servers";

async function listItems(user, query = "") {
  return (await readSuccessBody(user.get(`/activity${query}`))).items;
}

async function listUnreadKinds(user) {
  return (await listItems(user))
    .filter(({ isUnread }) => isUnread)
    .map(({ kind }) => kind)
    .sort();
}

async function getUnreadCount(user) {
  return (await readSuccessBody(user.get("/children"))).children[0].unreadCount;
}

async function logSessionsPastCap(user, childId: string) {
  for (let index = 0; index < 3; index += 1) {
    const sessions = Array.from({ length: 35 }, () => buildSession(childId));
    await user.post("/sessions/sync", { sessions }).expect(200);
  }
}

describeWithEachStore("news", (server) => {
  async function createCircle(grant = {}) {
    const family = await createFamily(server);
    const member = await addMember(server, family.owner, family.child.id, grant);
    const markSeen = (user, body = {}) => user.post(`/children/${family.child.id}/seen`, body).expect(204);
    return { ...family, member, markSeen };
  }

  test("lists others' work by its arrival, newest first", async () => {
    const { owner, member, child } = await createCircle();
    const post = await createPost(member, child.id, "Please reply today");
    server.clock.advanceTime(SECOND_MS);
    const session = await logSession(member, child.id, {
      startedAt: new Date(Date.now() - 90 * DAY_MS).toISOString(),
    });

    expect(await listItems(owner)).toMatchObject([
      { kind: "session", id: session.id, isUnread: true, excerpt: "Practised at the table." },
      { kind: "post", id: post.id, isUnread: true, excerpt: "Please reply today", actorName: "Test Member" },
    ]);
  });

  test("leaves out one's own work", async () => {
    const { owner, child, goal } = await createCircle();
    await createPost(owner, child.id);
    await logSession(owner, child.id);
    await owner.patch(`/goals/${goal.id}`, { status: "achieved" }).expect(200);

    expect([await listItems(owner), await getUnreadCount(owner)]).toEqual([[], 0]);
  });

  test("an achievement is news to the goal's creator, until the goal is reopened", async () => {
    const { owner, member, goal } = await createCircle({ access: "full" });
    await member.patch(`/goals/${goal.id}`, { status: "achieved" }).expect(200);
    expect(await listUnreadKinds(owner)).toEqual(["goal-achieved"]);

    await member.patch(`/goals/${goal.id}`, { status: "active" }).expect(200);
    expect(await listItems(owner)).toEqual([]);
  });

  test("what arrived before a member joined is not unread", async () => {
    const { member } = await createCircle();

    expect(await listItems(member)).toMatchObject([{ kind: "goal-set", isUnread: false }]);
    expect(await getUnreadCount(member)).toBe(0);
  });

  test.each([
    { from: "parents", to: "circle", unreadKinds: ["note"] },
    { from: "parents", to: "motor", unreadKinds: ["note"] },
    { from: "sensory", to: "motor", unreadKinds: ["note"] },
    { from: "circle", to: "motor", unreadKinds: [] },
    { from: "motor", to: "motor", unreadKinds: [] },
  ])("an old note whose audience goes from $from to $to leaves $unreadKinds unread", async (testCase) => {
    const buildAudience = (name: string) =>
      ["parents", "circle"].includes(name)
        ? { audience: name, areaKey: null }
        : { audience: "area", areaKey: name };
    const { owner, member, child, markSeen } = await createCircle({ areaScope: ["motor"] });
    const note = await createNote(owner, child.id, buildAudience(testCase.from));
    await markSeen(member);
    server.clock.advanceTime(SECOND_MS);

    await owner.patch(`/notes/${note.id}`, { ...buildAudience(testCase.to), body: "Edited" }).expect(200);

    expect(await listUnreadKinds(member)).toEqual(testCase.unreadKinds);
  });

  test("a deleted record leaves no item or count", async () => {
    const { owner, member, child } = await createCircle({ access: "full" });
    await member.delete(`/posts/${(await createPost(member, child.id)).id}`).expect(204);
    await member.delete(`/goals/${(await createGoal(member, child.id)).id}`).expect(204);
    const { id } = await logSession(member, child.id);
    server.clock.advanceTime(SECOND_MS);
    await syncSession(
      member,
      buildSession(child.id, { id, deleted: true, updatedAt: server.clock.now().toISOString() }),
    );

    expect([await listItems(owner), await getUnreadCount(owner)]).toEqual([[], 0]);
  });

  test("follows the member's areas as they are now", async () => {
    const { owner, member, child, goal } = await createCircle();
    await logSession(owner, child.id, { entries: [buildEntry(goal.id, 50)] });
    await owner
      .patch(`/children/${child.id}/members/${member.membershipId}`, { areaScope: ["sensory"] })
      .expect(200);

    expect([await listItems(member), await getUnreadCount(member)]).toEqual([[], 0]);
  });

  test("a scoped member gets a mixed session without its text", async () => {
    const { owner, member, child, goal } = await createCircle({ areaScope: ["motor"] });
    const hiddenGoal = await createGoal(owner, child.id, { areaKey: "sensory" });
    await logSession(owner, child.id, { entries: [buildEntry(goal.id, 50), buildEntry(hiddenGoal.id, 50)] });

    expect(await listItems(member)).toMatchObject([{ kind: "session", excerpt: "" }, { id: goal.id }]);
  });

  test.each([
    ["one kind", () => ({ topic: "post" }), ["session", "session"]],
    ["one record", (session) => ({ topic: session.id }), ["post", "session"]],
    ["nothing in particular", () => ({}), []],
  ])("a mark on %s leaves unread only what it does not cover", async (_label, buildMark, expectedKinds) => {
    const { owner, member, child, markSeen } = await createCircle();
    await logSession(member, child.id);
    await createPost(member, child.id);

    await markSeen(owner, buildMark(await logSession(member, child.id)));

    expect([await listUnreadKinds(owner), await getUnreadCount(owner)]).toEqual([
      expectedKinds,
      expectedKinds.length,
    ]);
  });

  test("a mark on one child leaves another's news unread", async () => {
    const { owner, member, child } = await createCircle();
    await createPost(member, child.id);
    await owner.post(`/children/${(await createChild(owner)).id}/seen`, {}).expect(204);

    expect(await listUnreadKinds(owner)).toEqual(["post"]);
  });

  test("a limit drops read items before older unread ones", async () => {
    const { owner, member, child, markSeen } = await createCircle();
    await logSession(member, child.id);
    for (let index = 0; index < 3; index += 1)
      await markSeen(owner, { topic: (await logSession(member, child.id)).id });

    expect((await owner.get("/activity?limit=1")).body).toMatchObject({
      items: [{ isUnread: true }],
      hasMore: true,
    });
  });

  test("one of many children can fill most of the page", async () => {
    const { owner, member, child } = await createCircle();
    const siblings = await Promise.all(range(5).map(() => createChild(owner)));
    const siblingMember = await addMember(server, owner, siblings[0].id);
    const writers = { busy: [member, child.id], quiet: [siblingMember, siblings[0].id] };
    for (const [index, name] of ["quiet", "busy", "busy", "quiet", "busy", "busy"].entries()) {
      server.clock.advanceTime(SECOND_MS);
      await createPost(...writers[name], `Post ${index}`);
    }

    expect((await listItems(owner, "?limit=5")).map(({ excerpt }) => excerpt)).toEqual([
      "Post 5",
      "Post 4",
      "Post 3",
      "Post 2",
      "Post 1",
    ]);
  });

  test("the unread count is capped", async () => {
    const { owner, member, child } = await createCircle();
    await createPost(member, child.id);
    await logSessionsPastCap(member, child.id);

    expect(await getUnreadCount(owner)).toBe(LIMITS.unreadPerChild);
  });

  test("unread posts are counted in full when the unread count is capped", async () => {
    const { owner, member, child } = await createCircle();
    await createPost(member, child.id);
    await logSessionsPastCap(member, child.id);

    expect((await readSuccessBody(owner.get("/children"))).children[0].unreadPostCount).toBe(1);
  });

  test("a record stops being news after 30 days", async () => {
    const { owner, member, child } = await createCircle();
    await createPost(member, child.id);
    server.clock.advanceTime(29 * DAY_MS);
    expect(await getUnreadCount(owner)).toBe(1);

    server.clock.advanceTime(2 * DAY_MS);
    expect([await listItems(owner), await getUnreadCount(owner)]).toEqual([[], 0]);
  });

  test("pruning keeps the marks on kinds and the latest marks on records", async () => {
    const { owner, member, child, markSeen } = await createCircle();
    await createPost(member, child.id);
    await markSeen(owner, { topic: "post" });
    for (let index = 0; index < 2; index += 1) {
      server.clock.advanceTime(SECOND_MS);
      await markSeen(owner, { topic: (await logSession(member, child.id)).id });
    }

    await server.context.store.activity.pruneRecordMarks(child.membership, 1);

    expect((await listItems(owner)).map(({ isUnread }) => isUnread)).toEqual([false, true, false]);
  });

  test.each([
    ["circle", ["note"]],
    ["parents", []],
  ])("a note for the audience %s gives a therapist the items %j", async (audience, expectedKinds) => {
    const { owner, member, child } = await createCircle();
    const note = {
      id: randomUUID(),
      kind: "change",
      body: "New dose",
      occurredAt: new Date().toISOString(),
      audience,
    };
    await readSuccessBody(owner.post(`/children/${child.id}/notes`, note));

    expect([await listUnreadKinds(member), await getUnreadCount(member)]).toEqual([
      expectedKinds,
      expectedKinds.length,
    ]);
  });

  test("an import into several goals is one item", async () => {
    const { owner, member, child, goal } = await createCircle();
    const id = randomUUID();
    const entries = [goal, await createGoal(owner, child.id)].map(({ id: goalId }) => ({
      goalId,
      date: "2025-03-04",
      value: 40,
    }));
    await readSuccessBody(member.post(`/children/${child.id}/imports`, { id, entries }));

    expect([await listItems(owner), await getUnreadCount(owner)]).toMatchObject([
      [{ kind: "import", id }],
      1,
    ]);
  });
});
