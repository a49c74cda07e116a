import {
  launchApp,
  openChildHome,
  openTodayTab,
  pressButton,
  pressText,
  runServerCommand,
  signIn,
  switchConnection,
} from "../support/phoneApp";
import { randomUUID } from "node:crypto";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

test("pulling to refresh the access history ends without a connection", async () => {
  await openChildHome();
  await pressButton("More");
  await pressText("Access history");
  await screen.findByText(/opened/);
  switchConnection("none");
  const getRefreshControl = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);

  fireEvent(getRefreshControl(), "refresh");

  expect(getRefreshControl().props.refreshing).toBe(true);
  await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
});

test("a review's wins that have not loaded say that they need a connection", async () => {
  await openChildHome();
  await pressButton("More");
  await pressText("Reviews");
  await pressButton("Start a review");
  await pressButton("Start and ask the team");
  const editButton = await screen.findByRole("button", { name: /dates and wins/i });
  switchConnection("none");

  fireEvent.press(editButton);

  expect(await screen.findAllByText("This will load as soon as you're connected.")).not.toHaveLength(0);
});

test("a post that cannot be shown offline stays unread", async () => {
  const { owner, child } = await runServerCommand("createFamily");
  const member = await runServerCommand("signUp");
  const grant = { childId: child.id, role: "caregiver", access: "viewer", areaScope: [] };
  const { invite } = await runServerCommand("sendRequest", owner, "post", "/invites", grant);
  await runServerCommand("sendRequest", member, "post", "/invites/accept", { code: invite.code });
  await runServerCommand("sendRequest", owner, "post", `/children/${child.id}/posts`, {
    id: randomUUID(),
    body: "Please reply",
  });
  launchApp();
  await signIn(member);
  await openTodayTab();
  const item = await screen.findByText("Please reply");
  switchConnection("none");

  fireEvent.press(item);
  await pressButton("Go back");

  expect(await screen.findByRole("button", { name: "Mark all read" })).toBeOnTheScreen();
});
