import { locationTypeSchema, type SavedReview } from "@inchstones/core";
import { sumBy } from "es-toolkit";
import type { Table, TableRow } from "../../components/charts/table";
import { formatMinutes, formatNumber } from "../../format/numbers";
import { t } from "../../i18n";

type TimeTotals = SavedReview["sessionTime"];

function listValueHeadings(): string[] {
  return [t("review.time.sessions"), t("review.time.time")];
}

function formatSums(totals: TimeTotals): string[] {
  return [
    formatNumber(sumBy(totals, ({ sessionCount }) => sessionCount)),
    formatMinutes(sumBy(totals, ({ minutes }) => minutes)),
  ];
}

export function buildTotalRow(totals: TimeTotals): TableRow {
  return { label: t("review.time.total"), values: formatSums(totals) };
}

export function buildAuthorTimeTable(totals: TimeTotals): Table {
  const namesByAuthorKey = new Map(totals.map(({ authorKey, authorName }) => [authorKey, authorName]));
  const rows = [...namesByAuthorKey].map(([authorKey, authorName]) => {
    const authorTotals = totals.filter((total) => total.authorKey === authorKey);
    const locationTimes = authorTotals.map(
      ({ locationType, minutes }) => `${t(`labels.location.${locationType}`)} ${formatMinutes(minutes)}`,
    );
    return { label: authorName, detail: locationTimes.join(", "), values: formatSums(authorTotals) };
  });
  return { labelHeading: t("review.time.person"), valueHeadings: listValueHeadings(), rows };
}

export function buildLocationTimeTable(totals: TimeTotals): Table {
  const rows = locationTypeSchema.options.flatMap((locationType) => {
    const locationTotals = totals.filter((total) => total.locationType === locationType);
    if (locationTotals.length === 0) return [];
    return { label: t(`labels.location.${locationType}`), values: formatSums(locationTotals) };
  });
  return {
    labelHeading: t("review.time.place"),
    valueHeadings: listValueHeadings(),
    rows: [...rows, buildTotalRow(totals)],
  };
}
