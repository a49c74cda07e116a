import type { Child } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { DeferredContent } from "../../components/DeferredContent";
import { InitialsAvatar } from "../../components/InitialsAvatar";
import { Page } from "../../components/Page";
import { Panel } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { ShortcutTile, TileRow } from "../../components/Tiles";
import { UnreadableNotice } from "../../components/UnreadableNotice";
import { GettingStarted } from "../../features/goals/GettingStarted";
import { CircleHoldNotice } from "../../features/members/HoldNotices";
import { DraftTag } from "../../features/sessions/DraftTag";
import { describeFamily } from "../../format/childNames";
import { formatDate } from "../../format/dates";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useGoals } from "../../hooks/useGoals";
import { useHome } from "../../hooks/useHome";
import type { ScreenProps } from "../../navigation/routes";
import { HomeMetrics } from "./HomeMetrics";
import { LatestPostSection } from "./LatestPostSection";
import { PracticeSection } from "./PracticeSection";
import { RecordSection } from "./RecordSection";
import { TrendsSection } from "./TrendsSection";

const SHORTCUTS = [
  { route: "Goals", label: "Goals", icon: "flag-outline", tone: "accent" },
  { route: "Sessions", label: "Sessions", icon: "document-text-outline", tone: "blue" },
  { route: "Progress", label: "Progress", icon: "trending-up-outline", tone: "teal" },
  { route: "Board", label: "Board", icon: "chatbubbles-outline", tone: "violet" },
  { route: "Circle", label: "Circle", icon: "people-outline", tone: "pink" },
  { route: "ReviewPack", label: "Review pack", icon: "print-outline", tone: "orange" },
] as const;

function describeChild({ dob, membership, ownerName }: Child): string {
  const lines = [dob && `Born ${formatDate(dob)}`, membership.role !== "owner" && describeFamily(ownerName)];
  return lines.filter(Boolean).join("\n");
}

export function ChildHomeScreen({ navigation }: ScreenProps<"ChildHome">): ReactNode {
  const child = useCurrentChild();
  const params = { childId: child.id };
  const canLog = usePermission("logSession");
  const refreshData = useRefresh(child.id);
  const homeQuery = useHome(child.id);
  const goalsQuery = useGoals(child.id);
  const home = homeQuery.data;
  const goals = goalsQuery.data?.goals;

  return (
    <Page
      title={child.firstName}
      titleIcon={<InitialsAvatar id={child.id} name={child.firstName} size={56} />}
      subtitle={describeChild(child)}
      addAction={canLog && { label: "Log session", onPress: () => navigation.navigate("LogSession", params) }}
      onRefresh={refreshData}
    >
      <CircleHoldNotice />
      {child.unreadable && (
        <UnreadableNotice message="This child's name, date of birth and notes are damaged. The circle owner can enter them again in Edit details." />
      )}
      <DraftTag childId={child.id} />
      {goals && <GettingStarted goals={goals} />}
      <HomeMetrics home={home} goals={goals} />
      <TileRow>
        {SHORTCUTS.map(({ route, ...tile }) => (
          <ShortcutTile key={route} {...tile} onPress={() => navigation.navigate(route, params)} />
        ))}
      </TileRow>
      {home && goals ? (
        <>
          <PracticeSection nextSteps={home.nextSteps} goals={goals} />
          <TrendsSection trends={home.trends} goals={goals} practiceCardCount={home.nextSteps.length} />
          <DeferredContent>
            <LatestPostSection post={home.latestPost} onPress={() => navigation.navigate("Board", params)} />
          </DeferredContent>
        </>
      ) : (
        <QueryStatus query={home ? goalsQuery : homeQuery} />
      )}
      {child.notes ? (
        <Section title="Good to know">
          <Panel>
            <AppText>{child.notes}</AppText>
          </Panel>
        </Section>
      ) : null}
      <DeferredContent>
        <RecordSection />
      </DeferredContent>
    </Page>
  );
}
