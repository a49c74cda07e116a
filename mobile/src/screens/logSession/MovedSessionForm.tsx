import type { ReactNode } from "react";
import { createDraftFromSession } from "../../features/sessionDraft/createDraft";
import { describeEntries } from "../../features/sessionDraft/describeDraft";
import type { MoveSource } from "../../features/sessionDraft/draftSchema";
import { hasSourceChanged } from "../../features/sessionDraft/moveDraft";
import { canDeleteLocalSession } from "../../features/sessions/sessionAccess";
import { getDistinctChildName } from "../../format/childNames";
import { useChildren } from "../../hooks/useChildren";
import { useGoals } from "../../hooks/useGoals";
import { useServerClock } from "../../hooks/useServerClock";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import { useSession } from "../../hooks/useSessions";
import { SessionForm, type SessionFormProps } from "./SessionForm";

const SOURCE_KEPT_MESSAGE =
  "The first session has been changed, locked or removed since you began, so saving this one won't delete it.";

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
  const sourceGoals = useGoals(childId).data?.goals ?? [];
  const membership = children.find((child) => child.id === childId)?.membership;
  const sourceName = getDistinctChildName(children, childId) ?? "another child";

  const canReplaceSource =
    source &&
    membership &&
    canDeleteLocalSession(membership, source, getServerTime()) &&
    !hasSourceChanged(moveSource, source);
  if (!canReplaceSource)
    return (
      <SessionForm
        {...formProps}
        draftNotice={{ tone: "warning", title: `Copied from ${sourceName}`, message: SOURCE_KEPT_MESSAGE }}
      />
    );

  const valueLines = describeEntries(createDraftFromSession(source, sourceGoals), sourceGoals).map(
    ({ goalTitle, valueText }) => `${goalTitle}: ${valueText}`,
  );
  const message = [
    "The time and notes are filled in. The first session is deleted once this one is saved.",
    ...(valueLines.length > 0
      ? ["\nThe goals differ, so enter any values again. You had:", ...valueLines]
      : []),
  ].join("\n");

  return (
    <SessionForm
      {...formProps}
      draftNotice={{ tone: "accent", title: `Moving from ${sourceName}`, message }}
      saveSession={(content) => moveSession(content, { id, childId })}
    />
  );
}
