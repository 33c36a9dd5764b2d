import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectAccount } from "../storage/accountSelectors";
import { signInPrompted } from "../storage/slices/accountSlice";

// Over a sheet, iOS would show Sign-in as a card that starts lower down, and the keyboard would cover its button.
const BUSY_PATHS = /^\/(panic|entry|pick-day|step\/.*)$/;

/** Opens Sign-in once when a session ends, though never in the middle of a craving or over a sheet. */
export function useSignInPrompt() {
  const dispatch = useDispatch();
  const due = useSelector((state) => selectAccount(state).promptDue);
  const pathname = usePathname();
  useEffect(() => {
    if (!due || BUSY_PATHS.test(pathname)) return;
    dispatch(signInPrompted());
    if (pathname !== "/sign-in") router.push("/sign-in");
  }, [due, pathname, dispatch]);
}
