import { LIMITS, type FileHolder } from "@inchstones/core";
import { useState } from "react";
import { DisplayableError } from "../../api/requestError";
import { useHeldFiles, usePhotoQueue, type NewPhoto } from "../../hooks/useFiles";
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
  savedFileIds: string[] | undefined;
  isDirty: boolean;
  /** Queues the photos. Call it once the text is saved or queued, so that they follow it. */
  savePhotos(): Promise<void>;
}

export function requireFileSlot(fileCount: number): void {
  if (fileCount >= LIMITS.filesPerRecord)
    throw new DisplayableError(t("files.errors.tooMany", { max: LIMITS.filesPerRecord }));
}

function usePhotoList(holder: FileHolder, savedFileIds: string[] | undefined, list: PhotoList): NewPhotos {
  const { photos, removePhoto } = list;
  const { requireRoom, savePhotos } = usePhotoQueue();
  const heldCount = useHeldFiles(holder, savedFileIds).length;

  return {
    ...list,
    holder,
    savedFileIds,
    isDirty: photos.length > 0,
    savePhotos: () => savePhotos(holder, photos, removePhoto),
    async addPhoto(photo) {
      requireFileSlot(heldCount + photos.length);
      requireRoom([...photos, photo]);
      await list.addPhoto(photo);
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
  const newPhotos = usePhotoList(holder, savedFileIds, {
    photos: store.listPhotos(draftId),
    addPhoto: (photo) => store.addPhoto(draftId, photo).then(onChange),
    removePhoto: store.removePhoto,
  });
  return { ...newPhotos, removePhoto: (id) => store.removePhoto(id).then(onChange) };
}
