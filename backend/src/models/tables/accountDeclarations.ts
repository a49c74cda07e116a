import type { TableDeclaration } from "../tableDeclaration";
import type { authTokens, emailCodes, revokedTokens, UserContent, users } from "./accounts";
import { NOT_IN_CHILD_RECORD, UNREADABLE_TEXT } from "./columns";

export const usersDeclaration: TableDeclaration<typeof users, UserContent> = {
  // Removed members count, because their name stays on their work.
  scope: {
    audiencesSql:
      "select child_id, 'circle' from memberships where user_id = any(array(select id from changed))",
  },
  export: { within: "members" },
  onAuthorPurge: "foreignKeys",
  placeholder: { email: UNREADABLE_TEXT, displayName: UNREADABLE_TEXT },
};

export const authTokensDeclaration: TableDeclaration<typeof authTokens> = NOT_IN_CHILD_RECORD;
export const revokedTokensDeclaration: TableDeclaration<typeof revokedTokens> = NOT_IN_CHILD_RECORD;
export const emailCodesDeclaration: TableDeclaration<typeof emailCodes> = NOT_IN_CHILD_RECORD;
