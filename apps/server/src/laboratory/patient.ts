import type { Profile } from '@vena/core/account';
import type { PatientInput } from '@vena/core/shop';

import { invalid } from '../http';

function wordsOf(name: string): string[] {
  const plain = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
  return plain.split(/[^\p{L}]+/u).filter(Boolean);
}

/** Laboratories print "MUELLER, Anna Maria" for Anna Müller, so every word of the profile's name must appear, in any order. */
export function checkPatient({ name, birthDate }: Profile, printed: PatientInput): void {
  const onReport = wordsOf(printed.name);
  const own = wordsOf(name ?? '');
  const faults = [
    !(own.length && own.every(word => onReport.includes(word))) && 'name',
    printed.birthDate !== birthDate && 'birth date',
  ].filter(Boolean);
  if (faults.length)
    throw invalid(
      'wrong_patient',
      `The report's ${faults.join(' and ')} and the member's do not match. Nothing was saved.`
    );
}
