import { countBasisSchema, episodeSummarySchema, measureTypeSchema } from "@inchstones/core";
import {
  buildCopiedValues,
  buildDefaultValues,
  goalFormSchema,
  listSaveConfirmations,
  parseScale,
} from "../../mobile/src/features/goals/goalForm";
import { listExampleGoals } from "../../mobile/src/screens/goals/exampleGoals";
import { buildGoal } from "../support/progress";

test("a target outside its measure's range gives no scale to describe", () => {
  const values = { measureType: "percent", baseline: "20" } as const;

  expect(parseScale({ ...values, target: "100" })).toMatchObject({ baseline: 20, target: 100 });
  expect(parseScale({ ...values, target: "180" })).toBeNull();
});

const LEVELS = { baseline: "1", target: "2" };

test("every example saves once it has a baseline and a target", () => {
  for (const example of listExampleGoals())
    expect(goalFormSchema.safeParse({ ...example, ...LEVELS }).error).toBeUndefined();
});

test.each(measureTypeSchema.options)("no option that a %s goal hides stops it from saving", (measureType) => {
  const values = {
    ...buildDefaultValues(undefined, "motor"),
    ...LEVELS,
    measureType,
    title: "Stack five blocks",
    ratingLabels: ["a", "b", "c", "d", "e"],
    allowedHelp: "cues",
    countsDistinct: true,
    steps: ["Pick one up"],
    successRule: { sessions: 3, minTrials: 10, days: 2, weeks: 2, withinDays: 7 },
  };
  for (const countBasis of countBasisSchema.options) {
    for (const episodeSummary of episodeSummarySchema.options)
      expect(goalFormSchema.safeParse({ ...values, countBasis, episodeSummary }).error).toBeUndefined();
  }
});

test("a rule asks for no more observed steps than the goal has", () => {
  const values = {
    ...buildDefaultValues(undefined, "motor"),
    ...LEVELS,
    title: "Washes hands",
    measureType: "steps",
    steps: ["Soap", "Rinse"],
    successRule: { sessions: 3, minTrials: 5 },
  };

  expect(goalFormSchema.parse(values).successRule).toEqual({ sessions: 3, minTrials: 2 });
});

test.each([
  ["yesterday", "2026-03-01", null, 1],
  ["today in the child's zone", "2026-03-02", null, 0],
  ["a past one that is unchanged", "2026-03-01", "2026-03-01", 0],
])(
  "a target date of %s (%s, stored as %s) is questioned %i times",
  (_name, targetDate, storedDate, expected) => {
    const clock = { now: new Date("2026-03-03T02:00:00Z"), timeZone: "America/Chicago" };

    expect(
      listSaveConfirmations(buildGoal({ targetDate }), buildGoal({ targetDate: storedDate }), clock),
    ).toHaveLength(expected);
  },
);

describe("a copied goal", () => {
  const terms = { allowedHelp: "cues", target: 90, successRule: { sessions: 3 }, targetDate: "2027-06-01" };
  const values = buildCopiedValues(buildGoal(terms));

  test("keeps its help, target, rule and date", () => {
    expect(goalFormSchema.parse({ ...values, baseline: 10 })).toMatchObject(terms);
  });

  test("needs its own baseline", () => {
    expect(goalFormSchema.safeParse(values).error.issues).toMatchObject([{ path: ["baseline"] }]);
  });
});
