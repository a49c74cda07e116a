import { StatusBar } from "expo-status-bar";
import { createContext, use, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import type { AppearanceChoice } from "../device/types";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes";

const PaletteContext = createContext(LIGHT_PALETTE);

interface PaletteProviderProps {
  appearance: AppearanceChoice;
  children: ReactNode;
}

/** Subscribes to the system colour scheme once for the whole tree. */
export function PaletteProvider({ appearance, children }: PaletteProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  return (
    <PaletteContext value={scheme === "dark" ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
