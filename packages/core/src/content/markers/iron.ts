import type { MarkerText } from '../types';

export const IRON = {
  FERRITIN: {
    what: 'Ferritin is the protein that stores iron, and its level in blood mirrors your reserves.',
    why: 'Stores empty long before anaemia appears, and low stores alone can make you tired.',
    low: 'Below 15 µg/L (ng/mL) means iron deficiency. Heavy periods, pregnancy, giving blood, a low-iron diet and bleeding in the gut are the usual causes.',
    high: 'High ferritin is more often from inflammation, alcohol or a fatty liver than from too much iron. Transferrin saturation tells them apart.',
    movedBy:
      'Iron-rich food rebuilds it slowly, and prescribed iron faster. Every blood loss draws on it.',
    distortedBy: 'Any inflammation raises it and can hide a deficiency, so read it with CRP.',
    seeDoctor:
      'See a doctor before taking iron, so that the cause is found. This matters most for men and after the menopause.',
    retest: 'Recheck it about 12 weeks into treatment, when you are free of infection.',
    evidenceIds: ['WHO_FERRITIN2020', 'VAUCHER2012', 'STOFFEL2017', 'EFSA_FE2024'],
  },
  IRON: {
    what: 'Serum iron is the iron in transit in your blood at the moment of the draw.',
    why: 'It is mainly useful for working out transferrin saturation. Ferritin is the better guide to your stores.',
    low: 'It is low in iron deficiency, but also during any infection.',
    high: 'It is high after an iron tablet, with liver damage and in inherited iron overload.',
    movedBy: 'It follows your last meals and the time of day.',
    distortedBy: 'It varies by more than a quarter from one day to the next.',
    seeDoctor:
      'Go if ferritin or saturation agrees with it. An overdose of iron tablets is an emergency.',
    retest: 'Repeat it in the morning, fasting, with no iron tablet that day.',
    evidenceIds: ['EFSA_FE2024'],
  },
  TRANSFERRIN: {
    what: 'Transferrin is the protein that ferries iron through your blood.',
    why: 'The liver makes more of it when iron is scarce, which helps to confirm a deficiency.',
    low: 'It falls with inflammation, liver disease, poor nutrition and iron overload.',
    high: 'It rises as iron stores run out.',
    movedBy: 'It moves opposite to your stores, over weeks.',
    distortedBy: 'Oestrogen, from the pill or pregnancy, raises it regardless of iron.',
    seeDoctor: 'Have it read together with ferritin if either is out of range.',
    retest: 'Repeat it with your other iron tests after three months.',
    evidenceIds: [],
  },
  TIBC: {
    what: 'Total iron-binding capacity is how much iron your blood could carry if every place were filled.',
    why: 'It helps to separate iron deficiency from the anaemia of long-term illness.',
    low: 'A small capacity goes with inflammation, low protein or too much stored iron.',
    high: 'A large capacity is the body reaching for more iron.',
    movedBy: 'It shrinks back as your stores refill.',
    distortedBy:
      'It is an indirect measure of transferrin, so hormonal contraception lifts it too.',
    seeDoctor: 'Ask for a review if it is high with low ferritin, or low with anaemia.',
    retest: 'Twelve weeks is long enough to see it respond.',
    evidenceIds: [],
  },
  TSAT: {
    what: 'Transferrin saturation is the percentage of your iron carriers that are loaded.',
    why: 'It shows how much iron reaches your marrow, and is the first test for inherited iron overload.',
    low: 'A low saturation means that too little iron is available, from deficiency or inflammation.',
    high: 'A saturation that stays high suggests haemochromatosis, which is common in people of northern European descent and treatable.',
    movedBy: 'It rises and falls with serum iron.',
    distortedBy:
      'An iron tablet or a meal beforehand can inflate it, and it swings from day to day.',
    seeDoctor:
      'See a doctor if it is high twice, especially with high ferritin or iron overload in the family.',
    retest: 'Confirm it on a fasting morning sample.',
    evidenceIds: [],
  },
} satisfies Record<string, MarkerText>;
