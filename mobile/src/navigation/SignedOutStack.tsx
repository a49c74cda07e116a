import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { EmailLinkScreen } from "../screens/auth/EmailLinkScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { SignUpScreen } from "../screens/auth/SignUpScreen";
import type { AppRoutes } from "./routes";
import { renderScreenLayout } from "./ScreenLayout";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<AppRoutes>();

export function SignedOutStack(): ReactNode {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={useStackOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="EmailLink" component={EmailLinkScreen} />
    </Stack.Navigator>
  );
}
