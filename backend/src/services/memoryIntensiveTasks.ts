import pLimit from "p-limit";

/** Runs one task at a time, because each can take a quarter of the server's memory. */
export const runMemoryIntensiveTask = pLimit(1);
