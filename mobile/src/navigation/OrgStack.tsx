import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { MissingItemPage } from "../features/members/MissingItemPage";
import { getDistinctChildName } from "../format/childNames";
import {
  CurrentOrgContext,
  useAdminOrgs,
  useCaseload,
  useCurrentOrg,
  useOrgRefetchOnForbidden,
} from "../hooks/useOrgs";
import { t } from "../i18n";
import { AssignmentsScreen } from "../screens/org/AssignmentsScreen";
import { ChildAssignmentsScreen } from "../screens/org/ChildAssignmentsScreen";
import { ChooseLinkedChildScreen } from "../screens/org/ChooseLinkedChildScreen";
import { DeliveriesScreen } from "../screens/org/DeliveriesScreen";
import { LinkCodeScreen } from "../screens/org/LinkCodeScreen";
import { OrgHomeScreen } from "../screens/org/OrgHomeScreen";
import { OrgHoursScreen } from "../screens/org/OrgHoursScreen";
import { OrgSettingsScreen } from "../screens/org/OrgSettingsScreen";
import { OrgVisitsScreen } from "../screens/org/OrgVisitsScreen";
import { RosterInviteScreen } from "../screens/org/RosterInviteScreen";
import { RosterMemberScreen } from "../screens/org/RosterMemberScreen";
import { RosterScreen } from "../screens/org/RosterScreen";
import { SecondFactorBoundary } from "../screens/org/SecondFactorBoundary";
import { TherapistAssignmentsScreen } from "../screens/org/TherapistAssignmentsScreen";
import { AllowanceEditorScreen } from "../screens/schedule/AllowanceEditorScreen";
import { AppointmentEditorScreen } from "../screens/schedule/AppointmentEditorScreen";
import { ScheduleScreen } from "../screens/schedule/ScheduleScreen";
import type { OrgRoutes } from "./orgRoutes";
import type { TabRoutes } from "./routes";
import { ScreenLayout } from "./ScreenLayout";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<OrgRoutes>();

function LinkedChildLayout({ childId, children }: { childId: string; children: ReactNode }): ReactNode {
  const org = useCurrentOrg();
  const caseload = useCaseload(org.id);
  const childName = getDistinctChildName(caseload.data?.children ?? [], childId);
  return (
    <ScreenLayout subjectName={childName ?? org.name}>
      <SecondFactorBoundary>
        {childName ? (
          children
        ) : (
          <MissingItemPage query={caseload} title={t("org.assignments.missingChild")} />
        )}
      </SecondFactorBoundary>
    </ScreenLayout>
  );
}

/** The `layout` of a screen that is shared with members, whose header names the child. */
function renderChildLayout({
  route,
  children,
}: {
  route: { params: { childId: string } };
  children: ReactNode;
}): ReactElement {
  return <LinkedChildLayout childId={route.params.childId}>{children}</LinkedChildLayout>;
}

export function OrgStack({ navigation, route }: BottomTabScreenProps<TabRoutes, "OrgTab">): ReactNode {
  const stackOptions = useStackOptions();
  const orgs = useAdminOrgs();
  useOrgRefetchOnForbidden();
  const selectedOrgId = route.params?.orgId;
  const org = orgs.find(({ id }) => id === selectedOrgId) ?? orgs[0];

  // Stores the default selection, so that a rename that reorders `orgs` does not switch organisation.
  useEffect(() => {
    if (org && org.id !== selectedOrgId) navigation.setParams({ orgId: org.id });
  }, [navigation, org, selectedOrgId]);

  if (!org) return null;
  return (
    <CurrentOrgContext value={org}>
      <Stack.Navigator
        screenLayout={({ children }) => (
          <ScreenLayout subjectName={org.name}>
            <SecondFactorBoundary>{children}</SecondFactorBoundary>
          </ScreenLayout>
        )}
        screenOptions={stackOptions}
      >
        <Stack.Screen name="OrgHome" component={OrgHomeScreen} />
        {/* A change of `navigationKey` closes the screens that were open for the previous organisation. */}
        <Stack.Group navigationKey={org.id}>
          <Stack.Screen name="Roster" component={RosterScreen} />
          <Stack.Screen name="RosterInvite" component={RosterInviteScreen} />
          <Stack.Screen name="RosterMember" component={RosterMemberScreen} />
          <Stack.Screen name="Assignments" component={AssignmentsScreen} />
          <Stack.Screen name="ChildAssignments" component={ChildAssignmentsScreen} />
          <Stack.Screen name="TherapistAssignments" component={TherapistAssignmentsScreen} />
          <Stack.Screen name="LinkCode" component={LinkCodeScreen} />
          <Stack.Screen name="Deliveries" component={DeliveriesScreen} />
          <Stack.Screen name="OrgVisits" component={OrgVisitsScreen} />
          <Stack.Screen name="OrgHours" component={OrgHoursScreen} />
          <Stack.Screen name="ChooseLinkedChild" component={ChooseLinkedChildScreen} />
          <Stack.Screen name="Schedule" component={ScheduleScreen} layout={renderChildLayout} />
          <Stack.Screen
            name="AppointmentEditor"
            component={AppointmentEditorScreen}
            layout={renderChildLayout}
          />
          <Stack.Screen name="AllowanceEditor" component={AllowanceEditorScreen} layout={renderChildLayout} />
          <Stack.Screen name="OrgSettings" component={OrgSettingsScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </CurrentOrgContext>
  );
}
