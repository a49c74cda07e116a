import { ALL_TOPICS, type ActivityItem, type SeenMark } from "../validators/activity";

/** How long a record is news. */
export const ACTIVITY_WINDOW_DAYS = 30;

export function isCoveredByMark(
  item: Pick<ActivityItem, "kind" | "id" | "childId" | "arrivedAt">,
  { childId, topic, through }: SeenMark,
): boolean {
  return (
    item.childId === childId && [ALL_TOPICS, item.kind, item.id].includes(topic) && item.arrivedAt <= through
  );
}
