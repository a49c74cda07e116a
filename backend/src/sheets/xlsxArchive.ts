import { convertToMegabytes, LIMITS } from "@inchstones/core";
import { Unzip, UnzipInflate, zipSync } from "fflate";
import { ServiceError } from "../services/serviceError";

/** Deflate expands at most about a thousandfold, so one chunk overshoots the limit by a few megabytes. */
const CHUNK_BYTES = 4096;
/** ExcelJS fails on the charts, comments and tables of many programs, and none of them holds a result. */
const CELL_PARTS =
  /^\/?xl\/(workbook|sharedStrings|styles|worksheets\/sheet\d+|_rels\/workbook)\.xml(\.rels)?$/;
/** ExcelJS makes an object for each cell of a named range, and knows elements only without the prefix that .NET writes. */
const UNSUPPORTED_XML = /<(?:x:)?definedNames>[^]*?definedNames>|(?<=<\/?)x:/g;

function simplifyPart(xml: Buffer): Buffer {
  if (!xml.includes("<x:") && !xml.includes("<definedNames>")) return xml;
  return Buffer.from(xml.toString("latin1").replace(UNSUPPORTED_XML, ""), "latin1");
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
  const parts = [...chunksByName].map(([name, chunks]) => [
    name,
    simplifyPart(Buffer.concat(chunks.splice(0))),
  ]);
  return zipSync(Object.fromEntries(parts), { level: 0 }).buffer as ArrayBuffer;
}
