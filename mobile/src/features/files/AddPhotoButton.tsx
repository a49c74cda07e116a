import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { IconButton } from "../../components/IconButton";
import { t } from "../../i18n";
import { PhotoSourceSheet, type PhotoSourceSheetProps } from "./PhotoSourceSheet";

interface AddPhotoButtonProps extends Omit<PhotoSourceSheetProps, "onClose"> {
  label?: string;
  isIconOnly?: boolean;
}

export function AddPhotoButton({
  label = t("files.addPhoto"),
  isIconOnly,
  ...sheetProps
}: AddPhotoButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = { label, icon: "camera-outline", onPress: () => setIsOpen(true) } as const;
  return (
    <>
      {isIconOnly ? <IconButton {...buttonProps} /> : <ActionButton {...buttonProps} variant="inline" />}
      {isOpen && <PhotoSourceSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
