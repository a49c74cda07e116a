import { useEffect, useEffectEvent, useReducer, useState, type Dispatch } from "react";
import { getErrorMessage, RequestError } from "../../api/requestError";
import { useDevice } from "../../device/DeviceContext";
import { useDraftPhotos, type NewPhotos } from "../../features/files/useNewPhotos";
import type { Board } from "../../hooks/useBoard";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { buildDraftId, useDraftStore } from "../../hooks/useDrafts";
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
  const { readDraft, hasPhotos, saveDraft, removeDraft } = useDraftStore("post");
  const [draft, dispatch] = useReducer(reducePostDraft, undefined, () =>
    restorePostDraft(readDraft(childId)?.form, crypto.generateUuid(), suggestedText),
  );
  const { id, text, parentId } = draft;
  const isUntouched = text === suggestedText && draft.status === "editing" && !draft.errorMessage;
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const newPhotos = useDraftPhotos({
    draftId: buildDraftId(childId, undefined, "post"),
    holder: { type: "post", id, childId },
  });
  useDiscardGuard(hasWriteFailed);

  // An untouched suggestion is not the user's work, so it is not listed as a draft.
  const isBlank = (text.trim() === "" || isUntouched) && !newPhotos.isDirty;
  useEffect(() => {
    const write = isBlank ? removeDraft(childId) : saveDraft({ childId, text, form: { id, text, parentId } });
    write.then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(!isBlank),
    );
  }, [saveDraft, removeDraft, childId, id, text, parentId, isBlank]);

  /** A photo that cannot be stored stays in the composer. */
  async function finishPost(body: string): Promise<void> {
    const nextId = crypto.generateUuid();
    dispatch({ type: "postStored", id, body, nextId });
    await newPhotos
      .savePhotos()
      .catch((error: unknown) =>
        dispatch({ type: "sendFailed", id: nextId, errorMessage: getErrorMessage(error) }),
      );
  }
  const onPostListed = useEffectEvent((body: string) => {
    // A composer on another screen may have changed and sent this draft. This one then holds outdated text.
    if (navigation.isFocused() || readDraft(childId)?.text === text) finishPost(body);
  });

  // A post can reach the board although its response was lost.
  const storedBody = timeline.posts.find((post) => post.id === id)?.body;
  useEffect(() => {
    if (storedBody) void onPostListed(storedBody);
  }, [id, storedBody]);

  async function sendDraft(): Promise<void> {
    dispatch({ type: "sendStarted" });
    try {
      const { body, deletedAt } = await sendPost({ id, body: text, parentId });
      if (deletedAt) return dispatch({ type: "postDeleted", id, nextId: crypto.generateUuid() });
      await finishPost(body);
      // The screen may have closed meanwhile, and its effect with it.
      const storedText = readDraft(childId)?.text.trim();
      if ((storedText === body || storedText === "") && !hasPhotos(childId)) await removeDraft(childId);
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
