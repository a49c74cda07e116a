import type { Page } from "@playwright/test";
import { range } from "es-toolkit";
import { DateTime } from "luxon";
import { createChild, createFamily, readSuccessBody, signUp } from "../support/api";
import { buildImport, createImport } from "../support/imports";
import { buildWorkbook } from "../support/workbooks";
import { expectAccessible } from "./support/accessibility";
import {
  chooseOption,
  getButton,
  getInput,
  getText,
  goBack,
  openChild,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

function getCharts(page: Page) {
  return page.getByTestId("chart-series").filter({ visible: true });
}

test("a two-year sheet becomes charts in under ten taps, for a child without goals", async ({
  server,
  openApp,
}) => {
  const owner = await signUp(server);
  const child = await createChild(owner);
  const rows = range(104).map((week) => [
    DateTime.utc()
      .startOf("day")
      .minus({ weeks: 104 - week })
      .toJSDate(),
    [(20 + Math.round(week / 2) + ((week * 7) % 9)) / 100, "0%"],
    week === 9 ? "lots" : 2 + Math.round(week / 5) + (week % 3),
    2 + Math.round(week / 10) + (week % 2),
    `${1 + Math.round(week / 12)} min`,
    12 - Math.round(week / 10) + (week % 2),
    "Made up",
  ]);
  const buffer = await buildWorkbook({
    Results: [
      ["Robin's therapy"],
      [],
      ["Date", "Stack five blocks", "New words", "Meltdowns", "Circle time", "Runs off", "Notes"],
      ...rows,
    ],
  });
  const page = await openApp(owner);
  await openChild(page, "Robin");
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener("pointerdown", () => (counter.count += 1), true);
    return counter;
  });

  await pressButton(page, "Import a spreadsheet");
  await expectAccessible(page, "import-source");
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, "Choose a file")]);
  await chooser.setFiles({ name: "therapy.xlsx", mimeType: "application/octet-stream", buffer });
  await expect(getCharts(page)).toHaveCount(5, { timeout: 60_000 });
  await expect(getText(page, "Row 13, New words (C13)")).toBeVisible();
  await expectAccessible(page, "import-review");
  await getCharts(page).last().scrollIntoViewIfNeeded();
  await expectAccessible(page, "import-charts");
  await chooseOption(page, /Runs off: Lower/);
  await pressButton(page, "Import 519 entries");
  await expect(getButton(page, "Add and import")).toBeDisabled();
  await chooseOption(page, /Circle time, Runs off: Feelings and actions/);
  await expectAccessible(page, "import-new-goals");
  await pressButton(page, "Add and import");
  await pressButton(page, "See the charts");

  await expect(getCharts(page).first()).toBeVisible();
  expect((await taps.jsonValue()).count).toBeLessThan(10);
  const { goals } = await readSuccessBody(owner.get(`/children/${child.id}/progress?window=all`));
  expect(
    goals.map(({ areaKey, entryCount, overall }) => `${areaKey} ${entryCount} ${overall.verdict}`).sort(),
  ).toEqual([
    "behavioural 104 better",
    "behavioural 104 better",
    "behavioural 104 worse",
    "communication 103 better",
    "motor 104 better",
  ]);
});

test("pasted cells are asked about, imported and undone, in Spanish at 320 wide", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  await createImport(owner, child.id, buildImport(goal.id, [["2025-04-03", 40]]));
  const page = await openApp(owner, { locale: "es-MX", viewport: { width: 320, height: 640 } });
  await openChild(page, "Robin", "Más");
  await pressButton(page, "Importar una hoja");

  await pressButton(page, "Pegar celdas");
  await getInput(page, "Celdas pegadas").fill(
    "Fecha\tBloques\n03/04/25\t4/10\n10/04/25\t6/10\n08/05/25\t7/10",
  );
  await pressButton(page, "Leer estas celdas");
  await expect(getText(page, "Antes, una pregunta")).toBeVisible({ timeout: 60_000 });
  await expectAccessible(page, "import-question-es");
  await chooseOption(page, /3 de abril de 2025/);
  await pressButton(page, /Elige un objetivo/);
  await chooseOption(page, /Stack five blocks/);
  await pressButton(page, "Importar 3 registros");
  await expect(getText(page, "1 registro ya estaba en el expediente y se omitió.")).toBeVisible();
  await expectAccessible(page, "import-result-es");

  await goBack(page);
  await pressButton(page, "Importar una hoja");
  const undoButton = getButton(page, /Deshacer importación: 2 registros/);
  await undoButton.scrollIntoViewIfNeeded();
  await expectAccessible(page, "import-history-es");
  await undoButton.click();
  await pressButton(page, /^Deshacer importación$/);

  await expect
    .poll(async () => (await readSuccessBody(owner.get(`/children/${child.id}/imports`))).imports)
    .toMatchObject([{ entryCount: 1 }]);
  await expect(undoButton).toBeHidden();
});

test("a column becomes a new goal, which says who imported its entries", async ({ server, openApp }) => {
  const { owner } = await createFamily(server);
  const page = await openApp(owner);
  await openChild(page, "Robin", "More");
  await pressButton(page, "Import a spreadsheet");
  await pressButton(page, "Paste cells instead");
  await getInput(page, "Pasted cells").fill("Date,Takes turns\n2025-03-04,30%\n2025-03-18,50%");
  await pressButton(page, "Read these cells");

  await getButton(page, /Make it a new goal/).click({ timeout: 60_000 });
  await pressButton(page, "Edit goal: Takes turns");
  await getInput(page, /^Target/).fill("90");
  await pressButton(page, "Done");
  await expect(getText(page, "Higher is better: from 40% up to 90%.")).toBeVisible();
  await pressButton(page, "Import 2 entries");
  await pressButton(page, "Add and import");
  await pressButton(page, "See the charts");
  await goBack(page);
  await goBack(page);
  await pressButton(page, "Goals");
  await pressButton(page, /Takes turns/);

  await expect(getText(page, /Imported by Test Parent/)).toBeVisible();
});
