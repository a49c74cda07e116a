import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { createDocumentOutput } from "../src/device/phone/documents";

/** File contents by URI. */
const mockFiles = new Map<string, string>();

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ regionCode: "GB" }] }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-file-system", () => {
  class FileSystemEntry {
    uri: string;

    constructor(parent, name) {
      this.uri = name ? `${parent.uri}/${name}` : parent;
    }

    get exists() {
      return [...mockFiles.keys()].some((uri) => uri.startsWith(this.uri));
    }

    create() {}

    write(text) {
      mockFiles.set(this.uri, text);
    }

    copy(target) {
      target.write(mockFiles.get(this.uri));
    }

    delete() {
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
  }
  return { Directory: FileSystemEntry, File: FileSystemEntry, Paths: { cache: { uri: "cache" } } };
});

const shareReview = () =>
  createDocumentOutput().shareText({ fileName: "review.txt", mimeType: "text/plain" }, "Review");

beforeEach(() => {
  mockFiles.clear();
  jest.useFakeTimers();
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("closing the iOS print dialog is not an error", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });

  await expect(createDocumentOutput().printHtml("<p>Review</p>")).resolves.toBeUndefined();
});

test("a failed print job is reported", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: "ERR_PRINTING_JOB_FAILED" });

  await expect(createDocumentOutput().printHtml("<p>Review</p>")).rejects.toEqual({
    code: "ERR_PRINTING_JOB_FAILED",
  });
});

test("the share sheet receives the file and its type", async () => {
  await shareReview();

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/review\.txt$/), {
    mimeType: "text/plain",
  });
});

test("the file remains after `shareAsync` resolves, and is deleted after a delay", async () => {
  await shareReview();
  expect([...mockFiles.values()]).toEqual(["Review"]);

  jest.runOnlyPendingTimers();
  expect(mockFiles.size).toBe(0);
});

test("a failed share leaves no file", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Sharing failed"));

  await expect(shareReview()).rejects.toThrow("Sharing failed");
  expect(mockFiles.size).toBe(0);
});

describe("a PDF", () => {
  beforeEach(() => {
    jest.mocked(printToFileAsync).mockImplementation(async () => {
      mockFiles.set("cache/Print/random.pdf", "PDF");
      return { uri: "cache/Print/random.pdf", numberOfPages: 1 };
    });
    return createDocumentOutput().sharePdf("about-me.pdf", "<p>About me</p>");
  });

  test("is rendered on the region's paper", () => {
    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  });

  test("exists only under its own name, until the delayed deletion", () => {
    expect([...mockFiles]).toEqual([[expect.stringMatching(/about-me\.pdf$/), "PDF"]]);

    jest.runOnlyPendingTimers();
    expect(mockFiles.size).toBe(0);
  });
});

test.each(["cache/shared/earlier/review.txt", "cache/Print/earlier.pdf"])(
  "%s, left by a crash, is deleted at the next launch",
  (uri) => {
    mockFiles.set(uri, "Review");

    createDocumentOutput();

    expect(mockFiles.size).toBe(0);
  },
);
