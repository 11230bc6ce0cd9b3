import { stringify } from 'csv-stringify/sync';

import { CONSENTED } from '../export';
import { withServices } from './services';

export async function printConsented(purpose: keyof typeof CONSENTED): Promise<void> {
  process.stdout.write(
    stringify(await withServices(CONSENTED[purpose]), { header: true, escape_formulas: true })
  );
}
