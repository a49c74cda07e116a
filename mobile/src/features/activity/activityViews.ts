import type { ActivityItem, ActivityKind, MessageKey } from "@inchstones/core";
import type { ChildrenRoutes } from "../../navigation/routes";
import type { IconName, ToneName } from "../../theme";
import { NOTE_STYLES } from "../notes/noteStyles";

type ItemRoute = {
  [Name in keyof ChildrenRoutes]: { name: Name; params: ChildrenRoutes[Name] };
}[keyof ChildrenRoutes];

interface ItemAppearance {
  /** Takes the actor's `name`. */
  title: MessageKey;
  icon: IconName;
  tone: ToneName;
}

interface ActivityView extends ItemAppearance {
  /** The screen that shows the item. Opening it, from anywhere, marks the item read. */
  getRoute(item: ActivityItem): ItemRoute;
  /** Set if the record is not prefetched, so that offline its screen may open without it. */
  needsConnection?: true;
}

const getGoalRoute: ActivityView["getRoute"] = ({ childId, id }) => ({
  name: "GoalDetail",
  params: { childId, goalId: id },
});

const ACTIVITY_VIEWS: Record<ActivityKind, ActivityView> = {
  session: {
    title: "activity.kinds.session",
    icon: "document-text-outline",
    tone: "blue",
    getRoute: ({ childId, id }) => ({ name: "SessionDetail", params: { childId, sessionId: id } }),
  },
  post: {
    title: "activity.kinds.post",
    icon: "chatbubbles-outline",
    tone: "violet",
    getRoute: ({ childId, id }) => ({ name: "Board", params: { childId, postId: id } }),
    needsConnection: true,
  },
  "goal-set": {
    title: "activity.kinds.goalSet",
    icon: "flag-outline",
    tone: "orange",
    getRoute: getGoalRoute,
  },
  "goal-achieved": {
    title: "activity.kinds.goalAchieved",
    icon: "trophy-outline",
    tone: "success",
    getRoute: getGoalRoute,
  },
  note: {
    title: "activity.kinds.note",
    ...NOTE_STYLES.general,
    getRoute: ({ childId, id }) => ({ name: "Notes", params: { childId, noteId: id } }),
    needsConnection: true,
  },
  import: {
    title: "activity.kinds.import",
    icon: "trending-up-outline",
    tone: "teal",
    getRoute: ({ childId }) => ({ name: "Progress", params: { childId } }),
  },
  "access-request": {
    title: "activity.kinds.accessRequest",
    icon: "key-outline",
    tone: "pink",
    getRoute: ({ childId }) => ({ name: "Circle", params: { childId } }),
  },
  "review-request": {
    title: "reviews.request",
    icon: "create-outline",
    tone: "teal",
    getRoute: ({ childId, id }) => ({ name: "Review", params: { childId, reviewId: id } }),
    needsConnection: true,
  },
};

const VARIANT_APPEARANCES: Record<string, ItemAppearance> = {
  win: { title: "activity.kinds.win", ...NOTE_STYLES.win },
  change: { title: "activity.kinds.change", ...NOTE_STYLES.change },
  incident: { title: "activity.kinds.incident", ...NOTE_STYLES.incident },
};

export function getActivityView({ kind, variant = "" }: ActivityItem): ActivityView {
  return { ...ACTIVITY_VIEWS[kind], ...VARIANT_APPEARANCES[variant] };
}
