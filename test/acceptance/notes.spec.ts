import { addMember, createChild, createFamily, createGoal, readSuccessBody, signUp } from "../support/api";
import { createNote } from "../support/notes";
import { getInstantDaysAgo, logGoalValue } from "../support/progress";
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

test("a win is drafted and saved offline, joins the timeline, and is corrected and deleted", async ({
  server,
  openApp,
}) => {
  const owner = await signUp(server);
  const child = await createChild(owner, { dob: "2022-04-12" });
  const goal = await createGoal(owner, child.id);
  await readSuccessBody(owner.patch(`/goals/${goal.id}`, { status: "achieved" }));
  const earlier = await createNote(owner, child.id, {
    kind: "win",
    body: "Waved",
    occurredAt: getInstantDaysAgo(70),
  });
  const page = await openApp(owner);
  await openChild(page, child.firstName);
  await expect(getButton(page, "Add a note")).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, "Add a note");
  await chooseOption(page, "A win");
  await page.keyboard.type("Said her brother's name");
  await expectAccessible(page, "note-editor");
  await goBack(page);
  await pressButton(page, "Add a note");
  await pressButton(page, "Save note");
  await expect(getButton(page, /Said her brother's name.*Pending/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(getText(page, "Pending")).toBeHidden();
  await chooseOption(page, "Wins");
  await expect(getButton(page, /^Goal achieved/)).toBeVisible();
  await expect(getText(page, "Waved")).toBeVisible();
  await expectAccessible(page, "notes-wins");

  await pressButton(page, /Waved/);
  await pressButton(page, "Edit");
  await getInput(page, "What was the win?").fill("Waved at the bus");
  await readSuccessBody(owner.patch(`/notes/${earlier.id}`, { body: "Waved twice" }));
  await pressButton(page, "Save note");
  await pressButton(page, "Compare and choose");
  await pressButton(page, "Keep both");
  await pressButton(page, /Waved twice\s+Waved at the bus/);
  await pressButton(page, "Delete");
  await expectAccessible(page, "note-sheet");
  await pressButton(page, "Delete note");
  await expect(getText(page, "Waved")).toBeHidden();
  await expect
    .poll(async () => (await owner.get(`/children/${child.id}/notes`)).body.notes)
    .toMatchObject([{ body: "Said her brother's name" }]);
});

test("a change is for the named parents, marks the chart, and is in a pack only when ticked", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  await addMember(server, owner, child.id, { role: "parent", access: "full", displayName: "Alex" });
  for (const [index, value] of [30, 35, 30, 55, 60, 65].entries())
    await logGoalValue(owner, goal, value, getInstantDaysAgo(22 - 4 * index));
  await createNote(owner, child.id, {
    kind: "change",
    body: "Started nursery",
    occurredAt: getInstantDaysAgo(12),
  });
  const page = await openApp(owner);
  await openChild(page, child.firstName, "Add a note");

  await chooseOption(page, "A change");
  await getInput(page, "What changed?").fill("New medicine");
  await pressButton(page, /^For: Parents only.*Alex/);
  await expectAccessible(page, "note-audience");
  await pressButton(page, "Close");
  await pressButton(page, "Save note");
  await expect(getButton(page, /New medicine.*Parents only$/)).toBeVisible();
  await goBack(page);
  await pressButton(page, "Progress");
  await expect(getText(page, "Typically 30% in the 3 entries before, and 60% in the 3 after.")).toBeVisible();
  await expectAccessible(page, "progress-changes");

  await pressButton(page, "Make a summary");
  await expect(getText(page, /^Started nursery \(/)).toBeVisible();
  await expect(getText(page, /New medicine \(/)).toBeHidden();
  await page.getByRole("checkbox", { name: "New medicine" }).click();
  await expect(getText(page, /New medicine \(/)).toBeVisible();
  const [preview] = await Promise.all([page.waitForEvent("popup"), pressButton(page, "Print")]);
  await expect(preview.locator("article")).toContainText("2. New medicine");
});

test("a hard moment is recorded with chips alone and summarised, in Spanish at 320 wide", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner, { locale: "es-MX", viewport: { width: 320, height: 640 } });
  await openChild(page, child.firstName, "Añadir nota");

  await chooseOption(page, "Un momento difícil");
  for (const name of ["Casa", "5 min", "Llanto o gritos", "Cansancio"])
    await page.getByRole("checkbox", { name }).click();
  await expectAccessible(page, "note-hard-moment-es");
  await pressButton(page, "Guardar nota");
  await chooseOption(page, "Momentos difíciles");

  await expect(getText(page, "1 momento difícil anotado")).toBeVisible();
  await expect(getText(page, "Qué pasó antes: Cansancio")).toBeVisible();
  await expectAccessible(page, "notes-summary-es");
});
