import type { Size } from "@lambkin/domain";
import { ImageManipulator } from "expo-image-manipulator";

/** Decodes with the library that crops, so that both apply the EXIF orientation in the same way. */
export async function readImageSize(uri: string): Promise<Size> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const { width, height } = image;
  // A 12-megapixel bitmap holds 48 MB of native memory until it is released.
  context.release();
  image.release();
  return { width, height };
}
