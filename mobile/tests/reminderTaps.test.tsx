import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";
import { DeviceContext } from "../src/device/DeviceContext";
import type { Device } from "../src/device/types";
import { useChildren } from "../src/hooks/useChildren";
import { useReminderTaps } from "../src/notifications/useReminderTaps";

jest.mock("../src/hooks/useChildren", () => ({
  ...jest.requireActual("../src/hooks/useChildren"),
  useChildren: jest.fn(),
}));
jest.useFakeTimers();

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const EmptyScreen = () => null;

const deviceLaunchedByTap = {
  notifications: {
    subscribeToTaps(listener) {
      listener();
      return () => {};
    },
  },
} as Device;

function ChildrenStack() {
  return (
    <Stack.Navigator>
      {["Children", "ChooseChild", "LogSession"].map((name) => (
        <Stack.Screen key={name} name={name} component={EmptyScreen} />
      ))}
    </Stack.Navigator>
  );
}

function TapHandler() {
  useReminderTaps();
  return null;
}

function App() {
  return (
    <DeviceContext value={deviceLaunchedByTap}>
      <NavigationContainer ref={navigationRef}>
        <Tabs.Navigator>
          <Tabs.Screen name="ChildrenTab" component={ChildrenStack} />
        </Tabs.Navigator>
        <TapHandler />
      </NavigationContainer>
    </DeviceContext>
  );
}

function setChildren(childIds: string[] | undefined) {
  const children = childIds?.map((id) => ({ id, membership: { role: "owner", status: "active" } }));
  (useChildren as jest.Mock).mockReturnValue({ data: children && { children }, isLoading: !children });
}

function getStackRoutes() {
  return navigationRef.getRootState()?.routes[0]?.state?.routes;
}

test("a cold start by tap opens Log Session above Children", () => {
  setChildren(["first"]);
  render(<App />);
  expect(getStackRoutes()).toMatchObject([
    { name: "Children" },
    { name: "LogSession", params: { childId: "first" } },
  ]);
});

test("a cold start by tap with several children opens ChooseChild", () => {
  setChildren(["first", "second"]);
  render(<App />);
  expect(getStackRoutes()).toMatchObject([{ name: "Children" }, { name: "ChooseChild" }]);
});

test("a cold start by tap with an empty cache waits for the children", () => {
  setChildren(undefined);
  const { rerender } = render(<App />);
  setChildren(["first"]);
  rerender(<App />);
  expect(getStackRoutes()).toMatchObject([{ name: "Children" }, { name: "LogSession" }]);
});
