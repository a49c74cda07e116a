import type { SheetAnswers, SheetPreview } from "@inchstones/core";
import { readSheet } from "../../src/sheets/readSheet";

export function readContent(content: string | Uint8Array, answers: SheetAnswers = {}) {
  return readSheet({ bytes: Buffer.from(content), answers, today: "2027-01-09", language: "en" });
}

/** One line for each entry, problem and open question. */
export function summarizePreview({ entries, problems, questions }: SheetPreview) {
  return [
    ...entries.map(({ date, column, value }) => `${date} ${column} ${value}`),
    ...problems.map(({ row, column }) => `problem ${row} ${column}`),
    ...questions.map(({ code }) => `question ${code}`),
  ];
}

export async function summarizeContent(content: string | Uint8Array, answers?: SheetAnswers) {
  return summarizePreview(await readContent(content, answers));
}
