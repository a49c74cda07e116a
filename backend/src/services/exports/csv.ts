import { getTranslator, type Language, type MessageKey } from "@inchstones/core";
import { stringify } from "csv-stringify/sync";
import { memoize } from "es-toolkit";

export type CsvRow = (string | number | null)[];

export type TranslateLabel = (key: MessageKey) => string;

/** Every row repeats a few labels, and translating them is much of its cost. */
export function createLabelTranslator(language: Language): TranslateLabel {
  return memoize((key: MessageKey) => getTranslator(language)(key));
}

/** Writes CSV for spreadsheets: a byte order mark for accents, CRLF, and no cell that reads as a formula. */
export async function* generateCsv(
  header: string[],
  rowBatches: AsyncIterable<CsvRow[]> | Iterable<CsvRow[]>,
): AsyncGenerator<string> {
  // Text is always quoted, so that a semicolon, tab or line feed in it cannot start a new cell.
  const options = { record_delimiter: "windows", escape_formulas: true, quoted_string: true } as const;
  yield stringify([header], { ...options, bom: true });
  for await (const rows of rowBatches) yield stringify(rows, options);
}
