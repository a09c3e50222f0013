import { addPolicy, createAccount, createEmailAddress } from "../support/accounts";
import { captureScreen } from "../support/capture";
import { captureFallbacks } from "../support/fallbacks";
import { expect, openApp, test } from "../support/fixtures";
import { addMember } from "../support/household";

test("household of an owner and a member", async ({ page, context }) => {
  const owner = await createAccount("premium");
  await addPolicy(owner, "contents");
  await addPolicy(owner, "travel");
  const phone = await addPolicy(owner, "phone");
  const member = await addMember(owner, `alexandra.fitzwilliam.${createEmailAddress()}`);
  await owner.api.patch(`/policies/${phone.id}`, {
    data: { isShared: false, name: "Phone, tablet and laptop cover for the whole family, abroad" },
  });
  await openApp(page, owner, "/household");
  await expect(page.getByText(member.email)).toBeVisible();
  await captureScreen(page, "household-no-invite");

  await page.getByRole("button", { name: "Create an invite" }).click();
  await expect(page.getByText("Works once")).toBeVisible();
  await captureScreen(page, "household");

  await context.setOffline(true);
  await captureScreen(page, "household-offline");
  await context.setOffline(false);

  await page.getByRole("button", { name: "End household" }).click();
  await captureScreen(page, "household-end");

  await openApp(page, member, "/household");
  await expect(page.getByText("Shared with you")).toBeVisible();
  await captureScreen(page, "household-member");

  await openApp(page, await createAccount("free", owner.email), "/household");
  await expect(page.getByText("read-only")).toBeVisible();
  await captureScreen(page, "household-read-only-owner");

  await openApp(page, member, "/join?code=K7QM4XRD");
  await expect(page.getByText("already in a household")).toBeVisible();
  await captureScreen(page, "join-in-household");

  await page.getByRole("button", { name: "See your household" }).click();
  await expect(page.getByText("read-only")).toBeVisible();
  await captureScreen(page, "household-read-only-member");
});

test("no household, and joining one", async ({ page }) => {
  await openApp(page, await createAccount("premium"), "/household");
  await expect(page.getByText("Create an invite")).toBeVisible();
  await captureScreen(page, "household-empty");

  const account = await createAccount();
  await openApp(page, account, "/household");
  await expect(page.getByText("Invite with Premium")).toBeVisible();
  await captureScreen(page, "household-free");

  await page.getByRole("button", { name: "Join with a code" }).click();
  await captureScreen(page, "join");

  await page.getByLabel("Invite code").fill("K7QM 4XRD");
  await page.getByRole("button", { name: "Join", exact: true }).click();
  await expect(page.getByText("wrong, used or expired")).toBeVisible();
  await captureScreen(page, "join-refused");

  await captureFallbacks(page, account, "/household", "household");
});
