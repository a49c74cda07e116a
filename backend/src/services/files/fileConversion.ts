import { detectMediaType, LIMITS, type FileMediaType } from "@inchstones/core";
import { range } from "es-toolkit";
import sharp, { type Metadata } from "sharp";
import { runMemoryIntensiveTask } from "../memoryIntensiveTasks";
import { ServiceError } from "../serviceError";
import { runWithSpool, type Spool } from "../spool";

const PHOTO_SIZE = { width: 1800, height: 1800, fit: "inside", withoutEnlargement: true } as const;
const THUMBNAIL_SIZE = { width: 256, height: 256, fit: "cover", withoutEnlargement: true } as const;
const THUMBNAIL_QUALITY = 70;
export const PIXEL_LIMITS = { jpeg: LIMITS.photoPixels, png: 12_500_000, decodedWhole: 4_000_000 };
/** Resizing holds hundreds of whole rows, so its memory follows the width. */
const MAX_WIDTH = 16_384;
const PART_BYTES = 64 * 1024;

sharp.concurrency(1);
sharp.cache(false);

export interface ConvertedFile {
  mediaType: FileMediaType;
  spool: Spool;
  thumbnail?: Buffer;
}

/** A baseline JPEG shrinks as it loads, and a plain PNG streams. The others are decoded whole. */
function getPixelLimit({ format, isProgressive, depth }: Metadata): number {
  const bytesPerSample = depth === "uchar" ? 1 : 2;
  if (isProgressive || format === "webp") return PIXEL_LIMITS.decodedWhole / bytesPerSample;
  return format === "png" ? PIXEL_LIMITS.png / bytesPerSample : PIXEL_LIMITS.jpeg;
}

function requireConvertibleSize(metadata: Metadata): void {
  const maxPixels = getPixelLimit(metadata);
  if (metadata.width * metadata.height > maxPixels)
    throw new ServiceError("payload-too-large", "files.errors.tooManyPixels", { max: maxPixels / 1e6 });
  if (metadata.width > MAX_WIDTH)
    throw new ServiceError("payload-too-large", "files.errors.tooWide", { max: MAX_WIDTH });
}

function rejectBadPhoto(error: unknown): never {
  throw error instanceof ServiceError ? error : new ServiceError("invalid-input", "files.errors.badPhoto");
}

/** sharp writes no metadata unless asked to, so the orientation has to be applied to the pixels. */
async function convertPhoto(input: Uint8Array): Promise<{ bytes: Uint8Array; thumbnail: Buffer }> {
  requireConvertibleSize(await sharp(input, { limitInputPixels: false }).metadata());
  const { data: bytes } = await sharp(input, { autoOrient: true, failOn: "error" })
    // Transparency would double the memory of resizing and encoding.
    .flatten({ background: "white" })
    .resize(PHOTO_SIZE)
    // The type stays as it is. The default options would hold more copies of the photo.
    .jpeg({ force: false, optimiseCoding: false })
    .webp({ force: false, effort: 0 })
    .toUint8Array();
  const thumbnail = await sharp(bytes).resize(THUMBNAIL_SIZE).webp({ quality: THUMBNAIL_QUALITY }).toBuffer();
  return { bytes, thumbnail };
}

/** Yields `bytes` in parts, which must be used at once, and then detaches them. */
function* drainBytes(bytes: Uint8Array): Generator<Uint8Array> {
  for (const start of range(0, bytes.length, PART_BYTES)) yield bytes.subarray(start, start + PART_BYTES);
  // The memory moves to a new object, which the next minor collection frees. A major one would wait for 64 MB.
  structuredClone(bytes.buffer, { transfer: [bytes.buffer as ArrayBuffer] });
}

/** Calls `storeFile` with what is stored of `upload`. Its declared media type plays no part. */
export async function runWithConvertedFile<Result>(
  upload: Spool,
  storeFile: (file: ConvertedFile) => Promise<Result>,
): Promise<Result> {
  const { value: firstChunk } = await upload.generateChunks().next();
  const mediaType = detectMediaType(firstChunk);
  if (!mediaType) throw new ServiceError("invalid-input", "files.errors.wrongType");
  if (mediaType === "application/pdf") return storeFile({ mediaType, spool: upload });

  const { bytes, thumbnail } = await runMemoryIntensiveTask(upload, (input) =>
    convertPhoto(input).catch(rejectBadPhoto),
  );
  // The photo may have to wait for the database.
  return runWithSpool(drainBytes(bytes), (spool) => storeFile({ mediaType, spool, thumbnail }));
}
