import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { getDistinctChildName } from "../format/childNames";
import { useChildren } from "../hooks/useChildren";
import { AboutMeEditorScreen } from "../screens/aboutMe/AboutMeEditorScreen";
import { AboutMeScreen } from "../screens/aboutMe/AboutMeScreen";
import { BoardScreen } from "../screens/board/BoardScreen";
import { AddChildScreen } from "../screens/children/AddChildScreen";
import { ChildrenScreen } from "../screens/children/ChildrenScreen";
import { ChooseChildScreen } from "../screens/children/ChooseChildScreen";
import { EditChildScreen } from "../screens/children/EditChildScreen";
import { ExportScreen } from "../screens/children/ExportScreen";
import { AcceptInviteScreen } from "../screens/circle/AcceptInviteScreen";
import { AccessHistoryScreen } from "../screens/circle/AccessHistoryScreen";
import { CircleScreen } from "../screens/circle/CircleScreen";
import { InviteScreen } from "../screens/circle/InviteScreen";
import { LinkOrgScreen } from "../screens/circle/LinkOrgScreen";
import { MemberScreen } from "../screens/circle/MemberScreen";
import { DocumentEditorScreen } from "../screens/documents/DocumentEditorScreen";
import { DocumentListScreen } from "../screens/documents/DocumentListScreen";
import { GoalEditorScreen } from "../screens/goals/GoalEditorScreen";
import { GoalsScreen } from "../screens/goals/GoalsScreen";
import { ChildHomeScreen } from "../screens/home/ChildHomeScreen";
import { ChildMoreScreen } from "../screens/home/ChildMoreScreen";
import { ImportScreen } from "../screens/imports/ImportScreen";
import { LogSessionScreen } from "../screens/logSession/LogSessionScreen";
import { NoteEditorScreen } from "../screens/notes/NoteEditorScreen";
import { NotesScreen } from "../screens/notes/NotesScreen";
import { PracticeEditorScreen } from "../screens/practices/PracticeEditorScreen";
import { GoalProgressScreen } from "../screens/progress/GoalProgressScreen";
import { ProgressScreen } from "../screens/progress/ProgressScreen";
import { RemindersScreen } from "../screens/reminders/RemindersScreen";
import { ReviewPackScreen } from "../screens/review/ReviewPackScreen";
import { NewReviewScreen } from "../screens/savedReviews/NewReviewScreen";
import { ReviewCommentsScreen } from "../screens/savedReviews/ReviewCommentsScreen";
import { ReviewEditorScreen } from "../screens/savedReviews/ReviewEditorScreen";
import { ReviewScreen } from "../screens/savedReviews/ReviewScreen";
import { ReviewsScreen } from "../screens/savedReviews/ReviewsScreen";
import { AllowanceEditorScreen } from "../screens/schedule/AllowanceEditorScreen";
import { AppointmentEditorScreen } from "../screens/schedule/AppointmentEditorScreen";
import { ScheduleScreen } from "../screens/schedule/ScheduleScreen";
import { WeekScreen } from "../screens/schedule/WeekScreen";
import { AddendumScreen } from "../screens/sessions/AddendumScreen";
import { SessionDetailScreen } from "../screens/sessions/SessionDetailScreen";
import { SessionsScreen } from "../screens/sessions/SessionsScreen";
import { TodayScreen } from "../screens/today/TodayScreen";
import { UnsentScreen } from "../screens/unsent/UnsentScreen";
import { ChildBoundary } from "./ChildBoundary";
import { ChildConnection } from "./ChildConnection";
import type { AppRoutes } from "./routes";
import { ScreenLayout } from "./ScreenLayout";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<AppRoutes>();

function getChildId(route: { params?: object }): string | undefined {
  return (route.params as { childId?: string } | undefined)?.childId;
}

export function ChildrenStack({
  initialRouteName = "Children",
}: {
  initialRouteName?: "Children" | "Today";
}): ReactNode {
  const stackOptions = useStackOptions();
  const { data } = useChildren();

  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={stackOptions}
      layout={({ state, children }) => {
        const openChildId = state.routes.map(getChildId).filter(Boolean).at(-1);
        const openChild = data?.children.find(({ id }) => id === openChildId);
        return <ChildConnection childId={openChild?.id}>{children}</ChildConnection>;
      }}
      screenLayout={({ route, children }) => {
        const childId = getChildId(route);
        return (
          <ScreenLayout subjectName={getDistinctChildName(data?.children ?? [], childId)}>
            {childId ? <ChildBoundary childId={childId}>{children}</ChildBoundary> : children}
          </ScreenLayout>
        );
      }}
    >
      <Stack.Screen name="Children" component={ChildrenScreen} />
      <Stack.Screen name="Today" component={TodayScreen} />
      <Stack.Screen name="AddChild" component={AddChildScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Screen name="ChooseChild" component={ChooseChildScreen} />
      <Stack.Screen name="Unsent" component={UnsentScreen} />
      <Stack.Screen name="ChildHome" component={ChildHomeScreen} />
      <Stack.Screen name="ChildMore" component={ChildMoreScreen} />
      <Stack.Screen name="EditChild" component={EditChildScreen} />
      <Stack.Screen name="Goals" component={GoalsScreen} />
      <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
      <Stack.Screen name="GoalDetail" component={GoalProgressScreen} />
      <Stack.Screen name="PracticeEditor" component={PracticeEditorScreen} />
      <Stack.Screen name="LogSession" component={LogSessionScreen} />
      <Stack.Screen name="Sessions" component={SessionsScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="Addendum" component={AddendumScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="ReviewPack" component={ReviewPackScreen} />
      <Stack.Screen name="Board" component={BoardScreen} />
      <Stack.Screen name="AboutMe" component={AboutMeScreen} />
      <Stack.Screen name="AboutMeEditor" component={AboutMeEditorScreen} />
      <Stack.Screen name="Notes" component={NotesScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen name="Circle" component={CircleScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Member" component={MemberScreen} />
      <Stack.Screen name="LinkOrg" component={LinkOrgScreen} />
      <Stack.Screen name="AccessHistory" component={AccessHistoryScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Schedule" component={ScheduleScreen} />
      <Stack.Screen name="AppointmentEditor" component={AppointmentEditorScreen} />
      <Stack.Screen name="AllowanceEditor" component={AllowanceEditorScreen} />
      <Stack.Screen name="Week" component={WeekScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Documents" component={DocumentListScreen} />
      <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="NewReview" component={NewReviewScreen} />
      <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} />
      <Stack.Screen name="ReviewComments" component={ReviewCommentsScreen} />
    </Stack.Navigator>
  );
}
