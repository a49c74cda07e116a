import { readFile } from "node:fs/promises";
import { createChild, createFamily, logSession } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { openChild, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("an exported file says whose it is, in its name and inside", async ({ server, openApp }) => {
  const { owner } = await createFamily(server);
  const sibling = await createChild(owner, { firstName: "Łucja" });
  await logSession(owner, sibling.id, { whatHappened: "A session without goals" });
  const page = await openApp(owner);
  await openChild(page, "Łucja", "Export");

  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Export CSV")]);

  expect(download.suggestedFilename()).toMatch(/^inchstones-Łucja-\d{4}-\d\d-\d\d\.csv$/);
  expect(await readFile(await download.path(), "utf8")).toMatch(/"Łucja",\d,"A session without goals"/);
  await expectAccessible(page, "export-sibling");
});
