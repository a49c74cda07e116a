import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { IconButton } from "../../components/IconButton";
import type { NewPhoto } from "../../hooks/useFiles";
import { t } from "../../i18n";
import { PhotoSourceSheet } from "./PhotoSourceSheet";

interface AddPhotoButtonProps {
  label?: string;
  isIconOnly?: boolean;
  onPicked(photo: NewPhoto): unknown;
}

export function AddPhotoButton({
  label = t("files.addPhoto"),
  isIconOnly,
  onPicked,
}: AddPhotoButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = { label, icon: "camera-outline", onPress: () => setIsOpen(true) } as const;
  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} />
      ) : (
        <ActionButton {...buttonProps} variant="plain" style={styles.button} />
      )}
      {isOpen && <PhotoSourceSheet onPicked={onPicked} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "flex-start", paddingHorizontal: 0 } });
