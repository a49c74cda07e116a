import { useState, type ReactNode } from "react";
import { Row } from "../../components/Layout";
import { Touchable } from "../../components/Touchable";
import { useFilePreview, type ShownFile } from "../../hooks/useFiles";
import { t } from "../../i18n";
import { FileViewer } from "./FileViewer";
import { Thumbnail, type ThumbnailProps } from "./Thumbnail";

function ThumbnailButton({
  name,
  onPress,
  ...props
}: ThumbnailProps & { name: string; onPress(): void }): ReactNode {
  const isPdf = useFilePreview(props.childId, props.file).data?.file.mediaType === "application/pdf";
  return (
    <Touchable aria-label={t(isPdf ? "files.openPdf" : "files.open", { name })} onPress={onPress}>
      <Thumbnail {...props} />
    </Touchable>
  );
}

export interface FileRowProps {
  childId: string;
  files: ShownFile[];
  /** Names the files. The default is "Photo". */
  title?: string;
  size?: number;
  /** For a card that is itself a button, and so can hold no other. */
  isStatic?: boolean;
  onRemove?(fileId: string): unknown;
}

/** Thumbnails that each open a viewer. */
export function FileRow({
  childId,
  files,
  title = t("files.photo"),
  size,
  isStatic,
  onRemove,
}: FileRowProps): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const openFile = files.find(({ id }) => id === openId);
  if (files.length === 0) return null;

  function getLabel(file: ShownFile): string {
    if (files.length === 1) return title;
    return t("files.position", { title, position: files.indexOf(file) + 1, total: files.length });
  }

  return (
    <Row
      wrap
      {...(isStatic && { role: "img", "aria-label": t("files.photoCount", { count: files.length }) })}
    >
      {files.map((file) =>
        isStatic ? (
          <Thumbnail key={file.id} childId={childId} file={file} size={size} />
        ) : (
          <ThumbnailButton
            key={file.id}
            childId={childId}
            file={file}
            size={size}
            name={getLabel(file)}
            onPress={() => setOpenId(file.id)}
          />
        ),
      )}
      {openFile && (
        <FileViewer
          childId={childId}
          file={openFile}
          title={getLabel(openFile)}
          onRemove={onRemove}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Row>
  );
}
