import { kid, parent } from "@lambkin/server/test/ministry";
import { sidewaysPhoto } from "@lambkin/server/test/pictures";
import { getRow } from "../support/families";
import { button, expect, field } from "../support/fixtures";
import { choosePhoto } from "../support/photos";
import { logins, shoot } from "../support/shoot";

async function demoFamily(open, name, ...taps) {
  const page = await open(logins.admin, "/families");
  await field(page, "Search families").fill(name);
  for (const tap of [name, ...taps]) await page.getByRole("button", { name: new RegExp(`^${tap}`) }).click();
  return page;
}

shoot("families", ({ open }) => open(logins.admin, "/families"));
shoot("families-empty", ({ open, ministry }) => open(ministry.adminEmail, "/families"));
shoot("families-new", ({ open }) => open(logins.admin, "/families/new"));
shoot("family", ({ open }) => demoFamily(open, "Alvarez"));
shoot("family-no-photo", ({ open }) => demoFamily(open, "Mendoza"));
shoot("family-photo", ({ open }) => demoFamily(open, "Okafor", "View photo"));
shoot("family-delete", ({ open }) => demoFamily(open, "Webb", "Archive or delete"));
shoot("person-kid", ({ open }) => demoFamily(open, "Alvarez", "Sofia"));
shoot("person-parent", ({ open }) => demoFamily(open, "Alvarez", "Rosa"));
shoot("person-edit", ({ open }) => demoFamily(open, "Alvarez", "Sofia", "Edit Sofia"));
shoot("person-care-history", ({ open }) => demoFamily(open, "Castillo", "Diego", "Care note history"));

async function openBarForm({ open }) {
  const page = await demoFamily(open, "Alvarez", "Sofia", "Add an adult");
  await page.getByRole("tab", { name: "Must not collect" }).click();
  return page;
}

shoot("person-pickup", openBarForm);

shoot("person-pickup-similar-name", async ({ open }) => {
  const page = await openBarForm({ open });
  await page.getByLabel("Adult's full name").fill("Danny Alvarez");
  await button(page, "Save").click();
  await expect(button(page, "Pick the parent")).toBeVisible();
  return page;
});

shoot("family-photo-crop", async ({ open }) => {
  const page = await demoFamily(open, "Mendoza", "Add a photo");
  await choosePhoto(page, await sidewaysPhoto());
  await expect(button(page, "Use photo")).toBeVisible();
  return page;
});

shoot("person-care-conflict", async ({ open, ministry }) => {
  const { id } = await ministry.addKid("Sofia", { allergies: "Peanuts" });
  const page = await open(ministry.adminEmail, `/families/people/${id}`);
  await button(page, "Edit care notes").click();
  await field(page, "Allergies").fill("Peanuts, Sesame");
  await ministry.admin.updatePerson({
    id,
    allergies: { from: "Peanuts", to: "Peanuts. EpiPen in her blue bag." },
  });
  await expect(button(page, "Keep both")).toBeVisible();
  return page;
});

shoot("families-search", async ({ open }) => {
  const page = await open(logins.admin, "/families");
  await field(page, "Search families").fill("014");
  return page;
});
shoot("families-no-matches", async ({ open }) => {
  const page = await open(logins.admin, "/families");
  await field(page, "Search families").fill("Lindqvist");
  return page;
});
shoot("family-archived", async ({ open }) => {
  const page = await open(logins.admin, "/families?show=archived");
  await getRow(page, "Lindqvist").click();
  return page;
});
shoot("family-edit", ({ open }) => demoFamily(open, "Alvarez", "Edit family"));

async function addLongNamedFamily(ministry) {
  const last = "Wolfeschlegelsteinhausen-Featherstonehaugh";
  const family = await ministry.addFamily([
    parent("Maximiliana Guadalupe", { last, phone: "6155550142", email: `maximiliana.${last}@example.org` }),
    parent("Bartholomew", { last: "Ramaswamy-Venkataraghavan", phone: "6155550143" }),
    kid("Oluwadamilola", {
      last,
      grade: 3,
      allergies: "Peanuts, Tree nuts, Sesame.\nEpiPen in her blue bag.",
    }),
  ]);
  const kidId = family.people[2].id;
  for (const kind of ["allowed", "barred"])
    await ministry.add("addPickupAdult", { kidId, kind, name: "Bartholomew Ramaswamy-Venkataraghavan" });
  return { familyId: family.id, kidId };
}

shoot("family-long-names", async ({ open, ministry }) =>
  open(ministry.adminEmail, `/families/${(await addLongNamedFamily(ministry)).familyId}`),
);
shoot("person-long-names", async ({ open, ministry }) =>
  open(ministry.adminEmail, `/families/people/${(await addLongNamedFamily(ministry)).kidId}`),
);
