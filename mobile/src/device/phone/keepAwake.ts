import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { Unsubscribe } from "../types";

// On Android both calls reject while the app has no activity, and so no screen to keep on.

export function keepScreenAwake(): Unsubscribe {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(() => {});
  return () => void deactivateKeepAwake(tag).catch(() => {});
}
