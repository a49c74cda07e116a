import type { Submission } from "../../components/form/SubmitButton";
import { useDevice } from "../../device/DeviceContext";
import { buildChildFileName } from "../../format/fileNames";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";

/** Shares a review of the current child as a text file. */
export function useTextSharing(renderText: () => string): Submission {
  const { documents } = useDevice();
  const fileName = buildChildFileName(useCurrentChild().firstName, "review.txt");
  return useAsyncAction(() => documents.shareText({ fileName, mimeType: "text/plain" }, renderText()));
}
