import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { drawPicture, type PictureName } from "../../dev/sample/pictures";
import { addMember, createFamily, logSession, readSuccessBody } from "../support/api";
import { buildPdf } from "../support/files";
import { createPractice, listPractices } from "../support/practices";
import { expectAccessible } from "./support/accessibility";
import { getButton, getInput, getText, goBack, openChild, openTab, pressButton } from "./support/actions";
import { readDeviceStorage } from "./support/deviceStorage";
import { expect, test } from "./support/fixtures";
import { openSession } from "./support/logSession";

const JPEG_BASE64_PREFIX = "/9j/4AAQ";

async function chooseFile(page: Page, buttonName: string, file) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, buttonName)]);
  await chooser.setFiles(file);
}

async function addPhoto(page: Page, name: PictureName) {
  const buffer = Buffer.from(await (await drawPicture(name)).arrayBuffer());
  await pressButton(page, "Add a photo");
  await chooseFile(page, "Take a photo", { name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("a therapist's picture of a pencil grip reaches a grandparent's practice card", async ({
  server,
  openApp,
}) => {
  const { owner, child, goal } = await createFamily(server);
  const therapist = await addMember(server, owner, child.id);
  const grandparent = await addMember(server, owner, child.id, { role: "caregiver" });
  await createPractice(therapist, child.id, goal.id, { title: "Pencil grip" });
  const page = await openApp(therapist);
  await openChild(page, "Robin", "Goals");
  await pressButton(page, /Stack five blocks/);
  await pressButton(page, /^Pencil grip/);
  await pressButton(page, "Edit: Pencil grip");

  await addPhoto(page, "pencilGrip");
  await expectAccessible(page, "photo-field");
  await pressButton(page, /^Save/);
  await expect.poll(async () => (await listPractices(owner, child.id))[0].fileIds?.length).toBe(1);

  const grandparentPage = await openApp(grandparent);
  await openTab(grandparentPage, "Today");
  await expect(getButton(grandparentPage, "View: Pencil grip").locator("img")).toHaveJSProperty(
    "naturalWidth",
    256,
  );
  await expectAccessible(grandparentPage, "photo-practice-card");
  await pressButton(grandparentPage, "View: Pencil grip");
  await expect(grandparentPage.getByRole("dialog").locator("img").last()).toHaveJSProperty(
    "naturalWidth",
    800,
  );
  await pressButton(grandparentPage, "Zoom in");
  await expectAccessible(grandparentPage, "photo-viewer");
});

test("a note's photo outlives a restart, waits offline, encrypted, and is then sent and removed", async ({
  server,
  openApp,
}) => {
  const { owner, child } = await createFamily(server);
  const countFiles = async () =>
    (await readSuccessBody(owner.get(`/children/${child.id}/notes`))).notes[0]?.fileIds?.length ?? 0;
  const page = await openApp(owner);
  await openChild(page, "Robin");
  await pressButton(page, "Add a note");
  await addPhoto(page, "tower");

  await page.reload();
  await openChild(page, "Robin", "Add a note");
  await expect(getButton(page, "View: Photo")).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole("textbox").fill("Five blocks high");
  await pressButton(page, "Save note");
  await expect(getButton(page, /Five blocks high.*1 photo/)).toBeVisible();
  await expectAccessible(page, "photo-pending");
  expect(JSON.stringify(await readDeviceStorage(page))).not.toContain(JPEG_BASE64_PREFIX);

  await page.context().setOffline(false);
  await expect.poll(countFiles).toBe(1);
  await pressButton(page, /Five blocks high/);
  await pressButton(page, "View: Photo");
  await pressButton(page, "Remove");
  await pressButton(page, "Yes, remove it");
  await expect.poll(countFiles).toBe(0);
});

test("a post, the child and a session each take a photo", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const session = await logSession(owner, child.id);
  const readBody = (path: string) => () => readSuccessBody(owner.get(path));
  const fileIds = [expect.any(String)];
  const page = await openApp(owner);

  await openChild(page, "Robin", "Board");
  await page.getByRole("textbox").fill("Look at this");
  await addPhoto(page, "tower");
  await pressButton(page, "Post");
  await expect.poll(readBody(`/children/${child.id}/posts`)).toMatchObject({ posts: [{ fileIds }] });
  await expect(getButton(page.getByRole("article"), "View: Photo")).toBeVisible();
  await expectAccessible(page, "photo-board");

  await goBack(page);
  await pressButton(page, /^More/);
  await pressButton(page, "Edit details");
  await addPhoto(page, "tower");
  await expect.poll(readBody(`/children/${child.id}`)).toMatchObject({ child: { photoId: fileIds[0] } });
  await goBack(page);
  await goBack(page);
  await expectAccessible(page, "photo-child-home");

  await pressButton(page, "Sessions");
  await openSession(page, /Practised at the table/);
  await pressButton(page, "Edit session");
  await addPhoto(page, "tower");
  await pressButton(page, "Save session");
  await expect.poll(readBody(`/sessions/${session.id}`)).toMatchObject({ session: { fileIds } });
  await expect(getButton(page, "View: Photo")).toBeVisible();
});

test("a parent keeps a PDF for the parents only, opens it and deletes it", async ({ server, openApp }) => {
  const { owner, child } = await createFamily(server);
  const page = await openApp(owner, { locale: "es-MX", viewport: { width: 320, height: 640 } });
  await pressButton(page, /Robin/);
  await pressButton(page, /^Más/);
  await pressButton(page, "Documentos");
  await pressButton(page, "Añadir un documento");

  const pdf = { name: "Plan escolar.pdf", mimeType: "application/pdf", buffer: buildPdf() };
  await chooseFile(page, "Añadir un PDF", pdf);
  await expect(getInput(page, "Título")).toHaveValue("Plan escolar");
  await expectAccessible(page, "document-editor-es");
  // The server sweeps the PDF while it is in the draft.
  await server.context.store.getModel("files").deleteRecords({ where: { childId: child.id } });
  await pressButton(page, "Guardar documento");
  await expect(getText(page, /se conserva solo un día/)).toBeVisible();
  await chooseFile(page, "Añadir un PDF", pdf);
  await pressButton(page, "Guardar documento");
  await expect(getButton(page, "Ver PDF: Plan escolar")).toBeVisible();
  await expectAccessible(page, "documents-es");
  expect((await owner.get(`/children/${child.id}/documents`)).body.documents).toMatchObject([
    { audience: "parents" },
  ]);

  await pressButton(page, "Ver PDF: Plan escolar");
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Abrir el PDF")]);
  expect(readFileSync(await download.path())).toEqual(buildPdf());

  await pressButton(page, "Cerrar");
  await pressButton(page, "Eliminar: Plan escolar");
  await pressButton(page.getByRole("dialog"), "Eliminar");
  await expect(getText(page, "Aún no hay documentos")).toBeVisible();
});
