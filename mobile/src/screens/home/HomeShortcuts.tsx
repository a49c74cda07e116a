import type { ReactNode } from "react";
import { ShortcutGrid } from "../../components/Tiles";
import { useUnreadCounts } from "../../hooks/useActivity";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

const SHORTCUTS = [
  { route: "Goals", label: "home.shortcuts.goals", icon: "flag-outline", tone: "orange" },
  { route: "Sessions", label: "home.shortcuts.sessions", icon: "document-text-outline", tone: "blue" },
  { route: "Progress", label: "home.shortcuts.progress", icon: "trending-up-outline", tone: "teal" },
  { route: "Board", label: "home.shortcuts.board", icon: "chatbubbles-outline", tone: "violet" },
  { route: "Circle", label: "home.shortcuts.circle", icon: "people-outline", tone: "pink" },
] as const;

/** Reads the unread count itself, so that sending a seen mark does not render all of Child Home. */
export function HomeShortcuts(): ReactNode {
  const child = useCurrentChild();
  const navigation = useAppNavigation();
  const { unreadPostCount } = useUnreadCounts()(child);
  const shortcuts = SHORTCUTS.map(({ route, label, ...tile }) => ({
    ...tile,
    label: t(label),
    unreadCount: route === "Board" ? unreadPostCount : 0,
    onPress: (): void => navigation.navigate(route, { childId: child.id }),
  }));
  return <ShortcutGrid shortcuts={shortcuts} />;
}
