import { readFile } from "node:fs/promises";
import { formatDate, shiftDate, weekOf } from "@lambkin/domain";
import { addHistory } from "@lambkin/server/test/history";
import { parent } from "@lambkin/server/test/ministry";
import { parse } from "csv-parse/sync";
import { button, choose, expect, field, shown, test } from "../support/fixtures";
import { waitForIdle } from "../support/idle";
import { blockApi } from "../support/network";

const kidRows = (page) => page.getByRole("button", { name: /Current streak \d/ });
const kidRow = (page, first) => kidRows(page).filter({ hasText: first });
const tile = (page, name) => page.getByRole("checkbox", { name, exact: true });

async function chooseDates(page, from, to) {
  await choose(page, "Range", "Custom");
  await field(page, "From").fill(from);
  await field(page, "To").fill(to);
  await button(page, "Show this range").click();
}

async function exported(page) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export CSV").click()]);
  const text = await readFile(await download.path(), "utf8");
  expect(text[0]).toBe("\uFEFF");
  return parse(text, { bom: true, columns: true });
}

test("acceptance 06: a kid at the last 3 of 4 Sunday events has a current streak of 3", async ({
  open,
  ministry,
}) => {
  const { events } = await addHistory(ministry, { Mia: "0111", Eli: "1110" });
  const page = await open(ministry.adminEmail);
  await page.getByRole("link", { name: "Stats" }).click();
  await page.getByRole("tab", { name: "Streaks" }).click();
  await choose(page, "Event type", "Sunday");
  await chooseDates(page, events[0].date, events[3].date);

  await expect(shown(page, "4 gatherings")).toBeVisible();
  await expect(kidRow(page, "Mia")).toHaveAccessibleName(/Current streak 3\. Longest 3\. Attended 3 of 4/);
  await expect(kidRow(page, "Mia").getByText("3", { exact: true })).toBeVisible();
  await expect(kidRow(page, "Eli")).toHaveAccessibleName(/Current streak 0\. Longest 3\./);
});

test("Home, Streaks, the CSV and the kid's page agree, and follow a correction at once", async ({
  open,
  ministry,
}) => {
  const { kids, events } = await addHistory(ministry, { Zoë: "1111000", "=Eli": "1111111" });
  const [home, person, streaks] = await Promise.all(
    ["/", `/families/people/${kids.Zoë.id}`, "/stats"].map((path) => open(ministry.adminEmail, path)),
  );
  async function expectEverywhere({ current, attended, lastSeen, drifting }) {
    const said = new RegExp(
      `Current streak ${current}. Longest 4. Attended ${attended} of 7. Last seen ${formatDate(lastSeen, "short")}`,
    );
    await expect(kidRow(streaks, "Zoë")).toHaveAccessibleName(said);
    await expect(kidRow(person, "Sunday")).toHaveAccessibleName(said);
    await expect(tile(streaks, `${drifting} Drifting`)).toBeVisible();
    await expect(shown(home, "Zoë missed the last 3")).toHaveCount(drifting);
    expect(await exported(streaks)).toMatchObject([
      { "First name": "'=Eli", "Current streak": "7" },
      {
        ...{
          "First name": "Zoë",
          "Current streak": `${current}`,
          "Longest streak": "4",
          Attended: `${attended}`,
        },
        ...{
          "Out of": "7",
          "Last seen": lastSeen,
          Drifting: drifting ? "Yes" : "No",
          [events[6].date]: `${current}`,
        },
      },
    ]);
  }
  async function correctTheLatest(answer) {
    await kidRow(streaks, "Zoë").click();
    await button(streaks, `Change ${formatDate(events[6].date)}`).click();
    await button(streaks, answer).click();
    await expect(shown(streaks, "Leave it")).toHaveCount(0);
    await button(streaks, "Close").click();
  }

  const atFirst = { current: 0, attended: 4, lastSeen: events[3].date, drifting: 1 };
  await expectEverywhere(atFirst);
  await correctTheLatest("Came at 9:00 AM");
  await expectEverywhere({ current: 1, attended: 5, lastSeen: events[6].date, drifting: 0 });
  await correctTheLatest("Wasn't there at 9:00 AM");
  await expectEverywhere(atFirst);
});

test("it is two taps from a drifting kid on Home to telling their parent that they are missed", async ({
  open,
  ministry,
}) => {
  const { kids } = await addHistory(ministry, { Owen: "111000", Mia: "111111" });
  await ministry.admin.addPerson(parent("Claire", { familyId: kids.Owen.familyId, phone: "615 555 0142" }));
  const page = await open(ministry.adminEmail);
  await shown(page, "1 kid is drifting from Sunday").click();
  await button(page, "Text the parents of 1 kid").click();
  await expect(shown(page, /Hi Claire.*We've missed Owen/)).toBeVisible();
});

test("a text to a parent gives the whole streak, even where the range cuts it", async ({
  open,
  ministry,
}) => {
  const { kids } = await addHistory(ministry, { Mia: "1".repeat(15) });
  await ministry.admin.addPerson(parent("Rosa", { familyId: kids.Mia.familyId, phone: "615 555 0142" }));
  const page = await open(ministry.adminEmail, "/stats?show=perfect");
  await expect(kidRow(page, "Mia")).toHaveAccessibleName(/Current streak 12\..* 15 in a row in all/);
  await button(page, "Text the parents of 1 kid").click();
  await expect(shown(page, /Hi Rosa.*15 in a row for Mia/)).toBeVisible();
});

test("the list is filtered, sorted and searched, and its choices outlast a restart", async ({
  open,
  ministry,
}) => {
  const choir = await ministry.addTag("Choir");
  const { kids, events, addService } = await addHistory(
    ministry,
    { Mia: "11111", Zoë: "00011", Eli: "11110" },
    { Mia: { grade: 3 }, Zoë: { grade: 3, tagIds: [choir.id] } },
  );
  await ministry.checkIn(await addService(events[4].date, "11:00"), [kids.Zoë]);
  const page = await open((await ministry.addStaff()).email, "/stats");
  await expect(kidRows(page)).toHaveText([/Mia/, /Zoë/, /Eli/]);
  await expect(kidRow(page, "Mia")).toHaveAccessibleName(/Reached 5 in a row/);
  await expect(page.getByRole("button", { name: /Export|Text/ })).toHaveCount(0);

  await tile(page, "1 Never missed").click();
  await expect(kidRows(page)).toHaveText([/Mia/]);
  await button(page, "Search").click();
  await page.getByRole("searchbox").fill("zoe");
  await button(page, "Show everyone").click();

  await button(page, "Filter").click();
  await page.getByRole("radio", { name: "Name" }).click();
  await page.getByRole("checkbox", { name: "Grade 3" }).click();
  await button(page, "Done").click();
  await choose(page, "Count streaks", "By service");
  await choose(page, "Range", "4 weeks");
  await expect(shown(page, "5 gatherings")).toBeVisible();

  await waitForIdle(page);
  await page.reload();
  await expect(kidRows(page)).toHaveText([/Mia/, /Zoë/]);
  await expect(kidRow(page, "Mia")).toHaveAccessibleName(/Current streak 0\. Longest 4\. Attended 4 of 5/);
  await button(page, "Search").click();
  await page.getByRole("searchbox").fill("zoe");
  await expect(kidRows(page)).toHaveText([/Zoë/]);
});

test("a snow day is pointed out and cancelled, offline too, and a bad range is explained", async ({
  open,
  ministry,
}) => {
  const { events } = await addHistory(ministry, { Mia: "1101" });
  const page = await open(ministry.adminEmail, "/stats");
  await expect(shown(page, `Nobody came on ${formatDate(events[2].date)}.`)).toBeVisible();
  await blockApi(page);
  await button(page, "Mark it cancelled").click();
  await expect(kidRow(page, "Mia")).toHaveAccessibleName(/Current streak 3\./);
  await page.unrouteAll();
  await expect
    .poll(() => ministry.admin.getEvent({ eventId: events[2].id }))
    .toMatchObject({ cancelled: true });

  await chooseDates(page, "2020-02-01", "2020-01-01");
  await expect(shown(page, "The end can't be before the start.")).toBeVisible();
  await field(page, "To").fill("2020-03-01");
  await button(page, "Show this range").click();
  await expect(shown(page, "No events in this range")).toBeVisible();
});

test("Trends gives the same weeks on the chart, in the table and in the CSV", async ({ open, ministry }) => {
  const { events } = await addHistory(ministry, { Mia: "111111", Eli: "000111", Zoë: "000100" });
  await ministry.admin.updateEvent({ eventId: events[4].id, cancelled: true });
  const weeks = events.slice(3).map(({ date }) => weekOf(date));
  const page = await open(ministry.adminEmail, "/stats?tab=trends");
  await chooseDates(page, weeks[0], shiftDate(weeks[2], { days: 6 }));
  await expect(page.getByRole("group", { name: "Weekly attendance" })).toContainText(
    /2\.5\s*a week\s*\+150%/,
  );

  await page.getByRole("img", { name: /week by week/ }).hover({ position: { x: 40, y: 80 } });
  await expect(shown(page, `Week of ${formatDate(weeks[0], "withYear")}: 3 kids`)).toBeVisible();

  await page.getByRole("checkbox", { name: "Table" }).click();
  await expect(
    page.getByRole("group", { name: `Week of ${formatDate(weeks[1], "withYear")}` }),
  ).toContainText("No event");
  expect(await exported(page)).toMatchObject([
    { "Week of": weeks[0], "All kids": "3", "Room A": "3", "All kids (period before)": "1" },
    { "Week of": weeks[1], "All kids": "" },
    { "Week of": weeks[2], "All kids": "2" },
  ]);
});
