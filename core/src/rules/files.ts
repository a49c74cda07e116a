import { LIMITS } from "../limits";

export const FILE_EXTENSIONS = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/webp": "webp",
  "application/pdf": "pdf",
} as const;
export type FileMediaType = keyof typeof FILE_EXTENSIONS;
export const FILE_MEDIA_TYPES = Object.keys(FILE_EXTENSIONS) as FileMediaType[];

const SIGNATURE_BYTES = 1024;
/** The first bytes of each type. */
const SIGNATURES: Record<FileMediaType, RegExp> = {
  "image/jpeg": /^\xFF\xD8\xFF/,
  "image/png": /^\x89PNG\r\n\cZ\n/,
  "image/webp": /^RIFF[^]{4}WEBP/,
  // Some web portals write a byte order mark or blank lines first, which PDF readers skip.
  "application/pdf": /^(\xEF\xBB\xBF)?\s*%PDF-/,
};

export function detectMediaType(bytes: Uint8Array): FileMediaType | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return FILE_MEDIA_TYPES.find((mediaType) => SIGNATURES[mediaType].test(header));
}

export const FILE_QUOTA_GIGABYTES = LIMITS.fileBytesPerChild / 1024 ** 3;
