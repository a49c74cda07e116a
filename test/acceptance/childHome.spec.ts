import { createSampleData } from "../../dev/sample";
import { SAMPLE_PASSWORD } from "../../dev/sample/content";
import { getSampleEmail } from "../../dev/sample/people";
import { addMember, buildEntry, createFamily, createGoal, logSession, readMailedCode } from "../support/api";
import { expectAccessible } from "./support/accessibility";
import { getButton, getText, openChild, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test.describe("the sample parent", () => {
  // One worker creates the sample data once.
  test.describe.configure({ mode: "default" });
  const parent = { email: getSampleEmail("parent"), password: SAMPLE_PASSWORD };

  test.beforeAll(async ({ server }) => {
    test.slow();
    await createSampleData({
      apiUrl: server.url,
      takeMailedCode: (email) => readMailedCode(server, email),
      setServerTime: (time) => server.clock.setTime(time.toJSDate()),
    });
    server.clock.resetTime();
  });

  test("sees three goals and every main link without scrolling", async ({ openApp }) => {
    const page = await openApp(parent, { viewport: { width: 390, height: 844 } });

    await openChild(page, "Maya");

    const readings = [
      /Follows a two-step instruction.*in the last few sessions/,
      /Uses two-word phrases.*Improving.*From about 3 to 12 phrases since/,
      /Puts on her coat.*Improving/,
    ];
    await expect(getButton(page, /Puts on her coat/)).toBeVisible();
    await expectAccessible(page, "sample-home");
    for (const name of [...readings, "Goals", "Sessions", "Progress", "Board", "Circle", "Log session"])
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  });

  test("asks about a recent drop without naming the goal to the whole circle", async ({ openApp }) => {
    const page = await openApp(parent);
    await openChild(page, "Maya");

    await getButton(page, "Ask the team").first().click();

    await expect(page.getByRole("textbox")).toHaveValue("Has anyone noticed a change in Maya lately?");
  });

  test("starts a goal from an example in Spanish on a small phone", async ({ openApp }) => {
    const page = await openApp(parent, { locale: "es-MX", viewport: { width: 320, height: 640 } });
    await openChild(page, "Maya");
    await expect(getText(page, "Las últimas sesiones han costado más.")).toBeVisible();
    await expectAccessible(page, "sample-home-es");
    await pressButton(page, "Objetivos");
    await expectAccessible(page, "sample-goals-es");

    await pressButton(page, "Añadir objetivo");
    await page.getByRole("radio").first().click();
    await pressButton(page, "Empezar con un ejemplo");
    await pressButton(page, /Pide lo que quiere/);

    await expectAccessible(page, "goal-editor-es");
    await pressButton(page, /Por sesión · peticiones/);
    await expect(page.getByRole("textbox", { name: "Qué se cuenta" })).toHaveValue("peticiones");
  });
});

test("a behaviour to reduce is not offered as home practice", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const goal = await createGoal(owner, child.id, {
    title: "Hitting",
    measureType: "count",
    baseline: 6,
    target: 0,
  });
  const therapist = await addMember(server, owner, child.id);
  await logSession(therapist, child.id, {
    nextSteps: "Offer a break early.",
    entries: [buildEntry(goal.id, 4)],
  });
  const page = await openApp(owner);

  await openChild(page, "Robin");

  await expect(getText(page, "Offer a break early.")).toBeVisible();
  await expect(getButton(page, /Log a home session/)).toBeHidden();
});
