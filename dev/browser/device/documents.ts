import axios from "axios";
import { runWithStallTimeout } from "../../../mobile/src/device/stallTimeout";
import type { DocumentOutput } from "../../../mobile/src/device/types/documents";

function downloadBlob(fileName: string, blob: Blob): void {
  const link = Object.assign(document.createElement("a"), {
    download: fileName,
    href: URL.createObjectURL(blob),
  });
  link.click();
  URL.revokeObjectURL(link.href);
}

export const documents: DocumentOutput = {
  async printHtml(html) {
    const preview = window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
    if (!preview) throw new Error("The browser blocked the print preview window");
    preview.addEventListener("load", () => preview.print());
  },

  shareText: async ({ fileName, mimeType }, text) =>
    downloadBlob(fileName, new Blob([text], { type: mimeType })),

  async shareDownload({ fileName }, url, headers) {
    const response = await runWithStallTimeout(({ signal, onProgress }) =>
      axios.get<Blob>(url, { headers, signal, responseType: "blob", onDownloadProgress: onProgress }),
    );
    downloadBlob(fileName, response.data);
  },
};
