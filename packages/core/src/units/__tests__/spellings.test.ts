import { expect, test } from 'vitest';

import { conversionFor } from '..';

const SPELLINGS = [
  [
    'WBC',
    1,
    'x10(9)/L|10^3/mm^3|10*3/uL|10E+3/uL|x10.e3/uL|10S3/uL|x E9/L|Tsd./µl|1000/µl|thou/cumm|K/cu mm|10³/mmc|x10(3)/mcL|Giga/l|10^3 cells/uL|thousand cells/uL|x1000/mm3|k/mm3|10*9/l|bill/L|10 x 9/L',
  ],
  [
    'WBC',
    0.001,
    '/c.mm|cells/cumm|Zellen/µl|per cu.mm|cél/mm3|cells per microliter|/mmc|p/mm3|n/µL|#/uL',
  ],
  [
    'RBC',
    1,
    'Mill/µl|Million/cu.mm|Mio./µl|millions/mm3|x10E12/L|mil/uL|Millions/cmm|M/mm3|milhões/µL',
  ],
  ['HGB', 10, 'g/100 mL|gr/dl|gm/dl|gms%|g %|Gm/dL|grs/dl'],
  ['HCT', 0.01, 'Vol.-%|vol %'],
  ['MCV', 1, 'µm³|u3|fl.|cu.microns|femtolitres|µ3|micra3'],
  ['MCH', 1, 'pg/Ery|pg/cell|picogramos|Pgs'],
  [
    'ESR',
    1,
    'mm/Hour|mm/1hr|mm in 1st hr|mm at the end of 1 hr|mm/1.Std|mm/1ère h|mm/hr.|mm/60min',
  ],
  [
    'EGFR',
    1,
    'ml/min/1,73 m² KO|mL/min/1.73 sq m|mL/min/BSA|ml/min/1.73sq.m|mL/min/{1.73_m2}|mL/min per 1.73m2|ml/mn/1,73m2|mL/min/1.7',
  ],
  ['TSH', 1, 'mcIU/mL|uU/mL|mUI/L|mIE/l|microIU/mL|µUl/ml|m[IU]/L|milli-IU/L|mlU/L'],
  ['ALT', 1, 'Units/L|U/L 37°C|IU/l|Unit/L|U.I./L'],
];

test.each(SPELLINGS)('%s is converted by %d in each spelling', (code, factor, spellings) => {
  expect(spellings.split('|').filter(unit => conversionFor(code, unit)?.factor !== factor)).toEqual(
    []
  );
});
