import type { Services } from '../services';

const TOWNS: [town: string, postcode: number, lat: number, lng: number][] = [
  ['Berlin', 10115, 52.52, 13.4],
  ['Hamburg', 20095, 53.55, 9.99],
  ['München', 80331, 48.14, 11.58],
  ['Köln', 50667, 50.94, 6.96],
  ['Frankfurt', 60311, 50.11, 8.68],
  ['Stuttgart', 70173, 48.78, 9.18],
  ['Düsseldorf', 40213, 51.23, 6.78],
  ['Leipzig', 4109, 51.34, 12.37],
  ['Dortmund', 44135, 51.51, 7.47],
  ['Bremen', 28195, 53.08, 8.8],
  ['Dresden', 1067, 51.05, 13.74],
  ['Hannover', 30159, 52.37, 9.73],
  ['Nürnberg', 90402, 49.45, 11.08],
  ['Freiburg', 79098, 48, 7.85],
  ['Kiel', 24103, 54.32, 10.13],
  ['Erfurt', 99084, 50.98, 11.03],
  ['Rostock', 18055, 54.09, 12.13],
  ['Kassel', 34117, 51.31, 9.49],
  ['Münster', 48143, 51.96, 7.63],
  ['Mainz', 55116, 50, 8.27],
];
const PER_TOWN = 12;

/** Made-up places on a spiral round each town's centre, for trying the booking flow. */
export async function seedSampleLocations({ settings, unrestricted: db }: Services): Promise<void> {
  if (settings.mode !== 'local') {
    await db.updateTable('locations').set({ open: false }).where('sample', '=', true).execute();
    return;
  }
  if (await db.selectFrom('locations').select('id').limit(1).executeTakeFirst()) return;
  const rows = TOWNS.flatMap(([town, postcode, lat, lng]) =>
    Array.from({ length: PER_TOWN }, (_, index) => ({
      name: `Sample lab ${town} ${index + 1}`,
      address: `Beispielweg ${index + 1}`,
      postcode: String(postcode + 2 * index).padStart(5, '0'),
      town,
      lat: Number((lat + 0.004 * index * Math.cos(2.4 * index)).toFixed(5)),
      lng: Number((lng + 0.0065 * index * Math.sin(2.4 * index)).toFixed(5)),
      timeZone: 'Europe/Berlin',
      hours: index % 3 ? 'Mon-Fri 07:00-10:00' : 'Mon-Fri 07:30-11:00; Sat 08:00-10:00',
      seats: 1 + (index % 2),
      open: true,
      sample: true,
    }))
  );
  await db
    .insertInto('locations')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
