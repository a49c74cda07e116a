import { openChildHome, pressButton, pressText, relaunchApp, runServerCommand } from "../support/phoneApp";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

async function openGoalForm() {
  await pressButton(/^Goals/);
  await pressButton("Add goal");
}

async function openDetailsForm() {
  await pressButton("More");
  await pressText("Edit details");
}

async function openPostEditor() {
  await pressButton(/^Board/);
  await pressButton(/^More options for post/);
  await pressButton("Edit post");
}

function waitForDraftCount(expectedCount: number) {
  return waitFor(async () => {
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key.includes("/draft/"))).toHaveLength(expectedCount);
  });
}

async function typeDraft(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForDraftCount(1);
}

test.each([
  { label: "Description (optional)", openForm: openGoalForm },
  { label: "Your post", openForm: openPostEditor },
])("the text in '$label' outlasts a restart", async ({ label, openForm }) => {
  await openChildHome();
  await openForm();
  await typeDraft(label, "Half written");

  await relaunchApp();
  await openForm();

  expect(await screen.findByLabelText(label)).toHaveDisplayValue("Half written");
});

test("a restored edit asks before it replaces a newer text", async () => {
  const { owner, child } = await openChildHome();
  await openDetailsForm();
  await typeDraft("Notes (optional)", "Loves trains");
  await runServerCommand("sendRequest", owner, "patch", `/children/${child.id}`, {
    firstName: "Robyn",
    notes: "Allergy: peanuts",
  });
  await relaunchApp();
  await screen.findByRole("heading", { name: "Robyn" });
  await openDetailsForm();

  await pressButton("Save changes");

  expect(await screen.findByText("Allergy: peanuts")).toBeOnTheScreen();
});

test("discarding the changes on the way back removes the draft", async () => {
  await openChildHome();
  await openGoalForm();
  await typeDraft("Title", "Half written");

  await pressButton("Go back");
  await pressButton("Discard");

  await waitForDraftCount(0);
});
