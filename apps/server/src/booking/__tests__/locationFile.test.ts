import { expect, it } from 'vitest';

import { readLocationFile } from '../locationFile';

const HEAD = 'name,address,postcode,town,lat,lng,time_zone,hours';
const LINE = 'Labor Süd,Ring 4,04109,Leipzig,51.339,12.371,Europe/Berlin,Mon-Fri 07:00-11:00';
const read = text => readLocationFile(Buffer.from(text));

it('reads a file as a German spreadsheet saves it like a clean one', () => {
  const saved =
    '\uFEFFPartners 2027;;\r\n\r\nName;Street;Postal code;City;Latitude;Longitude;Time zone;Opening hours\r\nLabor Süd;Ring 4;04109;Leipzig;51,339;12,371;Europe/Berlin;Mon-Fri 07:00-11:00\r\n;;;\r\n';
  expect(read(`${HEAD}\n${LINE}`)).toMatchObject([{ postcode: '04109', lat: 51.339, seats: 1 }]);
  expect(read(saved)).toEqual(read(`${HEAD}\n${LINE}`));
});

it.each([
  ['name,address,town\nA,B,C', /no column for postcode, lat/],
  [`${HEAD}\n${LINE.replace('51.339', '151')}`, /Location 1 \("Labor Süd"\), column lat/],
  [`${HEAD}\n${LINE}\n${LINE}`, /twice/],
  [`${HEAD}\n${LINE},Sat 08:00-09:00`, /more cells/],
  [HEAD, /1 to 2000/],
])('names the fault in file %#', (text, message) => {
  expect(() => read(text)).toThrow(message);
});
