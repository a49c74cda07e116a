import { xor } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { useConfirm } from "../../components/ConfirmProvider";
import { OptionRow } from "../../components/form/OptionRow";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Column } from "../../components/Layout";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { t } from "../../i18n";
import { RestoreNotice } from "./HoldNotices";

/** Below this, each person is ticked by hand. */
const MIN_MEMBERS_FOR_SELECT_ALL = 8;
const MAX_LISTED_NAMES = 10;

interface HeldMember {
  userId: string;
  displayName: string;
  description: string;
}

interface HeldMembersFormProps {
  backupDate: string;
  title: string;
  members: HeldMember[];
  footnote?: string;
  submitLabel: string;
  onConfirm(confirmedUserIds: string[]): Promise<unknown>;
}

function listNames(members: HeldMember[]): string {
  const names = members
    .slice(0, MAX_LISTED_NAMES)
    .map(({ displayName }) => displayName)
    .join(", ");
  const count = members.length - MAX_LISTED_NAMES;
  return count > 0 ? t("circle.hold.moreNames", { names, count }) : names;
}

export function HeldMembersForm({
  backupDate,
  title,
  members,
  footnote,
  submitLabel,
  onConfirm,
}: HeldMembersFormProps): ReactNode {
  const requestConfirmation = useConfirm();
  const [confirmedUserIds, setConfirmedUserIds] = useState<string[]>([]);
  const omittedMembers = members.filter(({ userId }) => !confirmedUserIds.includes(userId));

  function confirmRemoval(): Promise<boolean> {
    return requestConfirmation({
      title: t("circle.hold.removeTitle", { count: omittedMembers.length }),
      message: t("circle.hold.removeMessage", { names: listNames(omittedMembers) }),
      confirmLabel: t("circle.hold.removeConfirm"),
      isDestructive: true,
    });
  }

  const submission = useAsyncAction(async () => {
    if (omittedMembers.length === 0 || (await confirmRemoval())) await onConfirm(confirmedUserIds);
  });

  const selectAllButton = members.length >= MIN_MEMBERS_FOR_SELECT_ALL && (
    <ActionButton
      label={t("circle.hold.tickAll")}
      variant="tinted"
      onPress={() => setConfirmedUserIds(members.map(({ userId }) => userId))}
    />
  );

  return (
    <Column>
      <RestoreNotice backupDate={backupDate} />
      {members.length > 0 && (
        <Section title={title} description={t("circle.hold.instructions")} action={selectAllButton}>
          <RowGroup>
            {members.map(({ userId, displayName, description }) => (
              <OptionRow
                key={userId}
                role="checkbox"
                label={displayName}
                hint={description}
                isChecked={confirmedUserIds.includes(userId)}
                onPress={() => setConfirmedUserIds((userIds) => xor(userIds, [userId]))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {footnote ? (
        <AppText variant="small" tone="neutral">
          {footnote}
        </AppText>
      ) : null}
      <SubmitButton label={submitLabel} submission={submission} />
    </Column>
  );
}
