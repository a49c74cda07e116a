import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { addMember, createFamily } from "../support/api";
import { createNote } from "../support/notes";
import { getInstantDaysAgo, logGoalValue } from "../support/progress";
import { createReview, issueReview, readReview, saveComment } from "../support/reviews";
import { expectAccessible } from "./support/accessibility";
import {
  chooseOption,
  getButton,
  getInput,
  getText,
  goBack,
  openChild,
  openTab,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

async function readSharedText(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, buttonName)]);
  return readFile(await download.path(), "utf8");
}

async function openRequestedReview(page: Page) {
  await openTab(page, "Today");
  await pressButton(page, /asks for your part of a review/);
}

test("a parent starts a review, adds words and wins, issues it, and withdraws it", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  await logGoalValue(owner, goal, 65, getInstantDaysAgo(3), { nextSteps: "Bring his shoes next week" });
  for (const body of ["First jump", "Tried a pear"])
    await createNote(owner, child.id, { kind: "win", body, occurredAt: getInstantDaysAgo(2) });
  const page = await openApp(owner);
  await openChild(page, child.firstName, "More");
  await pressButton(page, "Reviews");
  await expect(getText(page, "No reviews yet")).toBeVisible();
  await expectAccessible(page, "reviews-empty");

  await pressButton(page, "Start a review");
  await expectAccessible(page, "review-new");
  await pressButton(page, "Start and ask the team");
  await pressButton(page, "Write your part");
  await getInput(page, "In the family's words").fill("Mornings & <evenings> are calmer.");
  await pressButton(page, "Save your part");
  await pressButton(page, "Dates and wins");
  await page.getByRole("checkbox", { name: "Tried a pear" }).click();
  await expectAccessible(page, "review-wins");
  await pressButton(page, "Save changes");
  await expect(getButton(page, "Edit your part")).toBeVisible();
  await expectAccessible(page, "review-draft");
  await pressButton(page, "Issue");
  await pressButton(page, "Issue review");

  await expect(getText(page, /Issued on/)).toBeVisible();
  await expectAccessible(page, "review-issued");
  const sharedText = await readSharedText(page, "Share as text");
  const [preview] = await Promise.all([page.waitForEvent("popup"), pressButton(page, "Print")]);
  for (const output of [sharedText, await preview.locator("body", { hasText: "Issued on" }).innerText()]) {
    expect(output).toContain("Mornings & <evenings> are calmer.");
    expect(output).toContain("First jump");
    expect(output).not.toMatch(/Tried a pear|shoes/);
  }
  await preview.close();

  await pressButton(page, "Withdraw this review");
  await pressButton(page, "Withdraw");
  await expect(getText(page, "This review was withdrawn")).toBeVisible();
  await goBack(page);
  await expect(getButton(page, /Withdrawn/)).toBeVisible();
  await expectAccessible(page, "reviews");
});

test("a therapist's comments survive being offline, a restart, another device and the issue", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const therapist = await addMember(server, owner, child.id);
  const { id } = await createReview(owner, child.id);
  const page = await openApp(therapist);
  await openRequestedReview(page);
  await pressButton(page, "Write your part");

  await page.context().setOffline(true);
  await getInput(page, goal.title).fill("Steadier hands.");
  await pressButton(page, "Save your part");
  await expect(getButton(page, "Retry")).toBeVisible();
  await page.context().setOffline(false);
  await saveComment(therapist, id, { goalId: goal.id, body: "From the tablet." });
  await page.reload();
  await openChild(page, child.firstName, "More");
  await pressButton(page, "Reviews");
  await pressButton(page, /All areas/);
  await pressButton(page, "Edit your part");
  await expect(getInput(page, goal.title)).toHaveValue("Steadier hands.");
  await expectAccessible(page, "review-comments");
  await pressButton(page, "Save your part");
  await pressButton(page, "Keep both");
  await pressButton(page, "Edit your part");
  expect((await readReview(owner, id)).comments).toMatchObject([
    { body: "From the tablet.\n\nSteadier hands." },
  ]);

  await getInput(page, "Recommendations").fill("Weekly sessions.");
  await page.route("**/comments", async (route) => {
    await issueReview(owner, id);
    await route.continue();
  });
  await pressButton(page, "Save your part");
  await pressButton(page, "See your text");

  await expect(getText(page, /takes no more comments/)).toBeVisible();
  await expect(getText(page, /Weekly sessions\./)).toBeVisible();
  await expectAccessible(page, "review-unsent");
});

test("an app in Spanish gives the review in either language", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  await logGoalValue(owner, goal, 65, "2025-01-20T12:00:00Z");
  await issueReview(owner, (await createReview(owner, child.id, { from: "2025-01-01" })).id);
  const page = await openApp(owner, { locale: "es-MX", viewport: { width: 320, height: 640 } });
  await openChild(page, child.firstName, "Más");
  await pressButton(page, "Informes");
  await pressButton(page, /Emitido/);
  expect(await readSharedText(page, "Compartir texto")).toMatch(/Del 1 ene\.? 2025/);
  await expectAccessible(page, "review-spanish");

  await chooseOption(page, "English");

  await expect(getText(page, /^Progress review for/)).toBeVisible();
  expect(await readSharedText(page, "Compartir texto")).toMatch(/Jan 1, 2025 to [^]*Moving[^]*HOW TO READ/);
});
