import Papa from 'papaparse';

import type { Flow } from '../cycle';
import { ImportFault, readDay, symptomsIn, WRONG_FILE, type Sighting } from './days';

const BLEEDING: Flow[] = ['spotting', 'light', 'medium', 'heavy'];
const HEADING = /^.*bleeding[._ ]value.*$/im;
const YES = /^(true|1|yes|wahr|vrai)$/;

export function readDrip(text: string): Sighting[] {
  const heading = HEADING.exec(text);
  if (!heading) throw new ImportFault(WRONG_FILE);
  const { delimiter } = Papa.parse(heading[0]).meta;
  const { data } = Papa.parse<Partial<Record<string, string>>>(
    text.slice(heading.index).replace(/\r\n?/g, '\n'),
    {
      delimiter,
      header: true,
      skipEmptyLines: 'greedy',
      transformHeader: name => name.trim().toLowerCase().replace(/[_ ]/, '.'),
      transform: cell => cell.trim().toLowerCase(),
    }
  );
  return data
    .filter(row => row.date !== 'date')
    .map(row => {
      const date = readDay(row.date ?? '');
      const value = row['bleeding.value'];
      const flow = value ? BLEEDING[Number(value.replace(',', '.'))] : 'none';
      if (!flow) throw new ImportFault(`The bleeding value of ${date} must be 0, 1, 2 or 3.`);
      const ticked = Object.keys(row).filter(column => YES.test(String(row[column])));
      // drip excludes bleeding that is no period, which is what spotting means here.
      return {
        date,
        flow: value && ticked.includes('bleeding.exclude') ? 'spotting' : flow,
        symptoms: symptomsIn(ticked),
      };
    });
}
