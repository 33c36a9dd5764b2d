import { yupResolver } from "@hookform/resolvers/yup";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { useSelector, useStore } from "react-redux";
import { useServices } from "../context/services";
import { selectAccount, selectJoined } from "../storage/accountSelectors";
import { selectOnboarded, selectTimeline, selectUnlocked } from "../storage/selectors";
import { digitsOf, signInSchema } from "../utils/input/signInForm";
import { plainText } from "../utils/input/typedText";
import { leaveScreen, useFreshHome } from "./navigation";
import { useAskForAlerts } from "./useAlerts";

const stageOf = (state) => `${selectOnboarded(state)} ${selectTimeline(state)?.plan.id}`;

/** Once the account is here: back to whatever asked for sign-in, unless the account has made that screen pointless. */
function useWayOnward(forPurchase) {
  const store = useStore();
  const goHome = useFreshHome();
  const askForAlerts = useAskForAlerts();
  const focused = useIsFocused();
  const done = useSelector((state) => selectJoined(state) && !selectAccount(state).expired);
  const [stageBefore] = useState(() => stageOf(store.getState()));
  const moveOn = useEffectEvent(() => {
    const state = store.getState();
    const changed = stageOf(state) !== stageBefore;
    if (!selectOnboarded(state)) router.replace("/questionnaire");
    // After a reload the Paywall is no longer behind this screen.
    else if (forPurchase) router.dismissTo("/paywall");
    else if (!changed) leaveScreen();
    else goHome();
    if (changed && selectUnlocked(state)) askForAlerts();
  });
  useEffect(() => {
    if (done && focused) moveOn();
  }, [done, focused]);
  return done;
}

export function useSignIn() {
  const { account } = useServices();
  const params = useLocalSearchParams();
  const [forPurchase] = useState(params.for === "purchase");
  const { email, signedIn, expired, joining } = useSelector(selectAccount);
  const done = useWayOnward(forPurchase);
  const form = useForm({ defaultValues: { email: email ?? "", code: "" }, resolver: yupResolver(signInSchema) });
  const [sent, setSent] = useState(null);
  const [otherSession, setOtherSession] = useState(null);
  const [waiting, setWaiting] = useState(null);
  const [error, setError] = useState(null);

  /** A refusal of what was typed shows beside `field`. */
  async function attempt(label, work, field) {
    if (waiting) return;
    setError(null);
    setWaiting(label);
    try {
      await work();
    } catch (cause) {
      if (field && cause.status === 400) form.setError(field, { message: cause.message });
      else setError(cause.message);
    } finally {
      setWaiting(null);
    }
  }

  async function sendCode() {
    if (!(await form.trigger("email"))) return;
    const to = plainText(form.getValues("email"));
    const send = async () => {
      await account.sendCode(to);
      form.resetField("code");
      setSent({ to, again: sent !== null });
    };
    await attempt("Sending your code", send, "email");
  }

  const signIn = (route, proof, field) =>
    attempt("Signing you in", async () => setOtherSession(await account.signIn(route, proof)), field);

  async function verify() {
    if (await form.trigger("code"))
      await signIn("verify", { email: sent.to, code: digitsOf(form.getValues("code")) }, "code");
  }

  // The provider's own sheet comes first: a phone cannot show it over the waiting one.
  const signInWith = (route, ask) =>
    ask().then(
      (proof) => proof && signIn(route, proof),
      (cause) => setError(cause.message),
    );

  function changeAddress() {
    setError(null);
    setSent(null);
  }

  function decline() {
    account.decline(otherSession);
    setOtherSession(null);
    changeAddress();
  }

  async function switchAccount() {
    await attempt("Switching account", () => account.switchTo(otherSession));
    setOtherSession(null);
  }

  function step() {
    if (otherSession) return "otherAccount";
    if (done || (joining && !expired)) return "joining";
    return sent ? "code" : "email";
  }

  return {
    step: step(),
    reason: (expired && signedIn && "expired") || (forPurchase && "purchase") || (expired && "guestExpired") || "plain",
    control: form.control,
    clearError: (field) => form.clearErrors(field),
    sent,
    otherEmail: otherSession?.email,
    waiting,
    error,
    sendCode,
    verify,
    signInWith,
    changeAddress,
    decline,
    switchAccount,
  };
}
