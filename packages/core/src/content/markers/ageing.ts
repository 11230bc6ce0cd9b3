import type { MarkerText } from '../types';

export const AGEING = {
  PHENOAGE: {
    what: 'PhenoAge is a research estimate. It turns your age and nine routine results into the age at which an average US adult had the same statistical outlook.',
    why: 'In population studies it tracks health better than birthdays do. It is not a diagnosis or a forecast for you.',
    low: 'A figure under your age means that these nine results resemble those of younger people.',
    high: 'A figure over your age means that some inputs lean the other way. Look at those markers themselves.',
    movedBy: 'It follows its inputs, above all RDW, glucose and CRP.',
    distortedBy:
      'One point of RDW moves it by 3.7 years, so results from different laboratories should not be compared. A cold raises it too.',
    seeDoctor: 'The score alone is no reason for a visit, but any input out of range may be.',
    retest: 'Once a year, when you are well, is plenty.',
    evidenceIds: [],
  },
} satisfies Record<string, MarkerText>;
