import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { useServices } from "../context/services";

/** The client ids that the server has for this platform, as `{ apple, google }`. Offline there are none. */
export function useProviders() {
  const { account } = useServices();
  const [providers, setProviders] = useState({});
  useEffect(() => {
    account.providers().then(setProviders, () => {});
  }, [account]);
  return { apple: providers.apple?.[Platform.OS], google: providers.google?.[Platform.OS] };
}
