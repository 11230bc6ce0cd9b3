import type { Topic } from '../types';

export const SUPPLEMENTS: Topic[] = [
  {
    id: 'creatine',
    title: 'Creatine',
    keywords: 'creatine monohydrate kidneys kreatin nieren',
    text: 'Creatine turns into creatinine, so it can make creatinine read higher and eGFR lower without a change in kidney function. Note it on your test. Cystatin C can clarify a doubtful result, and anyone with kidney disease should ask a doctor first.',
    evidenceIds: ['NAEINI2025'],
  },
  {
    id: 'omega-3',
    title: 'Omega-3 and fish oil',
    keywords: 'omega fish oil epa dha salmon fischöl',
    text: 'About 2 g of EPA plus DHA a day lowered triglycerides by 0.48 mmol/L, mostly in people with raised lipids. Supplements have been linked to atrial fibrillation, so ask a doctor first, above all with a heart condition or blood thinners. Oily fish is the simpler start.',
    evidenceIds: ['WANG2023', 'GENCER2021'],
  },
  {
    id: 'vitamin-d-dose',
    title: 'Vitamin D supplements',
    keywords: 'vitamin d3 supplement dose iu sun sunlight winter too much upper limit sonne dosis',
    text: 'The daily allowance is 600 IU (15 µg) up to the age of 70, and healthy adults are not advised to take more. The upper limit from all sources is 4,000 IU (100 µg) a day. Treating a deficiency with more than that is for a doctor.',
    evidenceIds: ['IOM2011', 'DEMAY2024', 'EFSA_VITD2023'],
  },
  {
    id: 'supplements',
    title: 'Whether to take supplements',
    keywords:
      'supplements multivitamin vitamins pills herbal turmeric ashwagandha nahrungsergänzung',
    text: 'Supplements help when they fill a real gap, and rarely otherwise. Iron, selenium and vitamin D can do harm in excess, and some herbal products strain the liver or interact with medicines. Tell your doctor or pharmacist what you take.',
    evidenceIds: ['EFSA_FE2024', 'EFSA_SE2023', 'EFSA_VITD2023'],
  },
];
