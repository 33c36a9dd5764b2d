import { router } from "expo-router";
import { getNetworkStateAsync } from "expo-network";
import { openBrowserAsync } from "expo-web-browser";
import { useServices } from "../context/services";
import { selectSyncProblem } from "../storage/accountSelectors";

/** A function that opens "privacy" or "terms": the server's page while it can be reached, otherwise the app's copy. */
export function useLegalPages() {
  const { store, apiUrl } = useServices();
  return async function open(name) {
    const openOwnCopy = () => router.push(`/about/${name}`);
    const online = apiUrl && !selectSyncProblem(store.getState()) && (await getNetworkStateAsync()).isConnected;
    if (online) await openBrowserAsync(`${apiUrl}/legal/${name}`).catch(openOwnCopy);
    else openOwnCopy();
  };
}
