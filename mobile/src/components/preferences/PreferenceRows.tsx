import { LANGUAGE_CODES, LANGUAGES } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { t } from "../../i18n";
import type { IconName, ToneName } from "../../theme";
import type { ChipOption } from "../Chips";
import { ItemRow } from "../ItemRow";
import { OptionSheet } from "../OptionSheet";
import { usePreferences } from "./PreferencesProvider";
import type { Preferences } from "./preferenceStore";

type SystemPreference = "language" | "appearance";

interface PreferenceRowProps<Name extends SystemPreference> {
  name: Name;
  title: string;
  icon: IconName;
  tone: ToneName;
  /** The choices other than following the phone. */
  overrides: ChipOption<Preferences[Name]>[];
}

function PreferenceRow<Name extends SystemPreference>({
  name,
  title,
  icon,
  tone,
  overrides,
}: PreferenceRowProps<Name>): ReactNode {
  const { preferences, updatePreferences } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const options = [{ value: "system", label: t("common.preferences.system") }, ...overrides];
  const selectedOption = options.find(({ value }) => value === preferences[name]);

  return (
    <>
      <ItemRow
        title={title}
        subtitle={selectedOption?.label}
        icon={icon}
        tone={tone}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={preferences[name]}
          onChange={(value) => updatePreferences({ [name]: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function LanguageRow(): ReactNode {
  return (
    <PreferenceRow
      name="language"
      title={t("common.preferences.language")}
      icon="language-outline"
      tone="teal"
      overrides={LANGUAGE_CODES.map((code) => ({ value: code, label: LANGUAGES[code].name }))}
    />
  );
}

export function AppearanceRow(): ReactNode {
  return (
    <PreferenceRow
      name="appearance"
      title={t("common.preferences.appearance")}
      icon="contrast-outline"
      tone="olive"
      overrides={[
        { value: "light", label: t("common.preferences.light") },
        { value: "dark", label: t("common.preferences.dark") },
      ]}
    />
  );
}
