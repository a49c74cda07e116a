import { DEFAULT_PROGRESS_WINDOW } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SummaryTable } from "../../components/charts/SummaryTable";
import type { Table } from "../../components/charts/table";
import { IconButton } from "../../components/IconButton";
import { Column } from "../../components/Layout";
import { ListPage, Page } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { StatusMessage } from "../../components/StatusMessage";
import { buildAreaTable } from "../../features/progress/areaTable";
import { buildGoalListItems, CHART_LIST_VIRTUALIZATION } from "../../features/progress/goalListItems";
import { GoalProgressCard } from "../../features/progress/GoalProgressCard";
import { summarizeGoal } from "../../features/progress/goalSummary";
import { UnknownGoalRows } from "../../features/sync/UnknownGoalRows";
import { useUnknownGoals } from "../../hooks/useAllGoals";
import { useCareAreas } from "../../hooks/useCareAreas";
import { usePermission } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useProgress } from "../../hooks/useProgress";
import { useQueuedRevisions } from "../../hooks/useSessionQueue";
import { t } from "../../i18n";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { GoalResults } from "./GoalResults";
import { ReadingGuideSheet } from "./ReadingGuideSheet";
import { UnsentEntriesNotice } from "./UnsentEntriesNotice";
import { useWindowedProgress } from "./useWindowedProgress";
import { WindowChart } from "./WindowChart";
import { WindowControl } from "./WindowControl";

function ProgressList({ childId, areaTable }: { childId: string; areaTable: Table }): ReactNode {
  const navigation = useAppNavigation();
  const { window, chooseWindow, query } = useWindowedProgress();
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const areas = useCareAreas();
  const hasUnsentWork = useQueuedRevisions(childId).length > 0;
  const refreshData = useRefresh(childId);
  const items = buildGoalListItems(query.data?.filter(({ goal }) => goal.status !== "archived") ?? [], areas);

  return (
    <ListPage
      title={t("progress.title")}
      titleAction={
        <IconButton
          label={t("progress.guide.title")}
          icon="help-circle-outline"
          onPress={() => setIsGuideOpen(true)}
        />
      }
      onRefresh={refreshData}
      hasColumns
      items={items}
      virtualization={CHART_LIST_VIRTUALIZATION}
      renderItem={(item) => (
        <GoalProgressCard item={item}>
          <GoalResults
            goal={item.chart.goal}
            progress={item.chart.progress}
            summary={summarizeGoal(item.chart)}
            latestPercent={item.chart.progress.latestPercent}
          >
            <WindowChart chart={item.chart} window={window} />
          </GoalResults>
        </GoalProgressCard>
      )}
      emptyContent={
        <View style={styles.placeholder}>
          <QueryContent query={query} skeleton="charts">
            {() => <AppText tone="neutral">{t("progress.allArchived")}</AppText>}
          </QueryContent>
        </View>
      }
      closingContent={
        <Column gap="md">
          <UnknownGoalRows />
          <Section title={t("progress.areas.title")} description={t("progress.areas.note")}>
            <SummaryTable table={areaTable} />
          </Section>
        </Column>
      }
      addAction={{
        label: t("progress.makePack"),
        icon: "print-outline",
        onPress: () => navigation.navigate("ReviewPack", { childId }),
      }}
    >
      {hasUnsentWork && <UnsentEntriesNotice />}
      <WindowControl value={window} onChange={chooseWindow} />
      {isGuideOpen && <ReadingGuideSheet onClose={() => setIsGuideOpen(false)} />}
    </ListPage>
  );
}

export function ProgressScreen({ navigation, route }: ScreenProps<"Progress">): ReactNode {
  const { childId } = route.params;
  // The area table is the same for every window, and this window is cached for offline use.
  const query = useProgress(DEFAULT_PROGRESS_WINDOW);
  const canManageGoals = usePermission("manageGoals");
  const hasUnknownGoals = useUnknownGoals(childId).length > 0;
  const areaTable = buildAreaTable(query.data?.map(({ progress }) => progress) ?? [], useCareAreas());
  if (areaTable.rows.length > 0) return <ProgressList childId={childId} areaTable={areaTable} />;

  return (
    <Page title={t("progress.title")}>
      <QueryContent query={query} skeleton="charts">
        {() =>
          hasUnknownGoals ? (
            <UnknownGoalRows />
          ) : (
            <StatusMessage
              icon="analytics-outline"
              title={t("progress.empty.title")}
              message={t("progress.empty.message")}
            >
              {canManageGoals && (
                <ActionButton
                  label={t("progress.empty.addGoal")}
                  onPress={() => navigation.navigate("GoalEditor", { childId })}
                />
              )}
            </StatusMessage>
          )
        }
      </QueryContent>
    </Page>
  );
}

// As tall as a goal's card, so that the scroll position holds while another window loads.
const styles = StyleSheet.create({ placeholder: { minHeight: 520 } });
