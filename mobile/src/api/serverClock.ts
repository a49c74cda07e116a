import { CLOCK_TOLERANCE_MS, MINUTE_MS, SECOND_MS } from "@inchstones/core";
import { clamp } from "es-toolkit";
import { z } from "zod";
import type { KeyValueStorage } from "../device/types/storage";
import { adjustOffset, MIN_JUMP_MS } from "./clockJumps";

const STATE_KEY = "clockOffsetMs";
const STORED_OFFSET_PRECISION_MS = SECOND_MS;
const STORED_TIME_PRECISION_MS = MINUTE_MS;

const clockStateSchema = z.object({
  offsetMs: z.number(),
  /** The device's time when `offsetMs` last held. */
  deviceTimeMs: z.number(),
  correctionCount: z.number().default(0),
});
type ClockState = z.infer<typeof clockStateSchema>;

/** The device's clock, corrected by the time in the server's responses. The correction survives a restart. */
export interface ServerClock {
  getTime(): Date;
  /** False from a launch, a sleep or a jump of the device's clock until the next response. */
  isConfirmed(): boolean;
  /** How many responses have shown `getTime` to be wrong by more than CLOCK_TOLERANCE_MS. */
  getCorrectionCount(): number;
  /** Call as a request is sent, and pass the time in its response to the returned function. */
  startMeasurement(): (serverTimeMs: number) => void;
}

async function readClockState(storage: KeyValueStorage, deviceTimeMs: number): Promise<ClockState> {
  try {
    const stored: unknown = JSON.parse((await storage.getItem(STATE_KEY)) ?? "");
    // Release 1.0 stored the offset alone.
    return clockStateSchema.parse(typeof stored === "number" ? { offsetMs: stored, deviceTimeMs } : stored);
  } catch {
    return { offsetMs: 0, deviceTimeMs, correctionCount: 0 };
  }
}

export async function loadServerClock(
  storage: KeyValueStorage,
  getDeviceTimeMs: () => number,
  getMonotonicTimeMs = (): number => performance.now(),
): Promise<ServerClock> {
  let state = await readClockState(storage, getDeviceTimeMs());
  let storedState: ClockState | undefined;
  let lastMonotonicTimeMs = getMonotonicTimeMs();
  let isConfirmed = false;

  function setState(newState: ClockState): void {
    state = newState;
    const isStored =
      storedState &&
      Math.abs(state.offsetMs - storedState.offsetMs) < STORED_OFFSET_PRECISION_MS &&
      Math.abs(state.deviceTimeMs - storedState.deviceTimeMs) < STORED_TIME_PRECISION_MS;
    if (isStored) return;
    storedState = state;
    // On a full device, the write is attempted again a minute later.
    storage.setItem(STATE_KEY, JSON.stringify(state)).catch(() => {});
  }

  /** Reads the device's clock, and takes any jump since the last reading out of the offset. */
  function updateState(): ClockState {
    const deviceTimeMs = getDeviceTimeMs();
    const monotonicTimeMs = getMonotonicTimeMs();
    const gapMs = Math.round(deviceTimeMs - state.deviceTimeMs - (monotonicTimeMs - lastMonotonicTimeMs));
    lastMonotonicTimeMs = monotonicTimeMs;
    if (Math.abs(gapMs) >= MIN_JUMP_MS) isConfirmed = false;
    setState({ ...state, offsetMs: adjustOffset(state.offsetMs, gapMs), deviceTimeMs });
    return state;
  }

  return {
    getTime() {
      const { offsetMs, deviceTimeMs } = updateState();
      return new Date(deviceTimeMs + offsetMs);
    },

    isConfirmed() {
      updateState();
      return isConfirmed;
    },

    getCorrectionCount: () => state.correctionCount,

    startMeasurement() {
      const sentAtMs = getDeviceTimeMs();
      return (serverTimeMs) => {
        // The server read its clock between sending and receiving. The offset moves only as far as that
        // requires, so a slow request does not degrade an accurate offset.
        const { offsetMs, deviceTimeMs, correctionCount } = updateState();
        const minOffsetMs = serverTimeMs - deviceTimeMs;
        // `sentAtMs` is the later of the two if the clock was set back during the request.
        const maxOffsetMs = serverTimeMs - Math.min(sentAtMs, deviceTimeMs);
        const measuredOffsetMs = clamp(offsetMs, minOffsetMs, maxOffsetMs);
        const wasWrong = Math.abs(measuredOffsetMs - offsetMs) > CLOCK_TOLERANCE_MS;
        setState({
          offsetMs: measuredOffsetMs,
          deviceTimeMs,
          correctionCount: wasWrong ? correctionCount + 1 : correctionCount,
        });
        isConfirmed = true;
      };
    },
  };
}
