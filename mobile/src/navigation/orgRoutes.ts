import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ChildrenRoutes } from "./routes";

export type OrgRoutes = Pick<ChildrenRoutes, "Schedule" | "AppointmentEditor" | "AllowanceEditor"> & {
  OrgHome: undefined;
  Roster: undefined;
  RosterInvite: undefined;
  RosterMember: { userId: string };
  Assignments: undefined;
  ChildAssignments: { childId: string };
  TherapistAssignments: { userId: string };
  LinkCode: undefined;
  Deliveries: undefined;
  OrgVisits: undefined;
  OrgHours: undefined;
  ChooseLinkedChild: { next: "AppointmentEditor"; date: string } | { next: "AllowanceEditor" };
  OrgSettings: undefined;
};

export type OrgScreenProps<Name extends keyof OrgRoutes> = NativeStackScreenProps<OrgRoutes, Name>;
