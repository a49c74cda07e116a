import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MAX_BAR_FONT_SCALE, SIZES, SPACE } from "../theme";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { MaxFontScaleContext } from "./AppText";
import { Row } from "./Layout";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

const MAX_DOCK_WIDTH = 480;

type DockedAction = Omit<ActionButtonProps, "variant" | "style">;

export interface ActionDockProps {
  /** The screen's main action. Its icon is a plus unless it names another. */
  addAction?: DockedAction | false;
  /** A smaller action beside `addAction`. */
  secondaryAction?: DockedAction | false;
}

export function ActionDock({ addAction, secondaryAction }: ActionDockProps): ReactNode {
  // Beside a second action, the label needs the icon's room.
  const isIconHidden = useIsNarrowLayout() && Boolean(secondaryAction);
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Row style={styles.dock}>
        {addAction && (
          <ActionButton
            {...addAction}
            icon={isIconHidden ? undefined : (addAction.icon ?? "add")}
            style={[styles.button, styles.main]}
          />
        )}
        {secondaryAction && (
          <ActionButton
            {...secondaryAction}
            variant="tinted"
            style={[styles.button, addAction ? styles.secondary : styles.main]}
          />
        )}
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  dock: { alignItems: "stretch", alignSelf: "center", width: "100%", maxWidth: MAX_DOCK_WIDTH },
  button: { minHeight: SIZES.largeControl, paddingHorizontal: SPACE.md },
  main: { flex: 1 },
  secondary: { maxWidth: "45%" },
});
