import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
import { SPACE, usePalette } from "../../theme";

/** Placeholder for the empty body of a purged author's post. */
export const REMOVED_POST_TEXT = "This post was removed.";

interface QuotedPostProps {
  heading: string;
  /** Undefined if the post is not available. */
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
          {text || REMOVED_POST_TEXT}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ quote: { borderLeftWidth: 3, paddingLeft: SPACE.sm } });
