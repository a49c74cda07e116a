import { expect, test } from "@playwright/test";
import { expectAccessible } from "./support/accessibility";

const FAULT_CASES = [
  { fault: "a message key", body: "<p>sessions.list.title</p>", expected: /untranslated text/ },
  {
    fault: "a placeholder in a label",
    body: '<p role="img" aria-label="Open {{name}}">+</p>',
    expected: /untranslated text/,
  },
  {
    fault: "text wider than the window",
    body: '<p dir="auto" style="width: 120vw">Goals</p>',
    expected: /horizontal overflow/,
  },
];

for (const { fault, body, expected } of FAULT_CASES) {
  test(`expectAccessible refuses ${fault}`, async ({ page }) => {
    await page.setContent(
      `<html lang="en"><title>Screen</title><meta name="viewport" content="width=device-width">${body}`,
    );

    await expect(expectAccessible(page, "faulty-screen")).rejects.toThrow(expected);
  });
}
