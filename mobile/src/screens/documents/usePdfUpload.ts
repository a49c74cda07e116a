import { convertToMegabytes, LIMITS } from "@inchstones/core";
import { DisplayableError } from "../../api/requestError";
import { useAccount } from "../../auth/AccountProvider";
import type { Submission } from "../../components/form/SubmitButton";
import { useDevice } from "../../device/DeviceContext";
import { requireFileSlot, type NewPhotos } from "../../features/files/useNewPhotos";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { t } from "../../i18n";

export const MAX_FILE_MEGABYTES = convertToMegabytes(LIMITS.fileBytes);

/** A PDF is too large for the outbox, so it is uploaded as it is chosen. Until the save, only its uploader can read it. */
export function usePdfUpload(
  { holder, files }: NewPhotos,
  onUpload: (fileId: string, fileName: string) => void,
): Submission {
  const { client } = useAccount();
  const { pickFile } = useDevice();
  const isOnline = useIsOnline();

  return useAsyncAction(async () => {
    if (!isOnline) throw new DisplayableError(t("files.documents.offline"));
    requireFileSlot(files.length);
    const result = await pickFile({ mediaTypes: ["application/pdf"], maxBytes: LIMITS.fileBytes });
    if (result.status === "too-large")
      throw new DisplayableError(t("imports.upload.tooLarge", { max: MAX_FILE_MEGABYTES }));
    if (result.status !== "picked") return;
    const { file } = await client.callEndpoint("uploadFile", {
      params: { id: holder.childId },
      rawBody: { mediaType: "application/octet-stream", bytes: result.bytes },
    });
    onUpload(file.id, result.fileName);
  });
}
