import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useReducedMotion } from "../components/useReducedMotion";

/** Each page draws its own header. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? "none" : "default" };
}
