import { hasPermission, type MessageKey, type Permission } from "@inchstones/core";
import type { ReactNode } from "react";
import { ItemRow } from "../../components/ItemRow";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { describeAccess } from "../../features/members/accessText";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { useAppNavigation, type ChildrenRoutes } from "../../navigation/routes";
import type { IconName } from "../../theme";

interface Destination {
  route: keyof ChildrenRoutes;
  title: MessageKey;
  icon: IconName;
  permission: Permission;
}

const DESTINATIONS = [
  { route: "AboutMe", title: "aboutMe.title", icon: "happy-outline", permission: "read" },
  { route: "Notes", title: "notes.title", icon: "star-outline", permission: "read" },
  { route: "Schedule", title: "schedule.title", icon: "calendar-outline", permission: "read" },
  { route: "Reviews", title: "reviews.title", icon: "document-text-outline", permission: "read" },
  { route: "Documents", title: "files.documents.title", icon: "folder-open-outline", permission: "read" },
  { route: "Import", title: "imports.title", icon: "grid-outline", permission: "logSession" },
  { route: "Export", title: "home.more.export", icon: "download-outline", permission: "read" },
  {
    route: "AccessHistory",
    title: "home.more.accessHistory",
    icon: "eye-outline",
    permission: "manageCircle",
  },
  { route: "EditChild", title: "home.more.editDetails", icon: "create-outline", permission: "manageCircle" },
] as const satisfies Destination[];

export function ChildMoreScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, membership } = useCurrentChild();
  const areas = useCareAreas();
  const destinations = DESTINATIONS.filter(({ permission }) => hasPermission(membership, permission));

  return (
    <Page title={t("home.more.title")}>
      <RowGroup>
        {destinations.map(({ route, title, icon }) => (
          <ItemRow
            key={route}
            icon={icon}
            title={t(title)}
            onPress={() => navigation.navigate(route, { childId })}
          />
        ))}
        {membership.role !== "owner" && (
          <ItemRow
            icon="key-outline"
            title={t("home.more.yourAccess")}
            subtitle={describeAccess(membership.access, membership.areaScope, areas)}
            onPress={() => navigation.navigate("Circle", { childId })}
          />
        )}
      </RowGroup>
    </Page>
  );
}
