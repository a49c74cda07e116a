import { openChildHome, pressButton, pressText, switchConnection } from "../support/phoneApp";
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
