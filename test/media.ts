// Stands in for the native side of the camera, the pickers and the image manipulator. Their output
// goes to the cache directory of jest-expo's in-memory file system, as it does on a phone.
import { createPermissionHook } from "expo";
import { File, Paths } from "expo-file-system";
import { useEffect, useEffectEvent, useImperativeHandle } from "react";

export interface PickedFile {
  name: string;
  mimeType?: string;
  /** Defaults to `name`. */
  content?: string | Uint8Array;
}

const DEFAULT_IMAGE_SIZE = { width: 3024, height: 4032 };

let isCameraAllowed = true;
let pictureCount = 0;
let imageSize = DEFAULT_IMAGE_SIZE;

export function writeTemporaryFile(content: string | Uint8Array) {
  const file = new File(Paths.cache, crypto.randomUUID());
  file.write(content);
  return file.uri;
}

export const takePictureAsync = jest.fn(async () => ({
  uri: writeTemporaryFile(`picture ${++pictureCount}`),
}));

async function getCameraPermission() {
  return { granted: isCameraAllowed };
}

function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  const reportReady = useEffectEvent(onCameraReady);
  useEffect(() => void reportReady(), []);
  return null;
}

export const cameraMock = {
  CameraView,
  useCameraPermissions: createPermissionHook({
    getMethod: getCameraPermission,
    requestMethod: getCameraPermission,
  }),
};

/** The saved file's text describes the result: `jpeg 2250x3000 of <the source's text>`. */
function manipulate(uri: string) {
  let size = imageSize;
  const context = {
    resize: ({ width, height }) => {
      const scale = width ? width / size.width : height / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      return context;
    },
    renderAsync: async () => {
      const description = `${size.width}x${size.height} of ${new File(uri).textSync()}`;
      const saveAsync = async ({ format }) => ({
        uri: writeTemporaryFile(`${format} ${description}`),
      });
      return { ...size, saveAsync, release: jest.fn() };
    },
    release: jest.fn(),
  };
  return context;
}

export const imageManipulatorMock = {
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn(manipulate) },
};
export const documentPickerMock = { getDocumentAsync: jest.fn() };
export const imagePickerMock = { launchImageLibraryAsync: jest.fn() };

/** Sets what either picker returns. An empty list cancels the picker. */
export function setPickedFiles(files: PickedFile[]) {
  const pickFiles = async () => {
    const assets = files.map(({ name, mimeType, content = name }) => {
      return { name, fileName: name, mimeType, uri: writeTemporaryFile(content) };
    });
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  };
  documentPickerMock.getDocumentAsync.mockImplementation(pickFiles);
  imagePickerMock.launchImageLibraryAsync.mockImplementation(pickFiles);
}

export function setCameraAllowed(isAllowed: boolean) {
  isCameraAllowed = isAllowed;
}

export function setImageSize(width: number, height: number) {
  imageSize = { width, height };
}

export function resetMedia() {
  isCameraAllowed = true;
  pictureCount = 0;
  imageSize = DEFAULT_IMAGE_SIZE;
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
}

/** Returns the text of every file in the app's document and cache directories. */
export function listFileContents(entries = [Paths.document, Paths.cache]): string[] {
  return entries.flatMap((entry) =>
    entry instanceof File ? [entry.textSync()] : listFileContents(entry.list()),
  );
}
