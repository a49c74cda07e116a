import { existsSync } from "node:fs";
import { open } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { runWithSpool } from "../src/services/spool";

jest.mock("node:fs/promises", () => {
  const actual = jest.requireActual("node:fs/promises");
  return { ...actual, open: jest.fn(actual.open) };
});

const CONTENT = Buffer.from("Allergy: peanuts. ".repeat(100));

const getLastOpenedFile = () => open.mock.results.at(-1).value;

test("a spool can be read twice", async () => {
  const contents = await runWithSpool([CONTENT], async (spool) => [
    await buffer(spool.generateChunks(7)),
    await buffer(spool.generateChunks()),
  ]);

  expect(contents).toEqual([CONTENT, CONTENT]);
});

test("its file holds no plaintext", async () => {
  const stored = await runWithSpool([CONTENT], async () => (await getLastOpenedFile()).read({ position: 0 }));

  expect(stored.bytesRead).toBe(CONTENT.length);
  expect(stored.buffer.includes("peanuts")).toBe(false);
});

test("its file has no path while it is in use", async () => {
  expect(await runWithSpool([CONTENT], async () => existsSync(open.mock.lastCall[0]))).toBe(false);
});

test("its file is closed if the source fails", async () => {
  async function* generateChunks() {
    yield CONTENT;
    throw new Error("disconnected");
  }

  await expect(runWithSpool(generateChunks(), async () => {})).rejects.toThrow("disconnected");

  expect((await getLastOpenedFile()).fd).toBe(-1);
});
