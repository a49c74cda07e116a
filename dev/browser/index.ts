import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";
import { createApp } from "../../mobile/App";
import { createBrowserDevice } from "./device";
import { ReferenceApp } from "./ReferenceApp";

declare global {
  /** Set by the browser tests, whose servers listen on ports that are unknown at build time. */
  var inchstonesApiUrl: string | undefined;
  /** Set by the benchmark. */
  var inchstonesShowsReference: boolean | undefined;
}

const apiUrl = globalThis.inchstonesApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:4000";

// On by default on a phone. It keeps keyboard focus out of the inactive tabs.
enableScreens();
registerRootComponent(
  globalThis.inchstonesShowsReference ? ReferenceApp : createApp(createBrowserDevice(apiUrl)),
);
