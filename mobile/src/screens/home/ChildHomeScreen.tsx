import type { Child } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Grid } from "../../components/Grid";
import { Page } from "../../components/Page";
import { QueryStatus } from "../../components/QueryContent";
import { UnreadableNotice } from "../../components/UnreadableNotice";
import { useIsStackedLayout } from "../../components/useIsStackedLayout";
import { SafetyAlerts } from "../../features/aboutMe/SafetyAlerts";
import { ChildAvatar } from "../../features/files/ChildPhoto";
import { GettingStarted } from "../../features/goals/GettingStarted";
import { AccessEndNotice } from "../../features/members/AccessEndNotice";
import { CircleHoldNotice } from "../../features/members/HoldNotices";
import { WeekPractices } from "../../features/practices/WeekPractices";
import { DraftTag } from "../../features/sessions/DraftTag";
import { UnknownGoalRows } from "../../features/sync/UnknownGoalRows";
import { describeFamily } from "../../format/childNames";
import { formatAge } from "../../format/dates";
import { useChildren, useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useGoals } from "../../hooks/useGoals";
import { useHome } from "../../hooks/useHome";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { HomeShortcuts } from "./HomeShortcuts";
import { LatestPostSection } from "./LatestPostSection";
import { NextStepsSection } from "./NextStepsSection";
import { SummaryRow } from "./SummaryRow";
import { TrendsSection } from "./TrendsSection";

function describeChild({ dob, timeZone, membership, ownerName }: Child, isOnlyChild: boolean): string {
  const needsFamilyName = !isOnlyChild && membership.role !== "owner";
  const parts = [dob && formatAge(dob, timeZone), needsFamilyName && describeFamily(ownerName)];
  return parts.filter(Boolean).join(" · ");
}

export function ChildHomeScreen({ navigation }: ScreenProps<"ChildHome">): ReactNode {
  const child = useCurrentChild();
  const params = { childId: child.id };
  const canLog = usePermission("logSession");
  const refreshData = useRefresh(child.id);
  const isStacked = useIsStackedLayout();
  const isOnlyChild = useChildren().data?.children.length === 1;
  const homeQuery = useHome(child.id);
  const goalsQuery = useGoals(child.id);
  const home = homeQuery.data;
  const goals = goalsQuery.data?.goals;

  return (
    <Page
      hasColumns
      title={child.firstName}
      titleIcon={<ChildAvatar child={child} size={40} />}
      caption={describeChild(child, isOnlyChild)}
      titleAction={
        <ActionButton
          label={t("home.more.title")}
          variant="plain"
          onPress={() => navigation.navigate("ChildMore", params)}
        />
      }
      addAction={
        canLog && { label: t("common.logSession"), onPress: () => navigation.navigate("LogSession", params) }
      }
      secondaryAction={
        canLog && { label: t("notes.add"), onPress: () => navigation.navigate("NoteEditor", params) }
      }
      onRefresh={refreshData}
    >
      <SafetyAlerts />
      {isStacked && <HomeShortcuts />}
      <CircleHoldNotice />
      <AccessEndNotice />
      {child.unreadable && <UnreadableNotice message={t("home.unreadable")} />}
      <DraftTag childId={child.id} />
      <Grid>
        <SummaryRow home={home} goals={goals} />
        {!isStacked && <HomeShortcuts />}
      </Grid>
      {goals && <GettingStarted goals={goals} />}
      {home && goals ? (
        <Grid>
          {home.activeGoals > 0 && (
            <>
              <TrendsSection trends={home.trends} goals={goals} />
              <UnknownGoalRows status="active" />
            </>
          )}
          <>
            <WeekPractices />
            <NextStepsSection nextSteps={home.nextSteps} goals={goals} />
            <LatestPostSection post={home.latestPost} onPress={() => navigation.navigate("Board", params)} />
          </>
        </Grid>
      ) : (
        <QueryStatus query={home ? goalsQuery : homeQuery} />
      )}
    </Page>
  );
}
