import { uniqBy } from "es-toolkit";
import type { Goal } from "../../validators/goals";

/** Commas, semicolons and line ends, in Latin, Arabic and CJK text. */
const ITEM_SEPARATOR = /[,;\n،؛、，；]/;

export function isDistinctTotal({
  countsDistinct,
  countBasis,
}: Pick<Goal, "countsDistinct" | "countBasis">): boolean {
  return countsDistinct && countBasis === "total";
}

/** Accents are kept, because "papa" and "papá" are different words. */
function getItemKey(item: string): string {
  return item
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\p{P}\s]/gu, "");
}

/** The different items that `note` lists. Case, spaces and punctuation make no difference. */
export function parseItems(note: string): string[] {
  const items = note.split(ITEM_SEPARATOR).map((item) => item.trim());
  return uniqBy(items.filter(getItemKey), getItemKey);
}

/**
 * For each of `entries`, oldest first, how many of its items are in `knownItems` or an earlier entry.
 * A note that does not list exactly `value` items is ordinary text, and repeats nothing.
 */
export function countRepeatedItems(
  entries: { value: number; note: string }[],
  knownItems: string[] = [],
): { repeatCounts: number[]; items: string[] } {
  const itemsByKey = new Map(knownItems.map((item) => [getItemKey(item), item]));
  const repeatCounts = entries.map(({ value, note }) => {
    const items = parseItems(note);
    if (items.length !== value) return 0;
    const newItems = items.filter((item) => !itemsByKey.has(getItemKey(item)));
    for (const item of newItems) itemsByKey.set(getItemKey(item), item);
    return items.length - newItems.length;
  });
  return { repeatCounts, items: [...itemsByKey.values()] };
}
