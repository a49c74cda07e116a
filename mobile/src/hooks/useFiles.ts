import type { FileHolder, FilePreview } from "@inchstones/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { sumBy, uniqBy } from "es-toolkit";
import { buildEndpointQuery } from "../api/queries";
import { DisplayableError } from "../api/requestError";
import { getDistinctChildName } from "../format/childNames";
import { t } from "../i18n";
import { getCachedChildren } from "../offline/cache/cachedQueries";
import { isSendable } from "../offline/outbox/outboxRecord";
import { filterByKind } from "../offline/outbox/recordLists";
import { useOfflineStore } from "./useOfflineStore";
import { buildRecordKey, useOutboxRecords } from "./useOutbox";

/** Encrypted, this is half of Android's AsyncStorage, so photos never take the room that text needs. */
const MAX_QUEUED_BASE64_LENGTH = 12_000_000;

export interface NewPhoto {
  id: string;
  base64: string;
}

/** `base64` is set if the file is a photo that the server does not have yet. */
export interface ShownFile extends Partial<NewPhoto> {
  id: string;
  syncState?: "pending" | "refused";
}

export function useFilePreview(childId: string, file: ShownFile): UseQueryResult<FilePreview> {
  const { client } = useOfflineStore();
  return useQuery({
    ...buildEndpointQuery(client, childId, "getFilePreview", { params: { id: file.id } }),
    // A file never changes, so it is fetched only once.
    enabled: ({ state }) => !file.base64 && !state.data,
  });
}

/** The holder's `fileIds`, with its unsent photos and removals laid over them. */
export function useHeldFiles(holder: FileHolder, fileIds: string[] = []): ShownFile[] {
  const records = useOutboxRecords("photo").filter(({ revision }) => revision.holder.id === holder.id);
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

interface PhotoQueue {
  /** Throws a DisplayableError unless the outbox has room for `photos`. */
  requireRoom(photos: NewPhoto[]): void;
  /** Resolves once the photo is on the device. */
  savePhoto(holder: FileHolder, photo: NewPhoto): Promise<void>;
  removeFile(holder: FileHolder, fileId: string): Promise<unknown>;
}

export function usePhotoQueue(): PhotoQueue {
  const { outbox, queryClient } = useOfflineStore();

  function enqueueRevision(holder: FileHolder, id: string, base64: string | null): Promise<void> {
    const childName = getDistinctChildName(getCachedChildren(queryClient), holder.childId) ?? "";
    return outbox.enqueueRecord({ kind: "photo", revision: { id, holder, base64 }, labels: { childName } });
  }

  return {
    requireRoom(photos) {
      const queued = filterByKind(outbox.records.getValue(), "photo").map(({ revision }) => revision);
      if (sumBy([...queued, ...photos], ({ base64 }) => base64?.length ?? 0) > MAX_QUEUED_BASE64_LENGTH)
        throw new DisplayableError(t("files.queueFull"));
    },

    savePhoto: (holder, { id, base64 }) => enqueueRevision(holder, id, base64),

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
