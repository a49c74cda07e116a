import { Directory, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { encodeWithinLimit, JPEG_QUALITY, type PhotoSize } from "../photoSize";
import { runWithSystemUi } from "../systemUi";
import type { PickPhoto } from "../types/photoPicker";

/** Where the two libraries write, within the cache directory, on both platforms. */
const OUTPUT_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];

function deleteCopies(): void {
  for (const name of OUTPUT_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

/** Passes the decoded image to `readImage`, and then frees its native memory. */
async function runWithImage(
  source: string | ImageRef,
  size: PhotoSize | undefined,
  readImage: (image: ImageRef) => Promise<string>,
): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  const image = await (size ? context.resize(size) : context).renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
    context.release();
  }
}

async function saveJpeg(image: ImageRef): Promise<string> {
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  return base64!;
}

/** Android's picker copies the EXIF data back after compressing, so only encoding the pixels anew removes it. */
function encodePhoto(uri: string): Promise<string> {
  return runWithImage(uri, undefined, (upright) =>
    encodeWithinLimit(upright, (size) => runWithImage(upright, size, saveJpeg)),
  );
}

export function createPhotoPicker(): PickPhoto {
  // Removes the files of a previous run that ended while the camera was open.
  deleteCopies();

  return async (source) => {
    // The system's photo picker needs no permission.
    if (source === "camera" && !(await runWithSystemUi(requestCameraPermissionsAsync)).granted)
      return { status: "denied" };
    const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    try {
      const asset = (await runWithSystemUi(() => launchPicker({ mediaTypes: "images" }))).assets?.[0];
      return asset ? { status: "picked", base64: await encodePhoto(asset.uri) } : { status: "cancelled" };
    } finally {
      deleteCopies();
    }
  };
}
