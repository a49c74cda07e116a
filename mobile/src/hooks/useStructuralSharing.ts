import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

/** Returns `value` with each part that equals the previous render's replaced by that part, so that `memo` can skip it. */
export function useStructuralSharing<Value>(value: Value): Value {
  const previousValue = useRef(value);
  const sharedValue = replaceEqualDeep(previousValue.current, value);
  useEffect(() => {
    previousValue.current = sharedValue;
  });
  return sharedValue;
}
