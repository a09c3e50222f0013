import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

interface SharedFile {
  /** iOS takes the file's type from this name's extension, and Android from `mimeType`. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileSharer {
  /** Opens the system's share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  deleteSharedFiles(): void;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

/** On Android the receiving app reads the file after the sheet closes, so it stays until the next share. */
async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  deleteSharedFiles();
  const directory = getSharedDirectory();
  directory.create();
  const file = new File(directory, fileName);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

export const systemFileSharer: FileSharer = { shareFile, deleteSharedFiles };
