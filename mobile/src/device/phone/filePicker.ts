import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { runWithSystemUi } from "../systemUi";
import type { PickFile } from "../types/filePicker";

export const pickFile: PickFile = async ({ mediaTypes, maxBytes }) => {
  const { assets } = await runWithSystemUi(() =>
    getDocumentAsync({ type: [...mediaTypes], copyToCacheDirectory: true }),
  );
  const asset = assets?.[0];
  if (!asset) return { status: "cancelled" };

  const copy = new File(asset.uri);
  try {
    if (copy.size > maxBytes) return { status: "too-large" };
    return { status: "picked", fileName: asset.name, mediaType: asset.mimeType, bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
};
