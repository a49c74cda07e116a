import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SIZES, SPACE, usePalette } from "../theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { useReducedMotion } from "./useReducedMotion";

interface ModalSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. iOS presents a second sheet only from inside the first. */
export function ModalSheet({ title, onClose, children }: ModalSheetProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? "none" : "fade";

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: palette.backdrop, paddingTop: insets.top + SPACE.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { backgroundColor: palette.card, paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <AppText role="heading" variant="subheading" style={styles.title}>
              {title}
            </AppText>
            <IconButton label="Close" icon="close" tone="neutral" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { paddingTop: SPACE.md, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  title: { flex: 1 },
  content: { padding: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.md },
});
