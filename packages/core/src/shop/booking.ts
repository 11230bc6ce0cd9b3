export interface Location {
  id: string;
  name: string;
  address: string;
  postcode: string;
  town: string;
  lat: number;
  lng: number;
  timeZone: string;
  /** Such as "Mon-Fri 07:00-11:00; Sat 08:00-10:00". */
  hours: string;
  /** How many draws can run at once. */
  seats: number;
  open: boolean;
  sample: boolean;
}

const HOUR_MS = 3_600_000;
export const SLOT_MINUTES = 15;
export const BOOKING_DAYS = 28;
export const FASTING_HOURS = 12;
export const CANCEL_HOURS = 2;

export function mayCancel(startsAt: Date, now: Date): boolean {
  return startsAt.getTime() - now.getTime() >= CANCEL_HOURS * HOUR_MS;
}

/** Twelve hours before, and at 18:00 on the device's clock the evening before; 17:00 if both fall in one hour. */
export function fastingReminders(startsAt: Date): { evening: Date; fastFrom: Date } {
  const fastFrom = new Date(startsAt.getTime() - FASTING_HOURS * HOUR_MS);
  const evening = new Date(startsAt.getFullYear(), startsAt.getMonth(), startsAt.getDate() - 1, 18);
  const gap = fastFrom.getTime() - evening.getTime();
  if (gap >= 0 && gap < HOUR_MS) evening.setHours(17);
  return { evening, fastFrom };
}

/** Minutes from midnight, on a weekday counted from Sunday as 0. */
export interface OpeningSpan {
  weekday: number;
  from: number;
  to: number;
}

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const SPAN =
  /^([a-z]{3})[a-z]*(?: ?- ?([a-z]{3})[a-z]*)? (\d\d?)[:.]([0-5]\d) ?- ?(\d\d?)[:.]([0-5]\d)$/;

/** Null if any part is not of the form "Mon-Fri 07:00-11:00". */
export function parseHours(text: string): OpeningSpan[] | null {
  const spans: OpeningSpan[] = [];
  for (const part of text.toLowerCase().replace(/[–—]/g, '-').replace(/\s+/g, ' ').split(/[;,]/)) {
    const [, firstDay = '', lastDay = firstDay, ...clock] = SPAN.exec(part.trim()) ?? [];
    const [first, last] = [WEEKDAYS.indexOf(firstDay), WEEKDAYS.indexOf(lastDay)];
    const [from, to] = [0, 2].map(at => Number(clock[at]) * 60 + Number(clock[at + 1]));
    if (
      first < 0 ||
      last < 0 ||
      from === undefined ||
      to === undefined ||
      from >= to ||
      to > 24 * 60
    )
      return null;
    for (let step = 0; step <= (last - first + 7) % 7; step++)
      spans.push({ weekday: (first + step) % 7, from, to });
  }
  return spans;
}

function plain(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s-]/g, '');
}

/** By town, else by postcode: those that share the longest beginning with it. */
export function searchLocations(locations: Location[], typed: string): Location[] {
  const text = plain(typed);
  const inTown = locations.filter(({ town }) => plain(town).startsWith(text));
  if (inTown.length) return inTown;
  for (let length = text.length; length > 0; length--) {
    const near = locations.filter(({ postcode }) =>
      plain(postcode).startsWith(text.slice(0, length))
    );
    if (near.length) return near;
  }
  return [];
}

/** "Tue 12 Jan, 08:15", on the clock of the place. */
export function formatSlot(startsAt: string, timeZone: string): { day: string; time: string } {
  const at = new Date(startsAt);
  return {
    day: at.toLocaleDateString('en-GB', {
      timeZone,
      weekday: 'short',
      day: 'numeric',
      month: 'short',
    }),
    time: at.toLocaleTimeString('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' }),
  };
}
