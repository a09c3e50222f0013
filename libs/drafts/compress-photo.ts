import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";

/** About 250 dpi for an A4 page that fills the frame, which keeps small print legible. */
const MAX_LONG_SIDE_PX = 3000;
const JPEG_QUALITY = 0.8;

/**
 * Converts any image that the phone can decode, HEIC included, to an upright JPEG without EXIF
 * data. Returns the URI of a temporary file.
 */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    // The decoded image is measured, because a picker may report its size before EXIF rotation.
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > MAX_LONG_SIDE_PX) {
      const longSide = image.width > image.height ? "width" : "height";
      resizedImage = await context.resize({ [longSide]: MAX_LONG_SIDE_PX }).renderAsync();
    }
    const saveOptions = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
    return (await (resizedImage ?? image).saveAsync(saveOptions)).uri;
  } finally {
    // A 12-megapixel bitmap holds 48 MB of native memory until it is released.
    resizedImage?.release();
    image?.release();
    context.release();
  }
}
