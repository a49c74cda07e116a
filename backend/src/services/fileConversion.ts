import { detectMediaType, LIMITS, type FileMediaType } from "@inchstones/core";
import pLimit from "p-limit";
import sharp, { type Metadata, type ResizeOptions } from "sharp";
import { ServiceError } from "./serviceError";

const PHOTO_SIZE: ResizeOptions = { width: 2560, height: 2560, fit: "inside", withoutEnlargement: true };
const THUMBNAIL_SIZE: ResizeOptions = { width: 256, height: 256, fit: "cover", withoutEnlargement: true };
const THUMBNAIL_QUALITY = 70;
/** WebP, progressive JPEG and interlaced PNG are decoded whole, where the others stream. */
const MAX_BUFFERED_PIXELS = LIMITS.photoPixels / 4;

// One image at a time, on one thread and without a cache, bounds the memory that decoding takes.
const runConversion = pLimit(1);
sharp.concurrency(1);
sharp.cache(false);

export interface ConvertedFile {
  mediaType: FileMediaType;
  bytes: Uint8Array;
  thumbnail?: Uint8Array;
}

function validatePixelCount({ width, height, format, isProgressive }: Metadata): void {
  const maxPixels = isProgressive || format === "webp" ? MAX_BUFFERED_PIXELS : LIMITS.photoPixels;
  if (width * height > maxPixels)
    throw new ServiceError("payload-too-large", "files.errors.tooManyPixels", { max: maxPixels / 1e6 });
}

/** sharp writes no metadata unless asked to, so the orientation has to be applied to the pixels. */
async function convertPhoto(
  input: Uint8Array,
  mediaType: FileMediaType,
): Promise<ConvertedFile> {
  try {
    const image = sharp(input, { autoOrient: true, failOn: "error", limitInputPixels: false });
    validatePixelCount(await image.metadata());
    const bytes = await image.resize(PHOTO_SIZE).toBuffer();
    const thumbnail = await sharp(bytes)
      .resize(THUMBNAIL_SIZE)
      .webp({ quality: THUMBNAIL_QUALITY })
      .toBuffer();
    return { mediaType, bytes, thumbnail };
  } catch (error) {
    throw error instanceof ServiceError ? error : new ServiceError("invalid-input", "files.errors.badPhoto");
  }
}

/** Turns uploaded bytes into what is stored. Their declared media type plays no part. */
export async function convertUpload(bytes: Uint8Array): Promise<ConvertedFile> {
  const mediaType = detectMediaType(bytes);
  if (!mediaType) throw new ServiceError("invalid-input", "files.errors.wrongType");
  if (mediaType === "application/pdf") return { mediaType, bytes };
  return runConversion(() => convertPhoto(bytes, mediaType));
}
