import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Platform, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { renderInErrorBoundary } from "../components/ErrorBoundary";
import { Icon } from "../components/Icon";
import { useIsOrgAdmin } from "../hooks/useOrgs";
import { ReminderScheduler } from "../notifications/ReminderScheduler";
import { RemindersScreen } from "../screens/reminders/RemindersScreen";
import { FONT_FAMILIES, SIZES, usePalette, type IconName } from "../theme";
import { AccountStack } from "./AccountStack";
import { ChildrenStack } from "./ChildrenStack";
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
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? activeIcon : inactiveIcon} color={color} size={24} />
    ),
  };
}

export function SignedInTabs(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isOrgAdmin = useIsOrgAdmin();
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
    tabBarStyle: { height: SIZES.largeControl + extraLabelHeight + insets.bottom },
  };

  return (
    <>
      <Tabs.Navigator screenLayout={renderInErrorBoundary} screenOptions={screenOptions}>
        <Tabs.Screen
          name="ChildrenTab"
          component={ChildrenStack}
          options={buildTabOptions("Children", "people", "people-outline")}
        />
        <Tabs.Screen
          name="RemindersTab"
          component={RemindersScreen}
          options={buildTabOptions("Reminders", "notifications", "notifications-outline")}
        />
        {isOrgAdmin && (
          <Tabs.Screen
            name="OrgTab"
            component={OrgStack}
            options={buildTabOptions("Organisation", "business", "business-outline")}
          />
        )}
        <Tabs.Screen
          name="AccountTab"
          component={AccountStack}
          options={buildTabOptions("Account", "person-circle", "person-circle-outline")}
        />
      </Tabs.Navigator>
      <ReminderScheduler />
    </>
  );
}
