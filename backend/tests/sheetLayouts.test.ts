import { LIMITS } from "@inchstones/core";
import { stringify } from "csv-stringify/sync";
import fc from "fast-check";
import iconv from "iconv-lite";
import { readContent, summarizeContent } from "./support/sheets";

const WORDS = ["2026-03-04 Words 3", "2026-03-15 Words 5"];
const WORDS_AND_STEPS = ["2026-03-04 Words 3", "2026-03-04 Steps 7", "2026-03-15 Words 5"];

test.each([
  ["a column per goal", "Date,Words,Steps\n2026-03-04,3,7\n2026-03-15,5,"],
  ["a row per entry", "Date,Goal,Score\n2026-03-04,Words,3\n2026-03-04,Steps,7\n2026-03-15,words,5"],
  [
    "an unfamiliar goal header",
    "When,Thing,Result\n2026-03-04,Words,3\n2026-03-04,Steps,7\n2026-03-15,Words,5",
  ],
  ["dates across the top", "Goal,4 Mar 2026,15 Mar 2026\nWords,3,5\nSteps,7"],
  [
    "titles and empty rows",
    "Robin, 2026\nDOB:,2/1/2020\n\nDate,Words,Steps\n\n2026-03-04,3,7\n,,\n2026-03-15,5",
  ],
  ["the date in a later column", ",Session,Words,Date,Steps\n,1,3,2026-03-04,7\n,2,5,2026-03-15,absent"],
  ["the newest first", "Date,Words,Steps\n3/15/26,5,N/A\n3/4/26,3,7"],
  ["a row of units", "Date,Words,Steps\n,count,count\n2026-03-04,3,7\n2026-03-15,5"],
  ["a remark between rows", "Date,Words,Steps\n2026-03-04,3,7\nPlay date\0\n2026-03-15,5"],
  ["semicolons", "Fecha;Words;Steps\n04.03.2026;3,0;7,0\n15.03.2026;5,0;-"],
  ["pasted cells", "Date\tWords\tSteps\r\nMarch 4, 2026\t3\t7\r\nMarch 15, 2026\t5\t\r\n"],
  [
    "pasted notes that start with a quotation",
    'Date\tWords\tSteps\tNotes\n2026-03-04\t3\t7\t"more" twice\n2026-03-15\t5\t\t"up"',
  ],
  ["a date in three columns", "Year,Month,Day,Words,Steps\n2026,3,4,3,7\n2026,March,15,5"],
  ["mixed line endings", 'Date,Words,Steps\r2026-03-04,3,"7"\r\n2026-03-15,5\n'],
  ["a repeated header in another order", "Date,Words,Steps\n2026-03-04,3,7\nDate,Steps,Words\n2026-03-15,,5"],
  ["tables side by side", "Date,Words,,Date,Steps\n2026-03-04,3,,2026-03-04,7\n2026-03-15,5"],
  [
    "times and notes",
    "Date,Time,Words,Steps,Notes\n2026-03-04,09:30,3,7,Tired\n2026-03-15,14:00,5,,2 breaks",
  ],
])("reads a sheet with %s", async (_, text) => {
  expect(await summarizeContent(text)).toEqual(WORDS_AND_STEPS);
});

test.each([
  ["unnamed columns", "2026-03-04,3,7", ["Column B", "Column C"]],
  ["equal headers", "Date,Words,Words\n2026-03-04,3,7", ["Column B · Words", "Column C · Words"]],
  [
    "headings over equal headers",
    ",Home,School\nDate,Words,Words\n2026-03-04,3,7",
    ["Home · Words", "School · Words"],
  ],
  ["two header rows", "Date,Words,\n,Home,School\n2026-03-04,3,7", ["Words Home", "Words School"]],
  [
    "equal goals in two areas",
    "Date,Area,Goal,Value\n2026-03-04,Motor,Turns,3\n2026-03-04,Play,Turns,7",
    ["Motor · Turns", "Play · Turns"],
  ],
  [
    "names of object properties",
    "Date,Goal,Value\n2026-03-04,constructor,3\n2026-03-04,__proto__,7",
    ["constructor", "__proto__"],
  ],
])("tells apart %s", async (_, text, names) => {
  expect((await readContent(text)).entries.map(({ column }) => column)).toEqual(names);
});

test.each(["utf8", "utf16le", "windows-1252"])("reads accents in %s", async (encoding) => {
  const bytes = iconv.encode("Fecha;Atención\n2026-03-04;3", encoding, { addBOM: true });

  expect(await summarizeContent(bytes)).toEqual(["2026-03-04 Atención 3"]);
});

test("lists each cell that cannot be read, with its row and column", async () => {
  const text =
    "Title\n\nDate,Words,Toilet\n2026-03-04,3,Y\n2026-03-05,lots\n2026-02-30,4\n2062-03-04,4\nTotal,11";

  expect(await summarizeContent(text)).toEqual([
    WORDS[0],
    "problem 4 Toilet",
    "problem 5 Words",
    "problem 6 Date",
    "problem 7 Date",
    "problem 8 Date",
  ]);
});

test("names the columns that hold no results", async () => {
  const { omissions } = await readContent("Date,Therapist,Words,Notes\n2026-03-04,Jo,3,Tired");

  expect(omissions).toEqual(["These columns aren't imported: Therapist, Notes."]);
});

test("a column that describes the day does not name the goals", async () => {
  const text = "Date,Words,Behaviour\n2026-03-04,3,Calm\n2026-03-15,5,Upset";

  expect(await summarizeContent(text)).toEqual([...WORDS, "problem 2 Behaviour"]);
});

test("a sheet without dates is a problem", async () => {
  expect(await summarizeContent("Words,Steps\n3,7\n5,9")).toEqual(["problem 1 Column A"]);
});

test.each([
  [
    "the unit of the other times",
    "5 min\n2026-03-05,7",
    ["2026-03-04 Sitting 300", "2026-03-05 Sitting 420"],
  ],
  [
    "no unit if the times have several",
    "1m 30s\n2026-03-05,7",
    ["2026-03-04 Sitting 90", "problem 3 Sitting"],
  ],
])("a bare number takes %s", async (_, cells, expected) => {
  expect(await summarizeContent(`Date,Sitting\n2026-03-04,${cells}`)).toEqual(expected);
});

test("a word after a number must fit its column", async () => {
  expect(
    await summarizeContent("Date,Words\n2026-03-04,3 words\n2026-03-05,4 prompted\n2026-03-15,5"),
  ).toEqual([...WORDS, "problem 3 Words"]);
});

describe.each([
  {
    text: "Date,Asks %\n2026-03-04,0.8\n2026-03-15,70",
    answers: { fractions: "percent" },
    expected: ["2026-03-04 Asks % 80", "2026-03-15 Asks % 70"],
  },
  { text: "Date,Words\n03/04/26,3", answers: { dateOrder: "mdy" }, expected: [WORDS[0]] },
  {
    text: "Date,Words\n15/03/26,5\n03/16/26,9",
    answers: { dateOrder: "dmy" },
    expected: [WORDS[1], "problem 3 Date"],
  },
  { text: "Date,Words\n26-03-04,3\n26-03-15,5", answers: { dateOrder: "ymd" }, expected: WORDS },
  {
    text: "Date,Words\n20-Dec,1\n22-Feb,2",
    answers: { year: "2025" },
    expected: ["2025-12-20 Words 1", "2026-02-22 Words 2"],
  },
  {
    text: "Session,Words\n1,3\n2,4\n12,5",
    answers: { firstDate: "2026-03-04", lastDate: "2026-03-15" },
    expected: [WORDS[0], "2026-03-05 Words 4", WORDS[1]],
  },
  {
    text: "Date,Words %\n2026-03-04,0.07",
    answers: { fractions: "percent" },
    expected: ["2026-03-04 Words % 7"],
  },
  {
    text: "Date;Steps\n2026-03-04;1,200",
    answers: { decimalMark: "point" },
    expected: ["2026-03-04 Steps 1200"],
  },
  {
    text: "Date,Sitting\n2026-03-04,1:30",
    answers: { clock: "minutes" },
    expected: ["2026-03-04 Sitting 90"],
  },
  { text: "Date,Words\n2026-03-04,3\n,3", answers: { blanks: "repeat" }, expected: [WORDS[0], WORDS[0]] },
  {
    text: "Date,Child,Words\n2026-03-04,Sam,9\n2026-03-04,Robin,3",
    answers: { child: "1" },
    expected: [WORDS[0]],
  },
  {
    text: "Sam\nDate,Words\n2026-03-04,9\n\nRobin\nDate,Words\n2026-03-04,3",
    answers: { part: "1" },
    expected: [WORDS[0]],
  },
])("a sheet that needs $answers", ({ text, answers, expected }) => {
  test("asks once for each answer", async () => {
    expect((await readContent(text)).questions.map(({ code }) => code)).toEqual(Object.keys(answers));
  });

  test("is read as answered", async () => {
    expect(await summarizeContent(text, answers as object)).toEqual(expected);
  });
});

test.each(["03/04/26", "22-Feb", "Session 1"])("invents no date for %s", async (date) => {
  expect((await readContent(`Date,Words\n${date},3`)).entries).toEqual([]);
});

test.each([
  ["across the top", "Robin\nGoal,3/4,3/15\nWords,3,5"],
  ["under an unfamiliar header", "When,Words\n3/4,3\n3/15,5"],
])("finds dates without a year %s", async (_, text) => {
  expect(await summarizeContent(text, { year: "2026" })).toEqual(WORDS);
});

test("does not take results such as 8/10 for dates", async () => {
  expect(await summarizeContent("Words,Steps\n8/10,3/10\n7/10,4/10")).toEqual(["problem 1 Column A"]);
});

test.each(["March 9-13", "9-13 March", "Mar 9th - 13th"])(
  "the range %s is not a date in 2013",
  async (text) => {
    expect(await summarizeContent(`Date,Words\n2026-03-04,3\n${text},4`)).toEqual([
      WORDS[0],
      "problem 3 Date",
    ]);
  },
);

test.each([
  ["Week of,Mon,Tue,Wed", "2026-03-02"],
  ["Week of,M,T,W", "2026-03-01"],
  ["Week ending,Monday,Tuesday,Wednesday", "2026-03-08"],
  ["Semana,Lun.,Mar.,Mié.", "2026-03-02"],
])("under %s, each result of the week %s has its own day", async (header, date) => {
  const { entries } = await readContent(`${header}\n${date},3,,5`);

  expect(entries.map((entry) => entry.date)).toEqual(["2026-03-02", "2026-03-04"]);
});

test.each([
  ["Asks (out of 10)", { count: 8, outOf: 10 }],
  ["Asks /10", { count: 8, outOf: 10 }],
  ["Asks in 8 out of 10 tries", undefined],
])("under %s, 8 has the ratio %j", async (header, ratio) => {
  expect((await readContent(`Date,${header}\n2026-03-04,8`)).entries[0].ratio).toEqual(ratio);
});

test("refuses an open quotation mark, which would hide the rows after it", async () => {
  await expect(readContent('Date,Words,Notes\n2026-03-04,3,"Tired\n2026-03-15,5,')).rejects.toThrow("row 2");
});

test("refuses more entries than the limit, and names it", async () => {
  const text = `Date,Words\n${"2026-03-04,3\n".repeat(LIMITS.entriesPerImport + 1)}`;

  await expect(readContent(text)).rejects.toThrow("20,000 entries");
});

test("every filled cell becomes an entry or a problem, whatever the delimiter", async () => {
  const cellArbitrary = fc.oneof(
    fc.nat(500).map(String),
    fc.constantFrom("", "N/A", "absent", "?", "a, b; c", "2,5"),
  );
  const property = fc.asyncProperty(
    fc.array(fc.tuple(cellArbitrary, cellArbitrary), { maxLength: 8 }),
    fc.constantFrom(",", ";", "\t"),
    async (otherRows, delimiter) => {
      const rows = [["3", "7"], ...otherRows];
      const text = stringify([["Date", "Words", "Steps"], ...rows.map((row) => ["2026-03-04", ...row])], {
        delimiter,
      });
      const { entries, problems } = await readContent(text);

      expect(entries.length + problems.length).toBe(
        rows.flat().filter((cell) => !["", "N/A", "absent"].includes(cell)).length,
      );
    },
  );

  await fc.assert(property, { seed: 20_270_109, numRuns: 200 });
});
