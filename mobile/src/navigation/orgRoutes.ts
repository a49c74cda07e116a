import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type OrgRoutes = {
  OrgHome: undefined;
  Roster: undefined;
  RosterInvite: undefined;
  RosterMember: { userId: string };
  Assignments: undefined;
  ChildAssignments: { childId: string };
  TherapistAssignments: { userId: string };
  LinkCode: undefined;
  Deliveries: undefined;
  OrgSettings: undefined;
};

export type OrgScreenProps<Name extends keyof OrgRoutes> = NativeStackScreenProps<OrgRoutes, Name>;
