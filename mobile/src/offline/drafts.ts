import { z } from "zod";
import type { KeyValueStorage } from "../device/types/storage";
import { openDraftPhotoStore, type DraftPhotoStore } from "./draftPhotos";
import { openRecordStore, type RecordStore } from "./storage/recordStore";

/** A stored format: a new field must be optional, so that the drafts of earlier releases still open. */
const draftSchema = z.object({
  kind: z
    .enum([
      "session",
      "addendum",
      "post",
      "postEdit",
      "note",
      "review",
      "goal",
      "nextStage",
      "newPractice",
      "practiceEdit",
      "document",
      "aboutMe",
      "newChild",
      "childEdit",
    ])
    .default("session"),
  /** "new" for a child who is being added. */
  childId: z.string(),
  /** The record, of any kind, that is being edited or added to. */
  sessionId: z.string().optional(),
  /** A readable copy of `form`, which can be shown without access to the child. */
  text: z.string(),
  form: z.unknown(),
  childName: z.string().optional(),
  savedAt: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;
export type DraftKind = Draft["kind"];

/** The ids of session drafts name no kind, as in release 1.0. */
export function buildDraftId(childId: string, sessionId = "new", kind: DraftKind = "session"): string {
  const id = `${childId}/${sessionId}`;
  return kind === "session" ? id : `${id}/${kind}`;
}

/** Removing a draft also removes its photos. */
export interface Drafts extends RecordStore<Draft> {
  photos: DraftPhotoStore;
}

export async function openDraftStore(storage: KeyValueStorage): Promise<Drafts> {
  const [drafts, photos] = await Promise.all([
    openRecordStore(storage, "draft/", draftSchema),
    openDraftPhotoStore(storage),
  ]);
  return {
    ...drafts,
    photos,
    async removeRecord(draftId) {
      const photoRemovals = photos.listPhotos(draftId).map(({ id }) => photos.removePhoto(id));
      await Promise.all([...photoRemovals, drafts.removeRecord(draftId)]);
    },
  };
}
