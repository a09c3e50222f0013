import { randomUUID } from "node:crypto";
import { copyFile, realpath, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Windows allows symbolic links only to privileged accounts. */
const createLink = process.platform === "win32" ? copyFile : symlink;

/**
 * Calls `readPdf` with a temporary path to the file that ends in `.pdf`. liteparse gives only such a
 * path straight to PDFium. It guesses the format of any other input and sends some valid PDFs, such
 * as those saved by Illustrator, to an external converter.
 */
export async function withPdfLink<Result>(
  filePath: string,
  readPdf: (pdfPath: string) => Promise<Result>,
): Promise<Result> {
  const pdfPath = join(tmpdir(), `coverlight-${randomUUID()}.pdf`);
  await createLink(await realpath(filePath), pdfPath);
  try {
    return await readPdf(pdfPath);
  } finally {
    await rm(pdfPath, { force: true });
  }
}
