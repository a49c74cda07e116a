import { canManagePractices, hasPermission, listCheckInsSince, type CheckIn } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { formatDay } from "../../format/dates";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useSaveCheckIn } from "../../hooks/usePractices";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import type { PracticeProps } from "./practiceProps";
import { labelWithTitle } from "./practiceText";

function CheckInRow({ child, practice, checkIn }: PracticeProps & { checkIn: CheckIn }): ReactNode {
  const { membership, timeZone } = child;
  const { outcome, occurredAt, authorId, authorName, comment } = checkIn;
  const saveCheckIn = useSaveCheckIn(child, practice);
  const summary = [t(`practices.outcomes.${outcome}`), formatDay(occurredAt, timeZone), authorName].join(
    " · ",
  );
  const removal = useConfirmedAction(
    {
      title: t("practices.remove.title"),
      message: t("practices.remove.message"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    },
    () => saveCheckIn(checkIn, { isDeleted: true }),
  );

  return (
    <Row>
      <Column fill gap="none">
        <AppText variant="small" tone="neutral">
          {summary}
        </AppText>
        {comment ? <AppText>{comment}</AppText> : null}
        <ErrorNotice message={removal.errorMessage} />
      </Column>
      {hasPermission(membership, authorId === membership.userId ? "logSession" : "manageCircle") && (
        <IconButton
          label={t("common.labeledValue", { label: t("common.remove"), value: summary })}
          icon="close"
          tone="neutral"
          onPress={removal.submit}
        />
      )}
    </Row>
  );
}

/** The folded part of a PracticeCard. */
export function PracticeDetails(props: PracticeProps): ReactNode {
  const { child, practice, calendar } = props;
  const navigation = useAppNavigation();
  const checkIns = listCheckInsSince(practice.checkIns, calendar.recentStart).reverse();

  return (
    <>
      {checkIns.length > 0 && (
        <Column gap="xs">
          <AppText variant="smallLabel">
            {t("practices.recent.title", {
              day: formatDay(calendar.recentStart.toISOString(), child.timeZone),
            })}
          </AppText>
          {checkIns.map((checkIn) => (
            <CheckInRow key={checkIn.id} {...props} checkIn={checkIn} />
          ))}
        </Column>
      )}
      <Row>
        <Column fill>
          <AppText variant="small" tone="neutral">
            {t("practices.addedBy", { name: practice.authorName })}
          </AppText>
        </Column>
        {canManagePractices(child.membership) && (
          <ActionButton
            label={t("common.edit")}
            accessibilityLabel={labelWithTitle(t("common.edit"), practice)}
            variant="plain"
            onPress={() =>
              navigation.navigate("PracticeEditor", { childId: child.id, practiceId: practice.id })
            }
          />
        )}
      </Row>
    </>
  );
}
