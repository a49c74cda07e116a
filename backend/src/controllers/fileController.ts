import { FILE_EXTENSIONS, type fileEndpoints } from "@inchstones/core";
import { exportZip } from "../services/exports/exportArchive";
import * as documentService from "../services/files/documentService";
import * as fileService from "../services/files/fileService";
import type { Controller } from "./types";

export const fileController: Controller<typeof fileEndpoints> = {
  uploadFile: async (context, { caller, params, query, rawBody }) => ({
    file: await fileService.uploadFile(context, caller, params.id, { ...query, rawBody }),
  }),

  async getFile(context, { caller, params }) {
    const download = await fileService.downloadFile(context, caller, params.id);
    return { ...download, fileName: `inchstones-file.${FILE_EXTENSIONS[download.mediaType]}` };
  },

  getFilePreview: (context, { caller, params }) => fileService.getFilePreview(context, caller, params.id),

  getFileIntegrity: async (context, { caller, params }) => ({
    isDamaged: await fileService.isFileDamaged(context, caller, params.id),
  }),

  deleteFile: (context, { caller, params }) => fileService.deleteFile(context, caller, params.id),

  exportZip: async (context, { caller, params }) => ({
    fileName: "inchstones-record.zip",
    chunks: await exportZip(context, caller, params.id),
  }),

  listDocuments: (context, { caller, params, query }) =>
    documentService.listDocuments(context, caller, params.id, query),

  createDocument: async (context, { caller, params, body }) => ({
    document: await documentService.createDocument(context, caller, params.id, body),
  }),

  updateDocument: async (context, { caller, params, body }) => ({
    document: await documentService.updateDocument(context, caller, params.id, body),
  }),

  deleteDocument: (context, { caller, params }) => documentService.deleteDocument(context, caller, params.id),
};
