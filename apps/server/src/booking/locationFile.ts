import { ValidationError } from 'yup';

import { locationSchema, type LocationInput } from '@vena/core/shop';
import { readCells, UnreadableError } from '@vena/reader';

import { invalid } from '../http';

const MAX_LOCATIONS = 2000;
const HEADINGS: Record<Exclude<keyof LocationInput, 'open'>, RegExp> = {
  name: /^name$/,
  address: /^(address|street)$/,
  postcode: /^(post(al)?code|zip(code)?)$/,
  town: /^(town|city)$/,
  lat: /^lat(itude)?$/,
  lng: /^(lng|lon|longitude)$/,
  timeZone: /^timezone$/,
  hours: /^(opening)?hours$/,
  seats: /^seats$/,
};

function refuse(message: string): Error {
  return invalid('bad_file', `${message} Nothing was imported.`);
}

function fieldsOf(cells: string[]): (string | undefined)[] {
  return cells.map(
    cell =>
      Object.entries(HEADINGS).find(([, pattern]) =>
        pattern.test(cell.toLowerCase().replace(/[^a-z]/g, ''))
      )?.[0]
  );
}

function readRows(bytes: Uint8Array): string[][] {
  try {
    return readCells(bytes);
  } catch (error) {
    throw error instanceof UnreadableError ? refuse(error.problem.message) : error;
  }
}

/** Every location of a CSV file, or a refusal that names the first fault. */
export function readLocationFile(bytes: Uint8Array): LocationInput[] {
  const rows = readRows(bytes);
  const headingAt = rows.findIndex(cells => fieldsOf(cells).filter(Boolean).length >= 3);
  const fields = fieldsOf(rows[headingAt] ?? []);
  const missing = Object.keys(HEADINGS).filter(
    field => field !== 'seats' && !fields.includes(field)
  );
  if (missing.length) throw refuse(`The file has no column for ${missing.join(', ')}.`);
  const body = rows
    .slice(headingAt + 1)
    .filter(cells => String(fieldsOf(cells)) !== String(fields));
  if (!body.length || body.length > MAX_LOCATIONS)
    throw refuse(`A file must hold 1 to ${MAX_LOCATIONS} locations.`);

  const seen = new Set<string>();
  return body.map((cells, index) => {
    const typed = Object.fromEntries(
      fields.flatMap((field, column) => (field && cells[column] ? [[field, cells[column]]] : []))
    );
    const where = `Location ${index + 1} ("${(typed.name ?? '').slice(0, 40)}")`;
    try {
      if (cells.slice(fields.length).some(Boolean))
        throw refuse(`${where} has more cells than the file has headings.`);
      const location = locationSchema.validateSync(typed);
      const key = `${location.name}\n${location.postcode}`;
      if (seen.has(key)) throw refuse(`${where} is in the file twice.`);
      seen.add(key);
      return location;
    } catch (error) {
      throw ValidationError.isError(error)
        ? refuse(`${where}, column ${error.path ?? ''}: ${error.message}.`)
        : error;
    }
  });
}
