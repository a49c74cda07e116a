import "./support/nativeModules";
import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { subscribeToConnectivity } from "../src/device/phone/connectivity";

test("the network state is read again when the app returns to the foreground", () => {
  subscribeToConnectivity(() => {});
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  handleAppStateChange("active");

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
