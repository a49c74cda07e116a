import { randomUUID } from "node:crypto";
import { postSchema } from "@inchstones/core";
import { addMember, createChild, createFamily } from "../../test/support/api";
import { createPost, pinPost } from "../../test/support/posts";
import { describeWithEachStore } from "./support/servers";

async function listBodies(user, childId, queryString = "") {
  return (await user.get(`/children/${childId}/posts${queryString}`)).body.posts.map((post) => post.body);
}

describeWithEachStore("posts", (server) => {
  test("a post is stored trimmed, with its author", async () => {
    const { owner, child } = await createFamily(server);
    const post = await createPost(owner, child.id, "  First word today!\n");

    expect(postSchema.strict().parse(post)).toMatchObject({
      body: "First word today!",
      authorId: owner.id,
      authorName: owner.displayName,
      parentId: null,
      pinned: false,
    });
    expect((await owner.get(`/children/${child.id}/posts`)).body).toEqual({
      posts: [post],
      nextCursor: null,
    });
  });

  test.each([
    ["2,000 emoji", "🎉".repeat(2000)],
    ["a NUL character, SQL and markup", "a\u0000b'; select 1; <b>مرحبا</b>"],
  ])("text with %s is kept exactly", async (_name, body) => {
    const { owner, child } = await createFamily(server);
    await createPost(owner, child.id, body);
    expect(await listBodies(owner, child.id)).toEqual([body]);
  });

  test.each([
    ["A post's text is needed.", " \n "],
    ["A post's text can be up to 2,000 characters.", "a".repeat(2001)],
  ])("invalid text is refused with: %s", async (message, body) => {
    const { owner, child } = await createFamily(server);
    const response = await owner.post(`/children/${child.id}/posts`, { id: randomUUID(), body }).expect(400);
    expect(response.body.error.details).toEqual([
      { field: "body", message, key: expect.any(String), params: expect.any(Object) },
    ]);
  });

  test("concurrent retries with one id store one post", async () => {
    const { owner, child } = await createFamily(server);
    const id = randomUUID();
    const posts = await Promise.all([1, 2, 3].map(() => createPost(owner, child.id, "Once", { id })));

    expect(posts).toEqual([posts[0], posts[0], posts[0]]);
    expect(await listBodies(owner, child.id)).toEqual(["Once"]);
  });

  test("a retry with other text gets 409 and changes nothing", async () => {
    const { owner, child } = await createFamily(server);
    const { id } = await createPost(owner, child.id, "Original");
    await owner.post(`/children/${child.id}/posts`, { id, body: "Edited" }).expect(409);
    expect(await listBodies(owner, child.id)).toEqual(["Original"]);
  });

  test("an id of another author's post is refused", async () => {
    const { owner, child } = await createFamily(server);
    const member = await addMember(server, owner, child.id);
    const { id } = await createPost(owner, child.id, "Original");
    await member.post(`/children/${child.id}/posts`, { id, body: "Replaced" }).expect(403);
    expect(await listBodies(owner, child.id)).toEqual(["Original"]);
  });

  test("an id from another child's board reveals nothing, not even whether the text matches", async () => {
    const [family, other] = [await createFamily(server), await createFamily(server)];
    const { id } = await createPost(family.owner, family.child.id, "Private");
    const path = `/children/${other.child.id}/posts`;

    const matching = await other.owner.post(path, { id, body: "Private" }).expect(403);
    const differing = await other.owner.post(path, { id, body: "Other" }).expect(403);

    expect(matching.body).toEqual(differing.body);
    expect(await listBodies(family.owner, family.child.id)).toEqual(["Private"]);
    expect(await listBodies(other.owner, other.child.id)).toEqual([]);
  });

  test("one id sent to two boards at once is stored on one", async () => {
    const { owner, child } = await createFamily(server);
    const sibling = await createChild(owner);
    const input = { id: randomUUID(), body: "Hello" };
    const responses = await Promise.all(
      [child, sibling].map(({ id }) => owner.post(`/children/${id}/posts`, input)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 403]);
  });

  test("a reply to an old post is listed as the newest, with a quote of its parent", async () => {
    const { owner, child } = await createFamily(server);
    const member = await addMember(server, owner, child.id);
    const parent = await createPost(owner, child.id, "Who has\nthe cards?");
    await createPost(owner, child.id, "Later news");
    await createPost(member, child.id, "I do", { parentId: parent.id });

    expect((await owner.get(`/children/${child.id}/posts?limit=1`)).body.posts).toMatchObject([
      {
        body: "I do",
        parentId: parent.id,
        parentQuote: { authorName: owner.displayName, excerpt: "Who has the cards?" },
      },
    ]);
  });

  test("a long quote is truncated between characters", async () => {
    const { owner, child } = await createFamily(server);
    const parent = await createPost(owner, child.id, `${"a".repeat(117)}👩‍👩‍👧 and more`);
    const reply = await createPost(owner, child.id, "Yes", { parentId: parent.id });
    expect(reply.parentQuote?.excerpt).toBe(`${"a".repeat(117)}…`);
  });

  test("a parent on another board gets the same answer as an unknown one", async () => {
    const [family, other] = [await createFamily(server), await createFamily(server)];
    const foreignPost = await createPost(family.owner, family.child.id, "Private");
    const sendReply = (parentId) =>
      other.owner
        .post(`/children/${other.child.id}/posts`, { id: randomUUID(), body: "Hi", parentId })
        .expect(400);
    expect((await sendReply(foreignPost.id)).body).toEqual((await sendReply(randomUUID())).body);
  });

  test("a post made between two pages repeats and skips nothing", async () => {
    const { owner, child } = await createFamily(server);
    for (const body of ["1", "2", "3", "4"]) await createPost(owner, child.id, body);
    const firstPage = (await owner.get(`/children/${child.id}/posts?limit=2`)).body;
    await createPost(owner, child.id, "5");
    const secondPage = (await owner.get(`/children/${child.id}/posts?limit=2&cursor=${firstPage.nextCursor}`))
      .body;

    expect([...firstPage.posts, ...secondPage.posts].map((post) => post.body)).toEqual(["4", "3", "2", "1"]);
    expect(secondPage.nextCursor).toBeNull();
  });

  test.each(["cursor=abc", "cursor=99999999999", "cursor=1.5", "pinned=maybe"])(
    "?%s gets 400",
    async (queryString) => {
      const { owner, child } = await createFamily(server);
      await owner.get(`/children/${child.id}/posts?${queryString}`).expect(400);
    },
  );

  test("a pinned post is listed whatever its age, until it is unpinned", async () => {
    const { owner, child } = await createFamily(server);
    const oldPost = await createPost(owner, child.id, "Allergies");
    await createPost(owner, child.id, "Newer");

    await pinPost(owner, oldPost.id);
    expect(await listBodies(owner, child.id, "?pinned=true&limit=1")).toEqual(["Allergies"]);
    await pinPost(owner, oldPost.id, false);
    expect(await listBodies(owner, child.id, "?pinned=true")).toEqual([]);
  });

  test("a viewer reads the board but can neither post nor pin", async () => {
    const { owner, child } = await createFamily(server);
    const viewer = await addMember(server, owner, child.id, { access: "viewer" });
    const post = await createPost(owner, child.id);

    await viewer.post(`/children/${child.id}/posts`, { id: randomUUID(), body: "Hi" }).expect(403);
    await viewer.patch(`/posts/${post.id}`, { pinned: true }).expect(403);
    expect((await viewer.get(`/children/${child.id}/posts`)).body.posts).toEqual([post]);
  });

  test("the board is circle-wide, whatever a member's areas", async () => {
    const { owner, child } = await createFamily(server);
    const member = await addMember(server, owner, child.id, { areaScope: ["communication"] });
    await createPost(owner, child.id, "For everyone");
    expect(await listBodies(member, child.id)).toEqual(["For everyone"]);
  });
});
