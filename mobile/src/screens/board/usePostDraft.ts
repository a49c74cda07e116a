import { useEffect, useEffectEvent, useReducer, useState, type Dispatch } from "react";
import { getErrorMessage, RequestError } from "../../api/requestError";
import { useDevice } from "../../device/DeviceContext";
import { useNewPhotos, type NewPhotos } from "../../features/files/useNewPhotos";
import type { Board } from "../../hooks/useBoard";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useDraftStore } from "../../hooks/useDrafts";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { reducePostDraft, restorePostDraft, type PostDraft, type PostDraftAction } from "./postDraft";

interface PostDraftControls {
  draft: PostDraft;
  dispatch: Dispatch<PostDraftAction>;
  newPhotos: NewPhotos;
  sendDraft(): Promise<void>;
}

/** `suggestedText` fills the composer unless a draft is stored. */
export function usePostDraft({ timeline, sendPost }: Board, suggestedText?: string): PostDraftControls {
  const { crypto } = useDevice();
  const navigation = useAppNavigation();
  const childId = useCurrentChild().id;
  const { readDraft, saveDraft, removeDraft } = useDraftStore("post");
  const [draft, dispatch] = useReducer(reducePostDraft, undefined, () =>
    restorePostDraft(readDraft(childId)?.form, crypto.generateUuid(), suggestedText),
  );
  const { id, text, parentId } = draft;
  const isUntouched = text === suggestedText && draft.status === "editing" && !draft.errorMessage;
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const newPhotos = useNewPhotos({ type: "post", id, childId });
  useDiscardGuard(hasWriteFailed || newPhotos.isDirty);

  useEffect(() => {
    // An untouched suggestion is not the user's work, so it is not listed as a draft.
    const isBlank = text.trim() === "" || isUntouched;
    const write = isBlank ? removeDraft(childId) : saveDraft({ childId, text, form: { id, text, parentId } });
    write.then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(!isBlank),
    );
  }, [saveDraft, removeDraft, childId, id, text, parentId, isUntouched]);

  /** A photo that cannot be stored stays in the composer. */
  function savePhotos(nextId: string): void {
    newPhotos
      .savePhotos()
      .catch((error: unknown) =>
        dispatch({ type: "sendFailed", id: nextId, errorMessage: getErrorMessage(error) }),
      );
  }

  function finishPost(body: string): void {
    const nextId = crypto.generateUuid();
    dispatch({ type: "postStored", id, body, nextId });
    savePhotos(nextId);
  }
  const onPostListed = useEffectEvent((body: string) => {
    // A composer on another screen may have changed and sent this draft. This one then holds outdated text.
    if (navigation.isFocused() || readDraft(childId)?.text === text) finishPost(body);
  });

  // A post can reach the board although its response was lost.
  const storedBody = timeline.posts.find((post) => post.id === id)?.body;
  useEffect(() => {
    if (storedBody) onPostListed(storedBody);
  }, [id, storedBody]);

  async function sendDraft(): Promise<void> {
    dispatch({ type: "sendStarted" });
    try {
      const { body, deletedAt } = await sendPost({ id, body: text, parentId });
      if (deletedAt) return dispatch({ type: "postDeleted", id, nextId: crypto.generateUuid() });
      finishPost(body);
      // The screen may have closed meanwhile, and its effect with it.
      if (readDraft(childId)?.text.trim() === body) await removeDraft(childId);
    } catch (error) {
      if (error instanceof RequestError && error.code === "conflict") {
        dispatch({ type: "postStored", id, body: null, nextId: crypto.generateUuid() });
        void timeline.query.refetch();
      } else {
        dispatch({
          type: "sendFailed",
          id,
          errorMessage: t("board.composer.notPosted", { reason: getErrorMessage(error) }),
        });
      }
    }
  }

  return { draft, dispatch, newPhotos, sendDraft };
}
