import type { ReactNode } from "react";
import { ItemRow } from "../../components/ItemRow";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { AppearanceRow, LanguageRow } from "../../components/preferences/PreferenceRows";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  return (
    <Page title={t("account.settings.title")}>
      <RowGroup>
        <ItemRow
          icon="notifications-outline"
          tone="orange"
          title={t("reminders.title")}
          onPress={() => navigation.navigate("Reminders")}
        />
        <LanguageRow />
        <AppearanceRow />
        <ItemRow
          icon="key-outline"
          tone="violet"
          title={t("security.title")}
          onPress={() => navigation.navigate("Security")}
        />
      </RowGroup>
    </Page>
  );
}
