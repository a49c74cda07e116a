import { use, useEffect, useState, type ReactNode } from "react";
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../i18n";
import { RADII, SIZES, SPACE, usePalette } from "../theme";
import { IsAppCoveredContext } from "./AppCover";
import { AppText } from "./AppText";
import { FormScrollView } from "./FormScrollView";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { SheetWindow } from "./SheetWindow";
import { useReducedMotion } from "./useReducedMotion";

const FADE_DURATION_MS = 200;

interface ModalSheetProps {
  title: string;
  onClose(): void;
  /** Fixed under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

function Backdrop({ onPress }: { onPress(): void }): ReactNode {
  const backgroundColor = usePalette().backdrop;
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true }).start();
  }, [opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor, opacity }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

/** A bottom sheet, open while it is mounted. */
export function ModalSheet({ title, onClose, footer, children }: ModalSheetProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // A sheet that opens while the app is covered would appear above the cover, so it waits.
  const isAppCovered = use(IsAppCoveredContext);
  const [isWaiting, setIsWaiting] = useState(isAppCovered);
  if (isWaiting && !isAppCovered) setIsWaiting(false);
  if (isWaiting) return null;

  return (
    <SheetWindow title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACE.xl }]}
      >
        <Backdrop onPress={onClose} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: palette.card, paddingBottom: insets.bottom }]}
        >
          <Row style={styles.header}>
            <AppText role="heading" variant="subheading" style={styles.title}>
              {title}
            </AppText>
            <IconButton label={t("common.close")} icon="close" tone="neutral" onPress={onClose} />
          </Row>
          <FormScrollView
            focusable
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </FormScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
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
  footer: { padding: SPACE.lg, paddingTop: SPACE.sm },
});
