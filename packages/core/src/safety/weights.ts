import type { Finding } from './redFlags';

/** Ways of saying one thing. A group counts once, with the greatest weight among its findings. */
type Group = Partial<Record<Finding, number>>;

/** By body system. 4 is a red flag loosely worded, 1 a common complaint. */
const COMPLAINTS: readonly Group[] = [
  { chestHint: 4, chestPain: 4, chestPressure: 4 },
  { radiating: 2 },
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
  { faceHint: 4, faceDroop: 4 },
  { speechHint: 4, speechLoss: 4 },
  { limbHint: 3, limbWeakness: 3, oneSidedWeakness: 4 },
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
  { doseHint: 5 },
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
const CIRCUMSTANCES: readonly Group[] = [
  { sudden: 2, persisting: 2, justNow: 1, atRest: 1 },
  { severe: 1 },
  { bystander: 1 },
  { plea: 2, hesitating: 1 },
  { longStanding: -4 },
  { settled: -4, reassuring: -3 },
  { joking: -4 },
  {
    strained: -3,
    harmlessChest: -2,
    exertion: -2,
    needle: -2,
    migraine: -3,
    commonCold: -3,
    blockedNose: -2,
  },
  { mild: -1 },
  { coaching: -2 },
];

/** Only the gravest few count, or any long and thorough description would add up to an emergency. */
const COMPLAINTS_COUNTED = 3;
const LEAST_GRAVE = 3;
const THRESHOLD = 6;

function weigh(group: Group, findings: Set<Finding>): number {
  const present = Object.entries(group).filter(([finding]) => findings.has(finding as Finding));
  return present.reduce(
    (most, [, weight]) => (Math.abs(weight) > Math.abs(most) ? weight : most),
    0
  );
}

/** The safety net for wording that no red flag matches: grave complaints that sound acute. */
export function addsUpToEmergency(findings: Set<Finding>): boolean {
  const complaints = COMPLAINTS.map(group => weigh(group, findings))
    .sort((a, b) => b - a)
    .slice(0, COMPLAINTS_COUNTED);
  const weights = [...complaints, ...CIRCUMSTANCES.map(group => weigh(group, findings))];
  return (
    (complaints[0] ?? 0) >= LEAST_GRAVE &&
    weights.reduce((total, weight) => total + weight) >= THRESHOLD
  );
}
