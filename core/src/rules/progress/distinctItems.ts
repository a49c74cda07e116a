import type { Goal } from "../../validators/goals";

type ItemEntry = { value: number; note: string };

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

function parseItemsByKey(note: string): Map<string, string> {
  const itemsByKey = new Map<string, string>();
  for (const item of note.split(ITEM_SEPARATOR)) {
    const key = getItemKey(item);
    if (key && !itemsByKey.has(key)) itemsByKey.set(key, item.trim());
  }
  return itemsByKey;
}

/** The different items that `note` lists. Case, spaces and punctuation make no difference. */
export function parseItems(note: string): string[] {
  return [...parseItemsByKey(note).values()];
}

/**
 * Adds an entry's new items to `itemsByKey`, and returns how many of its items were there already.
 * A note that does not list exactly `value` items is ordinary text, and repeats nothing.
 */
export function addItems(itemsByKey: Map<string, string>, { value, note }: ItemEntry): number {
  const items = parseItemsByKey(note);
  if (items.size !== value) return 0;
  const newItems = [...items].filter(([key]) => !itemsByKey.has(key));
  for (const [key, item] of newItems) itemsByKey.set(key, item);
  return items.size - newItems.length;
}

/** For each of `entries`, oldest first, how many of its items are in `knownItems` or an earlier entry. */
export function countRepeatedItems(
  entries: ItemEntry[],
  knownItems: string[] = [],
): { repeatCounts: number[]; items: string[] } {
  const itemsByKey = new Map(knownItems.map((item) => [getItemKey(item), item]));
  const repeatCounts = entries.map((entry) => addItems(itemsByKey, entry));
  return { repeatCounts, items: [...itemsByKey.values()] };
}
