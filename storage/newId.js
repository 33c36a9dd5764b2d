import { getRandomValues } from "expo-crypto";
import { timeOrderedId } from "../utils/records/ids";

export const newId = () => timeOrderedId(Date.now(), getRandomValues(new Uint8Array(16)));
