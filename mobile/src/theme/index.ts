export * from "./areaStyles";
export * from "./PaletteProvider";
export * from "./palettes";
export * from "./tokens";
