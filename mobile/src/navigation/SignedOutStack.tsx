import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmailLinkScreen } from "../screens/auth/EmailLinkScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { SignUpScreen } from "../screens/auth/SignUpScreen";
import type { AppRoutes } from "./routes";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<AppRoutes>();

export function SignedOutStack(): ReactNode {
  // There is no tab bar here to keep content clear of the home indicator.
  const contentStyle = { paddingBottom: useSafeAreaInsets().bottom };
  return (
    <Stack.Navigator screenOptions={{ ...useStackOptions(), contentStyle }}>
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="EmailLink" component={EmailLinkScreen} />
    </Stack.Navigator>
  );
}
