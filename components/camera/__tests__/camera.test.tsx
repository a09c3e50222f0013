import { act, fireEvent, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { Linking } from "react-native";

import { addFiles, createJpegs, createPdf, pressAndSettle, recordUploads } from "@/test/add-policy";
import { setAppState } from "@/test/device";
import { listFileContents, resetMedia, setCameraAllowed, takePictureAsync } from "@/test/media";
import { renderApp } from "@/test/render-app";

let uploads;

beforeEach(async () => {
  resetMedia();
  uploads = recordUploads();
  await renderApp({ url: "/add-policy" });
});

function openCamera() {
  return pressAndSettle(/^Take photos/);
}

describe("the camera", () => {
  it("adds each photo to the draft, compressed and in order", async () => {
    await openCamera();

    await pressAndSettle("Take photo");
    await pressAndSettle("Take photo");
    await pressAndSettle("Done, 2 pages");
    await pressAndSettle("Read my policy");

    expect(uploads[0].files).toMatchObject([
      { content: "jpeg 2250x3000 of picture 1" },
      { content: "jpeg 2250x3000 of picture 2" },
    ]);
  });

  it("keeps only the new photo when the last page is retaken", async () => {
    await openCamera();
    await pressAndSettle("Take photo");

    await pressAndSettle("Retake last page");
    await pressAndSettle("Take photo");

    expect(listFileContents()).toEqual(["jpeg 2250x3000 of picture 2"]);
  });

  it("puts a page retaken from the sheet at the same index", async () => {
    await addFiles(createJpegs(2));

    await pressAndSettle("Retake page 1");
    await pressAndSettle("Take photo");
    await pressAndSettle("Read my policy");

    expect(uploads[0].files).toMatchObject([
      { content: "jpeg 2250x3000 of picture 1" },
      { content: "IMG_2.jpg" },
    ]);
  });

  it("stops at 20 pages", async () => {
    await addFiles(createJpegs(19));
    await openCamera();

    await pressAndSettle("Take photo");

    expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
  });

  it("switches the torch on", async () => {
    await openCamera();

    fireEvent.press(screen.getByRole("switch", { name: "Torch" }));

    expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
  });

  it("says so when a photo can't be taken", async () => {
    takePictureAsync.mockRejectedValueOnce(new Error("Image could not be captured"));
    await openCamera();

    await pressAndSettle("Take photo");

    expect(screen.getByRole("alert")).toHaveTextContent(/nothing was added/);
  });

  it("offers Upload when it won't start", async () => {
    await openCamera();

    act(() => screen.UNSAFE_getByType(CameraView).props.onMountError({ message: "in use" }));

    expect(screen.getByRole("heading", { name: "The camera won't start" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Upload a PDF or photo" })).toBeEnabled();
  });
});

describe("acceptance check 10: a denied camera", () => {
  beforeEach(async () => {
    setCameraAllowed(false);
    await openCamera();
  });

  it("is explained", () => {
    expect(screen.getByText(/needs the camera to photograph your policy/)).toBeOnTheScreen();
  });

  it("links to the system's settings", async () => {
    await pressAndSettle("Open settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("leaves Upload working", async () => {
    await addFiles([createPdf()], "Upload a PDF or photo");
    await pressAndSettle("Read my policy");

    expect(uploads[0].files).toMatchObject([{ name: "schedule.pdf" }]);
  });

  it("starts once it has been allowed in Settings", async () => {
    setCameraAllowed(true);

    setAppState("active");

    expect(await screen.findByRole("button", { name: "Take photo" })).toBeEnabled();
  });
});
