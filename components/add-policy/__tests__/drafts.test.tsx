import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { MAX_FILE_SIZE_BYTES } from "@/libs/drafts/draft";
import { addFiles, createJpegs, createPdf, pressAndSettle, recordUploads } from "@/test/add-policy";
import { answerDialog } from "@/test/device";
import { fakePolicies } from "@/test/fake-api/policy-handlers";
import { listFileContents, resetMedia } from "@/test/media";
import { renderApp, restartApp } from "@/test/render-app";

const LIBRARY_BUTTON = "Choose from your photos";

let runtime;
let uploads;

beforeEach(async () => {
  resetMedia();
  uploads = recordUploads();
  runtime = await renderApp({ url: "/add-policy" });
});

async function listStoredDrafts() {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith("draft:")));
  return entries.map(([, serializedDraft]) => serializedDraft);
}

describe("adding files", () => {
  it("converts a HEIC photo from the library to a JPEG", async () => {
    await addFiles([{ name: "IMG_1.heic", mimeType: "image/heic" }], LIBRARY_BUTTON);

    await pressAndSettle("Read my policy");

    expect(uploads[0].files).toEqual([
      { name: "Page 1.jpg", type: "image/jpeg", content: "jpeg 2250x3000 of IMG_1.heic" },
    ]);
  });

  it("sends a PNG from the library unchanged", async () => {
    await addFiles([{ name: "scan.png", mimeType: "image/png" }], LIBRARY_BUTTON);

    await pressAndSettle("Read my policy");

    expect(uploads[0].files).toEqual([
      { name: "Page 1.png", type: "image/png", content: "scan.png" },
    ]);
  });

  it("sends a file of unknown type, for the server to identify", async () => {
    await addFiles([{ name: "download" }]);

    await pressAndSettle("Read my policy");

    expect(uploads[0].files).toMatchObject([
      { name: "download", type: "application/octet-stream" },
    ]);
  });

  it("limits the photo picker to the pages that still fit", async () => {
    await addFiles(createJpegs(3));

    await addFiles([], LIBRARY_BUTTON);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit: 17 }),
    );
  });

  it.each([
    {
      rule: "a file over 20 MB",
      files: [createPdf("scan.pdf", new Uint8Array(MAX_FILE_SIZE_BYTES + 1)), createPdf()],
      expectedMessage: "“scan.pdf” is over 20 MB. Choose a smaller copy.",
    },
    {
      rule: "an empty file",
      files: [createPdf("empty.pdf", ""), createPdf()],
      expectedMessage: "“empty.pdf” has no pages.",
    },
    {
      rule: "a PDF that is already in the draft",
      files: [createPdf(), createPdf()],
      expectedMessage: "You've already added “schedule.pdf”.",
    },
    {
      rule: "a 21st photo",
      files: createJpegs(21),
      expectedMessage: "You can add up to 20 photos and 10 PDFs at a time.",
    },
    {
      rule: "an 11th PDF",
      files: Array.from({ length: 11 }, (_, index) => createPdf(`${index}.pdf`)),
      expectedMessage: "You can add up to 20 photos and 10 PDFs at a time.",
    },
  ])("refuses $rule, and keeps the other files", async ({ files, expectedMessage }) => {
    await addFiles(files);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(listFileContents()).toHaveLength(files.length - 1);
  });

  it("names a photo that the phone can't decode, and keeps the others", async () => {
    jest.mocked(ImageManipulator.manipulate).mockImplementationOnce(() => {
      throw new Error("Could not load the image");
    });

    await addFiles(createJpegs(2), LIBRARY_BUTTON);

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn't add “IMG_1.jpg”/);
    expect(listFileContents()).toEqual(["jpeg 2250x3000 of IMG_2.jpg"]);
  });
});

describe("editing pages", () => {
  it("moves a page without dragging", async () => {
    await addFiles(createJpegs(2));
    fireEvent(screen.getByRole("button", { name: "Page 1 of 2" }), "accessibilityAction");

    await pressAndSettle("Move later");
    await pressAndSettle("Close");
    await pressAndSettle("Read my policy");

    expect(uploads[0].files).toMatchObject([{ content: "IMG_2.jpg" }, { content: "IMG_1.jpg" }]);
  });

  it.each([
    { answer: "Remove", expectedContents: ["IMG_2.jpg"] },
    { answer: "Cancel", expectedContents: ["IMG_1.jpg", "IMG_2.jpg"] },
  ])("asks before removing a page, and obeys $answer", async ({ answer, expectedContents }) => {
    await addFiles(createJpegs(2));

    await pressAndSettle("Remove page 1");
    await answerDialog(answer);

    expect(listFileContents().sort()).toEqual(expectedContents);
  });
});

describe("a draft", () => {
  it("closes without a question while it is empty", async () => {
    await screen.findByText("Upload PDF");

    await pressAndSettle("Cancel");

    expect(screen).toHavePathname("/");
  });

  it.each(["Keep for later", "Discard"])("closes after the answer %s", async (answer) => {
    await addFiles([createPdf()]);
    await pressAndSettle("Cancel");

    await answerDialog(answer);

    expect(screen).toHavePathname("/");
  });

  it("is there again after Keep for later", async () => {
    await addFiles([createPdf()]);
    await pressAndSettle("Cancel");
    await answerDialog("Keep for later");

    await restartApp({ url: "/add-policy" });

    expect(await screen.findByText("schedule.pdf")).toBeOnTheScreen();
  });

  it("is stored without any absolute path", async () => {
    await addFiles(createJpegs(1));

    expect(await listStoredDrafts()).toEqual([expect.not.stringContaining("file:")]);
  });

  it("for a new policy is absent when adding documents to another", async () => {
    await addFiles([createPdf()]);

    await restartApp({ url: `/add-policy?addTo=${fakePolicies.addPolicy().id}` });

    expect(await screen.findByRole("button", { name: "Add to my policy" })).toBeDisabled();
    expect(screen.queryByText("schedule.pdf")).toBeNull();
  });

  it("is deleted with the policy that it was for", async () => {
    const { id } = fakePolicies.addPolicy();
    await restartApp({ url: `/add-policy?addTo=${id}` });
    await addFiles([createPdf()]);
    fakePolicies.deletePolicy(id);

    await restartApp();

    await waitFor(() => expect(listFileContents()).toEqual([]));
  });

  it.each([
    { event: "a successful upload", causeEvent: () => pressAndSettle("Read my policy") },
    {
      event: "a confirmed discard",
      causeEvent: () => pressAndSettle("Cancel").then(() => answerDialog("Discard")),
    },
    { event: "sign-out", causeEvent: () => act(() => runtime.sessionStore.endSession()) },
  ])("leaves nothing on the phone after $event", async ({ causeEvent }) => {
    await addFiles([createPdf()]);
    await addFiles(createJpegs(1), LIBRARY_BUTTON);

    await causeEvent();

    expect([...(await listStoredDrafts()), ...listFileContents()]).toEqual([]);
  });
});
