import "./support/nativeModules";
import { waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { subscribeToConnectivity } from "../src/device/phone/connectivity";
import { nativeState } from "./support/nativeState";

test("NetInfo polls no host when the system does not know whether the internet is reachable", async () => {
  nativeState.connection = { type: "wifi", isConnected: true };
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("Unexpected request"));
  const listener = jest.fn();

  subscribeToConnectivity(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(true));
  expect(fetchSpy).not.toHaveBeenCalled();
});

test("the network state is read again when the app returns to the foreground", async () => {
  const listener = jest.fn();
  subscribeToConnectivity(listener);
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  nativeState.connection = { type: "none", isConnected: false };

  handleAppStateChange("active");

  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(false));
});
