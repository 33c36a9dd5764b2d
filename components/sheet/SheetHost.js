import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { StyleSheet, View } from "react-native";
import { FieldInputContext } from "../../context/fieldInput";
import { usePhoneBack } from "../../hooks/usePhoneBack";

export function SheetHost({ onClose, children }) {
  usePhoneBack(onClose);
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <FieldInputContext value={BottomSheetTextInput}>{children}</FieldInputContext>
    </View>
  );
}
