import { LIMITS } from "@inchstones/core";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { SOURCE_PATHS } from "../../dev/sourcePaths";
import { buildWorkbook } from "../../test/support/workbooks";
import { createThreadedSheetReader } from "../src/sheets/threadedSheetReader";
import { readContent, summarizeContent, summarizePreview } from "./support/sheets";

const DATE = new Date("2026-03-04");
const ENTRY = "2026-03-04 Words 3";

function buildRows(cell: unknown = 3) {
  return [
    ["Date", "Words"],
    [DATE, cell],
  ];
}

async function editPart(name: string, editXml: (xml: string) => string) {
  const parts = unzipSync(await buildWorkbook({ Data: buildRows() }));
  return zipSync({ ...parts, [name]: strToU8(editXml(strFromU8(parts[name]))) });
}

test.each([
  ["a percent", [0.8, "0%"], 80],
  ["a literal percent sign", [80, '0"%"'], 80],
  ["three decimals", 1.234, 1.234],
  ["minutes and seconds", [90 / 86_400, "mm:ss"], 90],
  ["a unit in its format", [5, '0" min"'], 300],
  ["a formula that gives zero", { formula: "1-1", result: 0 }, 0],
  ["rich text", { richText: [{ text: "8" }, { text: "/10" }] }, 80],
])("reads a cell with %s as the sheet shows it", async (_, cell, value) => {
  expect(await summarizeContent(await buildWorkbook({ Data: buildRows(cell) }))).toEqual([
    `2026-03-04 Words ${value}`,
  ]);
});

test.each([
  ["a score that Excel turned into a date", [new Date("2026-08-10"), "d-mmm"]],
  ["an error", { error: "#DIV/0!" }],
  ["a formula that was never calculated", { formula: "1+1" }],
])("%s is a problem", async (_, cell) => {
  const bytes = await buildWorkbook({ Data: [...buildRows(), [DATE, cell]] });

  expect(await summarizeContent(bytes)).toEqual([ENTRY, "problem 3 Words"]);
});

test("keeps tabs apart, and asks which to import", async () => {
  const bytes = await buildWorkbook({ Robin: buildRows(), Sam: buildRows(9), Empty: [] });

  expect(await summarizeContent(bytes)).toEqual([
    "2026-03-04 Robin · Words 3",
    "2026-03-04 Sam · Words 9",
    "question part",
  ]);
});

test("reads a sheet with a cell in its last corner", async () => {
  const bytes = await editPart("xl/worksheets/sheet1.xml", (xml) =>
    xml.replace("</sheetData>", '<row r="1048576"><c r="XFD1048576"><v>2</v></c></row>$&'),
  );

  expect(await summarizeContent(bytes, { blanks: "skip" })).toEqual([ENTRY, "problem 1048576 Date"]);
});

test("reads a workbook with a named range over a whole sheet", async () => {
  const bytes = await editPart("xl/workbook.xml", (xml) =>
    xml.replace(
      "</sheets>",
      () =>
        '</sheets><definedNames><definedName name="All">Data!$A$1:$XFD$1048576</definedName></definedNames>',
    ),
  );

  expect(await summarizeContent(bytes)).toEqual([ENTRY]);
});

test("reads a sheet whose elements have a namespace prefix", async () => {
  const bytes = await editPart("xl/worksheets/sheet1.xml", (xml) => xml.replace(/<(\/?)(?=\w)/g, "<$1x:"));

  expect(await summarizeContent(bytes)).toEqual([ENTRY]);
});

test("refuses more filled cells than the limit, and names it", async () => {
  const bytes = zipSync(
    { "xl/worksheets/sheet1.xml": strToU8("<c><v>1</v></c>".repeat(200_001)) },
    { level: 0 },
  );

  await expect(readContent(bytes)).rejects.toThrow("200,000 filled cells");
});

test("refuses an archive that expands beyond the limit, and names it", async () => {
  const bytes = zipSync(
    { "xl/worksheets/sheet1.xml": new Uint8Array(LIMITS.importExpandedBytes + 1) },
    { level: 1 },
  );

  await expect(readContent(bytes)).rejects.toThrow("25 MB");
});

test.each([
  ["another archive", zipSync({ "word/document.xml": strToU8("<document/>") })],
  ["a binary file", Buffer.from("d0cf11e0a1b11ae10000000000000000", "hex")],
])("refuses %s", async (_, bytes) => {
  await expect(readContent(bytes)).rejects.toThrow("can't be read as a spreadsheet");
});

describe("the worker thread", () => {
  const reader = createThreadedSheetReader(SOURCE_PATHS.sheetWorkerPath);
  const readBytes = (bytes: Uint8Array) =>
    reader.readSheet({ bytes, answers: {}, today: "2027-01-09", language: "en" });
  afterAll(reader.close);

  test("returns a preview", async () => {
    expect(summarizePreview(await readBytes(await buildWorkbook({ Data: buildRows() })))).toEqual([ENTRY]);
  }, 60_000);

  test("passes on a refusal", async () => {
    await expect(readBytes(Buffer.from("\n"))).rejects.toMatchObject({ code: "invalid-input" });
  }, 60_000);
});
