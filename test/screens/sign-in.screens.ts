import { newEmail } from "@lambkin/server/test/ministry";
import { button, expect, field, heading } from "../support/fixtures";
import { shoot } from "../support/shoot";

shoot("sign-in", ({ open }) => open(null));

shoot("sign-in-code", async ({ open }) => {
  const page = await open(null);
  await field(page, "Email").fill(newEmail("hannah"));
  await button(page, "Send code").click();
  await expect(heading(page, "Check your email")).toBeVisible();
  await field(page, "Code").fill("4827");
  return page;
});

shoot("sign-in-no-ministry", ({ open }) => open(newEmail("hannah")));
shoot("sign-in-new-ministry", ({ open }) => open(newEmail("hannah"), "/welcome/new"));
