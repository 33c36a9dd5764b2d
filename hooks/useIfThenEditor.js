import { yupResolver } from "@hookform/resolvers/yup";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { object } from "yup";
import { textField } from "../utils/input/fields";
import { IF_THEN_LENGTH } from "../utils/records/preparationTypes";

const resolver = yupResolver(object({ text: textField(IF_THEN_LENGTH, "A plan") }));

/** Edits one if-then plan at a time. Whatever would drop typed text goes through `leaveThen`, which asks first. */
export function useIfThenEditor(store) {
  const form = useForm({ defaultValues: { text: "" }, resolver, mode: "onChange" });
  const [editing, setEditing] = useState(null);
  const [waiting, setWaiting] = useState(null);
  const { isDirty } = form.formState;

  function stop() {
    form.reset({ text: "" });
    setEditing(null);
    setWaiting(null);
  }

  function leaveThen(proceed) {
    const leave = () => {
      stop();
      proceed();
    };
    if (!isDirty) return leave();
    // The question is at the foot of the sheet, where the keyboard would cover it.
    Keyboard.dismiss();
    setWaiting({ leave });
  }

  return {
    control: form.control,
    editingKey: editing?.key,
    unsaved: isDirty,
    question: waiting && { onYes: waiting.leave, onNo: () => setWaiting(null) },
    leaveThen,
    choose: (plan, text) => store(plan.block, text),
    edit: (plan) =>
      leaveThen(() => {
        form.reset({ text: plan.text ?? "" });
        setEditing(plan);
      }),
    cancel: stop,
    save: form.handleSubmit(({ text }) => {
      if (text.trim() !== (editing.text ?? "")) store(editing.block, text);
      stop();
    }),
  };
}
