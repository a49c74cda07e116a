import { LIMITS, type FileHolder } from "@inchstones/core";
import { createContext, use, useRef, useState, type Dispatch, type SetStateAction } from "react";
import { DisplayableError } from "../../api/requestError";
import { useHeldFiles, usePhotoQueue, type NewPhoto } from "../../hooks/useFiles";
import { t } from "../../i18n";

export interface NewPhotos {
  holder: FileHolder;
  savedFileIds: string[] | undefined;
  photos: NewPhoto[];
  isDirty: boolean;
  addPhoto(photo: NewPhoto): void;
  removePhoto(id: string): void;
  /** Queues the photos. Call it once the text is saved or queued, so that they follow it. */
  savePhotos(): Promise<void>;
}

type PhotosState = readonly [NewPhoto[], Dispatch<SetStateAction<NewPhoto[]>>];

/** Replaces a form's own state, so that its photos outlive a remount. */
export const PickedPhotosContext = createContext<PhotosState | null>(null);

export function requireFileSlot(fileCount: number): void {
  if (fileCount >= LIMITS.filesPerRecord)
    throw new DisplayableError(t("files.errors.tooMany", { max: LIMITS.filesPerRecord }));
}

/** The photos that were added in the form of `holder`. */
export function useNewPhotos(holder: FileHolder, savedFileIds?: string[]): NewPhotos {
  const { requireRoom, savePhoto } = usePhotoQueue();
  const heldCount = useHeldFiles(holder, savedFileIds).length;
  const localState = useState<NewPhoto[]>([]);
  const [photos, setPhotos] = use(PickedPhotosContext) ?? localState;
  // A second tap, or a post's live event, can call `savePhotos` again before the next render.
  const queuedIds = useRef(new Set<string>());
  const removePhoto = (id: string): void =>
    setPhotos((current) => current.filter((photo) => photo.id !== id));

  return {
    holder,
    savedFileIds,
    photos,
    isDirty: photos.length > 0,
    removePhoto,

    addPhoto(photo) {
      requireFileSlot(heldCount + photos.length);
      requireRoom([...photos, photo]);
      setPhotos((current) => [...current, photo]);
    },

    async savePhotos() {
      for (const photo of photos) {
        if (queuedIds.current.has(photo.id)) continue;
        queuedIds.current.add(photo.id);
        await savePhoto(holder, photo).catch((cause: unknown) => {
          queuedIds.current.delete(photo.id);
          throw new DisplayableError(t("files.storageFull"), { cause });
        });
        removePhoto(photo.id);
      }
    },
  };
}
