import { buildDialUrl, type CallContact } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ItemRow } from "../../components/ItemRow";
import { ErrorNotice } from "../../components/Notice";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { useDevice } from "../../device/DeviceContext";
import { t } from "../../i18n";

export function ContactList({ contacts }: { contacts: CallContact[] }): ReactNode {
  const { openUrl } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  if (contacts.length === 0) return null;
  return (
    <Section title={t("aboutMe.fields.contacts")}>
      <RowGroup>
        {contacts.map(({ name, phone }, index) => (
          <ItemRow
            key={index}
            icon="call-outline"
            title={name}
            subtitle={phone}
            onPress={() => openUrl(buildDialUrl(phone)).catch(() => setHasFailed(true))}
          />
        ))}
      </RowGroup>
      <ErrorNotice message={hasFailed ? t("aboutMe.callFailed") : undefined} />
    </Section>
  );
}
