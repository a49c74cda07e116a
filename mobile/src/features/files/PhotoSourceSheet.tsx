import { useState, type ReactNode } from "react";
import { DisplayableError } from "../../api/requestError";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ModalSheet } from "../../components/ModalSheet";
import { Notice } from "../../components/Notice";
import { useDevice } from "../../device/DeviceContext";
import type { PhotoSource } from "../../device/types/photoPicker";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { NewPhoto } from "../../hooks/useFiles";
import { useOfflineStore } from "../../hooks/useOfflineStore";
import { t } from "../../i18n";

export interface PhotoSourceSheetProps {
  /** The draft that the photo is for, if its form has one. */
  draftId?: string;
  /** If it throws, the sheet stays open and shows the error. */
  onPicked(photo: NewPhoto): unknown;
  onClose(): void;
}

/** Stays open under the picker, because iOS drops a presentation that starts during another's dismissal. */
export function PhotoSourceSheet({ draftId, onPicked, onClose }: PhotoSourceSheetProps): ReactNode {
  const { pickPhoto, crypto, openSystemSettings } = useDevice();
  const { runWithCamera } = useOfflineStore().drafts.photos;
  const [isDenied, setIsDenied] = useState(false);

  async function pickFromSource(source: PhotoSource): Promise<void> {
    const picking = draftId ? runWithCamera(draftId, () => pickPhoto(source)) : pickPhoto(source);
    const result = await picking.catch((cause: unknown) => {
      throw new DisplayableError(t("files.errors.badPhoto"), { cause });
    });
    setIsDenied(result.status === "denied");
    if (result.status !== "picked") return;
    await onPicked({ id: crypto.generateUuid(), base64: result.base64 });
    onClose();
  }
  const camera = useAsyncAction(() => pickFromSource("camera"));
  const library = useAsyncAction(() => pickFromSource("library"));

  return (
    <ModalSheet title={t("files.addPhoto")} onClose={onClose}>
      {isDenied && (
        <Notice tone="warning" title={t("common.code.cameraDeniedTitle")} message={t("files.source.denied")}>
          <ActionButton label={t("common.openSettings")} variant="plain" onPress={openSystemSettings} />
        </Notice>
      )}
      <SubmitButton
        label={t("files.source.camera")}
        icon="camera-outline"
        variant="tinted"
        disabled={library.isSubmitting}
        submission={camera}
      />
      <SubmitButton
        label={t("files.source.library")}
        icon="images-outline"
        variant="tinted"
        disabled={camera.isSubmitting}
        submission={library}
      />
      <AppText variant="small" tone="neutral">
        {t("files.source.privacy")}
      </AppText>
    </ModalSheet>
  );
}
