import { compareAroundChange, DAY_MS, getDefaultAudience } from "@inchstones/core";
import { median } from "es-toolkit";
import fc from "fast-check";
import { buildEntrySeries } from "../../test/support/entrySeries";

test.each([
  ["win", [], { audience: "circle", areaKey: null }],
  ["change", [], { audience: "parents", areaKey: null }],
  ["incident", [], { audience: "area", areaKey: "behavioural" }],
  ["incident", ["motor"], { audience: "area", areaKey: "motor" }],
])("a %s by a member with the areas %j starts as %j", (kind, areaScope, expected) => {
  const grant = { role: "therapist", access: "contributor", status: "active", areaScope };
  expect(getDefaultAudience(kind, grant)).toEqual(expected);
});

test("a comparison takes the medians of 3 to 10 nearest entries, within 90 days and the neighbouring changes", () => {
  const entryArbitrary = fc.record({ day: fc.integer({ min: -120, max: 120 }), value: fc.nat(100) });
  const entriesArbitrary = fc.array(entryArbitrary, { maxLength: 80, size: "max" });
  fc.assert(
    fc.property(entriesArbitrary, fc.nat(150), fc.nat(150), (entries, daysSincePrevious, daysToNext) => {
      entries.sort((a, b) => a.day - b.day);
      const series = buildEntrySeries(
        entries.map(({ day, value }) => ({ startedAt: new Date(day * DAY_MS).toISOString(), value })),
      );
      const before = entries
        .filter(({ day }) => day < 0 && day >= -Math.min(90, daysSincePrevious))
        .slice(-10);
      const after = entries.filter(({ day }) => day >= 0 && day < Math.min(90, daysToNext)).slice(0, 10);
      const summarizeSide = (side) => ({
        value: median(side.map(({ value }) => value)),
        entryCount: side.length,
      });

      expect(
        compareAroundChange(series, {
          previousMs: -daysSincePrevious * DAY_MS,
          changeMs: 0,
          nextMs: daysToNext * DAY_MS,
        }),
      ).toEqual(
        before.length < 3 || after.length < 3
          ? null
          : { before: summarizeSide(before), after: summarizeSide(after) },
      );
    }),
    { seed: 1 },
  );
});
