import { createChild, signUp } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { chooseOption, getButton, openChild, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

const LIGHT_TEXT_COLOR = "rgb(246, 238, 234)";
const DARK_TEXT_COLOR = "rgb(42, 35, 36)";

test("a chosen language applies to the open screens and to later launches", async ({ server, openApp }) => {
  const owner = await signUp(server);
  await createChild(owner);
  const page = await openApp(owner, { viewport: { width: 320, height: 640 } });
  await openChild(page, "Robin");
  await openTab(page, "Account");

  await pressButton(page, /^Settings/);
  await pressButton(page, /^Language/);
  await chooseOption(page, "Español");

  await expect(getButton(page, /^Idioma/)).toContainText("Español");
  await expectAccessible(page, "language-chosen");
  await openTab(page, "Niños");
  await expect(page.getByRole("heading", { name: "Robin", exact: true })).toBeVisible();
  await expect(getButton(page, "Volver")).toBeVisible();
  await page.reload();
  await expect(page.getByRole("tab", { name: "Cuenta" })).toBeVisible();
});

test("a chosen appearance overrides the phone's until it is cleared", async ({ server, openApp }) => {
  const page = await openApp(await signUp(server), { colorScheme: "light" });
  const heading = page.getByRole("heading").first();
  await openTab(page, "Account");

  await pressButton(page, /^Settings/);
  await pressButton(page, /^Appearance/);
  await chooseOption(page, "Dark");
  await expect(heading).toHaveCSS("color", LIGHT_TEXT_COLOR);
  await page.reload();
  await expect(heading).toHaveCSS("color", LIGHT_TEXT_COLOR);

  await openTab(page, "Account");
  await pressButton(page, /^Settings/);
  await pressButton(page, /^Appearance/);
  await chooseOption(page, "Same as the phone");
  await expect(heading).toHaveCSS("color", DARK_TEXT_COLOR);
});
