import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectAccount } from "../storage/accountSelectors";
import { signInPrompted } from "../storage/slices/accountSlice";

/** Opens Sign-in once when a session ends, though never in the middle of a craving. */
export function useSignInPrompt() {
  const dispatch = useDispatch();
  const due = useSelector((state) => selectAccount(state).promptDue);
  const pathname = usePathname();
  useEffect(() => {
    if (!due || pathname === "/panic") return;
    dispatch(signInPrompted());
    if (pathname !== "/sign-in") router.push("/sign-in");
  }, [due, pathname, dispatch]);
}
