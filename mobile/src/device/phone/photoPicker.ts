import { Directory, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { encodeWithinLimit, JPEG_QUALITY, type PhotoSize } from "../photoSize";
import { runWithSystemUi } from "../systemUi";
import type { Device } from "../types";
import type { PickPhoto } from "../types/photoPicker";
import { deleteCacheDirectory } from "./cacheDirectories";

/** Where the two libraries write, within the cache directory, on both platforms. */
const PICKER_DIRECTORY_NAME = "ImagePicker";
const MANIPULATOR_DIRECTORY_NAME = "ImageManipulator";
/** Before Android 10, `launchCameraAsync` also asks for the storage permission, and rejects with this code. */
const PERMISSION_DENIED_CODE = "ERR_USER_REJECTED_PERMISSIONS";

function deleteCopies(): void {
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  deleteCacheDirectory(MANIPULATOR_DIRECTORY_NAME);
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

const pickPhoto: PickPhoto = async (source) => {
  // The system's photo picker needs no permission.
  if (source === "camera" && !(await runWithSystemUi(requestCameraPermissionsAsync)).granted)
    return { status: "denied" };
  const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  try {
    const asset = (await runWithSystemUi(() => launchPicker({ mediaTypes: "images" }))).assets?.[0];
    return asset ? { status: "picked", base64: await encodePhoto(asset.uri) } : { status: "cancelled" };
  } catch (error) {
    if ((error as { code?: string }).code === PERMISSION_DENIED_CODE) return { status: "denied" };
    throw error;
  } finally {
    deleteCopies();
  }
};

/**
 * Android's camera still writes its file after the system has killed the app. `getPendingResultAsync` does not find
 * it, because Expo stores a pending request only in `onHostDestroy`, which a killed process never runs.
 */
async function recoverPhoto(): Promise<string | undefined> {
  const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
  // The file is created empty, and stays so if the user cancels.
  const file = directory.exists ? directory.list().find(({ size }) => size) : undefined;
  return file && encodePhoto(file.uri);
}

export function createPhotoPicker(): Pick<Device, "pickPhoto" | "takeInterruptedPhoto"> {
  // Runs at once, so that no readable copy stays on disk while the app is signed out.
  let interruptedPhoto = recoverPhoto()
    .finally(deleteCopies)
    .catch(() => undefined);

  return {
    pickPhoto,
    takeInterruptedPhoto() {
      const photo = interruptedPhoto;
      interruptedPhoto = Promise.resolve(undefined);
      return photo;
    },
  };
}
