import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { SuccessNotice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

/** The last step of a change to the account. */
export function OutcomePage({ title, message }: { title: string; message: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Page title={title}>
      <SuccessNotice message={message} />
      <ActionButton label={t("common.done")} onPress={navigation.goBack} />
    </Page>
  );
}
