import { act, renderHook } from "@testing-library/react-native";
import { useOutboxRecords } from "../src/hooks/useOutbox";
import { createObservable } from "../src/utils/observable";

const SEEN_MARK = {
  kind: "seenMark",
  revision: { childId: "child", topic: "post", through: "2026-03-01T10:00:00.000Z" },
  failure: null,
};

const mockRecords = createObservable([]);
jest.mock("../src/hooks/useOfflineStore", () => ({
  useOfflineStore: () => ({ outbox: { records: mockRecords } }),
}));

beforeEach(() => mockRecords.setValue([]));

test("a queued record of the kind is returned", () => {
  const { result } = renderHook(() => useOutboxRecords("seenMark"));

  act(() => mockRecords.setValue([SEEN_MARK]));

  expect(result.current).toEqual([SEEN_MARK]);
});

test("a queued record of another kind causes no render", () => {
  const onRender = jest.fn();
  renderHook(() => onRender(useOutboxRecords("session")));

  act(() => mockRecords.setValue([SEEN_MARK]));

  expect(onRender).toHaveBeenCalledTimes(1);
});
