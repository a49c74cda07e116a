import type { sessionEndpoints } from "@inchstones/core";
import { createAddendum } from "../services/sessions/addendumService";
import * as sessionReadService from "../services/sessions/sessionReadService";
import { syncSessions } from "../services/sessions/sessionSyncService";
import { listSessionVersions } from "../services/sessions/sessionVersionService";
import type { Controller } from "./types";

export const sessionController: Controller<typeof sessionEndpoints> = {
  syncSessions: async (context, { caller, body }) => ({
    results: await syncSessions(context, caller, body.sessions),
  }),

  listSessions: (context, { caller, params, query }) =>
    query.view === "compact"
      ? sessionReadService.listCompactSessions(context, caller, params.id, query)
      : sessionReadService.listSessions(context, caller, params.id, query),

  listSessionDetails: (context, { caller, params, query }) =>
    sessionReadService.listSessionDetails(context, caller, params.id, query),

  listSessionAuthors: async (context, { caller, params }) => ({
    authors: await sessionReadService.listSessionAuthors(context, caller, params.id),
  }),

  getSession: async (context, { caller, params }) => ({
    session: await sessionReadService.getSession(context, caller, params.id),
  }),

  listSessionVersions: (context, { caller, params, query }) =>
    listSessionVersions(context, caller, params.id, query),

  createAddendum: async (context, { caller, params, body }) => ({
    addendum: await createAddendum(context, caller, params.id, body),
  }),
};
