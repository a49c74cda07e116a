export * from "./areaSummary";
export * from "./calendarDays";
export * from "./entrySeries";
export * from "./goalProgress";
export * from "./period";
export * from "./queuedEntries";
export * from "./review";
export * from "./trend";
