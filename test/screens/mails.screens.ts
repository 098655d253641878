import { fileURLToPath } from "node:url";
import { newEmail, newMinistry } from "@lambkin/server/test/ministry";
import { addPortalParent, announce } from "@lambkin/server/test/portal";
import { markSvg } from "@lambkin/theme";
import { expect, test } from "../support/fixtures";
import { site } from "../support/site";

/** Each function triggers one kind of mail, and returns its recipient and a pattern for its subject. */
const triggers = {
  async "sign-in"({ admin }) {
    const email = newEmail();
    await admin.requestCode({ email });
    return { email, subjectPattern: /sign-in code/ };
  },
  async "staff-invitation"(ministry) {
    return { ...(await ministry.addStaff()), subjectPattern: /^Join/ };
  },
  async "portal-invitation"(ministry) {
    return {
      ...(await addPortalParent(ministry, "Wilhelmina-Featherstonehaugh")),
      subjectPattern: /invites you/,
    };
  },
  async notice(ministry) {
    const { email } = await addPortalParent(ministry);
    await announce(ministry);
    return { email, subjectPattern: /^New announcement/ };
  },
};

for (const [name, triggerMail] of Object.entries(triggers)) {
  test(`mail-${name}`, async ({ page }) => {
    const ministry = await newMinistry(site, { name: "St. Bartholomew's Children & Families" });
    const { email, subjectPattern } = await triggerMail(ministry);
    const findMail = async () =>
      (await site.mailsTo(email)).find(({ subject }) => subjectPattern.test(subject));
    await expect.poll(findMail).toBeDefined();

    const { html } = await findMail();
    await page.setContent(html.replace(/cid:[^"]+/, `data:image/svg+xml,${encodeURIComponent(markSvg)}`));
    for (const width of [360, 820]) {
      await page.setViewportSize({ width, height: 640 });
      const screenshotUrl = new URL(`../../screenshots/mail-${name}/${width}.png`, import.meta.url);
      await page.screenshot({ path: fileURLToPath(screenshotUrl) });
      expect(await page.evaluate("document.documentElement.scrollWidth")).toBe(width);
    }
  });
}
