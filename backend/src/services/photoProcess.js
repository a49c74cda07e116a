// Converts the photo on stdin, sends a PhotoResult to its parent and exits. See fileConversion.ts.
const { buffer } = require("node:stream/consumers");
const sharp = require("sharp");

const PHOTO_SIZE = { width: 2560, height: 2560, fit: "inside", withoutEnlargement: true };
const THUMBNAIL_SIZE = { width: 256, height: 256, fit: "cover", withoutEnlargement: true };
const THUMBNAIL_QUALITY = 70;

sharp.concurrency(1);
sharp.cache(false);

/**
 * sharp writes no metadata unless asked to, so the orientation has to be applied to the pixels.
 * @param {Buffer} input
 * @param {number} maxStreamedPixels
 * @returns {Promise<import("./fileConversion").PhotoResult>}
 */
async function convertPhoto(input, maxStreamedPixels) {
  const image = sharp(input, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { width, height, format, isProgressive } = await image.metadata();
  // WebP, progressive JPEG and interlaced PNG are decoded whole, where the others stream.
  const maxPixels = isProgressive || format === "webp" ? maxStreamedPixels / 4 : maxStreamedPixels;
  if (width * height > maxPixels) return { status: "too-large", maxPixels };

  const bytes = await image.resize(PHOTO_SIZE).toBuffer();
  const thumbnail = await sharp(bytes).resize(THUMBNAIL_SIZE).webp({ quality: THUMBNAIL_QUALITY }).toBuffer();
  return { status: "converted", bytes, thumbnail };
}

void buffer(process.stdin)
  .then((input) => convertPhoto(input, Number(process.argv[2])))
  .catch(() => ({ status: "unreadable" }))
  .then((result) => process.send(result));
