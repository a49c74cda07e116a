import type { Post } from "@inchstones/core";

export interface PostDraft {
  /** Kept until the post is known to be on the board, so that a retry cannot double it. */
  id: string;
  text: string;
  replyTo: Post | null;
  /** "diverged": an earlier version reached the board, and `text` holds the edits made since. */
  status: "editing" | "sending" | "diverged";
  errorMessage?: string;
}

export type PostDraftAction =
  | { type: "textChanged"; text: string }
  | { type: "replyTargetChanged"; replyTo: Post | null }
  | { type: "sendStarted" }
  | { type: "sendFailed"; id: string; errorMessage: string }
  /** `body` is the stored text, or null if the server said only that it differs. */
  | { type: "postStored"; id: string; body: string | null; nextId: string };

export function createPostDraft(id: string): PostDraft {
  return { id, text: "", replyTo: null, status: "editing" };
}

export function reducePostDraft(draft: PostDraft, action: PostDraftAction): PostDraft {
  // The socket and the HTTP response both report on a post, and whichever is later is out of date.
  if ("id" in action && action.id !== draft.id) return draft;

  switch (action.type) {
    case "textChanged": {
      const status = draft.status === "sending" ? "sending" : "editing";
      return { ...draft, text: action.text, status, errorMessage: undefined };
    }
    case "replyTargetChanged":
      return { ...draft, replyTo: action.replyTo };
    case "sendStarted":
      return { ...draft, status: "sending", errorMessage: undefined };
    case "sendFailed":
      return { ...draft, status: "editing", errorMessage: action.errorMessage };
    case "postStored": {
      const text = draft.text.trim();
      if (text === action.body || text === "") return createPostDraft(action.nextId);
      return { ...draft, id: action.nextId, status: "diverged", errorMessage: undefined };
    }
  }
}
