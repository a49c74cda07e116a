import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect, type ComponentType, type ReactNode } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AccountProvider } from "./src/auth/AccountProvider";
import { PendingLinkProvider } from "./src/auth/PendingLinkProvider";
import { ErrorBoundary } from "./src/components/ErrorBoundary";
import { PreferencesProvider } from "./src/components/preferences/PreferencesProvider";
import { DeviceContext } from "./src/device/DeviceContext";
import { clearSystemUiCalls } from "./src/device/systemUi";
import type { Device } from "./src/device/types";
import { createAppLock } from "./src/features/security/appLock";
import { AppLockProvider } from "./src/features/security/AppLockProvider";
import { AppNavigation } from "./src/navigation/AppNavigation";
import { connectQueryManagers } from "./src/offline/connectivity";
import { FONT_ASSETS } from "./src/theme/fonts";

/** Builds the root component. The entry point decides which `device` the app runs on. */
export function createApp(device: Device): ComponentType {
  connectQueryManagers(device);
  const appLock = createAppLock(device);

  return function App(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
    // The root unmounts with its activity.
    useEffect(() => clearSystemUiCalls, []);
    if (!areFontsLoaded && !fontError) return null;

    // The first native view hides the splash screen, so none is mounted above AccountProvider.
    return (
      <DeviceContext value={device}>
        <PreferencesProvider>
          <AccountProvider>
            <PendingLinkProvider>
              <AppLockProvider appLock={appLock}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <ErrorBoundary>
                    <AppNavigation />
                  </ErrorBoundary>
                </SafeAreaProvider>
              </AppLockProvider>
            </PendingLinkProvider>
          </AccountProvider>
        </PreferencesProvider>
      </DeviceContext>
    );
  };
}
