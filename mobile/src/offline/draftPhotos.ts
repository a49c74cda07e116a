import { sortBy } from "es-toolkit";
import { z } from "zod";
import type { Device } from "../device/types";
import type { KeyValueStorage } from "../device/types/storage";
import type { Observable } from "../utils/observable";
import { openRecordStore } from "./storage/recordStore";

const CAMERA_DRAFT_KEY = "cameraDraftId";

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
  /** Stores `draftId` while `openCamera` runs, because Android may kill the app behind the camera. */
  runWithCamera<Result>(draftId: string, openCamera: () => Promise<Result>): Promise<Result>;
  /** After such a kill, adds the photo that was taken to its draft. */
  recoverInterruptedPhoto(device: Pick<Device, "takeInterruptedPhoto" | "crypto">): Promise<void>;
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

  function addPhoto(draftId: string, { id, base64 }: NewPhoto): Promise<void> {
    const position = (listPhotos(draftId).at(-1)?.position ?? 0) + 1;
    return saveRecord(id, { id, base64, draftId, position });
  }

  return {
    records,
    listPhotos,
    addPhoto,
    removePhoto: removeRecord,

    async runWithCamera(draftId, openCamera) {
      // A full device is reported when the photo is added.
      await storage.setItem(CAMERA_DRAFT_KEY, draftId).catch(() => {});
      return openCamera().finally(() => storage.removeItem(CAMERA_DRAFT_KEY));
    },

    async recoverInterruptedPhoto({ takeInterruptedPhoto, crypto }) {
      const base64 = await takeInterruptedPhoto();
      const draftId = base64 && (await storage.getItem(CAMERA_DRAFT_KEY));
      await storage.removeItem(CAMERA_DRAFT_KEY);
      if (draftId) await addPhoto(draftId, { id: crypto.generateUuid(), base64 });
    },
  };
}
