import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useAccount } from "../auth/AccountProvider";
import { ConfirmProvider } from "../components/ConfirmProvider";
import { ConflictProvider } from "../components/ConflictProvider";
import { ExistingAccountLink } from "../features/auth/ConfirmEmailSheet";
import { OfflineProvider } from "../features/sync/OfflineProvider";
import { usePalette, type Palette } from "../theme";
import { SignedInTabs } from "./SignedInTabs";
import { SignedOutStack } from "./SignedOutStack";
import { useLaunchState } from "./useLaunchState";

function buildNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette.isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.tones.accent.solid,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.hairline,
      notification: palette.tones.danger.solid,
    },
  };
}

export function AppNavigation(): ReactNode {
  const { credentials } = useAccount();
  const theme = buildNavigationTheme(usePalette());
  const launchState = useLaunchState();

  // The key discards all navigation and cache state when the account changes.
  return (
    <NavigationContainer
      key={credentials?.user.id}
      initialState={launchState}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <ConfirmProvider>
        {credentials ? (
          <OfflineProvider>
            <ConflictProvider>
              <SignedInTabs />
              <ExistingAccountLink />
            </ConflictProvider>
          </OfflineProvider>
        ) : (
          <SignedOutStack />
        )}
      </ConfirmProvider>
    </NavigationContainer>
  );
}
