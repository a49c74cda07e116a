import { buildEntry, createChild, createGoal, logSession, readSuccessBody, signUp } from "../support/api";
import { getInstantDaysAgo } from "../support/progress";
import { expectAccessible } from "./support/accessibility";
import { chooseOption, getButton, getInput, getText, openChild, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

async function logEntries(owner, goal, entries: object[]) {
  for (const [index, fields] of entries.entries()) {
    const startedAt = getInstantDaysAgo(3 * (entries.length - index));
    await logSession(owner, goal.childId, { startedAt, entries: [buildEntry(goal.id, 0, fields)] });
  }
}

test("a goal with cues and a success rule is met, achieved and followed by its next stage", async ({
  server,
  openApp,
}) => {
  const owner = await signUp(server);
  const child = await createChild(owner);
  const page = await openApp(owner);
  await openChild(page, "Robin", "Add the first goal");
  await chooseOption(page, "Moving and using hands");
  await getInput(page, "Title").fill("Copies a circle");
  await chooseOption(page, "Percent");
  await pressButton(page, "More measures and options");
  await getInput(page, "Help allowed (optional)").fill("minimal cues");
  await getInput(page, "Baseline").fill("20");
  await getInput(page, "Target").fill("80");
  await pressButton(page, "Add a success rule");
  await pressButton(page, "Out of the last: more");
  await pressButton(page, "Fewest tries each time: more");
  await expectAccessible(page, "success-rule");
  await pressButton(page, "Done");
  await expectAccessible(page, "goal-editor-terms");
  await pressButton(page, "Save goal");
  await expect(getButton(page, /Copies a circle/)).toBeVisible();

  const { goals } = await readSuccessBody(owner.get(`/children/${child.id}/goals`));
  await logEntries(
    owner,
    goals[0],
    Array(3).fill({ value: 90, trials: { independent: 2, prompted: 7, missed: 1 } }),
  );
  const laterPage = await openApp(owner);
  await openChild(laterPage, "Robin");
  await pressButton(laterPage, /Copies a circle.*Success rule met/);
  await expect(
    getText(laterPage, "At target in 3 of the last 4 sessions, with at least 3 tries each time."),
  ).toBeVisible();
  await getText(laterPage, "20% with no help at all in the last 3 sessions").scrollIntoViewIfNeeded();
  await expectAccessible(laterPage, "goal-rule-met");
  await pressButton(laterPage, "Mark as achieved");
  await pressButton(laterPage, "Add the next stage");
  await getInput(laterPage, "Title").fill("Copies a square");
  await getInput(laterPage, "Baseline").fill("10");
  await pressButton(laterPage, "Save goal");
  await pressButton(laterPage, /Copies a square/);

  await getButton(laterPage, /1\. Copies a circle/).scrollIntoViewIfNeeded();
  await expect(getText(laterPage, "2. Copies a square")).toBeVisible();
  await expectAccessible(laterPage, "goal-stages");
});

test("in Spanish on a small phone, the grid shows the stuck step, and a duration goal is added", async ({
  server,
  openApp,
}) => {
  const owner = await signUp(server);
  const child = await createChild(owner);
  const steps = ["Abre la llave", "Se pone jabón y se frota las manos", "Se seca"];
  const goal = await createGoal(owner, child.id, {
    title: "Se lava las manos",
    measureType: "steps",
    steps,
    target: 60,
    successRule: { sessions: 3 },
  });
  const lastSteps = ["missed", null, "prompted", "prompted", null, "independent", "independent"];
  await logEntries(
    owner,
    goal,
    lastSteps.map((result) => ({ stepResults: ["independent", "prompted", result] })),
  );
  const total = {
    title: "Prueba alimentos",
    measureType: "count",
    countBasis: "total",
    unit: "alimentos",
    baseline: 0,
    target: 5,
  };
  await logEntries(owner, await createGoal(owner, child.id, total), [{ value: 1 }, { value: 2 }]);
  const page = await openApp(owner, { locale: "es-MX", viewport: { width: 320, height: 640 } });

  await pressButton(page, /^Robin/);
  await getText(page, "3 de 5 alimentos hasta ahora").scrollIntoViewIfNeeded();
  await expectAccessible(page, "home-measures-es");
  await pressButton(page, /Se lava las manos.*2 de 3 hasta ahora/);
  const stuckStep = page.getByRole("group", { name: /Aún necesita ayuda/ });
  await expect(stuckStep).toContainText("2. Se pone jabón");
  await stuckStep.scrollIntoViewIfNeeded();
  await expectAccessible(page, "step-grid-es");

  await pressButton(page, "Marcar como logrado");
  await pressButton(page, "Añadir la próxima etapa");
  await getInput(page, "Título").fill("Se lava sin prisa");
  await pressButton(page, "Más medidas y opciones");
  await chooseOption(page, "Duración");
  await pressButton(page, /^Se cuenta/);
  await expectAccessible(page, "goal-basis-es");
  await chooseOption(page, /^Por día/);
  await getInput(page, "Punto de partida, segundos").fill("20");
  await getInput(page, "Meta, minutos").fill("1,5");
  await expectAccessible(page, "goal-editor-duration-es");
  await pressButton(page, "Guardar objetivo");

  await expect(getButton(page, /Se lava sin prisa.*20 s.*1 min 30 s al día/)).toBeVisible();
});
