import { createContext, use, useLayoutEffect, useState, type ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface SheetWindowProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Not animated, because iOS drops a presentation that starts during another's dismissal. */
function ModalWindow({ title, onClose, children }: SheetWindowProps): ReactNode {
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

const AncestorCountContext = createContext(0);
let openWindowCount = 0;

/** iOS presents a second Modal only from inside the first, so a sheet that opens over an unrelated one is an overlay. */
function IosWindow({ children, ...props }: SheetWindowProps): ReactNode {
  const ancestorCount = use(AncestorCountContext);
  const [presentation, setPresentation] = useState<"modal" | "overlay">();
  // During the render, a sheet that closes in the same update would still be counted.
  useLayoutEffect(() => {
    setPresentation(openWindowCount > ancestorCount ? "overlay" : "modal");
    openWindowCount += 1;
    return () => {
      openWindowCount -= 1;
    };
  }, [ancestorCount]);

  if (!presentation) return null;
  const content = <AncestorCountContext value={ancestorCount + 1}>{children}</AncestorCountContext>;
  if (presentation === "modal") return <ModalWindow {...props}>{content}</ModalWindow>;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>;
}

/** Shows `children` above the app and every open sheet. */
export const SheetWindow = Platform.OS === "ios" ? IosWindow : ModalWindow;
