import type { Page } from "@playwright/test";

import { addPolicy, createAccount } from "./support/accounts";
import { pickFiles, waitForCameraFrame } from "./support/add-policy";
import { expect, openApp, test } from "./support/fixtures";
import { failRequests } from "./support/network";
import { renderPageImages } from "./support/page-images";
import { choosePolicyAction } from "./support/policy-menu";
import { getSamplePath } from "./support/samples";
import { API_URL } from "./support/servers";

const OCR_TIMEOUT_MS = 90_000;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name });
}

test("acceptance check 2: an uploaded PDF shows a progress card, then a ready policy", async ({
  page,
}) => {
  await openApp(page, await createAccount());
  await getButton(page, "Add a policy").click();
  await pickFiles(page, getSamplePath("travel"));
  // The server reads three pages before the list's first refetch, which would replace the card.
  const progressCardShown = page.getByText("Reading your policy…").waitFor();
  await page.route(`${API_URL}/policies`, async (route) => {
    if (route.request().method() === "GET") await progressCardShown;
    await route.continue();
  });

  await getButton(page, "Read my policy").click();

  await progressCardShown;
  await getButton(page, /travel/i).click();
  await expect(page.getByRole("radio", { name: /^Covered.*[1-9]/ })).toBeVisible();
  await expect(page.getByRole("radio", { name: /^Not covered.*[1-9]/ })).toBeVisible();
  await expect(page.getByRole("radio", { name: /^Limits.*[1-9]/ })).toBeVisible();
  await expect(getButton(page, /excess.*£\d/i).first()).toBeVisible();
});

test("acceptance check 3: a free user's second policy opens the Paywall", async ({ page }) => {
  const account = await createAccount();
  await addPolicy(account, "travel");
  await openApp(page, account);
  await getButton(page, "Add a policy").click();

  await page.getByRole("radio", { name: "New policy" }).click();

  await expect(page).toHaveURL("/paywall?limit=policies");
  await expect(getButton(page, "Restore purchases")).toBeVisible();
});

test("acceptance check 10: a denied camera is explained, and Upload still works", async ({
  page,
}) => {
  await openApp(page, await createAccount(), "/add-policy");

  await getButton(page, "Take photos").click();

  await expect(page.getByText("Coverlight needs the camera")).toBeVisible();
  await expect(getButton(page, "Open settings")).toBeVisible();
  await pickFiles(page, getSamplePath("travel"), "Upload a PDF or photo");
  await getButton(page, "Read my policy").click();
  await expect(getButton(page, /travel.*£/i)).toBeVisible();
});

test("photos of a policy's pages become a ready policy", async ({ page }) => {
  const pageImages = await renderPageImages("phone");
  await openApp(page, await createAccount(), "/add-policy");

  await pickFiles(page, pageImages, "Choose from your photos");
  await getButton(page, "Read my policy").click();

  await expect(getButton(page, /phone.*£/i)).toBeVisible({ timeout: OCR_TIMEOUT_MS });
});

test("the camera adds one page for each photo", async ({ page, context }) => {
  await context.grantPermissions(["camera"]);
  await openApp(page, await createAccount(), "/add-policy");
  await getButton(page, "Take photos").click();
  await waitForCameraFrame(page);

  await getButton(page, /^Take photo$/).click();
  await page.getByRole("heading", { name: "Page 2" }).waitFor();
  await getButton(page, /^Take photo$/).click();
  await getButton(page, "Done, 2 pages").click();

  await expect(getButton(page, /^Page \d of 2$/)).toHaveCount(2);
});

test("holding and dragging a page reorders it", async ({ page }) => {
  await openApp(page, await createAccount(), "/add-policy");
  await pickFiles(page, await renderPageImages("travel"));
  const lastTile = getButton(page, "Page 3 of 3");
  await lastTile.hover();
  const { x, y, width, height } = await lastTile.boundingBox();
  const draggedUri = await getButton(page, "Page 1 of 3").locator("img").getAttribute("src");

  await getButton(page, "Page 1 of 3").hover();
  await page.mouse.down();
  // The drag starts after a long press, and no element marks that.
  await page.waitForTimeout(1000);
  await page.mouse.move(x + width * 0.75, y + height / 2, { steps: 20 });
  await page.mouse.up();

  await expect(lastTile.locator("img")).toHaveAttribute("src", draggedUri);
});

test("a renewal becomes the next version of the chosen policy", async ({ page }) => {
  const account = await createAccount("premium");
  const travel = await addPolicy(account, "travel");
  await addPolicy(account, "phone");
  await openApp(page, account, "/add-policy");

  await page.getByRole("radio", { name: "Renewal" }).click();
  await page.getByRole("radio", { name: travel.name }).click();
  await pickFiles(page, getSamplePath("travel-renewal"));
  await getButton(page, "Read my renewal").click();

  await expect(page).toHaveURL("/");
  const { versions } = await (await account.api.get(`/policies/${travel.id}`)).json();
  expect(versions).toHaveLength(2);
});

test("a booklet joins the policy of its schedule", async ({ page }) => {
  const account = await createAccount();
  const { id } = await addPolicy(account, "car-schedule");
  await openApp(page, account, `/policies/${id}`);
  await choosePolicyAction(page, "Add documents");

  await pickFiles(page, getSamplePath("car-booklet"));
  await getButton(page, "Add to my policy").click();

  await expect(page).toHaveURL(`/policies/${id}`);
  const { documents } = await (await account.api.get(`/policies/${id}`)).json();
  expect(documents).toMatchObject([
    { fileName: "car-schedule.pdf" },
    { fileName: "car-booklet.pdf" },
  ]);
});

test("the server's refusal marks the damaged file", async ({ page }) => {
  await openApp(page, await createAccount(), "/add-policy");
  const buffer = Buffer.from("%PDF-1.7\ntruncated");
  await pickFiles(page, { name: "Zoë  schedule.pdf", mimeType: "application/pdf", buffer });

  await getButton(page, "Read my policy").click();

  await expect(page.getByRole("alert")).toContainText("“Zoë schedule.pdf” is damaged");
  await expect(page.getByText("Remove the file we can't read")).toBeVisible();
});

test("a draft survives a failed upload and a restart", async ({ page }) => {
  await openApp(page, await createAccount(), "/add-policy");
  await pickFiles(page, getSamplePath("travel"));
  await failRequests(page, "/policies");
  await getButton(page, "Read my policy").click();
  await getButton(page, "Try again").waitFor();
  await page.unrouteAll();

  await page.reload();
  await getButton(page, "Read my policy").click();

  await expect(getButton(page, /travel.*£/i)).toBeVisible();
});
