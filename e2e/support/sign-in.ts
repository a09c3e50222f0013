import type { Page } from "@playwright/test";

import { readMail } from "./accounts";

const SIGN_IN_CODE_PATTERN = /\d{8}/;

/** Submits the form on Welcome. */
export async function requestSignInMail(page: Page, email: string) {
  await page.getByLabel("Email address").fill(email);
  await page.getByRole("button", { name: "Email me a sign-in link" }).click();
}

export async function signInWithCode(page: Page, email: string) {
  await requestSignInMail(page, email);
  const codeField = page.getByLabel("8-digit code");
  await codeField.waitFor();
  const [code] = SIGN_IN_CODE_PATTERN.exec(await readMail(email));
  await codeField.fill(code);
}
