import { createContext, type ReactNode } from "react";
import { BackHandler, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { t } from "../i18n";

export const IsAppCoveredContext = createContext(false);

/** Shows `children` above every open sheet. iOS cannot present a Modal over another one. */
function TopLayer({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS === "ios")
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={t("auth.signIn.appName")}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

/** Hides `children` behind `cover`, if there is one. They stay mounted, so drafts and timers carry on. */
export function AppCover({ cover, children }: { cover: ReactNode; children: ReactNode }): ReactNode {
  const isCovered = Boolean(cover);
  return (
    <IsAppCoveredContext value={isCovered}>
      <View collapsable={false} aria-hidden={isCovered} style={[styles.app, isCovered && styles.hidden]}>
        {children}
      </View>
      {isCovered && <TopLayer>{cover}</TopLayer>}
    </IsAppCoveredContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 }, hidden: { opacity: 0, pointerEvents: "none" } });
