import { plainText } from "./typedText.js";

const LONGEST = 40;
const CURRENCY_MARK =
  /^(?:[a-z]{0,2}[$€£¥₹₩₺₽₪]|kr\.?|chf|usd|eur|gbp) ?| ?(?:[$€£¥₹₩₺₽₪円]|kr\.?|zł|kč|chf|usd|eur|gbp|[:,.]-)$/g;
const FRACTION = /^(?:(\d+) )?(\d+) ?[/⁄] ?([1-9]\d*)$/;
const THOUSANDS_OR_DECIMALS = /^([1-9]\d{0,2})[.,](\d{3})$/;
const GROUPED = /^([1-9]\d{0,2}([ '’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PLAIN = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

/** A number as a field should show it. 1.125 gains a zero, or reading it back would be ambiguous. */
export function numberAsTyped(value) {
  const typed = value.toFixed(9).replace(/\.?0+$/, "");
  return THOUSANDS_OR_DECIMALS.test(typed) ? `${typed}0` : typed;
}

function readUnsigned(text) {
  const fraction = FRACTION.exec(text);
  if (fraction) return { value: Number(fraction[1] ?? 0) + fraction[2] / fraction[3] };
  const unclear = THOUSANDS_OR_DECIMALS.exec(text);
  if (unclear) {
    const [, whole, rest] = unclear;
    const asDecimal = numberAsTyped(Number(`${whole}.${rest}`));
    return { error: `“${text}” could mean thousands or decimals. Type it again as ${whole}${rest} or ${asDecimal}.` };
  }
  const grouped = GROUPED.exec(text);
  if (grouped) return { value: Number(`${grouped[1].replace(/\D/g, "")}.${grouped[3] ?? 0}`) };
  if (PLAIN.test(text)) return { value: Number(text.replace(",", ".")) };
  return { error: "That is not a number. Use digits, such as 12 or 2.5." };
}

/** Reads a number as people type it. Returns `{ value }` or `{ error }`. */
export function readNumber(typed) {
  if (String(typed).length > LONGEST) return { error: "That is too long to be a number." };
  // The space keeps "1½" from becoming "11/2".
  const text = plainText(String(typed ?? "").replace(/[¼½¾]/, " $&")).replace(CURRENCY_MARK, "");
  if (text === "") return { error: "Enter a number." };
  const reading = readUnsigned(text.replace(/^[-−+] ?/, ""));
  return reading.value && /^[-−]/.test(text) ? { value: -reading.value } : reading;
}

/** As `readNumber`, and refuses a value outside `bounds`, naming the field. */
export function readNumberWithin(typed, { min, max }, name) {
  const reading = readNumber(typed);
  if (reading.error || (reading.value >= min && reading.value <= max)) return reading;
  return { error: `${name} must be between ${min} and ${max}.` };
}
