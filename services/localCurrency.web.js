import { currencyOfRegion } from "../constants/currencies";

/** Browsers give a language and no currency. "ja" alone still implies Japan. */
export const localCurrency = () => currencyOfRegion(new Intl.Locale(navigator.language).maximize().region);
