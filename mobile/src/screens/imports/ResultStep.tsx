import type { ImportOutcome } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Page } from "../../components/Page";
import { Panel } from "../../components/Panel";
import { StatusMessage } from "../../components/StatusMessage";
import { useChosenWindow } from "../../features/progress/useChosenWindow";
import { formatDate } from "../../format/dates";
import { formatGoalValue } from "../../format/numbers";
import { useCurrentChild } from "../../hooks/useChildren";
import { useGoals } from "../../hooks/useGoals";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { DetailLine } from "./DetailLine";
import { ExpandableList } from "./ExpandableList";

export function ResultStep({ result: { entryCount, skipped } }: { result: ImportOutcome }): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, firstName: name } = useCurrentChild();
  const goals = useGoals(childId).data?.goals;
  const [, chooseWindow] = useChosenWindow(childId);

  function openCharts(): void {
    chooseWindow("all");
    navigation.replace("Progress", { childId });
  }

  function renderSkippedEntry({ goalId, date, value }: ImportOutcome["skipped"][number]): ReactNode {
    const goal = goals?.find(({ id }) => id === goalId);
    if (!goal) return null;
    return (
      <DetailLine
        label={goal.title}
        text={t("common.labeledValue", { label: formatDate(date), value: formatGoalValue(goal, value) })}
      />
    );
  }

  return (
    <Page
      title={t("imports.title")}
      footer={
        <ActionButton label={t("imports.result.open")} icon="trending-up-outline" onPress={openCharts} />
      }
    >
      <StatusMessage
        icon="checkmark-circle-outline"
        tone="success"
        title={
          entryCount > 0 ? t("imports.result.title", { count: entryCount }) : t("imports.result.nothingTitle")
        }
        message={t(entryCount > 0 ? "imports.result.message" : "imports.result.nothingMessage", { name })}
      />
      {skipped.length > 0 && (
        <Panel>
          <AppText variant="label">{t("imports.result.skipped", { count: skipped.length })}</AppText>
          <ExpandableList items={skipped} renderItem={renderSkippedEntry} />
        </Panel>
      )}
    </Page>
  );
}
