import { BUNDLED_CARE_AREAS } from "@inchstones/core";
import {
  addMember,
  buildEntry,
  createChild,
  createFamily,
  createGoal,
  logSession,
  readSuccessBody,
  signUp,
} from "../support/api";
import { expectAccessible } from "./support/accessibility";
import {
  chooseOption,
  getButton,
  getInput,
  getText,
  goBack,
  openChild,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { dropNextPostResponse } from "./support/network";

async function openFirstGoalForm({ server, openApp }) {
  const owner = await signUp(server);
  await createChild(owner);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Add the first goal");
  return page;
}

test.afterEach(({ server }) =>
  server.context.store.careAreas.saveCareArea(BUNDLED_CARE_AREAS.find(({ key }) => key === "motor")),
);

test("Acceptance check 2, create goal: it appears under Motor with both names", async ({
  server,
  openApp,
}) => {
  const owner = await signUp(server);
  await createChild(owner);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Goals");

  await pressButton(page, "Add goal");
  await chooseOption(page, "Moving and using hands");
  await getInput(page, "Title").fill("Stack five blocks");
  await chooseOption(page, "Percent");
  await getInput(page, "Baseline").fill("20");
  await getInput(page, "Target").fill("80");
  await expectAccessible(page, "goal-editor");
  await pressButton(page, "Save goal");

  await expect(page.getByRole("heading", { name: "Moving and using hands · Motor" })).toBeVisible();
  await expect(getButton(page, /Stack five blocks/)).toBeVisible();
  await expectAccessible(page, "goals");
});

test("Acceptance check 11, remote areas: a name changed in SQL shows after a relaunch", async ({
  server,
  openApp,
}) => {
  const page = await openApp((await createFamily(server)).owner);
  await openChild(page, "Robin", "Goals");
  await expect(page.getByRole("heading", { name: "Moving and using hands · Motor" })).toBeVisible();

  await server.pool.query("update care_areas set plain_name = 'Getting about' where key = 'motor'");
  await page.reload();
  await openChild(page, "Robin", "Goals");

  await expect(page.getByRole("heading", { name: "Getting about · Motor" })).toBeVisible();
});

test("a new parent is led from an example goal to logging a session", async ({ server, openApp }) => {
  const page = await openFirstGoalForm({ server, openApp });

  await chooseOption(page, "Feelings and actions");
  await pressButton(page, "Start from an example");
  await expectAccessible(page, "goal-examples");
  await pressButton(page, /Has fewer overwhelming moments/);
  await getInput(page, "Baseline").fill("10");
  await getInput(page, "Target").fill("2");
  await expect(getText(page, "Lower is better: from 10 moments down to 2 moments.")).toBeVisible();
  await pressButton(page, "Save goal");
  await pressButton(page, "Log the first session");

  await expect(getButton(page, "Save session")).toBeVisible();
});

test("the care area can be changed after an example is applied", async ({ server, openApp }) => {
  const page = await openFirstGoalForm({ server, openApp });
  await chooseOption(page, "Feelings and actions");
  await pressButton(page, "Start from an example");
  await pressButton(page, /Has fewer overwhelming moments/);

  await chooseOption(page, "Senses and comfort");
  await getInput(page, "Baseline").fill("10");
  await getInput(page, "Target").fill("2");
  await pressButton(page, "Save goal");

  await expect(page.getByRole("heading", { name: /^Senses and comfort/ })).toBeVisible();
});

test("changing the target of a goal with entries asks first", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  await logSession(owner, child.id, { entries: [buildEntry(goal.id, 35)] });
  const page = await openApp(owner);
  await openChild(page, "Robin", "Goals");
  await pressButton(page, /Stack five blocks/);
  await pressButton(page, "Edit goal");

  await getInput(page, "Target").fill("50");
  await pressButton(page, "Save goal");
  await pressButton(page.getByRole("dialog", { name: "Change the target?" }), "Change it");

  await expect(getButton(page, /50% of target/)).toBeVisible();
});

test("going back from an edited goal asks before the text is lost", async ({ server, openApp }) => {
  const page = await openApp((await createFamily(server)).owner);
  await openChild(page, "Robin", "Goals");
  await pressButton(page, "Add goal");
  await getInput(page, "Title").fill("Half a thought");

  await goBack(page);
  await expectAccessible(page, "confirm-sheet");
  await pressButton(page, "Keep editing");

  await expect(getInput(page, "Title")).toHaveValue("Half a thought");
});

test("saving an archived goal returns to the list that contains it", async ({ server, openApp }) => {
  const { owner, goal } = await createFamily(server);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Goals");
  await pressButton(page, /Stack five blocks/);
  await pressButton(page, "Edit goal");
  await readSuccessBody(owner.patch(`/goals/${goal.id}`, { status: "archived" }));

  await getInput(page, "Title").fill("Stack six blocks");
  await pressButton(page, "Save goal");

  await expect(page.getByRole("radio", { name: "Archived" })).toBeChecked();
  await expect(getButton(page, /Stack six blocks/)).toBeVisible();
});

test("a target of 0.9 percent offers to use 90", async ({ server, openApp }) => {
  const page = await openApp((await createFamily(server)).owner);
  await openChild(page, "Robin", "Goals");
  await pressButton(page, /Stack five blocks/);
  await pressButton(page, "Edit goal");

  await getInput(page, "Target").fill("0,9");
  await expectAccessible(page, "goal-editor-suggestion");
  await pressButton(page, "Use 90%");
  await pressButton(page, "Save goal");

  await expect(getButton(page, /Target 90%/)).toBeVisible();
});

test("saving again after a lost response adds one goal", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner);
  await dropNextPostResponse(page, `${server.url}/children/${child.id}/goals`);
  await openChild(page, "Robin", "Goals");
  await pressButton(page, "Add goal");
  await chooseOption(page, "Moving and using hands");
  await getInput(page, "Title").fill("Hop on one foot");
  await getInput(page, "Baseline").fill("1");
  await getInput(page, "Target").fill("4");
  await pressButton(page, "Save goal");

  await pressButton(page, "Save goal");

  await expect(getButton(page, /Hop on one foot/)).toHaveCount(1);
});

test("a first save that arrives late does not undo a corrected area", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const goalsPath = `/children/${child.id}/goals`;
  const page = await openApp(owner);
  await dropNextPostResponse(page, server.url + goalsPath);
  await openChild(page, "Robin", "Goals");
  await pressButton(page, "Add goal");
  await chooseOption(page, "Moving and using hands");
  await getInput(page, "Title").fill("Sort shapes");
  await getInput(page, "Baseline").fill("1");
  await getInput(page, "Target").fill("4");
  const firstSave = page.waitForRequest(
    (request) => request.method() === "POST" && request.url().endsWith(goalsPath),
  );
  await pressButton(page, "Save goal");
  await chooseOption(page, "Thinking and learning");
  await pressButton(page, "Save goal");
  await expect(getButton(page, /Sort shapes/)).toBeVisible();

  const { goal } = await readSuccessBody(owner.post(goalsPath, (await firstSave).postDataJSON()));

  expect(goal.areaKey).toBe("cognitive");
});

test("the second member to edit a description sees both texts, and other fields merge", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const page = await openApp(await addMember(server, owner, child.id, { access: "full" }));
  await openChild(page, "Robin", "Goals");
  await pressButton(page, /Stack five blocks/);
  await pressButton(page, "Edit goal");
  await getInput(page, "Description (optional)").fill("Sitting at the table.");
  await readSuccessBody(owner.patch(`/goals/${goal.id}`, { description: "Wooden blocks only.", target: 90 }));

  await pressButton(page, "Save goal");
  const sheet = page.getByRole("dialog", { name: /^Description/ });
  await expect(sheet).toContainText(/Wooden blocks only.*Sitting at the table/);
  await expectAccessible(page, "goal-conflict");
  await pressButton(sheet, "Keep both");

  await pressButton(page, /Target 90%/);
  await expect(getText(page, "Wooden blocks only. Sitting at the table.")).toBeVisible();
});

test("saving a next stage asks first if another was added meanwhile", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  await owner.patch(`/goals/${goal.id}`, { status: "achieved" }).expect(200);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Goals");
  await getText(page, /^Achieved/).click();
  await pressButton(page, new RegExp(goal.title));
  await pressButton(page, "Add the next stage");
  await getInput(page, "Title").fill("Stack ten blocks");
  await getInput(page, "Baseline").fill("10");
  await createGoal(owner, child.id, { title: "Build a bridge", previousGoalId: goal.id });

  await pressButton(page, "Save goal");

  await expect(getText(page, "“Build a bridge” has already been added")).toBeVisible();
  await expectAccessible(page, "goal-second-next-stage");
  await pressButton(page, "Add this one too");
  await expect(getButton(page, /Stack ten blocks/)).toBeVisible();
});

test("a goal without entries can be deleted", async ({ server, openApp }) => {
  const page = await openApp((await createFamily(server)).owner);
  await openChild(page, "Robin", "Goals");
  await pressButton(page, /Stack five blocks/);
  await pressButton(page, "Mark as achieved, archive or delete");
  await pressButton(page, "Mark as achieved");
  await expect(getText(page, "Marked as achieved.")).toBeVisible();
  await getButton(page, "Delete goal").scrollIntoViewIfNeeded();
  await expectAccessible(page, "goal-actions");

  await pressButton(page, "Delete goal");
  await pressButton(page, "Delete");

  await expect(getButton(page, "Add goal")).toBeVisible();
  await chooseOption(page, "Achieved");
  await expect(getText(page, "No achieved goals yet")).toBeVisible();
});

test("a count whose target equals its baseline asks which way is better", async ({ server, openApp }) => {
  const page = await openFirstGoalForm({ server, openApp });
  await chooseOption(page, "Feelings and actions");
  await getInput(page, "Title").fill("Stays calm at school");
  await chooseOption(page, "Count");
  await getInput(page, "Baseline").fill("2");
  await getInput(page, "Target").fill("2");

  await pressButton(page, "Save goal");
  await expect(getText(page, "Choose which way is better.").first()).toBeInViewport();
  await expectAccessible(page, "goal-editor-aim");
  await chooseOption(page, "Stay at or below this");
  await pressButton(page, "Save goal");

  await expect(getButton(page, /Target: stay at or below 2/)).toBeVisible();
});

test("saving a form scrolls back to its first error", async ({ server, openApp }) => {
  const page = await openFirstGoalForm({ server, openApp });
  await pressButton(page, "More measures and options");
  await getButton(page, /^Target date/).scrollIntoViewIfNeeded();
  await expect(page.getByRole("radiogroup", { name: "Care area" })).not.toBeInViewport();

  await pressButton(page, "Save goal");

  await expect(getText(page, "Choose a care area.")).toBeInViewport();
});
