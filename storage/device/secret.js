import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

// A sync that starts as the app leaves the screen may find the phone locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key) => getItemAsync(key, OPTIONS);

export const writeSecret = (key, value) => setItemAsync(key, value, OPTIONS);

export const removeSecret = (key) => deleteItemAsync(key, OPTIONS);
