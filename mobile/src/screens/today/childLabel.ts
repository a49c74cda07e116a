import type { Child } from "@inchstones/core";
import { getDistinctChildName } from "../../format/childNames";

/** Undefined for an only child, whose name would be on every line. */
export function getChildLabel(children: Child[], childId: string): string | undefined {
  return children.length > 1 ? getDistinctChildName(children, childId) : undefined;
}
