import { DateTime } from "luxon";
import type { Submission } from "../components/form/SubmitButton";
import { useAsyncAction } from "./useAsyncAction";
import { useDownload } from "./useDownload";

const EXPORT_ENDPOINTS = { json: "exportJson", csv: "exportCsv" } as const;

export type ExportFormat = keyof typeof EXPORT_ENDPOINTS;

export function useChildExport(childId: string, format: ExportFormat): Submission {
  const shareDownload = useDownload();
  return useAsyncAction(() =>
    shareDownload(
      EXPORT_ENDPOINTS[format],
      { params: { id: childId } },
      `inchstones-${DateTime.now().toISODate()}.${format}`,
    ),
  );
}
