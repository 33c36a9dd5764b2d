import { DEFAULT_API_PORT } from "../../constants/api";

/** The server serves the web export itself. In development it runs beside Expo's. */
export const apiAddress = () => (__DEV__ ? `http://${location.hostname}:${DEFAULT_API_PORT}` : location.origin);
