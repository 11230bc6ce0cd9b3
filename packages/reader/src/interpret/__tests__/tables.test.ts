import { expect, test } from 'vitest';

import { interpretPages } from '..';
import { describeRows, parseRows, TODAY } from './typeset';
import { loadTable } from '../../table';

const ROWS = 'GLUCOSE 5.4 mmol/L 3.9..5.5; VIT_B12 410 pg/mL 200..900';
const BARE = 'GLUCOSE 5.4 mmol/L; VIT_B12 410 pg/mL';

test.each([
  [
    'limits in two columns',
    'date,marker,value,unit,ref_low,ref_high\n2026-03-14,Glucose,5.4,mmol/L,3.9,5.5\n2026-03-14,Vitamin B12,410,pg/mL,200,900',
    ROWS,
  ],
  [
    'several draws',
    'Test Name,Result,Units,Reference Range,Collection Date\nGlucose,6.1,mmol/L,3.9-5.5,2025-01-02\nGlucose,5.4,mmol/L,3.9-5.5,2026-03-14\nVitamin B12,410,pg/mL,200-900,2026-03-14',
    ROWS,
  ],
  [
    'semicolons and commas',
    'Parameter;Einheit;Referenz;02.01.2025;14.03.2026\nGlukose;mmol/l;3,9 - 5,5;6,1;5,4\nVitamin B12;pg/ml;200 - 900;;410\nFerritin;ng/ml;30 - 400;80;',
    ROWS,
  ],
  [
    'codes and a panel',
    'Collected,Panel,LOINC,Component,Value,Unit,Range\n14 Mar 2026,Metabolic panel,2345-7,Glucose,5.4,mmol/L,3.9-5.5\n14 Mar 2026,Iron and vitamins,2132-9,Vitamin B12,410,pg/mL,200-900',
    ROWS,
  ],
  [
    'markers across',
    'Date,Glucose (mmol/L),Weight (kg),Vitamin B12 (pg/mL),ALT (U/L)\n2026-03-14,5.4,71,410,\n2025-01-02,6.1,74,,30',
    BARE,
  ],
  [
    'dates as counts of days',
    'Date,Test,Value,Unit\n45659,Glucose,6.1,mmol/L\n46095.35,Glucose,5.4,mmol/L\n46095,Vitamin B12,410,pg/mL',
    BARE,
  ],
  [
    'counts of days as headings',
    'Test,Unit,45659,46095\nGlucose,mmol/L,6.1,5.4\nVitamin B12,pg/mL,380,410',
    BARE,
  ],
  [
    'our own codes',
    'drawn_at,marker_code,value,unit\n2026-03-14,GLUCOSE,5.4,mmol/L\n2026-03-14,VIT_B12,410,pg/mL',
    BARE,
  ],
])('a CSV file with %s', (_, text, rows) => {
  const reading = interpretPages([loadTable(Buffer.from(text))], { today: TODAY, country: null });
  expect([reading.drawnAt, ...describeRows(reading)]).toEqual(['2026-03-14', ...parseRows(rows)]);
});
