import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useReducedMotion } from "../components/useReducedMotion";
import { FONT_FAMILIES, usePalette } from "../theme";

/** The navigation bar holds only Back and the child's name; each page draws its own large title. */
export function useStackOptions(): NativeStackNavigationOptions {
  const palette = usePalette();
  return {
    title: "",
    animation: useReducedMotion() ? "none" : "default",
    headerBackButtonDisplayMode: "minimal",
    headerShadowVisible: false,
    headerStyle: { backgroundColor: palette.page },
    headerTintColor: palette.tones.accent.solid,
    headerTitleAlign: "center",
    headerTitleStyle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, color: palette.text },
  };
}
