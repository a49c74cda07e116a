import type { HolderType } from "@inchstones/core";
import type { ReactNode } from "react";
import { useHeldFiles, usePhotoQueue } from "../../hooks/useFiles";
import { FileRow, type FileRowProps } from "./FileRow";

interface HeldFilesProps extends Pick<FileRowProps, "title" | "size" | "isStatic"> {
  type: HolderType;
  record: { id: string; childId: string; fileIds?: string[] };
  canRemove?: boolean;
}

/** The files of a saved record, unsent photos included. Renders nothing if it has none. */
export function HeldFiles({ type, record, canRemove, ...rowProps }: HeldFilesProps): ReactNode {
  const holder = { type, id: record.id, childId: record.childId };
  const files = useHeldFiles(holder, record.fileIds);
  const { removeFile } = usePhotoQueue();
  return (
    <FileRow
      {...rowProps}
      childId={record.childId}
      files={files}
      onRemove={canRemove ? (fileId) => removeFile(holder, fileId) : undefined}
    />
  );
}
