import type { ReactNode } from "react";

export function OrgStack(): ReactNode {
  return null;
}
