import { MAX_PDF_COUNT, MAX_PHOTO_COUNT, type DraftFile } from "./draft";

type TypedFile = Pick<DraftFile, "mimeType">;

/** Anything else counts as a PDF. The server takes the real type from the file's bytes. */
function isPhoto({ mimeType }: TypedFile): boolean {
  return mimeType.startsWith("image/");
}

export function getFileExtension(file: TypedFile): string {
  if (!isPhoto(file)) return "pdf";
  return file.mimeType === "image/png" ? "png" : "jpg";
}

export function listPhotos(files: DraftFile[]): DraftFile[] {
  return files.filter(isPhoto);
}

export function listPdfs(files: DraftFile[]): DraftFile[] {
  return files.filter((file) => !isPhoto(file));
}

export function exceedsFileCount(files: DraftFile[]): boolean {
  return listPhotos(files).length > MAX_PHOTO_COUNT || listPdfs(files).length > MAX_PDF_COUNT;
}

/** Puts `file` at the index of `replacedFileId`, or last when `files` has no such file. */
export function insertFile(
  files: DraftFile[],
  file: DraftFile,
  replacedFileId?: string,
): DraftFile[] {
  return files.some(({ id }) => id === replacedFileId)
    ? files.map((candidate) => (candidate.id === replacedFileId ? file : candidate))
    : [...files, file];
}

/** Both indexes count photos only. */
export function movePhoto(files: DraftFile[], fromIndex: number, toIndex: number): DraftFile[] {
  const photos = listPhotos(files);
  photos.splice(toIndex, 0, ...photos.splice(fromIndex, 1));
  return [...photos, ...listPdfs(files)];
}

/**
 * Returns the files in upload order, under the names that the server receives. The names are
 * unique, because a refusal identifies its file by name alone.
 */
export function listUploadFiles(files: DraftFile[]): DraftFile[] {
  const uploadFiles = listPhotos(files).map((photo, index) => ({
    ...photo,
    name: `Page ${index + 1}.${getFileExtension(photo)}`,
  }));
  for (const pdf of listPdfs(files)) {
    const usedNames = uploadFiles.map(({ name }) => name);
    uploadFiles.push({ ...pdf, name: createUniqueName(normalizeName(pdf.name), usedNames) });
  }
  return uploadFiles;
}

/** The server answers with single spaces and composed Unicode, and iOS decomposes accents. */
function normalizeName(name: string): string {
  return name.normalize("NFKC").split(" ").filter(Boolean).join(" ");
}

function createUniqueName(name: string, usedNames: string[]): string {
  const extensionIndex = name.includes(".") ? name.lastIndexOf(".") : name.length;
  let uniqueName = name;
  for (let copyNumber = 2; usedNames.includes(uniqueName); copyNumber += 1) {
    uniqueName = `${name.slice(0, extensionIndex)} (${copyNumber})${name.slice(extensionIndex)}`;
  }
  return uniqueName;
}
