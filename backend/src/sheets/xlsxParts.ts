import { posix } from "node:path";
import { text } from "node:stream/consumers";
import { uniqBy } from "es-toolkit";
import { createEntryStream, type ZipEntry } from "./zipEntries";

/** The parts that hold cells, under the only names that ExcelJS's streaming reader knows. */
export interface WorkbookParts {
  /** The reader needs these before any sheet, and writes sheets to temporary files until it has them. */
  sharedParts: ZipEntry[];
  sheetParts: ZipEntry[];
}

interface Relationship {
  id: string;
  /** The last segment of the type's URI, such as "worksheet". */
  type: string;
  part: ZipEntry;
}

function getAttribute(tag: string, name: string): string {
  return new RegExp(`\\s${name}=["']([^"']*)`).exec(tag)?.[1] ?? "";
}

/** The parts that the part `sourceName` refers to. An empty name stands for the whole package. */
async function listRelationships(entries: ZipEntry[], sourceName: string): Promise<Relationship[]> {
  const { dir, base } = posix.parse(sourceName);
  const entriesByPath = new Map(entries.map((entry) => [`/${entry.name.toLowerCase()}`, entry]));
  const findPart = (target: string): ZipEntry | undefined =>
    entriesByPath.get(posix.resolve("/", dir, target).toLowerCase());

  const source = findPart(`_rels/${base}.rels`);
  const tags = source && (await text(createEntryStream(source))).match(/<Relationship\s[^<>]*/g);
  return (tags ?? []).flatMap((tag) => {
    const part = findPart(getAttribute(tag, "Target"));
    return part ? { id: getAttribute(tag, "Id"), type: posix.basename(getAttribute(tag, "Type")), part } : [];
  });
}

function createPart(name: string, xml = ""): ZipEntry {
  return { name, isDeflated: false, compressedChunks: [Buffer.from(xml)] };
}

export async function findWorkbookParts(entries: ZipEntry[]): Promise<WorkbookParts> {
  const workbook = (await listRelationships(entries, "")).find(({ type }) => type === "officeDocument")?.part;
  const relationships = workbook ? await listRelationships(entries, workbook.name) : [];
  // A part that is listed twice is read once, so that the limit on the expanded size holds.
  const sheets = uniqBy(
    relationships.filter(({ type }) => type === "worksheet"),
    ({ part }) => part,
  ).sort((a, b) => a.part.name.length - b.part.name.length || a.part.name.localeCompare(b.part.name));
  if (!workbook || sheets.length === 0) throw new Error("The archive has no workbook parts");

  const getSheetPath = (index: number): string => `worksheets/sheet${index + 1}.xml`;
  const sheetTags = sheets.map(
    ({ id }, index) => `<Relationship Id="${id}" Target="${getSheetPath(index)}"/>`,
  );
  const optionalParts = ["styles", "sharedStrings"].map((partType) => {
    const name = `xl/${partType}.xml`;
    const part = relationships.find(({ type }) => type === partType)?.part;
    return part ? { ...part, name } : createPart(name);
  });
  return {
    sharedParts: [
      createPart("xl/_rels/workbook.xml.rels", `<Relationships>${sheetTags.join("")}</Relationships>`),
      { ...workbook, name: "xl/workbook.xml" },
      ...optionalParts,
    ],
    sheetParts: sheets.map(({ part }, index) => ({ ...part, name: `xl/${getSheetPath(index)}` })),
  };
}
