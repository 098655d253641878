import { alphabetical, isCountry, type Place } from "@lambkin/domain";
import type { Option } from "@lambkin/ui";
import zones from "@vvo/tzdb/raw-time-zones.json";
import { uniqBy } from "es-toolkit";
import { getCalendars, getLocales } from "expo-localization";

export const timezoneOptions: Option<string>[] = zones.map(
  ({ name, alternativeName, mainCities, countryName }) => ({
    value: name,
    label: `${name.split("/").at(-1)?.replaceAll("_", " ")} (${alternativeName})`,
    detail: [countryName, ...mainCities.slice(0, 3)].join(" · "),
  }),
);

export const countryOptions: Option<string>[] = alphabetical(
  uniqBy(zones, (zone) => zone.countryCode)
    .filter((zone) => isCountry(zone.countryCode))
    .map((zone) => ({ value: zone.countryCode, label: zone.countryName })),
  (option) => option.label,
);

/** Where the device seems to be. Its zone tells the country better than its language does. */
export function suggestedPlace(): Place {
  const name = getCalendars()[0].timeZone ?? "";
  const zone = zones.find((it) => it.name === name) ?? zones.find((it) => it.group.includes(name));
  return { timezone: zone?.name ?? "", country: zone?.countryCode || (getLocales()[0].regionCode ?? "") };
}
