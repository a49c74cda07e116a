import { type Goal } from "@inchstones/core";
import { memo, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { EntryValue } from "../../features/sessions/EntryValue";
import { SyncStateTag } from "../../features/sessions/SyncStateTag";
import { useOpenSession } from "../../features/sessions/useOpenSession";
import { formatDay } from "../../format/dates";
import { useCurrentChild } from "../../hooks/useChildren";
import type { LocalSession } from "../../hooks/useSessions";
import { t } from "../../i18n";

interface GoalEntryCardProps {
  goal: Goal;
  session: LocalSession;
}

export const GoalEntryCard = memo(function GoalEntryCard({ goal, session }: GoalEntryCardProps): ReactNode {
  const { timeZone } = useCurrentChild();
  const openSession = useOpenSession(goal.childId);
  const entry = session.entries.find(({ goalId }) => goalId === goal.id);
  if (!entry) return null;

  return (
    <Panel onPress={() => openSession(session.id)}>
      <Row>
        <Column fill gap="xs">
          <AppText variant="small" tone="neutral">
            {formatDay(session.startedAt, timeZone)} · {t(`labels.location.${session.locationType}`)} ·{" "}
            {session.authorName}
          </AppText>
          <EntryValue goal={goal} entry={{ ...entry, voided: entry.voided || session.voided }} />
          <SyncStateTag syncState={session.syncState} />
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Panel>
  );
});
