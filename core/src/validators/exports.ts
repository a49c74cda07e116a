import type { Endpoint } from "./endpoint";

export const exportEndpoints = {
  exportJson: {
    method: "GET",
    path: "/children/:id/export.json",
    summary:
      "Downloads all that the caller may see of a child's record: `child`, `members`, `careAreas`, `goals`, `sessions` and `posts`.",
    download: "application/json",
  },
  exportCsv: {
    method: "GET",
    path: "/children/:id/export.csv",
    summary: "Downloads the goal entries that the caller may see, with dates in the child's time zone.",
    download: "text/csv",
  },
} as const satisfies Record<string, Endpoint>;
