/** Trims, lowers the case, and turns wide, Arabic and Persian digits and odd spaces into plain ones. */
export const plainText = (typed) =>
  String(typed ?? "")
    .normalize("NFKC")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, ".")
    .replace(/[\u200b-\u200f\ufeff]/g, "")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
