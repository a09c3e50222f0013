import type { FileSharer } from "@/libs/services/file-sharer";

/** Downloads the file, where a phone would open its share sheet. */
export const fakeFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  deleteSharedFiles: () => undefined,
};
