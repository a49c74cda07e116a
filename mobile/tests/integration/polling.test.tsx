import { openChildHome, pressButton, pressText, runServerCommand } from "../support/phoneApp";
import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";

function waitForRemoval(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

test("an open Today drops a practice that was deleted on another phone", async () => {
  const { owner, child, goal } = await openChildHome();
  const practice = { id: randomUUID(), goalId: goal.id, title: "Stack cups", timesPerWeek: 7 };
  await runServerCommand("sendRequest", owner, "post", `/children/${child.id}/practices`, practice);
  await pressText("Today");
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
