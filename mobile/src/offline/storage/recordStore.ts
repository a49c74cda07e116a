import type { z } from "zod";
import { DisplayableError } from "../../api/requestError";
import type { KeyValueStorage } from "../../device/types/storage";
import { t } from "../../i18n";
import { createObservable, type Observable } from "../../utils/observable";

/** JSON records, each under its own storage key so that a corrupt one affects no other, mirrored in memory. */
export interface RecordStore<Item> {
  records: Observable<Item[]>;
  /** Ids of the stored records that could not be read. They stay in storage until they are removed. */
  unreadableIds: Observable<string[]>;
  getRecord(id: string): Item | undefined;
  /** Resolves once `record` is stored. If the write fails, it rejects and the earlier record stays. */
  saveRecord(id: string, record: Item): Promise<void>;
  /** Changes only the copy in memory. */
  setRecordInMemory(id: string, record: Item): void;
  removeRecord(id: string): Promise<void>;
}

/** Opens the records whose storage key is `keyPrefix` and then an id that starts with one of `idPrefixes`. */
export async function openRecordStore<Item>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: z.ZodType<Item>,
  idPrefixes = [""],
): Promise<RecordStore<Item>> {
  const recordsById = new Map<string, Item>();
  const storedIds = (await storage.getAllKeys())
    .filter((key) => idPrefixes.some((idPrefix) => key.startsWith(keyPrefix + idPrefix)))
    .map((key) => key.slice(keyPrefix.length));
  await Promise.allSettled(
    storedIds.map(async (id) => {
      recordsById.set(id, schema.parse(JSON.parse((await storage.getItem(keyPrefix + id)) ?? "")));
    }),
  );

  const records = createObservable([...recordsById.values()]);
  const unreadableIds = createObservable(storedIds.filter((id) => !recordsById.has(id)));

  function publishChange(changedId: string): void {
    records.setValue([...recordsById.values()]);
    unreadableIds.setValue(unreadableIds.getValue().filter((id) => id !== changedId));
  }

  function setRecordInMemory(id: string, record: Item): void {
    recordsById.set(id, record);
    publishChange(id);
  }

  return {
    records,
    unreadableIds,
    setRecordInMemory,
    getRecord: (id) => recordsById.get(id),

    async saveRecord(id, record) {
      await storage.setItem(keyPrefix + id, JSON.stringify(record)).catch((cause: unknown) => {
        throw new DisplayableError(t("unsent.storageFull"), { cause });
      });
      setRecordInMemory(id, record);
    },

    async removeRecord(id) {
      await storage.removeItem(keyPrefix + id);
      recordsById.delete(id);
      publishChange(id);
    },
  };
}
