import { MINUTE_MS } from "@inchstones/core";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { getPaperFormat, PAPER_SIZES } from "../paperSize";
import { runWithStallTimeout } from "../stallTimeout";
import { runWithSystemUi } from "../systemUi";
import type { DocumentOutput, SharedFile } from "../types/documents";
import { deleteCacheDirectory } from "./cacheDirectories";

/** In points. iOS takes its page margins from this option, and Android from the HTML's `@page` rule. */
const IOS_PAGE_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };
/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";
/**
 * `shareAsync` can resolve before the file is read: on Android when the chooser returns, and on iOS when an
 * activity is cancelled and the sheet stays open.
 */
const DELETE_DELAY_MS = 5 * MINUTE_MS;
/** Where `printToFileAsync` writes, within the cache directory, on both platforms. */
const PRINT_DIRECTORY_NAME = "Print";
const SHARE_DIRECTORY_NAME = "shared";

async function printHtml(html: string): Promise<void> {
  try {
    await runWithSystemUi(() => printAsync({ html, margins: IOS_PAGE_MARGINS }));
  } catch (error) {
    if ((error as { code?: string }).code !== PRINT_CANCELLED_CODE) throw error;
  }
}

async function writePdf(html: string, target: File): Promise<void> {
  const paperSize = PAPER_SIZES[getPaperFormat(getLocales()[0].regionCode)];
  const { uri } = await printToFileAsync({ html, ...paperSize, margins: IOS_PAGE_MARGINS });
  const rendered = new File(uri);
  try {
    await rendered.copy(target);
  } finally {
    rendered.delete();
  }
}

export function createDocumentOutput(): DocumentOutput {
  // Removes the files of a previous run that ended before it could delete them.
  deleteCacheDirectory(SHARE_DIRECTORY_NAME);
  deleteCacheDirectory(PRINT_DIRECTORY_NAME);

  async function shareFile(
    { fileName, mimeType }: SharedFile,
    writeFile: (file: File) => unknown,
  ): Promise<void> {
    // One directory per share, so that a delayed deletion cannot remove a later file of the same name.
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME, randomUUID());
    const deleteDirectory = (): void => deleteCacheDirectory(SHARE_DIRECTORY_NAME, directory.name);
    directory.create({ intermediates: true });
    try {
      const file = new File(directory, fileName);
      await writeFile(file);
      await runWithSystemUi(() => shareAsync(file.uri, { mimeType }));
    } catch (error) {
      deleteDirectory();
      throw error;
    }
    setTimeout(deleteDirectory, DELETE_DELAY_MS);
  }

  return {
    printHtml,
    sharePdf: (fileName, html) =>
      shareFile({ fileName, mimeType: "application/pdf" }, (target) => writePdf(html, target)),
    shareText: (file, text) => shareFile(file, (target) => target.write(text)),
    shareDownload: (file, url, headers) =>
      shareFile(file, (target) =>
        runWithStallTimeout((options) => File.downloadFileAsync(url, target, { ...options, headers })),
      ),
  };
}
