import { LIMITS } from "@inchstones/core";
import { difference, sortBy, xor } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../../components/ActionButton";
import { AppText } from "../../../components/AppText";
import { OptionRow } from "../../../components/form/OptionRow";
import { Column } from "../../../components/Layout";
import { ModalSheet } from "../../../components/ModalSheet";
import { useLoggableChildren } from "../../../features/sessions/useLoggableChildren";
import { useOptionSearch } from "../../../components/useOptionSearch";
import { getDistinctChildName } from "../../../format/childNames";
import { useDraftStore } from "../../../hooks/useDrafts";
import { t } from "../../../i18n";
import { SPACE } from "../../../theme";

interface GroupButtonProps {
  memberIds: string[];
  addChildren(childIds: string[]): void;
  /** Absent until there is a group. */
  takeOutChild?(childId: string): Promise<void>;
}

function GroupSheet({
  memberIds,
  addChildren,
  takeOutChild,
  onClose,
}: GroupButtonProps & { onClose(): void }): ReactNode {
  const children = useLoggableChildren();
  const { readDraft } = useDraftStore();
  const [chosenIds, setChosenIds] = useState(memberIds);
  const { searchField, matchingOptions } = useOptionSearch(
    sortBy(children, [({ id }) => !memberIds.includes(id)]).map(({ id, firstName }) => ({
      id,
      label: getDistinctChildName(children, id) ?? firstName,
    })),
  );

  async function applyChoice(): Promise<void> {
    onClose();
    const addedIds = difference(chosenIds, memberIds);
    if (addedIds.length > 0) addChildren(addedIds);
    for (const childId of difference(memberIds, chosenIds)) await takeOutChild?.(childId);
  }

  return (
    <ModalSheet
      title={t("logSession.group.choose")}
      onClose={onClose}
      footer={<ActionButton label={t("common.done")} onPress={applyChoice} />}
    >
      <AppText tone="neutral">{t("logSession.group.hint", { max: LIMITS.childrenPerGroup })}</AppText>
      {searchField}
      <Column gap="none">
        {matchingOptions.map(({ id, label }) => {
          const isChecked = chosenIds.includes(id);
          const isMember = memberIds.includes(id);
          const hasOtherDraft = !isMember && readDraft(id) !== undefined;
          const isRequired = chosenIds.length === 1 || (isMember && !takeOutChild);
          const isFull = chosenIds.length >= LIMITS.childrenPerGroup;
          return (
            <OptionRow
              key={id}
              role="checkbox"
              label={label}
              hint={hasOtherDraft ? t("logSession.group.hasDraft") : undefined}
              isChecked={isChecked}
              disabled={isChecked ? isRequired : hasOtherDraft || isFull}
              onPress={() => setChosenIds(xor(chosenIds, [id]))}
            />
          );
        })}
      </Column>
    </ModalSheet>
  );
}

/** Chooses who is in the session. Renders nothing for someone who may log for only one child. */
export function GroupButton(props: GroupButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (useLoggableChildren().length < 2) return null;

  return (
    <>
      <ActionButton
        label={t("logSession.group.action")}
        icon="people-outline"
        variant="plain"
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && <GroupSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACE.xs, marginVertical: -SPACE.xs } });
