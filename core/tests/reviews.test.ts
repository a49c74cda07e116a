import { findNextReviewPeriod } from "../src";

const TODAY = "2026-06-15";
const ISSUED = { to: "2026-02-28", status: "issued" as const, areaKeys: [] };

describe("the next review's period", () => {
  test("starts the day after the last issued one", () => {
    const reviews = [{ ...ISSUED, to: "2025-11-30" }, ISSUED];

    expect(findNextReviewPeriod(reviews, [], TODAY)).toEqual({ from: "2026-03-01", to: TODAY });
  });

  test.each(["draft", "withdrawn"] as const)("ignores a review that is %s", (status) => {
    expect(findNextReviewPeriod([{ ...ISSUED, status }], [], TODAY)).toBeUndefined();
  });

  test.each([
    [["motor"], "2026-05-01"],
    [["motor", "sensory"], "2026-03-01"],
    [[], "2026-03-01"],
  ])("for the areas %j follows only a review that covered them all", (areaKeys, from) => {
    const reviews = [ISSUED, { ...ISSUED, to: "2026-04-30", areaKeys: ["motor"] }];

    expect(findNextReviewPeriod(reviews, areaKeys, TODAY)?.from).toBe(from);
  });

  test("never ends before it starts", () => {
    expect(findNextReviewPeriod([ISSUED], [], ISSUED.to)).toEqual({ from: "2026-03-01", to: "2026-03-01" });
  });
});
