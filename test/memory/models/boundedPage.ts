import type { BoundedPage, PageBounds } from "../../../backend/src/models/boundedPage";

/** `getContent` returns what the ciphertexts of a candidate would hold. */
export function takeBoundedPage<Item>(
  candidates: Item[],
  { limit, maxBytes }: PageBounds,
  getContent: (item: Item) => unknown,
): BoundedPage<Item> {
  const items: Item[] = [];
  let totalBytes = 0;
  for (const candidate of candidates.slice(0, limit)) {
    totalBytes += Buffer.byteLength(JSON.stringify(getContent(candidate)));
    if (items.length > 0 && totalBytes > maxBytes) break;
    items.push(candidate);
  }
  return { items, hasMore: items.length < candidates.length };
}
