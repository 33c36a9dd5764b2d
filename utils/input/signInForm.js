import { object } from "yup";
import { CODE_LENGTH, EMAIL_LENGTH, EMAIL_PATTERN } from "../../constants/api.js";
import { typedField } from "./fields.js";
import { plainText } from "./typedText.js";

export const digitsOf = (typed) => plainText(typed).replace(/[ -]/g, "");

export function isEmail(typed) {
  const address = plainText(typed);
  return address.length <= EMAIL_LENGTH && EMAIL_PATTERN.test(address) && !/\p{C}/u.test(address);
}

export const isCode = (typed) => digitsOf(typed).length === CODE_LENGTH && /^\d+$/.test(digitsOf(typed));

const fieldOf = (passes, error) => typedField((typed) => (passes(typed) ? {} : { error }));

export const signInSchema = object({
  email: fieldOf(isEmail, "Enter an address such as name@example.com."),
  code: fieldOf(isCode, `Enter the ${CODE_LENGTH} digits from the email.`),
});
