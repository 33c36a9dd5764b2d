import { AppState } from "react-native";
import { judgeWindows, readTheClock } from "../storage/actions/planActions";
import { refreshEntitlement } from "./billing/subscription";

const TICK_MS = 10000;

/** Brings the subscription, the day and the plan up to the clock. */
export async function catchUp({ store, billing }) {
  await store.dispatch(refreshEntitlement(billing));
  store.dispatch(readTheClock());
  await store.dispatch(judgeWindows());
}

/** Catches up while the app is open and on each return, and writes what is waiting when it leaves the screen. */
export function keepTime(services) {
  const timer = setInterval(() => catchUp(services), TICK_MS);
  const visibility = AppState.addEventListener("change", (state) =>
    state === "active" ? catchUp(services) : services.flush(),
  );
  return () => {
    clearInterval(timer);
    visibility.remove();
  };
}
