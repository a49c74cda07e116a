import type { Locator, Page } from "@playwright/test";
import { addMember, createFamily, createGoal } from "../support/api";
import { getInstantDaysAgo, logGoalValue } from "../support/progress";
import { expectAccessible } from "./support/accessibility";
import { chooseOption, getButton, getText, goBack, openChild, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { logSessionThroughForm } from "./support/logSession";

/** Starts on Child Home. */
async function openGoalDetail(page: Page, goalTitle: string) {
  await pressButton(page, "Goals");
  await page.getByRole("button", { name: goalTitle }).click();
  await expect(page.getByRole("heading", { name: goalTitle })).toBeVisible();
}

async function expectMarkerCount(page: Page, goalTitle: string, expectedCount: number) {
  const chart = page.getByRole("img", { name: `Chart of ${goalTitle}` });
  await expect(chart.locator("circle")).toHaveCount(expectedCount);
}

/** Five months of weekly gains, whose last four weeks dip a little. */
async function logLongRise(owner, goal) {
  const values = [20, 22, 28, 27, 35, 38, 37, 45, 48, 52, 51, 58, 62, 61, 68, 70, 76, 72, 75, 70];
  for (const [index, value] of values.entries())
    await logGoalValue(owner, goal, value, getInstantDaysAgo(7 * (values.length - 1 - index) + 1));
}

/** Where an SVG path or line starts, in the viewport's coordinates. */
function getStartPoint(shape: Locator) {
  return shape.evaluate((element: SVGGeometryElement) => {
    const { x, y } = element.getPointAtLength(0).matrixTransform(element.getScreenCTM());
    return { x, y };
  });
}

test("Acceptance check 3, progress formula: a value of 50 shows 50% of target", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const page = await openApp(owner);
  await openChild(page, child.firstName);

  await logSessionThroughForm(page, { values: { [goal.title]: "50" } });
  await goBack(page);
  await openGoalDetail(page, goal.title);

  await expect(getText(page, "50% of target")).toBeVisible();
  await expectAccessible(page, "goal-detail");
});

test("Acceptance check 4, trend: two entries are not enough, and three are improving", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const newerGoal = await createGoal(owner, child.id, { title: "Thread three beads" });
  await logGoalValue(owner, goal, 30, getInstantDaysAgo(21));
  await logGoalValue(owner, goal, 40, getInstantDaysAgo(10));
  await logGoalValue(owner, goal, 60, getInstantDaysAgo(0));
  await logGoalValue(owner, newerGoal, 30, getInstantDaysAgo(21));
  await logGoalValue(owner, newerGoal, 40, getInstantDaysAgo(10));
  const page = await openApp(owner);
  await openChild(page, child.firstName);

  await openGoalDetail(page, goal.title);
  await expect(getText(page, "Improving · too early to be sure")).toBeVisible();

  await goBack(page);
  await page.getByRole("button", { name: newerGoal.title }).click();
  await expect(getText(page, "Not enough data")).toBeVisible();
});

test("offline, an unsent entry is in the list, the chart and the latest percent", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  await logGoalValue(owner, goal, 30, getInstantDaysAgo(3));
  const page = await openApp(owner);
  await openChild(page, child.firstName, "Progress");
  await expectMarkerCount(page, goal.title, 1);
  await goBack(page);

  await page.context().setOffline(true);
  await logSessionThroughForm(page, { values: { [goal.title]: "65" } });
  await goBack(page);
  await openGoalDetail(page, goal.title);

  await expect(getText(page, "75% of target")).toBeVisible();
  await expectMarkerCount(page, goal.title, 2);
  await expect(getButton(page, /65%.*Pending/)).toBeVisible();
});

test("a goal at target is achieved, archived and made active only by choice", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  for (const [index, value] of [85, 70, 80].entries())
    await logGoalValue(owner, goal, value, getInstantDaysAgo(9 - 3 * index));
  const page = await openApp(owner);
  await openChild(page, child.firstName);
  await openGoalDetail(page, goal.title);
  await expect(getText(page, "2 of the last 3 sessions were at target.")).toBeVisible();
  await expectAccessible(page, "goal-detail-at-target");

  await pressButton(page, "Mark as achieved");
  await expect(getText(page, /^Achieved$/)).toBeVisible();

  await pressButton(page, "Archive goal");
  await pressButton(page, "Archive");
  await expect(getText(page, /^Archived$/)).toBeVisible();

  await pressButton(page, "Make active again");
  await expect(getButton(page, "Mark as achieved")).toBeVisible();
});

test("a viewer is offered no change on Goal Detail", async ({ server, openApp }) => {
  const { owner, child, goal } = await createFamily(server);
  await logGoalValue(owner, goal, 80, getInstantDaysAgo(1));
  const page = await openApp(await addMember(server, owner, child.id, { access: "viewer" }));
  await openChild(page, child.firstName);

  await openGoalDetail(page, goal.title);

  await expect(getText(page, "Target reached")).toBeVisible();
  await expect(getButton(page, /Edit goal|Mark as achieved|Archive goal|Log session/)).toHaveCount(0);
});

test("Progress has the area table and a chart that follows the chosen window", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  for (const [daysAgo, value] of [
    [200, 25],
    [60, 40],
    [5, 50],
  ])
    await logGoalValue(owner, goal, value, getInstantDaysAgo(daysAgo));
  const page = await openApp(owner);

  await openChild(page, child.firstName, "Progress");

  await expect(page.getByRole("group", { name: "(Motor): Active 1, Achieved 0, Average 50%" })).toBeVisible();
  await chooseOption(page, "4 weeks");
  await expectMarkerCount(page, goal.title, 1);
  await chooseOption(page, "3 months");
  await expectMarkerCount(page, goal.title, 2);
  await chooseOption(page, "All time");
  await expectMarkerCount(page, goal.title, 3);
  await expectAccessible(page, "progress");
  await pressButton(page, "How to read this");
  await expectAccessible(page, "progress-guide");
});

test("a long rise opens on all time, keeps a chosen window, and is not headlined by a dip", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  await logLongRise(owner, goal);
  const page = await openApp(owner);
  await openChild(page, child.firstName, "Progress");
  await expect(page.getByRole("radio", { name: "All time" })).toBeChecked();

  await chooseOption(page, "4 weeks");
  await page.getByRole("button", { name: goal.title }).click();

  await expect(page.getByRole("heading", { name: goal.title })).toBeVisible();
  await expect(page.getByRole("radio", { name: "4 weeks" })).toBeChecked();
  await expect(getText(page, /^(Improving|Declining|From about)/)).toHaveText([
    "Improving",
    /^From about/,
    "Declining · too early to be sure",
  ]);
});

test("a point at target lies on the target line, and a tap near it opens its session", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  await logGoalValue(owner, goal, 80, getInstantDaysAgo(15), { whatHappened: "Built a tall tower." });
  await logGoalValue(owner, goal, 40, getInstantDaysAgo(5));
  const page = await openApp(owner, { hasTouch: true });
  await openChild(page, child.firstName);
  await openGoalDetail(page, goal.title);

  const point = await getStartPoint(page.getByRole("img").locator('path[fill="none"][d^="M"]'));
  const targetLineStart = await getStartPoint(page.locator('line[stroke-width="1.5"]'));
  expect(point.y).toBeCloseTo(targetLineStart.y, 0);
  const markerRadius = 4;
  expect(await page.getByTestId("chart-series").locator("circle").first().boundingBox()).toMatchObject({
    x: expect.closeTo(point.x - markerRadius, 0),
    y: expect.closeTo(point.y - markerRadius, 0),
  });

  await page.touchscreen.tap(point.x + 14, point.y + 14);
  await expect(getText(page, "Built a tall tower.")).toBeVisible();
});
