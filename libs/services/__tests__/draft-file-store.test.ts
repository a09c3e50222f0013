import { File, Paths } from "expo-file-system";

import { listFileContents, resetMedia, writeTemporaryFile } from "@/test/media";

import { deviceDraftFileStore as store } from "../draft-file-store";

beforeEach(resetMedia);

it("copies a file out of the cache directory, which the system may empty", async () => {
  await store.copyFile(writeTemporaryFile("page"), "a.jpg");

  expect(new File(Paths.document, "drafts", "a.jpg").textSync()).toBe("page");
});

it("returns the size of the copy", async () => {
  expect(await store.copyFile(writeTemporaryFile("12345"), "a.jpg")).toBe(5);
});

it("describes a form part by URI, name and type", async () => {
  const part = await store.createFormPart("a.jpg", { name: "Page 1.jpg", type: "image/jpeg" });

  expect(part).toEqual({
    uri: `${Paths.document.uri}drafts/a.jpg`,
    name: "Page 1.jpg",
    type: "image/jpeg",
  });
});

it("deletes only the named file", async () => {
  await store.copyFile(writeTemporaryFile("first"), "a.jpg");
  await store.copyFile(writeTemporaryFile("second"), "b.jpg");

  await store.deleteFile("a.jpg");

  expect(listFileContents([Paths.document])).toEqual(["second"]);
});

it("can be erased before it has stored anything", async () => {
  await expect(store.deleteAllFiles()).resolves.toBeUndefined();
});

it("never deletes a source outside the cache directory", () => {
  const original = new File(Paths.document, "original.pdf");
  original.write("original");

  store.deleteTemporaryFile(original.uri);

  expect(original.exists).toBe(true);
});
