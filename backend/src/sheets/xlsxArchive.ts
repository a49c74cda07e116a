import { convertToMegabytes, LIMITS } from "@inchstones/core";
import { Unzip, UnzipInflate, zipSync } from "fflate";
import { ServiceError } from "../services/serviceError";

/** Deflate expands at most about a thousandfold, so one chunk overshoots the limit by a few megabytes. */
const CHUNK_BYTES = 4096;
/** ExcelJS fails on the charts, comments and tables of many programs, and none of them holds a result. */
const CELL_PARTS =
  /^\/?xl\/(workbook|sharedStrings|styles|worksheets\/sheet\d+|_rels\/workbook)\.xml(\.rels)?$/;
/** ExcelJS knows elements only without the prefix that .NET programs write. */
const ELEMENT_PREFIX = /(<\/?)x:/g;
/** ExcelJS would make an object for each cell of a named range, and for each cell that has only a format. */
const EMPTY_CELLS = /<definedNames>[^]*?(<\/definedNames>|$)|<c [^<>]*\/>/g;
/** ExcelJS needs about half a kilobyte for each. */
const MAX_FILLED_CELLS = 200_000;

function simplifyPart(chunks: Uint8Array[]): string {
  return Buffer.concat(chunks).toString("latin1").replace(ELEMENT_PREFIX, "$1").replace(EMPTY_CELLS, "");
}

/** An uncompressed archive of only the parts that hold cells. Bytes are counted, because declared sizes can be false. */
export function extractCellParts(bytes: Uint8Array): ArrayBuffer {
  const chunksByName = new Map<string, Uint8Array[]>();
  let expandedBytes = 0;
  const archive = new Unzip((file) => {
    if (CELL_PARTS.test(file.name)) chunksByName.set(file.name, []);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      expandedBytes += chunk.length;
      chunksByName.get(file.name)?.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    archive.push(bytes.subarray(offset, end), end >= bytes.length);
    if (expandedBytes > LIMITS.importExpandedBytes)
      throw new ServiceError("payload-too-large", "imports.errors.expandsTooFar", {
        max: convertToMegabytes(LIMITS.importExpandedBytes),
      });
  }
  if (chunksByName.size === 0) throw new Error("The archive has no workbook parts");

  const parts: Record<string, Uint8Array> = {};
  let cellCount = 0;
  for (const [name, chunks] of chunksByName) {
    const xml = simplifyPart(chunks.splice(0));
    cellCount += xml.split("</c>", MAX_FILLED_CELLS + 2).length - 1;
    if (cellCount > MAX_FILLED_CELLS)
      throw new ServiceError("payload-too-large", "imports.errors.workbookTooLarge", {
        max: MAX_FILLED_CELLS,
        maxEntries: LIMITS.entriesPerImport,
      });
    parts[name] = Buffer.from(xml, "latin1");
  }
  return zipSync(parts, { level: 0 }).buffer as ArrayBuffer;
}
