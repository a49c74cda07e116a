import { getEntryTrials, selectPreviewedEntries, type CompactSession, type Goal } from "@inchstones/core";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon, IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { StatusTag } from "../../components/StatusTag";
import { formatTally, findEntryMeasure } from "../../features/sessions/sessionLabels";
import { SyncStateTag } from "../../features/sessions/SyncStateTag";
import { useOpenSession } from "../../features/sessions/useOpenSession";
import { VOIDED_TEXT_STYLE, VoidedTag } from "../../features/sessions/VoidedTag";
import { formatDayAndTime } from "../../format/dates";
import { formatEntryValue, formatMinutes } from "../../format/numbers";
import { useCurrentChild } from "../../hooks/useChildren";
import type { LocalSessionRow } from "../../hooks/useSessions";
import { t } from "../../i18n";
import { getAreaStyle, SPACE } from "../../theme";

type PreviewedEntry = CompactSession["entries"][number];

function formatEntryPreview(goal: Goal, entry: PreviewedEntry): string {
  if (entry.voided) return t("sessions.voided.tag");
  const measure = findEntryMeasure(goal, entry);
  if (!measure) return t("common.updateApp");
  const valueText = formatEntryValue(measure, entry.value);
  const trials = getEntryTrials(entry);
  return trials ? `${valueText} (${formatTally(trials, goal)})` : valueText;
}

function EntryPreview({ goal, entry }: { goal: Goal; entry: PreviewedEntry }): ReactNode {
  const { icon, tone } = getAreaStyle(goal.areaKey);
  return (
    <Row>
      <IconTile name={icon} tone={tone} size={28} />
      <AppText
        variant="small"
        numberOfLines={2}
        style={[styles.goalTitle, entry.voided && VOIDED_TEXT_STYLE]}
      >
        {goal.title}
      </AppText>
      <AppText variant="smallLabel" style={styles.value}>
        {formatEntryPreview(goal, entry)}
      </AppText>
    </Row>
  );
}

interface SessionCardProps {
  session: LocalSessionRow;
  goals: Goal[];
  /** If set, only this goal's entry is previewed. */
  goalId: string | undefined;
}

function SessionPreview({ session, goals, goalId }: SessionCardProps): ReactNode {
  const previewedEntries = selectPreviewedEntries<PreviewedEntry>(session.entries, goalId);
  const entryCount = "entryCount" in session ? session.entryCount : session.entries.length;
  const remainingCount = entryCount - previewedEntries.length;

  return (
    <>
      {session.unreadable && (
        <StatusTag label={t("sessions.unreadable.tag")} tone="warning" icon="warning-outline" />
      )}
      {previewedEntries.length > 0 && (
        <Column gap="xs">
          {previewedEntries.map((entry) => {
            const goal = goals.find(({ id }) => id === entry.goalId);
            return goal && <EntryPreview key={entry.goalId} goal={goal} entry={entry} />;
          })}
          {remainingCount > 0 && (
            <AppText variant="small" tone="neutral">
              {t("sessions.moreGoals", { count: remainingCount })}
            </AppText>
          )}
        </Column>
      )}
      {session.whatHappened ? <AppText numberOfLines={2}>{session.whatHappened}</AppText> : null}
    </>
  );
}

export const SessionCard = memo(function SessionCard(props: SessionCardProps): ReactNode {
  const { session } = props;
  const { id: childId, timeZone } = useCurrentChild();
  const openSession = useOpenSession(childId);

  return (
    <Panel onPress={() => openSession(session.id)} style={styles.card}>
      <Row>
        <Column fill gap="none">
          <AppText variant="subheading" style={session.voided && VOIDED_TEXT_STYLE}>
            {formatDayAndTime(session.startedAt, timeZone)}
          </AppText>
          <AppText variant="small" tone="neutral">
            {formatMinutes(session.durationMin)} · {t(`labels.location.${session.locationType}`)} ·{" "}
            {session.authorName}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
      <SyncStateTag syncState={session.syncState} />
      {session.voided ? <VoidedTag /> : <SessionPreview {...props} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  goalTitle: { flex: 1 },
  value: { maxWidth: "50%", textAlign: "right" },
});
