import { kid, newEmail, parent } from "@lambkin/server/test/ministry";
import { lookAt, plainPhoto, sidewaysPhoto } from "@lambkin/server/test/pictures";
import { button, choose, expect, field, heading, shown, test } from "../support/fixtures";
import { choosePhoto } from "../support/photos";
import { site } from "../support/site";

const group = (scope, name) => scope.getByRole("group", { name, exact: true });
const chip = (scope, name) => scope.getByRole("checkbox", { name, exact: true });
const row = (scope, start) => scope.getByRole("button", { name: new RegExp(`^${start}`) });
const familiesOf = async (ministry) => (await ministry.admin.syncDirectory()).items;
const goOffline = (page) => page.route("**/api/**", (request) => request.abort());

async function fill(scope, values) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

async function expectPhoto(page, of, width) {
  await expect(page.getByRole("img", { name: `Photo of ${of}` })).toHaveJSProperty("naturalWidth", width);
}

test("acceptance 01: a new account adds a family, and the kid shows an allergy badge", async ({ open }) => {
  const email = newEmail("hannah");
  const page = await open(null);
  await fill(page, { Email: email });
  await button(page, "Send code").click();
  await expect(heading(page, "Check your email")).toBeVisible();
  await fill(page, { Code: (await site.mailsTo(email))[0].subject.match(/\d{6}/)[0] });
  await button(page, "Create a ministry").click();
  await fill(page, { "Ministry name": "Grace Kids", "Your name": "Hannah Reed" });
  await button(page, "Create ministry").click();

  await page.getByRole("link", { name: "Families" }).click();
  await expect(heading(page, "Add your first family")).toBeVisible();
  await button(page, "Add family").click();
  await fill(group(page, "Parent 1"), {
    "First name": "Rosa",
    "Last name": "Alvarez",
    Phone: "615.555.0142",
  });
  await button(page, "Add another parent").click();
  await fill(group(page, "Parent 2"), { "First name": "Daniel" });
  await fill(group(page, "Kid 1"), { "First name": "Sofia" });
  await chip(page, "Peanuts").click();
  await button(page, "Save family").click();

  await expect(group(page, "Sofia Alvarez")).toContainText("Allergy: Peanuts");
  await expect(row(page, "Rosa")).toContainText("(615) 555-0142");
  await button(page, "Back").click();
  await expect(row(page, "Alvarez")).toContainText(/Rosa, Daniel · Sofia.*Allergy: Peanuts/);
});

test("a volunteer searches, filters and reads every family offline, and is offered no way to edit", async ({
  open,
  ministry,
}) => {
  const choir = await ministry.addTag("Choir");
  await ministry.addFamily([
    parent("Inés", { last: "Núñez", phone: "+1 615 555 0142" }),
    kid("Lucía", { last: "Núñez", grade: 3, allergies: "Tree nuts. EpiPen in her blue bag." }),
  ]);
  await ministry.addKid("Finn", {
    last: "O’Brien",
    school: "Oak Hill",
    specialNeeds: "Hearing aid",
    tagIds: [choir.id],
  });
  await ministry.admin.archiveFamily({
    id: (await ministry.addKid("Eli", { last: "Park" })).familyId,
    archived: true,
  });
  const page = await open((await ministry.addStaff()).email, "/families");
  const listed = row(page, "(Núñez|O’Brien|Park)");
  await expect(listed).toHaveText([/Núñez/, /O’Brien/]);
  await goOffline(page);

  for (const [search, name] of Object.entries({
    nunez: /Núñez/,
    OBRIEN: /O’Brien/,
    "555-0142": /Núñez/,
    "oak h": /O’Brien/,
  })) {
    await fill(page, { "Search families": search });
    await expect(listed).toHaveText([name]);
  }
  await fill(page, { "Search families": "park" });
  await button(page, "Show 1 archived match").click();
  await page.reload();
  await expect(listed).toHaveText([/Park/]);

  for (const [narrow, name] of [
    [() => chip(page, "Allergies").click(), /Núñez/],
    [() => chip(page, "Needs").click(), /O’Brien/],
    [() => choose(page, "Tag", "Choir"), /O’Brien/],
    [() => choose(page, "Grade", "Grade 3"), /Núñez/],
  ]) {
    await chip(page, "All").click();
    await narrow();
    await expect(listed).toHaveText([name]);
  }
  await listed.click();
  await expect(group(page, "Lucía Núñez")).toContainText("Tree nuts. EpiPen in her blue bag.");
  await expect(button(page, "Call Inés")).toBeVisible();
  await expect(row(page, "(Edit|Add|Archive|Text)")).toHaveCount(0);
});

test("the form explains mistakes, suggests a grade and a school, and points out a duplicate", async ({
  open,
  ministry,
}) => {
  await ministry.addFamily([
    parent("Rosa", { phone: "(615) 555-0142" }),
    kid("Sofia", { school: "Oak Hill" }),
  ]);
  const page = await open(ministry.adminEmail, "/families/new", { viewport: { width: 1280, height: 800 } });
  const [mother, child] = [group(page, "Parent 1"), group(page, "Kid 1")];
  await fill(mother, { "First name": "Claire", "Last name": "Bennett", Phone: "555-0142", Email: "claire@" });
  await fill(child, { Birthdate: "2199-01-01" });
  await button(page, "Save family").click();
  await expect(page.getByRole("alert")).toHaveText([
    /area code/,
    /an email like/,
    /first name/,
    /in the future/,
  ]);

  await fill(mother, { Phone: "+1 615 555 0142", Email: newEmail("claire") });
  await expect(mother).toContainText("Rosa Alvarez, in the Alvarez family, has the same phone.");
  await mother.getByRole("switch", { name: "Parent portal" }).click();
  await fill(child, { "First name": "Owen", Birthdate: `${new Date().getFullYear() - 9}-03-01` });
  await row(child, "Grade [34], going by age").click();
  await button(child, "Oak Hill").click();
  await button(page, "Save family").click();
  await button(page, "Save anyway").click();
  await expect(heading(page, "Bennett family")).toBeVisible();
  await expect(row(page, "Owen")).toContainText(/Grade [34] · Oak Hill/);

  await button(page, "Add a person").click();
  await fill(page, { "First name": "Wren" });
  await button(page, "Save").click();
  await button(page, "Edit family").click();
  await fill(page.getByRole("dialog"), {
    Address: "9 Cedar Row",
    "Emergency contact": "Elena Ruiz",
    "Emergency phone": "6155550109",
  });
  await button(page, "Save").click();
  await expect(group(page, "Emergency contact")).toContainText("Elena Ruiz(615) 555-0109");
  await expect(row(page, "Bennett")).toContainText("Claire · Owen, Wren");
  await expect
    .poll(async () => (await familiesOf(ministry)).find((it) => it.address)?.people[0].portal)
    .toBe("invited");
});

test("a sideways 12-megapixel photo is stored upright at 800 px with no location, then cropped and removed", async ({
  open,
  ministry,
}) => {
  const { id } = await ministry.addFamily();
  const original = await sidewaysPhoto();
  async function stored() {
    const { photoKey } = await ministry.admin.getFamily({ id });
    return photoKey && ministry.admin.getPhoto({ photoKey }).then(({ bytes }) => lookAt(bytes), String);
  }
  const page = await open(ministry.adminEmail, `/families/${id}`);
  await button(page, "Add a photo").click();
  await choosePhoto(page, Buffer.from("%PDF-1.7\n"));
  await expect(page.getByRole("alert")).toContainText("isn't a photo");

  await choosePhoto(page, original);
  await button(page, "Use photo").click();
  await expectPhoto(page, "Alvarez family", 600);
  await expect.poll(stored).toEqual({ format: "jpeg", width: 600, height: 800, top: "red", bottom: "blue" });

  await button(page, "View photo").click();
  await choosePhoto(page, original);
  await page.getByRole("tab", { name: "Square" }).click();
  await button(page, "Zoom in").click({ clickCount: 3 });
  await page.getByRole("img", { name: "The part of the photo to keep" }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 100, { steps: 20 });
  await page.mouse.up();
  await button(page, "Use photo").click();
  await expect.poll(stored).toMatchObject({ width: 800, height: 800, top: "blue", bottom: "blue" });

  await page.reload();
  await expectPhoto(page, "Alvarez family", 800);
  for (const name of ["View photo", "Remove photo", "Remove"]) await button(page, name).click();
  await expect.poll(stored).toBeNull();
});

test("a family with a photo added offline shows at once, survives a reload, and arrives once", async ({
  open,
  ministry,
}) => {
  const page = await open(ministry.adminEmail, "/families");
  await button(page, "Add family").click();
  await goOffline(page);
  await button(page, "Remove Parent 1").click();
  await fill(page, { "First name": "Micah", "Last name": "Okafor" });
  await row(page, "Family photo").click();
  await choosePhoto(page, await plainPhoto(1600, 1200));
  await button(page, "Use photo").click();
  await button(page, "Save family").click();
  await expect(shown(page, "Saved when back online")).toBeVisible();
  await expectPhoto(page, "Okafor family", 800);

  await page.reload();
  await expectPhoto(page, "Okafor family", 800);
  expect(await familiesOf(ministry)).toEqual([]);
  await page.unrouteAll();
  await expect
    .poll(() => familiesOf(ministry))
    .toMatchObject([{ photoKey: expect.any(String), people: [{ first: "Micah" }] }]);
});

test("a person settles two edits of an allergy, in the open form and after being offline", async ({
  open,
  ministry,
}) => {
  const { id } = await ministry.addKid("Sofia", { allergies: "Peanuts" });
  const { client: sam } = await ministry.addStaff({ role: "admin" });
  const saved = async () => (await familiesOf(ministry))[0].people[0].allergies;
  const page = await open(ministry.adminEmail, `/families/people/${id}`);
  const versions = group(page, "Allergies: two versions");

  await button(page, "Edit Sofia").click();
  await fill(page, { Allergies: "Eggs" });
  await sam.updatePerson({ id, allergies: { from: "Peanuts", to: "Soy" } });
  await button(page, "Save").click();
  await expect(page.getByRole("alert").first()).toContainText("Someone else changed");
  await expect(versions).toContainText(/Sam Lee.*Soy.*Yours.*Eggs/);
  await button(page, "Keep mine").click();
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect.poll(saved).toBe("Eggs");

  await goOffline(page);
  await button(page, "Edit care notes").click();
  await chip(page, "Dairy").click();
  await button(page, "Save").click();
  await expect(shown(page, "Saved when back online")).toBeVisible();
  await sam.updatePerson({ id, allergies: { from: "Eggs", to: "Sesame" } });
  await page.unrouteAll();
  await row(page, "1 change needs a look").click();
  await expect(versions).toContainText(/Sesame.*Yours.*Eggs, Dairy/);
  expect(await saved()).toBe("Sesame");
  await button(page, "Keep both").click();
  await expect.poll(saved).toBe("Sesame\nEggs, Dairy");

  await button(page, "Back").click();
  await button(page, "Care note history").click();
  await expect(page.getByRole("dialog")).toContainText(/Hannah Reed.*Was: Sesame.*Sam Lee.*Was: Eggs/s);
});

test("pickup lists are plain on the record, and a bar outlives the barred parent's record", async ({
  open,
  ministry,
}) => {
  const { people } = await ministry.addFamily([parent("Rosa"), parent("Rick"), kid("Sofia"), kid("Mateo")]);
  const page = await open(ministry.adminEmail, `/families/people/${people[2].id}`);
  await button(page, "Add an adult").click();
  await fill(page, { "Adult's full name": "Elena Ruiz", Note: "Grandmother" });
  await button(page, "Save").click();
  await button(page, "Add an adult").click();
  await page.getByRole("tab", { name: "Must not collect" }).click();
  await page.getByRole("radio", { name: "Rick Alvarez" }).click();
  await chip(page, "Mateo").click();
  await button(page, "Save").click();
  await expect(group(page, "Pickup")).toContainText(
    /Rick AlvarezMust not collect.*Elena RuizMay also collectGrandmother/,
  );

  for (const name of ["Take Elena Ruiz off the list", "Take off", "Open family"])
    await button(page, name).click();
  await expect(shown(page, "Rick must not collect Sofia and Mateo.")).toBeVisible();
  for (const name of ["Edit parents", "Archive or delete Rick", "Delete", "Delete for good"])
    await button(page, name).click();
  await expect(shown(page, "Deleted Rick Alvarez")).toBeVisible();
  await expect(shown(page, "Must not collect: Rick Alvarez")).toHaveCount(2);
  await expect(shown(page, "Elena Ruiz")).toHaveCount(0);
});

test("a family is archived, restored and deleted, but not while its kid is checked in", async ({
  open,
  ministry,
}) => {
  const [mia, eli] = [await ministry.addKid("Mia"), await ministry.addKid("Eli", { last: "Park" })];
  const photo = await ministry.admin.setPhoto({
    photoKey: crypto.randomUUID(),
    of: "person",
    ownerId: mia.id,
    bytes: await plainPhoto(),
  });
  const now = await ministry.addEvent();
  await ministry.checkIn(now, [eli]);
  const { eventTypeId, roomIds } = now;
  await ministry.checkIn(
    await ministry.addEvent({ eventTypeId, roomIds, startsAt: "2026-01-04T15:00:00Z" }),
    [mia],
  );
  const page = await open(ministry.adminEmail, "/families");
  await row(page, "Park").click();
  await button(page, "Archive or delete this family").click();
  await expect(shown(page, "Eli is checked in right now.")).toBeVisible();
  await expect(button(page, "Delete")).toHaveCount(0);

  await button(page, "Archive").click();
  await expect.poll(() => ministry.admin.getFamily({ id: eli.familyId })).toMatchObject({ archived: true });
  for (const name of ["Restore", "Back"]) await button(page, name).click();

  await row(page, "Alvarez").click();
  await button(page, "Archive or delete this family").click();
  await expect(page.getByRole("dialog")).toContainText("1 photo and 1 check-in");
  for (const name of ["Delete", "Delete for good"]) await button(page, name).click();
  await expect(row(page, "(Alvarez|Park)")).toHaveText([/Park/]);
  await expect.poll(() => familiesOf(ministry)).toMatchObject([{ id: eli.familyId, archived: false }]);
  await expect(ministry.admin.getPhoto(photo)).rejects.toMatchObject({ status: 404 });
});
