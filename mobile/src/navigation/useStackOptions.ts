import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { createElement } from "react";
import { useReducedMotion } from "../components/useReducedMotion";
import { usePalette } from "../theme";
import { NavigationBarTitle } from "./NavigationBarTitle";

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
    headerTitle: ({ children }) => createElement(NavigationBarTitle, { title: children }),
  };
}
