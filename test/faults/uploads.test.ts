import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { join } from "node:path";
import { LIMITS } from "@inchstones/core";
import { range } from "es-toolkit";
import sharp from "sharp";
import { createClient, createFamily } from "../support/api";
import { buildPdf, downloadBytes, sendFile, uploadFile } from "../support/files";
import { generateKey, setUpDeployment } from "./support/deployment";

const MAX_RESIDENT_MEGABYTES = 300;
const SAMPLE_INTERVAL_MS = 100;

const deployment = setUpDeployment();
const largestPdf = Buffer.concat([buildPdf(), randomBytes(LIMITS.fileBytes)], LIMITS.fileBytes);

afterEach(() => deployment.killProcesses());

/** A 12-megapixel JPEG of about 9 MB. */
function drawNoise() {
  const raw = { width: 4000, height: 3000, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg({ quality: 86 })
    .toBuffer();
}

function readResidentMegabytes(pid: number) {
  return Number(execFileSync("ps", ["-o", "rss=", "-p", String(pid)])) / 1024;
}

test("twenty large uploads at once leave the server under 300 MB", async () => {
  const server = await deployment.startServer();
  const families = await Promise.all(range(4).map(() => createFamily(server)));
  const photo = await drawNoise();
  const samples = [readResidentMegabytes(server.pid)];
  const timer = setInterval(() => samples.push(readResidentMegabytes(server.pid)), SAMPLE_INTERVAL_MS);

  const uploads = families.flatMap(({ owner, child }) =>
    [photo, largestPdf, photo, largestPdf, photo].map((bytes) => uploadFile(owner, child.id, { bytes })),
  );
  await Promise.all(uploads).finally(() => clearInterval(timer));

  expect(Math.max(...samples)).toBeLessThan(MAX_RESIDENT_MEGABYTES);
}, 240_000);

test("an unusable TMPDIR fails only uploads, with a status that the app retries", async () => {
  const server = await deployment.startServer({ TMPDIR: join(deployment.buildDirectory, "missing") });
  const { owner, child } = await createFamily(server);

  await sendFile(owner, child.id, buildPdf()).expect(503);
});

test("the largest file opens with the new key alone after a rotation", async () => {
  const { owner, child } = await createFamily(await deployment.startServer());
  await deployment.pool.query("truncate files cascade");
  const fileId = await uploadFile(owner, child.id, { bytes: largestPdf });
  await deployment.killProcesses();
  const newKey = `second:${generateKey()}`;

  await deployment.runAdmin(["rotate-data-key"], { DATA_KEYS: `${newKey},${deployment.settings.DATA_KEYS}` });

  const client = createClient(await deployment.startServer({ DATA_KEYS: newKey }), owner.token);
  expect((await downloadBytes(client, `/files/${fileId}`)).body.equals(largestPdf)).toBe(true);
});
