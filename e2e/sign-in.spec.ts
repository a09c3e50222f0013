import type { Page } from "@playwright/test";

import { createAccount, createEmailAddress, readMail } from "./support/accounts";
import { expect, openApp, test } from "./support/fixtures";
import { failRequests } from "./support/network";
import { API_URL } from "./support/servers";
import { requestSignInMail, signInWithCode } from "./support/sign-in";

function getPoliciesTab(page: Page) {
  return page.getByRole("tab", { name: "Policies", selected: true });
}

test("acceptance check 1: a new account starts with no policies and an Add button", async ({
  page,
}) => {
  await page.goto("/");

  await signInWithCode(page, createEmailAddress());

  await expect(page.getByRole("heading", { name: "No policies yet" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Add a policy" })).toBeVisible();
});

test("the link in the mail signs in", async ({ page }) => {
  const email = createEmailAddress();
  await page.goto("/");
  await requestSignInMail(page, email);
  const mailLines = (await readMail(email)).split("\n");
  // The link has this computer's network address, for phones. Tests stay on localhost.
  const mailLink = new URL(mailLines.find((line) => line.startsWith("http")));
  await page.goto(`${API_URL}${mailLink.pathname}${mailLink.search}`);
  const appLink = await page.getByRole("link").getAttribute("href");

  await page.goto(appLink.replace("coverlight://", "/"));

  await expect(getPoliciesTab(page)).toBeVisible();
});

test("a wrong code is refused", async ({ page }) => {
  await page.goto("/");
  await requestSignInMail(page, createEmailAddress());

  await page.getByLabel("8-digit code").fill("00000000");

  await expect(page.getByRole("alert")).toContainText("Code invalid or expired");
});

test("an unreachable server shows a banner and keeps the form", async ({ page }) => {
  await failRequests(page);
  await page.goto("/");

  await requestSignInMail(page, "sam@example.com");

  await expect(page.getByRole("alert")).toContainText("We can't reach Coverlight");
  await expect(page.getByLabel("Email address")).toHaveValue("sam@example.com");
});

test("the session survives a restart", async ({ page }) => {
  await page.goto("/");
  await signInWithCode(page, createEmailAddress());
  await getPoliciesTab(page).waitFor();

  await page.reload();

  await expect(getPoliciesTab(page)).toBeVisible();
});

test("an expired access token is refreshed without a sign-in", async ({ page }) => {
  const account = await createAccount();
  account.tokens.accessToken = "expired";

  await openApp(page, account);

  await expect(page.getByRole("heading", { name: "No policies yet" })).toBeVisible();
});

test("a revoked session returns to Welcome, which says why", async ({ page }) => {
  const account = await createAccount();
  await account.api.post("/auth/sign-out", { data: { refreshToken: account.tokens.refreshToken } });
  account.tokens.accessToken = "expired";

  await openApp(page, account);

  await expect(page.getByText("You've been signed out")).toBeVisible();
});
