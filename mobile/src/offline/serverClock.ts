import { SECOND_MS } from "@inchstones/core";
import type { KeyValueStorage } from "../device/types/storage";

const OFFSET_KEY = "clockOffsetMs";

/** The device's clock, corrected by the time in the server's responses. The correction survives a restart. */
export interface ServerClock {
  getTime(): Date;
  /** Call as a request is sent, and pass the time in its response to the returned function. */
  startMeasurement(): (serverTimeMs: number) => void;
}

export async function loadServerClock(
  storage: KeyValueStorage,
  getDeviceTimeMs: () => number,
): Promise<ServerClock> {
  let storedOffsetMs = Number(await storage.getItem(OFFSET_KEY).catch(() => null)) || 0;
  let offsetMs = storedOffsetMs;

  async function storeOffset(newOffsetMs: number): Promise<void> {
    await storage.setItem(OFFSET_KEY, String(newOffsetMs));
    storedOffsetMs = newOffsetMs;
  }

  return {
    getTime: () => new Date(getDeviceTimeMs() + offsetMs),
    startMeasurement() {
      const sentAtMs = getDeviceTimeMs();
      return (serverTimeMs) => {
        // The server read its clock between sending and receiving. The offset moves only as far as that
        // requires, so a slow request does not degrade an accurate offset.
        const minOffsetMs = serverTimeMs - getDeviceTimeMs();
        const maxOffsetMs = serverTimeMs - sentAtMs;
        offsetMs = Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
        // On a full device, the write is attempted again after the next response.
        if (Math.abs(offsetMs - storedOffsetMs) >= SECOND_MS) storeOffset(offsetMs).catch(() => {});
      };
    },
  };
}
