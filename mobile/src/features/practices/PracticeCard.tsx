import { hasPermission } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon, IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { ErrorNotice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { Touchable } from "../../components/Touchable";
import { useIsStackedLayout } from "../../components/useIsStackedLayout";
import { useDevice } from "../../device/DeviceContext";
import { formatDate } from "../../format/dates";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { t } from "../../i18n";
import { SPACE } from "../../theme";
import { HeldFiles } from "../files/HeldFiles";
import { CheckInControls } from "./CheckInControls";
import { PracticeDetails } from "./PracticeDetails";
import type { PracticeProps } from "./practiceProps";
import { describeWeek } from "./practiceText";

/** Names the host, so that the user knows where they are going. */
function PracticeLink({ link }: { link: string }): ReactNode {
  const { openUrl } = useDevice();
  const opening = useAsyncAction(() => openUrl(link));
  return (
    <>
      <Touchable role="link" onPress={opening.submit} style={styles.link}>
        <Icon name="open-outline" tone="accent" />
        <AppText variant="label" tone="accent" style={styles.linkText}>
          {t("practices.openLink", { host: new URL(link).hostname })}
        </AppText>
      </Touchable>
      <ErrorNotice message={opening.errorMessage && t("practices.linkFailed")} />
    </>
  );
}

interface PracticeCardProps extends PracticeProps {
  childLabel?: string;
  /** Folds away the instructions, link and photos too. */
  isCompact?: boolean;
}

export function PracticeCard({ childLabel, isCompact, ...props }: PracticeCardProps): ReactNode {
  const { child, practice, calendar } = props;
  const { title, instructions, link, endedAt } = practice;
  const isStacked = useIsStackedLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const showsInstructions = isExpanded || !isCompact;
  const foldedLineCount = isStacked ? 4 : 2;
  const status = endedAt
    ? t("practices.endedOn", { date: formatDate(endedAt, child.timeZone) })
    : describeWeek(practice, calendar);
  const canCheckIn =
    !endedAt && child.membership.role !== "therapist" && hasPermission(child.membership, "logSession");

  return (
    <Panel>
      <Column gap="none">
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          <Row gap="md">
            {!isStacked && <IconTile name="home-outline" tone={endedAt ? "neutral" : "teal"} size={36} />}
            <Column fill gap="none">
              <AppText variant="label">{title}</AppText>
              <AppText variant="small" tone="neutral">
                {childLabel ? `${childLabel} · ${status}` : status}
              </AppText>
            </Column>
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
          </Row>
          {showsInstructions && instructions ? (
            <AppText numberOfLines={isExpanded ? undefined : foldedLineCount}>{instructions}</AppText>
          ) : null}
        </Touchable>
        {showsInstructions && link ? <PracticeLink link={link} /> : null}
      </Column>
      {showsInstructions && <HeldFiles type="practice" record={practice} title={title} size={88} />}
      {isExpanded && <PracticeDetails {...props} />}
      {canCheckIn && <CheckInControls {...props} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm },
  link: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  linkText: { flexShrink: 1 },
});
