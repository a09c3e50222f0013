import { and, eq } from "drizzle-orm";
import { documentPages } from "../../db/schema/documents.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/api-error.ts";
import type { User } from "../users/users.service.ts";
import { deleteUnreferencedFiles, getVisibleDocument } from "./documents.service.ts";

const WIDTH_PX_BY_SIZE = { full: 1600, thumbnail: 300 };

interface PageImageRequest {
  documentId: string;
  page: number;
  size: keyof typeof WIDTH_PX_BY_SIZE;
}

/** Returns a JPEG of the page. It is rendered on first request and then served from storage. */
export async function getPageImage(
  dependencies: Dependencies,
  user: User,
  { documentId, page, size }: PageImageRequest,
): Promise<Buffer> {
  const { db, storage, parser } = dependencies;
  const { mimeType, pageCount } = await getVisibleDocument(db, user, documentId);
  if (page > pageCount)
    throw new ApiError("not_found", `page ${page} exceeds pageCount ${pageCount}`);

  const [storedPage] = await db
    .select({ correction: documentPages.correction })
    .from(documentPages)
    .where(and(eq(documentPages.documentId, documentId), eq(documentPages.page, page)));
  const correction = storedPage?.correction ?? null;
  // A photo is straightened once it has been read, and highlight boxes fit only that image.
  const imageName = `${page}-${size}-${correction ? "corrected" : "original"}.jpg`;
  const cachedImage = await storage.readPageImage(documentId, imageName);
  if (cachedImage) return cachedImage;

  const filePath = storage.getOriginalPath(documentId);
  const image = await parser.renderPage({
    filePath,
    mimeType,
    page,
    correction,
    widthPx: WIDTH_PX_BY_SIZE[size],
  });
  await storage.writePageImage(documentId, imageName, image);
  // The document may have been deleted during the render.
  await deleteUnreferencedFiles(dependencies, [documentId]);
  return image;
}
