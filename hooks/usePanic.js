import { router, useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";
import { feelTap } from "../services/feedback";
import { saveDated } from "../storage/actions/saveRecords";
import { newId } from "../storage/newId";
import { selectProfile, selectRecords, selectTimeline } from "../storage/selectors";
import { panicMarked } from "../storage/slices/deviceSlice";
import { ifThenAt } from "../utils/guidance/ifThen";
import { roundAt, roundStart, secondsInto } from "../utils/panicRound";
import { toIso } from "../utils/time/days";

const TICK_MS = 250;

const roundFrom = (startedAt) => ({ startedAt, seconds: secondsInto(startedAt, Date.now()), stage: "breathing" });

/** `stage` goes from "breathing" to "asking", and then to the outcome. */
export function usePanic() {
  const store = useStore();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const timeline = useSelector(selectTimeline);
  const records = useSelector(selectRecords);
  const [round, setRound] = useState(() => roundFrom(roundStart(store.getState().device.panicStartedAt, Date.now())));
  const { startedAt } = round;
  const { over, ...shown } = roundAt(startedAt, round.seconds);
  const stage = round.stage === "breathing" && over ? "asking" : round.stage;

  // The mark outlasts the app being killed. Only an answer or leaving the screen clears it.
  useEffect(() => {
    dispatch(panicMarked(startedAt));
    return navigation.addListener("beforeRemove", () => dispatch(panicMarked(null)));
  }, [dispatch, navigation, startedAt]);

  useEffect(() => {
    if (stage !== "breathing") return undefined;
    const timer = setInterval(() => {
      const seconds = secondsInto(startedAt, Date.now());
      setRound((held) => (held.seconds === seconds ? held : { ...held, seconds }));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [stage, startedAt]);

  function answer(outcome) {
    dispatch(saveDated({ type: "CravingEvent", id: newId(), startedAt: toIso(startedAt), outcome }));
    dispatch(panicMarked(null));
    feelTap();
    setRound({ ...round, stage: outcome });
    if (outcome === "used") router.replace("/entry");
  }

  const hour = new Date(startedAt).getHours();
  return {
    ...shown,
    stage,
    motivation: profile?.motivation,
    ifThen: profile && timeline && ifThenAt({ timeline, profile, records, hour, orGeneral: true }),
    answer,
    finishEarly: () => setRound({ ...round, stage: "asking" }),
    goAgain: () => setRound(roundFrom(Date.now())),
  };
}
