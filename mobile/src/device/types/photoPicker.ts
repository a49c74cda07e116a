export type PhotoSource = "camera" | "library";

export type PhotoPickResult =
  { status: "picked"; base64: string } | { status: "cancelled" } | { status: "denied" };

/** Gives an upright JPEG without metadata, within `photoSize.ts`'s bounds. It leaves no copy in the gallery or a cache. */
export type PickPhoto = (source: PhotoSource) => Promise<PhotoPickResult>;
