import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { AccountScreen } from "../screens/account/AccountScreen";
import { DeleteAccountScreen } from "../screens/account/DeleteAccountScreen";
import { EditProfileScreen } from "../screens/account/EditProfileScreen";
import { PasswordScreen } from "../screens/account/PasswordScreen";
import { SettingsScreen } from "../screens/account/SettingsScreen";
import { CreateOrgScreen } from "../screens/org/CreateOrgScreen";
import { RemindersScreen } from "../screens/reminders/RemindersScreen";
import { ChangeEmailScreen } from "../screens/security/ChangeEmailScreen";
import { SecondFactorScreen } from "../screens/security/SecondFactorScreen";
import { SecurityScreen } from "../screens/security/SecurityScreen";
import { SignInsScreen } from "../screens/security/SignInsScreen";
import type { AppRoutes } from "./routes";
import { renderScreenLayout } from "./ScreenLayout";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<AppRoutes>();

export function AccountStack(): ReactNode {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={useStackOptions()}>
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Profile" component={EditProfileScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Security" component={SecurityScreen} />
      <Stack.Screen name="SignIns" component={SignInsScreen} />
      <Stack.Screen name="SecondFactor" component={SecondFactorScreen} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="CreateOrg" component={CreateOrgScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
