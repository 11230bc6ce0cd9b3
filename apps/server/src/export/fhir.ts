import { randomUUID } from 'node:crypto';

import { MARKERS } from '@vena/core/markers';
import type { Comparator, OtherResult, Result } from '@vena/core/results';
import type { SavedTest } from '@vena/core/tests';
import { tidy } from '@vena/core/units';

import type { Scope } from '../access';

const LOINC = 'http://loinc.org';
const TERMS = 'http://terminology.hl7.org/CodeSystem';
const INTERPRETATIONS = { low: 'L', high: 'H', optimal: 'N', normal: 'N', abnormal: 'A' };

/** A LOINC code fixes the kind of unit. Of a marker's several codes, these are the ones in moles. */
const MOLAR = new Set(
  `14631-6 14629-0 14682-9 22664-7 14933-6 14647-2 22748-8 14646-4 70204-3 14927-8 43583-4 14749-6
  59261-8 14796-7 2000-8 2601-3 14879-1 14928-6 14920-3 14930-2 14921-1 68438-1 14685-2 14732-2
  14955-9 25521-6 14798-3 14800-7 14913-8 14914-6 14715-7 14890-8 14688-6 14675-3 48377-6`.split(
    /\s+/
  )
);

function chooseLoinc({ series, calculated }: Result): string | undefined {
  // Each of eGFR's codes names an equation, and a report seldom says which it used.
  if (series === 'EGFR' && !calculated) return undefined;
  const { loinc, siUnit } = MARKERS[series];
  return loinc.find(code => MOLAR.has(code) === siUnit.includes('mol')) ?? loinc[0];
}

/** https://ucum.org/ucum */
function spellInUcum(unit: string): string {
  const spelled = unit
    .replace('µ', 'u')
    .replace('⁹', '*9')
    .replace('¹²', '*12')
    .replace('IU', '[IU]')
    .replace(/1\.73 ?m[2²]/, '{1.73_m2}')
    .replace('years', 'a');
  return spelled || '1';
}

function measure(
  value: number | null,
  unit: string,
  comparator?: Comparator | null
): object | undefined {
  if (value === null) return undefined;
  return {
    value: tidy(value),
    comparator: comparator ?? undefined,
    unit: unit || undefined,
    system: 'http://unitsofmeasure.org',
    code: spellInUcum(unit),
  };
}

function interpret(flag: keyof typeof INTERPRETATIONS | null): object[] | undefined {
  return flag
    ? [
        {
          coding: [
            { system: `${TERMS}/v3-ObservationInterpretation`, code: INTERPRETATIONS[flag] },
          ],
        },
      ]
    : undefined;
}

function describeResult(result: Result): object {
  const { fullName, siUnit } = MARKERS[result.series];
  const code = chooseLoinc(result);
  const [low, high] = result.range.ref;
  const origin = result.range.source === 'lab' ? 'The laboratory’s range' : 'Vena’s adult range';
  return {
    code: { text: fullName, coding: code && [{ system: LOINC, code }] },
    valueQuantity: measure(result.siValue, siUnit, result.comparator),
    interpretation: interpret(result.flag),
    referenceRange:
      (low ?? high) === null
        ? undefined
        : [{ low: measure(low, siUnit), high: measure(high, siUnit), text: origin }],
    note: [
      {
        text: result.calculated
          ? 'Calculated by Vena'
          : `Printed as ${result.comparator ?? ''}${result.value} ${result.unit}`,
      },
    ],
  };
}

function describeOther({ name, value, unit, range, flag }: OtherResult): object {
  return {
    code: { text: name },
    valueString: [value, unit].filter(Boolean).join(' '),
    interpretation: interpret(flag),
    referenceRange: range ? [{ text: range }] : undefined,
  };
}

/** A FHIR R4 collection: the patient, a report for each test and an observation for each result, in SI units. */
export function writeFhir(
  { id, profile: { name, sex, birthDate }, now }: Scope,
  tests: SavedTest[]
): object {
  const patient = {
    fullUrl: `urn:uuid:${id}`,
    resource: {
      resourceType: 'Patient',
      name: name?.trim() ? [{ text: name }] : undefined,
      gender: sex ?? 'unknown',
      birthDate: birthDate ?? undefined,
    },
  };
  const entries = tests.flatMap(test => {
    const shared = {
      status: 'final',
      subject: { reference: patient.fullUrl },
      effectiveDateTime: test.drawnAt,
    };
    const category = [
      { coding: [{ system: `${TERMS}/observation-category`, code: 'laboratory' }] },
    ];
    const observations = [
      ...test.results.map(describeResult),
      ...test.others.map(describeOther),
    ].map(finding => ({
      fullUrl: `urn:uuid:${randomUUID()}`,
      resource: { resourceType: 'Observation', ...shared, category, ...finding },
    }));
    const report = {
      resourceType: 'DiagnosticReport',
      ...shared,
      code: {
        text:
          test.source === 'lab' ? 'Blood test' : 'Blood test, copied from a report by the patient',
      },
      result: observations.map(({ fullUrl }) => ({ reference: fullUrl })),
    };
    return [{ fullUrl: `urn:uuid:${test.id}`, resource: report }, ...observations];
  });
  return {
    resourceType: 'Bundle',
    type: 'collection',
    timestamp: now.toISOString(),
    entry: [patient, ...entries],
  };
}
