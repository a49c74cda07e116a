import { addMember, createChild, createFamily } from "../../test/support/api";
import { createAssignedFamily } from "../../test/support/orgs";
import { createPost } from "../../test/support/posts";
import { createEmailPushSender } from "../emailPushSender";
import { sendDueDigests } from "../src/services/activity/digestService";
import { describeWithEachStore } from "./support/servers";

const MONDAY = "2030-01-07";
const TUESDAY = "2030-01-08";
const WEDNESDAY = "2030-01-09";

afterEach(() => jest.restoreAllMocks());

describeWithEachStore("board digests", (server) => {
  function saveDigest(user, overrides = {}) {
    const digest = {
      type: "boardDigest",
      enabled: true,
      weekdays: [],
      time: "18:00",
      timeZone: "UTC",
      ...overrides,
    };
    return user.put("/reminders", { reminders: [digest] }).expect(200);
  }

  /** On Monday at 09:00 UTC, a member turns on a daily 18:00 digest and the owner posts once. */
  async function createSubscriber(overrides = {}) {
    server.clock.setTime(`${MONDAY}T09:00Z`);
    const { owner, child } = await createFamily(server);
    const member = await addMember(server, owner, child.id);
    await saveDigest(member, overrides);
    const post = await createPost(owner, child.id, "Robin said cat");
    return { owner, child, member, post };
  }

  /** Runs the job at `time` and returns what that run sent to `user`. */
  async function runJobAt(time: string, user) {
    server.clock.setTime(time);
    server.pushSender.messages.length = 0;
    await sendDueDigests(server.context);
    return server.pushSender.messages
      .filter(({ userId }) => userId === user.id)
      .map(({ payload }) => payload);
  }

  test("the text gives a count, and nothing about the child or the posts", async () => {
    const { owner, child, member } = await createSubscriber();
    await createPost(owner, child.id);
    expect(await runJobAt(`${MONDAY}T18:00Z`, member)).toEqual([
      {
        title: "New posts in Inchstones",
        body: "There are 2 new posts on your boards. Open Inchstones to catch up.",
      },
    ]);
  });

  test("the text is in the recipient's language", async () => {
    const { member } = await createSubscriber();
    await member.patch("/account", { locale: "es" }).expect(200);
    expect(await runJobAt(`${MONDAY}T18:00Z`, member)).toEqual([
      {
        title: "Publicaciones nuevas en Inchstones",
        body: "Hay 1 publicación nueva en tus tablones. Abre Inchstones para ponerte al día.",
      },
    ]);
  });

  test("a deleted post is not counted", async () => {
    const { owner, member, post } = await createSubscriber();
    await owner.delete(`/posts/${post.id}`).expect(204);
    expect(await runJobAt(`${MONDAY}T18:00Z`, member)).toEqual([]);
  });

  describe("a seen mark", () => {
    function markSeen(user, childId: string, through?: string) {
      return user.post(`/children/${childId}/seen`, through && { through }).expect(204);
    }

    test("covers everything by default, and never moves back", async () => {
      const { child, member } = await createSubscriber();
      await markSeen(member, child.id);
      await markSeen(member, child.id, `${MONDAY}T08:00:00Z`);
      expect(await runJobAt(`${MONDAY}T18:00Z`, member)).toEqual([]);
    });

    test("leaves the posts after `through` new", async () => {
      const { owner, child, member, post } = await createSubscriber();
      server.clock.setTime(`${MONDAY}T10:00Z`);
      await createPost(owner, child.id);
      await markSeen(member, child.id, post.createdAt);
      expect((await runJobAt(`${MONDAY}T18:00Z`, member))[0]?.body).toContain("1 new post");
    });

    test("cannot cover future posts", async () => {
      const { owner, child, member } = await createSubscriber();
      await markSeen(member, child.id, `${WEDNESDAY}T00:00:00Z`);
      server.clock.setTime(`${MONDAY}T10:00Z`);
      await createPost(owner, child.id);
      expect((await runJobAt(`${MONDAY}T18:00Z`, member))[0]?.body).toContain("1 new post");
    });

    test("applies to one member and one child", async () => {
      const { owner, child, member } = await createSubscriber();
      await markSeen(owner, child.id);
      await markSeen(member, (await createChild(member)).id);
      expect(await runJobAt(`${MONDAY}T18:00Z`, member)).toHaveLength(1);
    });
  });

  test("it is sent at the chosen time in the reminder's zone", async () => {
    const { member } = await createSubscriber({ timeZone: "Asia/Kolkata" });
    expect(await runJobAt(`${MONDAY}T12:29Z`, member)).toEqual([]);
    expect(await runJobAt(`${MONDAY}T12:30Z`, member)).toHaveLength(1);
  });

  test("it waits for a chosen weekday, and covers the days in between", async () => {
    const { member } = await createSubscriber({ weekdays: [3] });
    expect(await runJobAt(`${TUESDAY}T18:00Z`, member)).toEqual([]);
    expect(await runJobAt(`${WEDNESDAY}T18:00Z`, member)).toHaveLength(1);
  });

  test("posts that an earlier digest covered, and the user's own, are not new", async () => {
    const { child, member } = await createSubscriber();
    await runJobAt(`${MONDAY}T18:00Z`, member);
    server.clock.setTime(`${TUESDAY}T09:00Z`);
    await createPost(member, child.id);
    expect(await runJobAt(`${TUESDAY}T18:00Z`, member)).toEqual([]);
  });

  test("a post made after an empty digest's time waits for the next day", async () => {
    const { owner, child, member } = await createSubscriber();
    await saveDigest(owner);
    await runJobAt(`${MONDAY}T18:00Z`, owner);
    await createPost(member, child.id);
    expect(await runJobAt(`${MONDAY}T23:00Z`, owner)).toEqual([]);
    expect(await runJobAt(`${TUESDAY}T18:00Z`, owner)).toHaveLength(1);
  });

  test("moving the time later does not send a second digest that day", async () => {
    const { owner, child, member } = await createSubscriber();
    await runJobAt(`${MONDAY}T18:00Z`, member);
    server.clock.setTime(`${MONDAY}T19:00Z`);
    await saveDigest(member, { time: "20:00" });
    await createPost(owner, child.id);
    expect(await runJobAt(`${MONDAY}T20:00Z`, member)).toEqual([]);
    expect(await runJobAt(`${TUESDAY}T20:00Z`, member)).toHaveLength(1);
  });

  test("the first digest does not count posts from more than a day before it was turned on", async () => {
    const { member } = await createSubscriber({ enabled: false });
    server.clock.setTime(`${WEDNESDAY}T09:00Z`);
    await saveDigest(member);
    expect(await runJobAt(`${WEDNESDAY}T18:00Z`, member)).toEqual([]);
  });

  test.each([
    ["it is turned off", ({ member }) => saveDigest(member, { enabled: false })],
    [
      "the member is removed",
      ({ owner, child, member }) => owner.delete(`/children/${child.id}/members/${member.membershipId}`),
    ],
    ["the child is deleted", ({ owner, child }) => owner.delete(`/children/${child.id}`)],
    ["the member asks for deletion", ({ member }) => member.delete("/account", { confirmation: "DELETE" })],
  ])("none is sent after %s", async (_name, applyChange) => {
    const subscriber = await createSubscriber();
    await applyChange(subscriber);
    expect(await runJobAt(`${MONDAY}T18:00Z`, subscriber.member)).toEqual([]);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    "if their clinic requires a second factor (%s), a therapist without one gets %i",
    async (requiresSecondFactor, expectedCount) => {
      server.clock.setTime(`${MONDAY}T09:00Z`);
      const { owner, child, org, therapist } = await createAssignedFamily(server);
      await saveDigest(therapist);
      await createPost(owner, child.id);
      const orgs = server.context.store.getModel("orgs");
      await orgs.saveRecord({ ...(await orgs.findRecord(org.id)), requiresSecondFactor });
      expect(await runJobAt(`${MONDAY}T18:00Z`, therapist)).toHaveLength(expectedCount);
    },
  );

  test("a failed send is repeated by the next run", async () => {
    const { member } = await createSubscriber();
    const sendSpy = jest.spyOn(server.pushSender, "send").mockRejectedValue(new Error("Sender is down"));
    await runJobAt(`${MONDAY}T18:00Z`, member);
    sendSpy.mockRestore();
    expect(await runJobAt(`${MONDAY}T18:01Z`, member)).toHaveLength(1);
  });

  test("one failed send does not block other users", async () => {
    const subscribers = [await createSubscriber(), await createSubscriber()];
    const sendSpy = jest.spyOn(server.pushSender, "send").mockRejectedValueOnce(new Error("Sender is down"));
    server.clock.setTime(`${MONDAY}T18:00Z`);
    await sendDueDigests(server.context);
    for (const { member } of subscribers) expect(sendSpy).toHaveBeenCalledWith(member.id, expect.anything());
  });

  test("the production sender delivers it by email", async () => {
    const { member } = await createSubscriber();
    server.clock.setTime(`${MONDAY}T18:00Z`);
    await sendDueDigests({
      ...server.context,
      pushSender: createEmailPushSender(server.context.store, server.clock),
    });
    expect((await server.readMail(member.email)).at(-1)).toMatchObject({
      subject: "New posts in Inchstones",
      text: expect.stringContaining("There is 1 new post"),
    });
  });
});
