import { detectMediaType, LIMITS, type FileMediaType } from "@inchstones/core";
import sharp, { type Metadata } from "sharp";
import { runMemoryIntensiveTask } from "../memoryIntensiveTasks";
import { ServiceError } from "../serviceError";

const PHOTO_SIZE = { width: 1800, height: 1800, fit: "inside", withoutEnlargement: true } as const;
const THUMBNAIL_SIZE = { width: 256, height: 256, fit: "cover", withoutEnlargement: true } as const;
const THUMBNAIL_QUALITY = 70;
export const PIXEL_LIMITS = { jpeg: LIMITS.photoPixels, png: 12_500_000, decodedWhole: 4_000_000 };
/** Resizing holds hundreds of whole rows, so its memory follows the width. */
const MAX_WIDTH = 16_384;

sharp.concurrency(1);
sharp.cache(false);

export interface ConvertedFile {
  mediaType: FileMediaType;
  bytes: Uint8Array;
  thumbnail?: Uint8Array;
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

function rejectBadPhoto(): never {
  throw new ServiceError("invalid-input", "files.errors.badPhoto");
}

/** sharp writes no metadata unless asked to, so the orientation has to be applied to the pixels. */
async function convertPhoto(input: Uint8Array): Promise<Omit<ConvertedFile, "mediaType">> {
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

/** Moves the memory to a new object, which the next minor collection frees. A major one would wait for 64 MB. */
function releaseBytes({ buffer }: Uint8Array): void {
  structuredClone(buffer, { transfer: [buffer as ArrayBuffer] });
}

/** Calls `storeFile` with what is stored of uploaded `bytes`. Their declared media type plays no part. */
export async function runWithConvertedFile<Result>(
  bytes: Uint8Array,
  storeFile: (file: ConvertedFile) => Promise<Result>,
): Promise<Result> {
  const mediaType = detectMediaType(bytes);
  if (!mediaType) throw new ServiceError("invalid-input", "files.errors.wrongType");
  if (mediaType === "application/pdf") return storeFile({ mediaType, bytes });

  requireConvertibleSize(await sharp(bytes, { limitInputPixels: false }).metadata().catch(rejectBadPhoto));
  const photo = await runMemoryIntensiveTask(() => convertPhoto(bytes).catch(rejectBadPhoto));
  return storeFile({ mediaType, ...photo }).finally(() => releaseBytes(photo.bytes));
}
