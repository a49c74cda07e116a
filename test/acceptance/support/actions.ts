import { expect, type Locator, type Page } from "@playwright/test";

// Screens below the top of a stack stay mounted, so these helpers match visible elements only.

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

export function getInput(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("textbox", { name, exact: true });
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}

/** Also matches a chip, whose label is "Group: Option". */
export function chooseOption(scope: Page | Locator, name: string | RegExp) {
  const chip = scope.locator(`[aria-label$=${JSON.stringify(`: ${name}`)}]`);
  return scope.getByRole("radio", { name, exact: true }).or(scope.getByRole("radio").and(chip)).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

export function getBackButton(page: Page) {
  return page
    .getByRole("button", { name: /^Go back$|, back$/ })
    .or(page.getByRole("link", { name: /back$/ }));
}

export function goBack(page: Page) {
  return getBackButton(page).click();
}

/** Sets a date (YYYY-MM-DD) or time (HH:mm) field through its picker. */
export async function pickDateTime(page: Page, label: string, value: string) {
  await page.getByRole("button", { name: `${label}: ` }).click();
  await page.getByLabel(/^Choose a (date|time)$/).fill(value);
  await pressButton(page, "Done");
}

export async function signIn(page: Page, user: { email: string; password: string }) {
  await getInput(page, "Email").fill(user.email);
  await getInput(page, "Password").fill(user.password);
  await pressButton(page, "Sign in");
  await expect(page.getByRole("tab", { name: "Children" })).toBeVisible();
}

/** From Children, opens Child Home and then the button named `destination`, if given. */
export async function openChild(page: Page, firstName: string, destination?: string) {
  await page.getByRole("button", { name: firstName }).click();
  await expect(page.getByRole("heading", { name: firstName, exact: true })).toBeVisible();
  if (destination) await pressButton(page, destination);
}
