import type { GoalStatus } from "@inchstones/core";
import type { StatusTagProps } from "../../components/StatusTag";

export const GOAL_STATUS_TAGS: Record<GoalStatus, StatusTagProps | null> = {
  active: null,
  achieved: { label: "Achieved", tone: "success", icon: "ribbon-outline" },
  archived: { label: "Archived", tone: "neutral", icon: "archive-outline" },
};
