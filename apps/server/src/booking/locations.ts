import type { Generated } from 'kysely';

import type { Location, LocationInput } from '@vena/core/shop';

import type { Database } from '../database';
import { notFound } from '../http';

declare module '../database/tables' {
  interface Tables {
    locations: LocationInput & { id: Generated<string>; sample: Generated<boolean> };
  }
}

export function listLocations(db: Database): Promise<Location[]> {
  return db.selectFrom('locations').selectAll().orderBy('town').orderBy('name').execute();
}

export function findOpenLocation(db: Database, id: string): Promise<Location> {
  return db
    .selectFrom('locations')
    .selectAll()
    .where('id', '=', id)
    .where('open', '=', true)
    .executeTakeFirstOrThrow(notFound);
}

const UPDATED = ['address', 'town', 'lat', 'lng', 'timeZone', 'hours', 'seats'] as const;

/** A location is known by its name and postcode, so saving it again updates it. */
export async function saveLocations(db: Database, locations: LocationInput[]): Promise<void> {
  await db
    .insertInto('locations')
    .values(locations)
    .onConflict(conflict =>
      conflict
        .columns(['name', 'postcode'])
        .doUpdateSet(eb =>
          Object.fromEntries(UPDATED.map(column => [column, eb.ref(`excluded.${column}`)]))
        )
    )
    .execute();
}
