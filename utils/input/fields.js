// Form fields keep what was typed. These check it; the readers beside this file turn it into values.
import { string } from "yup";
import { lengthOf } from "../records/checks.js";
import { readNumberWithin } from "./readNumber.js";

/** A field that is valid when `read(typed, otherFields, context)` returns no `error`. */
export const typedField = (read) =>
  string().test("readable", (typed, { createError, parent, options }) => {
    const { error } = read(typed ?? "", parent, options.context);
    // As a function, or yup would expand ${…} in what was typed.
    return error ? createError({ message: () => error }) : true;
  });

export const numberField = (bounds, name) => typedField((typed) => readNumberWithin(typed, bounds, name));

export const textField = (max, name) =>
  typedField((typed) => {
    const excess = lengthOf(typed.trim()) - max;
    return excess > 0 ? { error: `${name} can hold ${max} characters. Take out ${excess}.` } : {};
  });
