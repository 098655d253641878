import { fullName, type PaperTag } from "@lambkin/domain";
import { fromByteArray } from "base64-js";
import { labelSizes, type LabelSize } from "./label-sizes";
import { tagSvg } from "./tag-layout";

/** What the system is given to print: a page for each tag, at the label's true size. */
export function tagsHtml(tags: readonly PaperTag[], size: LabelSize): string {
  const { width, height } = labelSizes[size];
  // A point short of the page, since rounding would otherwise feed a blank label after each.
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Tags</title><style>
@page { size: ${width}pt ${height}pt; margin: 0 }
body { margin: 0 }
body > svg { display: block; width: 100%; aspect-ratio: ${width} / ${height - 1} }
body > svg + svg { break-before: page }
</style><body>${tags.map((tag) => tagSvg(tag, size)).join("")}</body></html>`;
}

export interface TagPicture {
  source: { uri: string };
  accessibilityLabel: string;
  style: { aspectRatio: number };
}

/** A tag as it would print, as the props of an image. */
export function tagPicture(tag: PaperTag, size: LabelSize): TagPicture {
  const svg = fromByteArray(new TextEncoder().encode(tagSvg(tag, size)));
  return {
    source: { uri: `data:image/svg+xml;base64,${svg}` },
    accessibilityLabel: tag.kind === "name" ? `Name tag for ${fullName(tag)}` : `Claim tag ${tag.code}`,
    style: { aspectRatio: labelSizes[size].width / labelSizes[size].height },
  };
}
