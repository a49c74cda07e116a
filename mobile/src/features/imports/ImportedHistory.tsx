import type { ReactNode } from "react";
import { Notice } from "../../components/Notice";
import { useCurrentChild } from "../../hooks/useChildren";
import { describeImporter, describeSpans } from "./importText";
import { useImports } from "./useImports";

/** Says who imported which of a goal's entries. Renders nothing if none were imported. */
export function ImportedHistory({ childId, goalId }: { childId: string; goalId: string }): ReactNode {
  const { timeZone } = useCurrentChild();
  return useImports(childId).data?.imports.map((item) => {
    const spans = item.goals.filter((goal) => goal.goalId === goalId);
    if (spans.length === 0) return null;
    return (
      <Notice
        key={item.id}
        icon="download-outline"
        title={describeImporter(item, timeZone)}
        message={describeSpans(spans)}
      />
    );
  });
}
