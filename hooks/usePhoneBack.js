import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Takes over Android's Back while `wanted`, but never from a screen that has opened on top of this one. */
export function usePhoneBack(onBack, wanted = true) {
  const back = useEffectEvent(onBack);
  const active = useIsFocused() && wanted;
  useEffect(() => {
    if (!active) return undefined;
    const presses = BackHandler.addEventListener("hardwareBackPress", () => {
      back();
      return true;
    });
    return () => presses.remove();
  }, [active]);
}
