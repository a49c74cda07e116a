import type { ThumbnailResponse } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon, IconTile } from "../../components/Icon";
import { useFilePreview, type ShownFile } from "../../hooks/useFiles";
import { t } from "../../i18n";
import { RADII, SPACE, usePalette } from "../../theme";
import { PrivateImage } from "./PrivateImage";

/** The best picture of `file` that is on the phone. */
export function getLocalUri(
  { base64 }: ShownFile,
  preview: ThumbnailResponse | undefined,
): string | undefined {
  if (base64) return `data:image/jpeg;base64,${base64}`;
  return preview?.thumbnail ? `data:image/webp;base64,${preview.thumbnail}` : undefined;
}

function PdfIcon(): ReactNode {
  return (
    <>
      <Icon name="document-text-outline" tone="accent" size={28} />
      <AppText variant="smallLabel" tone="accent" allowFontScaling={false}>
        {t("files.pdf")}
      </AppText>
    </>
  );
}

export interface ThumbnailProps {
  childId: string;
  file: ShownFile;
  size?: number;
  borderRadius?: number;
  /** Shown while there is no picture. The default is an icon. */
  fallback?: ReactNode;
}

/** Decorative: the control or text around it names it. */
export function Thumbnail({
  childId,
  file,
  size = 72,
  borderRadius = RADII.control,
  fallback,
}: ThumbnailProps): ReactNode {
  const backgroundColor = usePalette().tones.neutral.tint;
  const preview = useFilePreview(childId, file).data;
  const uri = getLocalUri(file, preview);
  const icon =
    preview?.file.mediaType === "application/pdf" ? <PdfIcon /> : <Icon name="image-outline" size={24} />;
  const isRefused = file.syncState === "refused";

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      {uri ? <PrivateImage source={{ uri }} /> : (fallback ?? icon)}
      {file.syncState && (
        <View style={styles.badge}>
          <IconTile
            name={isRefused ? "alert" : "cloud-upload-outline"}
            tone={isRefused ? "danger" : "warning"}
            size={24}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  badge: { position: "absolute", right: SPACE.xs, bottom: SPACE.xs },
});
