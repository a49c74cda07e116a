import { useState, type ReactNode } from "react";
import { IconButton } from "../../components/IconButton";
import { OptionSheet } from "../../components/OptionSheet";
import { useAdminOrgs, useCurrentOrg } from "../../hooks/useOrgs";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

/** Shown only to an admin of several organisations. */
export function OrgSwitcher(): ReactNode {
  const navigation = useAppNavigation();
  const orgs = useAdminOrgs();
  const currentOrg = useCurrentOrg();
  const [isOpen, setIsOpen] = useState(false);

  if (orgs.length < 2) return null;
  return (
    <>
      <IconButton label={t("org.switch")} icon="swap-horizontal" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t("org.switch")}
          options={orgs.map(({ id, name }) => ({ value: id, label: name }))}
          value={currentOrg.id}
          onChange={(orgId) => navigation.navigate("OrgTab", { orgId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
