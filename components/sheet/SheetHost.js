import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { FieldInputContext } from "../../context/fieldInput";

export function SheetHost({ onClose, children }) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <FieldInputContext value={BottomSheetTextInput}>{children}</FieldInputContext>
    </View>
  );
}
