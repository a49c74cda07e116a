import {
  launchApp,
  network,
  openChildHome,
  openTodayTab,
  pressButton,
  pressText,
  runServerCommand,
  sendToServer,
  signIn,
} from "../support/phoneApp";
import { randomUUID } from "node:crypto";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import printModule from "expo-print/build/ExponentPrint";
import sharingModule from "expo-sharing/build/SharingNativeModule";

async function openNewReview() {
  const family = await openChildHome();
  await pressButton("More");
  await pressText("Reviews");
  await pressButton("Start a review");
  return family;
}

test("an issued review reaches the share sheet as a PDF under the child's name", async () => {
  printModule.printToFileAsync = async ({ html }) => {
    const file = new File(Paths.cache, "rendered.pdf");
    file.write(html);
    return { uri: file.uri };
  };
  await openNewReview();
  await pressButton("Start and ask the team");
  await pressButton("Write your part");
  fireEvent.changeText(await screen.findByLabelText("In the family's words"), "Mornings are calmer.");
  await pressButton("Save your part");
  await pressButton("Issue");
  await pressButton("Issue review");
  await screen.findByText(/Issued on/);

  await pressButton("Share as PDF");

  await waitFor(() =>
    expect(sharingModule.shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Robin.*review\.pdf$/i), {
      mimeType: "application/pdf",
    }),
  );
  expect(await new File(sharingModule.shareAsync.mock.lastCall[0]).text()).toContain("Mornings are calmer.");
});

/** A therapist saves a comment on a goal that the owner has just moved out of her area. */
async function saveCommentOnMovedGoal() {
  const { owner, child, goal } = await runServerCommand("createFamily");
  const therapist = await runServerCommand("signUp");
  const grant = { childId: child.id, role: "therapist", access: "contributor", areaScope: [goal.areaKey] };
  const { invite } = await runServerCommand("sendRequest", owner, "post", "/invites", grant);
  await runServerCommand("sendRequest", therapist, "post", "/invites/accept", { code: invite.code });
  const review = { id: randomUUID(), from: "2020-01-01", to: "2090-01-01" };
  await runServerCommand("sendRequest", owner, "post", `/children/${child.id}/reviews`, review);
  launchApp();
  await signIn(therapist);
  await openTodayTab();
  await pressText(/part of a review/);
  await pressButton("Write your part");
  fireEvent.changeText(await screen.findByLabelText(goal.title), "Steadier hands.");
  fireEvent.changeText(screen.getByLabelText("Barriers"), "A loud hall.");
  await runServerCommand("sendRequest", owner, "patch", `/goals/${goal.id}`, { areaKey: "behavioural" });
  await pressButton("Save your part");
}

/** Presses until it takes effect, because the form remounts when the cache drops the moved goal. */
function openUnsavedText() {
  return waitFor(() => {
    const button = screen.queryByText("See your text");
    if (button) fireEvent.press(button);
    screen.getByText(/Unfinished part of a review/);
  });
}

test("a comment on a goal that has left the review can still be read", async () => {
  await saveCommentOnMovedGoal();

  await openUnsavedText();

  expect(await screen.findByText(/Steadier hands/)).toBeOnTheScreen();
});

test("an open form drops a draft that is discarded on another screen", async () => {
  await saveCommentOnMovedGoal();
  await openUnsavedText();
  await pressText("Discard");
  await screen.findByText("Discard this for good?");
  fireEvent.press(screen.getAllByText("Discard").at(-1));
  await screen.findByText("Nothing is waiting");

  await pressButton(/back/i);

  await waitFor(() => expect(screen.getByLabelText("Barriers")).toHaveDisplayValue(""));
});

test("a review that is changed after a lost response replaces the first one", async () => {
  const { owner, child } = await openNewReview();
  network.transport = async (request) => {
    const response = await sendToServer(request);
    if (request.method === "post") throw new Error("The response was lost");
    return response;
  };
  await pressButton("Start and ask the team");
  await screen.findByText("Retry");
  network.transport = sendToServer;

  await pressText("Only some areas");
  await pressText("Talking and understanding");
  await pressButton("Start and ask the team");

  await screen.findByText("Write your part");
  const { reviews } = await runServerCommand("sendRequest", owner, "get", `/children/${child.id}/reviews`);
  expect(reviews).toMatchObject([{ areaKeys: ["communication"] }]);
});
