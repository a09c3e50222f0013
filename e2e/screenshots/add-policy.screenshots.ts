import { readFile } from "node:fs/promises";

import type { Account, ListPoliciesResponse } from "@/api/generated";

import { addPolicy, createAccount } from "../support/accounts";
import { pickFiles } from "../support/add-policy";
import { captureScreen } from "../support/capture";
import { captureFallbacks } from "../support/fallbacks";
import { openApp, test } from "../support/fixtures";
import { failRequests, stallRequests } from "../support/network";
import { renderPageImages } from "../support/page-images";
import { editResponse } from "../support/responses";
import { getSamplePath } from "../support/samples";

const LONG_NAME = "Worldwide annual multi-trip travel cover for all the family";

function createPdf(name: string, buffer: Buffer) {
  return { name, mimeType: "application/pdf", buffer };
}

test("add policy: draft and upload", async ({ page, context }) => {
  const booklet = createPdf("policy-booklet.pdf", await readFile(getSamplePath("car-booklet")));
  await openApp(page, await createAccount(), "/add-policy");
  await page.getByRole("button", { name: "Upload PDF" }).waitFor();
  await captureScreen(page, "add-policy-empty");

  await pickFiles(page, [...(await renderPageImages("travel")), booklet]);
  await page.getByText(booklet.name).waitFor();
  await captureScreen(page, "add-policy");

  await page.getByRole("button", { name: "Page 2 of 3" }).click();
  await page.getByRole("button", { name: "Move later" }).waitFor();
  await captureScreen(page, "add-policy-page");
  await page.getByRole("button", { name: "Close" }).click();

  await stallRequests(page, "/policies");
  await page.getByRole("button", { name: "Read my policy" }).click();
  await captureScreen(page, "add-policy-uploading");
  await page.getByRole("button", { name: "Stop upload" }).click();

  await failRequests(page, "/policies");
  await page.getByRole("button", { name: "Read my policy" }).click();
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await captureScreen(page, "add-policy-upload-failed");

  await context.setOffline(true);
  await captureScreen(page, "add-policy-offline");

  await page.getByRole("button", { name: "Cancel" }).click();
  await captureScreen(page, "add-policy-discard");
});

test("add policy: refused files", async ({ page }) => {
  await openApp(page, await createAccount(), "/add-policy");
  await pickFiles(page, [
    createPdf(`${LONG_NAME.replaceAll(" ", "_")}.pdf`, await readFile(getSamplePath("travel"))),
    createPdf("schedule.pdf", Buffer.from("%PDF-1.7\ntruncated")),
    createPdf("scan.pdf", Buffer.alloc(21 * 1024 * 1024)),
  ]);
  await page.getByText("is over 20 MB").waitFor();
  await captureScreen(page, "add-policy-too-large");

  await page.getByRole("button", { name: "Read my policy" }).click();
  await page.getByText("is damaged").waitFor();
  await captureScreen(page, "add-policy-refused");
});

test("add policy: targets", async ({ page }) => {
  const account = await createAccount("premium");
  const { id } = await addPolicy(account, "car-schedule");
  await addPolicy(account, "travel");
  await addPolicy(account, "pet");
  const changesByType = { travel: { name: LONG_NAME }, pet: { status: "failed" } };
  await editResponse<ListPoliciesResponse>(page, "/policies", ({ policies }) => ({
    policies: policies.map((policy) => {
      const changes = changesByType[policy.type];
      return { ...policy, ...changes, versions: [{ ...policy.versions[0], ...changes }] };
    }),
  }));
  await openApp(page, account, "/add-policy");
  await page.getByRole("switch", { name: "Replace" }).click();
  await captureScreen(page, "add-policy-replace");

  await page.getByRole("radio", { name: "Renewal" }).click();
  await captureScreen(page, "add-policy-renewal-choice");

  await page.getByRole("radio", { name: LONG_NAME }).click();
  await captureScreen(page, "add-policy-renewal");

  await page.goto(`/add-policy?addTo=${id}`);
  await page.getByText("so far").waitFor();
  await captureScreen(page, "add-policy-documents");
});

test("add policy: free plan", async ({ page }) => {
  const account = await createAccount();
  await addPolicy(account, "travel");
  await editResponse<Account>(page, "/account", (body) => ({
    ...body,
    usage: { ...body.usage, pdfs: { used: 4, limit: 5 } },
  }));
  await openApp(page, account, "/add-policy");
  await page.getByText("Renewals are free").waitFor();
  await captureScreen(page, "add-policy-free-renewal");

  await pickFiles(page, [getSamplePath("travel-renewal"), getSamplePath("car-booklet")]);
  await page.getByText("You have room for 1").waitFor();
  await captureScreen(page, "add-policy-pdf-limit");
});

test("add policy: loading and error", async ({ page }) => {
  await captureFallbacks(page, await createAccount(), "/add-policy", "add-policy");
});

test("camera: capture", async ({ page, context }) => {
  await context.grantPermissions(["camera"]);
  await openApp(page, await createAccount(), "/add-policy");
  await pickFiles(page, Array(19).fill((await renderPageImages("phone"))[0]));
  await page.getByRole("button", { name: "Take photos" }).click();
  await page.getByRole("switch", { name: "Torch" }).click();
  await captureScreen(page, "camera");

  await page.getByRole("button", { name: "Take photo", exact: true }).click();
  await page.getByRole("button", { name: "Done, 20 pages" }).waitFor();
  await captureScreen(page, "camera-full");

  await page.getByRole("button", { name: "Done" }).click();
  await captureScreen(page, "add-policy-full");
});

test("camera: denied", async ({ page }) => {
  await openApp(page, await createAccount(), "/add-policy");
  await page.getByRole("button", { name: "Take photos" }).click();
  await page.getByRole("button", { name: "Open settings" }).waitFor();
  await captureScreen(page, "camera-denied");
});
