import sharp from "sharp";

const filled = (width, height, background) => ({ create: { width, height, channels: 3, background } });

export const plainPhoto = (width = 40, height = 30) =>
  sharp(filled(width, height, "teal"))
    .jpeg()
    .toBuffer();

/** Twelve megapixels as a phone held upright stores them: on their side, with a location. Upright, red is above blue. */
export const sidewaysPhoto = () =>
  sharp(filled(2000, 3000, "red"))
    .extend({ right: 2000, background: "blue" })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "35/1 55/1 30/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

/** A picture's format, size and metadata, and the strongest colour in its top right and bottom left corners. */
export async function lookAt(bytes) {
  const { format, width, height, exif } = await sharp(bytes).metadata();
  async function colorAt(left, top) {
    const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
    return ["red", "green", "blue"][pixel.indexOf(Math.max(...pixel))];
  }
  return {
    format,
    width,
    height,
    exif,
    top: await colorAt(width - 5, 5),
    bottom: await colorAt(5, height - 5),
  };
}
