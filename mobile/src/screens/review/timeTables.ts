import { LOCATION_LABELS, locationTypeSchema, type Review } from "@inchstones/core";
import type { Table } from "../../components/charts/table";
import { formatMinutes, formatNumber } from "../../format/numbers";

type TimeTotals = Review["sessionTime"];

const VALUE_HEADINGS = ["Sessions", "Time"];

function formatSums(totals: TimeTotals): string[] {
  return [
    formatNumber(totals.reduce((sum, { sessionCount }) => sum + sessionCount, 0)),
    formatMinutes(totals.reduce((sum, { minutes }) => sum + minutes, 0)),
  ];
}

export function buildAuthorTimeTable(totals: TimeTotals): Table {
  const namesByAuthorKey = new Map(totals.map(({ authorKey, authorName }) => [authorKey, authorName]));
  const rows = [...namesByAuthorKey].map(([authorKey, authorName]) => {
    const authorTotals = totals.filter((total) => total.authorKey === authorKey);
    const locationTimes = authorTotals.map(
      ({ locationType, minutes }) => `${LOCATION_LABELS[locationType]} ${formatMinutes(minutes)}`,
    );
    return { label: authorName, detail: locationTimes.join(", "), values: formatSums(authorTotals) };
  });
  return { labelHeading: "Person", valueHeadings: VALUE_HEADINGS, rows };
}

export function buildLocationTimeTable(totals: TimeTotals): Table {
  const rows = locationTypeSchema.options.flatMap((locationType) => {
    const locationTotals = totals.filter((total) => total.locationType === locationType);
    if (locationTotals.length === 0) return [];
    return { label: LOCATION_LABELS[locationType], values: formatSums(locationTotals) };
  });
  return {
    labelHeading: "Place",
    valueHeadings: VALUE_HEADINGS,
    rows: [...rows, { label: "Total", values: formatSums(totals) }],
  };
}
