import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { createChild, createFamily, createGoal, signUp } from "../support/api";
import { getInstantDaysAgo, logGoalValue } from "../support/progress";
import { expectAccessible } from "./support/accessibility";
import { chooseOption, getButton, getText, openChild, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

async function readSharedText(page: Page) {
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Share as text")]);
  return readFile(await download.path(), "utf8");
}

async function readPrintedText(page: Page) {
  const [preview] = await Promise.all([page.waitForEvent("popup"), pressButton(page, "Print")]);
  return preview.locator("body", { hasText: "Progress summary" }).innerText();
}

test("the screen, the print and the shared text hold the same summary, as typed", async ({
  server,
  openApp,
}) => {
  const owner = await signUp(server);
  const child = await createChild(owner);
  const goal = await createGoal(owner, child.id, { title: "<b>x</b>" });
  await logGoalValue(owner, goal, 65, getInstantDaysAgo(3));
  const page = await openApp(owner, { viewport: { width: 390, height: 1600 } });
  await openChild(page, child.firstName, "Progress");

  await pressButton(page, "Make a summary");

  await expect(getText(page, "<b>x</b>")).toBeVisible();
  await expect(getText(page, "75% of target")).toBeVisible();
  await expectAccessible(page, "review-pack");
  for (const output of [await readSharedText(page), await readPrintedText(page)]) {
    expect(output).toContain("<b>x</b>");
    expect(output).toContain("75% of target");
  }
});

test("a summary of chosen areas says nothing about the others", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  const speechGoal = await createGoal(owner, child.id, { areaKey: "communication", title: "Ask for help" });
  await logGoalValue(owner, speechGoal, 50, getInstantDaysAgo(4));
  await logGoalValue(owner, goal, 50, getInstantDaysAgo(2), { nextSteps: "Use larger blocks." });
  const page = await openApp(owner);
  await openChild(page, child.firstName, "Progress");
  await pressButton(page, "Make a summary");

  await chooseOption(page, "Only some areas");
  await expect(getButton(page, "Share as text")).toBeDisabled();
  await page.getByRole("checkbox", { name: "Talking and understanding" }).click();

  const text = await readSharedText(page);
  expect(text).toContain("Ask for help");
  expect(text).not.toMatch(/blocks|Motor/);
});
