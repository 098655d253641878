import { fileURLToPath } from "node:url";
import { tagsFor } from "@lambkin/domain";
import { expect, test } from "@playwright/test";
import jsQR from "jsqr";
import { build } from "rolldown";
import sharp from "sharp";

const pointsOf = { "4x2": [288, 144], "62x100": [283.5, 175.7], dymo30256: [288, 167] };

const longName = "Maximiliana".repeat(4).slice(0, 40);
const kid = (fields) => ({
  ...{ last: "Alvarez", room: "Grades 1–5", allergies: null },
  ...{ hasSpecialNeeds: false, hasPickupAlert: false, ...fields },
});
const kids = [
  kid({ first: "Zoë", last: "Núñez", allergies: "Peanuts. EpiPen in her blue bag." }),
  kid({
    first: longName,
    last: longName,
    room: "W".repeat(100),
    hasSpecialNeeds: true,
    hasPickupAlert: true,
  }),
  kid({ first: "Eli", allergies: "Milk, eggs and tree nuts. ".repeat(20).slice(0, 500) }),
  kid({ first: "<b>Max</b>", allergies: "<img src=x> & soy" }),
];
const tags = tagsFor(
  {
    checkInId: "5b0e7c0a-52a1-4c0e-9d53-7a31c2f4be19",
    claimCode: "0827",
    startsAt: "2027-01-10T15:00:00.000Z",
    kids,
  },
  { name: "Grace Kids", timezone: "America/Chicago" },
);

/** Runs the browser's real driver, and gives the document that it asks the browser to print. */
async function printed(page, size) {
  const { output } = await build({
    input: fileURLToPath(new URL("../../packages/device/src/drivers/printer.web.ts", import.meta.url)),
    resolve: { extensions: [".web.ts", ".ts", ".js"] },
    output: { format: "iife", name: "driver" },
    write: false,
  });
  await page.goto("about:blank");
  await page.addScriptTag({ content: output[0].code });
  await page.evaluate((job) => globalThis.driver.printer.print(job.tags, job), { tags, size });
  return page.evaluate("printedHtml");
}

test("tags print a page each at true size, with all text as text and a QR that decodes", async ({
  page,
}, testInfo) => {
  await page.addInitScript(
    "window.print = () => (parent.printedHtml = '<!doctype html>' + document.documentElement.outerHTML)",
  );
  for (const [size, [width, height]] of Object.entries(pointsOf)) {
    await page.setContent(await printed(page, size));
    const pdf = await page.pdf({ preferCSSPageSize: true, path: testInfo.outputPath(`${size}.pdf`) });
    const pages = [...pdf.toString("latin1").matchAll(/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)];
    expect(pages).toHaveLength(tags.length);
    for (const [, across, down] of pages) expect(Math.hypot(across - width, down - height)).toBeLessThan(1);

    const labels = page.locator("body > svg");
    const [zoe, long, allergic, markup, claim] = await labels.allTextContents();
    expect(zoe).toMatch(
      /^ZoëNúñez.*ALLERGY: Peanuts. EpiPen in her blue ?bag\.Grades 1–5Sun, Jan 10 · 9:00 AM$/,
    );
    expect(long).toContain(longName + longName);
    expect(long).toContain("Pickup: see leader");
    expect(allergic).toMatch(/ALLERGY: Milk.*MORE: see leader/);
    expect(markup).toMatch(/^<b>Max<\/b>.*<img src=x> & soy/);
    expect(claim).toContain("0827");

    const spills = await page.locator("text").evaluateAll((lines) =>
      lines.filter((line) => {
        const [box, label] = [line.getBBox(), line.ownerSVGElement.viewBox.baseVal];
        return box.x < 0 || box.y < 0 || box.x + box.width > label.width || box.y + box.height > label.height;
      }),
    );
    expect(spills).toEqual([]);

    const picture = sharp(await labels.last().screenshot())
      .ensureAlpha()
      .raw();
    const { data, info } = await picture.toBuffer({ resolveWithObject: true });
    expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe("0827");
  }
});
