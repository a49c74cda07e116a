import { findNextReviewPeriod } from "../src";

const TODAY = "2026-06-15";
const ISSUED = { to: "2026-02-28", status: "issued" as const, areaKeys: [] };

describe("the next review's period", () => {
  test("starts the day after the last issued one", () => {
    const reviews = [{ ...ISSUED, to: "2025-11-30" }, ISSUED];

    expect(findNextReviewPeriod(reviews, [], TODAY, "UTC")).toEqual({ from: "2026-03-01", to: TODAY });
  });

  test.each(["draft", "withdrawn"] as const)("ignores a review that is %s", (status) => {
    expect(findNextReviewPeriod([{ ...ISSUED, status }], [], TODAY, "UTC")).toBeUndefined();
  });

  test.each([
    [["motor"], "2026-05-01"],
    [["motor", "sensory"], "2026-03-01"],
    [[], "2026-03-01"],
  ])("for the areas %j follows only a review that covered them all", (areaKeys, from) => {
    const reviews = [ISSUED, { ...ISSUED, to: "2026-04-30", areaKeys: ["motor"] }];

    expect(findNextReviewPeriod(reviews, areaKeys, TODAY, "UTC")?.from).toBe(from);
  });

  test("takes in the days that were still ahead when the last one was issued", () => {
    const reviews = [{ ...ISSUED, issuedAt: "2026-02-10T23:00:00Z" }];

    expect(findNextReviewPeriod(reviews, [], TODAY, "Asia/Tokyo")?.from).toBe("2026-02-12");
  });

  test("never ends before it starts", () => {
    expect(findNextReviewPeriod([ISSUED], [], ISSUED.to, "UTC")).toEqual({
      from: "2026-03-01",
      to: "2026-03-01",
    });
  });
});
