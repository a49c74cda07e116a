/** Once it is encrypted, a queued photo of this length stays under Android's limit of 2 MB for an AsyncStorage row. */
const MAX_BASE64_LENGTH = 1_200_000;
const MAX_EDGE_PIXELS = 1800;
const SHRINK_FACTOR = 0.75;

export const JPEG_QUALITY = 0.7;

export interface PhotoSize {
  width: number;
  height: number;
}

/** Calls `encodeJpeg` with ever smaller sizes until its base64 fits. */
export async function encodeWithinLimit(
  { width, height }: PhotoSize,
  encodeJpeg: (size: PhotoSize) => Promise<string>,
): Promise<string> {
  for (let scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height)); ; scale *= SHRINK_FACTOR) {
    const base64 = await encodeJpeg({ width: Math.ceil(width * scale), height: Math.ceil(height * scale) });
    if (base64.length <= MAX_BASE64_LENGTH) return base64;
  }
}
