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

/** In a browser, expo-camera reports that it is ready before its video has a frame to capture. */
export async function waitForCameraFrame(page: Page) {
  await page.waitForFunction(
    () => document.querySelector("video")?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}
