import type { Endpoint } from "./endpoint";

export const exportEndpoints = {
  exportJson: {
    method: "GET",
    path: "/children/:id/export.json",
    summary:
      "Downloads all that the caller may see of a child's record: `child`, `members`, `careAreas`, `goals`, `sessions`, `posts`, and a list for each other kind of record.",
    cache: { mode: "notStored" },
    download: "application/json",
  },
  exportCsv: {
    method: "GET",
    path: "/children/:id/export.csv",
    summary:
      "Downloads the sessions that the caller may see, with dates in the child's time zone: a row for each goal entry (or one for a session without entries), then a row for each addendum. A session's text and rating are in its first row.",
    cache: { mode: "notStored" },
    download: "text/csv",
  },
} as const satisfies Record<string, Endpoint>;
