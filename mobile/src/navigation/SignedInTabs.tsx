import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { renderInErrorBoundary } from "../components/ErrorBoundary";
import { Icon } from "../components/Icon";
import { formatUnreadCount } from "../components/UnreadBadge";
import { OpenedItemMarker } from "../features/activity/OpenedItemMarker";
import { useUnreadCounts } from "../hooks/useActivity";
import { useChildren } from "../hooks/useChildren";
import { useIsOrgAdmin } from "../hooks/useOrgs";
import { ReminderScheduler } from "../notifications/ReminderScheduler";
import { FONT_FAMILIES, SIZES, usePalette, type IconName } from "../theme";
import { AccountStack } from "./AccountStack";
import { ChildrenStack } from "./ChildrenStack";
import { isFormRoute } from "./formRoutes";
import { OrgStack } from "./OrgStack";
import type { TabRoutes } from "./routes";

const LABEL_LINE_HEIGHT = 16;

const Tabs = createBottomTabNavigator<TabRoutes>();

function buildTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    // The default on iOS adds English words.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? activeIcon : inactiveIcon} color={color} size={24} />
    ),
  };
}

/** It holds every screen of a child too, so that going back from an item returns to Today. */
function TodayStack(): ReactNode {
  return <ChildrenStack initialRouteName="Today" />;
}

function useUnreadOptions(): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const palette = usePalette();
  const getUnreadCounts = useUnreadCounts();
  const count = sumBy(useChildren().data?.children ?? [], (child) => getUnreadCounts(child).unreadCount);
  if (count === 0) return {};
  const unread = formatUnreadCount(count);
  return {
    // A dot. The children's cards have the numbers.
    tabBarBadge: "",
    tabBarBadgeStyle: { backgroundColor: palette.tones.accent.solid, minWidth: 10, height: 10, top: 0 },
    tabBarAccessibilityLabel: t("navigation.todayWithUnread", { unread }),
  };
}

export function SignedInTabs(): ReactNode {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isOrgAdmin = useIsOrgAdmin();
  const unreadOptions = useUnreadOptions();
  // iOS does not scale tab labels; it magnifies them on a long press.
  const { fontScale } = useWindowDimensions();
  const extraLabelHeight = Platform.OS === "ios" ? 0 : LABEL_LINE_HEIGHT * (fontScale - 1);
  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarInactiveTintColor: palette.tones.neutral.solid,
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: {
      fontFamily: FONT_FAMILIES.semiBold,
      fontWeight: "normal",
      fontSize: 12,
      lineHeight: LABEL_LINE_HEIGHT,
      // Uses the tab's padding, so that "Organisation" fits on a narrow phone.
      marginHorizontal: -4,
      maxWidth: "120%",
    },
  };
  const height = SIZES.largeControl + extraLabelHeight + insets.bottom;

  return (
    <>
      <Tabs.Navigator
        layout={({ state, children }) => (
          <>
            {children}
            <OpenedItemMarker state={state} />
          </>
        )}
        screenLayout={renderInErrorBoundary}
        screenOptions={({ route }) => ({
          ...screenOptions,
          tabBarStyle: isFormRoute(getFocusedRouteNameFromRoute(route)) ? { display: "none" } : { height },
        })}
      >
        <Tabs.Screen
          name="ChildrenTab"
          component={ChildrenStack}
          options={buildTabOptions(t("navigation.children"), "people", "people-outline")}
        />
        <Tabs.Screen
          name="TodayTab"
          component={TodayStack}
          options={{ ...buildTabOptions(t("navigation.today"), "sunny", "sunny-outline"), ...unreadOptions }}
        />
        {isOrgAdmin && (
          <Tabs.Screen
            name="OrgTab"
            component={OrgStack}
            options={buildTabOptions(t("navigation.organisation"), "business", "business-outline")}
          />
        )}
        <Tabs.Screen
          name="AccountTab"
          component={AccountStack}
          options={buildTabOptions(t("navigation.account"), "person-circle", "person-circle-outline")}
        />
      </Tabs.Navigator>
      {/* Scheduled notifications hold translated text. */}
      <ReminderScheduler key={i18n.language} />
    </>
  );
}
