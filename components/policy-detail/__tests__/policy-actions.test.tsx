import { screen, waitFor } from "@testing-library/react-native";

import { createFakeDocument } from "@/dev/policy-data.fake";
import { answerDialog, chooseMenuAction, getMenuActionTitles } from "@/test/device";
import { createFakeAccount } from "@/test/fake-api/account-handlers";
import { recordRequests, stubResponse } from "@/test/fake-api/fake-api";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { DOCUMENT_ID, openPolicy, POLICY_ID } from "@/test/open-policy";
import { advanceTime } from "@/test/render-app";
import { pressButton } from "@/test/user-actions";

const TWO_DOCUMENTS = [createFakeDocument(), createFakeDocument({ fileName: "booklet.pdf" })];

function openFailedPolicy(reason, pageNumbers: number[] = []) {
  const unreadablePages = pageNumbers.map((page) => ({ documentId: DOCUMENT_ID, page }));
  return openPolicy({ status: "failed", isCurrent: false, failure: { reason, unreadablePages } });
}

describe("a policy's owner", () => {
  it("deletes the policy after confirming", async () => {
    await openPolicy();

    chooseMenuAction("Delete");
    await answerDialog("Delete");

    expect(await screen.findByText("No policies yet")).toBeOnTheScreen();
  });

  it("keeps the policy after cancelling", async () => {
    await openPolicy();

    chooseMenuAction("Delete");
    await answerDialog("Cancel");
    await advanceTime(1000);

    expect(fakePolicies.findPolicy(POLICY_ID)).toBeDefined();
  });

  it("marks the policy as ended", async () => {
    await openPolicy();

    chooseMenuAction("Mark as ended");
    await answerDialog("Mark as ended");

    expect(await screen.findByText(/This policy ended on/)).toBeOnTheScreen();
  });

  it("shares the policy with their household", async () => {
    const household = { id: crypto.randomUUID(), role: "member", isReadOnly: false };
    stubResponse("get", "/account", createFakeAccount({ household }));
    const requests = recordRequests("patch", `/policies/${POLICY_ID}`);
    await openPolicy();

    chooseMenuAction("Share with household");

    await waitFor(() => expect(requests).toEqual([{ isShared: true }]));
  });

  it("removes a document, and the policy is read again", async () => {
    await openPolicy({ documents: TWO_DOCUMENTS });

    await pressButton("Remove booklet.pdf");
    await answerDialog("Remove");

    expect(await screen.findByText("Reading your policy…")).toBeOnTheScreen();
    expect(screen.queryByText("booklet.pdf")).not.toBeOnTheScreen();
  });

  it("can't remove the only document", async () => {
    await openPolicy();

    expect(screen.queryByRole("button", { name: /Remove/ })).not.toBeOnTheScreen();
  });
});

describe("a household member", () => {
  it("sees whose policy it is", async () => {
    await openPolicy({ isOwner: false, ownerEmail: "alex@example.com" });

    expect(screen.getByText(/Shared by alex@example\.com/)).toBeOnTheScreen();
  });

  it("has no way to change or delete it", async () => {
    await openPolicy({
      isOwner: false,
      premiumAmount: null,
      documents: TWO_DOCUMENTS,
      tiers: ["Gold"],
    });

    expect(
      screen.queryByRole("button", { name: /^(Add|Remove|Cover level|Policy actions)/ }),
    ).not.toBeOnTheScreen();
    expect(getMenuActionTitles()).not.toContain("Delete");
  });
});

describe("a failed policy", () => {
  it.each([
    ["unreadable", /too blurred or too dark/],
    ["not_english", /English only/],
    ["not_insurance", /found no policy/],
    ["too_many_scanned_pages", /up to 100/],
    ["processing_error", /on our side/],
  ])("explains the reason %s", async (reason, expectedExplanation) => {
    await openFailedPolicy(reason);

    expect(screen.getByText(expectedExplanation)).toBeOnTheScreen();
  });

  it("shows its summary after Retry", async () => {
    await openFailedPolicy("processing_error");

    await pressButton("Retry");

    expect(await screen.findByText("Lost or stolen bags")).toBeOnTheScreen();
  });

  it("names the unreadable pages", async () => {
    await openFailedPolicy("unreadable_pages", [1, 3]);

    expect(screen.getByText("Pages 1 and 3 are unreadable")).toBeOnTheScreen();
  });

  it("opens Add policy to replace the unreadable document", async () => {
    await openFailedPolicy("unreadable_pages", [3]);

    await pressButton("Replace travel.pdf");

    expect(screen).toHaveSearchParams({ addTo: POLICY_ID, replaceDocumentId: DOCUMENT_ID });
  });

  it("continues without the unreadable pages", async () => {
    const requests = recordRequests("post", `/policies/${POLICY_ID}/retry`);
    await openFailedPolicy("unreadable_pages", [3]);

    await pressButton("Continue without them");

    await waitFor(() => expect(requests).toEqual([{ skipUnreadablePages: true }]));
  });
});
