import type { exportEndpoints } from "@inchstones/core";
import * as exportService from "../services/exports/exportService";
import type { Controller } from "./types";

export const exportController: Controller<typeof exportEndpoints> = {
  exportJson: async (context, { caller, params }) => ({
    fileName: "inchstones-record.json",
    chunks: await exportService.exportJson(context, caller, params.id),
  }),

  exportCsv: async (context, { caller, params }) => ({
    fileName: "inchstones-entries.csv",
    chunks: await exportService.exportCsv(context, caller, params.id),
  }),
};
