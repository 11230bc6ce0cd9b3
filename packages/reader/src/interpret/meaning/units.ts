import { SHARE_OF } from '@vena/core/aliases';
import { isPlausible, type MarkerCode } from '@vena/core/markers';
import { conversionFor, parseUnit, toSi, unitChoices, type Conversion } from '@vena/core/units';

import type { Identity } from './names';
import { remember } from '../remember';

export interface UnitChoice {
  code: MarkerCode;
  /** In a spelling that can be saved. */
  unit: string;
  conversion: Conversion;
}

/** The markers that a name can mean before its unit is known. */
export function listCodes({ code }: Identity): MarkerCode[] {
  const share = SHARE_OF[code];
  // "Mean corpuscular haemoglobin" is often all that fits of MCHC's name.
  return share ? [code, share] : code === 'MCH' ? [code, 'MCHC'] : [code];
}

function fit(identity: Identity, code: MarkerCode, printed: string): UnitChoice | null {
  const isNitrogen = identity.meanings.includes('bun') || identity.meanings.includes('nitrogen');
  const isWeighedUrea =
    code === 'UREA' &&
    !/bun|urea/i.test(printed) &&
    parseUnit(printed).some(({ dimension }) => dimension === 'grams');
  const unit = isWeighedUrea ? `${printed} ${isNitrogen ? 'BUN' : 'urea'}` : printed;
  const conversion = conversionFor(code, unit);
  return conversion && { code, unit, conversion };
}

export function fitUnit(identity: Identity, printed: string): UnitChoice[] {
  return listCodes(identity).flatMap(
    code => fit(identity, code, printed.replace(/\s+/g, ' ')) ?? []
  );
}

/** How a unit looks once the differences that OCR and broken fonts blur are taken out. */
const blur = remember(unit => {
  return unit
    .toLowerCase()
    .replace(/[\s^*.]/g, '')
    .replace(/[il1|!]/g, 'l')
    .replace(/[o0]/g, 'o')
    .replace(/rn/g, 'm')
    .replace(/q/g, 'g')
    .replace(/[µμ]/g, 'u');
});

/** Thin strokes are the first to be lost. */
const strip = (blurred: string): string => blurred.replace(/[l/]/g, '');

const COMMON_UNITS = [
  ...['g', 'mg', 'µg', 'ng', 'pg'].flatMap(mass =>
    ['L', 'dL', 'mL'].map(volume => `${mass}/${volume}`)
  ),
  ...[
    'mmol',
    'µmol',
    'nmol',
    'pmol',
    'mEq',
    'U',
    'IU',
    'UI',
    'mU',
    'mIU',
    'mUI',
    'µkat',
    '10^9',
    '10^12',
  ].map(amount => `${amount}/L`),
  ...['µIU', 'µUI', 'µU', 'mIU', 'mUI'].map(amount => `${amount}/mL`),
  ...[
    '',
    'cells',
    '10^3',
    '10^6',
    'K',
    'M',
    'Tsd',
    'Mio',
    'thou',
    'mill',
    'million',
    'thousand',
    'milj',
  ].flatMap(amount => [`${amount}/µL`, `${amount}/mm3`]),
  ...[
    'fL',
    'pg',
    '%',
    '/nL',
    '/pL',
    'L/L',
    'mm/h',
    'mm/hr',
    'mmol/mol',
    'mL/min/1.73m2',
    'cumm',
    'mill/cumm',
  ],
];

/** The units that a misread one may have been: the same at a glance, or but for µ or an exponent. */
export function listLookalikes(identity: Identity, printed: string): UnitChoice[] {
  const seen = blur(printed).replace(/^x/, '');
  const isAlike = (unit: string): boolean => {
    const blurred = blur(unit);
    const micro =
      unit.includes('µ') &&
      ['', 'p', 'y', 'j', 'h', 'w', 'v', '?', 'lu', 'l'].some(
        slip => blur(unit.replace('µ', slip)) === seen
      );
    const power =
      unit.startsWith('10^') &&
      /^lo[^/]{0,3}\//.test(seen) &&
      seen
        .replace(/^[^/]*\/[pyjh]?(?=l$)/, match => (/\/$/.test(match) ? '' : 'u'))
        .replace(/^[^/]*\//, '') === blurred.replace(/^[^/]*\//, '');
    return (
      strip(blurred) === strip(seen) ||
      micro ||
      power ||
      (unit.startsWith('mL/min') && seen.startsWith('ml/mln'))
    );
  };
  return COMMON_UNITS.filter(isAlike).flatMap(unit => fitUnit(identity, unit));
}

/** For a row with no unit: every usual unit in which the value could be real. */
export function listPossibleUnits(identity: Identity, values: number[]): UnitChoice[] {
  const { meanings } = identity;
  return listCodes(identity)
    .filter(
      code =>
        !(
          SHARE_OF[identity.code] &&
          meanings.includes(code === identity.code ? 'percent' : 'absolute')
        )
    )
    .flatMap(code =>
      [
        ...unitChoices(code),
        ...(code.endsWith('_PCT') || code === 'TSAT' ? ['fraction'] : []),
      ].flatMap(unit => fit(identity, code, unit.replace(/ (?:bun|urea)$/i, '')) ?? [])
    )
    .filter(({ conversion }) =>
      values.some(value => isPlausible(conversion.series, toSi(value, conversion)))
    );
}
