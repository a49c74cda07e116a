import { LIMITS, type FileHolder } from "@inchstones/core";
import { uniqBy } from "es-toolkit";
import { DisplayableError } from "../../api/requestError";
import { useHeldFiles, usePhotoQueue, type NewPhoto, type ShownFile } from "../../hooks/useFiles";
import { useOfflineStore } from "../../hooks/useOfflineStore";
import { t } from "../../i18n";
import { useObservable } from "../../utils/useObservable";

/** The photos that were added in the form of `holder`. */
export interface NewPhotos {
  holder: FileHolder;
  draftId: string;
  photos: NewPhoto[];
  /** The holder's files, and then `photos`. */
  files: ShownFile[];
  isDirty: boolean;
  addPhoto(photo: NewPhoto): Promise<void>;
  removePhoto(id: string): Promise<void>;
  /** Removes one of `files` at once. */
  removeFile(id: string): Promise<unknown>;
  /** Queues the photos. Call it once the text is saved or queued, so that they follow it. */
  savePhotos(): Promise<void>;
}

export function requireFileSlot(fileCount: number): void {
  if (fileCount >= LIMITS.filesPerRecord)
    throw new DisplayableError(t("files.errors.tooMany", { max: LIMITS.filesPerRecord }));
}

interface DraftPhotoOptions {
  draftId: string;
  holder: FileHolder;
  savedFileIds?: string[];
  /** Called after a photo is added or removed. The form must keep its draft while that has photos. */
  onChange?(): void;
}

/** The photos are on the device as soon as they are added, and go when the draft goes. */
export function useDraftPhotos({ draftId, holder, savedFileIds, onChange }: DraftPhotoOptions): NewPhotos {
  const { records, listPhotos, addPhoto, removePhoto } = useOfflineStore().drafts.photos;
  useObservable(records);
  const photos = listPhotos(draftId);
  const { requireRoom, savePhotos, removeFile } = usePhotoQueue();
  const files = uniqBy([...useHeldFiles(holder, savedFileIds), ...photos], ({ id }) => id);

  return {
    holder,
    draftId,
    photos,
    files,
    isDirty: photos.length > 0,
    removePhoto,
    removeFile: (id) =>
      photos.some((photo) => photo.id === id) ? removePhoto(id).then(onChange) : removeFile(holder, id),
    savePhotos: () => savePhotos(holder, photos, removePhoto),
    async addPhoto(photo) {
      requireFileSlot(files.length);
      requireRoom([...photos, photo]);
      await addPhoto(draftId, photo).then(onChange);
    },
  };
}
