import { z } from "zod";
import { t } from "../../i18n";

/** A stored format: a new field must be optional. */
const storedFieldsSchema = z.object({
  /** Kept until the post is known to be on the board, so that a retry cannot double it. */
  id: z.string(),
  text: z.string(),
  parentId: z.string().nullable(),
});

export interface PostDraft extends z.infer<typeof storedFieldsSchema> {
  /** "diverged": an earlier version reached the board, and `text` holds the edits made since. */
  status: "editing" | "sending" | "diverged";
  errorMessage?: string;
}

export type PostDraftAction =
  | { type: "textChanged"; text: string }
  | { type: "parentChanged"; parentId: string | null }
  | { type: "sendStarted" }
  | { type: "sendFailed"; id: string; errorMessage: string }
  /** `body` is the stored text, or null if the server said only that it differs. */
  | { type: "postStored"; id: string; body: string | null; nextId: string }
  /** An earlier attempt reached the board, and that post has been deleted. */
  | { type: "postDeleted"; id: string; nextId: string };

export function createPostDraft(id: string): PostDraft {
  return { id, text: "", parentId: null, status: "editing" };
}

/** The draft in `storedForm`, or a new one with `newId` and `text`. */
export function restorePostDraft(storedForm: unknown, newId: string, text = ""): PostDraft {
  return { ...createPostDraft(newId), text, ...storedFieldsSchema.safeParse(storedForm).data };
}

export function reducePostDraft(draft: PostDraft, action: PostDraftAction): PostDraft {
  // The socket and the HTTP response both report on a post, and whichever is later is out of date.
  if ("id" in action && action.id !== draft.id) return draft;

  switch (action.type) {
    case "textChanged": {
      const status = draft.status === "sending" ? "sending" : "editing";
      return { ...draft, text: action.text, status, errorMessage: undefined };
    }
    case "parentChanged":
      return { ...draft, parentId: action.parentId };
    case "sendStarted":
      return { ...draft, status: "sending", errorMessage: undefined };
    case "sendFailed":
      return { ...draft, status: "editing", errorMessage: action.errorMessage };
    case "postDeleted":
      return { ...draft, id: action.nextId, status: "editing", errorMessage: t("board.composer.deleted") };
    case "postStored": {
      const text = draft.text.trim();
      if (text === action.body || text === "") return createPostDraft(action.nextId);
      return { ...draft, id: action.nextId, status: "diverged", errorMessage: undefined };
    }
  }
}
