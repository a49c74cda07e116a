import { MEASURES, type Goal } from "@inchstones/core";
import { memo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { useConfirm } from "../../components/ConfirmProvider";
import { FieldMessage } from "../../components/form/Field";
import { useErrorAnchor } from "../../components/FormScrollView";
import { Icon, IconTile } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { Touchable } from "../../components/Touchable";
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
import { hasKnownMeasure } from "../../hooks/useAllGoals";
import { t } from "../../i18n";
import { getAreaStyle, SPACE } from "../../theme";
import { EntryFields } from "./EntryFields";
import { EntryReadout } from "./EntryReadout";
import { getMeasureControls } from "./measureControls";

interface EntryCardProps {
  /** Undefined if the goal has left the author's areas. */
  goal: Goal | undefined;
  entry: DraftEntry;
  error: string | undefined;
  isExpandedByDefault: boolean;
  updateDraft: UpdateDraft;
}

function RemoveButton({ goal, entry, updateDraft }: EntryCardProps): ReactNode {
  const requestConfirmation = useConfirm();
  const title = getGoalTitle(goal);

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
    <IconButton
      label={t("logSession.entry.remove", { goal: title })}
      icon="remove-circle-outline"
      tone="neutral"
      onPress={removeEntry}
    />
  );
}

/** A compact row that is scored with one tap. Its title expands it to the wording, typing and the note. */
function ScorableEntry(props: EntryCardProps & { goal: Goal }): ReactNode {
  const { goal, entry, error, isExpandedByDefault, updateDraft } = props;
  const [view, setView] = useState<"compact" | "expanded" | "typing">();
  const isExpanded = view ? view !== "compact" : isExpandedByDefault;
  // The row stays expanded once its error is corrected, which can happen in the middle of typing.
  if (error && !isExpanded) setView("expanded");

  const { Control, ValueInput } = getMeasureControls(goal);
  const { icon, tone } = getAreaStyle(goal.areaKey);
  const updateEntry: UpdateEntry = (update) => updateDraft((draft) => updateGoalEntry(draft, goal, update));
  const entryProps = { goal, entry, updateEntry };

  return (
    <>
      <Row gap="none">
        <Touchable
          aria-expanded={isExpanded}
          accessibilityHint={t("logSession.entry.expandHint")}
          onPress={() => setView(isExpanded ? "compact" : "expanded")}
          style={styles.heading}
        >
          <IconTile name={icon} tone={tone} size={32} />
          <Column fill gap="none">
            <AppText variant="label" numberOfLines={isExpanded ? undefined : 2}>
              {goal.title}
            </AppText>
            <EntryReadout goal={goal} entry={entry} isExpanded={isExpanded} />
          </Column>
          <Column gap="none">
            {!isExpanded && entry.note !== "" && <Icon name="create-outline" size={18} />}
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
          </Column>
        </Touchable>
        {ValueInput && !isExpanded && (
          <IconButton
            label={t("logSession.entry.typeFor", { goal: goal.title })}
            icon="keypad-outline"
            tone="neutral"
            onPress={() => setView("typing")}
          />
        )}
      </Row>
      {goal.allowedHelp !== "" && !MEASURES[goal.measureType].isShare && (
        <FieldMessage hint={t("goals.help.summary", { help: goal.allowedHelp })} />
      )}
      <Control {...entryProps} isExpanded={isExpanded} />
      {isExpanded && (
        <EntryFields {...entryProps} error={error} autoFocus={view === "typing"}>
          <RemoveButton {...props} />
        </EntryFields>
      )}
    </>
  );
}

/** What remains of an entry whose goal is hidden, or has a measure that is unknown or has changed. */
function UnscorableContent({ goal, entry, updateDraft }: EntryCardProps): ReactNode {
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
        onPress={() =>
          updateDraft((draft) => updateGoalEntry(draft, goal, (current) => setValue(current, "")))
        }
      />
    </Notice>
  );
}

function UnscorableEntry(props: EntryCardProps): ReactNode {
  const { goal, entry } = props;
  const isReadOnly = entry.savedEntry && goal && !hasKnownMeasure(goal);
  return (
    <Column gap="xs" style={styles.unscorable}>
      <Row>
        <AppText variant="label" style={styles.title}>
          {getGoalTitle(goal)}
        </AppText>
        {!isReadOnly && <RemoveButton {...props} />}
      </Row>
      <UnscorableContent {...props} />
    </Column>
  );
}

/** Memoized, so that a tap re-renders only the card that it changes. */
export const EntryCard = memo(function EntryCard(props: EntryCardProps): ReactNode {
  const { goal, entry, error } = props;
  const errorAnchor = useErrorAnchor(Boolean(error));
  const isScorable = goal && hasKnownMeasure(goal) && !hasStaleMeasure(entry, goal);

  return (
    <Panel style={styles.card}>
      <Column ref={errorAnchor} role="group" aria-label={getGoalTitle(goal)} gap="xs">
        {isScorable ? <ScorableEntry {...props} goal={goal} /> : <UnscorableEntry {...props} />}
        <FieldMessage error={error} />
      </Column>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACE.xs },
  heading: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  unscorable: { padding: SPACE.sm },
  title: { flex: 1 },
});
