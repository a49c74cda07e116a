import { range, sumBy } from "es-toolkit";
import type { AuthorAverage, LocationAverage } from "../../validators/progress";
import { locationTypeSchema } from "../../validators/sessionInput";
import { NO_AUTHOR_TAG, NO_LOCATION_INDEX, type Author, type EntrySeries } from "./entrySeries";

/** One author's entries at one location. */
export interface EntryGroup {
  authorIndex: number;
  locationIndex: number;
  indexes: number[];
  sum: number;
}

/** The one pass over `series` that both the averages and the thinning of a chart use. */
export function groupEntries(series: EntrySeries): EntryGroup[] {
  const groups = series.authorTags.map((_tag, authorIndex) =>
    range(NO_LOCATION_INDEX + 1).map((locationIndex): EntryGroup => ({
      authorIndex,
      locationIndex,
      indexes: [],
      sum: 0,
    })),
  );
  for (let index = 0; index < series.entryCount; index++) {
    const group = groups[series.getAuthorIndex(index)]![series.getLocationIndex(index)]!;
    group.indexes.push(index);
    group.sum += series.getValue(index);
  }
  return groups.flat().filter(({ indexes }) => indexes.length > 0);
}

function calculateAverage(groups: EntryGroup[]): Omit<LocationAverage, "locationType"> {
  const entryCount = sumBy(groups, ({ indexes }) => indexes.length);
  return { entryCount, averageValue: entryCount > 0 ? sumBy(groups, ({ sum }) => sum) / entryCount : null };
}

/** The mean value at each location, in the goal's own unit. */
export function calculateLocationAverages(groups: EntryGroup[]): LocationAverage[] {
  return locationTypeSchema.options.map((locationType, index) => ({
    locationType,
    ...calculateAverage(groups.filter(({ locationIndex }) => locationIndex === index)),
  }));
}

/** `authors` has one item for each of the series' `authorTags`. */
export function calculateAuthorAverages(groups: EntryGroup[], authors: Author[]): AuthorAverage[] {
  return authors.flatMap(({ authorKey, authorName }, index) => {
    const { entryCount, averageValue } = calculateAverage(
      groups.filter(({ authorIndex }) => authorIndex === index),
    );
    return averageValue === null || authorKey === NO_AUTHOR_TAG
      ? []
      : { authorKey, authorName, entryCount, averageValue };
  });
}
