import type { SheetPreview } from "@inchstones/core";
import type { SheetRequest } from "../ports/sheetReader";
import { ServiceError } from "../services/serviceError";
import { readSheet } from "./readSheet";

/** A refusal is returned, because an error loses its class and fields between threads. */
export type SheetTaskResult =
  { preview: SheetPreview } | { refusal: Pick<ServiceError, "code" | "key" | "params"> };

export async function runSheetTask(request: SheetRequest): Promise<SheetTaskResult> {
  try {
    return { preview: await readSheet(request) };
  } catch (error) {
    if (!(error instanceof ServiceError)) throw error;
    return { refusal: { code: error.code, key: error.key, params: error.params } };
  }
}
