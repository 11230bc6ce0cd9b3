import {
  flowIn,
  ImportFault,
  readDay,
  spanDays,
  symptomsIn,
  WRONG_FILE,
  type Sighting,
} from './days';

function field(value: unknown, name: string): unknown {
  return (value as Record<string, unknown> | null | undefined)?.[name];
}

function readClue(measurement: unknown): Sighting[] {
  const type = field(measurement, 'type');
  if (!['period', 'spotting', 'pain', 'energy'].includes(String(type))) return [];
  const date = readDay(field(measurement, 'date'));
  const options = [field(measurement, 'value')].flat().map(value => String(field(value, 'option')));
  if (type === 'period') return [{ date, flow: flowIn(options[0] ?? '') }];
  return [
    type === 'spotting' ? { date, flow: 'spotting' } : { date, symptoms: symptomsIn(options) },
  ];
}

function readFlo(cycle: unknown): Sighting[] {
  return spanDays(field(cycle, 'period_start_date'), field(cycle, 'period_end_date')).map(date => ({
    date,
    flow: 'medium',
  }));
}

export function readJsonExport(text: string): Sighting[] {
  let parsed: unknown;
  try {
    parsed = JSON.parse(text);
  } catch {
    throw new ImportFault('This JSON file is damaged or cut short. Export it again.');
  }
  const cycles = field(field(parsed, 'operationalData'), 'cycles');
  if (Array.isArray(cycles)) return cycles.flatMap(readFlo);
  if (Array.isArray(parsed) && field(parsed[0], 'type')) return parsed.flatMap(readClue);
  throw new ImportFault(WRONG_FILE);
}
