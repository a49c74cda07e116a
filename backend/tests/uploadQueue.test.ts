import { LIMITS } from "@inchstones/core";
import { range } from "es-toolkit";
import { createUploadQueue } from "../src/routes/uploads";

const PHOTO_BYTES = 600_000;

const stallUpload = () => new Promise<void>(() => {});

test.each([
  ["large uploads of 20 accounts", 20, LIMITS.fileBytes, PHOTO_BYTES],
  ["uploads of unknown length", 20, NaN, PHOTO_BYTES],
  ["photos of 10 accounts", 10, PHOTO_BYTES, PHOTO_BYTES],
  ["large uploads of 2 accounts", 2, LIMITS.fileBytes, LIMITS.fileBytes],
])("stalled %s do not delay another account", async (_name, accountCount, stalledBytes, declaredBytes) => {
  const queueUpload = createUploadQueue();
  const handleUpload = jest.fn(async () => {});
  for (const index of range(3 * accountCount))
    void queueUpload(`user-${index % accountCount}`, stalledBytes, stallUpload);

  await queueUpload("other-user", declaredBytes, handleUpload);

  expect(handleUpload).toHaveBeenCalledTimes(1);
});
