import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { Platform } from "react-native";
import { useAccount } from "../auth/AccountProvider";
import { useDevice } from "../device/DeviceContext";
import { useIsOnline } from "../hooks/useIsOnline";

const DEVICE_ID_KEY = "deviceId";

/** Registers this device with the server's push sender. A failure is retried at the next launch or reconnection. */
export function useDeviceRegistration(isEnabled: boolean): void {
  const { secrets, crypto } = useDevice();
  const { client } = useAccount();
  const isOnline = useIsOnline();
  const { mutate: registerDevice } = useMutation({
    async mutationFn() {
      const deviceId = (await secrets.getItem(DEVICE_ID_KEY)) ?? crypto.generateUuid();
      await secrets.setItem(DEVICE_ID_KEY, deviceId);
      await client.callEndpoint("registerDevice", { body: { deviceId, platform: Platform.OS } });
    },
  });

  useEffect(() => {
    if (isEnabled && isOnline) registerDevice();
  }, [isEnabled, isOnline, registerDevice]);
}
