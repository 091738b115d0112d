import {
  fieldRefusal,
  type Instant,
  presentZoneName,
  type TimeZoneChoice,
  unique,
  zoneCity,
} from '@tierwalk/domain';
import { properZoneName } from '../../time/zone';

export function requireZone(name: string): string {
  const timeZone = properZoneName(name);
  if (!timeZone)
    throw fieldRefusal('invalid', 'timeZone', 'Choose a time zone from the list, such as America/Detroit');
  return timeZone;
}

function commonName(timeZone: string, now: Instant): string {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' });
  return format.formatToParts(new Date(now)).find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

let choices: TimeZoneChoice[] | undefined;

/** By city. Naming some 400 zones is slow, so it is done once. */
export function listTimeZones(now: Instant): TimeZoneChoice[] {
  choices ??= unique([...Intl.supportedValuesOf('timeZone'), 'UTC'].map(presentZoneName))
    .sort((a, b) => zoneCity(a).localeCompare(zoneCity(b)))
    .map((id) => ({ id, name: commonName(id, now) }));
  return choices;
}
