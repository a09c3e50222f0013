import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";

/** A temporary file from the camera or a picker. */
export interface SourceFile {
  uri: string;
  name: string;
  mimeType: string;
  needsCompression: boolean;
}

/** Opens the system's file picker. Cancelling it gives an empty list. */
export async function pickDocuments(): Promise<SourceFile[]> {
  const { assets } = await getDocumentAsync({
    type: ["application/pdf", "image/jpeg", "image/png"],
    multiple: true,
    // Android's permission to read a `content://` URI is temporary.
    copyToCacheDirectory: true,
  });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    // Android fails a request whose file part has no type.
    mimeType: mimeType || "application/octet-stream",
    needsCompression: false,
  }));
}

/** Opens the system's photo picker, which needs no permission. `maxCount` must be at least 1. */
export async function pickLibraryPhotos(maxCount: number): Promise<SourceFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? "Photo",
    mimeType: mimeType ?? "image/jpeg",
    // JPEG would turn a PNG's transparent background black, and hide black text.
    needsCompression: mimeType !== "image/png",
  }));
}
