const KEYPAD_LETTERS = ["", "", "ABC", "DEF", "GHI", "JKL", "MNO", "PQRS", "TUV", "WXYZ"];

/** The national prefix in "+44 (0)20 …", which is not dialled after a country code. */
const TRUNK_PREFIX_PATTERN = /(\d)\s*\(0\)/;
const LETTER_PATTERN = /[A-Z]/g;
const UNDIALLABLE_PATTERN = /[^\d+]/g;

/** Turns a phone number as a document prints it into a `tel:` URL. */
export function buildPhoneUrl(printedNumber: string): string {
  const digits = printedNumber
    .replace(TRUNK_PREFIX_PATTERN, "$1")
    .replace(LETTER_PATTERN, (letter) =>
      String(KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter))),
    )
    .replace(UNDIALLABLE_PATTERN, "");
  return `tel:${digits}`;
}
