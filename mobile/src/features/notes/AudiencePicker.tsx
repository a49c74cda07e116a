import { isAreaInScope, isParent, type AudienceChoice } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { OptionRow } from "../../components/form/OptionRow";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { ModalSheet } from "../../components/ModalSheet";
import { Touchable } from "../../components/Touchable";
import { useIsStackedLayout } from "../../components/useIsStackedLayout";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { useMembers } from "../../hooks/useMembers";
import { t } from "../../i18n";
import { AUDIENCE_ICONS } from "./noteStyles";
import { formatAudience } from "./noteText";

interface AudiencePickerProps {
  value: AudienceChoice;
  onChange(value: AudienceChoice): void;
}

/** Says who will see a record, by name, and opens the other choices in a sheet. It fits above a docked Save. */
export function AudiencePicker({ value, onChange }: AudiencePickerProps): ReactNode {
  const { id: childId, firstName, ownerName, membership } = useCurrentChild();
  const areas = useCareAreas();
  const members = useMembers(childId).data?.members;
  const isStacked = useIsStackedLayout();
  const [isOpen, setIsOpen] = useState(false);
  const choices: AudienceChoice[] = [
    { audience: "circle", areaKey: null },
    { audience: "parents", areaKey: null },
    ...areas
      .filter(({ key, active }) => key === value.areaKey || (active && isAreaInScope(membership, key)))
      .map(({ key }) => ({ audience: "area" as const, areaKey: key })),
  ];

  function describeReaders({ audience, areaKey }: AudienceChoice): string {
    if (audience === "circle") return t("notes.audience.circleReaders", { name: firstName });
    if (!members) return t(`notes.audience.${audience}Readers`, { owner: ownerName });
    return members
      .filter(
        (member) =>
          member.userId === membership.userId ||
          (areaKey ? isAreaInScope(member, areaKey) : isParent(member)),
      )
      .map(({ displayName }) => displayName)
      .join(", ");
  }

  function chooseAudience(choice: AudienceChoice): void {
    setIsOpen(false);
    onChange(choice);
  }

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)}>
        <Row gap="md">
          <Icon name={AUDIENCE_ICONS[value.audience]} tone="accent" />
          <Column fill gap="none">
            <AppText variant={isStacked ? "smallLabel" : "label"}>
              {t("notes.audience.chosen", { audience: formatAudience(value, areas) })}
            </AppText>
            {value.audience !== "circle" && (
              <AppText variant="small" tone="neutral" numberOfLines={2}>
                {describeReaders(value)}
              </AppText>
            )}
          </Column>
          <Icon name="chevron-forward" size={18} />
        </Row>
      </Touchable>
      {isOpen && (
        <ModalSheet title={t("notes.audience.title")} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label={t("notes.audience.title")} gap="xs">
            {choices.map((choice) => (
              <OptionRow
                key={`${choice.audience} ${choice.areaKey}`}
                role="radio"
                label={formatAudience(choice, areas)}
                hint={describeReaders(choice)}
                isChecked={choice.audience === value.audience && choice.areaKey === value.areaKey}
                onPress={() => chooseAudience(choice)}
              />
            ))}
          </Column>
          <AppText variant="small" tone="neutral">
            {t("notes.audience.laterMembers")}
          </AppText>
        </ModalSheet>
      )}
    </>
  );
}
