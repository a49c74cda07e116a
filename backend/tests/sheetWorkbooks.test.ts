import { LIMITS } from "@inchstones/core";
import { range } from "es-toolkit";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { SOURCE_PATHS } from "../../dev/sourcePaths";
import { buildWorkbook } from "../../test/support/workbooks";
import { formatColumnLetter, parseColumnLetter } from "../src/sheets/grid";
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

async function editPart(
  name: string,
  editXml: (xml: string) => string,
  tabs: Record<string, unknown[][]> = { Data: buildRows() },
) {
  const parts = unzipSync(await buildWorkbook(tabs));
  return zipSync({ ...parts, [name]: strToU8(editXml(strFromU8(parts[name]))) });
}

test.each([
  ["a percent", [0.8, "0%"], 80],
  ["a literal percent sign", [80, '0"%"'], 80],
  ["three decimals", 1.234, 1.234],
  ["minutes and seconds", [90 / 86_400, "mm:ss"], 90],
  ["a unit in its format", [5, '0" min"'], 300],
  ["a unit after an escaped space", [5, '0\\ "min"'], 300],
  ["a unit of escaped letters", [5, "0\\ \\m\\i\\n"], 300],
  ["an escaped percent sign", [80, "0\\%"], 80],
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
  ["a formula that gives an error", { formula: "1/0", result: { error: "#DIV/0!" } }],
  ["a formula that gives a boolean", { formula: "1>0", result: true }],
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

test.each(["x", "ns0"])("reads a sheet whose elements have the namespace prefix %s", async (prefix) => {
  const bytes = await editPart("xl/worksheets/sheet1.xml", (xml) =>
    xml.replace(/<(\/?)(?=\w)/g, `<$1${prefix}:`),
  );

  expect(await summarizeContent(bytes)).toEqual([ENTRY]);
});

test.each([
  ["inline rich text", '<c r="B2" t="inlineStr"><is><r><t>1</t></r><r><rPr><b/></rPr><t>2</t></r></is></c>'],
  ["a phonetic hint", '<c r="B2" t="inlineStr"><is><t>12</t><rPh sb="0" eb="1"><t>3</t></rPh></is></c>'],
  ["plain text before rich text", '<c r="B2" t="inlineStr"><is><t>1</t><r><t>2</t></r></is></c>'],
  ["a CDATA section", '<c r="B2" t="inlineStr"><is><t><![CDATA[12]]></t></is></c>'],
  ["an escaped line break", '<c r="B2" t="inlineStr"><is><t>12_x000D_</t></is></c>'],
  ["a formula that gives padded text", '<c r="B2" t="str"><f>C2</f><v xml:space="preserve"> 12</v></c>'],
  ["a shared formula", '<c r="B2"><f t="shared" si="0"/><v>12</v></c>'],
])("reads a cell with %s", async (_, cellXml) => {
  const bytes = await editPart("xl/worksheets/sheet1.xml", (xml) =>
    xml.replace(/<c r="B2".*?<\/c>/, cellXml),
  );

  expect(await summarizeContent(bytes)).toEqual(["2026-03-04 Words 12"]);
});

test.each([
  ["no row or cell", / r="\w+"/g],
  ["only the first column", / r="B\d+"/g],
])("reads a large sheet in which %s has an address", async (_, addressPattern) => {
  const tabs = { Data: [["Date", "Words"], ...range(3000).map((index) => [DATE, index])] };
  const bytes = await editPart("xl/worksheets/sheet1.xml", (xml) => xml.replace(addressPattern, ""), tabs);

  expect(await readContent(bytes)).toEqual(await readContent(await buildWorkbook(tabs)));
});

test("reads a sheet that ends in many empty, formatted rows", async () => {
  const emptyRows = range(3, 30_000).map((row) => `<row r="${row}"><c r="A${row}" s="1"/></row>`);
  const bytes = await editPart("xl/worksheets/sheet1.xml", (xml) =>
    xml.replace("</sheetData>", `${emptyRows.join("")}$&`),
  );

  expect(await summarizeContent(bytes)).toEqual([ENTRY]);
});

test("a column's letter parses to its index", () => {
  const indexes = range(16_384);

  expect(indexes.map((index) => parseColumnLetter(formatColumnLetter(index)))).toEqual(indexes);
});

test("reads a date that a formula gives", async () => {
  const bytes = await buildWorkbook({
    Data: [...buildRows(), [[{ formula: "A2+1", result: new Date("2026-03-05") }, "d/m/yy"], 4]],
  });

  expect(await summarizeContent(bytes)).toEqual([ENTRY, "2026-03-05 Words 4"]);
});

test("reads dates and durations that count from 1904", async () => {
  const bytes = await buildWorkbook({ Data: buildRows([90 / 86_400, "mm:ss"]) }, (workbook) => {
    workbook.properties.date1904 = true;
  });

  expect(await summarizeContent(bytes)).toEqual(["2026-03-04 Words 90"]);
});

test("reads a 1904 epoch that is flagged with a word", async () => {
  const bytes = await editPart("xl/workbook.xml", (xml) => xml.replace("<workbookPr", '$& date1904="true"'), {
    Data: [
      ["Date", "Words"],
      [new Date("2022-03-03"), 3],
    ],
  });

  expect(await summarizeContent(bytes)).toEqual([ENTRY]);
});

test("reads a date that is stored as ISO text", async () => {
  const bytes = await editPart("xl/worksheets/sheet1.xml", (xml) =>
    xml.replace(/(<c r="A2"[^>]*)><v>\d+/, '$1 t="d"><v>2026-03-04T00:00:00.000Z'),
  );

  expect(await summarizeContent(bytes)).toEqual([ENTRY]);
});

test("asks for the day of a date that shows only its month", async () => {
  const bytes = await buildWorkbook({
    Data: [
      ["Date", "Words"],
      [[new Date("2026-01-01"), "mmm-yy"], 3],
    ],
  });

  expect(await summarizeContent(bytes)).toEqual(["problem 2 Date", "question months"]);
});

test("reads a sheet that starts with a byte order mark", async () => {
  const bytes = await editPart("xl/worksheets/sheet1.xml", (xml) => `\ufeff${xml}`);

  expect(await summarizeContent(bytes)).toEqual([ENTRY]);
});

test("reads a tab whose part has no number in its name", async () => {
  const { "xl/worksheets/sheet1.xml": firstSheet, ...otherParts } = unzipSync(
    await editPart("xl/_rels/workbook.xml.rels", (xml) => xml.replace("sheet1.xml", "sheet.xml"), {
      Robin: buildRows(),
      Sam: buildRows(),
    }),
  );

  const { columns } = await readContent(zipSync({ "xl\\worksheets\\Sheet.xml": firstSheet, ...otherParts }));

  expect(columns.map(({ name }) => name)).toEqual(["Robin · Words", "Sam · Words"]);
});

test("reads every one of many small tabs, in order", async () => {
  const names = range(40).map((index) => `Week ${index}`);
  const bytes = await buildWorkbook(Object.fromEntries(names.map((name) => [name, buildRows()])));

  const { columns } = await readContent(bytes);

  expect(columns.map(({ name }) => name)).toEqual(names.map((name) => `${name} · Words`));
});

test("names tabs whose paths are absolute", async () => {
  const bytes = await editPart(
    "xl/_rels/workbook.xml.rels",
    (xml) => xml.replaceAll('Target="', 'Target="/xl/'),
    { Robin: buildRows(), Sam: buildRows() },
  );

  expect((await readContent(bytes)).columns[0].name).toBe("Robin · Words");
});

test("keeps multibyte text whole in a large workbook", async () => {
  const titles = range(3000).map((index) => `说话 niño 🙂 ${index}`);
  const rows = titles.map((title) => [DATE, title, 3]);

  const { columns } = await readContent(await buildWorkbook({ Data: [["Date", "Goal", "Score"], ...rows] }));

  expect(columns.map(({ name }) => name)).toEqual(titles);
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
  ["a sheet without its workbook", zipSync({ "xl/worksheets/sheet1.xml": strToU8("<worksheet/>") })],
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
