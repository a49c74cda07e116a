import { DateTime } from "luxon";
import type { Submission } from "../components/form/SubmitButton";
import { getDistinctChildName } from "../format/childNames";
import { buildFileName } from "../format/fileNames";
import { useAsyncAction } from "./useAsyncAction";
import { useChildren } from "./useChildren";
import { useDownload } from "./useDownload";

const EXPORT_ENDPOINTS = { json: "exportJson", csv: "exportCsv", zip: "exportZip" } as const;

export type ExportFormat = keyof typeof EXPORT_ENDPOINTS;

export function useChildExport(childId: string, format: ExportFormat): Submission {
  const shareDownload = useDownload();
  const childName = getDistinctChildName(useChildren().data?.children ?? [], childId) ?? "";
  return useAsyncAction(() =>
    shareDownload(
      EXPORT_ENDPOINTS[format],
      { params: { id: childId } },
      buildFileName(childName, `${DateTime.now().toISODate()}.${format}`),
    ),
  );
}
