import { Directory, File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { DocumentOutput, SharedFile } from "../types/documents";

export function createDocumentOutput(): DocumentOutput {
  const directory = new Directory(Paths.cache, "shared");

  async function shareFile(
    { fileName, mimeType }: SharedFile,
    writeFile: (file: File) => unknown,
  ): Promise<void> {
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    try {
      await writeFile(file);
      await shareAsync(file.uri, { mimeType });
    } finally {
      directory.delete();
    }
  }

  return {
    printHtml: (html) => printAsync({ html }),
    shareText: (file, text) => shareFile(file, (target) => target.write(text)),
    shareDownload: (file, url, headers) =>
      shareFile(file, (target) => File.downloadFileAsync(url, target, { headers, idempotent: true })),
  };
}
