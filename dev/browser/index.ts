import { registerRootComponent } from "expo";
import { createApp } from "../../mobile/App";
import { createBrowserDevice } from "./device";

declare global {
  /** Set by the browser tests, whose servers listen on ports that are unknown at build time. */
  var inchstonesApiUrl: string | undefined;
}

const apiUrl = globalThis.inchstonesApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:4000";

registerRootComponent(createApp(createBrowserDevice(apiUrl)));
