import { addHistory } from "@lambkin/server/test/history";
import { maxFontScales, textSteps } from "@lambkin/theme";
import { lock, sundayMorning } from "../support/kiosk";
import { logins, shoot } from "../support/shoot";

const fontScale = 1.3;

// A browser has no system font scale. This CSS imitates one, except for the limits that single components set.
const scaledTextCss = Object.entries(textSteps)
  .map(([name, { size, line }]) => {
    const scale = size >= textSteps.title.size ? maxFontScales.display : fontScale;
    return `.text-${name}:not([role=navigation] *) { font-size: ${size * scale}px; line-height: ${line * scale}px }`;
  })
  .join("\n");

function shootLargeText(name, openPage) {
  shoot(`large-text-${name}`, async (fixtures) => {
    const page = await openPage(fixtures);
    await page.addStyleTag({ content: scaledTextCss });
    return page;
  });
}

shootLargeText("home", ({ open }) => open(logins.volunteer));

shootLargeText("room", async ({ open, ministry }) => {
  const { event, room, mia, eli } = await sundayMorning(ministry, { name: "Grades 1–5", capacity: 40 });
  await ministry.checkIn(event, [mia, eli]);
  return open(ministry.adminEmail, `/events/${event.id}/rooms/${room.id}`);
});

shootLargeText("streaks", async ({ open, ministry }) => {
  const longName = { last: "Featherstonehaugh-Montgomery" };
  await addHistory(ministry, { Bartholomew: "1111", Mia: "0111" }, { Bartholomew: longName });
  return open(ministry.adminEmail, "/stats");
});

shootLargeText("kiosk", async ({ open, ministry }) => {
  await sundayMorning(ministry);
  return lock(await open(ministry.adminEmail, "/kiosk"));
});
