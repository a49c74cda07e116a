export * from "./dates";
export * from "./permissions";
export * from "./series";
export * from "./visits";
