import { createContext, use, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_BAR_FONT_SCALE, SIZES, SPACE, usePalette } from "../theme";
import { ActionDock, type ActionDockProps } from "./ActionDock";
import { MaxFontScaleContext } from "./AppText";
import { PageHeader, PageRouteContext, type PageHeaderProps } from "./PageHeader";

/** A banner that every page shows above its content. */
export const PageBannerContext = createContext<ReactNode>(null);

export interface PageFrameProps extends PageHeaderProps, ActionDockProps {
  /** Stays above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** Replaces the banner of PageBannerContext. */
  banner?: ReactNode;
  /** Widens the page for a Grid. A ListPage also puts its items in columns. */
  hasColumns?: boolean;
  children?: ReactNode;
}

/** Centres the header, content or footer of a page in a wide window. */
export function getPageWidthStyle(hasColumns?: boolean): ViewStyle {
  const maxWidth = hasColumns ? SIZES.maxTwoColumnWidth : SIZES.maxContentWidth;
  return { alignSelf: "center", width: "100%", maxWidth };
}

/** A screen's header and footer, clear of the system bars and the keyboard. Page and ListPage add scrolling. */
export function PageFrame(props: PageFrameProps): ReactNode {
  const { footer, addAction, secondaryAction, banner, hasColumns, children } = props;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const defaultBanner = use(PageBannerContext);
  const bottomInset = use(PageRouteContext).hasTabBar ? 0 : insets.bottom;
  const safeAreaPadding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const footerSurface = { backgroundColor: palette.card, borderColor: palette.hairline, borderTopWidth: 1 };
  const widthStyle = getPageWidthStyle(hasColumns);
  const hasDock = Boolean(addAction || secondaryAction);
  const hasFooter = hasDock || Boolean(footer);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, safeAreaPadding, { backgroundColor: palette.page }]}
    >
      <View style={widthStyle}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <PageHeader {...props} />
          {banner === undefined ? defaultBanner : banner}
        </MaxFontScaleContext>
      </View>
      <View style={styles.fill}>{children}</View>
      <View style={[{ paddingBottom: bottomInset }, hasFooter && footerSurface]}>
        {hasFooter && (
          <View style={[widthStyle, styles.footer]}>
            {footer}
            {hasDock && <ActionDock addAction={addAction} secondaryAction={secondaryAction} />}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, gap: SPACE.sm },
});
