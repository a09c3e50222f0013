import { fireEvent, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";

import { setPickedFiles, type PickedFile } from "./media";
import { advanceTime } from "./render-app";

const SETTLE_TIME_MS = 500;

export function createPdf(name = "schedule.pdf", content?: PickedFile["content"]): PickedFile {
  return { name, mimeType: "application/pdf", content };
}

export function createJpegs(count: number): PickedFile[] {
  return Array.from({ length: count }, (_, index) => ({
    name: `IMG_${index + 1}.jpg`,
    mimeType: "image/jpeg",
  }));
}

/** Presses an enabled button, and lets the storage and network calls that it starts finish. */
export async function pressAndSettle(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
  await advanceTime(SETTLE_TIME_MS);
}

export async function addFiles(files: PickedFile[], buttonName: string | RegExp = /^Upload PDF/) {
  setPickedFiles(files);
  await pressAndSettle(buttonName);
}

/**
 * Returns a list that collects the fields and files of each upload. It reads them as they are
 * appended, because Node's FormData turns a `{ uri }` part into a string.
 */
export function recordUploads() {
  const uploads = [];
  let currentForm: FormData | undefined;
  jest.spyOn(FormData.prototype, "append").mockImplementation(function (
    this: FormData,
    name,
    value,
  ) {
    if (this !== currentForm) uploads.push({ files: [] });
    currentForm = this;
    const upload = uploads.at(-1);
    if (typeof value === "string") upload[name] = value;
    else
      upload[name].push({
        name: value.name,
        type: value.type,
        content: new File(value.uri).textSync(),
      });
  });
  return uploads;
}
