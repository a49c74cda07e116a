import {
  launchApp,
  openChildHome,
  openTodayTab,
  pressButton,
  pressText,
  runServerCommand,
  signIn,
} from "../support/phoneApp";
import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";

function waitForRemoval(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

test("an open Today drops a practice that was deleted on another phone", async () => {
  const { owner, child, goal } = await openChildHome();
  const practice = { id: randomUUID(), goalId: goal.id, title: "Stack cups", timesPerWeek: 7 };
  await runServerCommand("sendRequest", owner, "post", `/children/${child.id}/practices`, practice);
  await openTodayTab();
  await screen.findByText("Stack cups");

  await runServerCommand("sendRequest", owner, "delete", `/practices/${practice.id}`);

  await waitForRemoval("Stack cups");
});

test("an open list of notes drops one that was deleted on another phone", async () => {
  const { owner, child } = await openChildHome();
  const note = {
    id: randomUUID(),
    kind: "change",
    body: "New dose",
    occurredAt: new Date().toISOString(),
    audience: "circle",
  };
  await runServerCommand("sendRequest", owner, "post", `/children/${child.id}/notes`, note);
  await pressButton("More");
  await pressText("Notes and wins");
  await screen.findByText("New dose");

  await runServerCommand("sendRequest", owner, "delete", `/notes/${note.id}`);

  await waitForRemoval("New dose");
});

test("an open list of documents drops one that was deleted on another phone", async () => {
  const { owner, child } = await openChildHome();
  const fileIds = [await runServerCommand("uploadFile", owner, child.id)];
  const document = { id: randomUUID(), title: "Support plan", fileIds };
  await runServerCommand("sendRequest", owner, "post", `/children/${child.id}/documents`, document);
  await pressButton("More");
  await pressText("Documents");
  await screen.findByText("Support plan");

  await runServerCommand("sendRequest", owner, "delete", `/documents/${document.id}`);

  await waitForRemoval("Support plan");
});

test("an open review follows its withdrawal on another phone", async () => {
  const { owner, child } = await openChildHome();
  const review = { id: randomUUID(), from: "2020-01-01", to: "2090-01-01" };
  await runServerCommand("sendRequest", owner, "post", `/children/${child.id}/reviews`, review);
  await pressButton("More");
  await pressText("Reviews");
  await pressText(/2020/);
  await screen.findByText("Write your part");

  await runServerCommand("sendRequest", owner, "delete", `/reviews/${review.id}`);

  await waitForRemoval("Write your part");
});

test.each([
  { isGranted: true, expectedText: /agreed/ },
  { isGranted: false, expectedText: /has kept your access/ },
])("an open request to manage goals shows the answer $isGranted", async ({ isGranted, expectedText }) => {
  const { owner, child } = await runServerCommand("createFamily");
  const therapist = await runServerCommand("addTherapist", owner, child.id);
  launchApp();
  await signIn(therapist);
  for (const text of ["Robin", "Goals", "Ask to manage goals"]) await pressText(text);
  await screen.findByText("Withdraw request");
  const { requests } = await runServerCommand(
    "sendRequest",
    owner,
    "get",
    `/children/${child.id}/access-requests`,
  );

  await runServerCommand("sendRequest", owner, "post", `/access-requests/${requests[0].id}/answer`, {
    isGranted,
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
