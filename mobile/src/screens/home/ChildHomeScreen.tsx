import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ItemRow } from "../../components/ItemRow";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { ShortcutTile, TileRow } from "../../components/Tiles";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import type { ScreenProps } from "../../navigation/routes";

const SHORTCUTS = [
  { route: "Goals", label: "Goals", icon: "flag-outline", tone: "accent" },
  { route: "Sessions", label: "Sessions", icon: "document-text-outline", tone: "blue" },
  { route: "Progress", label: "Progress", icon: "trending-up-outline", tone: "teal" },
  { route: "Board", label: "Board", icon: "chatbubbles-outline", tone: "violet" },
  { route: "Circle", label: "Circle", icon: "people-outline", tone: "pink" },
  { route: "ReviewPack", label: "Review", icon: "print-outline", tone: "orange" },
] as const;

export function ChildHomeScreen({ navigation }: ScreenProps<"ChildHome">): ReactNode {
  const child = useCurrentChild();
  const params = { childId: child.id };
  const canLog = usePermission("logSession");
  const isOwner = usePermission("manageCircle");

  return (
    <Page title={child.firstName}>
      {canLog && (
        <ActionButton
          label="Log session"
          icon="add-circle-outline"
          onPress={() => navigation.navigate("LogSession", params)}
        />
      )}
      <TileRow>
        {SHORTCUTS.map(({ route, ...tile }) => (
          <ShortcutTile key={route} {...tile} onPress={() => navigation.navigate(route, params)} />
        ))}
      </TileRow>
      <Section title="The record">
        <RowGroup>
          {isOwner && (
            <ItemRow
              icon="create-outline"
              title="Edit details"
              onPress={() => navigation.navigate("EditChild", params)}
            />
          )}
          <ItemRow
            icon="download-outline"
            title="Export"
            onPress={() => navigation.navigate("Export", params)}
          />
          {isOwner && (
            <ItemRow
              icon="eye-outline"
              title="Access history"
              onPress={() => navigation.navigate("AccessHistory", params)}
            />
          )}
        </RowGroup>
      </Section>
    </Page>
  );
}
