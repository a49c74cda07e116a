import { randomUUID } from "node:crypto";
import { buildDocument, buildPdf, createDocument, uploadFile } from "../../../test/support/files";
import type { AccessScenario, ActorName } from "../support/accessScenario";
import { AUTHOR, MEMBERS, OWNER, targetChild, WRITERS } from "../support/accessTable/accessCase";
import type { Feature } from "../support/features";

const MOTOR_READERS: ActorName[] = ["owner", "full", "contributor", "viewer"];

async function targetSessionPhoto({ users, child, lockedSession }: AccessScenario) {
  const holder = { holderType: "session", holderId: lockedSession.id };
  return { params: { id: await uploadFile(users.contributor, child.id, holder) } };
}

function targetDocument(body?: object) {
  return async ({ users, child }: AccessScenario) => ({
    params: { id: (await createDocument(users.contributor, child.id)).id },
    body,
  });
}

export const feature: Feature = {
  async addRecords({ owner, child, markText }) {
    // The title is also the text of the PDF.
    const { fileIds } = await createDocument(owner, child.id, {
      title: markText("document", ["owner", "full"]),
    });
    return { files: fileIds.map((id) => ({ id })) };
  },
  accessCases: [
    {
      endpoint: "uploadFile",
      allowed: WRITERS,
      changes: "files",
      buildCall: ({ child }) => ({
        params: { id: child.id },
        query: { id: randomUUID() },
        rawBody: { mediaType: "application/pdf", bytes: buildPdf() },
      }),
    },
    {
      endpoint: "getFile",
      variant: "unattached",
      allowed: AUTHOR,
      buildCall: async ({ users, child }) => ({
        params: { id: await uploadFile(users.contributor, child.id) },
      }),
    },
    { endpoint: "getFile", variant: "of a session", allowed: MOTOR_READERS, buildCall: targetSessionPhoto },
    { endpoint: "getFileIntegrity", allowed: MOTOR_READERS, buildCall: targetSessionPhoto },
    { endpoint: "getFilePreview", allowed: MOTOR_READERS, buildCall: targetSessionPhoto },
    {
      endpoint: "deleteFile",
      allowed: [...OWNER, ...AUTHOR],
      changes: "fileChunks",
      buildCall: targetSessionPhoto,
    },
    { endpoint: "exportZip", allowed: MEMBERS, changes: "accessEvents", buildCall: targetChild() },
    { endpoint: "listDocuments", allowed: MEMBERS, buildCall: targetChild() },
    {
      endpoint: "createDocument",
      allowed: WRITERS,
      changes: "documents",
      buildCall: async ({ users, child }, actor = "owner") => ({
        params: { id: child.id },
        body: await buildDocument(users[actor], child.id),
      }),
    },
    {
      endpoint: "updateDocument",
      allowed: AUTHOR,
      changes: "documents",
      buildCall: targetDocument({ audience: "circle" }),
    },
    {
      endpoint: "deleteDocument",
      allowed: [...OWNER, ...AUTHOR],
      changes: "fileChunks",
      buildCall: targetDocument(),
    },
  ],
  patchCases: {
    updateDocument: async ({ users, child }) => ({
      params: { id: (await createDocument(users.owner, child.id, { title: "Stored" })).id },
      field: "title",
      values: ["Stored", "Stale", "New"],
    }),
  },
};
