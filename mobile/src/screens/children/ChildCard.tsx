import type { Child } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { UnreadBadge } from "../../components/UnreadBadge";
import { ChildAvatar } from "../../features/files/ChildPhoto";
import { NextVisitLine } from "../../features/schedule/NextVisitLine";
import { DraftTag } from "../../features/sessions/DraftTag";
import { describeFamily } from "../../format/childNames";
import { formatDay } from "../../format/dates";
import { useLastSessionAt } from "../../hooks/useLastSessionAt";
import { t } from "../../i18n";

interface ChildCardProps {
  child: Child;
  unreadCount?: number;
  onPress(): void;
}

export function ChildCard({ child, unreadCount = 0, onPress }: ChildCardProps): ReactNode {
  const lastSessionAt = useLastSessionAt(child);
  return (
    <Panel onPress={onPress}>
      <Row gap="md">
        <ChildAvatar child={child} size={52} />
        <Column fill gap="none">
          <AppText variant="subheading">{child.firstName}</AppText>
          {child.membership.role !== "owner" && (
            <AppText variant="small" tone="neutral">
              {describeFamily(child.ownerName)}
            </AppText>
          )}
          <AppText variant="small" tone="neutral">
            {lastSessionAt
              ? t("children.lastSession", { day: formatDay(lastSessionAt, child.timeZone) })
              : t("children.noSessions")}
          </AppText>
          <NextVisitLine childId={child.id} />
          <DraftTag childId={child.id} />
        </Column>
        <UnreadBadge count={unreadCount} />
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Panel>
  );
}
