import type { Child, FileHolder } from "@inchstones/core";
import type { ReactNode } from "react";
import { InitialsAvatar } from "../../components/InitialsAvatar";
import { Column } from "../../components/Layout";
import { useHeldFiles, usePhotoQueue, type ShownFile } from "../../hooks/useFiles";
import { t } from "../../i18n";
import { RADII } from "../../theme";
import { AddPhotoButton } from "./AddPhotoButton";
import { FileRow } from "./FileRow";
import { Thumbnail } from "./Thumbnail";

function getHolder({ id }: Child): FileHolder {
  return { type: "child", id, childId: id };
}

function useChildPhoto(child: Child): ShownFile | undefined {
  return useHeldFiles(getHolder(child), child.photoId ? [child.photoId] : []).at(-1);
}

/** The child's photo, or their initials. */
export function ChildAvatar({ child, size }: { child: Child; size: number }): ReactNode {
  const photo = useChildPhoto(child);
  const initials = <InitialsAvatar id={child.id} name={child.firstName} size={size} />;
  if (!photo) return initials;
  return (
    <Thumbnail
      childId={child.id}
      file={{ ...photo, syncState: undefined }}
      size={size}
      borderRadius={RADII.pill}
      fallback={initials}
    />
  );
}

/** Saves each change at once. */
export function ChildPhotoField({ child }: { child: Child }): ReactNode {
  const photo = useChildPhoto(child);
  const { requireRoom, savePhoto, removeFile } = usePhotoQueue();
  return (
    <Column gap="xs">
      {photo && (
        <FileRow childId={child.id} files={[photo]} onRemove={(id) => removeFile(getHolder(child), id)} />
      )}
      <AddPhotoButton
        label={t(photo ? "files.changePhoto" : "files.addPhoto")}
        onPicked={(picked) => {
          requireRoom([picked]);
          return savePhoto(getHolder(child), picked);
        }}
      />
    </Column>
  );
}
