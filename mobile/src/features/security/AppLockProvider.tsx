import { noop } from "es-toolkit";
import { createContext, useEffect, useState, type ReactNode } from "react";
import { AppState, Keyboard, Platform, type AppStateStatus } from "react-native";
import { useAccount } from "../../auth/AccountProvider";
import { AppCover } from "../../components/AppCover";
import { useDevice } from "../../device/DeviceContext";
import { isSystemUiOpen } from "../../device/systemUi";
import { useObservable } from "../../utils/useObservable";
import { useRequiredContext } from "../../utils/useRequiredContext";
import type { AppLock } from "./appLock";
import { LockedPage } from "./LockedPage";

const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, "AppLockProvider");
}

export function AppLockProvider({ appLock, children }: { appLock: AppLock; children: ReactNode }): ReactNode {
  const { screenLock } = useDevice();
  const isSignedIn = useAccount().credentials !== null;
  const { isEnabled, isLocked } = useObservable(appLock.state);
  // The iOS app switcher shows an inactive app, and expo-screen-capture's blur does not reach an open sheet.
  const [isInactive, setIsInactive] = useState(false);
  const isGuarding = isSignedIn && isEnabled;

  useEffect(() => {
    if (!isGuarding) return;
    function handleAppState(status: AppStateStatus): void {
      setIsInactive(status === "inactive");
      // iOS shows its pickers inside the app, so there the background always means leaving.
      appLock.handleAppState(status, Platform.OS === "android" && isSystemUiOpen());
    }
    const subscription = AppState.addEventListener("change", handleAppState);
    if (AppState.currentState === "active") handleAppState("active");
    screenLock.setHiddenInSwitcher(true).catch(noop);
    return () => {
      subscription.remove();
      screenLock.setHiddenInSwitcher(false).catch(noop);
    };
  }, [appLock, screenLock, isGuarding]);

  useEffect(() => {
    if (!isLocked) return;
    if (isSignedIn) Keyboard.dismiss();
    else appLock.clearLock();
  }, [appLock, isLocked, isSignedIn]);

  if (isEnabled === undefined) return null;
  const cover = isGuarding && (isLocked || isInactive) && (
    <LockedPage onUnlock={isLocked ? appLock.requestUnlock : undefined} />
  );
  return (
    <AppLockContext value={appLock}>
      <AppCover cover={cover}>{children}</AppCover>
    </AppLockContext>
  );
}
