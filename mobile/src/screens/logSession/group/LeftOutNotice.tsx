import { useState, type ReactNode } from "react";
import { ActionButton } from "../../../components/ActionButton";
import { Notice } from "../../../components/Notice";
import type { VisitPreset } from "../../../features/sessionDraft/sessionSetup";
import { useStoredDrafts } from "../../../features/sessionDraft/useStoredDrafts";
import { hasOtherDraft } from "../../../features/sessionDraft/visitDrafts";
import { useLoggableChildren } from "../../../features/sessions/useLoggableChildren";
import { getDistinctChildName } from "../../../format/childNames";
import { t } from "../../../i18n";
import { useAppNavigation } from "../../../navigation/routes";

/** Names the children of `visit` who join its session only once their other one is saved or discarded. */
export function LeftOutNotice({ visit, childId }: { visit: VisitPreset; childId: string }): ReactNode {
  const navigation = useAppNavigation();
  const children = useLoggableChildren();
  const [storedDrafts] = useState(useStoredDrafts());
  const leftOutIds = visit.children
    .filter((child) => hasOtherDraft(storedDrafts, child))
    .map((child) => child.childId);
  const [firstId] = leftOutIds;
  // If `childId` is one of them, the form shows that other session and not the visit's.
  if (!firstId || leftOutIds.includes(childId)) return null;

  const names = leftOutIds.map((id) => getDistinctChildName(children, id) ?? "");
  return (
    <Notice
      tone="warning"
      icon="people-outline"
      message={t("logSession.group.leftOut", { names: names.join(", "), count: names.length })}
    >
      <ActionButton
        label={t("logSession.group.openDraft", { name: names[0]! })}
        icon="arrow-forward"
        variant="inline"
        onPress={() => navigation.push("LogSession", { childId: firstId })}
      />
    </Notice>
  );
}
