import type { ReactNode } from "react";
import { createDraftFromSession } from "../../features/sessionDraft/createDraft";
import { describeEntries } from "../../features/sessionDraft/describeDraft";
import type { MoveSource } from "../../features/sessionDraft/draftSchema";
import { hasSourceChanged } from "../../features/sessionDraft/moveDraft";
import { canDeleteLocalSession } from "../../features/sessions/sessionAccess";
import { getDistinctChildName } from "../../format/childNames";
import { useAllGoals } from "../../hooks/useAllGoals";
import { useChildren } from "../../hooks/useChildren";
import { useHeldFiles } from "../../hooks/useFiles";
import { useServerClock } from "../../hooks/useServerClock";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import { useSession } from "../../hooks/useSessions";
import { t } from "../../i18n";
import { SessionForm, type SessionFormProps } from "./SessionForm";

/** The form of a new session that replaces one logged under another child. */
export function MovedSessionForm({
  moveSource,
  ...formProps
}: SessionFormProps & { moveSource: MoveSource }): ReactNode {
  const { id, childId } = moveSource;
  const getServerTime = useServerClock();
  const { moveSession } = useSessionQueue();
  const children = useChildren().data?.children ?? [];
  const source = useSession(childId, id).data;
  const hasPhotos = useHeldFiles({ type: "session", id, childId }, source?.fileIds).length > 0;
  const sourceGoals = useAllGoals(childId).data?.goals ?? [];
  const membership = children.find((child) => child.id === childId)?.membership;
  const sourceName = getDistinctChildName(children, childId) ?? t("logSession.move.anotherChild");

  const canReplaceSource =
    source &&
    membership &&
    canDeleteLocalSession(membership, source, getServerTime()) &&
    !hasSourceChanged(moveSource, source);
  if (!canReplaceSource)
    return (
      <SessionForm
        {...formProps}
        draftNotice={{
          tone: "warning",
          title: t("logSession.move.copiedFrom", { name: sourceName }),
          message: t("logSession.move.sourceKept"),
        }}
      />
    );

  const valueLines = describeEntries(createDraftFromSession(source, sourceGoals), sourceGoals).map(
    ({ goalTitle, valueText }) => t("common.labeledValue", { label: goalTitle, value: valueText }),
  );
  const message = [
    t("logSession.move.message"),
    ...(hasPhotos ? [t("files.moved")] : []),
    ...(valueLines.length > 0 ? ["", t("logSession.move.values"), ...valueLines] : []),
  ].join("\n");

  return (
    <SessionForm
      {...formProps}
      draftNotice={{ tone: "accent", title: t("logSession.move.movingFrom", { name: sourceName }), message }}
      saveSession={(content) => moveSession(content, { id, childId })}
    />
  );
}
