// The benchmark injects this script before the app's bundle. It is not a part of the app.

const IDLE_PERIOD_MS = 250;
const SPINNER_SELECTOR = '[role="progressbar"]:not([aria-valuenow], [aria-hidden="true"] *)';

/** Resolves once the page has no spinner and has stopped changing, with the time at which its last change was painted. */
async function waitUntilDrawn(): Promise<number> {
  let drawnAtMs = performance.now();
  let hasChanged = false;
  const observer = new MutationObserver(() => (hasChanged = true));
  // `d` is the line of a chart, which is drawn after its axes.
  observer.observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ["d", "aria-hidden"],
  });
  do {
    await new Promise(requestAnimationFrame);
    if (!hasChanged && !document.querySelector(SPINNER_SELECTOR)) continue;
    hasChanged = false;
    // A task that is posted from an animation frame runs after that frame's layout and paint.
    drawnAtMs = await scheduler.postTask(() => performance.now(), { priority: "user-blocking" });
  } while (performance.now() - drawnAtMs < IDLE_PERIOD_MS);
  observer.disconnect();
  return drawnAtMs;
}

/** Resolves with the milliseconds from the release of the next tap until the page is fully drawn. */
function measureTap(): Promise<number> {
  return new Promise((resolve) =>
    addEventListener("pointerup", async ({ timeStamp }) => resolve((await waitUntilDrawn()) - timeStamp), {
      capture: true,
      once: true,
    }),
  );
}

Object.assign(globalThis, { frameTimer: { waitUntilDrawn, measureTap } });
