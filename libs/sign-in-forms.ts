import { z } from "zod";

export const SIGN_IN_CODE_LENGTH = 8;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, "Enter your email address.")
    .pipe(z.email("Check the address. It should look like name@example.com.")),
});

/** Keeps the digits of typed or pasted text, so that "1234 5678" is a whole code. */
export function normalizeSignInCode(text: string): string {
  const digits = [...text].filter((character) => character >= "0" && character <= "9");
  return digits.slice(0, SIGN_IN_CODE_LENGTH).join("");
}
