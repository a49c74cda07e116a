import { expect, type Page } from "@playwright/test";
import { readSuccessBody, type TestUser } from "../../support/api";
import { chooseOption, getButton, getInput, pressButton } from "./actions";

export function getGoalCard(page: Page, goalTitle: string) {
  return page.getByRole("group", { name: goalTitle, exact: true });
}

export function chooseRating(page: Page, groupName: string, rating: number | string) {
  return chooseOption(
    page.getByRole("radiogroup", { name: groupName, exact: true }),
    new RegExp(`^${rating}`),
  );
}

/** Taps the tally of the form's only percent goal. `tapCounts` maps button labels to numbers of taps. */
export async function tallyTrials(page: Page, tapCounts: Record<string, number>) {
  for (const [label, clickCount] of Object.entries(tapCounts))
    await getButton(page, new RegExp(label)).click({ clickCount });
}

/** Waits until the server's sessions for the child, newest first, match `expected`. */
export async function expectStoredSessions(user: TestUser, childId: string, expected: object[]) {
  await expect
    .poll(async () => (await readSuccessBody(user.get(`/children/${childId}/session-details`))).sessions)
    .toMatchObject(expected);
}

export async function expectSessionDetail(page: Page) {
  await expect(page.getByRole("heading", { name: "Session", exact: true })).toBeVisible();
}

export function getPastInstant(dayCount: number) {
  return new Date(Date.now() - dayCount * 86_400_000).toISOString();
}

/** From Sessions, opens the session whose card matches `text`. */
export async function openSession(page: Page, text: RegExp) {
  await pressButton(page, text);
  await expectSessionDetail(page);
}

/** Opens the write-up of a live session. A quick log has it under the goals, and needs no tap. */
export async function finishSession(page: Page) {
  await expect(getButton(page, /^(Finish|Save session)$/)).toBeVisible();
  if (await getButton(page, "Finish").isVisible()) await pressButton(page, "Finish");
}

/** Types a value, in a compact row too. */
export async function typeGoalValue(page: Page, goalTitle: string, value: string) {
  const typeButton = getButton(page, `Type a value: ${goalTitle}`);
  if (await typeButton.isVisible()) await typeButton.click();
  await getInput(page, `Value for ${goalTitle}`).fill(value);
}

/** Rates the session, saves it and waits for Session Detail. */
export async function saveSessionForm(page: Page) {
  await finishSession(page);
  await chooseRating(page, "Overall", 4);
  await pressButton(page, "Save session");
  await expectSessionDetail(page);
}

export async function addGoalToForm(page: Page, goalTitle: string) {
  await pressButton(page, "Add goals");
  await page.getByRole("checkbox", { name: goalTitle }).click();
  await pressButton(page, "Done");
}

/** Starts on Child Home and ends on Session Detail. `values` maps goal titles to values. */
export async function logSessionThroughForm(
  page: Page,
  { values = {}, whatHappened }: { values?: Record<string, string>; whatHappened?: string },
) {
  await pressButton(page, "Log session");
  await expect(page.getByRole("timer")).toBeVisible();
  for (const [goalTitle, value] of Object.entries(values)) {
    const card = getGoalCard(page, goalTitle);
    if (!(await card.isVisible())) await addGoalToForm(page, goalTitle);
    if (await card.getByRole("radiogroup").isVisible()) await chooseRating(page, goalTitle, value);
    else await typeGoalValue(page, goalTitle, value);
  }
  await finishSession(page);
  if (whatHappened) await getInput(page, /^What happened/).fill(whatHappened);
  await saveSessionForm(page);
}
