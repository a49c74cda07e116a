import { mergeQueuedPoints, type Goal } from "@inchstones/core";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { useConfirm } from "../../components/ConfirmProvider";
import { FieldMessage } from "../../components/form/Field";
import { useErrorAnchor } from "../../components/FormScrollView";
import { IconTile } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { describeValue } from "../../features/sessionDraft/describeDraft";
import type { DraftEntry, UpdateDraft, UpdateEntry } from "../../features/sessionDraft/draftSchema";
import {
  hasStaleMeasure,
  isEntryBlank,
  removeGoal,
  setValue,
  updateGoalEntry,
} from "../../features/sessionDraft/entries";
import { getGoalTitle } from "../../features/sessions/sessionLabels";
import { formatDay } from "../../format/dates";
import { formatGoalValue } from "../../format/numbers";
import { hasKnownMeasure } from "../../hooks/useAllGoals";
import { useCurrentChild } from "../../hooks/useChildren";
import { useQueuedRevisions } from "../../hooks/useSessionQueue";
import { t } from "../../i18n";
import { getAreaStyle, SPACE } from "../../theme";
import { EntryFields } from "./EntryFields";

interface EntryCardProps {
  /** Undefined if the goal has left the author's areas. */
  goal: Goal | undefined;
  entry: DraftEntry;
  error: string | undefined;
  updateDraft: UpdateDraft;
}

/** The goal's latest value, including the sessions that are still in the queue. */
function LastValue({ goal }: { goal: Goal }): ReactNode {
  const { timeZone } = useCurrentChild();
  const revisions = useQueuedRevisions(goal.childId);
  const point = mergeQueuedPoints(goal.id, goal.latestEntry ? [goal.latestEntry] : [], revisions).at(-1);
  // If a queued change removes `latestEntry`, the entry before it is unknown until the next sync.
  const placeholder = goal.latestEntry
    ? t("logSession.entry.lastUnknown")
    : t("logSession.entry.neverLogged");
  return (
    <AppText variant="small" tone="neutral" numberOfLines={1}>
      {point
        ? t("logSession.entry.last", {
            value: formatGoalValue(goal, point.value),
            day: formatDay(point.startedAt, timeZone),
          })
        : placeholder}
    </AppText>
  );
}

const GoalHeading = memo(function GoalHeading({ goal }: Pick<EntryCardProps, "goal">): ReactNode {
  const { icon, tone } = getAreaStyle(goal?.areaKey);
  return (
    <Row fill gap="md">
      <IconTile name={icon} tone={tone} size={36} />
      <Column fill gap="none">
        <AppText role="heading" variant="label">
          {getGoalTitle(goal)}
        </AppText>
        {goal && hasKnownMeasure(goal) && <LastValue goal={goal} />}
      </Column>
    </Row>
  );
});

function EntryBody({ goal, entry, error, updateDraft }: EntryCardProps): ReactNode {
  if (!goal) return <AppText selectable>{`${describeValue(entry, goal)}\n${entry.note}`.trim()}</AppText>;

  if (!hasKnownMeasure(goal)) {
    return (
      <>
        <Notice
          icon="arrow-up-circle-outline"
          title={t("common.updateApp")}
          message={t(entry.savedEntry ? "logSession.entry.unknownKept" : "logSession.entry.unknownSkipped")}
        />
        {entry.note ? <AppText selectable>{entry.note}</AppText> : null}
      </>
    );
  }

  const updateEntry: UpdateEntry = (update) => updateDraft((draft) => updateGoalEntry(draft, goal, update));
  if (!hasStaleMeasure(entry, goal))
    return <EntryFields goal={goal} entry={entry} error={error} updateEntry={updateEntry} />;

  return (
    <Notice
      tone="warning"
      title={t("logSession.entry.staleTitle")}
      message={t("logSession.entry.staleValue", { value: describeValue(entry, goal) })}
    >
      <ActionButton
        label={t("logSession.entry.enterAgain")}
        accessibilityLabel={t("logSession.entry.enterAgainFor", { goal: goal.title })}
        tone="warning"
        onPress={() => updateEntry((current) => setValue(current, ""))}
      />
    </Notice>
  );
}

/** Memoized, so that a tap re-renders only the card that it changes. */
export const EntryCard = memo(function EntryCard(props: EntryCardProps): ReactNode {
  const { goal, entry, error, updateDraft } = props;
  const requestConfirmation = useConfirm();
  const errorAnchor = useErrorAnchor(Boolean(error));
  const title = getGoalTitle(goal);
  const isReadOnly = entry.savedEntry && goal && !hasKnownMeasure(goal);

  async function removeEntry(): Promise<void> {
    const canRemove =
      isEntryBlank(entry) ||
      (await requestConfirmation({
        title: t("logSession.entry.removeTitle"),
        message: t("logSession.entry.removeMessage", { goal: title }),
        confirmLabel: t("common.remove"),
        isDestructive: true,
      }));
    if (canRemove) updateDraft((draft) => removeGoal(draft, entry.goalId));
  }

  return (
    <Panel style={styles.card}>
      <Column ref={errorAnchor} role="group" aria-label={title} gap="sm">
        <Row gap="none">
          <GoalHeading goal={goal} />
          {!isReadOnly && (
            <IconButton
              label={t("logSession.entry.remove", { goal: title })}
              icon="close"
              tone="neutral"
              onPress={removeEntry}
            />
          )}
        </Row>
        <EntryBody {...props} />
        <FieldMessage error={error} />
      </Column>
    </Panel>
  );
});

const styles = StyleSheet.create({ card: { padding: SPACE.md } });
