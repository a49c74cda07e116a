import { createFamily, createGoal } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { getInput, getText, goBack, openChild, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { chooseRating, expectStoredSessions, tallyTrials } from "./support/logSession";

test("a session is logged offline in Spanish on a narrow phone", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  await createGoal(owner, child.id, {
    title: "Usar frases de dos palabras",
    measureType: "count",
    unit: "frases",
  });
  const page = await openApp(owner, { locale: "es-MX", viewport: { width: 320, height: 640 } });
  await openChild(page, child.firstName, "Sesiones");
  await expect(getText(page, "Aún no hay sesiones")).toBeVisible();
  await pressButton(page, "Registrar sesión");

  await tallyTrials(page, { "Sin ayuda": 3, "Con ayuda": 1 });
  await expect(getText(page, "3 de 4")).toBeVisible();
  await expectAccessible(page, "es-log-session");
  await page.context().setOffline(true);
  const countInput = getInput(page, "Valor de Usar frases de dos palabras");
  await countInput.fill("-1");
  await pressButton(page, "Guardar sesión");
  await expect(getText(page, /^El valor/).first()).toBeVisible();
  await expectAccessible(page, "es-log-session-error");
  await countInput.fill("12");
  await chooseRating(page, "En general", 4);
  await getInput(page, /^Qué pasó/).fill("Pidió más agua sin que le preguntáramos.");
  await expectAccessible(page, "es-log-session-outcome");
  await pressButton(page, "Guardar sesión");

  await expect(getText(page, /^3 de 4 sin ayuda/)).toBeVisible();
  await expectAccessible(page, "es-session-detail");
  await goBack(page);
  await expectAccessible(page, "es-sessions");
  await pressButton(page, /1 sesión por enviar/);
  await expectAccessible(page, "es-unsent");
  await page.context().setOffline(false);

  await expectStoredSessions(owner, child.id, [{ rating: 4, entries: [{ value: 75 }, { value: 12 }] }]);
});
