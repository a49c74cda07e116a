import { killApp, launchApp, openChildHome, relaunchApp } from "../support/phoneApp";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { nativeState } from "../support/nativeState";

test("the token and the child's name are not readable outside the keychain", async () => {
  await openChildHome();
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain("cache/account"));
  const { token } = JSON.parse(nativeState.keychain.get("credentials"));

  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

  expect(storedText).not.toContain(token);
  expect(storedText).not.toContain("Robin");
});

test("a launch with a locked keychain does not end the stored sign-in", async () => {
  await openChildHome();
  await killApp();
  nativeState.isKeychainLocked = true;
  launchApp();
  await screen.findByText("Sign in");

  nativeState.isKeychainLocked = false;
  await relaunchApp();

  expect(await screen.findByText("Account")).toBeOnTheScreen();
});

test("a reinstalled app is signed out, although the iOS keychain survives", async () => {
  await openChildHome();
  await killApp();
  await AsyncStorage.clear();

  launchApp();

  expect(await screen.findByText("Sign in")).toBeOnTheScreen();
});
