import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Whether the system asks for reduced motion. */
export function useLessMotion() {
  const [less, setLess] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setLess);
    const changes = AccessibilityInfo.addEventListener("reduceMotionChanged", setLess);
    return () => changes.remove();
  }, []);
  return less;
}
