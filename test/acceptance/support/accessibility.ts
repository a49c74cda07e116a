import { readFileSync } from "node:fs";
import { join } from "node:path";
import { LANGUAGES } from "@inchstones/core";
import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

const AXE_SOURCE = readFileSync(require.resolve("axe-core/axe.min.js"), "utf8");
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
/** The themes differ only in colour, so the other rules run in one of them. */
const COLOR_RULE_IDS = axe
  .getRules(WCAG_TAGS)
  .filter(({ tags }) => tags.includes("cat.color"))
  .map(({ ruleId }) => ruleId);

const MESSAGE_GROUPS = Object.keys(LANGUAGES.en.translation).join("|");
/** A message key, unless it is part of an address or file name, or an unfilled placeholder. */
const UNTRANSLATED_PATTERN = new RegExp(`(?<![\\w@./-])(${MESSAGE_GROUPS})(\\.\\w+)+(?!\\S*@)|{{.*?}}`, "g");

async function findUntranslatedText(page: Page) {
  const body = page.locator("body");
  return `${await body.innerText()}\n${await body.ariaSnapshot()}`.match(UNTRANSLATED_PATTERN) ?? [];
}

/** The text and controls that cross a side of the window, other than in a horizontal scroll view. */
function findHorizontalOverflow(page: Page) {
  return page.locator("[dir=auto], [role], input, textarea").evaluateAll((elements) => {
    const isInScrollView = ({ parentElement }) =>
      parentElement &&
      (/auto|scroll/.test(getComputedStyle(parentElement).overflowX) || isInScrollView(parentElement));
    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > document.documentElement.clientWidth + 1) && !isInScrollView(element);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

/**
 * Asserts that the current screen is translated, fits the window's width, and has no WCAG 2.2 AA violation that axe
 * finds in either theme.
 * With SCREENSHOT_DIRECTORY set, also saves a screenshot of each theme under `screenName`.
 */
export async function expectAccessible(page: Page, screenName: string) {
  if (!(await page.evaluate(() => "axe" in globalThis))) await page.evaluate(AXE_SOURCE);

  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    if (process.env.SCREENSHOT_DIRECTORY) {
      await page.screenshot({
        path: join(process.env.SCREENSHOT_DIRECTORY, `${screenName}-${colorScheme}.png`),
      });
    }
    const violations = await page.evaluate(
      async (runOnly) => {
        const results = await globalThis.axe.run({ runOnly, resultTypes: ["violations"] });
        return results.violations.flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
        );
      },
      colorScheme === "dark" ? COLOR_RULE_IDS : WCAG_TAGS,
    );
    expect(violations, `${screenName} (${colorScheme})`).toEqual([]);
  }
  expect(await findUntranslatedText(page), `${screenName} (untranslated text)`).toEqual([]);
  expect(await findHorizontalOverflow(page), `${screenName} (horizontal overflow)`).toEqual([]);
}
