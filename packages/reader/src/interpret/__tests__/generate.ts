import fc from 'fast-check';

/** Code, names in English, German and French or Spanish, then units with a usual range and decimals. */
const TESTS = [
  [
    'HGB',
    ['Haemoglobin (Hb)', 'Hämoglobin', 'Hémoglobine'],
    ['g/dL', 12, 16, 1],
    ['g/L', 120, 160, 0],
    ['mmol/l', 7.5, 10, 1],
  ],
  [
    'WBC',
    ['Total Leucocyte Count', 'Leukozyten', 'Leucocytes'],
    ['x10^9/L', 4, 11, 1],
    ['/mm3', 4000, 11000, 0],
    ['G/l', 4, 10, 2],
    ['K/mcL', 4, 11, 1],
  ],
  [
    'PLT',
    ['Platelet Count', 'Thrombozyten', 'Plaquetas'],
    ['/nl', 150, 400, 0],
    ['cells/µL', 150000, 400000, -3],
    ['10³/µL', 150, 400, 0],
  ],
  [
    'RBC',
    ['Red Blood Cells', 'Erythrozyten', 'Hématies'],
    ['T/L', 4, 5.5, 2],
    ['mill/cumm', 4, 5.5, 2],
  ],
  ['MCV', ['Mean Cell Volume', 'MCV', 'V.G.M.'], ['fL', 80, 100, 1]],
  ['LYMPH_PCT', ['Lymphocytes', 'Lymphozyten', 'Linfocitos'], ['%', 20, 45, 1]],
  [
    'NEUT_ABS',
    ['Neutrophils', 'Neutrophile', 'Polynucléaires neutrophiles'],
    ['10E3/uL', 1.8, 7.5, 2],
    ['/µL', 1800, 7500, 0],
  ],
  [
    'GLUCOSE',
    ['Glucose, Fasting', 'Glukose nüchtern', 'Glycémie à jeun'],
    ['mg/dL', 70, 99, 0],
    ['mmol/L', 3.9, 5.5, 1],
    ['g/l', 0.7, 1.1, 2],
  ],
  [
    'HBA1C',
    ['Hemoglobin A1c', 'HbA1c', 'Hemoglobina glicosilada'],
    ['%', 4, 5.6, 1],
    ['mmol/mol', 20, 41, 0],
  ],
  [
    'LDL',
    ['LDL Cholesterol Calc', 'LDL-Cholesterin', 'Cholestérol L.D.L.'],
    ['mg/dL', null, 130, 0],
    ['mmol/L', null, 3, 2],
  ],
  [
    'HDL',
    ['H.D.L. Cholesterol', 'HDL-Cholesterin', 'Colesterol HDL'],
    ['mg/dL', 40, null, 0],
    ['mmol/L', 1.1, null, 2],
  ],
  [
    'CREATININE',
    ['S. Creatinine', 'Kreatinin i.S.', 'Créatinine'],
    ['mg/dl', 0.6, 1.2, 2],
    ['µmol/L', 55, 105, 0],
    ['umol/l', 55, 105, 0],
  ],
  ['EGFR', ['eGFR', 'GFR (CKD-EPI)', 'DFG estimé'], ['mL/min/1.73m²', 60, null, 0]],
  [
    'ALT',
    ['ALT (SGPT)', 'GPT', 'Transaminases ALAT'],
    ['U/L', null, 45, 0],
    ['µkat/l', null, 0.85, 2],
  ],
  ['POTASSIUM', ['Potassium', 'Kalium', 'Potasio'], ['mEq/L', 3.5, 5.1, 1]],
  [
    'TSH',
    ['TSH 3rd Generation', 'TSH basal', 'T.S.H.'],
    ['µIU/mL', 0.4, 4.2, 3],
    ['mU/l', 0.4, 4.2, 2],
  ],
  ['FT4', ['T4, Free', 'freies T4', 'T4 libre'], ['ng/dL', 0.8, 1.8, 2], ['pmol/L', 12, 22, 1]],
  [
    'VIT_D',
    ['Vitamin D, 25 Hydroxy', '25-OH-Vitamin D3', 'Vitamine D (25 OH)'],
    ['ng/mL', 30, 100, 1],
    ['nmol/L', 75, 250, 0],
  ],
  ['VIT_B12', ['Vitamin B 12', 'Vitamin B12', 'Vitamina B12'], ['pg/mL', 200, 900, 0]],
  ['FERRITIN', ['Ferritin, Serum', 'Ferritin', 'Ferritine'], ['mcg/L', 30, 400, 0]],
  ['CRP', ['C-Reactive Protein', 'CRP', 'Protéine C réactive'], ['mg/L', null, 5, 1]],
  [null, ['VLDL Cholesterol', 'VLDL-Cholesterin', 'Colesterol VLDL'], ['mg/dL', 5, 40, 0]],
  [null, ['Calcium, Ionised', 'Calcium ionisiert', 'Calcium ionisé'], ['mmol/L', 1.1, 1.3, 2]],
  [null, ['Urine Creatinine', 'Kreatinin im Urin', 'Créatinine urinaire'], ['mg/dL', 30, 200, 0]],
  [null, ['RDW-SD', 'RDW-SD', 'RDW-SD'], ['fL', 37, 54, 1]],
];
const HEADINGS = {
  name: ['Test', 'Untersuchung', 'Examen'],
  value: ['Result', 'Ergebnis', 'Résultat'],
  unit: ['Units', 'Einheit', 'Unité'],
  range: ['Reference Range', 'Referenzbereich', 'Valeurs de référence'],
  earlier: ['Previous', 'Vorwert', 'Antériorité'],
  method: ['Method', 'Methode', 'Méthode'],
  code: ['Lab', 'Lab', 'Lab'],
};
const DATES = [
  'DOB: 02/03/1980  Collected: 25/11/2026 08:10  Printed: 27/11/2026',
  'geb. 2.3.1980  Entnahme: 25.11.26  Druck: 27.11.26',
  'Né le 2 mars 1980  Prélevé le 25 novembre 2026',
];
export const DRAWN_AT = '2026-11-25';
const FLAGS = [
  ['', ''],
  ['L', 'H'],
  ['-', '+'],
  ['↓', '↑'],
  ['Low', 'High'],
  ['*', '*'],
];
const RANGES = [
  ['a - b', '< b', '> a'],
  ['(a-b)', '(<b)', '(>a)'],
  ['a à b', 'Inf. b', 'Sup. a'],
  ['[a – b]', 'bis b', 'ab a'],
  ['a to b', 'Up to b', '> OR = a'],
];

const row = fc.record({
  unit: fc.nat(),
  level: fc.integer({ min: -10, max: 130 }),
  state: fc.constantFrom('done', 'done', 'done', 'first', 'pending', 'below'),
});

export const layouts = fc.record({
  language: fc.nat(2),
  order: fc.shuffledSubarray(['value', 'unit', 'range'], { minLength: 3 }),
  earlier: fc.constantFrom('none', 'none', 'left', 'right', 'below'),
  hasHeadings: fc.boolean(),
  isDateHeading: fc.boolean(),
  unitPlace: fc.constantFrom('column', 'column', 'glued', 'spaced', 'range', 'name'),
  method: fc.constantFrom('none', 'below', 'brackets', 'column'),
  hasCodes: fc.boolean(),
  mark: fc.constantFrom('.', ','),
  groups: fc.constantFrom('', 'mark', ' '),
  flags: fc.constantFrom(...FLAGS),
  isFlagFirst: fc.boolean(),
  ranges: fc.constantFrom(...RANGES),
  isRightAligned: fc.boolean(),
  rowsPerPage: fc.integer({ min: 6, max: 30 }),
  tests: fc.shuffledSubarray(TESTS, { minLength: 10 }),
  rows: fc.array(row, { minLength: TESTS.length, maxLength: TESTS.length }),
});

function listColumns(layout) {
  const order = layout.order.filter(role => role !== 'unit' || layout.unitPlace === 'column');
  if (layout.earlier === 'left') order.splice(order.indexOf('value'), 0, 'earlier');
  if (layout.earlier === 'right') order.push('earlier');
  return [
    'name',
    ...(layout.method === 'column' ? ['method'] : []),
    ...order,
    ...(layout.hasCodes ? ['code'] : []),
  ];
}

function printTest(layout, [code, names, ...units], { unit: pick, level, state }) {
  const [unit, low, high, decimals] = units[pick % units.length];
  const round = value =>
    decimals < 0 ? Math.round(value / 1000) * 1000 : Number(value.toFixed(decimals));
  const separator = layout.groups === 'mark' ? { '.': ',', ',': '.' }[layout.mark] : layout.groups;
  const write = value => {
    const [whole, fraction] = value.toFixed(Math.max(0, decimals)).split('.');
    return whole.replace(/\B(?=(\d{3})+$)/g, separator) + (fraction ? layout.mark + fraction : '');
  };
  const [from, to] = [low ?? high / 3, high ?? low * 1.8];
  const value = round(Math.max(from * 0.8, from + ((to - from) * level) / 100));
  const flag = low && value < low ? layout.flags[0] : high && value > high ? layout.flags[1] : '';
  const comparator = state === 'below' && code === 'CRP' ? '<' : '';
  const printed =
    comparator +
    write(value) +
    ({ glued: /^\d/.test(unit) ? ` ${unit}` : unit, spaced: ` ${unit}` }[layout.unitPlace] ?? '');
  const range = layout.ranges[low === null ? 1 : high === null ? 2 : 0].replace(/\b[ab]\b/g, end =>
    write(end === 'a' ? low : high)
  );
  const isPending = state === 'pending';
  const cells = {
    name:
      names[layout.language] +
      (layout.method === 'brackets' ? ' (Photometry)' : '') +
      (layout.unitPlace === 'name' ? ` (${unit})` : ''),
    method: 'Photometry',
    value: isPending
      ? ['pending', 'folgt', 'en cours'][layout.language]
      : (layout.isFlagFirst ? `${flag} ${printed}` : `${printed} ${flag}`).trim(),
    unit,
    range: range + (layout.unitPlace === 'range' ? ` ${unit}` : ''),
    earlier: state === 'first' ? '' : write(round(value * 1.07 + 10 ** -decimals)),
    code: '01',
  };
  return {
    cells,
    truth: code &&
      !isPending && { code, value: comparator + value, unit, range: `${low ?? ''}..${high ?? ''}` },
  };
}

/** Prints a report in a layout, with the rows that a reader should find in it. */
export function printReport(layout) {
  const columns = listColumns(layout);
  const printed = layout.tests.map((test, index) => printTest(layout, test, layout.rows[index]));
  const headings = Object.fromEntries(columns.map(role => [role, HEADINGS[role][layout.language]]));
  if (layout.isDateHeading) Object.assign(headings, { value: '25.11.2026', earlier: '14.01.2026' });
  const widths = columns.map(role =>
    Math.max(headings[role].length, ...printed.map(({ cells }) => cells[role].length))
  );
  const set = cells =>
    columns
      .map((role, index) =>
        cells[role][layout.isRightAligned && index ? 'padStart' : 'padEnd'](widths[index])
      )
      .join('   ');
  // Nobody could tell two bare columns of results apart, so those always have headings.
  const isHeaded = layout.hasHeadings || ['left', 'right'].includes(layout.earlier);
  const lines = printed.flatMap(({ cells }, index) => [
    ...(index % layout.rowsPerPage
      ? []
      : [(index ? '\f' : '') + DATES[layout.language], '', ...(isHeaded ? [set(headings)] : [])]),
    set(cells),
    ...(layout.method === 'below' ? ['(Photometry)'] : []),
    ...(layout.earlier === 'below' && cells.earlier ? [`14.01.2026    ${cells.earlier}`] : []),
  ]);
  return { text: lines.join('\n'), truth: printed.flatMap(({ truth }) => truth || []) };
}
