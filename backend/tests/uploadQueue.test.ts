import { LIMITS } from "@inchstones/core";
import { range } from "es-toolkit";
import { createUploadQueue } from "../src/routes/uploads";

const stallUpload = () => new Promise<void>(() => {});

function createStalledQueue(accountCount: number, uploadsPerAccount: number) {
  const queueUpload = createUploadQueue();
  for (const index of range(accountCount * uploadsPerAccount))
    void queueUpload(`user-${index % accountCount}`, stallUpload);
  return queueUpload;
}

test("stalled uploads do not delay another account", async () => {
  const handleUpload = jest.fn(async () => {});

  await createStalledQueue(LIMITS.uploadsPerServer - 1, 3)("other-user", handleUpload);

  expect(handleUpload).toHaveBeenCalledTimes(1);
});

test("a server at its limit refuses another account at once", async () => {
  const queueUpload = createStalledQueue(LIMITS.uploadsPerServer, 1);

  await expect(queueUpload("other-user", stallUpload)).rejects.toMatchObject({ code: "unavailable" });
});

test("an account at its limit is refused at once", async () => {
  const queueUpload = createStalledQueue(1, LIMITS.uploadsPerAccount);

  await expect(queueUpload("user-0", stallUpload)).rejects.toMatchObject({ code: "rate-limited" });
});
