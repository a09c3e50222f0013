import { screen } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";

import { addFiles, createJpegs, createPdf, pressAndSettle, recordUploads } from "@/test/add-policy";
import { setNetworkConnected } from "@/test/device";
import { fakeApi } from "@/test/fake-api/fake-api";
import { createErrorResponse } from "@/test/fake-api/responses";
import { resetMedia } from "@/test/media";
import { advanceTime, renderApp, restartApp } from "@/test/render-app";

let uploads;

beforeEach(async () => {
  resetMedia();
  uploads = recordUploads();
  await renderApp({ url: "/add-policy" });
});

function stubNextUpload(resolver) {
  fakeApi.use(http.post("*/policies", resolver, { once: true }));
}

async function failUpload() {
  stubNextUpload(() => HttpResponse.error());
  await addFiles([createPdf()]);
  await pressAndSettle("Read my policy");
}

async function stallUpload() {
  stubNextUpload(() => new Promise(() => undefined));
  await addFiles([createPdf()]);
  await pressAndSettle("Read my policy");
}

describe("uploading", () => {
  it("acceptance check 2: shows a progress card, then the ready policy", async () => {
    await addFiles([createPdf()]);

    await pressAndSettle("Read my policy");

    expect(screen).toHavePathname("/");
    expect(screen.getByText("Reading your policy…")).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: /Annual travel/ })).toHaveTextContent(
      /Active/,
    );
  });

  it("sends the photos in order, then the PDFs, with the device's locale", async () => {
    await addFiles([createPdf(), ...createJpegs(2)]);

    await pressAndSettle("Read my policy");

    expect(uploads).toEqual([
      {
        locale: "en-GB",
        idempotencyKey: expect.any(String),
        files: [
          { name: "Page 1.jpg", type: "image/jpeg", content: "IMG_1.jpg" },
          { name: "Page 2.jpg", type: "image/jpeg", content: "IMG_2.jpg" },
          { name: "schedule.pdf", type: "application/pdf", content: "schedule.pdf" },
        ],
      },
    ]);
  });

  it("has nothing to send after a cancelled picker", async () => {
    await addFiles([]);

    expect(screen.getByRole("button", { name: "Read my policy" })).toBeDisabled();
  });

  it("disables adding and sending while offline, with a notice", async () => {
    await addFiles([createPdf()]);

    setNetworkConnected(false);

    expect(screen.getByText("You're offline. Connect to add documents.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Take photos/ })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Read my policy" })).toBeDisabled();
  });

  it("keeps a slow upload going past the usual request timeout", async () => {
    await stallUpload();

    await advanceTime(15_000);

    expect(screen.getByRole("progressbar", { name: "Uploading" })).toBeOnTheScreen();
  });

  it("returns to the draft without an error when the upload is stopped", async () => {
    await stallUpload();

    await pressAndSettle("Stop upload");

    expect(screen.getByRole("button", { name: "Read my policy" })).toBeEnabled();
    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("a failed upload", () => {
  it("explains a network failure", async () => {
    await failUpload();

    expect(screen.getByRole("alert")).toHaveTextContent(/can't reach Coverlight/);
  });

  it("repeats its idempotency key on a retry", async () => {
    await failUpload();

    await pressAndSettle("Try again");

    expect(uploads[1].idempotencyKey).toBe(uploads[0].idempotencyKey);
  });

  it("is sent unchanged after a restart", async () => {
    await failUpload();
    await restartApp({ url: "/add-policy" });

    await pressAndSettle("Read my policy");

    expect(uploads[1]).toEqual(uploads[0]);
  });

  it("gets a new idempotency key when the draft changes", async () => {
    await failUpload();
    await addFiles([createPdf("booklet.pdf")]);

    await pressAndSettle("Read my policy");

    expect(uploads[1].idempotencyKey).not.toBe(uploads[0].idempotencyKey);
  });

  it("shows the server's refusal below the PDF that it names", async () => {
    stubNextUpload(() => createErrorResponse(422, "file_empty", { fileName: "blank.pdf" }));
    await addFiles([createPdf("blank.pdf"), createPdf()]);

    await pressAndSettle("Read my policy");

    const lines = screen.getAllByText(/\.pdf/).map(({ props }) => props.children);
    expect(lines).toEqual(["blank.pdf", "“blank.pdf” has no pages.", "schedule.pdf"]);
  });

  it("marks the page that the server's refusal names", async () => {
    stubNextUpload(() => createErrorResponse(422, "file_corrupt", { fileName: "Page 2.jpg" }));
    await addFiles(createJpegs(3));

    await pressAndSettle("Read my policy");

    expect(screen.getByRole("button", { name: /can't be read/ })).toHaveAccessibleName(/^Page 2/);
  });

  it("can be sent again once the refused file is removed", async () => {
    stubNextUpload(() => createErrorResponse(422, "file_protected", { fileName: "locked.pdf" }));
    await addFiles([createPdf(), createPdf("locked.pdf")]);
    await pressAndSettle("Read my policy");

    await pressAndSettle("Remove locked.pdf");
    await pressAndSettle("Read my policy");

    expect(uploads[1].files).toMatchObject([{ name: "schedule.pdf" }]);
  });
});
