import { createContext } from "react";
import { TextInput } from "react-native";

/** The input that text boxes draw. A sheet swaps in its own, which lifts it clear of the keyboard. */
export const FieldInputContext = createContext(TextInput);
