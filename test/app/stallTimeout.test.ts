import {
  runWithStallTimeout,
  STALL_TIMEOUT_MS,
  StalledTransferError,
} from "../../mobile/src/device/stallTimeout";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startTransfer() {
  let transfer;
  const result = runWithStallTimeout(
    (options) => new Promise((complete) => (transfer = { ...options, complete })),
  );
  return { ...transfer, result };
}

test("a transfer without progress is aborted", async () => {
  const { signal, result } = startTransfer();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  await expect(result).rejects.toBeInstanceOf(StalledTransferError);
  expect(signal.aborted).toBe(true);
});

test("a slow transfer may take longer than the timeout", async () => {
  const { onProgress, complete, result } = startTransfer();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  onProgress();
  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  complete("file");

  await expect(result).resolves.toBe("file");
});
