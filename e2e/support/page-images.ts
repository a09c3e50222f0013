import { addPolicy, createAccount } from "./accounts";
import type { SampleName } from "./samples";

/** Returns a sample's pages as image files. The server renders them for a separate account. */
export async function renderPageImages(sampleName: SampleName) {
  const account = await createAccount();
  const [document] = (await addPolicy(account, sampleName)).documents;
  return Promise.all(
    Array.from({ length: document.pageCount }, async (_, index) => {
      const response = await account.api.get(`/documents/${document.id}/pages/${index + 1}`);
      const mimeType = response.headers()["content-type"];
      return { name: `IMG_${index + 1}`, mimeType, buffer: await response.body() };
    }),
  );
}
