import { SECOND_MS } from "@inchstones/core";
import type { KeyValueStorage } from "../device/types/storage";

const OFFSET_KEY = "clockOffsetMs";

/** The device's clock, corrected by the offset of the latest response. The offset survives a restart. */
export interface ServerClock {
  getTime(): Date;
  setOffset(offsetMs: number): void;
}

export async function loadServerClock(storage: KeyValueStorage): Promise<ServerClock> {
  let storedOffsetMs = Number(await storage.getItem(OFFSET_KEY).catch(() => null)) || 0;
  let currentOffsetMs = storedOffsetMs;

  return {
    getTime: () => new Date(Date.now() + currentOffsetMs),
    setOffset(offsetMs) {
      currentOffsetMs = offsetMs;
      if (Math.abs(offsetMs - storedOffsetMs) < SECOND_MS) return;
      storage.setItem(OFFSET_KEY, String(offsetMs)).then(
        () => (storedOffsetMs = offsetMs),
        // On a full device, the write is attempted again after the next response.
        () => {},
      );
    },
  };
}
