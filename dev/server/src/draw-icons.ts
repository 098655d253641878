// `npm run icons`: redraws the app's icon files from the mark in packages/theme.
import { fileURLToPath } from "node:url";
import { lambShapes, markSvg, palettes } from "@lambkin/theme";
import sharp from "sharp";

const framed = (margin: number, ground: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${120 + 2 * margin} ${120 + 2 * margin}">${ground}${lambShapes}</svg>`;

const icons: Record<string, [svg: string, size: number]> = {
  icon: [framed(0, `<rect width="120" height="120" fill="${palettes.light.clay}"/>`), 1024],
  // Android may crop anything outside the middle two thirds.
  "adaptive-icon": [framed(28, ""), 1024],
  splash: [markSvg, 512],
  favicon: [markSvg, 96],
};

for (const [name, [svg, size]] of Object.entries(icons)) {
  const file = fileURLToPath(new URL(`../../../apps/mobile/assets/${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg)).resize(size).png().toFile(file);
}
