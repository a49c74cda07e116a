import type { Page } from "@playwright/test";

/** Moves the app to the background ("hidden") or the foreground ("visible"). */
export function setVisibilityState(page: Page, visibilityState: "hidden" | "visible") {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}
