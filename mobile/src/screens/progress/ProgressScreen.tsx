import { DEFAULT_PROGRESS_WINDOW } from "@inchstones/core";
import { useMemo, useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { SummaryTable } from "../../components/charts/SummaryTable";
import { IconButton } from "../../components/IconButton";
import { ListPage } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { StatusMessage } from "../../components/StatusMessage";
import { useCareAreas } from "../../hooks/useCareAreas";
import { usePermission } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useProgress } from "../../hooks/useProgress";
import { useQueuedRevisions } from "../../hooks/useSessionQueue";
import type { ScreenProps } from "../../navigation/routes";
import { AREA_TABLE_NOTE, buildAreaTable } from "./areaTable";
import { buildGoalListItems, CHART_LIST_VIRTUALIZATION } from "./goalListItems";
import { GoalProgressCard } from "./GoalProgressCard";
import { ReadingGuideSheet } from "./ReadingGuideSheet";
import { UnsentEntriesNotice } from "./UnsentEntriesNotice";
import { WindowChips } from "./WindowChips";

export function ProgressScreen({ navigation, route }: ScreenProps<"Progress">): ReactNode {
  const { childId } = route.params;
  const [window, setWindow] = useState(DEFAULT_PROGRESS_WINDOW);
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const query = useProgress(window);
  const areas = useCareAreas();
  const hasUnsentWork = useQueuedRevisions(childId).length > 0;
  const canManageGoals = usePermission("manageGoals");
  const refreshData = useRefresh(childId);

  const items = useMemo(
    () => buildGoalListItems(query.data?.filter(({ goal }) => goal.status !== "archived") ?? [], areas),
    [query.data, areas],
  );
  const results = items.map(({ chart }) => chart.progress);
  const hasGoals = items.length > 0;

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
        <QueryContent query={query}>
          {() => (
            <StatusMessage
              icon="analytics-outline"
              title="No goals to chart yet"
              message="Once there is a goal, each session logged for it adds a point here."
            >
              {canManageGoals && (
                <ActionButton
                  label="Add goal"
                  onPress={() => navigation.navigate("GoalEditor", { childId })}
                />
              )}
            </StatusMessage>
          )}
        </QueryContent>
      }
      footer={
        hasGoals && (
          <ActionButton
            label="Make a review pack"
            icon="document-text-outline"
            onPress={() => navigation.navigate("ReviewPack", { childId })}
          />
        )
      }
    >
      <WindowChips value={window} onChange={setWindow} />
      {hasGoals && (
        <>
          {hasUnsentWork && <UnsentEntriesNotice />}
          <Section title="By area" description={AREA_TABLE_NOTE}>
            <SummaryTable table={buildAreaTable(results, areas)} />
          </Section>
          <Section title="Goal by goal" />
        </>
      )}
      {isGuideOpen && <ReadingGuideSheet onClose={() => setIsGuideOpen(false)} />}
    </ListPage>
  );
}
