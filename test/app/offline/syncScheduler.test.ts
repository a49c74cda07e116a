import { HOUR_MS, SECOND_MS } from "@inchstones/core";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { startSyncScheduler } from "../../../mobile/src/offline/outbox/syncScheduler";
import { createObservable } from "../../../mobile/src/utils/observable";

const records = createObservable([]);
const isServerReachable = createObservable(true);
const syncRecords = jest.fn();
let stopScheduler: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  records.setValue([]);
  stopScheduler = startSyncScheduler({ records, syncRecords }, isServerReachable);
  syncRecords.mockClear();
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

test("syncs at launch", () => {
  stopScheduler();
  stopScheduler = startSyncScheduler({ records, syncRecords }, isServerReachable);

  expect(syncRecords).toHaveBeenCalledTimes(1);
});

test("syncs on reconnection, without a delay", () => {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(syncRecords).toHaveBeenCalledTimes(1);
});

test("syncs as soon as the server is reachable again", () => {
  isServerReachable.setValue(false);
  isServerReachable.setValue(true);

  expect(syncRecords).toHaveBeenCalledTimes(1);
});

test("syncs when the app returns to the foreground", () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(syncRecords).toHaveBeenCalledTimes(1);
});

test("still retries within 30 seconds after an hour of transient failures", () => {
  records.setValue([{ failure: { kind: "transient" } }]);
  jest.advanceTimersByTime(HOUR_MS);
  syncRecords.mockClear();

  jest.advanceTimersByTime(30 * SECOND_MS);

  expect(syncRecords).toHaveBeenCalledTimes(2);
});

test("stops the timer once only refused sessions remain", () => {
  records.setValue([{ failure: null }]);
  records.setValue([{ failure: { kind: "refused" } }]);

  expect(jest.getTimerCount()).toBe(0);
});
