import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { chromium } from "@playwright/test";
import express from "express";
import type { PaperFormat } from "../mobile/src/device/paperSize";
import { findChromium } from "./chromium";

export interface PdfRequest {
  html: string;
  format: PaperFormat;
}

/** The page runs no script and has no network. */
export async function renderPdf({ html, format }: PdfRequest): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format });
  } finally {
    await browser.close();
  }
}

/** Does for the browser preview what expo-print does on a phone, since a page cannot write a PDF. Resolves to its URL. */
export async function startPdfRenderer(browserOrigin: string): Promise<string> {
  const app = express().post(
    "/",
    express.json({ type: "text/plain", limit: "20mb" }),
    async (request, response) => {
      if (request.get("origin") !== browserOrigin) return void response.sendStatus(403);
      response.set("access-control-allow-origin", browserOrigin);
      response.type("pdf").send(await renderPdf(request.body));
    },
  );
  const server = app.listen(0, "127.0.0.1").unref();
  await once(server, "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
