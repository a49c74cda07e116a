export type FilePickResult =
  | { status: "picked"; fileName: string; mediaType: string | undefined; bytes: Uint8Array }
  | { status: "cancelled" }
  | { status: "too-large" };

/** Opens the system's file picker. A file over `maxBytes` is not read, and no copy of any file is left behind. */
export type PickFile = (options: {
  mediaTypes: readonly string[];
  maxBytes: number;
}) => Promise<FilePickResult>;
