import type { SeriesCode } from '@vena/core/markers';

import { phrases } from '../language/text';

export interface Symptom {
  label: string;
  cue: RegExp;
  /** The markers that can explain it when they are low, and when they are high. */
  low: SeriesCode[];
  high: SeriesCode[];
  /** Short sleep can explain it too. */
  sleep?: true;
}

export const SYMPTOMS: Symptom[] = [
  {
    label: 'tiredness',
    low: ['FERRITIN', 'HGB', 'VIT_B12', 'VIT_D', 'FOLATE'],
    high: ['TSH', 'HBA1C'],
    sleep: true,
    cue: phrases(`tired*|fatigue*|exhaust*|(no|low|zero|little|more|less|lack of|lacking|out of|any|my) energy|energy (is|levels?)|drained|worn out|wiped( out)?|knackered|shattered|sluggish|letharg*|sleepy|run down|weak(ness)?|feel* ~ (flat|rubbish|awful|crap|terrible)|running on empty
      müde|müdigkeit|erschöpf*|schlapp|kraftlos|antriebslos|energielos|abgeschlagen|(bin|mich|immer|ständig) (\\w+ )?(kaputt|platt)|(keine|wenig|mehr|kaum) energie`),
  },
  {
    label: 'hair loss',
    low: ['FERRITIN', 'ZINC', 'TSH'],
    high: ['TSH'],
    cue: phrases(
      'hair ~ (loss|fall*|thin*|shed*|coming out)|(losing|thinning|shedding) ~ hair|brittle nails|nails ~ (brittle|break*)|haarausfall|haare ~ aus|brüchige nägel'
    ),
  },
  {
    label: 'feeling cold',
    low: ['FERRITIN', 'HGB'],
    high: ['TSH'],
    cue: phrases(
      '(always|feel*|constantly|so|am|im) (cold|freezing)|cold (hands|feet|all the time)|(hands|feet) ~ (cold|freezing)|friere|kalte (hände|füße)|(immer|ständig) kalt'
    ),
  },
  {
    label: 'dizziness',
    low: ['HGB', 'FERRITIN', 'GLUCOSE', 'SODIUM'],
    high: [],
    cue: phrases('dizz*|light ?headed*|woozy|schwind(e)?l*'),
  },
  {
    label: 'breathlessness on effort',
    low: ['HGB', 'FERRITIN'],
    high: [],
    cue: phrases(
      'breathless*|(out of|short(ness)? of) breath|winded|puffed|kurzatmig*|außer (atem|puste)'
    ),
  },
  {
    label: 'poor concentration',
    low: ['FERRITIN', 'VIT_B12', 'HGB'],
    high: ['TSH'],
    sleep: true,
    cue: phrases(
      'brain ?fog|foggy|(cant|cannot|trouble|hard to|poor) (concentrat*|focus*)|forgetful|konzentr*|vergesslich'
    ),
  },
  {
    label: 'headaches',
    low: ['HGB', 'FERRITIN'],
    high: [],
    sleep: true,
    cue: phrases('headaches?|migraines?|kopfschmerz*|kopfweh|migräne'),
  },
  {
    label: 'restless legs',
    low: ['FERRITIN'],
    high: [],
    cue: phrases('restless legs?|legs ~ restless|unruhige beine'),
  },
  {
    label: 'cramps',
    low: ['MAGNESIUM', 'POTASSIUM', 'CALCIUM', 'SODIUM'],
    high: [],
    cue: phrases('cramp*|twitch*|(waden|muskel)?krämpfe'),
  },
  {
    label: 'tingling',
    low: ['VIT_B12', 'FOLATE'],
    high: ['HBA1C'],
    cue: phrases('tingl*|pins and needles|numb(ness)?|kribbel*'),
  },
  {
    label: 'low mood',
    low: ['VIT_B12', 'VIT_D', 'FERRITIN'],
    high: ['TSH'],
    sleep: true,
    cue: phrases(
      'low mood|feel* (so |a bit |really )?(down|low|sad)|depressed|irritable|niedergeschlagen|gereizt'
    ),
  },
  {
    label: 'palpitations',
    low: ['TSH', 'HGB', 'FERRITIN', 'POTASSIUM'],
    high: ['FT4'],
    cue: phrases(
      'palpitations?|heart ~ (races|racing|flutter*|pound*)|herzklopfen|herzrasen|herzstolpern'
    ),
  },
  {
    label: 'weight gain',
    low: [],
    high: ['TSH', 'HBA1C'],
    sleep: true,
    cue: phrases(
      '(gain(ing|ed)|putting on|put on) ~ weight|weight gain|gewichtszunahme|nehme (ständig |immer )?zu'
    ),
  },
  {
    label: 'thirst',
    low: [],
    high: ['GLUCOSE', 'HBA1C', 'CALCIUM'],
    cue: phrases('thirsty|peeing (a lot|all)|durstig|(ständig|viel) durst'),
  },
  {
    label: 'easy bruising',
    low: ['PLT'],
    high: [],
    cue: phrases('bruis*|nosebleeds?|blaue flecken?'),
  },
  {
    label: 'frequent infections',
    low: ['WBC', 'VIT_D', 'FERRITIN'],
    high: ['HBA1C'],
    sleep: true,
    cue: phrases(
      '(keep|always) (getting|catching) (sick|ill|colds)|always (sick|ill)|frequent (colds|infections)|ständig (krank|erkältet)'
    ),
  },
  {
    label: 'aching joints or muscles',
    low: ['VIT_D'],
    high: ['CRP', 'URIC_ACID', 'CK'],
    cue: phrases(
      '(joints?|muscles?|bones?) (pains?|aches?|hurt)|(achy|aching) (joints|muscles|bones)|(gelenk|muskel|glieder)schmerz*'
    ),
  },
  { label: 'looking pale', low: ['HGB', 'FERRITIN'], high: [], cue: phrases('pale|blass') },
  {
    label: 'low libido',
    low: ['TESTOSTERONE', 'FERRITIN'],
    high: ['PROLACTIN', 'TSH'],
    sleep: true,
    cue: phrases('libido|sex drive'),
  },
  {
    label: 'harder workouts',
    low: ['FERRITIN', 'HGB'],
    high: ['TSH'],
    sleep: true,
    cue: phrases(
      '(runs?|running|workouts?|training|rides) ~ (harder|slower|heavy|heavier)|(performance|stamina|endurance) ~ (drop*|down|worse)|leistungs(abfall|einbruch)'
    ),
  },
];

export function findSymptoms(text: string): Symptom[] {
  return SYMPTOMS.filter(({ cue }) => cue.test(text));
}
