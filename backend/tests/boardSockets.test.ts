import { randomUUID } from "node:crypto";
import { DAY_MS, LIMITS } from "@inchstones/core";
import { WebSocket } from "ws";
import { addMember, createChild, createClient, createFamily, signUp } from "../../test/support/api";
import { createPost, pinPost } from "../../test/support/posts";
import { waitUntil } from "../../test/support/wait";
import { buildSocketUrl, createSocket, openBoard, readHandshakeStatus } from "./support/boardClient";
import { describeWithEachStore } from "./support/servers";

afterEach(() => jest.restoreAllMocks());

describeWithEachStore("board sockets", (server) => {
  /** A family and a member whose socket has received one post, so that no access check is still pending. */
  async function createConnectedMember() {
    const { owner, child } = await createFamily(server);
    const member = await addMember(server, owner, child.id);
    const board = await openBoard(server, member, child.id);
    await createPost(owner, child.id, "Before");
    await board.waitForEvents(1);
    return { owner, child, member, board };
  }

  describe("handshake", () => {
    test("accepts the token as a subprotocol, and does not echo it", async () => {
      const { owner, child } = await createFamily(server);
      const socket = new WebSocket(buildSocketUrl(server, child.id), ["bearer", owner.token]);
      expect(await readHandshakeStatus(socket)).toBe(101);
      expect(socket.protocol).toBe("bearer");
    });

    test("answers 401 to a token in the URL", async () => {
      const { owner, child } = await createFamily(server);
      const url = `${buildSocketUrl(server, child.id)}&token=${owner.token}&access_token=${owner.token}`;
      expect(await readHandshakeStatus(new WebSocket(url))).toBe(401);
    });

    test("answers 409 while the account has as many sockets as it may", async () => {
      const { owner, child } = await createFamily(server);
      const boards = await Promise.all(
        Array.from({ length: LIMITS.socketsPerAccount }, () => openBoard(server, owner, child.id)),
      );
      const readStatus = () => readHandshakeStatus(createSocket(server, owner.token, child.id));
      expect(await readStatus()).toBe(409);

      boards[0]!.socket.close();
      await waitUntil(async () => (await readStatus()) === 101);
    });

    test("answers 401 to an unknown token", async () => {
      expect(await readHandshakeStatus(createSocket(server, "unknown", randomUUID()))).toBe(401);
    });

    test("answers 403 for another family's child, an unknown child and a malformed id alike", async () => {
      const { child } = await createFamily(server);
      const { token } = await signUp(server);
      for (const childId of [child.id, randomUUID(), "%00%", ""])
        expect(await readHandshakeStatus(createSocket(server, token, childId))).toBe(403);
    });
  });

  describe("delivery", () => {
    test("sends the three events with the post as the API returns it", async () => {
      const { owner, child } = await createFamily(server);
      const board = await openBoard(
        server,
        await addMember(server, owner, child.id, { access: "viewer" }),
        child.id,
      );

      const post = await createPost(owner, child.id);
      await board.waitForEvents(1);
      const reply = await createPost(owner, child.id, "Reply", { parentId: post.id });
      await pinPost(owner, post.id);

      expect(await board.waitForEvents(3)).toEqual([
        { type: "post.created", post },
        { type: "post.reply", post: reply },
        { type: "post.pinned", post: { ...post, pinned: true } },
      ]);
    });

    test("sends an edit, and a deletion without the text", async () => {
      const { owner, child } = await createFamily(server);
      const board = await openBoard(server, owner, child.id);
      const { id } = await createPost(owner, child.id);
      await owner.patch(`/posts/${id}`, { body: "Corrected" }).expect(200);
      await board.waitForEvents(2);
      await owner.delete(`/posts/${id}`).expect(204);

      expect((await board.waitForEvents(3)).slice(1)).toMatchObject([
        { type: "post.edited", post: { id, body: "Corrected" } },
        { type: "post.deleted", post: { id, body: "" } },
      ]);
    });

    test("sends nothing for a retry", async () => {
      const { owner, child } = await createFamily(server);
      const board = await openBoard(server, owner, child.id);
      const { id } = await createPost(owner, child.id, "First");
      await createPost(owner, child.id, "First", { id });
      await createPost(owner, child.id, "Second");
      expect((await board.waitForEvents(2)).map(({ post }) => post.body)).toEqual(["First", "Second"]);
    });

    test("sends nothing from another child's board", async () => {
      const { owner, child } = await createFamily(server);
      const board = await openBoard(server, owner, child.id);
      await createPost(owner, (await createChild(owner)).id, "Sibling");
      await createPost(owner, child.id, "Own");
      expect((await board.waitForEvents(1)).map(({ post }) => post.body)).toEqual(["Own"]);
    });

    test("checks the membership on every delivery, even if its change was never announced", async () => {
      const { owner, child, member, board } = await createConnectedMember();
      const { memberships } = server.context.store;
      const membership = await memberships.findMembership(child.id, member.id);
      await memberships.saveMembership({ ...membership!, status: "removed" });

      await createPost(owner, child.id, "After");

      expect(await board.closeCode).toBe(4403);
      expect(board.messages).toHaveLength(1);
    });

    test("checks the token's expiry on every delivery", async () => {
      const { owner, child, board } = await createConnectedMember();
      server.clock.advanceTime(20 * DAY_MS);
      await owner.get("/account").expect(200);
      server.clock.advanceTime(11 * DAY_MS);

      await createPost(owner, child.id, "After");

      expect(await board.closeCode).toBe(4401);
      expect(board.messages).toHaveLength(1);
    });

    test("closes the socket if a post cannot be loaded, so that the client fetches it", async () => {
      const { owner, child, board } = await createConnectedMember();
      const post = await createPost(owner, child.id, "Hello");
      await board.waitForEvents(1);
      const { store } = server.context;
      const failingModel = {
        ...store.getModel("posts"),
        findRecord: () => Promise.reject(new Error("Query failed")),
      };
      const getModel = jest.spyOn(store, "getModel").mockReturnValue(failingModel);
      await store.clusterEvents.publishEvent({ type: "post.created", childId: child.id, postId: post.id });
      expect(await board.closeCode.finally(() => getModel.mockRestore())).toBe(1013);
    });
  });

  describe("loss of access", () => {
    test("removal closes the socket without waiting for a post", async () => {
      const { owner, child, member, board } = await createConnectedMember();
      await owner.delete(`/children/${child.id}/members/${member.membershipId}`);
      expect(await board.closeCode).toBe(4403);
    });

    test("deleting the child closes the socket", async () => {
      const { owner, child, board } = await createConnectedMember();
      await owner.delete(`/children/${child.id}`);
      expect(await board.closeCode).toBe(4403);
    });

    test("a member who becomes a viewer keeps receiving posts", async () => {
      const { owner, child, member, board } = await createConnectedMember();
      await owner
        .patch(`/children/${child.id}/members/${member.membershipId}`, { access: "viewer" })
        .expect(200);
      await createPost(owner, child.id, "After");
      expect((await board.waitForEvents(3)).at(-1)).toMatchObject({ post: { body: "After" } });
    });

    test("signing out closes that token's socket and no other", async () => {
      const { owner, child, member, board } = await createConnectedMember();
      const { email, password } = member;
      const otherPhone = (await createClient(server).post("/auth/signin", { email, password })).body;
      const otherBoard = await openBoard(server, otherPhone, child.id);

      await member.post("/auth/signout");

      expect(await board.closeCode).toBe(4401);
      await createPost(owner, child.id, "After");
      expect(await otherBoard.waitForEvents(1)).toHaveLength(1);
    });
  });

  describe("changed access", () => {
    test.each([{ access: "viewer" }, { areaScope: ["communication"] }])(
      "%j is reported to that member alone",
      async (changes) => {
        const { owner, child, member, board } = await createConnectedMember();
        const ownerBoard = await openBoard(server, owner, child.id);

        await owner.patch(`/children/${child.id}/members/${member.membershipId}`, changes).expect(200);

        expect((await board.waitForEvents(2))[1]).toEqual({ type: "access.changed" });
        await createPost(owner, child.id);
        expect(await ownerBoard.waitForEvents(1)).toMatchObject([{ type: "post.created" }]);
      },
    );

    test.each([
      [["motor"], "access.changed"],
      [["sensory"], "access.changed"],
      [["communication"], "post.created"],
      [[], "post.created"],
    ])("after a goal moves from motor to sensory, the scope %j first gets %s", async (areaScope, type) => {
      const { owner, child, goal } = await createFamily(server);
      const board = await openBoard(
        server,
        await addMember(server, owner, child.id, { areaScope }),
        child.id,
      );
      await owner.patch(`/goals/${goal.id}`, { areaKey: "sensory" }).expect(200);
      await createPost(owner, child.id);
      expect((await board.waitForEvents(1))[0]).toMatchObject({ type });
    });
  });
});
