import type { Page } from "@playwright/test";

import { addPolicy, createAccount, createEmailAddress } from "./support/accounts";
import { expect, openApp, test } from "./support/fixtures";
import { addMember, createInvite } from "./support/household";
import { signInWithCode } from "./support/sign-in";

async function createOwnerWithPolicy() {
  const owner = await createAccount("premium");
  return { owner, policy: await addPolicy(owner, "travel") };
}

/** The offline cache, and the names of the page stores. */
function readDeviceStorage(page: Page) {
  return page.evaluate(async () => JSON.stringify([localStorage, await caches.keys()]));
}

test("acceptance check 9: a member who joins with a code sees the owner's policy and can't delete it", async ({
  page,
}) => {
  const { owner, policy } = await createOwnerWithPolicy();
  await openApp(page, owner, "/household");
  await page.getByRole("button", { name: "Create an invite" }).click();
  const code = await page.getByLabel("Invite code").innerText();

  await openApp(page, await createAccount(), "/household");
  await page.getByRole("button", { name: "Join with a code" }).click();
  await page.getByLabel("Invite code").fill(code.toLowerCase());
  await page.getByRole("button", { name: "Join", exact: true }).click();
  await page.getByRole("button", { name: policy.name }).click();

  await expect(page.getByText(`Shared by ${owner.email}. Only they can change it.`)).toBeVisible();
  await expect(page.getByRole("button", { name: /Policy actions|Delete/ })).toHaveCount(0);
});

test("an invite link leads to its household after signing in", async ({ page }) => {
  const owner = await createAccount("premium");
  const { code } = await createInvite(owner);
  await page.goto(`/join?code=${code}`);

  await signInWithCode(page, createEmailAddress());
  await page.getByRole("button", { name: "Join", exact: true }).click();

  await expect(page.getByText(owner.email)).toBeVisible();
});

test("a policy that is switched off is hidden from members", async ({ page }) => {
  const { owner, policy } = await createOwnerWithPolicy();
  const member = await addMember(owner);
  await openApp(page, owner, "/household");

  await page.getByRole("switch", { name: `Share ${policy.name}` }).click();

  await expect
    .poll(async () => (await member.api.get("/policies")).json())
    .toEqual({ policies: [] });
});

test("leaving erases a shared policy from the device", async ({ page }) => {
  const { owner, policy } = await createOwnerWithPolicy();
  const member = await addMember(owner);
  await member.api.post("/questions", { data: { text: "What's my excess?" } });
  await openApp(page, member, "/household");
  await page.getByRole("button", { name: policy.name }).click();
  await expect.poll(() => page.evaluate(() => caches.keys())).toContain(policy.id);
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("button", { name: "Leave household" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Leave household" }).click();

  await expect.poll(() => readDeviceStorage(page)).not.toContain(policy.id);
});
