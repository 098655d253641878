import { clamp } from "es-toolkit";

/** A stored photo's longer side in pixels, and its JPEG quality. */
export const photoSide = 800;
export const photoQuality = 0.8;
const mostZoom = 4;

export interface Size {
  width: number;
  height: number;
}

export interface Crop extends Size {
  originX: number;
  originY: number;
}

/** How a person has framed a picture. The centre is in the picture's own pixels. */
export interface Framing {
  aspect: number;
  zoom: number;
  x: number;
  y: number;
}

/** The whole pixels that a framing shows. It slides back in wherever it would leave the picture. */
export function cropOf(picture: Size, { aspect, zoom, x, y }: Framing): Crop {
  const across = Math.min(picture.width, picture.height * aspect) / clamp(zoom, 1, mostZoom);
  const width = clamp(Math.round(across), 1, picture.width);
  const height = clamp(Math.round(across / aspect), 1, picture.height);
  return {
    width,
    height,
    originX: clamp(Math.round(x - width / 2), 0, picture.width - width),
    originY: clamp(Math.round(y - height / 2), 0, picture.height - height),
  };
}

/** The same framing held within its limits, so that a drag or a pinch past the edge builds up no slack. */
export function reframed(picture: Size, framing: Framing): Framing {
  const { width, height } = cropOf(picture, framing);
  return {
    aspect: framing.aspect,
    zoom: clamp(framing.zoom, 1, mostZoom),
    x: clamp(framing.x, width / 2, picture.width - width / 2),
    y: clamp(framing.y, height / 2, picture.height - height / 2),
  };
}
