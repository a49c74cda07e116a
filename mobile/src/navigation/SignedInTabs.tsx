import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { clamp, sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { renderInErrorBoundary } from "../components/ErrorBoundary";
import { Icon } from "../components/Icon";
import { formatUnreadCount } from "../components/UnreadBadge";
import { OpenedItemMarker } from "../features/activity/OpenedItemMarker";
import { useUnreadCounts } from "../hooks/useActivity";
import { useChildren } from "../hooks/useChildren";
import { useInterruptedPhoto } from "../hooks/useFiles";
import { useIsOrgAdmin } from "../hooks/useOrgs";
import { ReminderScheduler } from "../notifications/ReminderScheduler";
import { FONT_FAMILIES, MAX_BAR_FONT_SCALE, SIZES, usePalette, type IconName } from "../theme";
import { AccountStack } from "./AccountStack";
import { ChildrenStack } from "./ChildrenStack";
import { isFormRoute } from "./formRoutes";
import { OrgStack } from "./OrgStack";
import type { TabRoutes } from "./routes";

const LABEL_FONT_SIZE = 12;
const LABEL_LINE_HEIGHT = 16;
/** Fits the longest label at LABEL_FONT_SIZE. */
const MIN_TAB_WIDTH = 80;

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
  useInterruptedPhoto();
  const { width, fontScale } = useWindowDimensions();
  const tabWidth = width / (isOrgAdmin ? 4 : 3);
  // Labels follow the system text size only as far as they fit.
  const labelScale = clamp(Math.min(fontScale, tabWidth / MIN_TAB_WIDTH), 1, MAX_BAR_FONT_SCALE);
  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarInactiveTintColor: palette.tones.neutral.solid,
    tabBarLabelPosition: "below-icon",
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: {
      fontFamily: FONT_FAMILIES.semiBold,
      fontWeight: "normal",
      fontSize: LABEL_FONT_SIZE * labelScale,
      lineHeight: LABEL_LINE_HEIGHT * labelScale,
      // Uses the tab's padding, so that "Organisation" fits on a narrow phone.
      marginHorizontal: -4,
      maxWidth: "120%",
    },
  };
  const height = SIZES.largeControl + LABEL_LINE_HEIGHT * (labelScale - 1) + insets.bottom;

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
