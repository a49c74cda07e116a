import axios from "axios";
import { getPaperFormat } from "../../../mobile/src/device/paperSize";
import { runWithStallTimeout } from "../../../mobile/src/device/stallTimeout";
import type { DocumentOutput } from "../../../mobile/src/device/types/documents";

/** `npm run dev` starts `dev/pdfRenderer.ts`. The browser tests answer the default path with the same renderer. */
const PDF_RENDERER_URL = process.env.EXPO_PUBLIC_PDF_RENDERER_URL ?? "/pdf";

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

  async sharePdf(fileName, html) {
    const format = getPaperFormat(new Intl.Locale(navigator.language).region);
    // Sent as plain text, which needs no CORS preflight.
    const response = await fetch(PDF_RENDERER_URL, {
      method: "POST",
      body: JSON.stringify({ html, format }),
    });
    if (!response.ok) throw new Error(`The PDF renderer returned status ${response.status}`);
    downloadBlob(fileName, await response.blob());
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
