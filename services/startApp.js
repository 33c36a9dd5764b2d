import { createNotifier } from "../notifications/createNotifier";
import { keepAlerts } from "../notifications/keepAlerts";
import { auditDays } from "../storage/diary/audit";
import { openStorage } from "../storage/openStorage";
import { selectEntitlement, selectSummaries } from "../storage/selectors";
import { createAccount } from "./account/createAccount";
import { apiAddress } from "./api/address";
import { createLocalBilling } from "./billing/localBilling";
import { discardSavedFiles } from "./export/saveFile";
import { catchUp, keepTime } from "./keepTime";
import { createSync } from "./sync/createSync";
import { keepSynced } from "./sync/keepSynced";

/** Opens storage and starts the background work. Tests swap services through `overrides`. */
export async function startApp(overrides) {
  const { close, ...storage } = await openStorage();
  const { store, diary } = storage;
  const services = {
    ...storage,
    billing: createLocalBilling(() => selectEntitlement(store.getState())),
    notifier: createNotifier(),
    erase: () => storage.erase().then(discardSavedFiles),
    apiUrl: apiAddress(),
    ...overrides,
  };
  services.sync = createSync(services);
  services.account = createAccount(services);
  await catchUp(services);
  const stops = [
    keepTime(services),
    keepAlerts(services),
    keepSynced(services),
    auditDays(diary, selectSummaries(store.getState())),
    close,
  ];
  return { ...services, stop: () => stops.forEach((stop) => stop()) };
}
