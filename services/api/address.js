import Constants from "expo-constants";
import { DEFAULT_API_PORT } from "../../constants/api";

/** `extra.apiUrl` in app.json or, in development, the machine that Expo served the app from. Null with neither. */
export function apiAddress() {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (extra?.apiUrl) return extra.apiUrl.replace(/\/+$/, "");
  return __DEV__ && hostUri ? `http://${new URL(`http://${hostUri}`).hostname}:${DEFAULT_API_PORT}` : null;
}
