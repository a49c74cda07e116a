export interface SharedFile {
  fileName: string;
  mimeType: string;
}

export interface DocumentOutput {
  printHtml(html: string): Promise<void>;
  /** Renders `html` on the paper size of the user's region. */
  sharePdf(fileName: string, html: string): Promise<void>;
  shareText(file: SharedFile, text: string): Promise<void>;
  /** Streams `url` to a file and shares it. Rejects if it stalls, or unless the response status is 2xx. */
  shareDownload(file: SharedFile, url: string, headers: Record<string, string>): Promise<void>;
}
