import type { FileHolder, ThumbnailResponse } from "@inchstones/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { sumBy, uniqBy } from "es-toolkit";
import { useEffect } from "react";
import { buildEndpointQuery } from "../api/queries";
import { DisplayableError } from "../api/requestError";
import { useDevice } from "../device/DeviceContext";
import { getDistinctChildName } from "../format/childNames";
import { t } from "../i18n";
import { getCachedChildren } from "../offline/cache/cachedQueries";
import type { NewPhoto } from "../offline/draftPhotos";
import type { DocumentRevision } from "../offline/outbox/kinds/document";
import { isSendable } from "../offline/outbox/outboxRecord";
import { filterByKind } from "../offline/outbox/recordLists";
import { useObservable } from "../utils/useObservable";
import { useOfflineStore } from "./useOfflineStore";
import { buildRecordKey, useOutboxRecords } from "./useOutbox";

/** Encrypted, this is half of Android's AsyncStorage, so photos never take the room that text needs. */
const MAX_QUEUED_BASE64_LENGTH = 12_000_000;

export type { NewPhoto };

/** `base64` is set if the file is a photo that the server does not have yet. */
export interface ShownFile extends Partial<NewPhoto> {
  id: string;
  syncState?: "pending" | "refused";
}

export function useFilePreview(childId: string, file: ShownFile): UseQueryResult<ThumbnailResponse> {
  const { client } = useOfflineStore();
  return useQuery({
    ...buildEndpointQuery(client, childId, "getFilePreview", { params: { id: file.id } }),
    // A file never changes, so it is fetched only once.
    enabled: ({ state }) => !file.base64 && !state.data,
  });
}

/** The holder's `fileIds`, with its unsent photos and removals laid over them. */
export function useHeldFiles(holder: FileHolder, fileIds: string[] = []): ShownFile[] {
  const queuedRecords = filterByKind(useObservable(useOfflineStore().outbox.records), "photo");
  const records = useOutboxRecords("photo")
    .filter(({ revision }) => revision.holder.id === holder.id)
    // A photo that is being moved has its content in the record that the move will replace.
    .flatMap(({ revision: { id } }) => queuedRecords.find(({ revision }) => revision.id === id) ?? []);
  const removedIds = records
    .filter((record) => !record.revision.base64 && isSendable(record))
    .map(({ revision }) => revision.id);
  const unsentPhotos = records.flatMap((record): ShownFile[] => {
    const { id, base64 } = record.revision;
    return base64 ? [{ id, base64, syncState: isSendable(record) ? "pending" : "refused" }] : [];
  });
  const savedFiles = fileIds.filter((id) => !removedIds.includes(id)).map((id) => ({ id }));
  return uniqBy([...savedFiles, ...unsentPhotos], ({ id }) => id);
}

export interface UnsentDocument extends DocumentRevision {
  syncState: "local" | "failed";
}

export function useUnsentDocuments(childId: string): UnsentDocument[] {
  return useOutboxRecords("document")
    .filter(({ revision }) => revision.childId === childId && !revision.isWithdrawal)
    .map((record) => ({ ...record.revision, syncState: isSendable(record) ? "local" : "failed" }));
}

/** Recovers the photo of a camera that outlived the app. Call it once, after sign-in. */
export function useInterruptedPhoto(): void {
  const device = useDevice();
  const { recoverInterruptedPhoto } = useOfflineStore().drafts.photos;
  // A full device has nowhere to keep it.
  useEffect(() => void recoverInterruptedPhoto(device).catch(() => {}), [recoverInterruptedPhoto, device]);
}

interface PhotoQueue {
  /** Throws a DisplayableError unless the device has room for `photos`. */
  requireRoom(photos: NewPhoto[]): void;
  /** Resolves once the photo is in the outbox. */
  savePhoto(holder: FileHolder, photo: NewPhoto): Promise<void>;
  /** Saves the photos of a form whose text is saved, and calls `onSaved` after each. */
  savePhotos(holder: FileHolder, photos: NewPhoto[], onSaved: (id: string) => Promise<void>): Promise<void>;
  /** Moves a draft's photos to the outbox. */
  saveDraftPhotos(holder: FileHolder, draftId: string): Promise<void>;
  removeFile(holder: FileHolder, fileId: string): Promise<unknown>;
}

export function usePhotoQueue(): PhotoQueue {
  const { outbox, drafts, queryClient } = useOfflineStore();

  function enqueueRevision(holder: FileHolder, id: string, base64: string | null): Promise<void> {
    const childName = getDistinctChildName(getCachedChildren(queryClient), holder.childId) ?? "";
    return outbox.enqueueRecord({ kind: "photo", revision: { id, holder, base64 }, labels: { childName } });
  }

  const savePhotos: PhotoQueue["savePhotos"] = async (holder, photos, onSaved) => {
    for (const { id, base64 } of photos) {
      await enqueueRevision(holder, id, base64).catch((cause: unknown) => {
        throw new DisplayableError(t("files.storageFull"), { cause });
      });
      await onSaved(id);
    }
  };

  return {
    requireRoom(photos) {
      const queued = filterByKind(outbox.records.getValue(), "photo").map(({ revision }) => revision);
      const unsent = uniqBy([...queued, ...drafts.photos.records.getValue(), ...photos], ({ id }) => id);
      if (sumBy(unsent, ({ base64 }) => base64?.length ?? 0) > MAX_QUEUED_BASE64_LENGTH)
        throw new DisplayableError(t("files.queueFull"));
    },

    savePhoto: (holder, { id, base64 }) => enqueueRevision(holder, id, base64),
    savePhotos,
    saveDraftPhotos: (holder, draftId) =>
      savePhotos(holder, drafts.photos.listPhotos(draftId), drafts.photos.removePhoto),

    removeFile(holder, fileId) {
      const queued = filterByKind(outbox.records.getValue(), "photo").find(
        ({ revision }) => revision.id === fileId,
      );
      return queued?.revision.base64
        ? outbox.discardRecord(buildRecordKey("photo", fileId), queued)
        : enqueueRevision(holder, fileId, null);
    },
  };
}
