import { File } from "expo-file-system";

import { setImageSize, writeTemporaryFile } from "@/test/media";

import { compressPhoto } from "../compress-photo";

it.each([
  { width: 3024, height: 4032, expectedSize: "2250x3000" },
  { width: 8064, height: 6048, expectedSize: "3000x2250" },
  { width: 1200, height: 1600, expectedSize: "1200x1600" },
])(
  "saves $width by $height pixels as a JPEG of $expectedSize",
  async ({ width, height, expectedSize }) => {
    setImageSize(width, height);

    const uri = await compressPhoto(writeTemporaryFile("photo"));

    expect(new File(uri).textSync()).toBe(`jpeg ${expectedSize} of photo`);
  },
);
