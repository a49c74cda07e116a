import { createContext, useReducer, type ReactNode } from "react";
import { useDraftReloadCount } from "../../hooks/useDrafts";

/** Remounts the form. */
export const ReloadFormContext = createContext<(() => void) | null>(null);

/**
 * Another screen, in any tab, can change, save or discard a form's draft. The form then remounts as its screen
 * regains focus, and reads the draft again.
 */
export function DraftFormBoundary({ children }: { children: ReactNode }): ReactNode {
  const [requestCount, requestReload] = useReducer((count: number) => count + 1, 0);
  return (
    <ReloadFormContext key={useDraftReloadCount() + requestCount} value={requestReload}>
      {children}
    </ReloadFormContext>
  );
}
