import { registerRootComponent } from "expo";
import { createApp } from "../../mobile/App";
import { createPhoneDevice } from "../../mobile/phoneDevice";

// The real device modules, but with the plain HTTP address that the release entry refuses.
registerRootComponent(createApp(createPhoneDevice(process.env.EXPO_PUBLIC_API_URL ?? "")));
