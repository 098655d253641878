import { addHistory } from "@lambkin/server/test/history";
import { button, choose, shown } from "../support/fixtures";
import { blockApi } from "../support/network";
import { logins, shoot } from "../support/shoot";

/** The demo at a path, after tapping each of these buttons. */
const after =
  (path, ...names) =>
  async ({ open }) => {
    const page = await open(logins.admin, path);
    for (const name of names) await page.getByRole("button", { name }).first().click();
    return page;
  };

const aSunday = /^Sunday, .*2 events/;

shoot("events", after("/events", aSunday));
shoot("events-empty", ({ open, ministry }) => open(ministry.adminEmail, "/events"));
shoot("events-edit", after("/events", aSunday, /^Change/, "Edit event"));
shoot("events-cancel", after("/events", aSunday, /^Change/, "Cancel event"));
shoot("events-delete", after("/events", aSunday, /^Change/, "Delete event"));

shoot("events-new", async (given) => {
  const page = await after("/events", aSunday, "New event")(given);
  await page.getByRole("switch", { name: "Repeat weekly" }).click();
  return page;
});

shoot("stats-empty", ({ open, ministry }) => open(ministry.adminEmail, "/stats"));
shoot("streaks", after("/stats"));
shoot("streaks-drifting", after("/stats?show=drifting"));
shoot("streaks-range", after("/stats", /^Range/));
shoot("streaks-filter", after("/stats", "Filter"));
shoot("streaks-kid", after("/stats?show=drifting", /Current streak/, /^Change/));
shoot("streaks-milestone", after("/stats", /Current streak/));

shoot("streaks-year", async (given) => {
  const page = await after("/stats")(given);
  await choose(page, "Range", "12 months");
  await choose(page, "Count streaks", "By service");
  return page;
});

shoot("streaks-offline", async (given) => {
  const page = await after("/stats", /^Range/)(given);
  await blockApi(page);
  await page.getByRole("radio", { name: /^4 weeks/ }).click();
  return page;
});

shoot("streaks-snow-day", async ({ open, ministry }) => {
  const longName = { last: "Featherstonehaugh-Okonkwo" };
  await addHistory(
    ministry,
    { Mia: "1111101", Maximiliana: "0110100", Eli: "0000000" },
    { Maximiliana: longName },
  );
  return open(ministry.adminEmail, "/stats");
});

shoot("streaks-person", async (given) => {
  const page = await after("/stats", /Current streak/)(given);
  await button(page, "Open profile").click();
  await shown(page, "last 12 months").evaluate((title) => title.scrollIntoView());
  return page;
});

shoot("trends", after("/stats?tab=trends"));

shoot("trends-room", async (given) => {
  const page = await after("/stats?tab=trends", /^Nursery/)(given);
  await choose(page, "Range", "12 months");
  return page;
});

shoot("trends-table", async (given) => {
  const page = await after("/stats?tab=trends")(given);
  await page.getByRole("checkbox", { name: "Table" }).click();
  return page;
});
