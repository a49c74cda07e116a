import type { ReactNode } from "react";

export function LinkedOrgsSection(): ReactNode {
  return null;
}
