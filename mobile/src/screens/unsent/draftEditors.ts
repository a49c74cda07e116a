import {
  canManagePractices,
  hasPermission,
  isParent,
  type Membership,
  type MessageKey,
  type Permission,
} from "@inchstones/core";
import type { useAppNavigation } from "../../navigation/routes";
import type { Draft, DraftKind } from "../../offline/drafts";
import {
  useIsDocumentMissing,
  useIsGoalMissing,
  useIsNoteMissing,
  useIsPostMissing,
  useIsPracticeMissing,
} from "./recordChecks";

interface DraftEditor {
  isAllowed(membership: Membership | undefined): boolean;
  forbiddenMessage?: MessageKey;
  /** Checks the record that the draft edits or adds to. */
  useIsRecordMissing?: (recordId: string) => boolean;
  openEditor(navigation: ReturnType<typeof useAppNavigation>, draft: Draft): void;
}

function createPermissionCheck(permission: Permission): DraftEditor["isAllowed"] {
  return (membership) => hasPermission(membership, permission);
}

function createMemberCheck(predicate: (membership: Membership) => boolean): DraftEditor["isAllowed"] {
  return (membership) => membership !== undefined && predicate(membership);
}

export const DRAFT_EDITORS: Record<DraftKind, DraftEditor> = {
  session: {
    forbiddenMessage: "unsent.draft.forbidden.session",
    isAllowed: createPermissionCheck("logSession"),
    openEditor: (navigation, { childId, sessionId }) =>
      navigation.navigate("LogSession", { childId, sessionId }),
  },
  addendum: {
    forbiddenMessage: "unsent.draft.forbidden.addendum",
    isAllowed: createPermissionCheck("logSession"),
    openEditor: (navigation, { childId, sessionId }) =>
      sessionId && navigation.navigate("Addendum", { childId, sessionId }),
  },
  note: {
    useIsRecordMissing: useIsNoteMissing,
    forbiddenMessage: "unsent.draft.forbidden.note",
    isAllowed: createPermissionCheck("logSession"),
    openEditor: (navigation, { childId, sessionId: noteId }) =>
      navigation.navigate("NoteEditor", { childId, noteId }),
  },
  review: {
    forbiddenMessage: "reviews.draft.closed",
    isAllowed: createPermissionCheck("logSession"),
    openEditor: (navigation, { childId, sessionId: reviewId }) =>
      reviewId && navigation.navigate("ReviewComments", { childId, reviewId }),
  },
  post: {
    forbiddenMessage: "unsent.draft.forbidden.post",
    isAllowed: createPermissionCheck("writeBoard"),
    openEditor: (navigation, { childId }) => navigation.navigate("Board", { childId }),
  },
  postEdit: {
    useIsRecordMissing: useIsPostMissing,
    forbiddenMessage: "unsent.draft.forbidden.post",
    isAllowed: createPermissionCheck("writeBoard"),
    openEditor: (navigation, { childId, sessionId: postId }) =>
      navigation.navigate("Board", { childId, postId }),
  },
  goal: {
    useIsRecordMissing: useIsGoalMissing,
    isAllowed: createPermissionCheck("manageGoals"),
    openEditor: (navigation, { childId, sessionId: goalId }) =>
      navigation.navigate("GoalEditor", { childId, goalId }),
  },
  nextStage: {
    useIsRecordMissing: useIsGoalMissing,
    isAllowed: createPermissionCheck("manageGoals"),
    openEditor: (navigation, { childId, sessionId: previousGoalId }) =>
      navigation.navigate("GoalEditor", { childId, previousGoalId }),
  },
  newPractice: {
    useIsRecordMissing: useIsGoalMissing,
    isAllowed: createMemberCheck(canManagePractices),
    openEditor: (navigation, { childId, sessionId: goalId }) =>
      navigation.navigate("PracticeEditor", { childId, goalId }),
  },
  practiceEdit: {
    useIsRecordMissing: useIsPracticeMissing,
    isAllowed: createMemberCheck(canManagePractices),
    openEditor: (navigation, { childId, sessionId: practiceId }) =>
      navigation.navigate("PracticeEditor", { childId, practiceId }),
  },
  document: {
    useIsRecordMissing: useIsDocumentMissing,
    isAllowed: createPermissionCheck("logSession"),
    openEditor: (navigation, { childId, sessionId: documentId }) =>
      navigation.navigate("DocumentEditor", { childId, documentId }),
  },
  aboutMe: {
    isAllowed: createMemberCheck(isParent),
    openEditor: (navigation, { childId }) => navigation.navigate("AboutMeEditor", { childId }),
  },
  newChild: {
    isAllowed: () => true,
    openEditor: (navigation) => navigation.navigate("AddChild"),
  },
  childEdit: {
    isAllowed: createPermissionCheck("manageCircle"),
    openEditor: (navigation, { childId }) => navigation.navigate("EditChild", { childId }),
  },
};
