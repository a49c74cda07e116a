import { DEFAULT_PROGRESS_WINDOW } from "@inchstones/core";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SummaryTable } from "../../components/charts/SummaryTable";
import type { Table } from "../../components/charts/table";
import { IconButton } from "../../components/IconButton";
import { ListPage, Page } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { StatusMessage } from "../../components/StatusMessage";
import { AREA_TABLE_NOTE, buildAreaTable } from "../../features/progress/areaTable";
import { buildGoalListItems, CHART_LIST_VIRTUALIZATION } from "../../features/progress/goalListItems";
import { GoalProgressCard } from "../../features/progress/GoalProgressCard";
import { useCareAreas } from "../../hooks/useCareAreas";
import { usePermission } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useProgress } from "../../hooks/useProgress";
import { useQueuedRevisions } from "../../hooks/useSessionQueue";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { ReadingGuideSheet } from "./ReadingGuideSheet";
import { UnsentEntriesNotice } from "./UnsentEntriesNotice";
import { WindowChips } from "./WindowChips";

function ProgressList({ childId, areaTable }: { childId: string; areaTable: Table }): ReactNode {
  const navigation = useAppNavigation();
  const [window, setWindow] = useState(DEFAULT_PROGRESS_WINDOW);
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const query = useProgress(window);
  const areas = useCareAreas();
  const hasUnsentWork = useQueuedRevisions(childId).length > 0;
  const refreshData = useRefresh(childId);
  const items = useMemo(
    () => buildGoalListItems(query.data?.filter(({ goal }) => goal.status !== "archived") ?? [], areas),
    [query.data, areas],
  );

  return (
    <ListPage
      title="Progress"
      titleAction={
        <IconButton
          label="How to read this"
          icon="help-circle-outline"
          onPress={() => setIsGuideOpen(true)}
        />
      }
      onRefresh={refreshData}
      items={items}
      virtualization={CHART_LIST_VIRTUALIZATION}
      renderItem={(item) => <GoalProgressCard item={item} />}
      emptyContent={
        <View style={styles.placeholder}>
          <QueryContent query={query}>
            {() => <AppText tone="neutral">Every goal is archived. Their charts are under Goals.</AppText>}
          </QueryContent>
        </View>
      }
      footer={
        <ActionButton
          label="Make a review pack"
          icon="print-outline"
          onPress={() => navigation.navigate("ReviewPack", { childId })}
        />
      }
    >
      {hasUnsentWork && <UnsentEntriesNotice />}
      <Section title="By area" description={AREA_TABLE_NOTE}>
        <SummaryTable table={areaTable} />
      </Section>
      <Section title="Goal by goal">
        <WindowChips value={window} onChange={setWindow} />
      </Section>
      {isGuideOpen && <ReadingGuideSheet onClose={() => setIsGuideOpen(false)} />}
    </ListPage>
  );
}

export function ProgressScreen({ navigation, route }: ScreenProps<"Progress">): ReactNode {
  const { childId } = route.params;
  // The area table is the same for every window, and this window is cached for offline use.
  const query = useProgress(DEFAULT_PROGRESS_WINDOW);
  const canManageGoals = usePermission("manageGoals");
  const areaTable = buildAreaTable(query.data?.map(({ progress }) => progress) ?? [], useCareAreas());
  if (areaTable.rows.length > 0) return <ProgressList childId={childId} areaTable={areaTable} />;

  return (
    <Page title="Progress">
      <QueryContent query={query}>
        {() => (
          <StatusMessage
            icon="analytics-outline"
            title="No goals to chart yet"
            message="Once there is a goal, each session logged for it adds a point here."
          >
            {canManageGoals && (
              <ActionButton label="Add goal" onPress={() => navigation.navigate("GoalEditor", { childId })} />
            )}
          </StatusMessage>
        )}
      </QueryContent>
    </Page>
  );
}

// As tall as a goal's card, so that the scroll position holds while another window loads.
const styles = StyleSheet.create({ placeholder: { minHeight: 520 } });
