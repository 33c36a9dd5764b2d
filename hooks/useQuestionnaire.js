import { yupResolver } from "@hookform/resolvers/yup";
import { router, useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useDispatch, useStore } from "react-redux";
import { announce } from "../services/feedback";
import { localCurrency } from "../services/localCurrency";
import { finishQuestionnaire } from "../storage/actions/planActions";
import { selectOnboarded, selectProfile } from "../storage/selectors";
import { draftChanged } from "../storage/slices/deviceSlice";
import { answersFromForm, answersSchema, blankAnswersForm, formFromAnswers } from "../utils/input/answersForm";
import { usePhoneBack } from "./usePhoneBack";

function startingPoint(state) {
  const profile = selectProfile(state);
  const form = profile ? formFromAnswers(profile) : blankAnswersForm(localCurrency());
  return { page: state.device.draft?.page ?? 0, form: { ...form, ...state.device.draft?.form } };
}

/** Walks through `questions`, each of which names the form `fields` that it asks for. Every change is stored. */
export function useQuestionnaire(questions) {
  const store = useStore();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [start] = useState(() => startingPoint(store.getState()));
  const [page, setPage] = useState(questions[start.page] ? start.page : 0);
  const form = useForm({ defaultValues: start.form, resolver: yupResolver(answersSchema) });
  const { subscribe, getValues, trigger, getFieldState } = form;
  const { fields, title } = questions[page];

  useEffect(() => {
    const keep = () => dispatch(draftChanged({ page, form: JSON.parse(JSON.stringify(getValues())) }));
    keep();
    return subscribe({
      formState: { values: true },
      callback({ name }) {
        if (!name) return;
        keep();
        // An error goes as soon as it is put right, but none appears in the middle of typing.
        const shown = fields.filter((field) => getFieldState(field).error);
        if (shown.length > 0) trigger(shown);
      },
    });
  }, [page, fields, dispatch, subscribe, getValues, trigger, getFieldState]);

  // A screen reader stays on Next while the question changes above it.
  useEffect(() => announce(`Question ${page + 1}. ${title}`), [page, title]);

  usePhoneBack(back, page > 0);
  // The iOS swipe would leave the whole questionnaire rather than go back one question.
  useEffect(() => navigation.setOptions({ gestureEnabled: page === 0 }), [navigation, page]);

  async function next() {
    if (!(await trigger(fields))) return;
    if (page < questions.length - 1) return setPage(page + 1);
    if (!(await trigger()))
      return setPage(questions.findIndex((question) => question.fields.some((field) => getFieldState(field).error)));
    dispatch(finishQuestionnaire(answersFromForm(getValues())));
    router.replace("/results");
  }

  function back() {
    if (page > 0) setPage(page - 1);
    else router.dismissTo(selectOnboarded(store.getState()) ? "/results" : "/welcome");
  }

  return { form, page, next, back };
}
