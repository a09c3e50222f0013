import { addPolicy, createAccount } from "./support/accounts";
import { askQuestion } from "./support/ask";
import { expect, openApp, test } from "./support/fixtures";

/** As printed on page 1 of the travel sample. */
const EXCESS_LINE = "£75 per person, per claim";

test("acceptance check 5: an answer quotes text that is on the cited page", async ({ page }) => {
  const account = await createAccount();
  await addPolicy(account, "travel");
  await openApp(page, account, "/ask");

  await askQuestion(page, "What's my excess?");
  await expect(page.getByText(new RegExp(`“.*${EXCESS_LINE}`))).toBeVisible();
  await page.getByRole("button", { name: "Verify in document" }).first().click();

  await expect(page.getByText("Page 1 of 3")).toBeVisible();
  await expect(page.frameLocator("iframe").locator("mark").first()).toBeInViewport();
});

test("acceptance check 6: a subject that the policy lacks gets no quote", async ({ page }) => {
  const account = await createAccount();
  await addPolicy(account, "travel");
  await openApp(page, account, "/ask");

  await askQuestion(page, "Is my boiler covered if it breaks down?");

  await expect(page.getByText("I couldn't find this in your documents")).toBeVisible();
  await expect(page.getByRole("button", { name: "Verify in document" })).toHaveCount(0);
});

test("Ask about this policy opens Ask with that policy as the scope", async ({ page }) => {
  const account = await createAccount("premium");
  await addPolicy(account, "travel");
  const { name } = await addPolicy(account, "pet");
  await openApp(page, account);

  await page.getByRole("button", { name }).click();
  await page.getByRole("button", { name: "Ask about this policy" }).click();

  await expect(page.getByRole("radio", { name })).toBeChecked();
});

test("a new question comes into view below a long history", async ({ page }) => {
  const account = await createAccount("premium");
  await addPolicy(account, "travel");
  for (let count = 0; count < 25; count++) {
    await account.api.post("/questions", { data: { text: "What's my excess?" } });
  }
  await openApp(page, account, "/ask");

  await askQuestion(page, "Is my lost passport covered?");
  await expect(page.getByLabel("Finding the answer")).toBeHidden();

  await expect(page.getByText("Is my lost passport covered?")).toBeInViewport();
});

test("a defined term leads to the page that defines it", async ({ page }) => {
  const account = await createAccount();
  await addPolicy(account, "travel");
  await openApp(page, account, "/ask");
  await askQuestion(page, "My bag was stolen. Am I covered?");

  await page.getByRole("link", { name: "baggage" }).first().click();
  await page.getByRole("dialog").getByRole("button", { name: "Verify in document" }).click();

  await expect(page.getByText("Page 3 of 3")).toBeVisible();
});
