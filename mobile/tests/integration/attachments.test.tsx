import {
  network,
  openChildHome,
  pressButton,
  pressText,
  runServerCommand,
  sendToServer,
  switchConnection,
} from "../support/phoneApp";
import { randomUUID } from "node:crypto";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

const mockPickPhoto = jest.fn();
jest.mock("../../src/device/phone/photoPicker", () => ({
  createPhotoPicker: () => ({ pickPhoto: mockPickPhoto, takeInterruptedPhoto: async () => undefined }),
}));
jest.mock("../../src/device/phone/filePicker", () => ({
  createFilePicker: () => async () => ({ status: "picked", fileName: "Plan.pdf", bytes: new Uint8Array(8) }),
}));

const PHOTO = { status: "picked", base64: "AAAA" };
/** No upload finishes. */
const sendUpload = jest.fn(() => new Promise(() => {}));

beforeEach(() => {
  mockPickPhoto.mockResolvedValue(PHOTO);
  sendUpload.mockClear();
  network.transport = (request) => (request.url.endsWith("/files") ? sendUpload : sendToServer)(request);
});

async function takePhoto() {
  await pressButton("Add a photo");
  await pressButton("Take a photo");
}

function findThumbnail() {
  return screen.findByRole("button", { name: /^View: / });
}

async function saveConflictingEditWithPhoto() {
  const { owner, child } = await openChildHome();
  const note = {
    id: randomUUID(),
    kind: "general",
    body: "First",
    occurredAt: new Date().toISOString(),
    audience: "circle",
  };
  await runServerCommand("sendRequest", owner, "post", `/children/${child.id}/notes`, note);
  await pressButton("More");
  await pressText("Notes and wins");
  await pressText("First");
  await pressButton("Edit");
  fireEvent.changeText(await screen.findByLabelText("Your note"), "Second");
  await takePhoto();
  await findThumbnail();
  await runServerCommand("sendRequest", owner, "patch", `/notes/${note.id}`, { body: "Third" });
  await pressButton("Save note");
}

test("a photo says that it waits for its refused note", async () => {
  await saveConflictingEditWithPhoto();
  await screen.findByText("Compare and choose");

  await pressText(/1 note couldn't be sent/);

  expect(await screen.findByText(/It will follow once/)).toBeOnTheScreen();
});

test("a note's photo is sent after the note's conflict is resolved", async () => {
  await saveConflictingEditWithPhoto();

  await pressButton("Compare and choose");
  await pressButton(/^Keep both/);

  await waitFor(() => expect(sendUpload).toHaveBeenCalled());
});

test("text that is typed while a photo is being prepared stays in the note", async () => {
  let finishPicking;
  mockPickPhoto.mockReturnValue(new Promise((resolve) => (finishPicking = resolve)));
  await openChildHome();
  await pressButton("Add a note");
  await takePhoto();
  await pressButton("Close");
  fireEvent.changeText(screen.getByLabelText("Your note"), "Slept well");

  await act(async () => finishPicking(PHOTO));
  await findThumbnail();

  expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Slept well");
});

async function openUnsentNoteWithPhoto() {
  await openChildHome();
  await pressButton("Add a note");
  fireEvent.changeText(await screen.findByLabelText("Your note"), "Slept well");
  await takePhoto();
  await findThumbnail();
  switchConnection("none");
  await pressButton("Save note");
  await screen.findByText("Notes and wins");
  await pressText(/1 note and 1 photo/);
}

test("Unsent work shows a photo that is waiting", async () => {
  await openUnsentNoteWithPhoto();

  expect(await findThumbnail()).toBeOnTheScreen();
});

test("the question before discarding an unsent note counts its photo", async () => {
  await openUnsentNoteWithPhoto();

  await pressButton(/^Discard: Robin, New note/);

  expect(await screen.findByText(/Its unsent photo will be deleted too/)).toBeOnTheScreen();
});

test("a document cannot be saved without the PDF that is being uploaded", async () => {
  await openChildHome();
  await pressButton("More");
  await pressText("Documents");
  await pressButton("Add a document");

  await pressButton("Add a PDF");
  await waitFor(() => expect(sendUpload).toHaveBeenCalled());

  expect(screen.getByRole("button", { name: "Save document" })).toBeDisabled();
});
