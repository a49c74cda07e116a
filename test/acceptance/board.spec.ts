import { DAY_MS } from "@inchstones/core";
import type { Locator, Page } from "@playwright/test";
import { addMember, createFamily } from "../support/api";
import { createPost, pinPost } from "../support/posts";
import { expectAccessible } from "./support/accessibility";
import { getButton, getInput, getText, goBack, openChild, openTab, pressButton } from "./support/actions";
import { setVisibilityState } from "./support/appState";
import { expect, test } from "./support/fixtures";
import { dropNextPostResponse } from "./support/network";

const OFFLINE_MESSAGE = "Offline — posts will load when connected";

function getComposer(page: Page) {
  return getInput(page, "Write a post");
}

function getPost(scope: Page | Locator, text: string) {
  return scope.getByRole("article").filter({ hasText: text });
}

function countStoredDrafts(page: Page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes("draft/")).length);
}

async function submitPost(page: Page, text: string) {
  await getComposer(page).fill(text);
  await pressButton(page, "Post");
}

test("Acceptance check 10, live board: posts, replies and pins appear on the other device", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const therapist = await addMember(server, owner, child.id, { displayName: "Test Therapist" });
  const [ownerPage, therapistPage] = await Promise.all([openApp(owner), openApp(therapist)]);
  for (const page of [ownerPage, therapistPage]) {
    await openChild(page, "Robin", "Board");
    await expect(getText(page, "No posts yet")).toBeVisible();
  }
  await expect(getText(ownerPage, "Everyone in the circle can read this.")).toBeVisible();
  await expectAccessible(ownerPage, "board-empty");

  await submitPost(ownerPage, "Robin asked for juice with a sign today!");
  await expect(getPost(therapistPage, "asked for juice")).toBeVisible({ timeout: 3000 });
  await expect(getComposer(ownerPage)).toHaveValue("");

  await pressButton(therapistPage, "Reply to Test Parent");
  await submitPost(therapistPage, "Wonderful. Wait five seconds before you help.");
  await expect(getPost(ownerPage, "Wait five seconds")).toContainText("Robin asked for juice");

  await pressButton(ownerPage, "Pin post by Test Therapist");
  await expect(getButton(therapistPage, /1 pinned post/)).toContainText("Wait five seconds");
  await expectAccessible(therapistPage, "board");

  await goBack(ownerPage);
  await expect(getText(ownerPage, "Wait five seconds")).toBeVisible();

  await owner.delete(`/children/${child.id}/members/${therapist.membershipId}`);
  await expect(getText(therapistPage, "No longer shared with you")).toBeVisible();
});

test("an author edits a post and the owner deletes it, and every open screen follows", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const therapist = await addMember(server, owner, child.id, { displayName: "Test Therapist" });
  const post = await createPost(therapist, child.id, "Wren used two signs today");
  await pinPost(owner, post.id);
  const reply = await createPost(owner, child.id, "Is this the right board?", { parentId: post.id });
  const [ownerPage, therapistPage] = await Promise.all([openApp(owner), openApp(therapist)]);
  for (const page of [ownerPage, therapistPage]) await openChild(page, "Robin", "Board");

  await pressButton(therapistPage, "More options for post by Test Therapist");
  await expectAccessible(therapistPage, "board-post-menu");
  await pressButton(therapistPage, "Edit post");
  await getInput(therapistPage, "Your post").fill("Wren used three signs today");
  await expectAccessible(therapistPage, "board-editing");
  await therapist.patch(`/posts/${post.id}`, { body: "Wren, from another phone" }).expect(200);
  await pressButton(therapistPage, "Save");
  await pressButton(therapistPage, "Use mine");
  await expect(getPost(ownerPage, "Edited")).toContainText("three signs");
  await expect(getPost(ownerPage, "right board")).toContainText("three signs");
  await expect(getButton(therapistPage, /^More options/)).toHaveCount(1);
  await expectAccessible(ownerPage, "board-edited");

  await pressButton(therapistPage, "Reply to Test Therapist");
  await pressButton(ownerPage, "More options for post by Test Therapist");
  await expect(getButton(ownerPage, "Edit post")).toBeHidden();
  await pressButton(ownerPage, "Delete post");
  await expectAccessible(ownerPage, "board-delete");
  await pressButton(ownerPage, "Delete for everyone");
  for (const page of [ownerPage, therapistPage]) {
    await expect(getPost(page, "right board")).toContainText("Reply to a deleted post");
    await expect(page.getByText("Wren")).toHaveCount(0);
  }
  await expectAccessible(therapistPage, "board-deleted");

  await goBack(therapistPage);
  await expect(getText(therapistPage, "right board")).toBeVisible();
  await owner.delete(`/posts/${reply.id}`).expect(204);
  await expect(getText(therapistPage, "right board")).toBeHidden();
});

test("a reply that is being typed survives a restart, and is gone once posted", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  await createPost(owner, child.id, "Who has the cards?");
  const page = await openApp(owner);
  await openChild(page, "Robin", "Board");
  await pressButton(page, "Reply to Test Parent");
  await getComposer(page).fill("In the blue bag");
  await expect.poll(() => countStoredDrafts(page)).toBe(1);

  await page.reload();
  await openChild(page, "Robin", "Board");
  await expect(getComposer(page)).toHaveValue("In the blue bag");
  await pressButton(page, "Post");

  await expect(getPost(page, "In the blue bag")).toContainText("Who has the cards?");
  await expect.poll(() => countStoredDrafts(page)).toBe(0);
});

test("offline, the board says so and keeps a failed post; online again, it fetches what it missed", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  await createPost(owner, child.id, "Sent before");
  const page = await openApp(owner);
  await openChild(page, "Robin", "Board");
  await expect(getPost(page, "Sent before")).toBeVisible();

  await page.context().setOffline(true);
  await expect(getText(page, OFFLINE_MESSAGE)).toBeVisible();
  await createPost(owner, child.id, "Sent meanwhile");
  await submitPost(page, "Typed offline");
  await expect(getText(page, "Not posted yet.")).toBeVisible();
  await expectAccessible(page, "board-offline");
  await goBack(page);
  await pressButton(page, "Board");
  await expect(getComposer(page)).toHaveValue("Typed offline");

  await page.context().setOffline(false);
  await expect(getPost(page, "Sent meanwhile")).toBeVisible();
  await expect(getText(page, OFFLINE_MESSAGE)).toBeHidden();
  await pressButton(page, "Post");
  await expect(getPost(page, "Typed offline")).toHaveCount(1);
});

test("a post counts as seen on the Board, and not while another tab is in front", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(await addMember(server, owner, child.id));
  const marks: string[] = [];
  page.on("requestfinished", (request) => {
    if (request.url().endsWith("/seen")) marks.push(request.postDataJSON().through);
  });
  await openChild(page, "Robin", "Board");
  const first = await createPost(owner, child.id, "Read live");
  await expect.poll(() => marks).toEqual([first.createdAt]);

  await openTab(page, "Account");
  const second = await createPost(owner, child.id, "Not read yet");
  await expect(page.getByText("Not read yet").first()).toBeAttached();
  expect(marks).toEqual([first.createdAt]);

  await openTab(page, "Children");
  await expect.poll(() => marks).toEqual([first.createdAt, second.createdAt]);
});

test("a Board in another tab does not keep a draft that was posted", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const member = await addMember(server, owner, child.id);
  await createPost(owner, child.id, "Who can come?");
  const page = await openApp(member);
  await openChild(page, "Robin", "Board");
  await getComposer(page).fill("I can");
  await openTab(page, "Today");
  await pressButton(page, /Who can come/);
  await expect(getComposer(page)).toHaveValue("I can");
  await submitPost(page, "I cannot, sorry");
  await expect(getPost(page, "I cannot, sorry")).toBeVisible();

  await openTab(page, "Children");

  await expect(getComposer(page)).toHaveValue("");
  await expect.poll(() => countStoredDrafts(page)).toBe(0);
});

test("the socket closes in the background and opens again in the foreground", async ({ server, openApp }) => {
  const page = await openApp((await createFamily(server)).owner);
  const [socket] = await Promise.all([page.waitForEvent("websocket"), openChild(page, "Robin", "Board")]);

  await setVisibilityState(page, "hidden");
  await expect.poll(() => socket.isClosed()).toBe(true);

  const [nextSocket] = await Promise.all([
    page.waitForEvent("websocket"),
    setVisibilityState(page, "visible"),
  ]);
  expect(nextSocket.url()).toBe(socket.url());
});

test("a lost response neither doubles a post nor drops a later edit", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner);
  // Without a socket, only the response tells the app that a post was stored.
  await page.routeWebSocket(/\/ws\?/, (socket) => socket.close());
  await page.reload();
  await openChild(page, "Robin", "Board");
  await expect(getText(page, "No posts yet")).toBeVisible();
  await expect(getText(page, OFFLINE_MESSAGE)).toBeVisible();

  async function submitWithLostResponse(text: string) {
    await dropNextPostResponse(page, "**/posts");
    await submitPost(page, text);
    await expect(getText(page, "Not posted yet.")).toBeVisible();
  }

  await submitWithLostResponse("Swimming is on");
  await pressButton(page, "Post");
  await expect(getComposer(page)).toHaveValue("");

  await submitWithLostResponse("See you at 3");
  await submitPost(page, "See you at 4");
  await expect(getText(page, "Your earlier wording was posted.")).toBeVisible();
  await pressButton(page, "Post");

  await expect(getPost(page, "See you at 4")).toBeVisible();
  const { posts } = (await owner.get(`/children/${child.id}/posts`)).body;
  expect(posts.map((post) => post.body)).toEqual(["See you at 4", "See you at 3", "Swimming is on"]);
});

test("the composer counts characters near the limit, and keeps text that is over it", async ({
  server,
  openApp,
}) => {
  const page = await openApp((await createFamily(server)).owner);
  await openChild(page, "Robin", "Board");

  await getComposer(page).fill("🎉".repeat(2000));
  await expect(getText(page, "2,000 / 2,000")).toBeVisible();
  await expect(getButton(page, "Post")).toBeEnabled();

  await getComposer(page).fill("a".repeat(2001));
  await expect(getText(page, "A post can be up to 2,000 characters.")).toBeVisible();
  await expect(getButton(page, "Post")).toBeDisabled();
});

test("a viewer reads an old pin and older pages, and is offered no way to write", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const viewer = await addMember(server, owner, child.id, { role: "caregiver", access: "viewer" });
  server.clock.advanceTime(-3 * DAY_MS);
  await pinPost(owner, (await createPost(owner, child.id, "The very first post")).id);
  server.clock.advanceTime(3 * DAY_MS);
  for (let index = 1; index <= 52; index += 1) await createPost(owner, child.id, `Update ${index}.`);
  const page = await openApp(viewer);
  await openChild(page, "Robin", "Board");

  await expect(getPost(page, "Update 52.")).toBeInViewport();
  const getTop = async (text: string) => (await getPost(page, text).boundingBox())!.y;
  expect(await getTop("Update 52.")).toBeGreaterThan(await getTop("Update 51."));
  await expect(getComposer(page)).toBeHidden();
  await expect(getButton(page, /^(Reply|Pin|Unpin) /)).toHaveCount(0);

  await pressButton(page, /1 pinned post/);
  await expect(getPost(page.getByRole("dialog"), "The very first post")).toBeVisible();
  await expectAccessible(page, "board-pinned");
  await pressButton(page, "Close");
  await expectAccessible(page, "board-viewer");

  await getPost(page, "Update 50.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getPost(page, "The very first post")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await createPost(owner, child.id, "Just in");
  await pressButton(page, "New posts");
  await expect(getPost(page, "Just in")).toBeInViewport();
});

test("a post beyond the first page opens from Today in view", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const member = await addMember(server, owner, child.id);
  await createPost(member, child.id, "Please reply today");
  for (let index = 0; index < 55; index += 1) await createPost(owner, child.id, `Later post ${index}`);
  const page = await openApp(owner);

  await openTab(page, "Today");
  await pressButton(page, /Please reply today/);

  await expect(page.getByRole("heading", { name: "Board" })).toBeVisible();
  await expect(getText(page, "Please reply today")).toBeInViewport();
});
