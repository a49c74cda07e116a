import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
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
  draftId,
  files,
  isDirty,
  addPhoto,
  removeFile,
  hint,
}: PhotoFieldProps): ReactNode {
  return (
    <Column gap="xs">
      <FileRow childId={holder.childId} files={files} onRemove={removeFile} />
      {hint && isDirty && (
        <AppText variant="small" tone="neutral">
          {hint}
        </AppText>
      )}
      <AddPhotoButton draftId={draftId} onPicked={addPhoto} />
    </Column>
  );
}
