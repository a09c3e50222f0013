import { addPolicy, createAccount } from "../support/accounts";
import { askQuestion } from "../support/ask";
import { captureScreen } from "../support/capture";
import { expect, openApp, test } from "../support/fixtures";
import { failRequests, stallRequests } from "../support/network";

test("ask", async ({ page, context }) => {
  const account = await createAccount();
  const { id } = await addPolicy(account, "travel");
  await openApp(page, account, `/ask?policyId=${id}`);
  await expect(page.getByText("Try asking")).toBeVisible();
  await captureScreen(page, "ask-empty");

  await askQuestion(page, "My bag was stolen at the airport. Am I covered?");
  await expect(page.getByText("Verify in document").first()).toBeVisible();
  await captureScreen(page, "ask");

  await page.getByRole("link", { name: "baggage" }).first().click();
  await captureScreen(page, "ask-definition");
  await page.getByRole("button", { name: "Close", exact: true }).click();

  await context.setOffline(true);
  await captureScreen(page, "ask-offline");
});

test("ask without an answer", async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, "/ask");
  await expect(page.getByText("Nothing to ask about yet")).toBeVisible();
  await captureScreen(page, "ask-no-policy");

  await addPolicy(account, "travel");
  await page.reload();
  await expect(page.getByText("Try asking")).toBeVisible();
  await askQuestion(page, "Is my boiler covered if it breaks down?");
  await expect(page.getByText("I couldn't find this")).toBeVisible();
  await captureScreen(page, "ask-not-found");

  await failRequests(page, "/questions");
  await askQuestion(page, "What's my excess?");
  await captureScreen(page, "ask-failed");

  await stallRequests(page, "/questions");
  await page.getByRole("button", { name: "Retry" }).click();
  await captureScreen(page, "ask-pending");
});

test("ask at the limit", async ({ page }) => {
  const account = await createAccount();
  await addPolicy(account, "travel");
  for (let count = 0; count < 10; count++) {
    await account.api.post("/questions", { data: { text: "What's my excess?" } });
  }
  await openApp(page, account, "/ask");
  await expect(page.getByText("0 of 10 left this month")).toBeVisible();
  await captureScreen(page, "ask-limit");
});
