import { LIMITS } from "../limits";

export const FILE_EXTENSIONS = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/webp": "webp",
  "application/pdf": "pdf",
} as const;
export type FileMediaType = keyof typeof FILE_EXTENSIONS;
export const FILE_MEDIA_TYPES = Object.keys(FILE_EXTENSIONS) as FileMediaType[];

/** The bytes that identify each type, by their offset. */
const SIGNATURES: Record<FileMediaType, Record<number, string>> = {
  "image/jpeg": { 0: "\xFF\xD8\xFF" },
  "image/png": { 0: "\x89PNG\r\n\x1A\n" },
  "image/webp": { 0: "RIFF", 8: "WEBP" },
  "application/pdf": { 0: "%PDF-" },
};

export function detectMediaType(bytes: Uint8Array): FileMediaType | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, 12));
  return FILE_MEDIA_TYPES.find((mediaType) =>
    Object.entries(SIGNATURES[mediaType]).every(([offset, text]) => header.startsWith(text, Number(offset))),
  );
}

export const FILE_QUOTA_GIGABYTES = LIMITS.fileBytesPerChild / 1024 ** 3;
