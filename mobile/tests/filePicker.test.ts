import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { createFilePicker } from "../src/device/phone/filePicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const CONTENT = "%PDF-1.4";
/** The user's own file, and then each copy of it. */
let files: File[];

function addFile(directory: Directory) {
  directory.create({ idempotent: true });
  files.push(new File(directory, "plan.pdf"));
  files.at(-1).write(CONTENT);
}

function pickPdf(maxBytes = CONTENT.length) {
  return createFilePicker()({ mediaTypes: ["application/pdf"], maxBytes });
}

beforeEach(() => {
  files = [];
  jest.mocked(getDocumentAsync).mockImplementation(async ({ copyToCacheDirectory }) => {
    addFile(new Directory(Paths.document, "Downloads"));
    // DocumentPickerModule.swift opens the picker with `asCopy: true`.
    if (Platform.OS === "ios") addFile(new Directory(Paths.document, "Inbox"));
    if (copyToCacheDirectory) addFile(new Directory(Paths.cache, "DocumentPicker"));
    return { assets: [{ uri: files.at(-1).uri, name: "plan.pdf" }] };
  });
});

test("a picked file is read", async () => {
  const { bytes } = await pickPdf();

  expect(String.fromCharCode(...bytes)).toBe(CONTENT);
});

test("a file over the limit is refused", async () => {
  expect(await pickPdf(CONTENT.length - 1)).toEqual({ status: "too-large" });
});

test("only the user's own file remains", async () => {
  await pickPdf();

  expect(files.filter(({ exists }) => exists).map(({ uri }) => uri)).toEqual([files[0].uri]);
});

test("a copy from an earlier run is deleted at launch", () => {
  addFile(new Directory(Paths.cache, "DocumentPicker"));

  createFilePicker();

  expect(files[0].exists).toBe(false);
});
