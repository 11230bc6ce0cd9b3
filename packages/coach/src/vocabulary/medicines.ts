import { phrases } from '../language/text';

const NAMED = phrases(
  `
  [a-z]+(statine?|pril|sartan|olol|prazole?|dipine?|gliflozin|gliptin|glutide?|xaban|oxetine?|azepam|cillin|mycin|thiazide?|triptan)
  statins?|statine|(l |levo)?thyroxine?|synthroid|euthyrox|metformin|warfarin|marcumar|coumadin|eliquis|xarelto|aspirin|ibuprofen|paracetamol
  lipitor|crestor|ezetimibe?|ozempic|wegovy|mounjaro|tirzepatide?|sertraline?|zoloft|prozac|lexapro|(es)?citalopram|venlafaxine?|bupropion|mirtazapine?
  lithium|predniso(lo)?ne?|dexamethasone?|cortisone?|kortison|allopurinol|gabapentin|pregabalin|methotrexate?|isotretinoin|accutane|spironolactone?|furosemide?
  zolpidem|ambien|zopiclone?|xanax|adderall|ritalin|clopidogrel|lovaza|finasteride?|tamoxifen|carbimazole?|methimazole|digoxin|amiodarone?|hrt|trt
  (?<=(on|take|taking|inject*|use|using|spritze|nehme) )insulin|insulin(?= (dose|dosis|injection*|shots?|units|pen))
`,
  'g'
);

const CLASSES: [string, RegExp][] = [
  ['blood thinners', phrases('blood thinners?|anticoagulants?|blutverdünner')],
  ['beta blockers', phrases('beta ?blockers?')],
  ['antidepressants', phrases('anti ?depress*|ssris?')],
  ['antibiotics', phrases('antibioti*')],
  ['the contraceptive pill', phrases('the pill|birth control|contracepti*|(die|der) pille')],
  ['steroids', phrases('steroids?|anabol*')],
  [
    'blood pressure medicine',
    phrases(
      '(blood pressure|bp) (med*|pills?|tablets?|drugs?)|blutdruck ?(tablette*|senker|medikament*|mittel)'
    ),
  ],
  [
    'thyroid medicine',
    phrases('thyroid (med*|pills?|tablets?|dose)|schilddrüsen ?(tablette*|medikament*)'),
  ],
  [
    'cholesterol medicine',
    phrases(
      'cholesterol (lowering )?(med*|pills?|tablets?|drugs?)|cholesterin ?(senker|tablette*)'
    ),
  ],
  ['sleeping pills', phrases('sleeping (pills?|tablets?)|schlaf ?(tablette*|mittel)')],
  [
    'weight-loss medicine',
    phrases('weight loss (pills?|drugs?|jabs?|injections?|med*)|diet pills?|abnehmspritze'),
  ],
];

export const ANY_MEDICINE = phrases(`
  meds|medications?|medicines?|prescri*|drugs?|medikament*|arznei*|verschrieben*
  (my|meine) (pills|tablets|tabletten|dose|dosis|dosage|inhaler)
`);

/** The medicines that a normalised text names, as they would read in a sentence. */
export function findMedicines(text: string): string[] {
  const named = (text.match(NAMED) ?? []).filter(name => name !== 'april');
  return [
    ...new Set([
      ...named.map(name =>
        name
          .replace(/^statine?s?$/, 'statins')
          .replace(/^l thyroxine?$/, 'levothyroxine')
          .replace(/^[ht]rt$/, short => short.toUpperCase())
      ),
      ...CLASSES.filter(([, pattern]) => pattern.test(text)).map(([label]) => label),
    ]),
  ];
}

export const SUPPLEMENTS: [string, RegExp][] = Object.entries({
  'vitamin D': 'vit(amin)? ?d3?|d3',
  'vitamin B12': '(vitamin )?b12',
  iron: 'iron|eisen|ferrous',
  'folic acid': 'folic acid|folate|folsäure',
  magnesium: 'magnesium',
  zinc: 'zin[ck]',
  'omega-3': 'omega 3|omega3|fish oil|fischöl',
  creatine: 'creatine|[ck]reatin',
  biotin: 'biotin',
  psyllium: 'psyllium|flohsamen*',
  melatonin: 'melatonin',
  'a multivitamin': 'multivitamin*',
}).map(([label, names]) => [label, phrases(names)]);

/** More of a medicine has been taken than was meant. */
export const EXTRA_DOSE = phrases(
  '(?:took|taken|swallowed) ~ (?:by (?:mistake|accident)|twice|too many|too much|extra|double|the wrong)|accidentally (?:took|taken|doubled|swallowed)|(?:versehentlich|aus versehen|doppelt*|zu viele?) ~ (?:ein)?genommen'
);
