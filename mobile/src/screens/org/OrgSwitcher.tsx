import { useState, type ReactNode } from "react";
import { OptionRow } from "../../components/form/OptionRow";
import { IconButton } from "../../components/IconButton";
import { Column } from "../../components/Layout";
import { ModalSheet } from "../../components/ModalSheet";
import { useAdminOrgs, useCurrentOrg } from "../../hooks/useOrgs";
import { useAppNavigation } from "../../navigation/routes";

const LABEL = "Switch organisation";

/** Shown only to an admin of several organisations. */
export function OrgSwitcher(): ReactNode {
  const navigation = useAppNavigation();
  const orgs = useAdminOrgs();
  const currentOrg = useCurrentOrg();
  const [isOpen, setIsOpen] = useState(false);

  function selectOrg(orgId: string): void {
    setIsOpen(false);
    navigation.navigate("OrgTab", { orgId });
  }

  if (orgs.length < 2) return null;
  return (
    <>
      <IconButton label={LABEL} icon="swap-horizontal" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title={LABEL} onClose={() => setIsOpen(false)}>
          <Column gap="xs" role="radiogroup" aria-label="Organisation">
            {orgs.map(({ id, name }) => (
              <OptionRow
                key={id}
                role="radio"
                label={name}
                isChecked={id === currentOrg.id}
                onPress={() => selectOrg(id)}
              />
            ))}
          </Column>
        </ModalSheet>
      )}
    </>
  );
}
