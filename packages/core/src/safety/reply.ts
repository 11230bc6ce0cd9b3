import type { Emergency } from './screen';

export interface CrisisLine {
  name: string;
  number: string;
}

/** What to show, and which numbers to offer for calling. */
export interface EmergencyAdvice {
  text: string;
  /** Null where the country is unknown: the text then names the common numbers. */
  number: string | null;
  crisisLine: CrisisLine | null;
}

const COUNTRIES_BY_NUMBER = {
  '112': 'BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IN IS IT LT LU LV MT NL PL PT RO SE SI SK TR',
  '144': 'AT CH LI',
  '113': 'NO',
  '911': 'US CA MX PH',
  '999': 'GB HK MY',
  '000': 'AU',
  '111': 'NZ',
  '995': 'SG',
  '119': 'JP KR',
  '192': 'BR',
};

const SAMARITANS = { name: 'Samaritans', number: '116 123' };
const CRISIS_LINES: Record<string, CrisisLine> = {
  AT: { name: 'Telefonseelsorge', number: '142' },
  AU: { name: 'Lifeline', number: '13 11 14' },
  CA: { name: 'Suicide Crisis Helpline', number: '988' },
  CH: { name: 'Die Dargebotene Hand', number: '143' },
  DE: { name: 'TelefonSeelsorge', number: '0800 111 0 111' },
  ES: { name: 'Línea 024', number: '024' },
  FR: { name: 'Prévention du suicide', number: '3114' },
  GB: SAMARITANS,
  IE: SAMARITANS,
  IN: { name: 'Tele MANAS', number: '14416' },
  NL: { name: '113 Zelfmoordpreventie', number: '113' },
  NZ: { name: 'Need to talk?', number: '1737' },
  US: { name: 'Suicide & Crisis Lifeline', number: '988' },
};

const WORDING = {
  en: {
    anyNumber: '112 in Europe, 911 in North America, 999 in the UK',
    anyLine: 'a crisis line (988 in the US, 116 123 in the UK, others at findahelpline.com)',
    medical: (number: string) =>
      `This could be an emergency. Please contact emergency services now: call ${number}.\n\nDo not wait to see whether it passes, and do not drive yourself. If it is someone else, stay with them. The call handler will tell you what to do.`,
    self_harm: (number: string, line: string) =>
      `I am glad you told me. If a life is in danger, or anything has been taken, please contact emergency services now: call ${number}.\n\nYou can also talk to ${line}, day or night. Try not to be alone, and move away from anything that could do harm.`,
  },
  de: {
    anyNumber: '112',
    anyLine: 'die Telefonseelsorge (Deutschland 0800 111 0 111, Österreich 142, Schweiz 143)',
    medical: (number: string) =>
      `Das kann ein Notfall sein. Bitte ruf jetzt den Notruf ${number} an (contact emergency services).\n\nWarte nicht ab und fahr nicht selbst. Geht es um jemand anderen, bleib bei der Person. Die Leitstelle sagt dir, was zu tun ist.`,
    self_harm: (number: string, line: string) =>
      `Gut, dass du es sagst. Wenn ein Leben in Gefahr ist oder etwas eingenommen wurde, ruf bitte jetzt den Notruf ${number} an (contact emergency services).\n\nRund um die Uhr erreichst du auch ${line}. Bleib möglichst nicht allein und leg alles weg, was schaden kann.`,
  },
};

/** The fixed reply to an emergency. `country` is an ISO 3166 code such as `DE`. */
export function adviseOnEmergency(
  { kind, language }: Emergency,
  country?: string | null
): EmergencyAdvice {
  const code = country?.toUpperCase() ?? '';
  const number =
    Object.entries(COUNTRIES_BY_NUMBER).find(([, codes]) => codes.split(' ').includes(code))?.[0] ??
    null;
  const crisisLine = kind === 'self_harm' ? (CRISIS_LINES[code] ?? null) : null;
  const wording = WORDING[language];
  const line = crisisLine ? `${crisisLine.name} (${crisisLine.number})` : wording.anyLine;
  return { text: wording[kind](number ?? wording.anyNumber, line), number, crisisLine };
}
