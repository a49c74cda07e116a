import type { GoalStatus, NoteKind, Visit } from "@inchstones/core";
import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { SessionPreset } from "../features/sessionDraft/sessionSetup";

/** A route with `childId` is wrapped in ChildBoundary, so its screen can call `useCurrentChild`. */
type ChildParams = { childId: string };

export type SignedOutRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  EmailLink: { email?: string; code?: string; hasCode?: boolean } | undefined;
};

export type ChildrenRoutes = {
  Children: undefined;
  AddChild: undefined;
  AcceptInvite: { code?: string } | undefined;
  ChooseChild: undefined;
  Unsent: undefined;
  EditChild: ChildParams;
  ChildHome: ChildParams;
  ChildMore: ChildParams;
  Goals: ChildParams & { status?: GoalStatus };
  GoalEditor: ChildParams & { goalId?: string; previousGoalId?: string };
  GoalDetail: ChildParams & { goalId: string };
  /** `sessionId` edits that session. The preset fills in a new one. */
  LogSession: ChildParams & SessionPreset & { sessionId?: string };
  Sessions: ChildParams & { goalId?: string };
  SessionDetail: ChildParams & { sessionId: string };
  Addendum: ChildParams & { sessionId: string };
  Progress: ChildParams;
  ReviewPack: ChildParams;
  /** `draftText` begins a post, unless one is already being written. */
  Board: ChildParams & { draftText?: string; postId?: string };
  Circle: ChildParams;
  Invite: ChildParams;
  Member: ChildParams & { membershipId: string };
  LinkOrg: ChildParams;
  AccessHistory: ChildParams;
  Export: ChildParams;
  Week: undefined;
  Today: undefined;
  Reminders: undefined;
  /** Adds a practice to `goalId`, or edits `practiceId`. */
  PracticeEditor: ChildParams & { goalId?: string; practiceId?: string };
  AboutMe: ChildParams;
  AboutMeEditor: ChildParams;
  /** `kind` filters the list, and `noteId` opens that note over it. */
  Notes: ChildParams & { noteId?: string; kind?: NoteKind };
  NoteEditor: ChildParams & { noteId?: string; kind?: NoteKind };
  Schedule: ChildParams;
  AppointmentEditor: ChildParams & { appointmentId?: string; missedVisit?: Visit; date?: string };
  AllowanceEditor: ChildParams & { allowanceId?: string };
  Import: ChildParams;
  Reviews: ChildParams;
  Review: ChildParams & { reviewId: string };
  ReviewEditor: ChildParams & { reviewId: string };
  NewReview: ChildParams;
  ReviewComments: ChildParams & { reviewId: string };
  Documents: ChildParams;
  DocumentEditor: ChildParams & { documentId?: string };
};

export type AccountRoutes = {
  Account: undefined;
  Profile: undefined;
  Password: undefined;
  Settings: undefined;
  Security: undefined;
  SignIns: undefined;
  SecondFactor: undefined;
  ChangeEmail: undefined;
  CreateOrg: undefined;
  DeleteAccount: undefined;
};

export type TabRoutes = {
  ChildrenTab: NavigatorScreenParams<ChildrenRoutes> | undefined;
  TodayTab: NavigatorScreenParams<ChildrenRoutes> | undefined;
  OrgTab: { orgId: string } | undefined;
  AccountTab: NavigatorScreenParams<AccountRoutes> | undefined;
};

export type AppRoutes = SignedOutRoutes & ChildrenRoutes & AccountRoutes & TabRoutes;

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<AppRoutes> {
  return useNavigation();
}
