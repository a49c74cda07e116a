import type { importEndpoints } from "@inchstones/core";
import * as importService from "../services/goals/importService";
import type { Controller } from "./types";

export const importController: Controller<typeof importEndpoints> = {
  previewImport: (context, { caller, params, query, rawBody }) =>
    importService.previewImport(context, caller, params.id, { rawBody, answers: query }),

  createImport: async (context, { caller, params, body }) => ({
    import: await importService.createImport(context, caller, params.id, body),
  }),

  listImports: async (context, { caller, params }) => ({
    imports: await importService.listImports(context, caller, params.id),
  }),

  undoImport: (context, { caller, params }) => importService.undoImport(context, caller, params.id),
};
