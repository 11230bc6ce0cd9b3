import type { Topic } from '../types';

export const PREPARING: Topic[] = [
  {
    id: 'fasting-draw',
    title: 'Fasting before a blood test',
    keywords:
      'fast fasting before test draw eat breakfast coffee water prepare preparation nüchtern blutabnahme vorbereiten frühstück',
    text: 'Eat nothing overnight before a fasting test, and drink only water, as much as you like. Coffee, juice and gum can shift glucose and triglycerides. Take prescribed medicines as usual unless your doctor says otherwise, and ask first if you have diabetes or are pregnant.',
    evidenceIds: [],
  },
  {
    id: 'training-draw',
    title: 'Training before a blood test',
    keywords:
      'exercise workout lifting gym before test draw rest liver enzymes sport krafttraining blutabnahme',
    text: 'Hard lifting kept AST and ALT raised for at least 7 days in a small study of men who were unused to it, and it raises CK too. For a clean reading, keep to easy movement in the week before a draw.',
    evidenceIds: ['PETTERSSON2008'],
  },
  {
    id: 'biotin',
    title: 'Biotin and blood tests',
    keywords: 'biotin hair nails b7 thyroid interfere false haare',
    text: 'Biotin, often sold for hair and nails, can make hormone tests read falsely high or low, depending on the assay. It does not change the hormones themselves. Tell the laboratory that you take it, and ask how long to pause before a draw.',
    evidenceIds: ['LI2017'],
  },
  {
    id: 'ranges',
    title: 'Reference and optimal ranges',
    keywords: 'reference range optimal normal difference referenzbereich normbereich',
    text: "A reference range is where most healthy people fall, or a guideline's limit, and it comes from your laboratory when it printed one. An optimal band is narrower, and we show one only where research supports it. A result can be in range without being optimal.",
    evidenceIds: [],
  },
  {
    id: 'variation',
    title: 'Why results vary',
    keywords: 'vary variation fluctuate noise accurate different labs change schwanken schwankung',
    text: "Every marker moves from day to day, and every measurement has some error. Vena compares each change with that marker's known variation and says whether it is probably real. The same laboratory, time of day and preparation give the fairest comparison.",
    evidenceIds: [],
  },
];
