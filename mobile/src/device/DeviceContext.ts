import { createContext } from "react";
import { useRequiredContext } from "../utils/useRequiredContext";
import type { Device } from "./types";

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, "DeviceContext");
}
