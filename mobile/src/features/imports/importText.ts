import type { Import } from "@inchstones/core";
import { sumBy } from "es-toolkit";
import { formatDate } from "../../format/dates";
import { t } from "../../i18n";

type Span = Pick<Import["goals"][number], "entryCount" | "firstDate" | "lastDate">;

/** As in "212 entries, 6 Jan 2025 to 18 Dec 2026". `spans` must not be empty. */
export function describeSpans(spans: Span[]): string {
  const dates = spans.flatMap(({ firstDate, lastDate }) => [firstDate, lastDate]).sort();
  return t("imports.span", {
    count: sumBy(spans, ({ entryCount }) => entryCount),
    from: formatDate(dates[0]!),
    to: formatDate(dates.at(-1)!),
  });
}

export function describeImporter({ authorName, createdAt }: Import, timeZone: string): string {
  return t("imports.history.importedBy", { name: authorName, date: formatDate(createdAt, timeZone) });
}
