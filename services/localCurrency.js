import { getLocales } from "expo-localization";
import { currencyOfRegion } from "../constants/currencies";

export function localCurrency() {
  const [{ currencyCode, regionCode }] = getLocales();
  return currencyCode ?? currencyOfRegion(regionCode);
}
