import fc from "fast-check";
import { DateTime } from "luxon";
import { formatIsoDate, parseCellDate } from "../src/sheets/cellDates";
import { parseCellValue } from "../src/sheets/cellValues";
import { listPossibleOrders, listYearOffsets } from "../src/sheets/dateRules";
import { findHeaderUnit } from "../src/sheets/labels";

const OPTIONS = { seed: 20_270_109, numRuns: 200 };
const dateArbitrary = fc.nat(3650).map((days) => DateTime.utc(2017).plus({ days }));

test.each([
  ["0", 0],
  ["80%", 80],
  ["12,345 %", 12.345],
  ["8/10", 80],
  ["8 out of 10", 80],
  ["8/10 (80%)", 80],
  ["2,5", 2.5],
  ["1,234.5", 1234.5],
  ["+1", 1],
  ["−2", -2],
  ["٨٠", 80],
  ["5 min", 300],
  ["1,5 h", 5400],
  ["1m 30s", 90],
  ["0:01:30", 90],
])("%s is %d", (cell, value) => {
  expect(parseCellValue(cell)).toMatchObject({ value });
});

test.each(["", "N/A", "#N/A", "Absent", "ausente", "—"])("%j is no entry", (cell) => {
  expect(parseCellValue(cell)).toEqual({ kind: "none" });
});

test.each(["3-4", "<5", "1O", "5k", "0/0", "12/10", "1½", "#DIV/0!", "80%?", "3, 4", "2026-03-04"])(
  "%s is unreadable",
  (cell) => {
    expect(parseCellValue(cell)).toEqual({ kind: "unreadable" });
  },
);

test.each([
  ["Sitting (min)", "minutes"],
  ["Latency (s)", "seconds"],
  ["% correct", "percent"],
  ["Hits per hour", undefined],
  ["Sits for 5 minutes", undefined],
  ["Robin's second try", undefined],
])("the unit of the header %s is %s", (header, unit) => {
  expect(findHeaderUnit(header)).toBe(unit);
});

test.each([
  "yyyy-MM-dd",
  "yyyy/M/d HH:mm",
  "yyyyMMdd",
  "d-MMM-yy",
  "MMMM d, yyyy",
  "ccc d MMM yyyy",
  "cccc, d 'de' MMMM 'de' yyyy",
])("any date written as %s has one reading, in either language", (format) => {
  const property = fc.property(dateArbitrary, fc.constantFrom("en", "es"), (date, locale) => {
    const { readings } = parseCellDate(date.toFormat(format, { locale }), true)!;
    expect(new Set(Object.values(readings).map(formatIsoDate))).toEqual(new Set([date.toISODate()]));
  });
  fc.assert(property, OPTIONS);
});

test.each(["d/M/yy", "M/d/yy", "dd.MM.yyyy", "MM-dd-yyyy"])(
  "dates written as %s are read correctly unless there is a question",
  (format) => {
    const property = fc.property(fc.array(dateArbitrary, { minLength: 1, maxLength: 4 }), (dates) => {
      const cellDates = dates.map((date) => parseCellDate(date.toFormat(format))!);
      const readings = listPossibleOrders(cellDates).map((order) =>
        cellDates.map((date) => formatIsoDate(date.readings[order]!)),
      );
      expect(readings).toContainEqual(dates.map((date) => date.toISODate()));
    });
    fc.assert(property, OPTIONS);
  },
);

test("the years of sorted dates follow from the first, in either direction", () => {
  const property = fc.property(
    dateArbitrary,
    fc.array(fc.nat(150), { maxLength: 20 }),
    fc.constantFrom(1, -1),
    (first, gaps, direction) => {
      const dates = [first];
      for (const gap of gaps) dates.push(dates.at(-1)!.plus({ days: gap * direction }));
      expect(listYearOffsets([dates])).toEqual([dates.map(({ year }) => year - first.year)]);
    },
  );
  fc.assert(property, OPTIONS);
});
