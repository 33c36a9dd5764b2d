import { yupResolver } from "@hookform/resolvers/yup";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useDispatch, useSelector } from "react-redux";
import { UNITS } from "../constants/products";
import { feelTap } from "../services/feedback";
import { addMissedUse, deleteUse, editUse } from "../storage/actions/logActions";
import { selectRecords } from "../storage/selectors";
import { entryForm, entryFromForm, entrySchema } from "../utils/input/entryForm";
import { planOn } from "../utils/logs/dayTotal";
import { clockMinutesOf, logsOn } from "../utils/logs/summary";
import { clockMinutesAt } from "../utils/time/days";
import { leaveScreen } from "./navigation";
import { useOpenDays } from "./useDayLog";
import { useHeldDays } from "./useHeldDays";

/** The entry that the route names by `day` and `id`. Without an `id` it is a new one. */
export function useEntryRoute() {
  const { id } = useLocalSearchParams();
  const { today, day } = useOpenDays();
  const [stored] = useHeldDays([day]);
  const [opened, setOpened] = useState(null);
  // Kept from the first read, so that the sheet stays whole while it closes after a move or a deletion.
  if (stored && !opened) setOpened({ log: logsOn(day, stored).find((log) => log.id === id) });
  return { today, day, log: opened?.log, ready: Boolean(opened), missing: Boolean(id && opened && !opened.log) };
}

// Checks and reads the form at one instant, so a time that passed the check cannot then be in the future.
async function resolver(typed, { log }, options) {
  const context = { log, now: Date.now() };
  const { errors } = await yupResolver(entrySchema)(typed, context, options);
  return { errors, values: Object.keys(errors).length > 0 ? {} : entryFromForm(typed, context) };
}

export function useEntryForm(day, log) {
  const dispatch = useDispatch();
  const planUnit = useSelector((state) => planOn(selectRecords(state), day).unit);
  const unit = log?.unit ?? planUnit;
  const [defaultValues] = useState(() =>
    entryForm({
      day,
      minutes: log ? clockMinutesOf(log) : clockMinutesAt(Date.now()),
      quantity: log?.quantity ?? UNITS[unit].grain,
    }),
  );
  const form = useForm({ defaultValues, resolver, context: { log } });
  const { isDirty, isSubmitting, errors } = form.formState;
  const [question, setQuestion] = useState(null);

  async function finish(action) {
    const { refused } = await dispatch(action).catch(() => ({ refused: "That day could not be read. Try again." }));
    if (refused) return form.setError("root", { message: refused });
    feelTap();
    leaveScreen();
  }

  const save = form.handleSubmit((entry) => finish(log ? editUse(log, entry) : addMissedUse(entry)));

  return {
    form,
    unit,
    changed: isDirty,
    error: errors.root?.message,
    question,
    ask: setQuestion,
    save: () => !isSubmitting && save(),
    remove: () => finish(deleteUse(log)),
    close: () => (isDirty ? setQuestion("discard") : leaveScreen()),
  };
}
