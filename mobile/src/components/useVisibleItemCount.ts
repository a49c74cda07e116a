import { useDeferredValue } from "react";
import { useWindowDimensions } from "react-native";

/** Lower bounds at the default text size, for a column of items on a page that is scrolled to its start. */
export interface ItemLayout {
  minItemHeight: number;
  /** What the bars and the content above the items take of the window. */
  reservedHeight: number;
}

/** The most items that can be in the viewport, and at least one. */
export function useVisibleItemCount({ minItemHeight, reservedHeight }: ItemLayout): number {
  const availableHeight = useWindowDimensions().height - reservedHeight;
  return Math.max(1, Math.ceil(availableHeight / minItemHeight));
}

/** As `useVisibleItemCount`, for items whose heights differ widely. */
export function useVisibleItemCountByHeights<Item>(
  items: Item[],
  getMinHeight: (item: Item) => number,
  reservedHeight: number,
): number {
  let remainingHeight = useWindowDimensions().height - reservedHeight;
  let itemCount = 1;
  for (const item of items) {
    remainingHeight -= getMinHeight(item);
    if (remainingHeight <= 0) break;
    itemCount += 1;
  }
  return itemCount;
}

/** How many items to render: those that can be in the viewport at first, then all of them in a background render. */
export function useRenderLimit(layout: ItemLayout): number {
  return useDeferredValue(Infinity, useVisibleItemCount(layout));
}
