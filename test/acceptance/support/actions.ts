import { getTranslator, LANGUAGE_CODES, LANGUAGES, type MessageKey } from "@inchstones/core";
import { expect, type Locator, type Page } from "@playwright/test";
import { escapeRegExp, omit } from "es-toolkit";

// Screens below the top of a stack stay mounted, so these helpers match visible elements only.

/** Matches the whole message of `key` in any language. */
function matchMessage(key: MessageKey) {
  const messages = LANGUAGE_CODES.map((language) => escapeRegExp(getTranslator(language)(key)));
  return new RegExp(`^(${messages.join("|")})$`);
}

/** The Board's shortcut also says how many posts are unread. */
export function getButton(scope: Page | Locator, name: string | RegExp) {
  const isBoard = matchMessage("home.shortcuts.board").test(String(name));
  return scope.getByRole("button", { name: isBoard ? new RegExp(`^${name}( \\d|$)`) : name, exact: true });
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
  return getButton(page, matchMessage("navigation.goBack"));
}

export function goBack(page: Page) {
  return getBackButton(page).click();
}

/** Sets a date (YYYY-MM-DD) or time (HH:mm) field through its picker. */
export async function pickDateTime(page: Page, label: string, value: string) {
  await page.getByRole("button", { name: `${label}: ` }).click();
  await page.getByLabel(/^Choose a (date|time)$/).fill(value);
  await pressButton(page, matchMessage("common.done"));
}

export function expectSignedIn(page: Page) {
  return expect(page.getByRole("tab", { name: matchMessage("navigation.children") })).toBeVisible();
}

export async function signIn(page: Page, user: { email: string; password: string }) {
  await getInput(page, matchMessage("auth.fields.email")).fill(user.email);
  await getInput(page, matchMessage("auth.fields.password")).fill(user.password);
  await pressButton(page, matchMessage("auth.signIn.submit"));
  await expectSignedIn(page);
}

const MORE_DESTINATIONS = Object.values(LANGUAGES).flatMap(({ translation }) =>
  Object.values(omit(translation.home.more, ["title"])),
);

/** Opens Child Home, unless the launch already has, and then the button named `destination`, if given. */
export async function openChild(page: Page, firstName: string, destination?: string) {
  const childHeading = page.getByRole("heading", { name: firstName, exact: true });
  const listHeading = page.getByRole("heading", { name: matchMessage("navigation.children") });
  await expect(childHeading.or(listHeading)).toBeVisible();
  if (await listHeading.isVisible()) await page.getByRole("button", { name: firstName }).click();
  await expect(childHeading).toBeVisible();
  if (!destination) return;
  if (MORE_DESTINATIONS.includes(destination)) await pressButton(page, matchMessage("home.more.title"));
  await pressButton(page, destination);
}
