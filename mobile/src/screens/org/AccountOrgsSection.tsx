import type { ReactNode } from "react";

export function AccountOrgsSection(): ReactNode {
  return null;
}
