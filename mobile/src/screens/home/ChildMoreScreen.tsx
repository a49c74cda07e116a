import { hasPermission, type MessageKey, type Permission } from "@inchstones/core";
import { CommonActions } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ItemRow } from "../../components/ItemRow";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { describeAccess } from "../../features/members/accessText";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { useAppNavigation, type ChildrenRoutes } from "../../navigation/routes";
import type { IconName, ToneName } from "../../theme";

interface Destination {
  route: keyof ChildrenRoutes;
  title: MessageKey;
  icon: IconName;
  tone?: ToneName;
  permission?: Permission;
}

const CARE_DESTINATIONS: Destination[] = [
  { route: "AboutMe", title: "aboutMe.title", icon: "happy-outline", tone: "pink" },
  { route: "Notes", title: "notes.title", icon: "star-outline", tone: "orange" },
  { route: "Schedule", title: "schedule.title", icon: "calendar-outline", tone: "teal" },
  { route: "Reviews", title: "reviews.title", icon: "document-text-outline", tone: "blue" },
  { route: "Documents", title: "files.documents.title", icon: "folder-open-outline", tone: "violet" },
];

const RECORD_DESTINATIONS: Destination[] = [
  { route: "Import", title: "imports.title", icon: "grid-outline", permission: "logSession" },
  { route: "Export", title: "home.more.export", icon: "download-outline" },
  {
    route: "AccessHistory",
    title: "home.more.accessHistory",
    icon: "eye-outline",
    permission: "manageCircle",
  },
  { route: "EditChild", title: "home.more.editDetails", icon: "create-outline", permission: "manageCircle" },
];

export function ChildMoreScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, membership } = useCurrentChild();
  const areas = useCareAreas();

  function renderRow({ route, title, icon, tone = "neutral", permission = "read" }: Destination): ReactNode {
    if (!hasPermission(membership, permission)) return null;
    return (
      <ItemRow
        key={route}
        icon={icon}
        tone={tone}
        title={t(title)}
        onPress={() => navigation.dispatch(CommonActions.navigate(route, { childId }))}
      />
    );
  }

  return (
    <Page title={t("home.more.title")}>
      <RowGroup>{CARE_DESTINATIONS.map(renderRow)}</RowGroup>
      <RowGroup>
        {RECORD_DESTINATIONS.map(renderRow)}
        {membership.role !== "owner" && (
          <ItemRow
            icon="key-outline"
            tone="neutral"
            title={t("home.more.yourAccess")}
            subtitle={describeAccess(membership.access, membership.areaScope, areas)}
            onPress={() => navigation.navigate("Circle", { childId })}
          />
        )}
      </RowGroup>
    </Page>
  );
}
