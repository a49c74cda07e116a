import { execFileSync } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { request as httpRequest } from "node:http";
import { gzipSync } from "node:zlib";
import { HOUR_MS, LIMITS } from "@inchstones/core";
import { range } from "es-toolkit";
import sharp from "sharp";
import { createFamily } from "../../test/support/api";
import { buildPdf, downloadBytes, drawImage, sendFile, uploadFile } from "../../test/support/files";
import { purgeExpiredData } from "../src/services/deletion/purgeService";
import { describeWithEachStore, setUpPostgresServer } from "./support/servers";

const EXIF = {
  IFD0: { Artist: "Private name" },
  IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 3/1" },
};

describeWithEachStore("an upload", (server) => {
  let owner, child;
  beforeAll(async () => ({ owner, child } = await createFamily(server)));

  async function storeAndDownload(bytes: Buffer) {
    return downloadBytes(owner, `/files/${await uploadFile(owner, child.id, { bytes })}`).expect(200);
  }

  describe.each(["jpeg", "png", "webp"] as const)("of a sideways %s with a location", (format) => {
    let response, metadata;
    beforeAll(async () => {
      const photo = drawImage(40, 20).withMetadata({ orientation: 6 }).withExifMerge(EXIF).toFormat(format);
      response = await storeAndDownload(await photo.toBuffer());
      metadata = await sharp(response.body).metadata();
    });

    test("loses its metadata", () => expect(metadata.exif).toBeUndefined());
    test("is upright", () => expect(metadata).toMatchObject({ width: 20, height: 40 }));
    test("keeps its type", () => expect(response.type).toBe(`image/${format}`));
  });

  test("gets a small thumbnail", async () => {
    const id = await uploadFile(owner, child.id, { bytes: await drawImage(900, 600).png().toBuffer() });

    const { body } = await owner.get(`/files/${id}/preview`).expect(200);

    expect(await sharp(Buffer.from(body.thumbnail, "base64")).metadata()).toMatchObject({
      width: 256,
      height: 256,
    });
  });

  test("of a PDF comes back byte for byte", async () => {
    const pdf = Buffer.concat([buildPdf(), randomBytes(300_000)]);

    expect((await storeAndDownload(pdf)).body.equals(pdf)).toBe(true);
  });

  test("of a PDF that starts with a byte order mark and a blank line is accepted", async () => {
    const pdf = Buffer.concat([Buffer.from("\uFEFF\r\n"), buildPdf()]);

    expect((await storeAndDownload(pdf)).type).toBe("application/pdf");
  });

  test("keeps its own pixels among other families' concurrent photos", async () => {
    const widths = [300, 20, 200, 10];
    const families = await Promise.all(widths.map(() => createFamily(server)));

    const storedWidths = families.map(async ({ owner, child }, index) => {
      const id = await uploadFile(owner, child.id, {
        bytes: await drawImage(widths[index]).png().toBuffer(),
      });
      return (await sharp((await downloadBytes(owner, `/files/${id}`)).body).metadata()).width;
    });

    expect(await Promise.all(storedWidths)).toEqual(widths);
  });

  test("is served so that nothing in it runs", async () => {
    expect((await storeAndDownload(buildPdf())).headers).toMatchObject({
      "content-disposition": "attachment; filename=inchstones-file.pdf",
      "content-security-policy": "default-src 'none'; sandbox",
      "x-content-type-options": "nosniff",
      "cache-control": "no-store",
    });
  });

  test.each([
    ["HTML", "<html></html>", "files.errors.wrongType"],
    ["HTML before a PDF", "<html>%PDF-1.4", "files.errors.wrongType"],
    ["SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>', "files.errors.wrongType"],
    ["a damaged JPEG", "\xFF\xD8\xFF\xE0 and no more", "files.errors.badPhoto"],
  ])("of %s is refused although it is declared as a photo", async (_label, text, key) => {
    const request = owner.post(`/children/${child.id}/files`).type("image/jpeg");

    expect((await request.send(Buffer.from(text, "latin1")).expect(400)).body.error.key).toBe(key);
  });

  test.each([
    ["files", "application/pdf"],
    ["imports", "application/json"],
    ["imports/preview", "text/csv"],
  ])("to %s is refused if it is compressed", async (path, mediaType) => {
    const request = owner
      .post(`/children/${child.id}/${path}`)
      .type(mediaType)
      .set("Content-Encoding", "gzip");

    const { body } = await request.send(gzipSync(buildPdf())).expect(400);

    expect(body.error.key).toBe("imports.upload.compressed");
  });

  test("of JSON with a million values is refused as too large", async () => {
    const body = { id: randomUUID(), entries: Array(1_000_000).fill({}) };

    await owner.post(`/children/${child.id}/imports`, body).expect(413);
  });

  /** Sends the start of a PDF of unknown length. The returned function ends it, and resolves to the status. */
  async function startSlowUpload({ owner, child }) {
    const headers = {
      Authorization: `Bearer ${owner.token}`,
      "Content-Type": "application/pdf",
      Expect: "100-continue",
    };
    const request = httpRequest(`${server.url}/children/${child.id}/files`, { method: "POST", headers });
    const pendingResponse = once(request, "response");
    await once(request, "continue");
    request.write(buildPdf());
    return async (lastChunk = Buffer.alloc(0)) => {
      request.end(lastChunk);
      const [response] = await pendingResponse;
      request.destroy();
      return response.statusCode;
    };
  }

  test("does not wait for other families' slow uploads", async () => {
    const families = await Promise.all(range(4).map(() => createFamily(server)));
    const slowUploads = await Promise.all(families.map(startSlowUpload));

    await sendFile(owner, child.id, Buffer.concat([buildPdf()], 2_000_000)).expect(201);

    expect(await Promise.all(slowUploads.map((finishUpload) => finishUpload()))).toEqual([
      201, 201, 201, 201,
    ]);
  });

  test("is refused if its sign-in ends before its last byte", async () => {
    const family = await createFamily(server);
    const finishUpload = await startSlowUpload(family);

    await family.owner.post("/auth/signout").expect(204);

    expect(await finishUpload()).toBe(401);
  });

  test("of unknown length is refused over the size limit", async () => {
    const finishUpload = await startSlowUpload({ owner, child });

    expect(await finishUpload(Buffer.alloc(LIMITS.fileBytes))).toBe(413);
  });

  test("over the size limit is refused", async () => {
    await sendFile(owner, child.id, Buffer.alloc(LIMITS.fileBytes + 1)).expect(413);
  });

  test("over the pixel limit is refused from its header", async () => {
    const jpeg = await drawImage().jpeg().toBuffer();
    const frameOffset = jpeg.indexOf(Buffer.of(0xff, 0xc0));
    jpeg.writeUInt16BE(8000, frameOffset + 5);
    jpeg.writeUInt16BE(8000, frameOffset + 7);

    const { body } = await sendFile(owner, child.id, jpeg).expect(413);

    expect(body.error.message).toContain("50 megapixels");
  });

  test.each([
    ["progressive JPEG", () => drawImage(2600, 2000).jpeg({ progressive: true }), "4 megapixels"],
    ["WebP", () => drawImage(2600, 2000).webp({ effort: 0 }), "4 megapixels"],
    ["PNG", () => drawImage(4000, 3200).png(), "12.5 megapixels"],
    ["strip", () => drawImage(20_000, 1).png(), "16,384 pixels"],
  ])("of a %s that would take too much memory is refused", async (_label, drawPhoto, limit) => {
    const { body } = await sendFile(owner, child.id, await drawPhoto().toBuffer()).expect(413);

    expect(body.error.message).toContain(`up to ${limit}`);
  });

  test("over the child's quota is refused", async () => {
    const family = await createFamily(server);
    const model = server.context.store.getModel("files");
    const file = await model.findRecord(await uploadFile(family.owner, family.child.id));
    await model.saveRecord({ ...file, byteCount: LIMITS.fileBytesPerChild });

    const { body } = await sendFile(family.owner, family.child.id, buildPdf()).expect(409);

    expect(body.error.message).toContain("1 GB");
  });

  test("that is repeated after its deletion does not bring the file back", async () => {
    const id = await uploadFile(owner, child.id, { id: randomUUID() });
    await owner.delete(`/files/${id}`).expect(204);

    await uploadFile(owner, child.id, { id });

    await owner.get(`/files/${id}`).expect(403);
  });

  test("is swept after a day, unless it is attached", async () => {
    const unattachedId = await uploadFile(owner, child.id);
    const attachedId = await uploadFile(owner, child.id, { holderType: "child", holderId: child.id });
    server.clock.advanceTime(25 * HOUR_MS);

    await purgeExpiredData(server.context);

    await owner.get(`/files/${unattachedId}`).expect(403);
    await owner.get(`/files/${attachedId}`).expect(200);
  });
});

describe("a database dump", () => {
  const server = setUpPostgresServer();

  test("holds no recognisable photo, thumbnail or PDF", async () => {
    const { owner, child } = await createFamily(server);
    const photoId = await uploadFile(owner, child.id);
    await uploadFile(owner, child.id, { bytes: buildPdf() });
    const contents: Buffer[] = [
      (await downloadBytes(owner, `/files/${photoId}`)).body,
      Buffer.from((await owner.get(`/files/${photoId}/preview`)).body.thumbnail, "base64"),
      buildPdf(),
    ];
    const encodedHeaders = contents.flatMap((bytes) => {
      const base64 = bytes.toString("base64", 0, 12);
      return [bytes.toString("hex", 0, 12), base64, Buffer.from(base64).toString("hex")];
    });

    const dump = execFileSync("pg_dump", [server.databaseUrl], { encoding: "utf8" });

    expect(dump).toContain(photoId);
    expect(encodedHeaders.filter((header) => dump.includes(header))).toEqual([]);
  });
});
