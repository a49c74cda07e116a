import { LIMITS, type FileHolder } from "@inchstones/core";
import { uniqBy } from "es-toolkit";
import { useState } from "react";
import { DisplayableError } from "../../api/requestError";
import { useHeldFiles, usePhotoQueue, type NewPhoto, type ShownFile } from "../../hooks/useFiles";
import { useOfflineStore } from "../../hooks/useOfflineStore";
import { t } from "../../i18n";
import { useObservable } from "../../utils/useObservable";

interface PhotoList {
  photos: NewPhoto[];
  addPhoto(photo: NewPhoto): Promise<void>;
  removePhoto(id: string): Promise<void>;
}

/** The photos that were added in the form of `holder`. */
export interface NewPhotos extends PhotoList {
  holder: FileHolder;
  draftId?: string;
  /** The holder's files, and then `photos`. */
  files: ShownFile[];
  isDirty: boolean;
  /** Removes one of `files` at once. */
  removeFile(id: string): Promise<unknown>;
  /** Queues the photos. Call it once the text is saved or queued, so that they follow it. */
  savePhotos(): Promise<void>;
}

export function requireFileSlot(fileCount: number): void {
  if (fileCount >= LIMITS.filesPerRecord)
    throw new DisplayableError(t("files.errors.tooMany", { max: LIMITS.filesPerRecord }));
}

function usePhotoList(
  holder: FileHolder,
  savedFileIds: string[] | undefined,
  list: PhotoList,
  onChange?: () => void,
): NewPhotos {
  const { photos, removePhoto } = list;
  const { requireRoom, savePhotos, removeFile } = usePhotoQueue();
  const files = uniqBy([...useHeldFiles(holder, savedFileIds), ...photos], ({ id }) => id);

  return {
    ...list,
    holder,
    files,
    isDirty: photos.length > 0,
    removeFile: (id) =>
      photos.some((photo) => photo.id === id) ? removePhoto(id).then(onChange) : removeFile(holder, id),
    savePhotos: () => savePhotos(holder, photos, removePhoto),
    async addPhoto(photo) {
      requireFileSlot(files.length);
      requireRoom([...photos, photo]);
      await list.addPhoto(photo).then(onChange);
    },
  };
}

/** For a form without a draft, which must ask before it is left while `isDirty`. */
export function useNewPhotos(holder: FileHolder, savedFileIds?: string[]): NewPhotos {
  const [photos, setPhotos] = useState<NewPhoto[]>([]);
  return usePhotoList(holder, savedFileIds, {
    photos,
    addPhoto: async (photo) => setPhotos((current) => [...current, photo]),
    removePhoto: async (id) => setPhotos((current) => current.filter((photo) => photo.id !== id)),
  });
}

interface DraftPhotoOptions {
  draftId: string;
  holder: FileHolder;
  savedFileIds?: string[];
  /** Called after a photo is added or removed. The form must keep its draft while that has photos. */
  onChange?(): void;
}

/** For a form with a draft. Its photos are on the device as soon as they are added, and go when the draft goes. */
export function useDraftPhotos({ draftId, holder, savedFileIds, onChange }: DraftPhotoOptions): NewPhotos {
  const store = useOfflineStore().drafts.photos;
  useObservable(store.records);
  const list: PhotoList = {
    photos: store.listPhotos(draftId),
    addPhoto: (photo) => store.addPhoto(draftId, photo),
    removePhoto: store.removePhoto,
  };
  return { ...usePhotoList(holder, savedFileIds, list, onChange), draftId };
}
