import { notAPhoto } from "@lambkin/contract";
import { limits, photoQuality, photoSide } from "@lambkin/domain";
import sharp from "sharp";
import { invalidField, Refusal } from "../http/refusal";

const thumbnailSide = 192;
const formats = ["jpeg", "png", "webp"];

// No picture is ever read twice, so a cache would only hold memory.
sharp.cache(false);

function unreadable(): never {
  throw invalidField("bytes", notAPhoto);
}

/** Upright JPEGs drawn afresh from the pixels, so that no location or other metadata comes along. */
export async function renditionsOf(bytes: Uint8Array): Promise<{ full: Buffer; thumbnail: Buffer }> {
  if (bytes.length === 0) unreadable();
  const picture = sharp(bytes, { limitInputPixels: false });
  const { format, width, height } = await picture.metadata().catch(unreadable);
  if (!formats.includes(format)) unreadable();
  if (width * height > limits.photoPixels) {
    throw new Refusal("too_large", `Choose a photo of at most ${limits.photoPixels / 1e6} megapixels.`);
  }

  const quality = photoQuality * 100;
  const full = await picture
    .autoOrient()
    .resize(photoSide, photoSide, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality })
    .toBuffer()
    .catch(unreadable);
  return {
    full,
    thumbnail: await sharp(full).resize(thumbnailSide, thumbnailSide).jpeg({ quality }).toBuffer(),
  };
}
