import moment from 'moment-timezone';

import { HttpError } from '../../http/httpError';

/** Returns the IANA spelling of `name`, which may differ in letter case. */
export function requireTimeZone(name: string): string {
  const timeZone = moment.tz.names().find((zone) => zone.toLowerCase() === name.toLowerCase());
  if (!timeZone) {
    throw new HttpError(400, 'invalid_input', 'Choose a time zone, such as Europe/London.');
  }
  return timeZone;
}

/** Lists the zones in use by some country, which leaves out deprecated aliases. */
export function listTimeZones(): string[] {
  const zones = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set([...zones, 'UTC'])].sort();
}
