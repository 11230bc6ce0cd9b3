import type { MarkerText } from '../types';

export const INFLAMMATION = {
  CRP: {
    what: 'C-reactive protein is made by your liver within hours of inflammation anywhere in the body.',
    why: 'Large rises signal infection or injury. A slight, lasting rise on the high-sensitivity test goes with higher heart risk.',
    low: 'Low CRP means little inflammation, and it cannot be too low.',
    high: 'Between 3 and 10 mg/L often reflects extra weight, smoking, gum disease or a passing bug. Above 10 usually means an active infection or flare.',
    movedBy: 'Losing extra weight, regular training and a Mediterranean way of eating lower it.',
    distortedBy:
      'A cold, a vaccination, an injury or a hard race lifts it for days. So does the contraceptive pill, for as long as it is taken.',
    seeDoctor:
      'Go if it is above 10 mg/L without an obvious reason, and today if you have a fever or feel very unwell.',
    retest: 'Repeat it after two weeks of feeling well, and average the two.',
    evidenceIds: ['PEARSON2003', 'SELVIN2007', 'PAPADAKI2020'],
  },
  ESR: {
    what: 'ESR is how far red cells sink in a tube in one hour. Inflammation makes them stack and sink faster.',
    why: 'It is a slow, general sign of inflammation, used to follow conditions such as arthritis.',
    low: 'A slow rate is normal, even zero.',
    high: 'A fast rate goes with infection, autoimmune disease or kidney disease, without saying which.',
    movedBy: 'It rises with age and weight, and lags weeks behind an illness.',
    distortedBy: 'Anaemia and pregnancy speed it up with no inflammation at all.',
    seeDoctor:
      'Seek care today if it is high and you have a new headache, jaw pain or changes in sight. Go soon with weight loss, night sweats or stiff joints.',
    retest: 'Leave a month or two, because it settles slowly.',
    evidenceIds: [],
  },
  HOMOCYSTEINE: {
    what: 'Homocysteine is an amino acid that your body clears with the help of folate, B12 and B6.',
    why: 'It builds up when those vitamins run short. High levels go with heart disease, although lowering them has not been shown to prevent heart attacks.',
    low: 'A low level is not known to cause harm.',
    high: 'A raised level most often means low folate or B12. Weak kidneys, an underactive thyroid, smoking and genes also play a part.',
    movedBy: 'Leafy greens, pulses and enough B12 lower it.',
    distortedBy: 'It keeps rising in a sample that is not chilled and spun promptly.',
    seeDoctor:
      'Have B12 checked before taking folic acid, and see a doctor about a markedly high value or past clots.',
    retest: 'Two to three months after correcting a vitamin shortage is a good moment.',
    evidenceIds: ['HLTC2005', 'DEVALIA2014'],
  },
} satisfies Record<string, MarkerText>;
