import type { Publication } from './types';

export const LIPIDS = {
  WHITEHEAD2014: {
    author: 'Whitehead',
    year: 2014,
    journal: 'Am J Clin Nutr',
    title:
      'Cholesterol-lowering effects of oat beta-glucan: a meta-analysis of randomized controlled trials',
    subject: 'Eat oat beta-glucan',
    doi: '10.3945/ajcn.114.086108',
    finding: 'LDL -0.25 mmol/L (95% CI 0.20-0.30); total cholesterol -0.30',
  },
  JOVANOVSKI2018: {
    author: 'Jovanovski',
    year: 2018,
    journal: 'Am J Clin Nutr',
    title:
      'Effect of psyllium (Plantago ovata) fiber on LDL cholesterol and alternative lipid targets, non-HDL cholesterol and apolipoprotein B: a systematic review and meta-analysis of randomized controlled trials',
    subject: 'Take psyllium fibre',
    doi: '10.1093/ajcn/nqy115',
    finding: 'LDL -0.33 mmol/L (0.27-0.38)',
  },
  GYLLING2014: {
    author: 'Gylling',
    year: 2014,
    journal: 'Atherosclerosis',
    title:
      'Plant sterols and plant stanols in the management of dyslipidaemia and prevention of cardiovascular disease',
    subject: 'Use foods with plant sterols or stanols',
    doi: '10.1016/j.atherosclerosis.2013.11.043',
    finding: 'LDL 8-10% lower',
  },
  DELGOBBO2015: {
    author: 'Del Gobbo',
    year: 2015,
    journal: 'Am J Clin Nutr',
    title: 'Effects of tree nuts on blood lipids, apolipoproteins, and blood pressure',
    subject: 'Eat tree nuts',
    doi: '10.3945/ajcn.115.110965',
    finding: 'LDL -4.8 mg/dL (-0.12 mmol/L)',
  },
  HOOPER2020: {
    author: 'Hooper',
    year: 2020,
    journal: 'Cochrane Database Syst Rev',
    title: 'Reduction in saturated fat intake for cardiovascular disease',
    subject: 'Cut saturated fat',
    doi: '10.1002/14651858.CD011737.pub3',
    finding: 'Cardiovascular events RR 0.83 (0.70-0.98); no clear effect on deaths',
  },
  SKULASRAY2019: {
    author: 'Skulas-Ray',
    year: 2019,
    journal: 'Circulation',
    title:
      'Omega-3 Fatty Acids for the Management of Hypertriglyceridemia: A Science Advisory From the American Heart Association',
    subject: 'Prescription omega-3 for high triglycerides',
    doi: '10.1161/CIR.0000000000000709',
  },
  WANG2023: {
    author: 'Wang',
    year: 2023,
    journal: 'J Am Heart Assoc',
    title:
      'Association between omega-3 fatty acid intake and dyslipidemia: a continuous dose-response meta-analysis of randomized controlled trials',
    subject: 'EPA plus DHA',
    doi: '10.1161/JAHA.123.029512',
    finding: 'Triglycerides -42.6 mg/dL (-0.48 mmol/L)',
  },
  GENCER2021: {
    author: 'Gencer',
    year: 2021,
    journal: 'Circulation',
    title:
      'Effect of Long-Term Marine omega-3 Fatty Acids Supplementation on the Risk of Atrial Fibrillation in Randomized Controlled Trials',
    subject: 'Caution: omega-3 supplements and atrial fibrillation',
    doi: '10.1161/CIRCULATIONAHA.121.055654',
  },
  ESC2019: {
    author: 'Mach',
    year: 2020,
    journal: 'Eur Heart J',
    title:
      '2019 ESC/EAS Guidelines for the management of dyslipidaemias: lipid modification to reduce cardiovascular risk',
    subject: 'Lipid thresholds',
    doi: '10.1093/eurheartj/ehz455',
    finding:
      'LDL above 4.9 is high risk by itself. Triglycerides below 1.7 mean lower risk, above 10 pancreatitis risk',
  },
  ESC2025: {
    author: 'Mach',
    year: 2025,
    journal: 'Eur Heart J',
    title:
      '2025 Focused Update of the 2019 ESC/EAS Guidelines for the management of dyslipidaemias',
    subject: 'Lipid guideline update',
    doi: '10.1093/eurheartj/ehaf190',
    finding: 'Counts as risk-enhancing; LDL goals unchanged',
  },
  KRONENBERG2022: {
    author: 'Kronenberg',
    year: 2022,
    journal: 'Eur Heart J',
    title:
      'Lipoprotein(a) in atherosclerotic cardiovascular disease and aortic stenosis: a European Atherosclerosis Society consensus statement',
    subject: 'Measure Lp(a) once in adulthood',
    doi: '10.1093/eurheartj/ehac361',
    finding: 'Grey zone 30-50 mg/dL or 75-125 nmol/L; over 90% inherited',
  },
} satisfies Record<string, Publication>;
