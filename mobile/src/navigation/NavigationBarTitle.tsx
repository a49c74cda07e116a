import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { AppText } from "../components/AppText";

/** Reserved on each side of the centred title. */
const BACK_BUTTON_WIDTH = 72;
/** The navigation bar's height is fixed. */
const MAX_FONT_SCALE = 1.4;

export function NavigationBarTitle({ title }: { title: string }): ReactNode {
  const maxWidth = useWindowDimensions().width - 2 * BACK_BUTTON_WIDTH;
  if (!title) return null;
  return (
    <AppText
      role="heading"
      variant="subheading"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{ maxWidth }}
    >
      {title}
    </AppText>
  );
}
