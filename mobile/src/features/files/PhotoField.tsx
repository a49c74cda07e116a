import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
import { useHeldFiles, usePhotoQueue } from "../../hooks/useFiles";
import { AddPhotoButton } from "./AddPhotoButton";
import { FileRow } from "./FileRow";
import type { NewPhotos } from "./useNewPhotos";

interface PhotoFieldProps extends NewPhotos {
  /** Shown once a photo has been added. */
  hint?: string;
}

/** A form's photos, saved and new, and the button that adds one. */
export function PhotoField({
  holder,
  savedFileIds,
  photos,
  addPhoto,
  removePhoto,
  hint,
}: PhotoFieldProps): ReactNode {
  const heldFiles = useHeldFiles(holder, savedFileIds);
  const { removeFile } = usePhotoQueue();
  const isHeld = (fileId: string): boolean => heldFiles.some(({ id }) => id === fileId);

  return (
    <Column gap="xs">
      <FileRow
        childId={holder.childId}
        files={[...heldFiles, ...photos.filter(({ id }) => !isHeld(id))]}
        onRemove={(id) => (isHeld(id) ? removeFile(holder, id) : removePhoto(id))}
      />
      {hint && photos.length > 0 && (
        <AppText variant="small" tone="neutral">
          {hint}
        </AppText>
      )}
      <AddPhotoButton onPicked={addPhoto} />
    </Column>
  );
}
