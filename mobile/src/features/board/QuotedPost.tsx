import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
import { t } from "../../i18n";
import { SPACE, usePalette } from "../../theme";

interface QuotedPostProps {
  heading: string;
  /** Undefined if the post is not available, and empty if its author was purged. */
  text?: string;
  maxLines?: number;
}

export function QuotedPost({ heading, text, maxLines }: QuotedPostProps): ReactNode {
  const palette = usePalette();
  return (
    <Column gap="none" style={[styles.quote, { borderColor: palette.tones.accent.solid }]}>
      <AppText variant="smallLabel" tone="accent" numberOfLines={1}>
        {heading}
      </AppText>
      {text !== undefined && (
        <AppText variant="small" tone="neutral" numberOfLines={maxLines}>
          {text || t("board.post.removed")}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ quote: { borderLeftWidth: 3, paddingLeft: SPACE.sm } });
