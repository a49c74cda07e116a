import { sortBy } from "es-toolkit";
import { z } from "zod";
import type { KeyValueStorage } from "../device/types/storage";
import type { Observable } from "../utils/observable";
import { openRecordStore } from "./storage/recordStore";

export interface NewPhoto {
  id: string;
  /** A JPEG. */
  base64: string;
}

/** A stored format: a new field must be optional. */
const draftPhotoSchema = z.object({
  id: z.string(),
  base64: z.string(),
  draftId: z.string(),
  position: z.number(),
});
type DraftPhoto = z.infer<typeof draftPhotoSchema>;

/** Each photo has a row of its own, because a draft is rewritten on every keystroke. */
export interface DraftPhotoStore {
  records: Observable<DraftPhoto[]>;
  /** In the order in which they were added. */
  listPhotos(draftId: string): NewPhoto[];
  /** Rejects if the device is full. */
  addPhoto(draftId: string, photo: NewPhoto): Promise<void>;
  removePhoto(id: string): Promise<void>;
}

export async function openDraftPhotoStore(storage: KeyValueStorage): Promise<DraftPhotoStore> {
  const { records, saveRecord, removeRecord } = await openRecordStore(
    storage,
    "draftPhoto/",
    draftPhotoSchema,
  );

  function listPhotos(draftId: string): DraftPhoto[] {
    const photos = records.getValue().filter((photo) => photo.draftId === draftId);
    return sortBy(photos, ["position"]);
  }

  return {
    records,
    listPhotos,
    removePhoto: removeRecord,
    addPhoto(draftId, { id, base64 }) {
      const position = (listPhotos(draftId).at(-1)?.position ?? 0) + 1;
      return saveRecord(id, { id, base64, draftId, position });
    },
  };
}
