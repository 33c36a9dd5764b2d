import { yupResolver } from "@hookform/resolvers/yup";
import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useDispatch, useSelector, useStore } from "react-redux";
import { changeSettings, standingOf } from "../storage/actions/settingsActions";
import { selectRecords, selectShownTimeline, selectTimeline, selectToday, selectUnlocked } from "../storage/selectors";
import { changesIn, figuresToSwap, formFromSettings, settingsSchema } from "../utils/input/settingsForm";
import { needsNewPlan, quitDateAfter } from "../utils/plan/replan";
import { leaveScreen } from "./navigation";
import { useAskForAlerts } from "./useAlerts";

const GIVES_FIGURES_MEANING = ["productType", "vapeUnit", "currency"];
const SHAPES_ALERTS = ["riskyHours", "alertLeadMin", "debriefTime"];

/** Holds back leaving while there are unsaved changes. The router does not report a browser's own Back button. */
function useLeavingQuestion(unsaved) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState(null);
  usePreventRemove(unsaved, ({ data }) => setHeldBack(data.action));
  return heldBack && { leave: () => navigation.dispatch(heldBack), stay: () => setHeldBack(null) };
}

/** The form behind every settings row. It holds all of the settings, and saves those that were changed. */
export function useSettingForm() {
  const store = useStore();
  const dispatch = useDispatch();
  const askForAlerts = useAskForAlerts();
  const quitDate = useSelector((state) => selectShownTimeline(state)?.quitDate);
  const unlocked = useSelector(selectUnlocked);
  const [settings] = useState(() => standingOf(store.getState()).settings);
  const [opened] = useState(() => formFromSettings(settings));
  const standing = {
    settings,
    timeline: useSelector(selectTimeline),
    records: useSelector(selectRecords),
    today: useSelector(selectToday),
  };
  const [saved, setSaved] = useState(false);
  const form = useForm({ defaultValues: opened, resolver: yupResolver(settingsSchema) });
  const { control, subscribe, setValue, formState } = form;
  const typed = useWatch({ control });
  const leaving = useLeavingQuestion(formState.isDirty && !saved);

  useEffect(
    () =>
      subscribe({
        name: GIVES_FIGURES_MEANING,
        formState: { values: true },
        callback({ name, values }) {
          if (GIVES_FIGURES_MEANING.includes(name)) figuresToSwap(values, opened).forEach((swap) => setValue(...swap));
        },
      }),
    [subscribe, setValue, opened],
  );

  useEffect(() => {
    if (saved) leaveScreen();
  }, [saved]);

  const changes = settingsSchema.isValidSync(typed) ? changesIn(typed, opened) : {};
  const startsPlan = Boolean(standing.timeline) && needsNewPlan(changes);
  const newQuitDate = quitDateAfter(standing, changes);

  const save = form.handleSubmit((valid) => {
    const made = changesIn(valid, opened);
    if (!saved && Object.keys(made).length > 0 && !dispatch(changeSettings(made))) return router.push("/paywall");
    if (SHAPES_ALERTS.some((field) => field in made)) askForAlerts();
    setSaved(true);
  });

  return {
    form,
    leaving,
    save,
    startsPlan,
    needsRenewal: startsPlan && !unlocked,
    replan: startsPlan || changes.pace || newQuitDate !== quitDate ? { from: quitDate, to: newQuitDate } : null,
  };
}
