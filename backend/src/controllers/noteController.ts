import type { noteEndpoints } from "@inchstones/core";
import * as noteReadService from "../services/notes/noteReadService";
import * as noteWriteService from "../services/notes/noteWriteService";
import type { Controller } from "./types";

export const noteController: Controller<typeof noteEndpoints> = {
  listNotes: (context, { caller, params, query }) =>
    noteReadService.listNotes(context, caller, params.id, query),

  getNote: async (context, { caller, params }) => ({
    note: await noteReadService.getNote(context, caller, params.id),
  }),

  getIncidentSummary: (context, { caller, params, query }) =>
    noteReadService.getIncidentSummary(context, caller, params.id, query.window),

  createNote: async (context, { caller, params, body }) => ({
    note: await noteWriteService.createNote(context, caller, params.id, body),
  }),

  updateNote: async (context, { caller, params, body }) => ({
    note: await noteWriteService.updateNote(context, caller, params.id, body),
  }),

  deleteNote: (context, { caller, params, query }) =>
    noteWriteService.deleteNote(context, caller, params.id, query.childId),
};
