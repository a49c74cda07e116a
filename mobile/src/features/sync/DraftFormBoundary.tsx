import { useMemo, useState, type ReactNode } from "react";
import { useDraftReloadCount } from "../../hooks/useDrafts";
import type { NewPhoto } from "../../hooks/useFiles";
import { PickedPhotosContext } from "../files/useNewPhotos";

/**
 * Another screen, in any tab, can change, save or discard a form's draft. The form then remounts as its screen
 * regains focus, and reads the draft again. Picked photos are in no draft, so they are held here.
 */
export function DraftFormBoundary({ children }: { children: ReactNode }): ReactNode {
  const reloadCount = useDraftReloadCount();
  const [photos, setPhotos] = useState<NewPhoto[]>([]);
  const photosState = useMemo(() => [photos, setPhotos] as const, [photos]);
  return (
    <PickedPhotosContext key={reloadCount} value={photosState}>
      {children}
    </PickedPhotosContext>
  );
}
