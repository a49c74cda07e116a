import { createChild, createGoal, signUp } from "../support/api";
import { getButton, openChild } from "./support/actions";
import { expect, test } from "./support/fixtures";

const LOCALE_CASES = [
  { locale: "de-DE", timezoneId: "Europe/Berlin", expected: "Target 62,5% by 1 Mar 2040" },
  { locale: "en-US", timezoneId: "America/Los_Angeles", expected: "Target 62.5% by Mar 1, 2040" },
];

for (const { locale, timezoneId, expected } of LOCALE_CASES) {
  test(`numbers and dates follow the ${locale} locale`, async ({ server, openApp }) => {
    const owner = await signUp(server);
    const child = await createChild(owner);
    await createGoal(owner, child.id, { target: 62.5, targetDate: "2040-03-01" });
    const page = await openApp(owner, { locale, timezoneId });

    await openChild(page, "Robin", "Goals");

    await expect(getButton(page, /Stack five blocks/)).toContainText(expected);
  });
}
