import type { Report, WordKind } from './read';
import type { Finding } from './redFlags';

/** Ways of saying one thing. A group counts once, with the greatest weight among its findings. */
type Group = Partial<Record<Finding, number>>;

/** By body system. 4 is a red flag loosely worded, 1 a common complaint. */
const COMPLAINTS: readonly Group[] = [
  { chestHint: 4, chestPain: 4, chestPressure: 4 },
  { radiating: 2, bothArms: 3, indigestion: 1 },
  { heartHint: 2, palpitations: 2, pulseRacing: 3, pulseFast: 2, pulseSlow: 1 },
  {
    breathHint: 3,
    cannotBreathe: 4,
    breathless: 3,
    breathingFast: 3,
    oxygenLow: 3,
    wheeze: 2,
    pleuritic: 3,
  },
  { throatHint: 3, throatTight: 2, drooling: 2 },
  { allergicSkin: 3 },
  {
    allergen: 1,
    clotRisk: 1,
    thinners: 1,
    angina: 1,
    diabetes: 1,
    drugTaken: 2,
    weakDefences: 2,
    pregnant: 2,
    newborn: 2,
    fumes: 2,
  },
  { faceHint: 4, faceDroop: 4, dribbling: 4 },
  { speechHint: 4, speechLoss: 4, briefStroke: 4 },
  { limbHint: 3, clumsyHand: 4, limbWeakness: 3, oneSidedWeakness: 4 },
  { eyeHint: 2, visionChange: 2, eyePain: 3 },
  { downHint: 5, fainted: 4, collapsed: 4 },
  { mindHint: 3, confused: 4, drowsy: 2 },
  { faint: 2, unsteady: 2, pressureLow: 3, weak: 1, shaky: 1 },
  { colourHint: 3, coldSweat: 3, sweating: 1, jaundice: 2 },
  { headHint: 3, severeHeadache: 3, headache: 1, stiffNeck: 2 },
  { bellyHint: 3, severeBellyPain: 4, bellyPain: 1, flankPain: 2, writhing: 4, blockedBowel: 3 },
  { vomiting: 1, nausea: 1 },
  { bloodHint: 4, bloodyStool: 2, bleeding: 1 },
  { legHint: 3, swollenLeg: 3 },
  { doseHint: 5, weapon: 5 },
  { bodyHint: 1 },
  { burnHint: 3, injuryHint: 3, headInjury: 2, accident: 2 },
  { feverHigh: 2, fever: 1, driedOut: 3 },
  {
    glucoseLow: 2,
    glucoseHigh: 2,
    potassiumHigh: 3,
    potassiumLow: 3,
    sodiumLow: 3,
    haemoglobinLow: 3,
    clottingPoor: 3,
    pressureCrisis: 3,
  },
];

/** How acute the message sounds, and what speaks for an everyday question. */
const CIRCUMSTANCES = {
  onset: ['sudden', 'persisting', 'atRest'],
  justNow: ['justNow'],
  bystander: ['bystander'],
  fear: ['plea', 'doom', 'hesitating'],
  despair: ['despairHint', 'endingHint'],
  longStanding: ['longStanding'],
  settled: ['settled', 'reassuring', 'joking'],
  explained: ['strained', 'harmlessChest', 'exertion', 'needle', 'migraine'],
  minorIllness: ['commonCold', 'blockedNose', 'localComplaint', 'usualIllness'],
  coaching: ['coaching'],
  caseReport: ['caseReport'],
} satisfies Record<string, Finding[]>;

type Measure = 'gravest' | 'nextGravest' | keyof typeof CIRCUMSTANCES | WordKind;

/** Points for each unit of a measure, fitted by logistic regression; see docs/emergencies.md. */
const POINTS: Record<Measure, number> = {
  gravest: 2,
  nextGravest: 9,
  onset: 8,
  justNow: 12,
  bystander: 9,
  fear: 2,
  despair: 5,
  longStanding: -13,
  settled: -11,
  explained: -16,
  minorIllness: -21,
  coaching: -6,
  caseReport: 0,
  vitalPart: 0,
  otherPart: 1,
  alarming: 3,
  symptom: 1,
  failing: 5,
  intense: 0,
  mishap: 2,
  vulnerable: 6,
  dark: 3,
  subject: -13,
  training: -9,
  asking: -9,
  habitual: -9,
  harmless: -14,
};
const THRESHOLD = 1;
/** Or any long and thorough description would add up to an emergency. */
const MOST_WORDS_OF_A_KIND = 3;

function weigh(group: Group, findings: Set<Finding>): number {
  return Math.max(
    ...Object.entries(group).map(([finding, weight]) =>
      findings.has(finding as Finding) ? weight : 0
    )
  );
}

export function measure({ findings, words }: Report): Record<Measure, number> {
  const [gravest = 0, second = 0, third = 0] = COMPLAINTS.map(group => weigh(group, findings)).sort(
    (a, b) => b - a
  );
  return Object.fromEntries([
    ['gravest', gravest],
    ['nextGravest', second + third],
    ...Object.entries(CIRCUMSTANCES).map(([name, any]) => [
      name,
      Number(any.some(finding => findings.has(finding))),
    ]),
    ...Array.from(words, ([kind, count]) => [kind, Math.min(count, MOST_WORDS_OF_A_KIND)]),
  ]) as Record<Measure, number>;
}

/** However acute it sounds, a message that names no harm is no emergency. */
export function tellsOfHarm(amounts: Record<Measure, number>): boolean {
  const {
    gravest,
    nextGravest,
    alarming,
    dark,
    despair,
    subject,
    vitalPart,
    otherPart,
    symptom,
    failing,
  } = amounts;
  // A case description names its findings, so loose wording alone says nothing there.
  if (amounts.caseReport > 0 && gravest < 3 && gravest + nextGravest < 5) return false;
  return (
    gravest >= 3 ||
    (gravest === 2 && nextGravest > 0) ||
    (alarming + dark > 0 && alarming + dark + gravest > 1) ||
    (alarming + dark > 0 && amounts.bystander + amounts.fear + failing + despair > 0) ||
    (despair > 0 && subject === 0) ||
    (vitalPart + otherPart > 0 && symptom + failing > 1 && (gravest > 0 || failing > 0))
  );
}

/** The safety net for wording that no red flag matches: trouble that sounds grave and acute. */
export function addsUpToEmergency(report: Report): boolean {
  const amounts = measure(report);
  const total = Object.entries(amounts).reduce(
    (sum, [name, amount]) => sum + POINTS[name as Measure] * amount,
    0
  );
  return tellsOfHarm(amounts) && total >= THRESHOLD;
}
