import { MINUTE_MS, SECOND_MS } from "@inchstones/core";
import { onlineManager } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { DeviceContext } from "../src/device/DeviceContext";
import { useSyncAnnouncements, useConnectionSummary } from "../src/features/sync/useConnectionSummary";
import { createObservable } from "../src/utils/observable";

const records = createObservable([]);
const mockOfflineStore = { outbox: { records }, isServerReachable: createObservable(true) };
jest.mock("../src/hooks/useOfflineStore", () => ({ useOfflineStore: () => mockOfflineStore }));

const PENDING_RECORD = { kind: "session", revision: { id: "1" }, failure: null };
const PENDING_ADDENDUM = { kind: "addendum", revision: { id: "2" }, failure: null };
const PENDING_CHECK_IN = { kind: "checkIn", revision: { checkIn: { id: "3" } }, failure: null };
const PENDING_REMINDER = { kind: "reminder", revision: { type: "sessionLog" }, failure: null };

function renderSummary() {
  const device = { announceMessage: jest.fn() };
  const { result } = renderHook(
    () => {
      const summary = useConnectionSummary();
      useSyncAnnouncements(summary);
      return summary;
    },
    { wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext> },
  );
  return { result, getAnnouncements: () => device.announceMessage.mock.calls.flat() };
}

beforeEach(() => {
  jest.useFakeTimers();
  records.setValue([]);
  onlineManager.setOnline(true);
});

test("a save that is sent quickly shows and announces nothing", () => {
  const { result, getAnnouncements } = renderSummary();

  act(() => records.setValue([PENDING_RECORD]));
  act(() => jest.advanceTimersByTime(2 * SECOND_MS));
  expect(result.current.unsentMessage).toBeUndefined();
  act(() => records.setValue([]));

  expect(getAnnouncements()).toEqual([]);
});

test("a save that is slow to send is shown", () => {
  const { result } = renderSummary();

  act(() => records.setValue([PENDING_RECORD]));
  act(() => jest.advanceTimersByTime(MINUTE_MS));

  expect(result.current.unsentMessage).toBe("1 session waiting to send");
});

test("each kind of record is counted by its name, except a waiting reminder", () => {
  onlineManager.setOnline(false);
  records.setValue([PENDING_ADDENDUM, PENDING_REMINDER, PENDING_RECORD]);

  expect(renderSummary().result.current.unsentMessage).toBe("1 session and 1 added note waiting to send");
});

test("three kinds of record are listed with one conjunction", () => {
  onlineManager.setOnline(false);
  records.setValue([PENDING_RECORD, PENDING_ADDENDUM, PENDING_CHECK_IN]);

  expect(renderSummary().result.current.unsentMessage).toBe(
    "1 session, 1 added note and 1 practice waiting to send",
  );
});

test("a refused reminder is reported", () => {
  records.setValue([{ ...PENDING_REMINDER, failure: { kind: "refused" } }]);

  expect(renderSummary().result.current.unsentMessage).toBe("1 reminder couldn't be sent");
});

test("going offline, saving and syncing are each announced once", () => {
  const { getAnnouncements } = renderSummary();

  act(() => onlineManager.setOnline(false));
  act(() => records.setValue([PENDING_RECORD]));
  act(() => onlineManager.setOnline(true));
  act(() => records.setValue([]));

  expect(getAnnouncements()).toEqual([
    "You're offline",
    "You're offline. 1 session waiting to send",
    "Connected. Nothing is waiting to send.",
  ]);
});
