import { createAccount, createEmailAddress } from "../support/accounts";
import { captureScreen } from "../support/capture";
import { expect, openApp, test } from "../support/fixtures";
import { failRequests, stallRequests } from "../support/network";

test("welcome", async ({ page }) => {
  const sendButton = page.getByRole("button", { name: "Email me a sign-in link" });
  await page.goto("/");
  await expect(sendButton).toBeVisible();
  await captureScreen(page, "welcome");

  await page.getByLabel("Email address").fill("sam@example");
  await sendButton.click();
  await captureScreen(page, "welcome-invalid-address");

  await failRequests(page);
  await page.getByLabel("Email address").fill("sam@example.com");
  await sendButton.click();
  await expect(page.getByText("We can't reach Coverlight")).toBeVisible();
  await captureScreen(page, "welcome-error");
});

test("expired session", async ({ page }) => {
  const account = await createAccount();
  await account.api.delete("/account");
  await openApp(page, account);
  await expect(page.getByText("You've been signed out")).toBeVisible();
  await captureScreen(page, "welcome-signed-out");
});

test("enter code", async ({ page }) => {
  await page.goto(`/enter-code?email=${createEmailAddress()}`);
  await expect(page.getByLabel("8-digit code")).toBeVisible();
  await captureScreen(page, "enter-code");

  await page.getByLabel("8-digit code").fill("40271958");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "enter-code-refused");
});

test("sign-in link", async ({ page }) => {
  await page.goto("/sign-in?token=expired");
  await expect(page.getByRole("button", { name: "Get a new link" })).toBeVisible();
  await captureScreen(page, "sign-in-link-expired");

  await stallRequests(page, "/auth/**");
  await page.reload();
  await expect(page.getByText("Signing you in")).toBeVisible();
  await captureScreen(page, "sign-in-link-pending");

  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "sign-in-link-timeout");
});

test("unknown link", async ({ page }) => {
  await page.goto("/no-such-screen");
  await expect(page.getByRole("button", { name: "Back to Coverlight" })).toBeVisible();
  await captureScreen(page, "not-found");
});
