import type { Size } from "@lambkin/domain";

/** expo-image-manipulator would encode the whole image as a PNG to report its size. */
export async function readImageSize(uri: string): Promise<Size> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return { width: image.naturalWidth, height: image.naturalHeight };
}
