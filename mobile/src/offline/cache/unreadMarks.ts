import { isCoveredByMark, type ActivityItem, type Child, type SeenMark } from "@inchstones/core";
import { buildQueryKey } from "../../api/queries";

/** As a filter, it also matches the longer list of "Show more". */
export const ACTIVITY_KEY = buildQueryKey(null, "listActivity", {});

function isNewlySeen(item: ActivityItem, marks: SeenMark[]): boolean {
  return item.isUnread && marks.some((mark) => isCoveredByMark(item, mark));
}

export function applySeenMarks(items: ActivityItem[], marks: SeenMark[]): ActivityItem[] {
  return items.map((item) => (isNewlySeen(item, marks) ? { ...item, isUnread: false } : item));
}

export type UnreadCounts = Required<Pick<Child, "unreadCount" | "unreadPostCount">>;

/** The child's counts without those of `items` that `marks` newly cover. */
export function subtractSeenItems(child: Child, items: ActivityItem[], marks: SeenMark[]): UnreadCounts {
  const { id, unreadCount = 0, unreadPostCount = 0 } = child;
  const seenItems = items.filter((item) => item.childId === id && isNewlySeen(item, marks));
  return {
    unreadCount: Math.max(0, unreadCount - seenItems.length),
    unreadPostCount: Math.max(0, unreadPostCount - seenItems.filter(({ kind }) => kind === "post").length),
  };
}
