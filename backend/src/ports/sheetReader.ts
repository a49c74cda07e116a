import type { Language, SheetAnswers, SheetPreview } from "@inchstones/core";

export interface SheetRequest {
  bytes: Uint8Array;
  answers: SheetAnswers;
  /** The date in the child's time zone. */
  today: string;
  language: Language;
}

export interface SheetReader {
  /** Rejects with a ServiceError if the file is no spreadsheet or is over a limit. */
  readSheet(request: SheetRequest): Promise<SheetPreview>;
}
