import { launchApp } from "../support/phoneApp";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { Appearance, StatusBar } from "react-native";

test("a stored appearance reaches native views and the status bar", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await AsyncStorage.setItem("preferences", JSON.stringify({ appearance: "dark" }));

  launchApp();
  await screen.findByText("Sign in");

  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe("light-content");
});

test("a stored language applies before sign-in", async () => {
  await AsyncStorage.setItem("preferences", JSON.stringify({ language: "es" }));

  launchApp();

  expect(await screen.findByText("Iniciar sesión")).toBeOnTheScreen();
});
