import { Fragment, type ReactNode } from "react";
import { useDraftReloadCount } from "../../hooks/useDrafts";

/**
 * Another screen, in any tab, can change, save or discard a form's draft. The form then remounts as its screen
 * regains focus, and reads the draft again.
 */
export function DraftFormBoundary({ children }: { children: ReactNode }): ReactNode {
  return <Fragment key={useDraftReloadCount()}>{children}</Fragment>;
}
