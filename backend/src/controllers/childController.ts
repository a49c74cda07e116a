import type { childEndpoints } from "@inchstones/core";
import * as childService from "../services/children/childService";
import * as childDeletionService from "../services/deletion/childDeletionService";
import type { Controller } from "./types";

export const childController: Controller<typeof childEndpoints> = {
  listChildren: async (context, { caller }) => ({
    children: await childService.listChildren(context, caller),
  }),

  createChild: async (context, { caller, body }) => ({
    child: await childService.createChild(context, caller, body),
  }),

  getChild: async (context, { caller, params }) => ({
    child: await childService.getChild(context, caller, params.id),
  }),

  updateChild: async (context, { caller, params, body }) => ({
    child: await childService.updateChild(context, caller, params.id, body),
  }),

  deleteChild: (context, { caller, params }) => childDeletionService.deleteChild(context, caller, params.id),

  restoreChild: async (context, { caller, params }) => ({
    child: await childDeletionService.restoreChild(context, caller, params.id),
  }),

  listDeletedChildren: async (context, { caller }) => ({
    children: await childDeletionService.listDeletedChildren(context, caller),
  }),
};
