import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { addMember, createChild, createFamily, createGoal, logSession, signUp } from "../support/api";
import { assignTherapist, createAssignedFamily, createClinic, linkOrg } from "../support/orgs";
import { createAllowance, createAppointment, getRelativeDate, listVisits } from "../support/schedule";
import { expectAccessible } from "./support/accessibility";
import {
  chooseOption,
  getButton,
  getInput,
  getText,
  goBack,
  openChild,
  openTab,
  pickDateTime,
  pressButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { chooseRating, finishSession, saveSessionForm, tallyTrials } from "./support/logSession";

const DAY = [
  { firstName: "Ada", time: "09:00", durationMin: 45 },
  { firstName: "Ben", time: "10:00", durationMin: 30 },
  { firstName: "Cal", time: "10:00", durationMin: 30 },
  { firstName: "Dev", time: "11:00", durationMin: 45 },
  { firstName: "Eli", time: "13:00", durationMin: 60 },
  { firstName: "Fay", time: "14:15", durationMin: 45 },
  { firstName: "Gus", time: "15:15", durationMin: 30 },
  { firstName: "Hal", time: "16:00", durationMin: 45 },
];

/** A therapist with the visits of DAY on `date`, and ten funded hours for each child. */
async function createClinicDay(server, date: string) {
  const clinic = await createClinic(server);
  const { admin, org, therapist } = clinic;
  const owner = await signUp(server);
  const visits = await Promise.all(
    DAY.map(async ({ firstName, ...slot }) => {
      const child = await createChild(owner, { firstName });
      await createGoal(owner, child.id);
      await linkOrg(owner, child.id, org);
      await assignTherapist(admin, org.id, therapist.id, child.id);
      await createAppointment(admin, child.id, therapist.id, { ...slot, date });
      await createAllowance(admin, child.id, { orgId: org.id, minutes: 600 });
      return { ...slot, childId: child.id };
    }),
  );
  return { ...clinic, visits };
}

function getCells(page: Page, rowName: string) {
  return page.getByRole("row", { name: rowName }).getByRole("cell");
}

test("a day of eight visits, with a pair and a no-show, adds up at month's end", async ({
  server,
  openApp,
}) => {
  test.slow();
  const today = getRelativeDate(0);
  const setTime = (time: string) => server.clock.setTime(`${today}T${time}:00Z`);
  setTime("09:00");
  const { admin, therapist, visits } = await createClinicDay(server, today);

  const page = await openApp(therapist);
  await openTab(page, "Today");
  await expect(getButton(page, "Start: Ada")).toBeVisible();
  await expectAccessible(page, "today-visits");
  await pressButton(page, "Start: Ada");
  await tallyTrials(page, { Independent: 1 });
  await finishSession(page);
  await chooseRating(page, "Overall", 4);
  await pressButton(page, "Save session");
  await expect(getButton(page, /^Ada.*Delivered$/)).toBeVisible();
  await expect(getText(page, /10:00.*Group · Up next/)).toBeVisible();

  setTime("10:00");
  await page.reload();
  await openTab(page, "Today");
  await pressButton(page, "Start: Ben, Cal");
  await tallyTrials(page, { Independent: 1 });
  await page.context().setOffline(true);
  await finishSession(page);
  await chooseRating(page, "Overall", 4);
  await pressButton(page, /^Next: /);
  await chooseRating(page, "Overall", 3);
  await pressButton(page, "Save 2 sessions");
  await expect(getButton(page, /Delivered$/)).toHaveCount(3);
  await pressButton(page, /^Dev 45 min/);
  await expectAccessible(page, "visit-sheet");
  await chooseOption(page, "No-show");
  await expect(getButton(page, /^Dev.*No-show$/)).toBeVisible();
  await expectAccessible(page, "today-visits-offline");
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await listVisits(admin, today)).slice(0, 4).map(({ status }) => status))
    .toEqual(["delivered", "delivered", "delivered", "no-show"]);

  setTime("17:00");
  for (const { childId, time, durationMin } of visits.slice(4))
    await logSession(therapist, childId, { startedAt: `${today}T${time}:00Z`, durationMin });

  const desk = await openApp(admin, { viewport: { width: 1280, height: 800 } });
  await openTab(desk, "Organisation");
  await pressButton(desk, /^Delivered sessions/);
  // 45 + 30 + 30 + 60 + 45 + 30 + 45 = 285 minutes, of which the pair shares 30.
  await expect(getText(desk, "7 sessions · 4 h 45 min")).toBeVisible();
  await expect(getText(desk, "7 visits delivered · 1 no-show")).toBeVisible();
  await expect(getText(desk, /^In a group$/)).toHaveCount(2);
  await expectAccessible(desk, "deliveries-table");
  await chooseOption(desk, "By therapist");
  await expect(getCells(desk, "Test Therapist")).toHaveText([
    "Test Therapist",
    "7",
    "4 h 45 min",
    "4 h 15 min",
    "0",
    "0",
    "1",
    "0",
  ]);
  await chooseOption(desk, "By child");
  await expect(getCells(desk, "Child: Ada")).toHaveText([
    /^Ada/,
    "1",
    "45 min",
    "9 h 15 min",
    "0",
    "0",
    "0",
    "0",
  ]);
  await expect(getCells(desk, "Child: Cal")).toHaveText([
    /^Cal/,
    "1",
    "30 min",
    "9 h 30 min",
    "0",
    "0",
    "0",
    "0",
  ]);
  await expect(getCells(desk, "Child: Dev")).toHaveText([/^Dev/, "0", "0 min", "10 h", "0", "0", "1", "0"]);
  await expectAccessible(desk, "deliveries-by-child");

  const [download] = await Promise.all([desk.waitForEvent("download"), pressButton(desk, "Export CSV")]);
  const csv = await readFile(await download.path(), "utf8");
  expect(csv.match(/"(Delivered|No-show)",[\d.,]+/g)).toEqual([
    '"Delivered",0.75,45,0,9.25,',
    '"Delivered",0.5,30,0,9.5,',
    '"Delivered",0.5,0,0,9.5,',
    '"Delivered",1,60,0,9,',
    '"Delivered",0.75,45,0,9.25,',
    '"Delivered",0.5,30,0,9.5,',
    '"Delivered",0.75,45,0,9.25,',
    '"No-show",0,0,45,10,',
  ]);

  await goBack(desk);
  await pressButton(desk, /^Funded hours/);
  await expect(getButton(desk, /^Eli.*Used 1 h.*Left 9 h/)).toBeVisible();
  await expectAccessible(desk, "org-hours");
  await goBack(desk);
  await pressButton(desk, /^Visits/);
  await expect(getButton(desk, /^Dev.*No-show$/)).toBeVisible();
  await expectAccessible(desk, "org-visits");
});

test("a group visit gains a child once last week's session is saved, and loses a no-show", async ({
  server,
  openApp,
}) => {
  const [lastWeek, today] = [getRelativeDate(-7), getRelativeDate(0)];
  server.clock.setTime(`${today}T10:05:00Z`);
  const owner = await signUp(server);
  for (const [firstName, date] of [
    ["Ada", lastWeek],
    ["Ben", today],
    ["Cal", today],
  ]) {
    const child = await createChild(owner, { firstName });
    await createGoal(owner, child.id);
    await createAppointment(owner, child.id, owner.id, { date, repeatWeeks: 1 });
  }
  const page = await openApp(owner);
  await openTab(page, "Today");
  await pressButton(page, "1 earlier visit needs a note");
  await pressButton(page, "Write up: Ada");
  await tallyTrials(page, { Independent: 1 });
  await goBack(page);
  await expect(getButton(page, /^Ada.*Unfinished session$/)).toBeVisible();

  await pressButton(page, "Start: Ada, Ben, Cal");
  await tallyTrials(page, { Independent: 1 });
  await expectAccessible(page, "group-left-out");
  await pressButton(page, "Open Ada's session");
  await saveSessionForm(page);
  await goBack(page);
  await expect(page.getByRole("tab", { name: "Ada" })).toBeVisible();

  await goBack(page);
  await pressButton(page, /^Cal 45 min/);
  await chooseOption(page, "No-show");
  await pressButton(page, "Continue: Ada, Ben");
  await finishSession(page);
  await chooseRating(page, "Overall", 4);
  await pressButton(page, "Next: Ben");
  await chooseRating(page, "Overall", 4);
  await pressButton(page, "Save 2 sessions");

  await expect
    .poll(async () => (await listVisits(owner, lastWeek, today)).map(({ status }) => status))
    .toEqual(["delivered", "delivered", "delivered", "no-show"]);
});

test("a parent sets up a timetable and funded hours in Spanish on a small phone", async ({
  server,
  openApp,
}) => {
  test.slow();
  const today = getRelativeDate(0);
  server.clock.setTime(`${today}T08:00:00Z`);
  const { owner, child } = await createFamily(server);
  const therapist = await addMember(server, owner, child.id, {});
  await therapist.patch("/account", { displayName: "Ana Ruiz" }).expect(200);
  const page = await openApp(owner, { locale: "es-MX", viewport: { width: 320, height: 640 } });

  await openChild(page, "Robin", "Más");
  await pressButton(page, /^Agenda y horas/);
  await pressButton(page, "Añadir cita");
  await pickDateTime(page, "Hora", "16:30");
  await expectAccessible(page, "appointment-editor-es");
  await pressButton(page, "Guardar cita");
  await pressButton(page, /^Robin con Ana Ruiz/);
  await pressButton(page, "Mover esta visita");
  await pickDateTime(page, "Hora", "17:15");
  await pressButton(page, "Mover visita");
  await expect
    .poll(async () =>
      (await listVisits(therapist, today, getRelativeDate(7))).map(({ startsAt }) => startsAt.slice(11, 16)),
    )
    .toEqual(["17:15", "16:30"]);
  await expectAccessible(page, "schedule-es");
  await pressButton(page, "Ir a una fecha");
  await expectAccessible(page, "calendar-es");
  await getButton(page, /con visitas$/)
    .first()
    .click();

  await chooseOption(page, "Horas autorizadas");
  await pressButton(page, "Añadir horas");
  await getInput(page, "Nombre").fill("Plan escolar");
  await getInput(page, "Horas").fill("2,5");
  await pickDateTime(page, "Último día", getRelativeDate(27));
  await page.getByRole("checkbox", { name: "Ana Ruiz" }).click();
  await expectAccessible(page, "allowance-editor-es");
  await pressButton(page, "Guardar horas");

  await expect(
    getButton(page, /^Plan escolar.*Previstas 3 h.*Restantes 2 h 30 min.*se agotan el/),
  ).toBeVisible();
  await expectAccessible(page, "hours-es");
});

test("an admin adds an appointment, and the owner shows it to a grandparent", async ({ server, openApp }) => {
  const { admin, owner, child, org } = await createAssignedFamily(server);
  const grandparent = await addMember(server, owner, child.id, { role: "caregiver", access: "viewer" });
  await grandparent.patch("/account", { displayName: "Nana" }).expect(200);
  const today = getRelativeDate(0);

  const adminPage = await openApp(admin, { locale: "en-US" });
  await openTab(adminPage, "Organisation");
  await pressButton(adminPage, /^Visits/);
  await pressButton(adminPage, "Go to a date");
  await expect(adminPage.getByRole("dialog")).toContainText("SMTWTFS");
  await pressButton(adminPage, "Close");
  await pressButton(adminPage, "Add appointment");
  await expectAccessible(adminPage, "choose-linked-child");
  await pressButton(adminPage, /^Robin/);
  await pickDateTime(adminPage, "Time", "11:00");
  await pressButton(adminPage, "Save appointment");
  await expect(getButton(adminPage, /^Robin 45 min/)).toBeVisible();

  const page = await openApp(owner);
  await openChild(page, "Robin", "Circle");
  await pressButton(page, /Nana/);
  await page.getByRole("switch", { name: "Sees everyone's visits" }).click();
  await expect.poll(() => listVisits(grandparent, today)).toHaveLength(1);

  const grandparentPage = await openApp(grandparent);
  await openTab(grandparentPage, "Today");
  await pressButton(grandparentPage, "Week");
  await expect(getButton(grandparentPage, /^Robin with Test Therapist/)).toBeVisible();
  await expectAccessible(grandparentPage, "week");

  await pressButton(adminPage, /^Robin 45 min/);
  await owner.delete(`/children/${child.id}/org-links/${org.id}`).expect(204);
  await pressButton(adminPage, "Edit appointment");
  await expect(getText(adminPage, "This child is no longer linked")).toBeVisible();
});
