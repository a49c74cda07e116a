import { registerRootComponent } from "expo";
import { createApp } from "./App";
import { requireHttpsUrl } from "./src/api/serverUrl";
import { createPhoneDevice } from "./phoneDevice";

registerRootComponent(createApp(createPhoneDevice(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL))));
