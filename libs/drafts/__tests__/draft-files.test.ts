import { listUploadFiles, movePhoto } from "../draft-files";

function createFile(name: string) {
  const mimeType = name.endsWith(".jpg") ? "image/jpeg" : "application/pdf";
  return { id: crypto.randomUUID(), name, mimeType, sizeBytes: 1, uri: "" };
}

function listNames(files) {
  return files.map(({ name }) => name);
}

describe("listUploadFiles", () => {
  it.each([
    { names: ["b.jpg", "b.jpg"], expectedNames: ["Page 1.jpg", "Page 2.jpg"] },
    { names: ["a.pdf", "a.pdf", "a.pdf"], expectedNames: ["a.pdf", "a (2).pdf", "a (3).pdf"] },
    { names: ["download", "download"], expectedNames: ["download", "download (2)"] },
    { names: [" my  policy\u00A01.pdf"], expectedNames: ["my policy 1.pdf"] },
    { names: ["Zoe\u0308.pdf"], expectedNames: ["Zo\u00EB.pdf"] },
  ])("sends $names as $expectedNames", ({ names, expectedNames }) => {
    expect(listNames(listUploadFiles(names.map(createFile)))).toEqual(expectedNames);
  });
});

describe("movePhoto", () => {
  it.each([
    { fromIndex: 0, toIndex: 2, expectedNames: ["2.jpg", "3.jpg", "1.jpg", "a.pdf"] },
    { fromIndex: 2, toIndex: 1, expectedNames: ["1.jpg", "3.jpg", "2.jpg", "a.pdf"] },
  ])(
    "moves index $fromIndex to $toIndex, counting photos only",
    ({ fromIndex, toIndex, expectedNames }) => {
      const files = ["a.pdf", "1.jpg", "2.jpg", "3.jpg"].map(createFile);

      expect(listNames(movePhoto(files, fromIndex, toIndex))).toEqual(expectedNames);
    },
  );
});
