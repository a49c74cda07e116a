export * from "./areaSummary";
export * from "./calendarDays";
export * from "./entrySeries";
export * from "./goalHistory";
export * from "./goalProgress";
export * from "./period";
export * from "./queuedEntries";
export * from "./trend";
