import { addMember, createChild, createFamily, createGoal, readSuccessBody, signUp } from "../support/api";
import { createCheckIn, createPractice } from "../support/practices";
import { expectAccessible } from "./support/accessibility";
import { getButton, getInput, getText, goBack, openChild, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
  chooseRating,
  expectStoredSessions,
  getGoalCard,
  saveSessionForm,
  tallyTrials,
} from "./support/logSession";

/** A phone's status bar and home bar, and the safety alert, none of which this test shows. */
const RESERVED_HEIGHT = 47 + 34 + 55;

test("a therapist scores four goals without scrolling, and finishes with their summary", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const description = "Asks for a turn in a game with one other player.";
  await createGoal(owner, child.id, {
    title: "Ask for a turn",
    areaKey: "communication",
    allowedHelp: "minimal cues",
    description,
  });
  for (const title of ["Thread beads", "Copy a circle", "Catch a ball"]) {
    const { id } = await createGoal(owner, child.id, { title });
    const practice = await createPractice(owner, child.id, id);
    for (const outcome of ["done", "too-hard"]) await createCheckIn(owner, practice.id, { outcome });
  }
  const therapist = await addMember(server, owner, child.id);
  const page = await openApp(therapist, { viewport: { width: 390, height: 844 - RESERVED_HEIGHT } });
  await openChild(page, "Robin", "Log session");

  for (const title of [goal.title, "Ask for a turn", "Thread beads", "Copy a circle"]) {
    const card = getGoalCard(page, title);
    await expect(card).toBeInViewport({ ratio: 1 });
    expect((await getButton(card, /Independent/).boundingBox()).height).toBeGreaterThanOrEqual(56);
    await pressButton(card, /Independent/);
  }
  await expect(getButton(page, "Group")).toBeHidden();
  await tallyTrials(page, { "minimal cues": 3 });
  await expect(getGoalCard(page, "Ask for a turn")).toContainText(/4 of 4\s*25% independent/);
  await pressButton(page, "Undo: Copy a circle");
  await expectAccessible(page, "live-session");
  await pressButton(page, /^Ask for a turn/);
  await expect(getText(page, description)).toBeVisible();
  await expectAccessible(page, "live-session-expanded");

  await pressButton(page, "Finish");
  await expectAccessible(page, "live-session-finish");
  await pressButton(page, "Add to What happened");
  await goBack(page);
  await pressButton(page, "Undo: Thread beads");
  await saveSessionForm(page);

  await expectStoredSessions(owner, child.id, [
    {
      whatHappened: expect.stringMatching(
        /^[^\n]+: 100%[^\n]+\nAsk for a turn: 100% \(1 of 4 independent[^\n]+\s*$/,
      ),
      entries: [{ value: 100 }, { value: 100, trials: { independent: 1, prompted: 3 } }],
    },
  ]);
});

test("every further measure is logged offline, in Spanish on a narrow phone", async ({ server, openApp }) => {
  const owner = await signUp(server);
  const child = await createChild(owner);
  const levels = [
    "No se sienta",
    "Se sienta un momento",
    "Se sienta a comer",
    "Come con otros",
    "Pone la mesa",
  ];
  for (const goal of [
    { title: "Esperar su turno", measureType: "duration", baseline: 5, target: 120 },
    { title: "Lavarse las manos", measureType: "steps", steps: ["Abrir la llave", "Usar jabón", "Secarse"] },
    { title: "Golpes", measureType: "count", countBasis: "hour", unit: "golpes", baseline: 12, target: 6 },
    { title: "Comer en la mesa", measureType: "attainment", ratingLabels: levels, baseline: -2, target: 0 },
    { title: "Palabras", measureType: "count", countsDistinct: true, baseline: 0, target: 10 },
    { title: "Se levanta", baseline: 60, target: 10 },
  ])
    await createGoal(owner, child.id, goal);
  const page = await openApp(owner, { locale: "es-MX", viewport: { width: 320, height: 640 } });
  await openChild(page, "Robin", "Registrar sesión");

  await pressButton(page, /Empezar a medir/);
  await page.getByRole("checkbox", { name: /^Sin ayuda: 1\./ }).click();
  await pressButton(page, /^Paso siguiente/);
  await page.getByRole("checkbox", { name: /^Con ayuda: 3\./ }).click();
  await expectAccessible(page, "es-live-measures");
  await page.reload();
  await openChild(page, "Robin", "Registrar sesión");
  await page.context().setOffline(true);
  await pressButton(page, /Dejar de medir/);
  await expect(getText(page, "medido una vez")).toBeVisible();
  await pressButton(page, "Escribir un valor: Esperar su turno");
  await getInput(page, "Tiempo total, segundos").fill("");
  await getInput(page, "Tiempo total, minutos").fill("1,5");
  await expectAccessible(page, "es-live-duration");
  await tallyTrials(page, { "Sumar uno": 2 });
  await pressButton(page, /^Golpes/);
  await getInput(page, /^Minutos observados/).fill("20");
  await chooseRating(page, "Comer en la mesa", "−1");
  await expectAccessible(page, "es-live-count");
  await getInput(page, /Palabras$/).fill("pan, agua, Pan");
  await tallyTrials(page, { Ocurrió: 1, "No ocurrió": 3 });
  await expectAccessible(page, "es-live-items-and-occurrences");
  await chooseRating(page, "En general", 4);
  await pressButton(page, "Guardar sesión");

  await expect(getText(page, "2. Usar jabón: No observado")).toBeVisible();
  await getText(page, /^6\sgolpes por hora/).scrollIntoViewIfNeeded();
  await expectAccessible(page, "es-session-measures");
  await page.context().setOffline(false);
  await expectStoredSessions(owner, child.id, [
    {
      entries: [
        { value: 90 },
        { value: 50, stepResults: ["independent", null, "prompted"] },
        { value: 2, observedMinutes: 20 },
        { value: -1 },
        { value: 2 },
        { value: 25 },
      ],
    },
  ]);
});

test("a group survives a restart and a refusal, and each family gets only its own child", async ({
  server,
  openApp,
}) => {
  const therapist = await signUp(server);
  const families = [];
  for (const firstName of ["Robin", "Sam", "Noor", "Theo"]) {
    const owner = await signUp(server);
    const child = await createChild(owner, { firstName });
    const goal = await createGoal(owner, child.id, { title: `${firstName} takes turns` });
    const access = { role: "therapist", access: "contributor", areaScope: [] };
    const { invite } = await readSuccessBody(owner.post("/invites", { childId: child.id, ...access }));
    await readSuccessBody(therapist.post("/invites/accept", { code: invite.code }));
    families.push({ owner, child, goal });
  }
  const [robin, sam, noor, theo] = families;
  const page = await openApp(therapist);
  await openChild(page, "Robin", "Log session");
  await tallyTrials(page, { Independent: 2 });
  await pressButton(page, "Group");
  for (const name of ["Sam", "Noor", "Theo"]) await page.getByRole("checkbox", { name }).click();
  await expectAccessible(page, "group-choice");
  await pressButton(page, "Done");
  await pressButton(page, "Start timer");
  await openTab(page, "Sam");
  await pressButton(getGoalCard(page, sam.goal.title), /Missed/);
  await expectAccessible(page, "group-session");

  await page.reload();
  await openChild(page, "Noor", "Log session");
  await expect(getButton(page, "Pause timer")).toBeVisible();
  await pressButton(page, "Group");
  await page.getByRole("checkbox", { name: "Theo" }).click();
  await pressButton(page, "Done");
  await pressButton(page, "Finish");
  await chooseRating(page, "Overall", 5);
  await getInput(page, /^What happened/).fill("Played with Sam.");
  await pressButton(page, "Next: Sam");
  await chooseRating(page, "Overall", 2);
  await expectAccessible(page, "group-finish");
  await pressButton(page, "Add to What happened");
  await pressButton(page, "Next: Noor");
  await chooseRating(page, "Overall", 3);
  await pressButton(page, "Save 3 sessions");
  await expect(getText(page, "Robin's notes mention Sam")).toBeVisible();
  await pressButton(page, "Keep editing");
  await getInput(page, /^What happened/).fill("Played with another child.");
  await page.context().setOffline(true);
  await readSuccessBody(robin.owner.patch(`/goals/${robin.goal.id}`, { measureType: "count" }));
  await pressButton(page, "Save 3 sessions");
  await expect(getButton(page, /^Noor.*Pending/)).toBeVisible();
  await page.context().setOffline(false);

  await expect(getButton(page, /^Robin.*Not sent/)).toBeVisible();
  await expect(getButton(page, /Saved to the circle/)).toHaveCount(2);
  await expectAccessible(page, "group-saved");
  await expectStoredSessions(noor.owner, noor.child.id, [{ rating: 3, whatHappened: "", entries: [] }]);
  await expectStoredSessions(theo.owner, theo.child.id, []);
  const listSessions = async (user, { child }) =>
    (await readSuccessBody(user.get(`/children/${child.id}/session-details`))).sessions;
  const [{ groupId, startedAt }] = await listSessions(therapist, noor);
  expect(await listSessions(therapist, sam)).toMatchObject([
    {
      groupId: expect.stringMatching(groupId),
      startedAt,
      rating: 2,
      whatHappened: expect.stringMatching(/^Sam takes turns: 0%/),
    },
  ]);
  expect(JSON.stringify(await listSessions(sam.owner, sam))).not.toMatch(
    new RegExp(`Robin|Noor|Theo|${groupId}`),
  );
});
