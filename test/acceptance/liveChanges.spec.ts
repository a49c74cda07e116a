import type { Page } from "@playwright/test";
import { addMember, buildEntry, createFamily, logSession } from "../support/api";
import { createPost } from "../support/posts";
import { getButton, getInput, getText, openChild } from "./support/actions";
import { expect, test } from "./support/fixtures";

const NOTE = "Stacked four blocks";
const OFFLINE_MESSAGE = "Offline — posts will load when connected";

/** While `isCut` is set, nothing is answered or closed. A socket that has lost a message stays silent. */
async function routeThroughLink(page: Page, serverUrl: string) {
  const link = { isCut: false };
  await page.route(`${serverUrl}/**`, (route) => (link.isCut ? undefined : route.fallback()));
  await page.routeWebSocket(/\/ws\?/, async (socket) => {
    if (link.isCut) await new Promise(() => {});
    let isDead = false;
    socket.connectToServer().onMessage((message) => {
      isDead ||= link.isCut;
      if (!isDead) socket.send(message);
    });
  });
  await page.reload();
  return link;
}

const ACCESS_CHANGES = {
  "narrowing their areas": ({ owner, memberPath }) =>
    owner.patch(memberPath, { areaScope: ["communication"] }),
  "moving the goal out of their areas": ({ owner, goal }) =>
    owner.patch(`/goals/${goal.id}`, { areaKey: "sensory" }),
  "removing them": ({ owner, memberPath }) => owner.delete(memberPath),
};

for (const [name, changeAccess] of Object.entries(ACCESS_CHANGES)) {
  test(`${name} takes a note off a member's open Sessions`, async ({ server, openApp }) => {
    const { owner, child, goal } = await createFamily(server);
    await logSession(owner, child.id, { whatHappened: NOTE, entries: [buildEntry(goal.id, 50)] });
    const member = await addMember(server, owner, child.id, { areaScope: ["motor", "communication"] });
    const page = await openApp(member);
    await openChild(page, "Robin", "Sessions");
    await expect(getText(page, NOTE)).toBeVisible();

    await changeAccess({ owner, goal, memberPath: `/children/${child.id}/members/${member.membershipId}` });

    await expect(page.getByText(NOTE)).toHaveCount(0);
  });
}

test("the open Board follows the member's access level, over the one socket of the open child", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  await createPost(owner, child.id);
  const member = await addMember(server, owner, child.id);
  const memberPath = `/children/${child.id}/members/${member.membershipId}`;
  const page = await openApp(member);
  let socketCount = 0;
  page.on("websocket", () => (socketCount += 1));
  await openChild(page, "Robin", "Board");
  await expect(getButton(page, /^Reply to/)).toBeVisible();

  await owner.patch(memberPath, { access: "viewer" }).expect(200);
  await expect(getText(page, "You can read this board.")).toBeVisible();
  await expect(getButton(page, /^Reply to/)).toBeHidden();

  await owner.patch(memberPath, { access: "contributor" }).expect(200);
  await expect(getInput(page, "Write a post")).toBeVisible();
  expect(socketCount).toBe(1);
});

test("the Board notices a silent outage, and catches up by itself when it ends", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner);
  const link = await routeThroughLink(page, server.url);
  await openChild(page, "Robin", "Board");
  await expect(getText(page, "No posts yet")).toBeVisible();
  await createPost(owner, child.id, "Sent before");
  await expect(getText(page, "Sent before")).toBeVisible();

  link.isCut = true;
  await createPost(owner, child.id, "Sent meanwhile");
  await expect(getText(page, OFFLINE_MESSAGE)).toBeVisible({ timeout: 20_000 });
  link.isCut = false;

  await expect(getText(page, "Sent meanwhile")).toBeVisible();
  await expect(getText(page, OFFLINE_MESSAGE)).toBeHidden();
});
