import type { OrgRoutes } from "./orgRoutes";
import type { AppRoutes } from "./routes";

const FORM_ROUTES: ReadonlySet<string | undefined> = new Set<keyof AppRoutes | keyof OrgRoutes>([
  "SignIn",
  "SignUp",
  "EmailLink",
  "AddChild",
  "EditChild",
  "AcceptInvite",
  "GoalEditor",
  "LogSession",
  "SecondFactor",
  "ChangeEmail",
  "PracticeEditor",
  "NoteEditor",
  "DocumentEditor",
  "AboutMeEditor",
  "AppointmentEditor",
  "AllowanceEditor",
  "Import",
  "NewReview",
  "ReviewEditor",
  "ReviewComments",
  "Addendum",
  "Invite",
  "Member",
  "LinkOrg",
  "Profile",
  "Password",
  "CreateOrg",
  "DeleteAccount",
  "RosterInvite",
  "OrgSettings",
]);

/** A form has no tab bar, so that its fields have the room and it is left only by saving or going back. */
export function isFormRoute(routeName: string | undefined): boolean {
  return FORM_ROUTES.has(routeName);
}
