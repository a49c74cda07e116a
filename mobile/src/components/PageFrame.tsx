import { HeaderHeightContext } from "@react-navigation/elements";
import { createContext, use, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SIZES, SPACE, usePalette } from "../theme";
import { ActionButton, type ActionButtonProps } from "./ActionButton";

/** A banner that every page shows above its content. */
export const PageBannerContext = createContext<ReactNode>(null);

export interface PageFrameProps {
  /** Stays above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** The floating add button. */
  addAction?: Pick<ActionButtonProps, "label" | "onPress"> | false;
  /** Replaces the banner of PageBannerContext. */
  banner?: ReactNode;
  children?: ReactNode;
}

/** Keeps a screen clear of the system bars and the keyboard. It does not scroll; Page and ListPage do. */
export function PageFrame({ footer, addAction, banner, children }: PageFrameProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const safeAreaPadding = {
    paddingTop: headerHeight > 0 ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.fill, safeAreaPadding, { backgroundColor: palette.page }]}
    >
      {banner === undefined ? use(PageBannerContext) : banner}
      <View style={styles.fill}>
        {children}
        {addAction && <ActionButton {...addAction} icon="add" style={styles.addButton} />}
      </View>
      {footer ? (
        <View style={[styles.footer, { backgroundColor: palette.card, borderColor: palette.hairline }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  addButton: {
    position: "absolute",
    right: SPACE.lg,
    bottom: SPACE.lg,
    minHeight: SIZES.largeControl,
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
    boxShadow: "0 4px 12px rgba(14, 16, 22, 0.25)",
  },
  footer: { borderTopWidth: 1, alignItems: "center" },
  footerContent: {
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    gap: SPACE.sm,
  },
});
