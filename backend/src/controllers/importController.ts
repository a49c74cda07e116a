import type { importEndpoints } from "@inchstones/core";
import * as importService from "../services/importService";
import type { Controller } from "./types";

export const importController: Controller<typeof importEndpoints> = {
  // The sheet reader gets a copy, because the buffer of a body is resizable and is freed with the request.
  previewImport: (context, { caller, params, query, rawBody }) =>
    importService.previewImport(context, caller, params.id, { bytes: rawBody.bytes.slice(), answers: query }),

  createImport: async (context, { caller, params, body }) => ({
    import: await importService.createImport(context, caller, params.id, body),
  }),

  listImports: async (context, { caller, params }) => ({
    imports: await importService.listImports(context, caller, params.id),
  }),

  undoImport: (context, { caller, params }) => importService.undoImport(context, caller, params.id),
};
