import {
  network,
  openChildHome,
  pressButton,
  pressText,
  relaunchApp,
  runServerCommand,
  sendToServer,
} from "../support/phoneApp";
import { randomUUID } from "node:crypto";
import { fireEvent, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { openUnsentWork, typeDraft } from "../support/drafts";

/** From now on, only POSTs to `path` reach the server. */
function interceptOtherRequests(path: string, handleRequest) {
  network.transport = (request) =>
    request.method === "post" && request.url.endsWith(path) ? sendToServer(request) : handleRequest(request);
}

test("a new child whose list fails to reload opens on Retry", async () => {
  await openChildHome();
  await pressButton("Go back");
  await pressText("Add a child");
  fireEvent.changeText(await screen.findByLabelText("First name"), "Lena");
  interceptOtherRequests("/children", (request) =>
    Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, request)),
  );

  await pressButton("Save child");
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  network.transport = sendToServer;
  fireEvent.press(retryButton);

  expect(await screen.findByRole("heading", { name: "Lena" })).toBeOnTheScreen();
});

test("a new goal is listed while the list's refetch hangs", async () => {
  await openChildHome();
  await pressButton(/^Goals/);
  await pressButton("Add goal");
  await pressText("Everyday skills");
  fireEvent.changeText(screen.getByLabelText("Title"), "Zips a coat");
  fireEvent.changeText(screen.getByLabelText("Baseline"), "1");
  fireEvent.changeText(screen.getByLabelText("Target"), "4");
  interceptOtherRequests("/goals", () => new Promise(() => {}));

  await pressButton("Save goal");

  expect(await screen.findByRole("button", { name: /Zips a coat/ })).toBeOnTheScreen();
});

async function expectUnavailableDraft() {
  await relaunchApp();
  await openUnsentWork();
  await screen.findByText(/has been deleted, or is no longer shared/);
  expect(screen.queryByRole("button", { name: /^Continue/ })).toBeNull();
}

test("the draft of a practice for a deleted goal cannot be continued", async () => {
  const { owner, child } = await openChildHome();
  const goal = {
    id: randomUUID(),
    areaKey: "motor",
    title: "Towers",
    measureType: "count",
    baseline: 2,
    target: 8,
  };
  await runServerCommand("sendRequest", owner, "post", `/children/${child.id}/goals`, goal);
  await relaunchApp();
  await pressText("Towers");
  await pressText("Add a home practice");
  await typeDraft("What to practise", "Half written");

  await runServerCommand("sendRequest", owner, "delete", `/goals/${goal.id}`);

  await expectUnavailableDraft();
});

test("the edit of a deleted post cannot be continued", async () => {
  const { owner, child } = await openChildHome();
  const { posts } = await runServerCommand("sendRequest", owner, "get", `/children/${child.id}/posts`);
  await pressButton(/^Board/);
  await pressButton(/^More options for post/);
  await pressButton("Edit post");
  await typeDraft("Your post", "Half written");

  await runServerCommand("sendRequest", owner, "delete", `/posts/${posts[0].id}`);

  await expectUnavailableDraft();
});
