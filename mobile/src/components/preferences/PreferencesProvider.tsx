import { noop } from "es-toolkit";
import { createContext, useEffect, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { AppState } from "react-native";
import { useDevice } from "../../device/DeviceContext";
import type { Device } from "../../device/types";
import { i18n, setLocale } from "../../i18n";
import { resolveLocale } from "../../i18n/resolveLocale";
import { PaletteProvider } from "../../theme";
import { useRequiredContext } from "../../utils/useRequiredContext";
import { readPreferences, writePreferences, type Preferences } from "./preferenceStore";

interface PreferencesState {
  preferences: Preferences;
  updatePreferences(changes: Partial<Preferences>): void;
}

const PreferencesContext = createContext<PreferencesState | null>(null);

export function usePreferences(): PreferencesState {
  return useRequiredContext(PreferencesContext, "PreferencesProvider");
}

function applyPreferences(device: Device, preferences: Preferences): void {
  setLocale(resolveLocale(preferences.language, device.getPreferredLocales()));
  device.setAppearance(preferences.appearance);
}

/** Provides this phone's language and appearance, and renders `children` once they are applied. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const [preferences, setPreferences] = useState<Preferences>();

  useEffect(() => {
    void readPreferences(device.storage).then((storedPreferences) => {
      applyPreferences(device, storedPreferences);
      setPreferences(storedPreferences);
    });
  }, [device]);

  // Android keeps the app running when the phone's language changes.
  useEffect(() => {
    if (!preferences) return;
    const subscription = AppState.addEventListener("change", () =>
      setLocale(resolveLocale(preferences.language, device.getPreferredLocales())),
    );
    return () => subscription.remove();
  }, [device, preferences]);

  if (!preferences) return null;

  const updatePreferences = (changes: Partial<Preferences>): void => {
    const updatedPreferences = { ...preferences, ...changes };
    applyPreferences(device, updatedPreferences);
    setPreferences(updatedPreferences);
    // On a full device, the choice lasts until the app closes.
    writePreferences(device.storage, updatedPreferences).catch(noop);
  };

  return (
    <PreferencesContext value={{ preferences, updatePreferences }}>
      <I18nextProvider i18n={i18n}>
        <PaletteProvider appearance={preferences.appearance}>{children}</PaletteProvider>
      </I18nextProvider>
    </PreferencesContext>
  );
}
