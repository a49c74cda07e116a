import { BUNDLED_CARE_AREAS } from "@inchstones/core";
import { renderPackHtml } from "../../mobile/src/features/pack/packHtml";
import { renderPackText } from "../../mobile/src/features/pack/packText";
import { formatDate } from "../../mobile/src/format/dates";
import { runInLanguage, setLocale, t } from "../../mobile/src/i18n";
import { buildReviewDocument } from "../../mobile/src/screens/savedReviews/reviewDocument";
import { buildGoal, buildPoints, calculateProgress } from "../support/progress";

setLocale("en-GB");

const goal = buildGoal();
const progress = calculateProgress(goal, buildPoints([30, 40, 65]));
const COMMENT = {
  kind: "goal",
  goalId: goal.id,
  body: "Steadier",
  authorName: "Sam",
  profession: "Physiotherapist",
};

function buildDocument(overrides = {}) {
  const review = {
    from: "2026-03-01",
    to: "2026-03-31",
    child: { firstName: "Robin", dob: "2021-05-04" },
    goals: [{ goal, progress }],
    comments: [COMMENT],
    areaKeys: [],
    team: [],
    sessionTime: [],
    allowances: [],
    wins: [],
    changes: [],
    flaggedGoalIds: [],
    ...overrides,
  };
  return buildReviewDocument(review, BUNDLED_CARE_AREAS, "UTC");
}

function getGoalRow({ summarySections }) {
  return summarySections.find(({ title }) => title === "Goals at a glance").tables[0].rows[0];
}

test.each([renderPackHtml, renderPackText])(
  "%p gives the birth date, signed comments and the flag",
  (renderPack) => {
    const output = renderPack(buildDocument({ isFlagged: true, flaggedGoalIds: [goal.id] }));

    expect(output).toMatch(
      /Born 4 May 2021[^]*marked as an error[^]*Data since corrected[^]*Sam, Physiotherapist[^]*Steadier/,
    );
  },
);

test("a review that was issued before its period ended says where its figures stop", () => {
  const { warnings } = buildDocument({ issuedAt: "2026-03-20T10:00:00Z" });

  expect(warnings).toEqual([expect.stringContaining("up to 20 Mar 2026")]);
});

describe("a running total", () => {
  const totalGoal = buildGoal({ measureType: "count", countBasis: "total", baseline: 0, target: 9 });
  const totalProgress = calculateProgress(totalGoal, buildPoints([3, 1, 1]));
  const getRowValues = (overall) =>
    getGoalRow(buildDocument({ goals: [{ goal: totalGoal, progress: { ...totalProgress, overall } }] }))
      .values;

  test("starts at its amount before the first entry", () => {
    expect(getRowValues(totalProgress.overall)).toEqual(["0", "5", "9"]);
  });

  test("that was issued with medians keeps its first and last points", () => {
    expect(getRowValues({ ...totalProgress.overall, startValue: 3.5, currentValue: 4.5 })).toEqual([
      "3",
      "5",
      "9",
    ]);
  });
});

test("a rising trend that is not clear is not called progress", () => {
  const overall = { ...progress.overall, trend: "improving", verdict: "no-clear-change" };

  expect(getGoalRow(buildDocument({ goals: [{ goal, progress: { ...progress, overall } }] })).detail).toBe(
    "No clear change",
  );
});

test("a single entry is not also the start", () => {
  const goals = [{ goal, progress: calculateProgress(goal, buildPoints([65])) }];

  expect(getGoalRow(buildDocument({ goals })).values).toEqual(["–", "65%", "80%"]);
});

test("a partial copy does not claim that no sessions were logged", () => {
  expect(renderPackText(buildDocument())).toContain("No sessions were logged");
  expect(renderPackText(buildDocument({ isPartial: true }))).not.toContain("No sessions were logged");
});

test("a former member is named in the document's language", () => {
  const comments = [{ ...COMMENT, authorName: "Former member", profession: "" }];

  expect(runInLanguage("es", () => renderPackText(buildDocument({ comments })))).toContain(
    "Antiguo miembro\nSteadier",
  );
});

test("the app's language returns after a document in another one fails", () => {
  expect(() => runInLanguage("es", () => buildDocument({ child: null }))).toThrow();

  expect([t("review.print"), formatDate("2026-01-05")]).toEqual(["Print", "5 Jan 2026"]);
});
