import { listCheckInsSince, type Practice } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { useCurrentChild } from "../../hooks/useChildren";
import { usePracticeCalendar, usePractices } from "../../hooks/usePractices";
import { t } from "../../i18n";
import { describeRecentOutcomes } from "./practiceText";

function PracticeLine({ practice }: { practice: Practice }): ReactNode {
  const calendar = usePracticeCalendar(useCurrentChild());
  const commented = listCheckInsSince(practice.checkIns, calendar.recentStart)
    .filter(({ comment }) => comment)
    .at(-1);
  return (
    <Row>
      <Icon name="home-outline" tone="teal" size={16} />
      <Column fill gap="none">
        <AppText variant="small" tone="neutral" numberOfLines={2}>
          {t("practices.recent.summary", {
            outcomes: describeRecentOutcomes(practice, calendar),
            title: practice.title,
          })}
        </AppText>
        {commented && (
          <AppText variant="small" numberOfLines={2}>
            {t("common.labeledValue", { label: commented.authorName, value: commented.comment })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

/** How the past week's home practice went for a goal of the current child. Renders nothing without any. */
export function GoalPracticeWeek({ goalId }: { goalId: string }): ReactNode {
  return usePractices(useCurrentChild().id)
    .filter((practice) => practice.goalId === goalId && !practice.endedAt)
    .map((practice) => <PracticeLine key={practice.id} practice={practice} />);
}
