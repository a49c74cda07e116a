// The benchmark injects this script before the app's bundle. It is not a part of the app.

const IDLE_PERIOD_MS = 120;
const PAINT_TIMEOUT_MS = 30_000;
const PROBE_JSON = JSON.stringify(Array.from({ length: 2000 }, (_, index) => index / 3));
const PROBE_PARSE_COUNT = 30;

function hasContent(xpath: string): boolean {
  return document.evaluate(xpath, document, null, XPathResult.BOOLEAN_TYPE).booleanValue;
}

/** Resolves with the time at which the first frame that matches `xpath` had been painted. */
async function waitForPaint(xpath: string): Promise<number> {
  const deadline = performance.now() + PAINT_TIMEOUT_MS;
  do {
    if (performance.now() > deadline)
      throw new Error(`No frame matched ${xpath} within ${PAINT_TIMEOUT_MS} ms`);
    await new Promise(requestAnimationFrame);
  } while (!hasContent(xpath));
  // A task that is posted from an animation frame runs after that frame's layout and paint.
  return scheduler.postTask(() => performance.now(), { priority: "user-blocking" });
}

/** Resolves with the milliseconds from the release of the next tap to the first frame that matches `xpath`. */
async function measureTap(xpath: string): Promise<number> {
  if (hasContent(xpath)) throw new Error(`The page matches ${xpath} before the tap`);
  const event = await new Promise<Event>((resolve) =>
    addEventListener("pointerup", resolve, { capture: true, once: true }),
  );
  return (await waitForPaint(xpath)) - event.timeStamp;
}

/** Resolves once the document has not changed and no response has arrived for IDLE_PERIOD_MS. */
function waitForIdle(): Promise<void> {
  return new Promise((resolve) => {
    let timer = setTimeout(stopObserving, IDLE_PERIOD_MS);
    const mutationObserver = new MutationObserver(restartTimer);
    const responseObserver = new PerformanceObserver(restartTimer);

    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(stopObserving, IDLE_PERIOD_MS);
    }

    function stopObserving(): void {
      mutationObserver.disconnect();
      responseObserver.disconnect();
      resolve();
    }
    mutationObserver.observe(document, { subtree: true, childList: true });
    responseObserver.observe({ type: "resource" });
  });
}

/** Times a fixed workload that is independent of the app, as a measure of the main thread's current speed. */
function measureProbe(): number {
  const startMs = performance.now();
  for (let count = 0; count < PROBE_PARSE_COUNT; count++) JSON.parse(PROBE_JSON);
  return performance.now() - startMs;
}

Object.assign(globalThis, { frameTimer: { waitForPaint, measureTap, measureProbe, waitForIdle } });
