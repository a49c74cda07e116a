import type { ReactNode } from "react";
import { PhotoField } from "../../features/files/PhotoField";
import { useDraftPhotos } from "../../features/files/useNewPhotos";
import type { SessionDraft, UpdateDraft } from "../../features/sessionDraft/draftSchema";
import { buildDraftId } from "../../hooks/useDrafts";

interface SessionPhotosProps {
  draft: SessionDraft;
  /** The session that is being edited, and its files. */
  sessionId?: string;
  fileIds?: string[];
  hint?: string;
  updateDraft: UpdateDraft;
}

export function SessionPhotos({
  draft: { id, childId },
  sessionId,
  fileIds,
  hint,
  updateDraft,
}: SessionPhotosProps): ReactNode {
  const newPhotos = useDraftPhotos({
    draftId: buildDraftId(childId, sessionId),
    holder: { type: "session", id, childId },
    savedFileIds: fileIds,
    // A copy counts as a change, so the draft is stored even if its only content is a photo.
    onChange: () => updateDraft((current) => ({ ...current })),
  });
  return <PhotoField {...newPhotos} hint={hint} />;
}
