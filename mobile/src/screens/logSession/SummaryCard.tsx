import type { Goal } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import type { SessionDraft, UpdateDraft } from "../../features/sessionDraft/draftSchema";
import { appendSummary, listMissingSummaryLines } from "../../features/sessionDraft/summary";
import { t } from "../../i18n";

interface SummaryCardProps {
  draft: SessionDraft;
  goals: Goal[];
  updateDraft: UpdateDraft;
}

/** Offers the session's numbers as text. Renders nothing once "What happened" has them all. */
export function SummaryCard({ draft, goals, updateDraft }: SummaryCardProps): ReactNode {
  const lines = listMissingSummaryLines(draft, goals);
  if (lines.length === 0) return null;

  return (
    <Panel>
      <Column gap="xs">
        <AppText variant="label">{t("logSession.summary.title")}</AppText>
        {lines.map((line, index) => (
          <AppText key={index} variant="small" tone="neutral">
            {line}
          </AppText>
        ))}
      </Column>
      <ActionButton
        label={t("logSession.summary.add")}
        icon="add"
        variant="tinted"
        onPress={() => updateDraft((current) => appendSummary(current, goals))}
      />
    </Panel>
  );
}
