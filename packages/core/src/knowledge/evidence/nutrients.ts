import type { Publication } from './types';

export const NUTRIENTS = {
  IOM2011: {
    author: 'Ross',
    year: 2011,
    journal: 'J Clin Endocrinol Metab',
    title:
      'The 2011 Report on Dietary Reference Intakes for Calcium and Vitamin D from the Institute of Medicine: What Clinicians Need to Know',
    subject: 'Vitamin D thresholds and intake',
    doi: '10.1210/jc.2010-2704',
    finding:
      'Below 30 nmol/L deficiency risk; 50 or more suffices for nearly all; above 125 possible harm',
  },
  DEMAY2024: {
    author: 'Demay',
    year: 2024,
    journal: 'J Clin Endocrinol Metab',
    title: 'Vitamin D for the Prevention of Disease',
    subject: 'Vitamin D in healthy adults',
    doi: '10.1210/clinem/dgae290',
    finding: 'Sets no target level; advises against routine testing',
  },
  HEANEY2003: {
    author: 'Heaney',
    year: 2003,
    journal: 'Am J Clin Nutr',
    title:
      'Human serum 25-hydroxycholecalciferol response to extended oral dosing with cholecalciferol',
    subject: 'Vitamin D3 supplement',
    doi: '10.1093/ajcn/77.1.204',
    finding: '25(OH)D +0.70 nmol/L per µg/day, so about +17.5 nmol/L',
  },
  EFSA_VITD2023: {
    author: 'EFSA NDA Panel',
    year: 2023,
    journal: 'EFSA J',
    title:
      'Scientific opinion on the tolerable upper intake level for vitamin D, including the derivation of a conversion factor for calcidiol monohydrate',
    subject: 'Upper limit, vitamin D',
    doi: '10.2903/j.efsa.2023.8145',
    finding: 'Tolerable upper intake, all sources',
  },
  EFSA_SE2023: {
    author: 'EFSA NDA Panel',
    year: 2023,
    journal: 'EFSA J',
    title: 'Scientific opinion on the tolerable upper intake level for selenium',
    subject: 'Upper limit, selenium',
    doi: '10.2903/j.efsa.2023.7704',
    finding: 'Tolerable upper intake',
  },
  EFSA_FOL2023: {
    author: 'EFSA NDA Panel',
    year: 2023,
    journal: 'EFSA J',
    title: 'Scientific opinion on the tolerable upper intake level for folate',
    subject: 'Upper limit, supplemental folate',
    doi: '10.2903/j.efsa.2023.8353',
    finding: 'Tolerable upper intake',
  },
  EFSA_FE2024: {
    author: 'EFSA NDA Panel',
    year: 2024,
    journal: 'EFSA J',
    title: 'Scientific opinion on the tolerable upper intake level for iron',
    subject: 'Safe level, iron',
    doi: '10.2903/j.efsa.2024.8819',
    finding: 'A safe level; no upper limit could be set',
  },
  EUSSEN2005: {
    author: 'Eussen',
    year: 2005,
    journal: 'Arch Intern Med',
    title:
      'Oral cyanocobalamin supplementation in older people with vitamin B12 deficiency: a dose-finding trial',
    subject: 'Oral B12 for mild deficiency',
    doi: '10.1001/archinte.165.10.1167',
    finding: 'Gives 80-90% of the greatest fall in methylmalonic acid',
  },
  DEVALIA2014: {
    author: 'Devalia',
    year: 2014,
    journal: 'Br J Haematol',
    title: 'Guidelines for the diagnosis and treatment of cobalamin and folate disorders',
    subject: 'Diagnosing B12 and folate deficiency',
    doi: '10.1111/bjh.12959',
  },
  HLTC2005: {
    author: "Homocysteine Lowering Trialists' Collaboration",
    year: 2005,
    journal: 'Am J Clin Nutr',
    title:
      'Dose-dependent effects of folic acid on blood concentrations of homocysteine: a meta-analysis of the randomized trials',
    subject: 'Folic acid',
    doi: '10.1093/ajcn/82.4.806',
    finding: 'Homocysteine 13%, 20% or 23% lower; a further 7% with 0.4 mg B12',
  },
  STOFFEL2017: {
    author: 'Stoffel',
    year: 2017,
    journal: 'Lancet Haematol',
    title:
      'Iron absorption from oral iron supplements given on consecutive versus alternate days and as single morning doses versus twice-daily split dosing in iron-depleted women: two open-label, randomised controlled trials',
    subject: 'Take prescribed iron on alternate days',
    doi: '10.1016/S2352-3026(17)30182-5',
    finding: 'Absorption 21.8% against 16.3% on consecutive days',
  },
  VAUCHER2012: {
    author: 'Vaucher',
    year: 2012,
    journal: 'CMAJ',
    title:
      'Effect of iron supplementation on fatigue in nonanemic menstruating women with low ferritin: a randomized controlled trial',
    subject: 'Iron for fatigue with ferritin below 50 ug/L',
    doi: '10.1503/cmaj.110950',
    finding: 'Fatigue -47.7% against -28.8% on placebo; ferritin +11.4 µg/L',
  },
  WHO_FERRITIN2020: {
    author: 'World Health Organization',
    year: 2020,
    journal: 'WHO guideline (ISBN 978-92-4-000012-4)',
    title:
      'WHO guideline on use of ferritin concentrations to assess iron status in individuals and populations',
    subject: 'Iron deficiency threshold',
    url: 'https://www.who.int/publications/i/item/9789240000124',
    finding: 'Indicates iron deficiency in otherwise healthy adults',
  },
  WHO_HB2024: {
    author: 'World Health Organization',
    year: 2024,
    journal: 'WHO guideline (ISBN 978-92-4-008854-2)',
    title: 'Guideline on haemoglobin cutoffs to define anaemia in individuals and populations',
    subject: 'Anaemia thresholds',
    url: 'https://www.who.int/publications/i/item/9789240088542',
    finding: 'Pregnancy: 110, 105 and 110 by trimester. Severe below 80 (70 in pregnancy)',
  },
  LI2017: {
    author: 'Li',
    year: 2017,
    journal: 'JAMA',
    title:
      'Association of Biotin Ingestion With Performance of Hormone and Nonhormone Assays in Healthy Adults',
    subject: 'Biotin distorts immunoassays',
    doi: '10.1001/jama.2017.13705',
  },
} satisfies Record<string, Publication>;
