import { readContent, summarizeContent } from "./support/sheets";

const FIRST_DAYS = ["2025-11-01 Words 1", "2026-01-01 Words 2"];
const AMBIGUOUS_SHEET = "Date,Words\nNov-25,1\nJan-26,2";

test.each([
  "Month,Words\nNov 2025,1\nJan 2026,2",
  "Robin\nMade up\nFecha,Words\nnoviembre de 2025,1\nene. 2026,2",
  "Date,Words\n2025-11,1\n2026-01,2",
  "Date,Words\n11/2025,1\n1/2026,2",
  "Goal,November 2025,January 2026\nWords,1,2",
])("dates the months of %j on their first day, if the user says so", async (text) => {
  expect(await summarizeContent(text, { months: "first-day" })).toEqual(FIRST_DAYS);
});

test("asks before it gives a month a day", async () => {
  expect(await summarizeContent("Date,Words\n2026-03-04,3\nJan 2026,2")).toEqual([
    "2026-03-04 Words 3",
    "problem 3 Date",
    "question months",
  ]);
});

test("names the cause when a month is left out", async () => {
  const { problems } = await readContent("Date,Words\nJan 2026,2", { months: "skip" });

  expect(problems[0].message).toBe("“Jan 2026” is a month without a day, so its results are left out.");
});

test("asks whether the number after a month is a day or a year", async () => {
  expect(await summarizeContent(AMBIGUOUS_SHEET, { year: "2024" })).toEqual(["question monthNumber"]);
});

test("reads the number after a month as a year, if the user says so", async () => {
  expect(await summarizeContent(AMBIGUOUS_SHEET, { monthNumber: "year", months: "first-day" })).toEqual(
    FIRST_DAYS,
  );
});

test("reads the number after a month as a day, if the user says so", async () => {
  expect(await summarizeContent(AMBIGUOUS_SHEET, { monthNumber: "day", year: "2024" })).toEqual([
    "2024-11-25 Words 1",
    "2025-01-26 Words 2",
  ]);
});

test.each(["Nov-4", "Nov-30"])("%s shows that the number after a month is a day", async (cell) => {
  expect(await summarizeContent(`Date,Words\nNov-25,1\n${cell},2`)).toEqual(["question year"]);
});

test("months above tables of numbered sessions are titles", async () => {
  const { questions } = await readContent("March 2026\nSession,Words\n1,3\nApril 2026\nSession,Words\n2,5");

  expect(questions.map(({ code }) => code)).toEqual(["part", "firstDate", "lastDate"]);
});
