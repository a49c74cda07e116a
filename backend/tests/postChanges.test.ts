import { LIMITS } from "@inchstones/core";
import { addMember, createFamily } from "../../test/support/api";
import { createPost, pinPost } from "../../test/support/posts";
import { describeWithEachStore, setUpPostgresServer } from "./support/servers";

const ORIGINAL_TEXT = "Meant for another board";

describeWithEachStore("changing a post", (server) => {
  async function createMemberPost() {
    const { owner, child } = await createFamily(server);
    const author = await addMember(server, owner, child.id);
    const post = await createPost(author, child.id, ORIGINAL_TEXT);
    const listPosts = async () => (await owner.get(`/children/${child.id}/posts`)).body.posts;
    const replayCreate = () => createPost(author, child.id, ORIGINAL_TEXT, { id: post.id });
    return { owner, author, child, post, path: `/posts/${post.id}`, listPosts, replayCreate };
  }

  describe("an edit", () => {
    test("is marked, and changes the quote in replies", async () => {
      const { owner, author, child, post, path, listPosts } = await createMemberPost();
      await createPost(owner, child.id, "Reply", { parentId: post.id });
      await author.patch(path, { body: " Corrected " }).expect(200);
      expect(await listPosts()).toMatchObject([
        { parentQuote: { excerpt: "Corrected" }, editedAt: null },
        { body: "Corrected", editedAt: expect.any(String), createdAt: post.createdAt },
      ]);
    });

    test("is not marked if the text stays the same", async () => {
      const { author, path } = await createMemberPost();
      const { body } = await author.patch(path, { body: ORIGINAL_TEXT, pinned: true }).expect(200);
      expect(body.post).toMatchObject({ pinned: true, editedAt: null });
    });

    test("is refused if the text has changed since the form opened", async () => {
      const { author, path, listPosts } = await createMemberPost();
      const expected = { body: ORIGINAL_TEXT };
      await author.patch(path, { body: "First phone", expected }).expect(200);
      const { body } = await author.patch(path, { body: "Second phone", expected }).expect(409);
      expect(body.error.code).toBe("edit-conflict");
      expect(await listPosts()).toMatchObject([{ body: "First phone" }]);
    });

    test("gets the same answer when it is repeated", async () => {
      const { author, path } = await createMemberPost();
      const changes = { body: "Corrected", expected: { body: ORIGINAL_TEXT } };
      const { body } = await author.patch(path, changes).expect(200);
      server.clock.advanceTime(1000);
      await author.patch(path, changes).expect(200, body);
    });

    test("survives a replayed create", async () => {
      const { author, path, listPosts, replayCreate } = await createMemberPost();
      await author.patch(path, { body: "Corrected" }).expect(200);
      await replayCreate();
      expect(await listPosts()).toMatchObject([{ body: "Corrected" }]);
    });
  });

  describe("a deletion", () => {
    test.each(["posts", "posts?pinned=true", "home", "export.json"])(
      "removes the post from /%s",
      async (route) => {
        const { owner, child, post, path } = await createMemberPost();
        const readText = async () => (await owner.get(`/children/${child.id}/${route}`).expect(200)).text;
        await pinPost(owner, post.id);
        expect(await readText()).toContain(post.id);
        await owner.delete(path).expect(204);
        expect(await readText()).not.toContain(post.id);
      },
    );

    test("erases the stored text", async () => {
      const { author, post, path } = await createMemberPost();
      await author.delete(path).expect(204);
      expect((await server.readTables()).posts.find(({ id }) => id === post.id)?.body).toBe("");
    });

    test("keeps replies, without their quote", async () => {
      const { owner, child, post, path, listPosts } = await createMemberPost();
      await createPost(owner, child.id, "Before", { parentId: post.id });
      await owner.delete(path).expect(204);
      await createPost(owner, child.id, "After", { parentId: post.id });
      expect(await listPosts()).toMatchObject([
        { body: "After", parentQuote: null },
        { body: "Before", parentQuote: null },
      ]);
    });

    test("succeeds when it is repeated", async () => {
      const { author, path } = await createMemberPost();
      await author.delete(path).expect(204);
      await author.delete(path).expect(204);
    });

    test("is not undone by a replayed create", async () => {
      const { author, path, listPosts, replayCreate } = await createMemberPost();
      await author.delete(path).expect(204);
      expect(await replayCreate()).toMatchObject({ body: "", deletedAt: expect.any(String) });
      expect(await listPosts()).toEqual([]);
    });

    test.each([{ body: "Back again" }, { pinned: true }])("refuses the later change %j", async (changes) => {
      const { owner, author, path } = await createMemberPost();
      await owner.delete(path).expect(204);
      await author.patch(path, changes).expect(409);
    });
  });

  test("at the pin limit, a new pin is refused and a repeated one succeeds", async () => {
    const { owner, post, child, path } = await createMemberPost();
    await pinPost(owner, post.id);
    const posts = server.context.store.getModel("posts");
    const pinned = await posts.findRecord(post.id);
    for (let sequenceNumber = 2; sequenceNumber <= LIMITS.pinsPerBoard; sequenceNumber += 1)
      await posts.insertRecord({ ...pinned!, id: crypto.randomUUID(), sequenceNumber });
    const extraPost = await createPost(owner, child.id);

    const { body } = await owner.patch(`/posts/${extraPost.id}`, { pinned: true }).expect(409);

    expect(body.error.code).toBe("limit-reached");
    await owner.patch(path, { pinned: true }).expect(200);
  });
});

describe("a post whose ciphertext is damaged", () => {
  const server = setUpPostgresServer();

  test("is listed as unreadable until it is deleted", async () => {
    const { owner, child } = await createFamily(server);
    const { id } = await createPost(owner, child.id);
    const listPosts = async () => (await owner.get(`/children/${child.id}/posts`)).body.posts;
    await server.pool.query("update posts set ciphertext = ciphertext || 'x' where id = $1", [id]);

    expect(await listPosts()).toMatchObject([{ id, unreadable: true }]);
    await owner.delete(`/posts/${id}`).expect(204);
    expect(await listPosts()).toEqual([]);
  });
});
