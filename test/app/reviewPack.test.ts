import { BUNDLED_CARE_AREAS } from "@inchstones/core";
import fc from "fast-check";
import { Settings } from "luxon";
import { renderPackHtml } from "../../mobile/src/features/pack/packHtml";
import { renderPackText } from "../../mobile/src/features/pack/packText";
import { buildReviewPack } from "../../mobile/src/features/pack/reviewPack";
import { buildGoal, buildPoints, calculateProgress } from "../support/progress";

Settings.defaultLocale = "en-GB";

function buildTrackedGoal(overrides = {}, values = [30, 40, 65]) {
  const goal = buildGoal(overrides);
  return { goal, progress: calculateProgress(goal, buildPoints(values)) };
}

function buildPack(reviewOverrides, firstName = "Robin") {
  const period = { from: "2026-03-01", to: "2026-03-31" };
  return buildReviewPack({
    review: { period, goals: [], sessionTime: [], nextSteps: [], wins: [], changes: [], ...reviewOverrides },
    child: { firstName, timeZone: "UTC" },
    areas: BUNDLED_CARE_AREAS,
    areasLabel: "All areas",
  });
}

function findSection(pack, title) {
  return [...pack.openingSections, ...pack.closingSections].find((section) => section.title === title);
}

const SESSION_TIME = [
  { authorKey: "user-1", authorName: "Sam", locationType: "clinic", sessionCount: 2, minutes: 90 },
  { authorKey: "user-1", authorName: "Sam", locationType: "home", sessionCount: 1, minutes: 45 },
  { authorKey: "user-2", authorName: "Sam", locationType: "home", sessionCount: 4, minutes: 60 },
];

test("the print and the text give the same numbers", () => {
  const pack = buildPack({ goals: [buildTrackedGoal()], sessionTime: SESSION_TIME });
  const listNumbers = (text) => text.match(/\d+(\.\d+)?/g).sort();

  const printedText = renderPackHtml(pack).replace(/<(style|svg)[^]*?<\/\1>|<[^>]*>|&#\d+;/g, " ");

  expect(listNumbers(printedText)).toEqual(listNumbers(renderPackText(pack)));
});

test("a clear rise is headlined as start against now", () => {
  const pack = buildPack({ goals: [buildTrackedGoal({}, [20, 20, 20, 35, 45, 55, 70, 70, 70])] });

  expect(pack.goals[0].headline).toMatch(/^From about 20% to 70% since March/);
});

test("one good day at the end does not become the headline", () => {
  const pack = buildPack({ goals: [buildTrackedGoal({}, [30, 30, 30, 30, 30, 30, 30, 90])] });

  expect(pack.goals[0]).toMatchObject({
    headline: expect.stringMatching(/^About 30%, with no clear change/),
    sentence: expect.stringMatching(/^The period began at about 30% and ended at about 30%/),
  });
});

test("a recent drop comes before the headline in the print and the text", () => {
  const pack = buildPack({ goals: [buildTrackedGoal({}, [...Array(12).fill(80), 30, 30, 30, 30])] });

  for (const output of [renderPackHtml(pack), renderPackText(pack)]) {
    expect(output.split(pack.goals[0].headline)[0]).toContain(
      "The last few sessions of this period were harder",
    );
  }
});

test("two people with the same name keep their own hours", () => {
  const [authorTable] = findSection(
    buildPack({ sessionTime: SESSION_TIME }),
    "Hours by person and place",
  ).tables;

  expect(authorTable.rows).toEqual([
    {
      label: "Sam",
      detail: "Clinic 1\u00a0h 30\u00a0min, Home 45\u00a0min",
      values: ["3", "2\u00a0h 15\u00a0min"],
    },
    { label: "Sam", detail: "Home 1\u00a0h", values: ["4", "1\u00a0h"] },
  ]);
});

test("hours are summed by location and in total", () => {
  const [, locationTable] = findSection(
    buildPack({ sessionTime: SESSION_TIME }),
    "Hours by person and place",
  ).tables;

  expect(locationTable.rows).toEqual([
    { label: "Clinic", values: ["2", "1\u00a0h 30\u00a0min"] },
    { label: "Home", values: ["5", "1\u00a0h 45\u00a0min"] },
    { label: "Total", values: ["7", "3\u00a0h 15\u00a0min"] },
  ]);
});

test("only goals achieved within the period are listed as achieved", () => {
  const goals = ["2026-02-28", "2026-03-31", "2026-04-01"].map((date) =>
    buildTrackedGoal({ status: "achieved", achievedAt: `${date}T12:00:00.000Z` }),
  );

  expect(findSection(buildPack({ goals }), "Goals achieved").paragraphs).toMatchObject([
    { text: "Achieved on 31 Mar 2026." },
  ]);
});

test("the goals of inactive areas are averaged together under Other", () => {
  const goals = [
    buildTrackedGoal({ areaKey: "feeding" }, [80]),
    buildTrackedGoal({ areaKey: "sleep" }, [50]),
  ];

  expect(findSection(buildPack({ goals }), "By area").tables[0].rows).toEqual([
    { label: "Other", values: ["2", "0", "75%"] },
  ]);
});

test("no typed text changes the markup of the printed page", () => {
  function listMarkupDelimiters(text) {
    const review = {
      goals: [buildTrackedGoal({ title: text, measureType: "count", unit: text })],
      sessionTime: [{ ...SESSION_TIME[0], authorName: text }],
      nextSteps: [{ authorName: text, startedAt: "2026-03-02T10:00:00.000Z", nextSteps: text }],
    };
    return renderPackHtml(buildPack(review, text)).match(/[<>"']|&(?!#\d+;)/g);
  }
  const markupText = fc.string({
    unit: fc.constantFrom("<b>", "</svg>", '"', "'", "&amp;", "x"),
    minLength: 1,
  });
  const expected = listMarkupDelimiters("plain");

  fc.assert(
    fc.property(markupText, (text) => {
      expect(listMarkupDelimiters(text)).toEqual(expected);
    }),
    { seed: 7, numRuns: 30 },
  );
});

test("two former members keep their own hours", () => {
  const sessionTime = SESSION_TIME.map((total) => ({
    ...total,
    authorId: null,
    authorName: "Former member",
  }));

  const [authorTable] = findSection(buildPack({ sessionTime }), "Hours by person and place").tables;

  expect(authorTable.rows.map(({ label }) => label)).toEqual(["Former member", "Former member"]);
});

test("a goal that was achieved and then archived is counted as achieved", () => {
  const goals = [buildTrackedGoal({ status: "archived", achievedAt: "2026-03-20T10:00:00.000Z" })];

  const [areaTable] = findSection(buildPack({ goals }), "By area").tables;

  expect(areaTable.rows).toMatchObject([{ values: ["0", "1", "75%"] }]);
});

describe("a noted change", () => {
  function buildPackWithChange(occurredAt: string, goalOverrides = {}) {
    const { goal, progress } = buildTrackedGoal(goalOverrides);
    const comparison = { before: { value: 30, entryCount: 3 }, after: { value: 60, entryCount: 4 } };
    const changeMarks = [{ noteId: "note-1", occurredAt, label: "New <school>", comparison }];
    return buildPack({ goals: [{ goal, progress: { ...progress, changeMarks } }] });
  }

  test("labels a line of the printed chart, as text", () => {
    expect(renderPackHtml(buildPackWithChange("2026-03-10T12:00:00Z"))).toContain(
      ">New &#60;school&#62;</text>",
    );
  });

  test.each([renderPackHtml, renderPackText])("is compared without claiming a cause by %p", (renderPack) => {
    expect(renderPack(buildPackWithChange("2026-03-10T12:00:00Z"))).toMatch(
      /Typically 30% in the 3 entries before, and 60% in the 4 after[^]*not a cause/,
    );
  });

  test("has no caption if it lies outside the chart", () => {
    expect(renderPackText(buildPackWithChange("2025-03-10T12:00:00Z"))).not.toContain("New <school>");
  });

  test("is not compared for a running total", () => {
    const pack = buildPackWithChange("2026-03-10T12:00:00Z", { measureType: "count", countBasis: "total" });
    expect(renderPackText(pack)).not.toContain("entries before");
  });
});
