import { createContext, use, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes";

const PaletteContext = createContext(LIGHT_PALETTE);

/** Subscribes to the system colour scheme once for the whole tree. */
export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <PaletteContext value={useColorScheme() === "dark" ? DARK_PALETTE : LIGHT_PALETTE}>
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
