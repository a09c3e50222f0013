import { act, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createFakeDocument } from "@/dev/policy-data.fake";
import { filePageStore } from "@/libs/services/page-store";
import { answerDialog, chooseMenuAction, setNetworkConnected } from "@/test/device";
import { TOKENS } from "@/test/fake-api/auth-handlers";
import { FAKE_FILE_CONTENT, getFakePageContent } from "@/test/fake-api/document-handlers";
import { failAllRequests } from "@/test/fake-api/fake-api";
import { DOCUMENT_ID, openPolicy, POLICY_ID } from "@/test/open-policy";
import { restartApp } from "@/test/render-app";
import { pressButton } from "@/test/user-actions";

async function findPageHtml(pageNumber: number): Promise<string> {
  return (await screen.findByLabelText(`Page ${pageNumber} of your document`)).props.source.html;
}

function encodePage(documentId: string, page: number) {
  return btoa(getFakePageContent(documentId, page));
}

async function openQuote() {
  await pressButton(/Lost or stolen bags/);
  return findPageHtml(2);
}

function readStoredPage() {
  return filePageStore.readImage(POLICY_ID, `${DOCUMENT_ID}-2-full.jpg`);
}

beforeEach(() => filePageStore.retainPolicies([]));

describe("the page viewer", () => {
  it("highlights the quote on the image of its page", async () => {
    await openPolicy();

    const html = await openQuote();

    expect(html).toContain(encodePage(DOCUMENT_ID, 2));
    expect(html).toContain('<mark style="left:10.00%;top:20.00%;width:70.00%;height:2.00%">');
  });

  it("gives the web view no token and no address", async () => {
    await openPolicy();

    const html = await openQuote();

    expect(html).not.toMatch(new RegExp(`${TOKENS.accessToken}|https?:`));
  });

  it("highlights nothing on the next page", async () => {
    await openPolicy();
    await openQuote();

    await pressButton("Next page");

    expect(await findPageHtml(3)).not.toContain("<mark");
  });

  it("returns to the page of the quote", async () => {
    await openPolicy();
    await openQuote();
    await pressButton("Previous page");

    await pressButton("Back to its page");

    expect(screen.getByText("Page 2 of 3")).toBeOnTheScreen();
  });

  it("enlarges the page", async () => {
    await openPolicy();
    await openQuote();

    await pressButton("Zoom in");

    expect(await findPageHtml(2)).toContain("width: 220.00%");
  });

  it("pages from one photo to the next", async () => {
    const documents = [1, 2].map(() =>
      createFakeDocument({ isPdf: false, mimeType: "image/jpeg", pageCount: 1 }),
    );
    await openPolicy({ documents });
    await pressButton("Open Photo 1");

    await pressButton("Next page");

    expect(await findPageHtml(2)).toContain(encodePage(documents[1].id, 1));
  });

  it("shares the original file", async () => {
    await openPolicy();
    await openQuote();

    await pressButton("Share this document");

    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/travel\.pdf$/), {
        mimeType: "application/pdf",
      }),
    );
    expect(await new File(jest.mocked(shareAsync).mock.lastCall[0]).text()).toBe(FAKE_FILE_CONTENT);
  });

  it("says that a page never viewed needs the network", async () => {
    await openPolicy();
    failAllRequests();
    setNetworkConnected(false);

    await pressButton(/Lost or stolen bags/);

    expect(await screen.findByText(/isn't saved on your phone yet/)).toBeOnTheScreen();
  });
});

describe("a viewed page", () => {
  it("is stored on the device", async () => {
    await openPolicy();

    await openQuote();

    expect(await readStoredPage()).not.toBeNull();
  });

  it("is readable after a restart offline", async () => {
    await openPolicy();
    await openQuote();
    failAllRequests();
    setNetworkConnected(false);

    await restartApp({ url: `/policies/${POLICY_ID}` });

    expect(await openQuote()).toContain(encodePage(DOCUMENT_ID, 2));
  });

  it("is erased on sign-out", async () => {
    const { sessionStore } = await openPolicy();
    await openQuote();

    await act(() => sessionStore.endSession());

    await waitFor(async () => expect(await readStoredPage()).toBeNull());
  });

  it("is erased with its policy", async () => {
    await openPolicy();
    await openQuote();
    await pressButton("Back");

    chooseMenuAction("Delete");
    await answerDialog("Delete");

    await waitFor(async () => expect(await readStoredPage()).toBeNull());
  });
});
