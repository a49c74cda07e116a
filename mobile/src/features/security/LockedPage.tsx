import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { BrandMark } from "../../components/BrandMark";
import { Column } from "../../components/Layout";
import { t } from "../../i18n";
import { RADII, SPACE, usePalette } from "../../theme";

/** Without `onUnlock`, shows only the mark. */
export function LockedPage({ onUnlock }: { onUnlock?(): void }): ReactNode {
  const palette = usePalette();
  return (
    <ScrollView style={{ backgroundColor: palette.page }} contentContainerStyle={styles.page}>
      <View style={[styles.markCircle, { backgroundColor: palette.tones.accent.tint }]}>
        <BrandMark size={56} />
      </View>
      {onUnlock && (
        <Column gap="sm" style={styles.content}>
          <AppText role="heading" variant="heading" style={styles.centered}>
            {t("security.lock.title")}
          </AppText>
          <AppText tone="neutral" style={styles.centered}>
            {t("security.lock.message")}
          </AppText>
          <ActionButton
            label={t("security.lock.unlock")}
            icon="lock-open-outline"
            style={styles.button}
            onPress={onUnlock}
          />
        </Column>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.xl, gap: SPACE.lg },
  markCircle: { padding: SPACE.md, borderRadius: RADII.pill },
  content: { width: "100%", maxWidth: 360 },
  centered: { textAlign: "center" },
  button: { marginTop: SPACE.lg },
});
