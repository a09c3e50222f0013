import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { http } from "msw";

import { addFiles, createJpegs, createPdf, pressAndSettle, recordUploads } from "@/test/add-policy";
import { selectSegment, toggleSwitch } from "@/test/device";
import { fakeApi } from "@/test/fake-api/fake-api";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { createErrorResponse } from "@/test/fake-api/responses";
import { serveUsage } from "@/test/fake-api/subscription-handlers";
import { resetMedia } from "@/test/media";
import { renderApp, restartApp } from "@/test/render-app";

const UNLIMITED_POLICIES = { policies: { used: 2, limit: null } };

let uploads;

beforeEach(() => {
  resetMedia();
  uploads = recordUploads();
});

async function openSheet(search = "") {
  await renderApp({ url: `/add-policy${search}` });
  await screen.findByText("Upload PDF");
}

describe("a renewal", () => {
  it("is sent as the next version of the chosen policy", async () => {
    serveUsage(UNLIMITED_POLICIES);
    fakePolicies.addPolicy();
    const { id } = fakePolicies.addPolicy({ name: "Car" });
    await openSheet();
    await addFiles([createPdf()]);

    selectSegment("Renewal");
    fireEvent.press(await screen.findByRole("radio", { name: /Car/ }));
    await pressAndSettle("Read my renewal");

    expect(uploads).toMatchObject([{ previousVersionId: id }]);
  });

  it("can't be sent until its policy is chosen", async () => {
    serveUsage(UNLIMITED_POLICIES);
    fakePolicies.addPolicy();
    fakePolicies.addPolicy();
    await openSheet();
    await addFiles([createPdf()]);

    selectSegment("Renewal");

    expect(await screen.findByRole("button", { name: "Read my renewal" })).toBeDisabled();
  });

  it("starts with the policy that opened the sheet", async () => {
    serveUsage(UNLIMITED_POLICIES);
    fakePolicies.addPolicy();
    const { id } = fakePolicies.addPolicy();
    await openSheet(`?renewalOf=${id}`);
    await addFiles([createPdf()]);

    await pressAndSettle("Read my renewal");

    expect(uploads).toMatchObject([{ previousVersionId: id }]);
  });

  it("is still a renewal after a restart", async () => {
    serveUsage(UNLIMITED_POLICIES);
    fakePolicies.addPolicy();
    await openSheet();
    await addFiles([createPdf()]);
    selectSegment("Renewal");

    await restartApp({ url: "/add-policy" });

    expect(await screen.findByRole("button", { name: "Read my renewal" })).toBeEnabled();
  });
});

describe("an existing policy", () => {
  it("receives the file that replaces one of its documents", async () => {
    const { id, documents } = fakePolicies.addPolicy();
    await openSheet(`?addTo=${id}&replaceDocumentId=${documents[0].id}`);
    await addFiles([createPdf()]);

    await pressAndSettle("Add to my policy");

    expect(fakePolicies.listPolicies()).toMatchObject([{ id, status: "processing" }]);
    expect(uploads).toMatchObject([{ replaceDocumentId: documents[0].id }]);
  });
});

describe("a failed policy", () => {
  it("is replaced when the user accepts the offer", async () => {
    const { id } = fakePolicies.addPolicy({ status: "failed" });
    await openSheet();

    toggleSwitch("Replace Annual travel");
    await addFiles([createPdf()]);
    await pressAndSettle("Read my policy");

    expect(uploads).toMatchObject([{ replacePolicyId: id }]);
  });

  it("is kept unless the user accepts the offer", async () => {
    fakePolicies.addPolicy({ status: "failed" });
    await openSheet();
    await addFiles([createPdf()]);

    await pressAndSettle("Read my policy");

    expect(uploads[0]).not.toHaveProperty("replacePolicyId");
  });
});

describe("a free user with one policy", () => {
  beforeEach(() => void fakePolicies.addPolicy());

  it("acceptance check 3: gets the Paywall on choosing a new policy", async () => {
    await openSheet();

    selectSegment("New policy");

    expect(screen).toHavePathnameWithParams("/paywall?limit=policies");
    expect(
      await screen.findByText("The free plan holds one policy, and you're using it."),
    ).toBeOnTheScreen();
  });

  it("gets the Paywall in place of the camera for a new policy", async () => {
    await openSheet();
    selectSegment("New policy");
    act(() => router.back());
    await screen.findByText(/The free plan holds one policy/);

    await pressAndSettle(/^Take photos/);

    expect(screen).toHavePathnameWithParams("/paywall?limit=policies");
  });

  it("can send a renewal in photos after using all five PDFs", async () => {
    serveUsage({ pdfs: { used: 5, limit: 5 } });
    await openSheet();
    await addFiles(createJpegs(1));

    await pressAndSettle("Read my renewal");

    expect(uploads).toMatchObject([{ previousVersionId: fakePolicies.listPolicies()[0].id }]);
  });

  it("gets the Paywall before a sixth PDF is uploaded", async () => {
    serveUsage({ pdfs: { used: 5, limit: 5 } });
    await openSheet();
    await addFiles([createPdf()]);

    await pressAndSettle("Read my renewal");

    expect(screen).toHavePathnameWithParams("/paywall?limit=pdfs");
    expect(uploads).toEqual([]);
  });

  it("returns to the draft from the Paywall that the server's refusal opened", async () => {
    const refusal = createErrorResponse(403, "limit_reached", { limit: "pdfs" });
    fakeApi.use(http.post("*/policies", () => refusal));
    await openSheet();
    await addFiles([createPdf()]);
    await pressAndSettle("Read my renewal");

    await pressAndSettle("Close");

    expect(screen.getByText("schedule.pdf")).toBeOnTheScreen();
  });
});
