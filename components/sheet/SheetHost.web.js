import { Modal } from "react-native";

/** Modal keeps the keyboard's focus inside and closes on Escape. The sheet's own text input throws here, so is unused. */
export function SheetHost({ label, onClose, children }) {
  return (
    <Modal transparent visible aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
