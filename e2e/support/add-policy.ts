import type { FileChooser, Page } from "@playwright/test";

/** Presses the button that opens a picker, and chooses `files` in it. */
export async function pickFiles(
  page: Page,
  files: Parameters<FileChooser["setFiles"]>[0],
  buttonName = "Upload PDF",
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles(files);
}
