import { newPostSchema } from "@inchstones/core";
import { useEffect, useReducer, type Dispatch } from "react";
import { getErrorMessage, RequestError } from "../../api/requestError";
import { useDevice } from "../../device/DeviceContext";
import type { Board } from "../../hooks/useBoard";
import { createPostDraft, reducePostDraft, type PostDraft, type PostDraftAction } from "./postDraft";

export interface PostDraftControls {
  draft: PostDraft;
  dispatch: Dispatch<PostDraftAction>;
  canSend: boolean;
  sendDraft(): Promise<void>;
}

export function usePostDraft({ timeline, sendPost }: Board): PostDraftControls {
  const { crypto } = useDevice();
  const [draft, dispatch] = useReducer(reducePostDraft, undefined, () =>
    createPostDraft(crypto.generateUuid()),
  );
  const { id } = draft;
  const input = newPostSchema.safeParse({ id, body: draft.text, parentId: draft.replyTo?.id }).data;

  // A post can reach the board although its response was lost.
  const storedBody = timeline.posts.find((post) => post.id === id)?.body;
  useEffect(() => {
    if (storedBody) dispatch({ type: "postStored", id, body: storedBody, nextId: crypto.generateUuid() });
  }, [crypto, id, storedBody]);

  async function sendDraft(): Promise<void> {
    if (!input) return;
    dispatch({ type: "sendStarted" });
    try {
      const { body } = await sendPost(input);
      dispatch({ type: "postStored", id, body, nextId: crypto.generateUuid() });
    } catch (error) {
      if (error instanceof RequestError && error.code === "conflict") {
        dispatch({ type: "postStored", id, body: null, nextId: crypto.generateUuid() });
        void timeline.query.refetch();
      } else {
        dispatch({ type: "sendFailed", id, errorMessage: `Not posted yet. ${getErrorMessage(error)}` });
      }
    }
  }

  return { draft, dispatch, canSend: input !== undefined && draft.status !== "sending", sendDraft };
}
