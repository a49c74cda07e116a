import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator, type NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { Button } from "react-native";

type Routes = { First: undefined; Second: undefined };

const Stack = createNativeStackNavigator<Routes>();

function OneButtonScreen({ navigation, route }: NativeStackScreenProps<Routes>): ReactNode {
  const switchScreen = (): void => (route.name === "First" ? navigation.push("Second") : navigation.goBack());
  return <Button title={route.name} onPress={switchScreen} />;
}

/** The least that opening a screen can cost with the app's navigator. The benchmark gives each screen as a multiple. */
export function ReferenceApp(): ReactNode {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="First" component={OneButtonScreen} />
        <Stack.Screen name="Second" component={OneButtonScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
