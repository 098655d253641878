import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";

export function isCountry(code: string): boolean {
  return isSupportedCountry(code);
}

/** A number as typed in the ministry's country, in E.164, or null where it could not be dialled. */
export function normalizePhone(typed: string, country: string): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // Numbers copied from a phone's contacts come wrapped in invisible direction marks.
  const visible = typed.replace(/\p{Cf}/gu, "").trim();
  const phone = parsePhoneNumberFromString(visible, { defaultCountry, extract: false });
  if (!phone) return null;
  // A full-length number may be in an area code newer than the library's tables.
  return phone.isValid() || (phone.isPossible() && phone.nationalNumber.length >= 10) ? phone.number : null;
}

/** "(615) 555-0142" at home, and with its country code from abroad. */
export function formatPhone(e164: string, country: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  const atHome = phone.getPossibleCountries().some((possible) => possible === country);
  return atHome ? phone.formatNational() : phone.formatInternational();
}
