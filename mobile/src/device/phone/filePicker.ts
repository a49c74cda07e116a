import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { runWithSystemUi } from "../systemUi";
import type { PickFile } from "../types/filePicker";
import { deleteCacheDirectory } from "./cacheDirectories";

const OUTPUT_DIRECTORY_NAME = "DocumentPicker";

export function createFilePicker(): PickFile {
  // Removes the copy of a previous run that ended before it could delete it.
  deleteCacheDirectory(OUTPUT_DIRECTORY_NAME);

  return async ({ mediaTypes, maxBytes }) => {
    // Android gives the original. iOS gives a copy, which would be left behind if it were copied again.
    const options = { type: [...mediaTypes], copyToCacheDirectory: Platform.OS !== "ios" };
    const asset = (await runWithSystemUi(() => getDocumentAsync(options))).assets?.[0];
    if (!asset) return { status: "cancelled" };

    const copy = new File(asset.uri);
    try {
      if (copy.size > maxBytes) return { status: "too-large" };
      return { status: "picked", fileName: asset.name, mediaType: asset.mimeType, bytes: await copy.bytes() };
    } finally {
      copy.delete();
    }
  };
}
